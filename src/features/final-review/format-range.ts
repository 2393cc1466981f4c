import type { TFunction } from "i18next";
import type { IsoDate } from "@/domain/dates";
import { formatDate, preventLineBreaks } from "@/i18n";

/** Returns "14 July 2026 to 14 April 2027", or one date if both are the same. */
export function formatLongDateRange(t: TFunction, firstDate: IsoDate, lastDate: IsoDate): string {
  const startDate = preventLineBreaks(formatDate(t, firstDate, "longDayMonthYear"));
  const endDate = preventLineBreaks(formatDate(t, lastDate, "longDayMonthYear"));
  return startDate === endDate ? startDate : t("finalReview.dateRange", { startDate, endDate });
}

/** Returns "Jul 2026 – Apr 2027", or one month if both dates are in it. */
export function formatMonthRange(t: TFunction, firstDate: IsoDate, lastDate: IsoDate): string {
  const startMonth = formatDate(t, firstDate, "shortMonthYear");
  const endMonth = formatDate(t, lastDate, "shortMonthYear");
  return startMonth === endMonth ? startMonth : `${startMonth} – ${endMonth}`;
}
