import type { TFunction } from "i18next";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View, type AccessibilityProps } from "react-native";
import { getLastDate, type Entry, type SyncState } from "@/domain/entry";
import { KIND_COLORS, type EntryType } from "@/domain/entry-type";
import {
  formatDate,
  formatDateRange,
  formatDuration,
  formatTypeLabel,
  joinDetails,
  joinLabelParts,
} from "@/i18n";
import { useAppNavigation } from "@/navigation/use-app-navigation";
import { spacing, type Tone } from "@/theme";
import { KIND_ICONS } from "./kind-icons";
import { Badge, Icon, IconTile, ListRow } from "./ui";

type RowBadge = { label: string; tone: Tone };

type Props = AccessibilityProps & {
  entry: Entry;
  entryType: EntryType;
  /** Set to `false` where a heading already gives the date of a duty. */
  hasDutyDate?: boolean;
  hasSyncState?: boolean;
  /** Replaces the badge with the days counted. */
  badge?: RowBadge;
};

function formatDetails(t: TFunction, entry: Entry, hasDutyDate: boolean): string {
  const note = entry.note.replace(/\s+/g, " ");
  if (entry.kind === "duty") {
    return joinDetails([
      hasDutyDate ? formatDate(t, entry.startDate, "weekdayDayMonth") : null,
      entry.startTime,
      entry.durationMinutes ? formatDuration(t, entry.durationMinutes) : null,
      note,
    ]);
  }
  return joinDetails([
    formatDateRange(t, entry.startDate, getLastDate(entry)),
    entry.extendsTerm ? t("entry.extendsTerm") : null,
    note,
  ]);
}

function getDaysBadge(t: TFunction, entry: Entry): RowBadge | null {
  if (entry.kind === "duty") {
    return null;
  }
  const label = t(entry.extendsTerm ? "common.addedDayCount" : "common.dayCount", {
    count: entry.days,
  });
  return { label, tone: KIND_COLORS[entry.kind] };
}

function SyncIndicator({ syncState }: { syncState: SyncState }): ReactNode {
  const { t } = useTranslation();
  switch (syncState) {
    case "none":
      return null;
    case "synced":
      return <Icon name="cloud-done-outline" size={18} />;
    case "pending":
      return <Badge icon="cloud-upload-outline" tone="gold" label={t("entry.syncState.pending")} />;
    case "error":
      return <Badge icon="cloud-offline-outline" tone="red" label={t("entry.syncState.error")} />;
  }
}

/** Shows an entry and opens its form when pressed. */
export function EntryRow({
  entry,
  entryType,
  hasDutyDate = true,
  hasSyncState = false,
  badge,
  ...accessibilityProps
}: Props): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const title = formatTypeLabel(t, entryType);
  const details = formatDetails(t, entry, hasDutyDate);
  const rowBadge = badge ?? getDaysBadge(t, entry);
  const syncState = hasSyncState ? entry.syncState : "none";
  const syncLabel = syncState === "none" ? null : t(`entry.syncState.${syncState}`);
  const spokenParts = [t(`entry.kinds.${entry.kind}`), title, details, rowBadge?.label, syncLabel];

  return (
    <ListRow
      title={title}
      subtitle={details}
      subtitleLineCount={2}
      aria-label={joinLabelParts(spokenParts)}
      leading={<IconTile icon={KIND_ICONS[entry.kind]} tone={entryType.color} />}
      trailing={
        (rowBadge ?? syncLabel) && (
          <View style={styles.indicators}>
            {rowBadge && <Badge {...rowBadge} />}
            <SyncIndicator syncState={syncState} />
          </View>
        )
      }
      onPress={() => navigation.navigate("EntryForm", { mode: "edit", entryId: entry.id })}
      {...accessibilityProps}
    />
  );
}

const styles = StyleSheet.create({ indicators: { alignItems: "flex-end", gap: spacing.xs } });
