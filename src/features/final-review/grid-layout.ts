import type { Size } from "./hooks/use-slide-layout";

type GridLayout = { columnCount: number; rowCount: number; cellSize: number };

function createLayout(cellCount: number, width: number, columnCount: number): GridLayout {
  return {
    columnCount,
    rowCount: Math.ceil(cellCount / columnCount),
    cellSize: width / columnCount,
  };
}

/** Returns the grid of the largest square cells that spans `size.width` and fits `size.height`. */
export function getGridLayout(cellCount: number, size: Size, maxCellSize: number): GridLayout {
  let layout = createLayout(cellCount, size.width, Math.ceil(size.width / maxCellSize));
  while (layout.rowCount * layout.cellSize > size.height) {
    layout = createLayout(cellCount, size.width, layout.columnCount + 1);
  }
  return layout;
}
