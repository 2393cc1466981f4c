import * as Notifications from "expo-notifications";
import { AppState, Platform } from "react-native";
import { buildNotification } from "@tests/support/builders";
import { nativeReminderService } from "./native-reminder-service";

jest.mock("expo-notifications", () => ({
  AndroidImportance: { HIGH: 6 },
  PermissionStatus: { GRANTED: "granted" },
  SchedulableTriggerInputTypes: { DATE: "date" },
  addNotificationResponseReceivedListener: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  getAllScheduledNotificationsAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

function mockScheduledRequest(identifier) {
  Notifications.getAllScheduledNotificationsAsync.mockResolvedValue([{ identifier, content: {} }]);
}

beforeEach(() => {
  jest.clearAllMocks();
  jest.replaceProperty(Platform, "OS", "android");
});

describe("nativeReminderService", () => {
  it("has no permission while Android's notification switch is off", async () => {
    Notifications.getPermissionsAsync.mockResolvedValue({ status: "denied", granted: true });

    expect(await nativeReminderService.hasPermission()).toBe(false);
  });

  it.each([
    [1, { granted: false, canAskAgain: true }],
    [0, { granted: false, canAskAgain: false }],
    [0, { granted: true, canAskAgain: true }],
  ])("makes %i permission requests for %j", async (requestCount, permission) => {
    Notifications.getPermissionsAsync.mockResolvedValue(permission);

    await nativeReminderService.requestPermission();

    expect(Notifications.requestPermissionsAsync).toHaveBeenCalledTimes(requestCount);
  });

  it("schedules a date trigger on the notification's channel", async () => {
    await nativeReminderService.scheduleNotification(buildNotification());

    expect(Notifications.scheduleNotificationAsync.mock.lastCall[0].trigger).toEqual({
      type: "date",
      date: new Date("2027-01-09T20:00"),
      channelId: "duties",
    });
  });

  it.each([
    [{ entryId: "duty-1" }, [["duty-1"]]],
    [{}, []],
  ])("reports a launch by a notification with the data %j as %j", (data, expectedCalls) => {
    Notifications.getLastNotificationResponse.mockReturnValue({
      notification: { request: { content: { data } } },
    });
    const onTap = jest.fn();

    nativeReminderService.subscribeToTaps(onTap);

    expect(onTap.mock.calls).toEqual(expectedCalls);
  });
});

describe("an Android alarm", () => {
  it("is stale if an earlier process set it", async () => {
    mockScheduledRequest("earlier");

    expect(await nativeReminderService.listNotifications()).toMatchObject([{ isAlarmStale: true }]);
  });

  it("is current if this process set it", async () => {
    mockScheduledRequest("current");

    await nativeReminderService.scheduleNotification(buildNotification({ id: "current" }));

    expect(await nativeReminderService.listNotifications()).toMatchObject([
      { isAlarmStale: false },
    ]);
  });

  it("is stale after a return from the system settings", async () => {
    mockScheduledRequest("inexact");
    await nativeReminderService.scheduleNotification(buildNotification({ id: "inexact" }));
    await nativeReminderService.openSystemSettings();
    const [, emitAppState] = AppState.addEventListener.mock.lastCall;

    emitAppState("active");

    expect(await nativeReminderService.listNotifications()).toMatchObject([{ isAlarmStale: true }]);
  });
});
