import {
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  deleteItemAsync,
  getItemAsync,
  setItemAsync,
} from "expo-secure-store";
import { z } from "zod";
import { createTaskQueue } from "@/lib/task-queue";
import type { GoogleAccount } from "./google-auth";
import { GoogleError } from "./google-error";
import { GOOGLE_FEATURES } from "./google-scopes";

export type GoogleSession = { account: GoogleAccount; accessToken: string; refreshToken: string };

export type SessionStore = {
  findSession(): Promise<GoogleSession | null>;
  saveSession(session: GoogleSession): Promise<void>;
  /** Does nothing if a sign-out or a sign-in has replaced `refreshToken`. */
  updateAccessToken(refreshToken: string, accessToken: string): Promise<void>;
  deleteSession(): Promise<void>;
};

// Each token has its own key, because some iOS versions reject a value over 2,048 bytes.
const ACCESS_TOKEN_KEY = "google.accessToken";
const REFRESH_TOKEN_KEY = "google.refreshToken";
const ACCOUNT_KEY = "google.account";

// A running sync can read the tokens after the screen locks, and no other iPhone can restore them.
const WRITE_OPTIONS = { keychainAccessible: AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

const accountSchema = z.object({
  email: z.string(),
  grantedFeatures: z.array(z.enum(GOOGLE_FEATURES)),
});

async function findSession(): Promise<GoogleSession | null> {
  const [accountJson, accessToken, refreshToken] = await Promise.all([
    getItemAsync(ACCOUNT_KEY),
    getItemAsync(ACCESS_TOKEN_KEY),
    getItemAsync(REFRESH_TOKEN_KEY),
  ]);
  if (!accountJson || !accessToken || !refreshToken) {
    return null;
  }
  return { account: accountSchema.parse(JSON.parse(accountJson)), accessToken, refreshToken };
}

async function deleteSession(): Promise<void> {
  await deleteItemAsync(REFRESH_TOKEN_KEY);
  await deleteItemAsync(ACCESS_TOKEN_KEY);
  await deleteItemAsync(ACCOUNT_KEY);
}

async function saveSession({ account, accessToken, refreshToken }: GoogleSession): Promise<void> {
  // An interrupted write must not pair one account with the tokens of another.
  await deleteSession();
  await setItemAsync(ACCOUNT_KEY, JSON.stringify(account), WRITE_OPTIONS);
  await setItemAsync(ACCESS_TOKEN_KEY, accessToken, WRITE_OPTIONS);
  await setItemAsync(REFRESH_TOKEN_KEY, refreshToken, WRITE_OPTIONS);
}

async function updateAccessToken(refreshToken: string, accessToken: string): Promise<void> {
  if ((await getItemAsync(REFRESH_TOKEN_KEY)) === refreshToken) {
    await setItemAsync(ACCESS_TOKEN_KEY, accessToken, WRITE_OPTIONS);
  }
}

/** Serializes all access, because a session spans three keys and SecureStore has no transactions. */
export function createSessionStore(): SessionStore {
  const queue = createTaskQueue();

  async function enqueueTask<Result>(task: () => Promise<Result>): Promise<Result> {
    try {
      return await queue.enqueue(task);
    } catch (error) {
      throw new GoogleError("unexpected", `SecureStore access failed: ${String(error)}`);
    }
  }

  return {
    findSession: () => enqueueTask(findSession),
    saveSession: (session) => enqueueTask(() => saveSession(session)),
    updateAccessToken: (refreshToken, accessToken) =>
      enqueueTask(() => updateAccessToken(refreshToken, accessToken)),
    deleteSession: () => enqueueTask(deleteSession),
  };
}
