import type { Entry, SyncState } from "@/domain/entry";
import type { SqlExecutor, SqlValue } from "./database";
import { ENTRY_COLUMN_LIST, toEntry } from "./entry-repository";
import { selectOneRow, type SqlRow } from "./statements";

type EntrySyncFields = Pick<Entry, "id" | "calendarEventId" | "syncState">;

// A deletion that can still be undone is not queued, so its event stays as it is.
const IS_QUEUED = "syncState IN ('pending', 'error') AND canUndoDelete = 0";
const IS_TOMBSTONE = "deleted = 1 AND canUndoDelete = 0";
const NEEDS_EVENT = "syncToCalendar = 1 AND deleted = 0";
// Binds a list of any length as one JSON parameter.
const BOUND_LIST = "(SELECT value FROM json_each(?))";

async function selectIds(sql: SqlExecutor, source: string, params: SqlValue[]): Promise<string[]> {
  const rows = await sql.getAllAsync<{ id: string }>(source, params);
  return rows.map((row) => row.id);
}

/** Returns the latest dates first, and `error` entries last so that they delay no other entry. */
export function listQueuedEntryIds(sql: SqlExecutor): Promise<string[]> {
  return selectIds(
    sql,
    `SELECT id FROM entries WHERE ${IS_QUEUED} ORDER BY syncState = 'error', startDate DESC, rowid`,
    [],
  );
}

/** Returns `null` unless the entry is queued. A tombstone has `syncToCalendar` off. */
export async function findQueuedEntry(sql: SqlExecutor, id: string): Promise<Entry | null> {
  const [row] = await sql.getAllAsync<SqlRow<Entry> & { needsEvent: number }>(
    `SELECT ${ENTRY_COLUMN_LIST}, ${NEEDS_EVENT} AS needsEvent
     FROM entries WHERE id = ? AND ${IS_QUEUED}`,
    [id],
  );
  return row ? toEntry({ ...row, syncToCalendar: row.needsEvent }) : null;
}

export function listEntrySyncFields(sql: SqlExecutor, ids: string[]): Promise<EntrySyncFields[]> {
  return sql.getAllAsync<EntrySyncFields>(
    `SELECT id, calendarEventId, syncState FROM entries WHERE id IN ${BOUND_LIST}`,
    [JSON.stringify(ids)],
  );
}

/** Includes the event ids of deleted entries. */
export function listReferencedEventIds(sql: SqlExecutor): Promise<string[]> {
  return selectIds(
    sql,
    "SELECT calendarEventId AS id FROM entries WHERE calendarEventId IS NOT NULL",
    [],
  );
}

export async function countTombstones(sql: SqlExecutor): Promise<number> {
  const { rowCount } = await selectOneRow<{ rowCount: number }>(
    sql,
    `SELECT count(*) AS rowCount FROM entries WHERE ${IS_TOMBSTONE}`,
    [],
  );
  return rowCount;
}

/** Returns `false`, and stores nothing, if the entry no longer needs an event. */
export async function assignEventId(
  sql: SqlExecutor,
  id: string,
  eventId: string,
): Promise<boolean> {
  const { changes } = await sql.runAsync(
    `UPDATE entries SET calendarEventId = ? WHERE id = ? AND ${NEEDS_EVENT}`,
    [eventId, id],
  );
  return changes > 0;
}

export async function setSyncState(sql: SqlExecutor, id: string, state: SyncState): Promise<void> {
  await sql.runAsync("UPDATE entries SET syncState = ? WHERE id = ?", [state, id]);
}

/** Records that sync deleted the entry's event. An entry that was marked again stays queued. */
export async function completeEventDeletion(sql: SqlExecutor, id: string): Promise<void> {
  await sql.runAsync(`DELETE FROM entries WHERE id = ? AND ${IS_TOMBSTONE}`, [id]);
  await sql.runAsync(
    `UPDATE entries SET calendarEventId = NULL, syncState = iif(syncToCalendar, 'pending', 'none')
     WHERE id = ? AND deleted = 0`,
    [id],
  );
}

/** Clears the event id of each synced entry whose event is not live. Returns the entry ids. */
export function detachMissingEvents(sql: SqlExecutor, liveEventIds: string[]): Promise<string[]> {
  return selectIds(
    sql,
    `UPDATE entries SET calendarEventId = NULL, syncState = 'none'
     WHERE syncState = 'synced' AND deleted = 0 AND calendarEventId NOT IN ${BOUND_LIST}
     RETURNING id`,
    [JSON.stringify(liveEventIds)],
  );
}

/** Includes deleted entries, so that an undo restores a queued one. */
export function queueMarkedEntries(sql: SqlExecutor): Promise<void> {
  return sql.execAsync("UPDATE entries SET syncState = 'pending' WHERE syncToCalendar = 1");
}

export function markDutiesAndLeavesForSync(sql: SqlExecutor): Promise<void> {
  return sql.execAsync(
    `UPDATE entries SET syncToCalendar = 1, syncState = 'pending'
     WHERE syncToCalendar = 0 AND kind != 'penalty' AND deleted = 0`,
  );
}
