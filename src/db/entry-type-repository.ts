import { randomUUID } from "expo-crypto";
import type { IsoTimestamp } from "@/domain/dates";
import type { SyncState } from "@/domain/entry";
import type { EntryType, EntryTypeInput } from "@/domain/entry-type";
import type { SqlExecutor } from "./database";
import { insertRows, selectOneRow, type SqlRow } from "./statements";

const COLUMNS = ["id", "kind", "label", "builtIn", "color", "isDeductedFromAllowance"] as const;

/** Returns the types in insertion order, which puts the built-in ones first. */
export async function listEntryTypes(sql: SqlExecutor): Promise<EntryType[]> {
  const rows = await sql.getAllAsync<SqlRow<EntryType>>(
    `SELECT ${COLUMNS.join(", ")} FROM entryTypes ORDER BY rowid`,
    [],
  );
  return rows.map((row) => ({
    ...row,
    builtIn: row.builtIn === 1,
    isDeductedFromAllowance: row.isDeductedFromAllowance === 1,
  }));
}

export function insertEntryTypes(sql: SqlExecutor, entryTypes: EntryType[]): Promise<void> {
  return insertRows(sql, "entryTypes", COLUMNS, entryTypes);
}

export async function createEntryType(sql: SqlExecutor, input: EntryTypeInput): Promise<EntryType> {
  const entryType: EntryType = { ...input, id: randomUUID(), builtIn: false };
  await insertEntryTypes(sql, [entryType]);
  return entryType;
}

export async function updateEntryType(sql: SqlExecutor, entryType: EntryType): Promise<void> {
  const { id, label, color, isDeductedFromAllowance } = entryType;
  await sql.runAsync(
    "UPDATE entryTypes SET label = ?, color = ?, isDeductedFromAllowance = ? WHERE id = ?",
    [label, color, isDeductedFromAllowance, id],
  );
}

/**
 * Records an edit on every entry of `typeId`, and marks those that have a calendar event as
 * `pending`. Returns the resulting sync states by entry id.
 */
export async function markTypeEntriesEdited(
  sql: SqlExecutor,
  typeId: string,
  updatedAt: IsoTimestamp,
): Promise<Map<string, SyncState>> {
  const rows = await sql.getAllAsync<{ id: string; syncState: SyncState }>(
    `UPDATE entries
     SET syncState = iif(calendarEventId IS NULL, syncState, 'pending'), updatedAt = ?
     WHERE type = ?
     RETURNING id, syncState`,
    [updatedAt, typeId],
  );
  return new Map(rows.map((row) => [row.id, row.syncState]));
}

/**
 * Deletes the type only if `entryCount` is 0. The count includes a deleted entry that can still be
 * undone. The caller must provide a transaction.
 */
export async function deleteUnusedEntryType(
  sql: SqlExecutor,
  id: string,
): Promise<{ entryCount: number }> {
  const usage = await selectOneRow<{ entryCount: number }>(
    sql,
    "SELECT count(*) AS entryCount FROM entries WHERE type = ?",
    [id],
  );
  if (usage.entryCount === 0) {
    await sql.runAsync("DELETE FROM entryTypes WHERE id = ?", [id]);
  }
  return usage;
}
