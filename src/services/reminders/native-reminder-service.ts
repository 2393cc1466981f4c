import * as Notifications from "expo-notifications";
import { AppState, Linking, Platform } from "react-native";
import { i18n } from "@/i18n";
import type { ReminderNotification, ReminderService } from "./reminder-service";

// From this version, a new install starts without the SCHEDULE_EXACT_ALARM permission.
const ANDROID_14_API_LEVEL = 34;

// Android deletes an app's alarms on a force stop, but expo-notifications still lists their
// notifications. Only the alarms that this process has set are known to exist.
const currentAlarmIds = new Set<string>();

/** An alarm that was set without the permission for exact alarms stays inexact until set again. */
function invalidateAlarmsOnResume(): void {
  const subscription = AppState.addEventListener("change", (state) => {
    if (state === "active") {
      currentAlarmIds.clear();
      subscription.remove();
    }
  });
}

/** For an existing channel, this updates the name and keeps the user's choices. */
async function registerChannel(channelId: ReminderNotification["channelId"]): Promise<void> {
  if (Platform.OS === "android") {
    await Notifications.setNotificationChannelAsync(channelId, {
      name: i18n.t(`reminders.channels.${channelId}`),
      importance: Notifications.AndroidImportance.HIGH,
      enableVibrate: true,
    });
  }
}

// Without a handler, a notification that is due while the app is open is not shown.
Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

export const nativeReminderService: ReminderService = {
  hasExactAlarmSetting: Platform.OS === "android" && Platform.Version >= ANDROID_14_API_LEVEL,

  async hasPermission() {
    // On Android, only `status` and not `granted` accounts for the app's notification switch.
    const { status } = await Notifications.getPermissionsAsync();
    return status === Notifications.PermissionStatus.GRANTED;
  },

  async requestPermission() {
    const { granted, canAskAgain } = await Notifications.getPermissionsAsync();
    if (!granted && canAskAgain) {
      // expo-notifications requires a channel before the prompt of Android 13 and later.
      await registerChannel("duties");
      await Notifications.requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } });
    }
  },

  openSystemSettings() {
    invalidateAlarmsOnResume();
    return Linking.openSettings();
  },

  async listNotifications() {
    const requests = await Notifications.getAllScheduledNotificationsAsync();
    return requests.map(({ identifier, content }) => ({
      id: identifier,
      title: content.title,
      body: content.body,
      isAlarmStale: Platform.OS === "android" && !currentAlarmIds.has(identifier),
    }));
  },

  async scheduleNotification({ id, title, body, triggerAt, entryId, channelId }) {
    await registerChannel(channelId);
    await Notifications.scheduleNotificationAsync({
      identifier: id,
      content: { title, body, sound: true, data: entryId === null ? {} : { entryId } },
      trigger: {
        type: Notifications.SchedulableTriggerInputTypes.DATE,
        date: triggerAt,
        channelId,
      },
    });
    currentAlarmIds.add(id);
  },

  cancelNotification: (id) => Notifications.cancelScheduledNotificationAsync(id),

  async clearNotifications() {
    await Notifications.cancelAllScheduledNotificationsAsync();
    await Notifications.dismissAllNotificationsAsync();
  },

  subscribeToTaps(onTap) {
    function handleResponse(response: Notifications.NotificationResponse): void {
      // Otherwise the next subscriber would receive the same tap.
      Notifications.clearLastNotificationResponse();
      const entryId = response.notification.request.content.data?.entryId;
      if (typeof entryId === "string") {
        onTap(entryId);
      }
    }

    const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
    const launchResponse = Notifications.getLastNotificationResponse();
    if (launchResponse) {
      handleResponse(launchResponse);
    }
    return () => subscription.remove();
  },
};
