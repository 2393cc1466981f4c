import type { IsoTimestamp } from "./dates";

export type SyncConfig = {
  /** Set while the user is signed in to Google, for sync or for backup. */
  googleAccountEmail: string | null;
  /** The connected calendar; `null` while sync is off. */
  calendarId: string | null;
  calendarName: string | null;
  /** The calendar that holds the stored event ids. It outlives a disconnect and a restore. */
  lastCalendarId: string | null;
  autoSync: boolean;
  /** Whether sync must still delete this profile's events that no entry refers to. */
  isCleanupPending: boolean;
  lastSyncAt: IsoTimestamp | null;
  /** The error code of the last sync, or `null` if it succeeded. */
  lastError: string | null;
};

export const DISCONNECTED_CALENDAR = {
  calendarId: null,
  calendarName: null,
  autoSync: false,
  lastSyncAt: null,
  lastError: null,
} satisfies Partial<SyncConfig>;
