import { DAY_STATES, type DayState, type TermMonth } from "@/domain/term-overview";
import { heroColors, type Theme } from "@/theme";
import { dayCellColors } from "@/theme/term-colors";

export const CELL_WIDTH = 7;

/** The heights tell the states apart without their colours. */
export const CELL_HEIGHTS: Record<DayState, number> = {
  served: 17,
  today: 24,
  leave: 8,
  remaining: 17,
  extension: 12,
};

export function getCellColors({ colors, mode }: Theme): Record<DayState, string> {
  return {
    ...dayCellColors,
    served: colors.brand,
    today: heroColors.gold,
    // In dark mode, `border` is too close to the card's surface.
    remaining: mode === "dark" ? `${colors.textSubtle}66` : colors.border,
  };
}

export function listOccurringStates(months: TermMonth[]): DayState[] {
  return DAY_STATES.filter((state) => months.some(({ dayStates }) => dayStates.includes(state)));
}
