import type { BackupMeta } from "@/domain/backup-meta";
import type { SqlExecutor } from "./database";
import { insertRows } from "./statements";

const COLUMNS = ["fileId", "createdAt", "sizeBytes", "schemaVersion"] as const;

/** Returns the cached list of Drive backups, newest first. */
export function listBackupMeta(sql: SqlExecutor): Promise<BackupMeta[]> {
  return sql.getAllAsync<BackupMeta>(
    `SELECT ${COLUMNS.join(", ")} FROM backupMeta ORDER BY createdAt DESC, rowid`,
    [],
  );
}

/** The caller must provide a transaction. */
export async function replaceBackupMeta(sql: SqlExecutor, backups: BackupMeta[]): Promise<void> {
  await sql.execAsync("DELETE FROM backupMeta");
  await insertRows(sql, "backupMeta", COLUMNS, backups);
}
