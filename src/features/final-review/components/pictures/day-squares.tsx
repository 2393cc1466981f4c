import type { ReactNode } from "react";
import { heroColors } from "@/theme";
import type { Entrance } from "../../entrance";
import { FillingGrid } from "./filling-grid";

type Props = { totalDays: number; daysServed: number; entrance: Entrance };

// A stroke that is wider than this square covers it, and its round joins round the corners.
const SQUARE_SHAPE = "m3.1 3.1h3.8v3.8h-3.8z";

export function DaySquares({ totalDays, daysServed, entrance }: Props): ReactNode {
  return (
    <FillingGrid
      cellShapes={new Array<string>(totalDays).fill(SQUARE_SHAPE)}
      filledCount={daysServed}
      strokeWidth={4}
      maxCellSize={56}
      color={heroColors.gold}
      entrance={entrance}
    />
  );
}
