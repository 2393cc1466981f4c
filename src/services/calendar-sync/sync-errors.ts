import type { GoogleErrorCode } from "../google/google-error";

/** Returns whether `code` only postpones a sync. The app shows it as pending, not as an error. */
export function isPostponement(code: GoogleErrorCode): boolean {
  return code === "offline" || code === "rateLimited" || code === "serverError";
}

/** Returns whether `code`, from a request about one event, means that Google refused that event. */
export function isEventRejection(code: GoogleErrorCode): boolean {
  return code === "forbidden" || code === "unexpected";
}

export function isMissingResource(code: GoogleErrorCode | null): boolean {
  return code === "notFound" || code === "gone";
}
