import type { IsoDate } from "./dates";
import type { EntryInput } from "./entry";
import type { ProfileInput } from "./profile";
import { getTermEndDate } from "./term";

const TERM_FIELDS = ["branch", "enlistDate", "termDays"] as const;

type TermState = ProfileInput & { endDate: IsoDate };

export type TermChange = {
  previous: TermState;
  next: TermState;
  /** The number of entries that start before a changed `enlistDate`; 0 if it is unchanged. */
  earlyEntryCount: number;
};

/** Returns `null` if the branch, the enlistment date and the term length are all unchanged. */
export function getTermChange(
  previous: ProfileInput,
  next: ProfileInput,
  entries: EntryInput[],
): TermChange | null {
  if (TERM_FIELDS.every((field) => previous[field] === next[field])) {
    return null;
  }
  const earlyEntries = entries.filter((entry) => entry.startDate < next.enlistDate);
  return {
    previous: { ...previous, endDate: getTermEndDate(previous, entries) },
    next: { ...next, endDate: getTermEndDate(next, entries) },
    earlyEntryCount: previous.enlistDate === next.enlistDate ? 0 : earlyEntries.length,
  };
}
