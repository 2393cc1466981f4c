import { replaceServiceRecord } from "@/db/service-record-repository";
import { updateSyncConfig } from "@/db/sync-config-repository";
import type { Entry } from "@/domain/entry";
import type { RuntimeServices } from "../app-services";
import type { Backup } from "./backup-format";

type Services = Pick<RuntimeServices, "database" | "taskQueue">;

/** An event may have changed since the backup, so sync must write it again. */
function queueEventUpdate(entry: Entry): Entry {
  return entry.calendarEventId === null ? entry : { ...entry, syncState: "pending" };
}

/**
 * Replaces the record in one transaction. It never turns sync on or changes the connected calendar.
 * The caller applies `backup.settings` afterwards, because a rollback could not revert them.
 */
export function restoreBackup({ database, taskQueue }: Services, backup: Backup): Promise<void> {
  return taskQueue.enqueue(() =>
    database.runTransaction(async (sql) => {
      await replaceServiceRecord(sql, { ...backup, entries: backup.entries.map(queueEventUpdate) });
      await updateSyncConfig(sql, {
        isCleanupPending: true,
        lastCalendarId: backup.calendarId ?? undefined,
      });
    }),
  );
}
