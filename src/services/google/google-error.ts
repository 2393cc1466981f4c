const GOOGLE_ERROR_CODES = [
  /** Refused consent, a missing scope, `invalid_grant`, or a 401 after a token refresh. */
  "notGranted",
  /** A 403 that no other code covers. */
  "forbidden",
  "offline",
  "timeout",
  "rateLimited",
  "serverError",
  "storageFull",
  "notFound",
  "gone",
  "conflict",
  /** Any other status, or a response body that fails validation. */
  "unexpected",
] as const;

export type GoogleErrorCode = (typeof GOOGLE_ERROR_CODES)[number];

export class GoogleError extends Error {
  readonly code: GoogleErrorCode;

  constructor(code: GoogleErrorCode, message: string) {
    super(message);
    this.name = "GoogleError";
    this.code = code;
  }
}

export function getGoogleErrorCode(error: unknown): GoogleErrorCode {
  return error instanceof GoogleError ? error.code : "unexpected";
}

/** Converts a stored `SyncConfig.lastError` back to its code. */
export function parseGoogleErrorCode(text: string): GoogleErrorCode {
  return GOOGLE_ERROR_CODES.find((code) => code === text) ?? "unexpected";
}

/** Returns whether only a new sign-in can resolve `code`. */
export function isAccessRefusal(code: GoogleErrorCode | null): boolean {
  return code === "notGranted" || code === "forbidden";
}

export function isAccessError(error: unknown): boolean {
  return isAccessRefusal(getGoogleErrorCode(error));
}
