import { getEarlierDate, listMonths, toIsoMonth, type IsoDate, type IsoMonth } from "./dates";
import type { EntryInput, EntryKind } from "./entry";
import {
  countDaysThrough,
  getLongestDutyStreak,
  getTotalSummary,
  sumDaysByType,
  type DutyStreak,
  type Summary,
  type TypeTotal,
} from "./stats";
import { getTermProgress, sumExtensionDays, type Term, type TermProgress } from "./term";

export type MonthTotal = { month: IsoMonth; dutyCount: number };

export type DutyHighlights = {
  /** Every month of the review, in order. */
  monthTotals: MonthTotal[];
  /** The earliest month wins a tie. */
  busiestMonth: MonthTotal;
  streak: DutyStreak;
  /** `null` when several types share the highest count. */
  mostFrequentTypeId: string | null;
};

export type TermReview = {
  status: "finished" | "unfinished";
  startDate: IsoDate;
  /** The end date of a finished term, or today. */
  lastDate: IsoDate;
  termProgress: TermProgress;
  summary: Summary;
  typeTotals: Record<EntryKind, TypeTotal[]>;
  /** The part of `summary.penaltyDays` that extends the term. */
  extensionDays: number;
  /** `null` without duties. */
  dutyHighlights: DutyHighlights | null;
};

function countDutiesByMonth(duties: EntryInput[], months: IsoMonth[]): MonthTotal[] {
  const dutyCounts = new Map<IsoMonth, number>();
  for (const duty of duties) {
    const month = toIsoMonth(duty.startDate);
    dutyCounts.set(month, (dutyCounts.get(month) ?? 0) + 1);
  }
  return months.map((month) => ({ month, dutyCount: dutyCounts.get(month) ?? 0 }));
}

function findMostFrequentTypeId([first, second]: TypeTotal[]): string | null {
  return first && first.total !== second?.total ? first.typeId : null;
}

function getDutyHighlights(duties: EntryInput[], months: IsoMonth[]): DutyHighlights | null {
  const streak = getLongestDutyStreak(duties);
  const monthTotals = countDutiesByMonth(duties, months);
  const maxDutyCount = Math.max(...monthTotals.map((total) => total.dutyCount));
  const busiestMonth = monthTotals.find((total) => total.dutyCount === maxDutyCount);
  if (!streak || !busiestMonth) {
    return null;
  }
  const mostFrequentTypeId = findMostFrequentTypeId(sumDaysByType(duties));
  return { monthTotals, busiestMonth, streak, mostFrequentTypeId };
}

/**
 * Counts the entries that start from enlistment through the end date, or through `today` for an
 * unfinished term. An ongoing leave counts through `today`, which must not precede
 * `term.enlistDate`.
 */
export function getTermReview(term: Term, entries: EntryInput[], today: IsoDate): TermReview {
  const termProgress = getTermProgress(term, entries, today);
  const startDate = term.enlistDate;
  const lastDate = getEarlierDate(termProgress.endDate, today);
  const reviewedEntries = entries.filter(
    (entry) => entry.startDate >= startDate && entry.startDate <= lastDate,
  );
  const duties = reviewedEntries.filter((entry) => entry.kind === "duty");
  const leaves = reviewedEntries
    .filter((entry) => entry.kind === "leave")
    .map((leave) => ({ ...leave, days: countDaysThrough(leave, today) }));
  const penalties = reviewedEntries.filter((entry) => entry.kind === "penalty");

  return {
    status: termProgress.phase === "over" ? "finished" : "unfinished",
    startDate,
    lastDate,
    termProgress,
    summary: getTotalSummary([...duties, ...leaves, ...penalties]),
    typeTotals: {
      duty: sumDaysByType(duties),
      leave: sumDaysByType(leaves),
      penalty: sumDaysByType(penalties),
    },
    extensionDays: sumExtensionDays(penalties),
    dutyHighlights: getDutyHighlights(duties, listMonths(startDate, lastDate)),
  };
}
