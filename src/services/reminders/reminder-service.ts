export type ReminderNotification = {
  /** Differs whenever `triggerAt` or `entryId` does. */
  id: string;
  title: string;
  body: string;
  triggerAt: Date;
  /** The duty that a tap opens; `null` for a milestone. */
  entryId: string | null;
  /** Android lets the user choose a sound for each channel, or turn it off. */
  channelId: "duties" | "milestones";
};

export type ScheduledNotification = {
  id: string;
  title: string | null;
  body: string | null;
  /** `true` if the system alarm may be missing or inexact, so that it must be scheduled again. */
  isAlarmStale: boolean;
};

/** The phone's local notifications. */
export type ReminderService = {
  /** Whether reminders can be late until the user allows exact alarms in the system settings. */
  hasExactAlarmSetting: boolean;
  hasPermission(): Promise<boolean>;
  /** Shows the system prompt, unless the permission is granted or permanently denied. */
  requestPermission(): Promise<void>;
  openSystemSettings(): Promise<void>;
  listNotifications(): Promise<ScheduledNotification[]>;
  /** Replaces a scheduled notification that has the same id. */
  scheduleNotification(notification: ReminderNotification): Promise<void>;
  cancelNotification(id: string): Promise<void>;
  /** Removes the scheduled notifications and the delivered ones. */
  clearNotifications(): Promise<void>;
  /**
   * Calls `onTap` for each tap on a duty's notification, including one that launched the app.
   * Returns the function that unsubscribes.
   */
  subscribeToTaps(onTap: (entryId: string) => void): () => void;
};
