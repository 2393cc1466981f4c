import { toIsoMonth, type IsoMonth } from "@/domain/dates";
import type { Entry } from "@/domain/entry";

export type LogItem =
  | { type: "month"; key: string; month: IsoMonth }
  | { type: "entry"; key: string; entry: Entry; isFirstOfMonth: boolean; isLastOfMonth: boolean };

/** Flattens date-ordered `entries` into list items, with a heading before each month. */
export function buildLogItems(entries: Entry[]): LogItem[] {
  const items: LogItem[] = [];
  entries.forEach((entry, index) => {
    const month = toIsoMonth(entry.startDate);
    const isFirstOfMonth = !entries[index - 1]?.startDate.startsWith(month);
    const isLastOfMonth = !entries[index + 1]?.startDate.startsWith(month);
    if (isFirstOfMonth) {
      items.push({ type: "month", key: month, month });
    }
    items.push({ type: "entry", key: entry.id, entry, isFirstOfMonth, isLastOfMonth });
  });
  return items;
}
