import { z } from "zod";
import { BackupError } from "./backup-error";
import { assertSupportedVersion, BACKUP_FORMAT, type Backup } from "./backup-format";
import { backupSchema } from "./backup-schema";

/** The fields that every `schemaVersion` has. */
const headerSchema = z.object({
  format: z.literal(BACKUP_FORMAT),
  schemaVersion: z.unknown().optional(),
});

function parseJson(json: string): unknown {
  try {
    return JSON.parse(json);
  } catch {
    // `format` is the first field, so a truncated backup still contains it.
    const code = json === "" || json.includes(`"${BACKUP_FORMAT}"`) ? "damaged" : "foreign";
    throw new BackupError(code, `json of length ${json.length} has a syntax error`);
  }
}

/** Throws a `BackupError` unless `json` is a backup that this release can restore. */
export function parseBackup(json: string): Backup {
  const value = parseJson(json.trim());

  const header = headerSchema.safeParse(value);
  if (!header.success) {
    throw new BackupError("foreign", `format is not ${BACKUP_FORMAT}`);
  }
  if (typeof header.data.schemaVersion === "number") {
    assertSupportedVersion(header.data.schemaVersion);
  }

  const result = backupSchema.safeParse(value);
  if (!result.success) {
    throw new BackupError("damaged", z.prettifyError(result.error));
  }
  return result.data;
}
