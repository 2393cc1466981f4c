import type { IsoDate } from "@/domain/dates";
import { formatDate, i18n } from "@/i18n";

/** Returns "14 July 2026 to 14 April 2027", or one date if both are the same. */
export function formatLongDateRange(firstDate: IsoDate, lastDate: IsoDate): string {
  const startDate = formatDate(firstDate, "longDayMonthYear");
  const endDate = formatDate(lastDate, "longDayMonthYear");
  return startDate === endDate
    ? startDate
    : i18n.t("finalReview.dateRange", { startDate, endDate });
}

/** Returns "Jul 2026 – Apr 2027", or one month if both dates are in it. */
export function formatMonthRange(firstDate: IsoDate, lastDate: IsoDate): string {
  const startMonth = formatDate(firstDate, "shortMonthYear");
  const endMonth = formatDate(lastDate, "shortMonthYear");
  return startMonth === endMonth ? startMonth : `${startMonth} – ${endMonth}`;
}
