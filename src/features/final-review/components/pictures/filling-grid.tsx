import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import Animated, { useAnimatedStyle } from "react-native-reanimated";
import Svg, { Path } from "react-native-svg";
import { heroColors } from "@/theme";
import type { Entrance } from "../../entrance";
import { getGridLayout } from "../../grid-layout";
import { useSlideLayout } from "../../hooks/use-slide-layout";

type Props = {
  /** For each cell, relative path commands from the top left of a `CELL_UNITS` square. */
  cellShapes: string[];
  /** The number of leading cells that take `color`. */
  filledCount: number;
  /** In the units of `cellShapes`. */
  strokeWidth: number;
  maxCellSize: number;
  color: string;
  entrance: Entrance;
};

const CELL_UNITS = 10;

/**
 * Fills its cells in reading order. The paths are static: two growing clip views reveal the full
 * rows and the partial one, so the cost of a frame does not depend on the number of cells.
 */
export function FillingGrid({
  cellShapes,
  filledCount,
  strokeWidth,
  maxCellSize,
  color,
  entrance,
}: Props): ReactNode {
  const { pictureSize } = useSlideLayout();
  const { width } = pictureSize;
  const { columnCount, rowCount, cellSize } = getGridLayout(
    cellShapes.length,
    pictureSize,
    maxCellSize,
  );

  const fullRowsStyle = useAnimatedStyle(() => ({
    height: Math.floor((filledCount * entrance.get()) / columnCount) * cellSize,
  }));
  const partialRowStyle = useAnimatedStyle(() => {
    const revealedCount = filledCount * entrance.get();
    return {
      width: (revealedCount % columnCount) * cellSize,
      height: Math.ceil(revealedCount / columnCount) * cellSize,
    };
  });

  const cellPaths = cellShapes.map((shape, index) => {
    const x = (index % columnCount) * CELL_UNITS;
    const y = Math.floor(index / columnCount) * CELL_UNITS;
    return `M${x} ${y}${shape}`;
  });
  const path = cellPaths.join("");

  function renderCells(stroke: string): ReactNode {
    return (
      <Svg
        width={width}
        height={rowCount * cellSize}
        viewBox={`0 0 ${columnCount * CELL_UNITS} ${rowCount * CELL_UNITS}`}
        style={styles.cells}
      >
        <Path
          d={path}
          fill="none"
          stroke={stroke}
          strokeWidth={strokeWidth}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </Svg>
    );
  }

  return (
    <View aria-hidden>
      {renderCells(heroColors.track)}
      <Animated.View style={[styles.clip, { width }, fullRowsStyle]}>
        {renderCells(color)}
      </Animated.View>
      <Animated.View style={[styles.clip, partialRowStyle]}>{renderCells(color)}</Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  cells: { flexShrink: 0 },
  clip: { position: "absolute", top: 0, left: 0, overflow: "hidden" },
});
