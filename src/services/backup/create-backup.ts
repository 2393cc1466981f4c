import { lightFormat } from "date-fns/lightFormat";
import type { Database } from "@/db/database";
import { getServiceRecord } from "@/db/service-record-repository";
import { getSyncConfig } from "@/db/sync-config-repository";
import { useSettingsStore } from "@/store/settings-store";
import type { SharedFile } from "../files";
import {
  assertSupportedSize,
  BACKUP_FORMAT,
  countUtf8Bytes,
  SCHEMA_VERSION,
  type Backup,
} from "./backup-format";

/** Serializes one snapshot of the record. Rejects if the result would be too large to restore. */
export async function createBackupJson(database: Database): Promise<string> {
  const { record, syncConfig } = await database.runTransaction(async (sql) => ({
    record: await getServiceRecord(sql),
    syncConfig: await getSyncConfig(sql),
  }));
  const backup: Backup = {
    format: BACKUP_FORMAT,
    schemaVersion: SCHEMA_VERSION,
    createdAt: new Date().toISOString(),
    calendarId: syncConfig.calendarId ?? syncConfig.lastCalendarId,
    settings: useSettingsStore.getState(),
    ...record,
  };
  const json = JSON.stringify(backup);
  assertSupportedSize(countUtf8Bytes(json));
  return json;
}

export async function createBackupFile(database: Database): Promise<SharedFile> {
  return {
    baseName: `reveille-backup-${lightFormat(new Date(), "yyyy-MM-dd-HHmm")}`,
    format: "json",
    content: await createBackupJson(database),
  };
}
