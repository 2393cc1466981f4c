import { randomUUID } from "expo-crypto";
import { sortNewestFirst, type Entry, type EntryInput } from "@/domain/entry";
import type { SqlExecutor } from "./database";
import { insertRows, selectOneRow, toAssignments, type SqlRow } from "./statements";

const INPUT_COLUMNS = [
  "kind",
  "type",
  "startDate",
  "endDate",
  "startTime",
  "durationMinutes",
  "days",
  "extendsTerm",
  "note",
  "syncToCalendar",
] as const;
const COLUMNS = [
  "id",
  ...INPUT_COLUMNS,
  "calendarEventId",
  "syncState",
  "createdAt",
  "updatedAt",
] as const;
export const ENTRY_COLUMN_LIST = COLUMNS.join(", ");

export function toEntry(row: SqlRow<Entry>): Entry {
  return { ...row, extendsTerm: row.extendsTerm === 1, syncToCalendar: row.syncToCalendar === 1 };
}

/** Returns the entries that are not deleted, newest first. */
export async function listEntries(sql: SqlExecutor): Promise<Entry[]> {
  const rows = await sql.getAllAsync<SqlRow<Entry>>(
    `SELECT ${ENTRY_COLUMN_LIST} FROM entries WHERE deleted = 0`,
    [],
  );
  return sortNewestFirst(rows.map(toEntry));
}

export function insertEntries(sql: SqlExecutor, entries: Entry[]): Promise<void> {
  return insertRows(sql, "entries", COLUMNS, entries);
}

export async function createEntries(sql: SqlExecutor, inputs: EntryInput[]): Promise<Entry[]> {
  const timestamp = new Date().toISOString();
  const entries = inputs.map((input): Entry => ({
    ...input,
    id: randomUUID(),
    calendarEventId: null,
    syncState: input.syncToCalendar ? "pending" : "none",
    createdAt: timestamp,
    updatedAt: timestamp,
  }));
  await insertEntries(sql, entries);
  return entries;
}

/** Marks the entry `pending` if sync must create, update or delete its calendar event. */
export async function updateEntry(sql: SqlExecutor, id: string, input: EntryInput): Promise<Entry> {
  const inputValues = INPUT_COLUMNS.map((column) => input[column]);
  const row = await selectOneRow<SqlRow<Entry>>(
    sql,
    `UPDATE entries
     SET ${toAssignments(INPUT_COLUMNS)},
         syncState = iif(? OR calendarEventId IS NOT NULL, 'pending', 'none'),
         updatedAt = ?
     WHERE id = ? AND deleted = 0
     RETURNING ${ENTRY_COLUMN_LIST}`,
    [...inputValues, input.syncToCalendar, new Date().toISOString(), id],
  );
  return toEntry(row);
}

/**
 * Makes every deletion permanent. A row that has a calendar event remains as a tombstone until sync
 * deletes the event. A tombstone has no note and a built-in type, so it blocks no type's deletion.
 */
export async function finalizeDeletedEntries(sql: SqlExecutor): Promise<void> {
  await sql.execAsync(`
    DELETE FROM entries WHERE deleted = 1 AND calendarEventId IS NULL;
    UPDATE entries
    SET canUndoDelete = 0,
        note = '',
        syncState = 'pending',
        type = (SELECT min(id) FROM entryTypes WHERE builtIn = 1 AND kind = entries.kind)
    WHERE canUndoDelete = 1;
  `);
}

/** Only the latest deletion can be undone, so this finalizes the earlier ones. */
export async function markEntryDeleted(sql: SqlExecutor, id: string): Promise<void> {
  const liveRows = await sql.getAllAsync("SELECT id FROM entries WHERE id = ? AND deleted = 0", [
    id,
  ]);
  // A repeated call, as from a double tap, must not finalize the deletion that it repeats.
  if (liveRows.length === 0) {
    return;
  }
  await finalizeDeletedEntries(sql);
  await sql.runAsync("UPDATE entries SET deleted = 1, canUndoDelete = 1 WHERE id = ?", [id]);
}

export async function undoEntryDeletion(sql: SqlExecutor, id: string): Promise<Entry> {
  const row = await selectOneRow<SqlRow<Entry>>(
    sql,
    `UPDATE entries SET deleted = 0, canUndoDelete = 0
     WHERE id = ? AND canUndoDelete = 1
     RETURNING ${ENTRY_COLUMN_LIST}`,
    [id],
  );
  return toEntry(row);
}
