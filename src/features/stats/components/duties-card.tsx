import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { KIND_ICONS } from "@/components/kind-icons";
import { AppText, TitledCard } from "@/components/ui";
import type { Entry } from "@/domain/entry";
import { getEntryType, type EntryType } from "@/domain/entry-type";
import { getTotalSummary, sumDaysByType } from "@/domain/stats";
import { useIsCompactLayout } from "@/hooks/use-is-compact-layout";
import { formatTypeLabel } from "@/i18n";
import { createStyleHook, radius, spacing, useTheme } from "@/theme";
import { ChartBar } from "./chart-bar";
import { DutyHours } from "./duty-hours";

type Props = { duties: Entry[]; entryTypes: EntryType[] };
type RowProps = { entryType: EntryType; dutyCount: number; maxDutyCount: number };

function DutyTypeRow({ entryType, dutyCount, maxDutyCount }: RowProps): ReactNode {
  const { t } = useTranslation();
  const { tones } = useTheme();
  const styles = useStyles();
  const isCompact = useIsCompactLayout();
  const label = formatTypeLabel(t, entryType);

  return (
    <View accessible aria-label={`${label}: ${dutyCount}`} style={styles.row}>
      <AppText variant="control" style={isCompact ? styles.compactLabel : styles.label}>
        {label}
      </AppText>
      <View style={styles.track}>
        <ChartBar
          dimension="width"
          fraction={dutyCount / maxDutyCount}
          style={[styles.bar, { backgroundColor: tones[entryType.color].foreground }]}
        />
      </View>
      <AppText variant="rowTitle" style={styles.count}>
        {dutyCount}
      </AppText>
    </View>
  );
}

export function DutiesCard({ duties, entryTypes }: Props): ReactNode {
  const { t } = useTranslation();
  const { dutyCount, dutyMinutes } = getTotalSummary(duties);
  const typeTotals = sumDaysByType(duties);
  const maxDutyCount = Math.max(...typeTotals.map(({ total }) => total));

  return (
    <TitledCard
      icon={KIND_ICONS.duty}
      title={t("stats.duties.title")}
      caption={t("stats.duties.monthCount", { count: dutyCount })}
    >
      {dutyCount === 0 && <AppText tone="neutral">{t("stats.duties.empty")}</AppText>}
      {/* With index keys, a change of month resizes the bars instead of mounting new ones. */}
      {typeTotals.map(({ typeId, total }, index) => (
        <DutyTypeRow
          key={index}
          entryType={getEntryType(entryTypes, typeId)}
          dutyCount={total}
          maxDutyCount={maxDutyCount}
        />
      ))}
      <DutyHours dutyMinutes={dutyMinutes} />
    </TitledCard>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  row: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", columnGap: spacing.sm },
  label: { width: "38%" },
  compactLabel: { width: "100%" },
  track: { flex: 1, borderRadius: radius.pill, backgroundColor: colors.surfaceMuted },
  bar: { height: 10, borderRadius: radius.pill },
  count: { minWidth: spacing.xxl, textAlign: "right" },
}));
