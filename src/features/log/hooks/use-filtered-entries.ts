import { useMemo } from "react";
import { useTranslation } from "react-i18next";
import { ENTRY_KINDS, type Entry } from "@/domain/entry";
import { createSearchFilter } from "@/domain/search";
import type { RecordSnapshot } from "@/hooks/use-record-snapshot";
import { formatTypeLabel } from "@/i18n";

export const KIND_FILTERS = ["all", ...ENTRY_KINDS] as const;
export type KindFilter = (typeof KIND_FILTERS)[number];

export function useFilteredEntries(
  { entries, entryTypes }: RecordSnapshot,
  kindFilter: KindFilter,
  query: string,
): Entry[] {
  const { t } = useTranslation();

  const filterByQuery = useMemo(() => {
    const labels = new Map(entryTypes.map((type) => [type.id, formatTypeLabel(t, type)]));
    return createSearchFilter((entry: Entry) => `${labels.get(entry.type)} ${entry.note}`);
  }, [entryTypes, t]);

  const entriesOfKind = entries.filter(
    (entry) => kindFilter === "all" || entry.kind === kindFilter,
  );
  return filterByQuery(entriesOfKind, query);
}
