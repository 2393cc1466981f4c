import type { IsoDate, IsoTime, IsoTimestamp } from "./dates";

export const ENTRY_KINDS = ["duty", "leave", "penalty"] as const;
export type EntryKind = (typeof ENTRY_KINDS)[number];

export const SYNC_STATES = ["none", "pending", "synced", "error"] as const;
export type SyncState = (typeof SYNC_STATES)[number];

/** The entry fields that the user enters. */
export type EntryInput = {
  kind: EntryKind;
  /** The id of an `EntryType` of the same kind. */
  type: string;
  startDate: IsoDate;
  /** Set for a leave or a penalty; `null` for a duty. */
  endDate: IsoDate | null;
  /** Only a duty can have one. */
  startTime: IsoTime | null;
  /** Only a duty with a `startTime` can have one. */
  durationMinutes: number | null;
  /** The days counted, which can differ from the date range. Always 1 for a duty. */
  days: number;
  /** Only a penalty can extend the term. */
  extendsTerm: boolean;
  note: string;
  syncToCalendar: boolean;
};

export type Entry = EntryInput & {
  id: string;
  calendarEventId: string | null;
  syncState: SyncState;
  createdAt: IsoTimestamp;
  updatedAt: IsoTimestamp;
};

type DateSpan = Pick<EntryInput, "startDate" | "endDate">;

export function getLastDate(entry: DateSpan): IsoDate {
  return entry.endDate ?? entry.startDate;
}

/** Returns whether `entry` covers any date from `startDate` through `endDate`. */
export function isOverlappingRange(entry: DateSpan, startDate: IsoDate, endDate: IsoDate): boolean {
  return entry.startDate <= endDate && getLastDate(entry) >= startDate;
}

function compareStrings(first: string, second: string): number {
  if (first === second) {
    return 0;
  }
  return first < second ? -1 : 1;
}

/** Orders entries chronologically. An entry without a time precedes the timed ones of its day. */
export function compareEntries(first: Entry, second: Entry): number {
  return (
    compareStrings(first.startDate, second.startDate) ||
    compareStrings(first.startTime ?? "", second.startTime ?? "") ||
    compareStrings(first.createdAt, second.createdAt) ||
    compareStrings(first.id, second.id)
  );
}

export function sortNewestFirst(entries: Entry[]): Entry[] {
  return [...entries].sort((first, second) => compareEntries(second, first));
}
