import type { BackupMeta } from "@/domain/backup-meta";

/** Stores backups in Drive's `appDataFolder`. Every method rejects with a `GoogleError`. */
export type BackupClient = {
  /** Returns all pages, newest first. */
  listBackups(): Promise<BackupMeta[]>;
  uploadBackup(json: string, schemaVersion: number): Promise<BackupMeta>;
  downloadBackup(fileId: string): Promise<string>;
  deleteBackup(fileId: string): Promise<void>;
};
