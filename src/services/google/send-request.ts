import { GoogleError } from "./google-error";
import { toGoogleError, type GoogleResponse } from "./google-response";

export type AccessToken = {
  value: string;
  /** Returns a newer token of the same account. */
  refresh(): Promise<string>;
};

export type TokenProvider = () => Promise<AccessToken>;

type GoogleRequest = {
  method: "GET" | "POST" | "PUT" | "DELETE";
  url: string;
  query?: Record<string, string>;
  headers?: Record<string, string>;
  body?: string | Uint8Array<ArrayBuffer>;
  /** The size of the file chunk that the request sends or receives. It extends the timeout. */
  chunkSizeBytes?: number;
};

export const JSON_HEADERS = { "Content-Type": "application/json; charset=UTF-8" };

const REQUEST_TIMEOUT_MS = 15_000;
// Drive's smallest upload chunk would need 140 kbit/s to finish within `REQUEST_TIMEOUT_MS`.
const MIN_TRANSFER_BYTES_PER_MS = 8;

async function fetchResponse(
  { method, url, query, headers, body }: GoogleRequest,
  accessToken: string | undefined,
  signal: AbortSignal,
): Promise<GoogleResponse> {
  try {
    const response = await fetch(query ? `${url}?${new URLSearchParams(query)}` : url, {
      method,
      body,
      signal,
      // The platform's cookie store and HTTP cache would outlive a sign-out.
      credentials: "omit",
      headers: {
        "Cache-Control": "no-store",
        ...(accessToken && { Authorization: `Bearer ${accessToken}` }),
        ...headers,
      },
    });
    const responseBody = new Uint8Array(await response.arrayBuffer());
    return { status: response.status, headers: response.headers, body: responseBody };
  } catch (error) {
    throw new GoogleError("offline", `The ${method} request failed: ${String(error)}`);
  }
}

function fetchWithTimeout(request: GoogleRequest, accessToken?: string): Promise<GoogleResponse> {
  const transferTimeMs = Math.ceil((request.chunkSizeBytes ?? 0) / MIN_TRANSFER_BYTES_PER_MS);
  const timeoutMs = REQUEST_TIMEOUT_MS + transferTimeMs;
  const controller = new AbortController();

  return new Promise((resolve, reject) => {
    // The timer rejects by itself, because on Android an abort does not reject a body read.
    const timer = setTimeout(() => {
      reject(new GoogleError("timeout", `The ${request.method} request exceeded ${timeoutMs} ms`));
      controller.abort();
    }, timeoutMs);
    fetchResponse(request, accessToken, controller.signal)
      .finally(() => clearTimeout(timer))
      .then(resolve, reject);
  });
}

/**
 * Sends every request to Google, and rejects with a `GoogleError`. After status 401 it refreshes
 * the token and retries once. `getAccessToken` is `null` for the token endpoint.
 */
export async function sendRequest(
  getAccessToken: TokenProvider | null,
  request: GoogleRequest,
): Promise<GoogleResponse> {
  const accessToken = await getAccessToken?.();
  let response = await fetchWithTimeout(request, accessToken?.value);
  if (response.status === 401 && accessToken) {
    response = await fetchWithTimeout(request, await accessToken.refresh());
  }
  if (response.status >= 400) {
    throw toGoogleError(response);
  }
  return response;
}
