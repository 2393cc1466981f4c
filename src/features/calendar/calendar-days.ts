import { findHoliday, type Holiday } from "@/data/holidays";
import { listWeeksOfMonth, type IsoDate, type IsoMonth } from "@/domain/dates";
import { compareEntries, isOverlappingRange, type Entry } from "@/domain/entry";
import { filterEntriesByMonth } from "@/domain/stats";
import { getTermEndDate, type Term } from "@/domain/term";

/** One day's part of the band that joins the consecutive leave days of a week. */
type LeaveSegment = { isFirst: boolean; isLast: boolean };

export type CalendarDay = {
  date: IsoDate;
  /** The entries that cover `date`, in chronological order. */
  entries: Entry[];
  holiday: Holiday | null;
  isEndDate: boolean;
  leaveSegment: LeaveSegment | null;
};

type CalendarSource = { term: Term; entries: Entry[]; hasHolidayMarkers: boolean };

/** Returns the content of each date of `month`. */
export function buildCalendarDays(
  month: IsoMonth,
  { term, entries, hasHolidayMarkers }: CalendarSource,
): Map<IsoDate, CalendarDay> {
  const endDate = getTermEndDate(term, entries);
  const monthEntries = filterEntriesByMonth(entries, month).sort(compareEntries);
  const leaves = monthEntries.filter((entry) => entry.kind === "leave");

  function isLeaveDate(date: IsoDate | null = null): boolean {
    return date !== null && leaves.some((leave) => isOverlappingRange(leave, date, date));
  }

  const days = new Map<IsoDate, CalendarDay>();
  for (const week of listWeeksOfMonth(month)) {
    for (const [index, date] of week.entries()) {
      if (date === null) {
        continue;
      }
      days.set(date, {
        date,
        entries: monthEntries.filter((entry) => isOverlappingRange(entry, date, date)),
        holiday: hasHolidayMarkers ? findHoliday(date) : null,
        isEndDate: date === endDate,
        leaveSegment: isLeaveDate(date)
          ? { isFirst: !isLeaveDate(week[index - 1]), isLast: !isLeaveDate(week[index + 1]) }
          : null,
      });
    }
  }
  return days;
}

export function getCalendarDay(days: Map<IsoDate, CalendarDay>, date: IsoDate): CalendarDay {
  const day = days.get(date);
  if (!day) {
    throw new RangeError(`days has no item for date ${date}`);
  }
  return day;
}
