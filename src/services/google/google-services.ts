import { Platform } from "react-native";
import type { BackupClient } from "./backup-client";
import type { CalendarClient } from "./calendar-client";
import type { GoogleAuth } from "./google-auth";
import { createHttpBackupClient } from "./http-backup-client";
import { createHttpCalendarClient } from "./http-calendar-client";
import { createNativeGoogleAuth } from "./native-google-auth";
import { createSessionStore } from "./session-store";
import { createTokenManager } from "./token-manager";

export type GoogleServices = {
  googleAuth: GoogleAuth;
  calendarClient: CalendarClient;
  backupClient: BackupClient;
};

/** Returns an empty string in a build without an OAuth client for this platform. */
function getClientId(): string {
  const clientId = Platform.select({
    ios: process.env.EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID,
    android: process.env.EXPO_PUBLIC_GOOGLE_ANDROID_CLIENT_ID,
  });
  return clientId ?? "";
}

export function createGoogleServices(): GoogleServices {
  const clientId = getClientId();
  const sessionStore = createSessionStore();
  const { getAccessToken } = createTokenManager(clientId, sessionStore);
  return {
    googleAuth: createNativeGoogleAuth(clientId, sessionStore),
    calendarClient: createHttpCalendarClient(() => getAccessToken("calendar")),
    backupClient: createHttpBackupClient(() => getAccessToken("backup")),
  };
}
