import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import Svg, { Path } from "react-native-svg";
import { AppText } from "@/components/ui";
import type { DayState, TermOverview, TermMonth } from "@/domain/term-overview";
import { formatDate } from "@/i18n";
import { spacing, useTheme } from "@/theme";
import { CELL_HEIGHTS, CELL_WIDTH, getCellColors, listOccurringStates } from "../day-cells";

type Props = { overview: TermOverview };

const MONTHS_PER_YEAR = 12;
const MAX_DAYS_PER_MONTH = 31;
const COLUMN_WIDTH = 9;
const ROW_HEIGHT = 24;

/** Returns one vertical line for each day in `state`. Round caps make each line a pill. */
function buildCellPath(months: TermMonth[], state: DayState): string {
  const lineLength = CELL_HEIGHTS[state] - CELL_WIDTH;
  let path = "";
  months.forEach(({ firstDayOfMonth, dayStates }, rowIndex) => {
    const y = (rowIndex + 0.5) * ROW_HEIGHT - lineLength / 2;
    dayStates.forEach((dayState, dayIndex) => {
      if (dayState === state) {
        path += `M${(firstDayOfMonth + dayIndex - 0.5) * COLUMN_WIDTH} ${y}v${lineLength}`;
      }
    });
  });
  return path;
}

/** Draws a row for each month, with one path for all the days of a state. */
export function DayGrid({ overview: { months, progress } }: Props): ReactNode {
  const { t } = useTranslation();
  const theme = useTheme();
  const cellColors = getCellColors(theme);
  const height = months.length * ROW_HEIGHT;
  const hasRepeatedMonths = months.length > MONTHS_PER_YEAR;

  const rowLabels = months.map(({ month }) => {
    const isYearLabel = hasRepeatedMonths && month.endsWith("-01");
    return (
      <AppText
        key={month}
        variant="label"
        tone={isYearLabel ? "brand" : "neutral"}
        allowFontScaling={false}
        style={styles.rowLabel}
      >
        {formatDate(t, month, isYearLabel ? "year" : "shortMonth")}
      </AppText>
    );
  });

  return (
    <View
      accessible
      role="img"
      aria-label={t("termOverview.gridDescription", {
        served: progress.daysServed,
        count: progress.totalDays,
      })}
      style={styles.grid}
    >
      <View>{rowLabels}</View>
      <View style={styles.cells}>
        <Svg
          width="100%"
          height={height}
          viewBox={`0 0 ${MAX_DAYS_PER_MONTH * COLUMN_WIDTH} ${height}`}
          preserveAspectRatio="none"
        >
          {listOccurringStates(months).map((state) => (
            <Path
              key={state}
              d={buildCellPath(months, state)}
              stroke={cellColors[state]}
              strokeWidth={CELL_WIDTH}
              strokeLinecap="round"
            />
          ))}
        </Svg>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: "row", gap: spacing.sm },
  rowLabel: { height: ROW_HEIGHT, lineHeight: ROW_HEIGHT },
  cells: { flex: 1 },
});
