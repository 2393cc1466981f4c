import { z } from "zod";
import { GoogleError, type GoogleErrorCode } from "./google-error";

/** A response whose body has been read. */
export type GoogleResponse = { status: number; headers: Headers; body: Uint8Array };

const CODES_BY_STATUS = new Map<number, GoogleErrorCode>([
  [401, "notGranted"],
  [403, "forbidden"],
  [404, "notFound"],
  [408, "timeout"],
  [409, "conflict"],
  [410, "gone"],
  [429, "rateLimited"],
]);

// The token endpoint sends `invalid_grant` with status 400. The other reasons come with 403.
const CODES_BY_REASON = new Map<string, GoogleErrorCode>([
  ["invalid_grant", "notGranted"],
  ["insufficientPermissions", "notGranted"],
  ["rateLimitExceeded", "rateLimited"],
  ["userRateLimitExceeded", "rateLimited"],
  ["dailyLimitExceeded", "rateLimited"],
  ["quotaExceeded", "rateLimited"],
  ["storageQuotaExceeded", "storageFull"],
]);

const errorBodySchema = z.object({
  // A string from the token endpoint, an object from Calendar and Drive.
  error: z.union([z.string(), z.object({ errors: z.array(z.object({ reason: z.string() })) })]),
});

/** Returns `undefined` unless `body` is complete JSON. */
function decodeJson(body: Uint8Array): unknown {
  try {
    return JSON.parse(new TextDecoder().decode(body));
  } catch {
    return undefined;
  }
}

function findErrorReason(body: Uint8Array): string | undefined {
  const error = errorBodySchema.safeParse(decodeJson(body)).data?.error;
  return typeof error === "string" ? error : error?.errors[0]?.reason;
}

export function toGoogleError({ status, body }: GoogleResponse): GoogleError {
  const reason = findErrorReason(body) ?? "unknown";
  const defaultCode = status >= 500 ? "serverError" : "unexpected";
  const code = CODES_BY_REASON.get(reason) ?? CODES_BY_STATUS.get(status) ?? defaultCode;
  return new GoogleError(code, `The request failed with status ${status} and reason ${reason}`);
}

export function parseResponse<Body>(response: GoogleResponse, schema: z.ZodType<Body>): Body {
  const json = decodeJson(response.body);
  // On Android, Expo's `fetch` resolves with the bytes received so far when the connection drops.
  if (json === undefined) {
    throw new GoogleError("offline", `The JSON body is truncated at ${response.body.length} bytes`);
  }
  const result = schema.safeParse(json);
  if (!result.success) {
    throw new GoogleError("unexpected", `Invalid response body: ${z.prettifyError(result.error)}`);
  }
  return result.data;
}
