import {
  addDaysToIsoDate,
  addMonthsToIsoDate,
  countDaysBetween,
  countInclusiveDays,
  type IsoDate,
} from "./dates";
import type { EntryInput } from "./entry";
import type { Profile } from "./profile";

export type Term = Pick<Profile, "enlistDate" | "termDays">;

type TermPhase = "beforeEnlistment" | "serving" | "lastDay" | "over";

export type TermProgress = {
  phase: TermPhase;
  /** The last day served. Discharge is the next morning. */
  endDate: IsoDate;
  /** `termDays` plus `extensionDays`. */
  totalDays: number;
  extensionDays: number;
  /** Includes today. */
  daysServed: number;
  /** Includes today. */
  daysLeft: number;
  daysUntilEnlistment: number;
  /** Unrounded, from 0 to 100. */
  percentServed: number;
};

export function sumExtensionDays(entries: EntryInput[]): number {
  let extensionDays = 0;
  for (const entry of entries) {
    if (entry.kind === "penalty" && entry.extendsTerm) {
      extensionDays += entry.days;
    }
  }
  return extensionDays;
}

export function getTermEndDate(term: Term, entries: EntryInput[]): IsoDate {
  return addDaysToIsoDate(term.enlistDate, term.termDays + sumExtensionDays(entries) - 1);
}

function getTermPhase(enlistDate: IsoDate, endDate: IsoDate, today: IsoDate): TermPhase {
  if (today < enlistDate) {
    return "beforeEnlistment";
  }
  if (today < endDate) {
    return "serving";
  }
  return today === endDate ? "lastDay" : "over";
}

export function getTermProgress(
  profile: Term,
  entries: EntryInput[],
  today: IsoDate,
): TermProgress {
  const { enlistDate, termDays } = profile;
  const endDate = getTermEndDate(profile, entries);
  const totalDays = countInclusiveDays(enlistDate, endDate);
  const daysServed = Math.min(Math.max(0, countInclusiveDays(enlistDate, today)), totalDays);

  return {
    phase: getTermPhase(enlistDate, endDate, today),
    endDate,
    totalDays,
    extensionDays: totalDays - termDays,
    daysServed,
    daysLeft: Math.max(0, countInclusiveDays(today, endDate)),
    daysUntilEnlistment: Math.max(0, countDaysBetween(today, enlistDate)),
    // Multiplying first keeps whole percentages exact: 29 / 100 * 100 is 28.999...
    percentServed: (daysServed * 100) / totalDays,
  };
}

/** The enlistment day counts towards the term; the discharge day does not. */
export function convertMonthsToTermDays(enlistDate: IsoDate, monthCount: number): number {
  return countDaysBetween(enlistDate, addMonthsToIsoDate(enlistDate, monthCount));
}
