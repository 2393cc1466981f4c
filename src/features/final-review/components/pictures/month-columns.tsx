import type { ReactNode } from "react";
import { View } from "react-native";
import { useAnimatedProps } from "react-native-reanimated";
import Svg from "react-native-svg";
import type { MonthTotal } from "@/domain/term-review";
import { heroColors } from "@/theme";
import { getStaggeredProgress, type Entrance } from "../../entrance";
import { useSlideLayout } from "../../hooks/use-slide-layout";
import { AnimatedPath, EMPTY_PATH } from "./animated-path";
import { MonthAxis } from "./month-axis";

type Props = { monthTotals: MonthTotal[]; busiestMonth: MonthTotal; entrance: Entrance };

type Column = { index: number; x: number; height: number };

const AXIS_HEIGHT = 28;
const MAX_COLUMN_WIDTH = 36;
const MIN_COLUMN_HEIGHT = 3;
const COLUMN_TO_SLOT_RATIO = 0.68;

export function MonthColumns({ monthTotals, busiestMonth, entrance }: Props): ReactNode {
  const { width, height } = useSlideLayout().pictureSize;
  const chartHeight = height - AXIS_HEIGHT;
  const monthCount = monthTotals.length;
  const slotWidth = width / monthCount;
  const columnWidth = Math.min(slotWidth * COLUMN_TO_SLOT_RATIO, MAX_COLUMN_WIDTH);

  const columns = monthTotals.map(({ dutyCount }, index) => ({
    index,
    x: (index + 0.5) * slotWidth,
    height: Math.max(MIN_COLUMN_HEIGHT, (chartHeight * dutyCount) / busiestMonth.dutyCount),
  }));
  const busiestIndex = monthTotals.findIndex(({ month }) => month === busiestMonth.month);
  const busiestColumns = columns.filter(({ index }) => index === busiestIndex);
  const otherColumns = columns.filter(({ index }) => index !== busiestIndex);

  /** Each column is a line with round caps. Its lower cap lies below the chart and is clipped. */
  function buildPath(pathColumns: Column[], progress: number): string {
    "worklet";
    let path = EMPTY_PATH;
    for (const column of pathColumns) {
      const length = column.height * getStaggeredProgress(progress, column.index, monthCount);
      path += `M${column.x} ${chartHeight + columnWidth / 2}v-${length.toFixed(1)}`;
    }
    return path;
  }

  const otherProps = useAnimatedProps(() => ({ d: buildPath(otherColumns, entrance.get()) }));
  const busiestProps = useAnimatedProps(() => ({ d: buildPath(busiestColumns, entrance.get()) }));
  const strokeProps = { strokeWidth: columnWidth, strokeLinecap: "round" } as const;

  return (
    <View aria-hidden>
      <Svg width={width} height={chartHeight}>
        <AnimatedPath
          {...strokeProps}
          stroke={heroColors.text}
          strokeOpacity={0.3}
          animatedProps={otherProps}
        />
        <AnimatedPath {...strokeProps} stroke={heroColors.gold} animatedProps={busiestProps} />
      </Svg>
      <MonthAxis
        months={monthTotals.map(({ month }) => month)}
        highlightedMonth={busiestMonth.month}
        slotWidth={slotWidth}
      />
    </View>
  );
}
