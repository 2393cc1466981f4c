import { getGridLayout } from "./grid-layout";

describe("getGridLayout", () => {
  it.each([
    [1, { columnCount: 6, rowCount: 1, cellSize: 60 }],
    [275, { columnCount: 18, rowCount: 16, cellSize: 20 }],
    [1000, { columnCount: 34, rowCount: 30 }],
    [2000, { columnCount: 48, rowCount: 42, cellSize: 7.5 }],
  ])("fits %i cells into 360 by 320 points", (cellCount, expected) => {
    expect(getGridLayout(cellCount, { width: 360, height: 320 }, 60)).toMatchObject(expected);
  });
});
