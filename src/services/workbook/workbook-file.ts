import type { TFunction } from "i18next";
import type { ColInfo, RowInfo } from "xlsx";
import type { IsoDate } from "@/domain/dates";
import type { ServiceRecord } from "@/domain/service-record";
import type { SharedFile } from "../files";
import { escapeCellText, type Cell } from "./cells";
import { buildEntryRows, buildMonthlyRows, buildNoteRows, buildProfileRows } from "./sheet-rows";

// The minimum fits a date.
const MIN_COLUMN_CHARACTERS = 10;
const MAX_COLUMN_CHARACTERS = 80;
const COLUMN_PADDING_CHARACTERS = 2;
const LINE_HEIGHT_POINTS = 16;
// The largest row height that Excel accepts.
const MAX_ROW_HEIGHT_POINTS = 409;

/** Fits each column to its longest text. */
function getColumnWidths(rows: Cell[][]): ColInfo[] {
  const textLengths: number[] = [];
  for (const row of rows) {
    row.forEach((cell, index) => {
      const textLength = typeof cell === "string" ? cell.length : 0;
      textLengths[index] = Math.max(textLengths[index] ?? MIN_COLUMN_CHARACTERS, textLength);
    });
  }
  return textLengths.map((textLength) => ({
    wch: Math.min(textLength, MAX_COLUMN_CHARACTERS) + COLUMN_PADDING_CHARACTERS,
  }));
}

/** SheetJS cannot set text wrapping, without which a row does not grow to fit its lines. */
function getRowHeight(row: Cell[]): RowInfo {
  const lineCounts = row.map((cell) => (typeof cell === "string" ? cell.split("\n").length : 1));
  const lineCount = Math.max(...lineCounts);
  if (lineCount === 1) {
    return {};
  }
  return { hpt: Math.min(lineCount * LINE_HEIGHT_POINTS, MAX_ROW_HEIGHT_POINTS) };
}

function escapeRow(row: Cell[]): Cell[] {
  return row.map((cell) => (typeof cell === "string" ? escapeCellText(cell) : cell));
}

/** Writes `record` as an .xlsx file. `t` translates the cells; sheet names are always English. */
export async function createWorkbookFile(
  t: TFunction,
  record: ServiceRecord,
  today: IsoDate,
): Promise<SharedFile> {
  // A static import would evaluate SheetJS at start-up.
  const { utils, write } = await import("xlsx/dist/xlsx.mini.min.js");
  const rowsBySheetName = {
    Profile: buildProfileRows(t, record, today),
    Entries: buildEntryRows(t, record),
    Monthly: buildMonthlyRows(t, record),
    Notes: buildNoteRows(t, record),
  };

  const workbook = utils.book_new();
  for (const [sheetName, rows] of Object.entries(rowsBySheetName)) {
    const sheet = utils.aoa_to_sheet(rows.map(escapeRow), { dense: true });
    sheet["!cols"] = getColumnWidths(rows);
    sheet["!rows"] = rows.map(getRowHeight);
    utils.book_append_sheet(workbook, sheet, sheetName);
  }
  return {
    baseName: `reveille-record-${today}`,
    format: "xlsx",
    // Without `bookSST`, SheetJS stores text with the cell type of a formula result.
    content: write(workbook, { type: "base64", bookType: "xlsx", bookSST: true }),
  };
}
