/**
 * Replaces `fetch`, and returns the array that records its requests. Each request receives the
 * next of `responses`: a response, a promise of one, or an error to throw.
 */
export function mockFetch(...responses) {
  const requests = [];
  globalThis.fetch = async (input, init) => {
    const { origin, pathname, searchParams } = new URL(input);
    requests.push({ ...init, url: origin + pathname, query: Object.fromEntries(searchParams) });
    const response = responses.shift() ?? createErrorResponse(400, "noMockedResponse");
    if (response instanceof Error) {
      throw response;
    }
    return response;
  };
  return requests;
}

export function createJsonResponse(body, status = 200) {
  return new Response(JSON.stringify(body), { status });
}

/** Returns an error in the format of the Calendar and Drive APIs. */
export function createErrorResponse(status, reason) {
  return createJsonResponse({ error: { code: status, errors: [{ reason }] } }, status);
}

export function createEmptyResponse(status = 204, headers = {}) {
  return new Response(null, { status, headers });
}

export function createNetworkError() {
  return new Error("fetch failed: The network connection was lost.");
}

/** Returns a `promise` that stays pending until the test calls `resolve`. */
export function createDeferredResponse() {
  let resolve;
  const promise = new Promise((resolvePromise) => (resolve = resolvePromise));
  return { promise, resolve };
}

/** Runs the fake timers of timeouts and retries, and returns `promise`. */
export async function runTimersUntilSettled(promise) {
  await Promise.allSettled([promise, jest.runAllTimersAsync()]);
  return promise;
}
