import type { BackupClient } from "./backup-client";
import type { CalendarClient } from "./calendar-client";
import type { GoogleAuth } from "./google-auth";

export type GoogleServices = {
  googleAuth: GoogleAuth;
  calendarClient: CalendarClient;
  backupClient: BackupClient;
};

export function createGoogleServices(): GoogleServices {
  throw new Error("createGoogleServices is not implemented");
}
