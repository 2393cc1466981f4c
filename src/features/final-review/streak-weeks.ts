import { parseISO } from "date-fns/parseISO";
import { startOfISOWeek } from "date-fns/startOfISOWeek";
import {
  addDaysToIsoDate,
  countInclusiveDays,
  DAYS_PER_WEEK,
  listDates,
  toIsoDate,
  type IsoDate,
} from "@/domain/dates";
import type { DutyStreak } from "@/domain/stats";

/**
 * Returns the dates of `weekCount` whole weeks, Monday first, with `streak` in the middle. A streak
 * that spans more weeks is cut off at its end.
 */
export function listStreakWeekDates(streak: DutyStreak, weekCount: number): IsoDate[] {
  const streakMonday = toIsoDate(startOfISOWeek(parseISO(streak.startDate)));
  const streakWeekCount = Math.ceil(
    countInclusiveDays(streakMonday, streak.endDate) / DAYS_PER_WEEK,
  );
  const leadingWeekCount = Math.max(0, Math.floor((weekCount - streakWeekCount) / 2));
  const firstDate = addDaysToIsoDate(streakMonday, -leadingWeekCount * DAYS_PER_WEEK);
  return listDates(firstDate, addDaysToIsoDate(firstDate, weekCount * DAYS_PER_WEEK - 1));
}
