import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useLastSyncLabel } from "@/components/google/use-sync-status";
import { AppText, Card, IconTile, ListRow, type IconName } from "@/components/ui";
import type { SyncSummary } from "@/hooks/use-sync-summary";
import { useSyncProgressStore } from "@/store/sync-progress-store";
import { createStyleHook, radius, spacing, type Tone } from "@/theme";

type Props = { summary: SyncSummary; isSyncing: boolean };

const APPEARANCES = {
  syncing: { icon: "sync", tone: "brand" },
  error: { icon: "alert-circle", tone: "red" },
  pending: { icon: "cloud-upload", tone: "gold" },
  empty: { icon: "calendar-clear", tone: "neutral" },
  synced: { icon: "cloud-done", tone: "teal" },
} satisfies Record<string, { icon: IconName; tone: Tone }>;

const COUNTED_STATES = ["synced", "pending", "error"] as const;

function getCardState({ summary, isSyncing }: Props): keyof typeof APPEARANCES {
  if (isSyncing) {
    return "syncing";
  }
  if (summary.status === "error" || summary.status === "pending") {
    return summary.status;
  }
  return summary.counts.synced > 0 ? "synced" : "empty";
}

function SyncCounts({ counts }: Pick<SyncSummary, "counts">): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={styles.counts}>
      {COUNTED_STATES.map((state) => (
        <View
          key={state}
          accessible
          aria-label={`${t(`calendarSync.counts.${state}`)}: ${counts[state]}`}
          style={styles.count}
        >
          <AppText variant="section" tone={counts[state] > 0 ? APPEARANCES[state].tone : "neutral"}>
            {counts[state]}
          </AppText>
          <AppText variant="label" tone="neutral" maxFontSizeMultiplier={1.4}>
            {t(`calendarSync.counts.${state}`)}
          </AppText>
        </View>
      ))}
    </View>
  );
}

function SyncProgressBar(): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { progress } = useSyncProgressStore();
  const percent = progress ? (100 * progress.completedCount) / progress.totalCount : 0;
  return (
    <>
      <AppText variant="label" tone="neutral">
        {progress
          ? t("calendarSync.progress.sending", progress)
          : t("calendarSync.progress.listing")}
      </AppText>
      <View style={styles.track}>
        <View style={[styles.fill, { width: `${percent}%` }]} />
      </View>
    </>
  );
}

export function SyncStatusCard(props: Props): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const lastSyncLabel = useLastSyncLabel();
  const state = getCardState(props);

  return (
    <Card>
      <ListRow
        accessible
        leading={<IconTile {...APPEARANCES[state]} />}
        title={t(`calendarSync.status.${state}`)}
        subtitle={lastSyncLabel ?? t("calendarSync.neverSynced")}
      />
      <View style={styles.details}>
        {state === "syncing" && <SyncProgressBar />}
        {state === "empty" && (
          <AppText variant="secondary" tone="neutral">
            {t("calendarSync.emptyHint")}
          </AppText>
        )}
        {state !== "syncing" && state !== "empty" && <SyncCounts counts={props.summary.counts} />}
      </View>
    </Card>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  details: {
    justifyContent: "center",
    gap: spacing.sm,
    // One height for every state, so that the button below does not move during a sync.
    minHeight: 70,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
  counts: { flexDirection: "row" },
  count: { flex: 1, alignItems: "center" },
  track: { borderRadius: radius.pill, backgroundColor: colors.border, overflow: "hidden" },
  fill: { height: 8, borderRadius: radius.pill, backgroundColor: colors.brand },
}));
