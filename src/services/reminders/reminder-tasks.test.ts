import { createFakeReminderService } from "@dev/fakes/reminders";
import { buildNotification } from "@tests/support/builders";
import { clearReminders, reconcileReminders } from "./reminder-tasks";

const first = buildNotification({ id: "first" });
const second = buildNotification({ id: "second" });

async function createService(scheduledNotifications) {
  jest.useFakeTimers({ now: new Date("2027-01-08T09:00") });
  const service = createFakeReminderService({ isPermissionRefused: false });
  service.setPermission("granted");
  await Promise.all(scheduledNotifications.map(service.scheduleNotification));
  jest.spyOn(service, "scheduleNotification");
  return service;
}

describe("reconcileReminders", () => {
  it("schedules only the missing notification", async () => {
    const service = await createService([first]);

    await reconcileReminders(service, [first, second]);

    expect(service.scheduleNotification.mock.calls).toEqual([[second]]);
  });

  it("cancels a notification that is no longer expected", async () => {
    const service = await createService([first, second]);

    await reconcileReminders(service, [second]);

    expect(service.getSchedule()).toEqual([second]);
  });

  it.each(["title", "body"])("replaces a notification whose %s differs", async (field) => {
    const service = await createService([{ ...first, [field]: "Outdated" }]);

    await reconcileReminders(service, [first]);

    expect(service.getSchedule()).toEqual([first]);
  });

  it("schedules a notification again if its alarm is stale", async () => {
    const service = await createService([first]);
    jest.spyOn(service, "listNotifications").mockResolvedValue([{ ...first, isAlarmStale: true }]);

    await reconcileReminders(service, [first]);

    expect(service.scheduleNotification.mock.calls).toEqual([[first]]);
  });

  it("skips a notification whose trigger has passed", async () => {
    const service = await createService([]);

    await reconcileReminders(service, [{ ...first, triggerAt: new Date("2027-01-08T08:59") }]);

    expect(service.scheduleNotification).not.toHaveBeenCalled();
  });

  it("schedules the other notifications if one fails", async () => {
    const service = await createService([]);
    service.scheduleNotification.mockRejectedValueOnce(new Error("alarm limit reached"));

    await expect(reconcileReminders(service, [first, second])).rejects.toThrow("alarm limit");

    expect(service.getSchedule()).toEqual([second]);
  });

  it("applies concurrent calls in order", async () => {
    const service = await createService([]);

    await Promise.all([
      reconcileReminders(service, [first]),
      reconcileReminders(service, [second]),
    ]);

    expect(service.getSchedule()).toEqual([second]);
  });
});

describe("clearReminders", () => {
  it("also removes what a running update schedules", async () => {
    const service = await createService([]);

    await Promise.all([reconcileReminders(service, [first]), clearReminders(service)]);

    expect(service.getSchedule()).toEqual([]);
  });
});
