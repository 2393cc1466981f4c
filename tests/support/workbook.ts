import { read, utils } from "xlsx";

export function readWorkbook(file) {
  return read(file.content, { type: "base64", cellStyles: true });
}

/** Returns the rows of `sheet` as displayed, keyed by column header. Empty cells are omitted. */
export function getDisplayedRows(sheet) {
  return utils.sheet_to_json(sheet, { raw: false });
}
