import {
  countInclusiveDays,
  getLaterDate,
  MINUTES_PER_HOUR,
  type IsoDate,
  type IsoTime,
} from "./dates";
import { getLastDate, type Entry, type EntryInput, type EntryKind } from "./entry";
import { DEFAULT_TYPE_IDS } from "./entry-type";

/**
 * The state of the entry form. Numbers are the text that the user typed. It holds the fields of
 * all kinds, so a change of `kind` discards no input.
 */
export type EntryDraft = {
  kind: EntryKind;
  type: string;
  startDate: IsoDate;
  endDate: IsoDate;
  /** The dates of a roster of duties; `null` for a single duty on `startDate`. */
  rosterDates: IsoDate[] | null;
  startTime: IsoTime | null;
  duration: { hours: string; minutes: string };
  days: string;
  extendsTerm: boolean;
  note: string;
  syncToCalendar: boolean;
};

/** The stored state from which a draft takes its default values. */
export type DraftDefaultsSource = { entries: Entry[]; isCalendarConnected: boolean };

function findLastCreatedEntry(entries: Entry[], kind: EntryKind): Entry | null {
  let lastCreated: Entry | null = null;
  for (const entry of entries) {
    if (entry.kind === kind && (!lastCreated || entry.createdAt > lastCreated.createdAt)) {
      lastCreated = entry;
    }
  }
  return lastCreated;
}

function toDurationDraft(durationMinutes: number | null): EntryDraft["duration"] {
  const hours = Math.floor((durationMinutes ?? 0) / MINUTES_PER_HOUR);
  const minutes = (durationMinutes ?? 0) % MINUTES_PER_HOUR;
  return { hours: hours > 0 ? String(hours) : "", minutes: minutes > 0 ? String(minutes) : "" };
}

export function toEntryDraft(entry: EntryInput): EntryDraft {
  return {
    kind: entry.kind,
    type: entry.type,
    startDate: entry.startDate,
    endDate: getLastDate(entry),
    rosterDates: null,
    startTime: entry.startTime,
    duration: toDurationDraft(entry.durationMinutes),
    days: String(entry.days),
    extendsTerm: entry.extendsTerm,
    note: entry.note,
    syncToCalendar: entry.syncToCalendar,
  };
}

/** A kind starts with the type that was used last. A penalty is never synced by default. */
export function getKindDefaults(
  kind: EntryKind,
  source: DraftDefaultsSource,
): Pick<EntryDraft, "kind" | "type" | "syncToCalendar"> {
  return {
    kind,
    type: findLastCreatedEntry(source.entries, kind)?.type ?? DEFAULT_TYPE_IDS[kind],
    syncToCalendar: source.isCalendarConnected && kind !== "penalty",
  };
}

/** Returns a duty on `date` with the type, time and duration of the duty that was added last. */
export function createEntryDraft(date: IsoDate, source: DraftDefaultsSource): EntryDraft {
  const lastDuty = findLastCreatedEntry(source.entries, "duty");
  return toEntryDraft({
    ...getKindDefaults("duty", source),
    startDate: date,
    endDate: null,
    startTime: lastDuty?.startTime ?? null,
    durationMinutes: lastDuty?.durationMinutes ?? null,
    days: 1,
    extendsTerm: false,
    note: "",
  });
}

function changeDateRange(draft: EntryDraft, startDate: IsoDate, endDate: IsoDate): EntryDraft {
  if (startDate === draft.startDate && endDate === draft.endDate) {
    return draft;
  }
  const days = endDate < startDate ? "" : String(countInclusiveDays(startDate, endDate));
  return { ...draft, startDate, endDate, days };
}

/** A one-day range moves as a whole. A longer range keeps its end unless `startDate` passes it. */
export function changeStartDate(draft: EntryDraft, startDate: IsoDate): EntryDraft {
  const isOneDay = draft.startDate === draft.endDate;
  const endDate = isOneDay ? startDate : getLaterDate(startDate, draft.endDate);
  return changeDateRange(draft, startDate, endDate);
}

export function changeEndDate(draft: EntryDraft, endDate: IsoDate): EntryDraft {
  return changeDateRange(draft, draft.startDate, endDate);
}

export function toggleRosterDate(rosterDates: IsoDate[], date: IsoDate): IsoDate[] {
  if (rosterDates.includes(date)) {
    return rosterDates.filter((rosterDate) => rosterDate !== date);
  }
  return [...rosterDates, date].sort();
}
