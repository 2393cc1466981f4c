import {
  createDeferredResponse,
  createEmptyResponse,
  createErrorResponse,
  createJsonResponse,
  createNetworkError,
  mockFetch,
  runTimersUntilSettled,
} from "@tests/support/mock-fetch";
import {
  BACKUP_SCOPE,
  createSignedInServices,
  createSignedOutServices,
  createTokenResponse,
  mockSecureStore,
} from "@tests/support/native-google";

function createUnauthorizedResponse() {
  return createErrorResponse(401, "authError");
}

function createRefreshResponse() {
  return createJsonResponse({ access_token: "access-2" });
}

/** Names each request by its bearer token, or "refresh" if it has none. */
function describeRequests(requests) {
  return requests.map(({ headers }) => headers.Authorization?.replace("Bearer ", "") ?? "refresh");
}

beforeEach(() => jest.useFakeTimers());

describe("a request without access", () => {
  it("is not sent before sign-in", async () => {
    const { backupClient } = createSignedOutServices();
    const requests = mockFetch();

    await expect(backupClient.listBackups()).rejects.toMatchObject({ code: "notGranted" });
    expect(requests).toEqual([]);
  });

  it("is not sent for a feature that the account has not granted", async () => {
    const { calendarClient } = await createSignedInServices({ scopes: [BACKUP_SCOPE] });
    const requests = mockFetch();

    await expect(calendarClient.listCalendars()).rejects.toMatchObject({ code: "notGranted" });
    expect(requests).toEqual([]);
  });
});

describe("a token refresh", () => {
  it("posts the refresh token to the token endpoint", async () => {
    const { backupClient } = await createSignedInServices();
    const requests = mockFetch(
      createUnauthorizedResponse(),
      createRefreshResponse(),
      createEmptyResponse(),
    );

    await backupClient.deleteBackup("file-1");

    expect(requests[1]).toMatchObject({
      method: "POST",
      url: "https://oauth2.googleapis.com/token",
      headers: { "Content-Type": "application/x-www-form-urlencoded" },
      body: "grant_type=refresh_token&client_id=ios-client&refresh_token=refresh-1",
    });
  });

  it("is shared by concurrent Calendar and Drive requests", async () => {
    const { backupClient, calendarClient } = await createSignedInServices();
    const requests = mockFetch(
      createUnauthorizedResponse(),
      createUnauthorizedResponse(),
      createRefreshResponse(),
      createEmptyResponse(),
      createEmptyResponse(),
    );

    await Promise.all([
      backupClient.deleteBackup("file-1"),
      calendarClient.deleteEvent("calendar-1", "event1"),
    ]);

    expect(describeRequests(requests)).toEqual([
      "access-1",
      "access-1",
      "refresh",
      "access-2",
      "access-2",
    ]);
  });

  it("is not repeated for a late status 401 on the replaced token", async () => {
    const { backupClient } = await createSignedInServices();
    const lateResponse = createDeferredResponse();
    mockFetch(
      lateResponse.promise,
      createUnauthorizedResponse(),
      createRefreshResponse(),
      createEmptyResponse(),
    );
    const lateResult = backupClient.deleteBackup("file-1");
    await backupClient.deleteBackup("file-2");
    const requests = mockFetch(createEmptyResponse());

    lateResponse.resolve(createUnauthorizedResponse());
    await lateResult;

    expect(describeRequests(requests)).toEqual(["access-2"]);
  });

  it.each([
    ["notGranted", createJsonResponse({ error: "invalid_grant" }, 400)],
    ["serverError", createJsonResponse({ error: "internal_failure" }, 500)],
    ["offline", createNetworkError()],
    ["timeout", createDeferredResponse().promise],
  ])("passes its error %s to the request", async (code, response) => {
    const { backupClient } = await createSignedInServices();
    mockFetch(createUnauthorizedResponse(), response);

    await expect(runTimersUntilSettled(backupClient.listBackups())).rejects.toMatchObject({ code });
  });

  it("runs again after it has failed", async () => {
    const { backupClient } = await createSignedInServices();
    mockFetch(createUnauthorizedResponse(), createNetworkError());
    await expect(backupClient.deleteBackup("file-1")).rejects.toThrow();
    mockFetch(createUnauthorizedResponse(), createRefreshResponse(), createEmptyResponse());

    await backupClient.deleteBackup("file-1");

    expect(mockSecureStore.get("google.accessToken")).toBe("access-2");
  });
});

describe("a session change during a token refresh", () => {
  const NEW_TOKENS = { access_token: "access-3", refresh_token: "refresh-3" };

  /** `finishRefresh` returns the result of the request that started the refresh. */
  async function startRefresh() {
    const { googleAuth, backupClient } = await createSignedInServices();
    const refreshResponse = createDeferredResponse();
    mockFetch(createUnauthorizedResponse(), refreshResponse.promise);
    const result = backupClient.deleteBackup("file-1");
    await jest.advanceTimersByTimeAsync(0);

    function finishRefresh() {
      refreshResponse.resolve(createRefreshResponse());
      return result;
    }
    return { googleAuth, finishRefresh };
  }

  it("stores no token after a sign-out", async () => {
    const { googleAuth, finishRefresh } = await startRefresh();

    await googleAuth.signOut();

    await expect(finishRefresh()).rejects.toMatchObject({ code: "notGranted" });
    expect(mockSecureStore.size).toBe(0);
  });

  it("retries with the token of a new sign-in to the same account", async () => {
    const { googleAuth, finishRefresh } = await startRefresh();
    const requests = mockFetch(createTokenResponse(NEW_TOKENS), createEmptyResponse());

    await googleAuth.signIn("calendar");
    await finishRefresh();

    expect(requests[1].headers.Authorization).toBe("Bearer access-3");
  });

  it("does not retry as another account", async () => {
    const { googleAuth, finishRefresh } = await startRefresh();
    const requests = mockFetch(createTokenResponse({ ...NEW_TOKENS, email: "other@example.com" }));

    await googleAuth.signIn("backup");

    await expect(finishRefresh()).rejects.toMatchObject({ code: "notGranted" });
    expect(requests).toHaveLength(1);
  });
});
