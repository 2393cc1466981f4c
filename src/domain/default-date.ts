import { getFirstDateOfMonth, toIsoMonth, type IsoDate, type IsoMonth } from "./dates";

/** Returns the date to preselect in `month`: `today` if the month contains it, or its first date. */
export function getDefaultDateOfMonth(month: IsoMonth, today: IsoDate): IsoDate {
  return month === toIsoMonth(today) ? today : getFirstDateOfMonth(month);
}
