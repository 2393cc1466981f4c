import type { IsoDate } from "@/domain/dates";
import holidayTable from "./holidays.json";

/** A Greek public holiday. `name` is in English and `localName` in Greek. */
export type Holiday = { date: IsoDate; name: string; localName: string };

const HOLIDAYS_BY_DATE = new Map(holidayTable.holidays.map((holiday) => [holiday.date, holiday]));

/** The table covers 2024 through 2035, with at most one holiday for each date. */
export function findHoliday(date: IsoDate): Holiday | null {
  return HOLIDAYS_BY_DATE.get(date) ?? null;
}

export function getHolidayName(holiday: Holiday, language: string): string {
  return language === "el" ? holiday.localName : holiday.name;
}
