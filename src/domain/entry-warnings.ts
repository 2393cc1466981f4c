import type { IsoDate } from "./dates";
import { getLastDate, isOverlappingRange, type Entry, type EntryInput } from "./entry";
import { getTermEndDate, type Term } from "./term";

/** A condition that the form reports without blocking the save. */
export type EntryWarning =
  | { code: "overlappingLeave" | "dutyDuringLeave"; leave: Entry }
  | { code: "afterEndDate"; endDate: IsoDate };

function findOverlappingLeave(inputs: EntryInput[], otherEntries: Entry[]): Entry | undefined {
  return otherEntries.find(
    (other) =>
      other.kind === "leave" &&
      inputs.some((input) => isOverlappingRange(other, input.startDate, getLastDate(input))),
  );
}

/** `otherEntries` must exclude the entry that `inputs` replaces. */
export function listEntryWarnings(
  inputs: EntryInput[],
  term: Term,
  otherEntries: Entry[],
): EntryWarning[] {
  const warnings: EntryWarning[] = [];

  const leaves = inputs.filter((input) => input.kind === "leave");
  const overlappedLeave = findOverlappingLeave(leaves, otherEntries);
  if (overlappedLeave) {
    warnings.push({ code: "overlappingLeave", leave: overlappedLeave });
  }

  const duties = inputs.filter((input) => input.kind === "duty");
  const interruptedLeave = findOverlappingLeave(duties, otherEntries);
  if (interruptedLeave) {
    warnings.push({ code: "dutyDuringLeave", leave: interruptedLeave });
  }

  const endDate = getTermEndDate(term, [...otherEntries, ...inputs]);
  if (inputs.some((input) => getLastDate(input) > endDate)) {
    warnings.push({ code: "afterEndDate", endDate });
  }

  return warnings;
}
