import type { IsoTimestamp } from "@/domain/dates";
import type { ServiceRecord } from "@/domain/service-record";
import type { Settings } from "@/domain/settings";
import { BackupError } from "./backup-error";

export const BACKUP_FORMAT = "reveille-backup";
export const SCHEMA_VERSION = 1;
export const MAX_BACKUP_BYTES = 20_000_000;

export type Backup = ServiceRecord & {
  format: typeof BACKUP_FORMAT;
  schemaVersion: typeof SCHEMA_VERSION;
  createdAt: IsoTimestamp;
  /** The calendar that holds the events to which the entries refer. */
  calendarId: string | null;
  settings: Settings;
};

export function countUtf8Bytes(text: string): number {
  return new TextEncoder().encode(text).length;
}

export function assertSupportedSize(sizeBytes: number): void {
  if (sizeBytes > MAX_BACKUP_BYTES) {
    throw new BackupError(
      "tooLarge",
      `sizeBytes ${sizeBytes} exceeds the limit ${MAX_BACKUP_BYTES}`,
    );
  }
}

export function assertSupportedVersion(schemaVersion: number): void {
  if (schemaVersion > SCHEMA_VERSION) {
    throw new BackupError(
      "newer",
      `schemaVersion ${schemaVersion} exceeds the supported version ${SCHEMA_VERSION}`,
    );
  }
}
