import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, Text, View } from "react-native";
import { useAnimatedProps } from "react-native-reanimated";
import Svg, { Path } from "react-native-svg";
import { DAYS_PER_WEEK, getDayOfMonth, type IsoDate } from "@/domain/dates";
import type { DutyStreak } from "@/domain/stats";
import { formatDate } from "@/i18n";
import { heroColors, typography } from "@/theme";
import { onGoldColor } from "@/theme/term-colors";
import { getPhaseProgress, type Entrance } from "../../entrance";
import { useSlideLayout } from "../../hooks/use-slide-layout";
import { listStreakWeekDates } from "../../streak-weeks";
import { AnimatedPath } from "./animated-path";

type Props = { streak: DutyStreak; entrance: Entrance };

const HEADER_HEIGHT = 24;
const MAX_WEEK_COUNT = 4;
const BAND_TO_CELL_RATIO = 0.8;

/**
 * Returns a line in each week through the cells from `firstIndex` to `lastIndex`, which can be
 * fractional. The round caps of a line within one cell form a circle.
 */
function buildBandPath(firstIndex: number, lastIndex: number, cellSize: number): string {
  "worklet";
  let path = "";
  let index = firstIndex;
  while (index <= lastIndex) {
    const rowIndex = Math.floor(index / DAYS_PER_WEEK);
    const nextRowStart = (rowIndex + 1) * DAYS_PER_WEEK;
    const x = ((index % DAYS_PER_WEEK) + 0.5) * cellSize;
    const length = (Math.min(lastIndex, nextRowStart - 1) - index) * cellSize;
    path += `M${x} ${(rowIndex + 0.5) * cellSize}h${Math.max(length, 0.01)}`;
    index = nextRowStart;
  }
  return path;
}

/** The weeks around `streak`. A gold band runs through its days. */
export function StreakCalendar({ streak, entrance }: Props): ReactNode {
  const { t } = useTranslation();
  const { width, height } = useSlideLayout().pictureSize;
  // A whole number keeps rounding errors from wrapping the seventh cell.
  const cellSize = Math.floor(width / DAYS_PER_WEEK);
  const weekCount = Math.min(Math.floor((height - HEADER_HEIGHT) / cellSize), MAX_WEEK_COUNT);

  function isInStreak(date: IsoDate): boolean {
    return date >= streak.startDate && date <= streak.endDate;
  }

  const dates = listStreakWeekDates(streak, weekCount);
  const firstIndex = dates.indexOf(streak.startDate);
  const bandLength = dates.filter(isInStreak).length - 1;
  const bandProps = useAnimatedProps(() => {
    const lastIndex = firstIndex + bandLength * getPhaseProgress(entrance.get(), 0.15, 0.95);
    return { d: buildBandPath(firstIndex, lastIndex, cellSize) };
  });

  const trackPath = dates.map((_, index) => buildBandPath(index, index, cellSize)).join("");
  const strokeWidth = cellSize * BAND_TO_CELL_RATIO;
  const cellStyle = { width: cellSize, height: cellSize, lineHeight: cellSize };

  return (
    <View aria-hidden style={styles.calendar}>
      <Svg width={width} height={weekCount * cellSize} style={styles.bands}>
        <Path
          d={trackPath}
          stroke={heroColors.track}
          strokeWidth={strokeWidth}
          strokeLinecap="round"
        />
        <AnimatedPath
          stroke={heroColors.gold}
          strokeWidth={strokeWidth}
          strokeLinecap="round"
          animatedProps={bandProps}
        />
      </Svg>
      {dates.slice(0, DAYS_PER_WEEK).map((date) => (
        <Text key={date} allowFontScaling={false} style={[styles.weekday, { width: cellSize }]}>
          {formatDate(t, date, "weekdayInitial")}
        </Text>
      ))}
      {dates.map((date) => (
        <Text
          key={date}
          allowFontScaling={false}
          style={[isInStreak(date) ? styles.streakDay : styles.otherDay, cellStyle]}
        >
          {getDayOfMonth(date)}
        </Text>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  calendar: { flexDirection: "row", flexWrap: "wrap" },
  bands: { position: "absolute", top: HEADER_HEIGHT, left: 0 },
  weekday: {
    ...typography.label,
    height: HEADER_HEIGHT,
    textAlign: "center",
    color: heroColors.label,
  },
  streakDay: { ...typography.rowTitle, textAlign: "center", color: onGoldColor },
  otherDay: { ...typography.secondary, textAlign: "center", color: heroColors.label },
});
