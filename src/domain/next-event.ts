import type { IsoDate, IsoTime } from "./dates";
import { compareEntries, isOverlappingRange, type Entry } from "./entry";

function isUpcoming(entry: Entry, today: IsoDate, currentTime: IsoTime): boolean {
  if (entry.kind === "duty" && entry.startDate === today) {
    return entry.startTime === null || entry.startTime > currentTime;
  }
  return entry.startDate > today;
}

export function isOngoing(entry: Entry, today: IsoDate): boolean {
  return entry.kind !== "duty" && isOverlappingRange(entry, today, today);
}

function findEarliestEntry(entries: Entry[], isMatch: (entry: Entry) => boolean): Entry | null {
  return entries.filter(isMatch).sort(compareEntries)[0] ?? null;
}

/** Returns the earliest entry that has not started, or else an ongoing leave or penalty. */
export function findNextEvent(
  entries: Entry[],
  today: IsoDate,
  currentTime: IsoTime,
): Entry | null {
  return (
    findEarliestEntry(entries, (entry) => isUpcoming(entry, today, currentTime)) ??
    findEarliestEntry(entries, (entry) => isOngoing(entry, today))
  );
}

export function findNextLeave(entries: Entry[], today: IsoDate): Entry | null {
  return findEarliestEntry(entries, (entry) => entry.kind === "leave" && entry.startDate > today);
}
