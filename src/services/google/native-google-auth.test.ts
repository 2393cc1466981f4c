import { createHash } from "node:crypto";
import { createJsonResponse, createNetworkError, mockFetch } from "@tests/support/mock-fetch";
import {
  BACKUP_SCOPE,
  CALENDAR_SCOPES,
  createSignedInServices,
  createSignedOutServices,
  createTokenResponse,
  mockConsentPage,
  mockSecureStore,
} from "@tests/support/native-google";
import { expo as appConfig } from "../../../app.json";

const { getItemAsync } = jest.requireMock("expo-secure-store");
const { openAuthSessionAsync } = jest.requireMock("expo-web-browser");

describe("isConfigured", () => {
  it.each([
    ["ios-client", true],
    ["", false],
  ])("with the client id %j is %s", (clientId, expected) => {
    expect(createSignedOutServices(clientId).googleAuth.isConfigured).toBe(expected);
  });
});

describe("the sign-in requests", () => {
  async function recordSignIn({ googleAuth }, feature = "backup") {
    const consentQueries = mockConsentPage();
    const requests = mockFetch(createTokenResponse());
    await googleAuth.signIn(feature);
    const tokenParameters = Object.fromEntries(new URLSearchParams(requests[0].body));
    return { consentQuery: consentQueries[0], tokenParameters };
  }

  it.each([
    ["calendar", CALENDAR_SCOPES],
    ["backup", [BACKUP_SCOPE]],
  ])("ask only for the scopes of %s", async (feature, expectedScopes) => {
    const { consentQuery } = await recordSignIn(createSignedOutServices(), feature);

    expect(consentQuery.scope.split(" ")).toEqual(["openid", "email", ...expectedScopes]);
  });

  it("ask the signed-in account for old and new scopes together", async () => {
    const services = await createSignedInServices({ scopes: [BACKUP_SCOPE] });

    const { consentQuery } = await recordSignIn(services, "calendar");

    expect(consentQuery).toMatchObject({
      login_hint: "conscript@example.com",
      scope: ["openid", "email", BACKUP_SCOPE, ...CALENDAR_SCOPES].join(" "),
    });
  });

  it("redirect to the app id, which app.json registers as a scheme", async () => {
    const { consentQuery } = await recordSignIn(createSignedOutServices());

    const [scheme] = consentQuery.redirect_uri.split(":");
    expect(appConfig).toMatchObject({
      scheme: expect.arrayContaining([scheme]),
      ios: { bundleIdentifier: scheme },
      android: { package: scheme },
    });
  });

  it("exchange the code without a client secret", async () => {
    const { tokenParameters } = await recordSignIn(createSignedOutServices());

    expect(tokenParameters).toEqual({
      grant_type: "authorization_code",
      client_id: "ios-client",
      code: "code-1",
      code_verifier: expect.any(String),
      redirect_uri: "app.reveille.mobile:/oauthredirect",
    });
  });

  it("send the PKCE verifier that matches the challenge", async () => {
    const { consentQuery, tokenParameters } = await recordSignIn(createSignedOutServices());

    expect(consentQuery).toMatchObject({
      code_challenge_method: "S256",
      code_challenge: createHash("sha256")
        .update(tokenParameters.code_verifier)
        .digest("base64url"),
    });
  });
});

describe("signIn", () => {
  it("reads the email from an ID token that uses the base64url alphabet", async () => {
    const { googleAuth } = createSignedOutServices();
    mockFetch(createTokenResponse({ email: "a~~~???@example.com" }));

    expect(await googleAuth.signIn("backup")).toMatchObject({ email: "a~~~???@example.com" });
  });

  it("replaces a session that cannot be read", async () => {
    const { googleAuth } = await createSignedInServices();
    getItemAsync.mockRejectedValueOnce(new Error("Could not decrypt the value"));
    mockFetch(createTokenResponse({ refresh_token: "refresh-2" }));

    await googleAuth.signIn("backup");

    expect(mockSecureStore.get("google.refreshToken")).toBe("refresh-2");
  });

  it("drops an earlier feature whose scope the user deselected", async () => {
    const { googleAuth } = await createSignedInServices({ scopes: [BACKUP_SCOPE] });
    mockFetch(createTokenResponse({ scopes: CALENDAR_SCOPES }));

    expect(await googleAuth.signIn("calendar")).toMatchObject({ grantedFeatures: ["calendar"] });
  });

  it("keeps the stored session when the user deselects a scope of the feature", async () => {
    const { googleAuth } = await createSignedInServices({ scopes: [BACKUP_SCOPE] });
    mockFetch(
      createTokenResponse({ scopes: CALENDAR_SCOPES.slice(1), refresh_token: "refresh-2" }),
    );

    await expect(googleAuth.signIn("calendar")).rejects.toMatchObject({ code: "notGranted" });
    expect(mockSecureStore.get("google.refreshToken")).toBe("refresh-1");
  });

  it.each([
    ["the user refuses", { error: "access_denied" }],
    ["the redirect has another state", { code: "code-1", state: "other-state" }],
  ])("rejects with notGranted before any request when %s", async (_title, parameters) => {
    const { googleAuth } = createSignedOutServices();
    mockConsentPage(parameters);
    const requests = mockFetch();

    await expect(googleAuth.signIn("backup")).rejects.toMatchObject({ code: "notGranted" });
    expect(requests).toEqual([]);
  });

  it.each(["cancel", "dismiss"])(
    "rejects with notGranted for the browser result %s",
    async (type) => {
      const { googleAuth } = createSignedOutServices();
      openAuthSessionAsync.mockResolvedValueOnce({ type });

      await expect(googleAuth.signIn("backup")).rejects.toMatchObject({ code: "notGranted" });
    },
  );

  it("rejects with unexpected on a phone without a browser", async () => {
    const { googleAuth } = createSignedOutServices();
    openAuthSessionAsync.mockRejectedValueOnce(new Error("No matching browser activity found"));

    await expect(googleAuth.signIn("backup")).rejects.toMatchObject({ code: "unexpected" });
  });

  it.each([
    ["a network error", createNetworkError(), "offline"],
    ["an expired code", createJsonResponse({ error: "invalid_grant" }, 400), "notGranted"],
    ["a missing refresh token", createTokenResponse({ refresh_token: undefined }), "unexpected"],
    ["a malformed ID token", createTokenResponse({ id_token: "malformed" }), "unexpected"],
  ])("stores nothing after %s", async (_title, response, code) => {
    const { googleAuth } = createSignedOutServices();
    mockFetch(response);

    await expect(googleAuth.signIn("backup")).rejects.toMatchObject({ code });
    expect(mockSecureStore.size).toBe(0);
  });
});

describe("signOut", () => {
  it("deletes every stored value", async () => {
    const { googleAuth } = await createSignedInServices();

    await googleAuth.signOut();

    expect(mockSecureStore.size).toBe(0);
  });

  it("does not revoke the tokens", async () => {
    const { googleAuth } = await createSignedInServices();
    const requests = mockFetch();

    await googleAuth.signOut();

    expect(requests).toEqual([]);
  });
});
