import { FlashList, type FlashListRef } from "@shopify/flash-list";
import { useEffect, useRef, type ReactElement, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { AppText, EmptyState } from "@/components/ui";
import { getEntryType } from "@/domain/entry-type";
import { useEntryTypes, useSyncConfig } from "@/hooks/use-stored-data";
import { formatDate } from "@/i18n";
import { layout, spacing } from "@/theme";
import { useFilteredEntries, type KindFilter } from "../hooks/use-filtered-entries";
import { buildLogItems, type LogItem } from "../log-items";
import { LogRow } from "./log-row";

type Props = { kindFilter: KindFilter; query: string };

const DRAW_DISTANCE = 200;

export function LogList({ kindFilter, query }: Props): ReactNode {
  const { t } = useTranslation();
  const entryTypes = useEntryTypes();
  const isCalendarConnected = useSyncConfig().calendarId !== null;
  const entries = useFilteredEntries(kindFilter, query);
  const items = buildLogItems(entries);
  const listRef = useRef<FlashListRef<LogItem>>(null);

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [kindFilter, query]);

  function renderItem({ item }: { item: LogItem }): ReactElement {
    if (item.type === "month") {
      return (
        <AppText role="heading" variant="label" tone="neutral" style={styles.month}>
          {formatDate(item.month, "monthYear")}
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
    <FlashList
      ref={listRef}
      data={items}
      drawDistance={DRAW_DISTANCE}
      renderItem={renderItem}
      keyExtractor={(item) => item.key}
      getItemType={(item) => item.type}
      // The default keeps the visible rows still, which would hide a new entry above them.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={styles.content}
      ListEmptyComponent={
        <EmptyState
          icon="search-outline"
          title={t("log.noResults.title")}
          message={t("log.noResults.message")}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: layout.screenMargin, paddingBottom: spacing.xl },
  month: { paddingTop: spacing.md, paddingBottom: 6 },
});
