import type { ReminderNotification, ReminderService } from "@/services/reminders/reminder-service";

type Permission = "undetermined" | "granted" | "refused";

type FakeReminderService = ReminderService & {
  /** Returns the notifications that are not yet due, earliest first. */
  getSchedule(): ReminderNotification[];
  /** Acts as the user does in the system settings. */
  setPermission(permission: Permission): void;
  /** A tap without a subscriber waits for the next one, as a tap that launches the app does. */
  tapNotification(entryId: string): void;
};

/** `isPermissionRefused` is the user's answer to the permission prompt. */
export function createFakeReminderService(options: {
  isPermissionRefused: boolean;
}): FakeReminderService {
  const notifications = new Map<string, ReminderNotification>();
  let permission: Permission = "undetermined";
  let tapListener: ((entryId: string) => void) | null = null;
  let tappedEntryId: string | null = null;

  function getSchedule(): ReminderNotification[] {
    return [...notifications.values()]
      .filter(({ triggerAt }) => triggerAt > new Date())
      .sort((first, second) => first.triggerAt.getTime() - second.triggerAt.getTime());
  }

  function deliverTap(): void {
    if (tapListener && tappedEntryId !== null) {
      tapListener(tappedEntryId);
      tappedEntryId = null;
    }
  }

  return {
    hasExactAlarmSetting: true,

    hasPermission: async () => permission === "granted",

    async requestPermission() {
      if (permission === "undetermined") {
        permission = options.isPermissionRefused ? "refused" : "granted";
      }
    },

    async openSystemSettings() {},

    listNotifications: async () =>
      getSchedule().map(({ id, title, body }) => ({ id, title, body, isAlarmStale: false })),

    async scheduleNotification(notification) {
      notifications.set(notification.id, notification);
    },

    async cancelNotification(id) {
      notifications.delete(id);
    },

    async clearNotifications() {
      notifications.clear();
    },

    subscribeToTaps(onTap) {
      tapListener = onTap;
      deliverTap();
      return () => {
        tapListener = null;
      };
    },

    getSchedule,

    setPermission(newPermission) {
      permission = newPermission;
    },

    tapNotification(entryId) {
      tappedEntryId = entryId;
      deliverTap();
    },
  };
}
