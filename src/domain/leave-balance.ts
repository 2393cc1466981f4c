import type { IsoDate } from "./dates";
import type { EntryInput } from "./entry";
import { getEntryType, type EntryType } from "./entry-type";
import { countDaysThrough } from "./stats";

type LeaveBalance = {
  /** `takenDays` plus `plannedDays`. */
  usedDays: number;
  /** The used days through today. */
  takenDays: number;
  plannedDays: number;
  /** Negative when the allowance is exceeded. */
  remainingDays: number;
};

/** Counts only the leaves whose type is deducted from the allowance. */
export function getLeaveBalance(
  allowanceDays: number,
  entries: EntryInput[],
  entryTypes: EntryType[],
  today: IsoDate,
): LeaveBalance {
  let usedDays = 0;
  let takenDays = 0;
  for (const entry of entries) {
    if (entry.kind === "leave" && getEntryType(entryTypes, entry.type).isDeductedFromAllowance) {
      usedDays += entry.days;
      takenDays += countDaysThrough(entry, today);
    }
  }
  return {
    usedDays,
    takenDays,
    plannedDays: usedDays - takenDays,
    remainingDays: allowanceDays - usedDays,
  };
}
