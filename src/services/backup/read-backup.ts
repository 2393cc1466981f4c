import type { BackupMeta } from "@/domain/backup-meta";
import type { PickedFile } from "../files";
import type { BackupClient } from "../google/backup-client";
import { BackupError } from "./backup-error";
import { assertSupportedSize, assertSupportedVersion, type Backup } from "./backup-format";
import { parseBackup } from "./parse-backup";

function rethrowReadError(error: unknown): never {
  throw error instanceof TypeError ? new BackupError("foreign", "file is not valid UTF-8") : error;
}

// Both readers check the size first, so that an oversized file is never loaded into memory.

export async function readBackupFile(file: PickedFile): Promise<Backup> {
  assertSupportedSize(file.sizeBytes);
  return parseBackup(await file.readText().catch(rethrowReadError));
}

export async function readDriveBackup(client: BackupClient, meta: BackupMeta): Promise<Backup> {
  assertSupportedVersion(meta.schemaVersion);
  assertSupportedSize(meta.sizeBytes);
  return parseBackup(await client.downloadBackup(meta.fileId));
}
