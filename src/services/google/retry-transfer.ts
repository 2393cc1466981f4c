import { getGoogleErrorCode, type GoogleErrorCode } from "./google-error";

const RETRY_DELAYS_MS = [1_000, 4_000];
const TRANSIENT_CODES: GoogleErrorCode[] = ["offline", "timeout", "serverError"];

/** Runs `transferChunk`, and again after each transient failure until the delays run out. */
export async function retryTransfer<Result>(
  transferChunk: (attempt: { isRetry: boolean }) => Promise<Result>,
): Promise<Result> {
  for (let attemptIndex = 0; ; attemptIndex += 1) {
    try {
      return await transferChunk({ isRetry: attemptIndex > 0 });
    } catch (error) {
      const delayMs = RETRY_DELAYS_MS[attemptIndex];
      if (delayMs === undefined || !TRANSIENT_CODES.includes(getGoogleErrorCode(error))) {
        throw error;
      }
      await new Promise((resolve) => setTimeout(resolve, delayMs));
    }
  }
}
