import { openAuthSessionAsync } from "expo-web-browser";
import { createGoogleServices } from "@/services/google/google-services";
import { createJsonResponse, mockFetch } from "./mock-fetch";

export const mockSecureStore = new Map();

jest.mock("expo-secure-store", () => ({
  getItemAsync: jest.fn(async (key) => mockSecureStore.get(key) ?? null),
  setItemAsync: jest.fn(async (key, value) => mockSecureStore.set(key, value)),
  deleteItemAsync: async (key) => mockSecureStore.delete(key),
}));

jest.mock("expo-web-browser", () => ({ openAuthSessionAsync: jest.fn() }));

jest.mock("expo-crypto", () => {
  const { createHash, randomFillSync } = jest.requireActual("node:crypto");
  return {
    ...jest.requireActual("expo-crypto"),
    getRandomValues: randomFillSync,
    digestStringAsync: async (algorithm, text, { encoding }) =>
      createHash(algorithm).update(text).digest(encoding),
  };
});

export const CALENDAR_SCOPES = [
  "https://www.googleapis.com/auth/calendar.calendarlist.readonly",
  "https://www.googleapis.com/auth/calendar.app.created",
  "https://www.googleapis.com/auth/calendar.events.owned",
];
export const BACKUP_SCOPE = "https://www.googleapis.com/auth/drive.appdata";

/** Makes the consent page redirect with `parameters`, and returns the array of its queries. */
export function mockConsentPage(parameters = { code: "code-1" }) {
  const queries = [];
  openAuthSessionAsync.mockImplementation(async (url, redirectUri) => {
    const query = Object.fromEntries(new URL(url).searchParams);
    queries.push(query);
    const redirectQuery = new URLSearchParams({ state: query.state, ...parameters });
    return { type: "success", url: `${redirectUri}?${redirectQuery}` };
  });
  return queries;
}

export function createTokenResponse({
  email = "conscript@example.com",
  scopes = [...CALENDAR_SCOPES, BACKUP_SCOPE],
  ...fields
} = {}) {
  const payload = Buffer.from(JSON.stringify({ email })).toString("base64url");
  return createJsonResponse({
    access_token: "access-1",
    refresh_token: "refresh-1",
    id_token: `header.${payload}.signature`,
    scope: ["openid", ...scopes].join(" "),
    ...fields,
  });
}

/** Returns the production Google services over an empty SecureStore. */
export function createSignedOutServices(clientId = "ios-client") {
  mockSecureStore.clear();
  mockConsentPage();
  mockFetch();
  process.env.EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID = clientId;
  return createGoogleServices();
}

export async function createSignedInServices(tokenFields = {}) {
  const services = createSignedOutServices();
  mockFetch(createTokenResponse(tokenFields));
  await services.googleAuth.signIn("backup");
  return services;
}
