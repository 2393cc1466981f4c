export const queryKeys = {
  profile: ["profile"],
  entries: ["entries"],
  entryTypes: ["entryTypes"],
  notes: ["notes"],
  syncConfig: ["syncConfig"],
  tombstoneCount: ["syncConfig", "tombstoneCount"],
  backupMeta: ["backupMeta"],
  /** The prefix of every query that depends on the Google session. */
  google: ["google"],
  googleAccount: ["google", "account"],
  googleCalendars: ["google", "calendars"],
  driveBackups: ["google", "backups"],
} as const;
