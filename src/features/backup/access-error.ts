import { getGoogleErrorCode } from "@/services/google/google-error";

/** Returns whether only a new sign-in can resolve `error`. */
export function isAccessError(error: unknown): boolean {
  const code = getGoogleErrorCode(error);
  return code === "notGranted" || code === "forbidden";
}
