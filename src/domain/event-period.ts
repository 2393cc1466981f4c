import { addMinutes } from "date-fns/addMinutes";
import { formatISO } from "date-fns/formatISO";
import { addDaysToIsoDate, toLocalDateTime } from "./dates";
import { getLastDate, type EntryInput } from "./entry";

/** The bounds are `IsoDate`s if `isAllDay`, and RFC 3339 with an offset otherwise. */
export type EventPeriod = {
  isAllDay: boolean;
  start: string;
  /** Exclusive, in Calendar v3 and in iCalendar. */
  end: string;
};

const DEFAULT_DURATION_MINUTES = 120;

export function getEventPeriod(entry: EntryInput): EventPeriod {
  if (entry.startTime === null) {
    return { isAllDay: true, start: entry.startDate, end: addDaysToIsoDate(getLastDate(entry), 1) };
  }
  const start = toLocalDateTime(entry.startDate, entry.startTime);
  const end = addMinutes(start, entry.durationMinutes ?? DEFAULT_DURATION_MINUTES);
  return { isAllDay: false, start: formatISO(start), end: formatISO(end) };
}
