import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { KIND_ICONS } from "@/components/kind-icons";
import { AppText, TitledCard } from "@/components/ui";
import type { IsoMonth } from "@/domain/dates";
import type { Entry } from "@/domain/entry";
import { KIND_COLORS } from "@/domain/entry-type";
import { getMonthlySummary } from "@/domain/stats";
import { formatDate } from "@/i18n";
import { createStyleHook, fonts, spacing } from "@/theme";
import { ChartBar } from "./chart-bar";

type Props = { penalties: Entry[]; months: IsoMonth[]; selectedMonth: IsoMonth };

// Seven month labels must fit side by side at any text size.
const MAX_FONT_SCALE = 1.1;

function PenaltyChart({ penalties, months, selectedMonth }: Props): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const columns = months.map((month) => ({
    month,
    dayCount: getMonthlySummary(penalties, month).penaltyDays,
  }));
  const maxDayCount = Math.max(...columns.map(({ dayCount }) => dayCount));

  return (
    <View style={styles.chart}>
      {columns.map(({ month, dayCount }) => (
        <View
          key={month}
          accessible
          aria-label={`${formatDate(t, month, "monthYear")}: ${t("common.dayCount", { count: dayCount })}`}
          style={styles.column}
        >
          <View style={[styles.plotArea, dayCount === 0 && styles.emptyPlotArea]}>
            {dayCount > 0 && (
              <>
                <AppText variant="label" maxFontSizeMultiplier={MAX_FONT_SCALE}>
                  {dayCount}
                </AppText>
                <ChartBar dimension="height" fraction={dayCount / maxDayCount} style={styles.bar} />
              </>
            )}
          </View>
          <AppText
            variant="label"
            tone="neutral"
            maxFontSizeMultiplier={MAX_FONT_SCALE}
            style={month === selectedMonth && styles.selectedLabel}
          >
            {formatDate(t, month, "shortMonth")}
          </AppText>
        </View>
      ))}
    </View>
  );
}

export function PenaltyCard({ penalties, months, selectedMonth }: Props): ReactNode {
  const { t } = useTranslation();
  const { penaltyDays } = getMonthlySummary(penalties, selectedMonth);
  return (
    <TitledCard
      icon={KIND_ICONS.penalty}
      title={t("entry.totals.penalty")}
      caption={t("stats.monthDayCount", { count: penaltyDays })}
    >
      {penalties.length === 0 ? (
        <AppText tone="neutral">{t("stats.noPenalties")}</AppText>
      ) : (
        <PenaltyChart penalties={penalties} months={months} selectedMonth={selectedMonth} />
      )}
    </TitledCard>
  );
}

const useStyles = createStyleHook(({ colors, tones }) => ({
  // The padding holds the value of the tallest bar, which overflows its plot area.
  chart: { flexDirection: "row", paddingTop: spacing.md },
  column: { flex: 1, alignItems: "center", gap: spacing.xs },
  plotArea: {
    width: "76%",
    maxWidth: 48,
    height: 48,
    alignItems: "center",
    justifyContent: "flex-end",
  },
  emptyPlotArea: { borderBottomWidth: 3, borderBottomColor: colors.border },
  bar: {
    alignSelf: "stretch",
    minHeight: 3,
    borderRadius: 6,
    backgroundColor: tones[KIND_COLORS.penalty].foreground,
  },
  selectedLabel: { fontFamily: fonts.extraBold, color: colors.text },
}));
