import {
  countDaysBetween,
  getDayOfMonth,
  getLastDateOfMonth,
  listMonths,
  type IsoDate,
  type IsoMonth,
} from "./dates";
import { getLastDate, isOverlappingRange, type EntryInput } from "./entry";
import { getTermProgress, type Term, type TermProgress } from "./term";

export const DAY_STATES = ["served", "today", "leave", "remaining", "extension"] as const;
export type DayState = (typeof DAY_STATES)[number];

export type TermMonth = {
  month: IsoMonth;
  /** The day of the month of `dayStates[0]`. */
  firstDayOfMonth: number;
  dayStates: DayState[];
};

export type TermOverview = {
  progress: TermProgress;
  months: TermMonth[];
  /** The days of the term, from today on, that a leave covers. */
  leaveDaysLeft: number;
  /** The days of the term, from today on, that no leave covers. */
  nonLeaveDaysLeft: number;
};

/** Returns, for each day of the term, whether the dates of a leave cover it. */
function listLeaveFlags(term: Term, entries: EntryInput[], progress: TermProgress): boolean[] {
  const leaveFlags = new Array<boolean>(progress.totalDays).fill(false);
  for (const entry of entries) {
    if (entry.kind === "leave" && isOverlappingRange(entry, term.enlistDate, progress.endDate)) {
      const firstIndex = Math.max(0, countDaysBetween(term.enlistDate, entry.startDate));
      const lastIndex = countDaysBetween(term.enlistDate, getLastDate(entry));
      leaveFlags.fill(true, firstIndex, lastIndex + 1);
    }
  }
  return leaveFlags;
}

function groupByMonth(dayStates: DayState[], startDate: IsoDate, endDate: IsoDate): TermMonth[] {
  const months: TermMonth[] = [];
  let offset = 0;
  for (const month of listMonths(startDate, endDate)) {
    const firstDayOfMonth = offset === 0 ? getDayOfMonth(startDate) : 1;
    const dayCount = getDayOfMonth(getLastDateOfMonth(month)) - firstDayOfMonth + 1;
    months.push({ month, firstDayOfMonth, dayStates: dayStates.slice(offset, offset + dayCount) });
    offset += dayCount;
  }
  return months;
}

export function getTermOverview(term: Term, entries: EntryInput[], today: IsoDate): TermOverview {
  const progress = getTermProgress(term, entries, today);
  const leaveFlags = listLeaveFlags(term, entries, progress);
  const todayIndex = countDaysBetween(term.enlistDate, today);

  function getDayState(isLeave: boolean, dayIndex: number): DayState {
    if (dayIndex === todayIndex) {
      return "today";
    }
    if (isLeave) {
      return "leave";
    }
    if (dayIndex >= term.termDays) {
      return "extension";
    }
    return dayIndex < todayIndex ? "served" : "remaining";
  }

  const remainingFlags = leaveFlags.slice(Math.max(0, todayIndex));
  const leaveDaysLeft = remainingFlags.filter(Boolean).length;
  return {
    progress,
    months: groupByMonth(leaveFlags.map(getDayState), term.enlistDate, progress.endDate),
    leaveDaysLeft,
    nonLeaveDaysLeft: remainingFlags.length - leaveDaysLeft,
  };
}
