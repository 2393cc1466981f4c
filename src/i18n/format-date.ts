import { format } from "date-fns/format";
import { parseISO } from "date-fns/parseISO";
import { el } from "date-fns/locale/el";
import { enGB } from "date-fns/locale/en-GB";
import type { TFunction } from "i18next";
import {
  countDaysBetween,
  MINUTES_PER_HOUR,
  toIsoDate,
  toIsoMonth,
  toIsoTime,
  type IsoDate,
  type IsoMonth,
  type IsoTimestamp,
} from "@/domain/dates";

// In Greek, `LLLL` is the nominative (Ιανουάριος) and `MMMM` the genitive (Ιανουαρίου).
const DATE_PATTERNS = {
  day: "d",
  dayMonth: "d MMM",
  dayMonthYear: "d MMM yyyy",
  weekdayInitial: "EEEEE",
  weekdayDayMonth: "EEE d MMM",
  weekdayDayMonthYear: "EEE d MMM yyyy",
  longWeekdayDayMonth: "EEEE d MMMM",
  longDayMonthYear: "d MMMM yyyy",
  month: "LLLL",
  monthYear: "LLLL yyyy",
  shortMonth: "LLL",
  shortMonthYear: "LLL yyyy",
  year: "yyyy",
} as const;

export type DatePattern = keyof typeof DATE_PATTERNS;

export function formatDate(t: TFunction, date: IsoDate | IsoMonth, pattern: DatePattern): string {
  const locale = t("app.languageCode") === "el" ? el : enGB;
  return format(parseISO(date), DATE_PATTERNS[pattern], { locale });
}

/** Returns "31 Dec 2026, 18:05", in the phone's time zone. */
export function formatDateTime(t: TFunction, timestamp: IsoTimestamp): string {
  const dateTime = new Date(timestamp);
  return `${formatDate(t, toIsoDate(dateTime), "dayMonthYear")}, ${toIsoTime(dateTime)}`;
}

/** Returns "18 Jan", "18–22 Jan", "25 Mar – 5 Apr" or "20 Dec 2026 – 3 Feb 2027". */
export function formatDateRange(t: TFunction, startDate: IsoDate, endDate: IsoDate): string {
  if (startDate === endDate) {
    return formatDate(t, startDate, "dayMonth");
  }
  if (toIsoMonth(startDate) === toIsoMonth(endDate)) {
    return `${formatDate(t, startDate, "day")}–${formatDate(t, endDate, "dayMonth")}`;
  }
  const isInOneYear = formatDate(t, startDate, "year") === formatDate(t, endDate, "year");
  const pattern = isInOneYear ? "dayMonth" : "dayMonthYear";
  return `${formatDate(t, startDate, pattern)} – ${formatDate(t, endDate, pattern)}`;
}

/** Returns "Today", "Tomorrow" or "In 5 days". `date` must not precede `today`. */
export function formatDaysUntil(t: TFunction, date: IsoDate, today: IsoDate): string {
  const dayCount = countDaysBetween(today, date);
  if (dayCount === 0) {
    return t("common.today");
  }
  return dayCount === 1 ? t("common.tomorrow") : t("common.inDays", { count: dayCount });
}

/** Returns "45 min", "2 h" or "2 h 30 min". */
export function formatDuration(t: TFunction, totalMinutes: number): string {
  const hours = Math.floor(totalMinutes / MINUTES_PER_HOUR);
  const minutes = totalMinutes % MINUTES_PER_HOUR;
  const hoursText = t("common.durationHours", { hours });
  const minutesText = t("common.durationMinutes", { minutes });
  if (minutes === 0) {
    return hoursText;
  }
  return hours === 0 ? minutesText : `${hoursText} ${minutesText}`;
}
