import { differenceInSeconds } from "date-fns/differenceInSeconds";
import type { ICalEventData } from "ical-generator";
import type { Entry } from "@/domain/entry";
import type { EntryType } from "@/domain/entry-type";
import { i18n } from "@/i18n";
import { getEventContent } from "./event-content";

function toFileEvent(entry: Entry, entryTypes: EntryType[]): ICalEventData {
  const { title, note, isAllDay, start, end } = getEventContent(entry, entryTypes);
  return {
    // A second import replaces the event that has the same id if `sequence` has increased.
    id: `${entry.id}@reveille`,
    sequence: Math.max(0, differenceInSeconds(entry.updatedAt, entry.createdAt)),
    stamp: entry.updatedAt,
    summary: title,
    description: note || null,
    allDay: isAllDay,
    start,
    end,
  };
}

/** Returns the iCalendar text of the duties and leaves in `entries`, or `null` if it has none. */
export async function createCalendarFile(
  entries: Entry[],
  entryTypes: EntryType[],
): Promise<string | null> {
  const events = entries
    .filter((entry) => entry.kind !== "penalty")
    .map((entry) => toFileEvent(entry, entryTypes));
  if (events.length === 0) {
    return null;
  }

  const { ICalCalendar } = await import("ical-generator");
  const name = i18n.t("app.name");
  const calendar = new ICalCalendar({ name, prodId: { company: name, product: name }, events });
  // RFC 5545 ends every line with CRLF, and ical-generator omits the last one.
  return `${calendar.toString()}\r\n`;
}
