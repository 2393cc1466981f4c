import { screen } from "@testing-library/react-native";
import { createFakeReminderService } from "@dev/fakes/reminders";
import { pressButton, selectOption, toggleSwitch } from "@tests/support/actions";
import { buildDuty, buildRecord } from "@tests/support/builders";
import { changeAppState, renderApp } from "@tests/support/render-app";
import { openSettings, readSchedule, waitForScheduler } from "@tests/support/settings-actions";

async function renderReminders({ isPermissionRefused = false } = {}) {
  const { services } = await renderApp({
    record: buildRecord({ entries: [buildDuty({ startDate: "2027-01-10", startTime: "22:00" })] }),
    services: { reminders: createFakeReminderService({ isPermissionRefused }) },
  });
  await openSettings();
  await pressButton("Reminders, Off");
  return services;
}

async function toggleEveningReminders() {
  await toggleSwitch(/^The evening before/);
  await waitForScheduler();
}

describe("the Reminders screen", () => {
  it("asks for no permission until a reminder is on", async () => {
    const { reminders } = await renderReminders();

    await waitForScheduler();

    expect(await reminders.hasPermission()).toBe(false);
  });

  it("schedules the selected lead time", async () => {
    const services = await renderReminders();
    await toggleSwitch(/^Before a duty starts/);

    await selectOption("2 h");

    expect(await readSchedule(services)).toEqual(["2027-01-10 20:00 Duty at 22:00: Guard"]);
  });

  it("schedules the milestones", async () => {
    const services = await renderReminders();

    await toggleSwitch(/^Milestones/);

    expect(await readSchedule(services)).toContain("2027-05-15 09:00 Halfway there");
  });

  it("cancels the reminders that are turned off", async () => {
    const services = await renderReminders();
    await toggleEveningReminders();

    await toggleEveningReminders();

    expect(await readSchedule(services)).toEqual([]);
  });

  it("lists the next reminder", async () => {
    await renderReminders();

    await toggleEveningReminders();

    expect(screen.getByText("Arrives Sat 9 Jan, 20:00")).toBeOnTheScreen();
  });

  it("offers a retry after scheduling fails", async () => {
    const services = await renderReminders();
    jest
      .spyOn(services.reminders, "scheduleNotification")
      .mockRejectedValueOnce(new Error("alarm limit reached"));
    await toggleEveningReminders();

    await pressButton("Try again");

    expect(await readSchedule(services)).toEqual(["2027-01-09 20:00 Duty tomorrow: Guard"]);
  });
});

describe("a refused permission", () => {
  async function refusePermission() {
    const services = await renderReminders({ isPermissionRefused: true });
    await toggleEveningReminders();
    return services;
  }

  it("is reported", async () => {
    await refusePermission();

    expect(screen.getByRole("alert", { name: /Notifications are blocked/ })).toBeOnTheScreen();
  });

  it("links to the system settings", async () => {
    const { reminders } = await refusePermission();
    jest.spyOn(reminders, "openSystemSettings");

    await pressButton("Open phone settings");

    expect(reminders.openSystemSettings).toHaveBeenCalledTimes(1);
  });

  it("stops blocking reminders once it is granted in the system settings", async () => {
    const services = await refusePermission();
    await changeAppState("background");
    services.reminders.setPermission("granted");

    await changeAppState("active");

    expect(await readSchedule(services)).toEqual(["2027-01-09 20:00 Duty tomorrow: Guard"]);
  });
});
