import type { SyncConfig } from "@/domain/sync-config";
import type { SqlExecutor } from "./database";
import { selectOneRow, toAssignments, type SqlRow } from "./statements";

const COLUMNS = [
  "googleAccountEmail",
  "calendarId",
  "calendarName",
  "lastCalendarId",
  "autoSync",
  "isCleanupPending",
  "lastSyncAt",
  "lastError",
] as const;

export async function getSyncConfig(sql: SqlExecutor): Promise<SyncConfig> {
  const row = await selectOneRow<SqlRow<SyncConfig>>(
    sql,
    `SELECT ${COLUMNS.join(", ")} FROM syncConfig`,
    [],
  );
  return { ...row, autoSync: row.autoSync === 1, isCleanupPending: row.isCleanupPending === 1 };
}

export async function updateSyncConfig(
  sql: SqlExecutor,
  changes: Partial<SyncConfig>,
): Promise<void> {
  const columns = COLUMNS.filter((column) => changes[column] !== undefined);
  const values = columns.map((column) => changes[column] ?? null);
  await sql.runAsync(`UPDATE syncConfig SET ${toAssignments(columns)}`, values);
}
