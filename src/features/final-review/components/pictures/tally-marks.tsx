import type { ReactNode } from "react";
import { slideColors } from "@/theme/term-colors";
import type { Entrance } from "../../entrance";
import { FillingGrid } from "./filling-grid";

type Props = { markCount: number; entrance: Entrance };

/** Four upright marks and the one that crosses them, each relative to the end of the last. */
const GROUP_MARKS = [
  "m1.7 1.2l-0.1 7.6",
  "m2 -7.4l0.1 7.2",
  "m1.8 -7.5l-0.1 7.7",
  "m1.9 -7.5l0.1 7.3",
  "m-6.9 -1.3l8 -4.6",
];
const MAX_MARK_COUNT = 500;

export function TallyMarks({ markCount, entrance }: Props): ReactNode {
  const visibleCount = Math.min(markCount, MAX_MARK_COUNT);
  const groupShapes: string[] = [];
  for (let offset = 0; offset < visibleCount; offset += GROUP_MARKS.length) {
    groupShapes.push(GROUP_MARKS.slice(0, visibleCount - offset).join(""));
  }

  return (
    <FillingGrid
      cellShapes={groupShapes}
      filledCount={groupShapes.length}
      strokeWidth={0.7}
      maxCellSize={175}
      color={slideColors.penalty}
      entrance={entrance}
    />
  );
}
