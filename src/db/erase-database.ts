import { DISCONNECTED_CALENDAR, type SyncConfig } from "@/domain/sync-config";
import { replaceBackupMeta } from "./backup-meta-repository";
import type { Database } from "./database";
import { deleteServiceRecord } from "./service-record-repository";
import { updateSyncConfig } from "./sync-config-repository";

export const INITIAL_SYNC_CONFIG: SyncConfig = {
  ...DISCONNECTED_CALENDAR,
  googleAccountEmail: null,
  lastCalendarId: null,
  isCleanupPending: false,
};

/** Returns every table to its state at first run. */
export function eraseDatabase(database: Database): Promise<void> {
  return database.runTransaction(async (sql) => {
    await deleteServiceRecord(sql);
    await updateSyncConfig(sql, INITIAL_SYNC_CONFIG);
    await replaceBackupMeta(sql, []);
  });
}

/** Rewrites the database file, whose free pages still hold the content of deleted rows. */
export function vacuumDatabase(database: Database): Promise<void> {
  return database.execAsync("VACUUM");
}
