import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { SearchResultList } from "@/components/search-result-list";
import { AppText } from "@/components/ui";
import { getEntryType } from "@/domain/entry-type";
import type { RecordSnapshot } from "@/hooks/use-record-snapshot";
import { useSyncConfig } from "@/hooks/use-stored-data";
import { formatDate } from "@/i18n";
import { spacing } from "@/theme";
import { useFilteredEntries, type KindFilter } from "../hooks/use-filtered-entries";
import { buildLogItems, type LogItem } from "../log-items";
import { LogRow } from "./log-row";

type Props = { record: RecordSnapshot; kindFilter: KindFilter; query: string };

export function LogList({ record, kindFilter, query }: Props): ReactNode {
  const { t } = useTranslation();
  const { entryTypes } = record;
  const isCalendarConnected = useSyncConfig().calendarId !== null;
  const entries = useFilteredEntries(record, kindFilter, query);

  function renderItem({ item }: { item: LogItem }): ReactElement {
    if (item.type === "month") {
      return (
        <AppText role="heading" variant="label" tone="neutral" style={styles.month}>
          {formatDate(t, item.month, "monthYear")}
        </AppText>
      );
    }
    return (
      <LogRow
        entry={item.entry}
        entryType={getEntryType(entryTypes, item.entry.type)}
        hasSyncState={isCalendarConnected}
        isFirst={item.isFirstOfMonth}
        isLast={item.isLastOfMonth}
      />
    );
  }

  return (
    <SearchResultList
      data={buildLogItems(entries)}
      renderItem={renderItem}
      keyExtractor={(item) => item.key}
      getItemType={(item) => item.type}
      scrollResetKey={`${kindFilter} ${query}`}
      noResultsMessage={t("log.noResults")}
    />
  );
}

const styles = StyleSheet.create({ month: { paddingTop: spacing.md, paddingBottom: 6 } });
