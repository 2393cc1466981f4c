import { useMemo } from "react";
import { useTranslation } from "react-i18next";
import { ENTRY_KINDS, type Entry } from "@/domain/entry";
import { createSearchFilter } from "@/domain/search";
import { useEntries, useEntryTypes } from "@/hooks/use-stored-data";
import { formatTypeLabel } from "@/i18n";

export const KIND_FILTERS = ["all", ...ENTRY_KINDS] as const;
export type KindFilter = (typeof KIND_FILTERS)[number];

export function useFilteredEntries(kindFilter: KindFilter, query: string): Entry[] {
  const { t } = useTranslation();
  const entries = useEntries();
  const entryTypes = useEntryTypes();

  const filterByQuery = useMemo(() => {
    const labels = new Map(entryTypes.map((type) => [type.id, formatTypeLabel(t, type)]));
    return createSearchFilter((entry: Entry) => `${labels.get(entry.type)} ${entry.note}`);
  }, [entryTypes, t]);

  return useMemo(() => {
    const entriesOfKind = entries.filter(
      (entry) => kindFilter === "all" || entry.kind === kindFilter,
    );
    return filterByQuery(entriesOfKind, query);
  }, [entries, filterByQuery, kindFilter, query]);
}
