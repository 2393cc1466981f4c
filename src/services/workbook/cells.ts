import { millisecondsInDay } from "date-fns/constants";
import type { CellObject } from "xlsx";
import {
  getFirstDateOfMonth,
  MINUTES_PER_HOUR,
  type IsoDate,
  type IsoMonth,
  type IsoTime,
} from "@/domain/dates";

/** A string becomes a text cell, whatever it contains. `null` leaves the cell empty. */
export type Cell = string | number | CellObject | null;

/** The spreadsheet serial number of 1970-01-01. */
const UNIX_EPOCH_SERIAL = 25_569;
const MAX_CELL_TEXT_LENGTH = 32_767;

const ESCAPE_SEQUENCE_START = /_(?=x[0-9a-f])/gi;
const UNPAIRED_HIGH_SURROGATE = /[\uD800-\uDBFF](?![\uDC00-\uDFFF])/g;

export function createDateCell(date: IsoDate): CellObject {
  // `Date.parse` reads a date without a time as UTC, so the serial is whole in every time zone.
  return { t: "n", v: Date.parse(date) / millisecondsInDay + UNIX_EPOCH_SERIAL, z: "dd/mm/yyyy" };
}

export function createMonthCell(month: IsoMonth): CellObject {
  return { ...createDateCell(getFirstDateOfMonth(month)), z: "mmm yyyy" };
}

export function createTimeCell(time: IsoTime): CellObject {
  return { t: "n", v: Date.parse(`1970-01-01T${time}:00Z`) / millisecondsInDay, z: "hh:mm" };
}

export function createHoursCell(minutes: number): CellObject {
  return { t: "n", v: minutes / MINUTES_PER_HOUR, z: "0.00" };
}

/**
 * Handles two inputs that SheetJS does not. A reader decodes `_x0041_` as "A" unless its underscore
 * is escaped. Half of a truncated emoji would consume the next character and corrupt the XML.
 */
export function escapeCellText(text: string): string {
  return text.replace(ESCAPE_SEQUENCE_START, "_x005F_").replace(UNPAIRED_HIGH_SURROGATE, "\uFFFD");
}

/** Returns `[text]`, or several parts if escaping makes `text` too long for one cell. */
export function splitCellText(text: string): string[] {
  if (escapeCellText(text).length <= MAX_CELL_TEXT_LENGTH) {
    return [text];
  }
  const codePoints = Array.from(text);
  const middleIndex = Math.floor(codePoints.length / 2);
  return [
    ...splitCellText(codePoints.slice(0, middleIndex).join("")),
    ...splitCellText(codePoints.slice(middleIndex).join("")),
  ];
}
