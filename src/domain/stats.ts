import {
  countDaysBetween,
  countInclusiveDays,
  getLastDateOfMonth,
  listMonths,
  toIsoMonth,
  type IsoDate,
  type IsoMonth,
  addDaysToIsoDate,
  getFirstDateOfMonth,
} from "./dates";
import { getLastDate, isOverlappingRange, type EntryInput } from "./entry";
import { getTermEndDate, type Term } from "./term";

export type Summary = {
  dutyCount: number;
  /** The sum over the duties that have a duration. */
  dutyMinutes: number;
  leaveDays: number;
  penaltyDays: number;
};

export type TypeTotal = { typeId: string; total: number };

export type DutyStreak = { dayCount: number; startDate: IsoDate; endDate: IsoDate };

/**
 * Returns how many of `entry.days` fall on or before `date`. Counted days fill the date range in
 * order from its start, and any beyond the range fall on its last date.
 */
export function countDaysThrough(entry: EntryInput, date: IsoDate): number {
  if (date < entry.startDate) {
    return 0;
  }
  if (date >= getLastDate(entry)) {
    return entry.days;
  }
  return Math.min(entry.days, countInclusiveDays(entry.startDate, date));
}

function summarizeEntries(
  entries: EntryInput[],
  countDays: (entry: EntryInput) => number,
): Summary {
  const summary: Summary = { dutyCount: 0, dutyMinutes: 0, leaveDays: 0, penaltyDays: 0 };
  for (const entry of entries) {
    if (entry.kind === "duty") {
      summary.dutyCount += 1;
      summary.dutyMinutes += entry.durationMinutes ?? 0;
    } else if (entry.kind === "leave") {
      summary.leaveDays += countDays(entry);
    } else {
      summary.penaltyDays += countDays(entry);
    }
  }
  return summary;
}

export function getTotalSummary(entries: EntryInput[]): Summary {
  return summarizeEntries(entries, (entry) => entry.days);
}

/** Returns the entries that cover at least one date of `month`. */
export function filterEntriesByMonth<Item extends EntryInput>(
  entries: Item[],
  month: IsoMonth,
): Item[] {
  const firstDate = getFirstDateOfMonth(month);
  const lastDate = getLastDateOfMonth(month);
  return entries.filter((entry) => isOverlappingRange(entry, firstDate, lastDate));
}

export function getMonthlySummary(entries: EntryInput[], month: IsoMonth): Summary {
  const previousMonthEnd = addDaysToIsoDate(getFirstDateOfMonth(month), -1);
  const monthEnd = getLastDateOfMonth(month);
  return summarizeEntries(
    filterEntriesByMonth(entries, month),
    (entry) => countDaysThrough(entry, monthEnd) - countDaysThrough(entry, previousMonthEnd),
  );
}

/** Returns every month of the term and every other month that has an entry, in order. */
export function listRecordMonths(term: Term, entries: EntryInput[]): IsoMonth[] {
  const months = new Set(listMonths(term.enlistDate, getTermEndDate(term, entries)));
  for (const entry of entries) {
    const startMonth = toIsoMonth(entry.startDate);
    const isInOneMonth = getLastDate(entry).startsWith(startMonth);
    const entryMonths = isInOneMonth
      ? [startMonth]
      : listMonths(entry.startDate, getLastDate(entry));
    entryMonths.forEach((month) => months.add(month));
  }
  return [...months].sort();
}

/** Sums `days` for each type, largest first. A duty has 1 day, so duties are counted. */
export function sumDaysByType(entries: EntryInput[]): TypeTotal[] {
  const totals = new Map<string, number>();
  for (const entry of entries) {
    totals.set(entry.type, (totals.get(entry.type) ?? 0) + entry.days);
  }
  return Array.from(totals, ([typeId, total]) => ({ typeId, total })).sort(
    (first, second) => second.total - first.total,
  );
}

/** Returns the longest run of consecutive dates with a duty. The earliest run wins a tie. */
export function getLongestDutyStreak(entries: EntryInput[]): DutyStreak | null {
  const duties = entries.filter((entry) => entry.kind === "duty");
  const dutyDates = [...new Set(duties.map((duty) => duty.startDate))].sort();

  const streaks: DutyStreak[] = [];
  for (const date of dutyDates) {
    const lastStreak = streaks.at(-1);
    if (lastStreak && countDaysBetween(lastStreak.endDate, date) === 1) {
      lastStreak.dayCount += 1;
      lastStreak.endDate = date;
    } else {
      streaks.push({ dayCount: 1, startDate: date, endDate: date });
    }
  }
  const maxDayCount = Math.max(...streaks.map((streak) => streak.dayCount));
  return streaks.find((streak) => streak.dayCount === maxDayCount) ?? null;
}
