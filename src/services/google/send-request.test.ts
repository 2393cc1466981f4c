import {
  createDeferredResponse,
  createEmptyResponse,
  createErrorResponse,
  createNetworkError,
  mockFetch,
  runTimersUntilSettled,
} from "@tests/support/mock-fetch";
import { sendRequest } from "./send-request";

function sendTestRequest(fields = {}) {
  const accessToken = { value: "access-1", refresh: async () => "access-2" };
  return sendRequest(async () => accessToken, {
    method: "GET",
    url: "https://www.googleapis.com/drive/v3/files",
    ...fields,
  });
}

beforeEach(() => jest.useFakeTimers({ now: 0 }));

describe("sendRequest", () => {
  it("sends the bearer token", async () => {
    const requests = mockFetch(createEmptyResponse());

    await sendTestRequest();

    expect(requests).toMatchObject([{ headers: { Authorization: "Bearer access-1" } }]);
  });

  it("sends no cookies", async () => {
    const requests = mockFetch(createEmptyResponse());

    await sendTestRequest();

    expect(requests).toMatchObject([{ credentials: "omit" }]);
  });

  it("repeats the request with a refreshed token after status 401", async () => {
    const requests = mockFetch(createErrorResponse(401, "authError"), createEmptyResponse());

    await sendTestRequest({ method: "POST", body: "{}" });

    expect(requests[1]).toMatchObject({
      headers: { Authorization: "Bearer access-2" },
      body: "{}",
    });
  });

  it("rejects with notGranted after a second status 401", async () => {
    mockFetch(createErrorResponse(401, "authError"), createErrorResponse(401, "authError"));

    await expect(sendTestRequest()).rejects.toMatchObject({ code: "notGranted" });
  });

  it.each([
    [400, "timeRangeEmpty", "unexpected"],
    [403, "insufficientPermissions", "notGranted"],
    [403, "forbidden", "forbidden"],
    [403, "accessNotConfigured", "forbidden"],
    [403, "rateLimitExceeded", "rateLimited"],
    [403, "userRateLimitExceeded", "rateLimited"],
    [403, "dailyLimitExceeded", "rateLimited"],
    [403, "quotaExceeded", "rateLimited"],
    [403, "storageQuotaExceeded", "storageFull"],
    [404, "notFound", "notFound"],
    [408, "requestTimeout", "timeout"],
    [409, "duplicate", "conflict"],
    [410, "deleted", "gone"],
    [429, "tooManyRequests", "rateLimited"],
    [500, "backendError", "serverError"],
  ])("maps status %i with the reason %s to %s", async (status, reason, code) => {
    mockFetch(createErrorResponse(status, reason));

    await expect(sendTestRequest()).rejects.toMatchObject({ name: "GoogleError", code });
  });

  it("maps an HTML error page by its status", async () => {
    mockFetch(new Response("<h1>Bad Gateway</h1>", { status: 502 }));

    await expect(sendTestRequest()).rejects.toMatchObject({ code: "serverError" });
  });

  it.each([
    ["before the headers", createNetworkError()],
    ["during the body", { status: 200, arrayBuffer: () => Promise.reject(createNetworkError()) }],
  ])("rejects with offline when the connection drops %s", async (_title, response) => {
    mockFetch(response);

    await expect(sendTestRequest()).rejects.toMatchObject({ code: "offline" });
  });
});

describe("the request timeout", () => {
  it.each([
    ["headers", createDeferredResponse().promise],
    ["body", { status: 200, arrayBuffer: () => createDeferredResponse().promise }],
  ])("expires after 15 seconds without the response %s", async (_title, response) => {
    mockFetch(response);

    const result = runTimersUntilSettled(sendTestRequest());

    await expect(result).rejects.toMatchObject({ code: "timeout" });
    expect(Date.now()).toBe(15_000);
  });

  it("grows by one second for each 8,000 bytes of a file chunk", async () => {
    mockFetch(createDeferredResponse().promise);

    const result = runTimersUntilSettled(sendTestRequest({ chunkSizeBytes: 200_000 }));

    await expect(result).rejects.toMatchObject({ code: "timeout" });
    expect(Date.now()).toBe(40_000);
  });

  it("aborts the request", async () => {
    const requests = mockFetch(createDeferredResponse().promise);

    await expect(runTimersUntilSettled(sendTestRequest())).rejects.toThrow();

    expect(requests[0].signal.aborted).toBe(true);
  });

  it("is cancelled by a complete response", async () => {
    const requests = mockFetch(createEmptyResponse());

    await runTimersUntilSettled(sendTestRequest());

    expect(requests[0].signal.aborted).toBe(false);
  });
});
