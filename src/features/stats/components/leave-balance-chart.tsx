import { type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { LegendItem } from "@/components/legend-item";
import { AppText } from "@/components/ui";
import type { IsoDate } from "@/domain/dates";
import { KIND_COLORS } from "@/domain/entry-type";
import { getLeaveBalance } from "@/domain/leave-balance";
import { getTotalSummary } from "@/domain/stats";
import type { RecordSnapshot } from "@/hooks/use-record-snapshot";
import { createStyleHook, radius, spacing, useTheme } from "@/theme";
import { ChartBar } from "./chart-bar";

type Props = { record: RecordSnapshot; today: IsoDate };

const PLANNED_OPACITY = 0.45;

/** The allowance of the whole term, split into taken, planned and remaining days. */
export function LeaveBalanceChart({
  record: { profile, entries, entryTypes },
  today,
}: Props): ReactNode {
  const { t } = useTranslation();
  const { tones } = useTheme();
  const styles = useStyles();

  const allowanceDays = profile.leaveAllowanceDays;
  const leaves = entries.filter((entry) => entry.kind === "leave");
  const balance = getLeaveBalance(allowanceDays, leaves, entryTypes, today);
  const { usedDays, takenDays, plannedDays, remainingDays } = balance;
  const notDeductedDays = getTotalSummary(leaves).leaveDays - usedDays;
  const isExceeded = remainingDays < 0;

  const trackDays = Math.max(allowanceDays, usedDays, 1);
  const takenFill = { backgroundColor: tones[isExceeded ? "red" : KIND_COLORS.leave].foreground };
  const plannedFill = { ...takenFill, opacity: PLANNED_OPACITY };
  const remainingUnit = t("stats.leave.remainingUnit", { count: Math.abs(remainingDays) });

  return (
    <>
      <View style={styles.header}>
        <View accessible aria-label={`${remainingDays} ${remainingUnit}`} style={styles.remaining}>
          <AppText variant="title" tone={isExceeded ? "red" : undefined}>
            {remainingDays}
          </AppText>
          <AppText variant="control" tone={isExceeded ? "red" : "neutral"}>
            {remainingUnit}
          </AppText>
        </View>
        <AppText variant="secondary" tone="neutral">
          {t("stats.leave.used", { usedDays, allowanceDays })}
        </AppText>
      </View>
      <View style={styles.track}>
        <ChartBar dimension="width" fraction={takenDays / trackDays} style={takenFill} />
        <ChartBar dimension="width" fraction={plannedDays / trackDays} style={plannedFill} />
      </View>
      <View style={styles.legend}>
        <LegendItem
          marker={<View style={[styles.swatch, takenFill]} />}
          label={t("stats.leave.taken", { takenDays })}
        />
        <LegendItem
          marker={<View style={[styles.swatch, plannedFill]} />}
          label={t("stats.leave.planned", { plannedDays })}
        />
      </View>
      {notDeductedDays > 0 && (
        <AppText variant="secondary" tone="neutral">
          {t("stats.leave.notDeducted", { count: notDeductedDays })}
        </AppText>
      )}
    </>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  header: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "baseline",
    justifyContent: "space-between",
    columnGap: spacing.sm,
    marginTop: -spacing.xs,
  },
  remaining: { flexDirection: "row", flexWrap: "wrap", alignItems: "baseline", columnGap: 6 },
  track: {
    flexDirection: "row",
    height: 10,
    borderRadius: radius.pill,
    backgroundColor: colors.surfaceMuted,
    overflow: "hidden",
  },
  legend: { flexDirection: "row", flexWrap: "wrap", columnGap: spacing.lg },
  swatch: { width: 8, height: 8, borderRadius: radius.pill },
}));
