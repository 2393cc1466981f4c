type BackupErrorCode =
  /** An empty or truncated file, or a backup that fails validation. */
  | "damaged"
  /** A file that this app did not write. */
  | "foreign"
  /** A `schemaVersion` above the supported one. */
  | "newer"
  | "tooLarge";

export class BackupError extends Error {
  readonly code: BackupErrorCode;

  constructor(code: BackupErrorCode, message: string) {
    super(message);
    this.name = "BackupError";
    this.code = code;
  }
}
