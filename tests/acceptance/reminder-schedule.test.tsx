import { listDates } from "@/domain/dates";
import { DEFAULT_SETTINGS } from "@/domain/settings";
import { deleteRow, openTab, pickValue, pressButton, selectOption } from "@tests/support/actions";
import { buildBackupJson } from "@tests/support/backup";
import { openBackup, pickFile } from "@tests/support/backup-actions";
import { buildDuties, buildDuty, buildRecord } from "@tests/support/builders";
import { changeAppState, renderApp } from "@tests/support/render-app";
import {
  deleteAllData,
  openSettings,
  readSchedule,
  waitForScheduler,
} from "@tests/support/settings-actions";

const duty = buildDuty({
  startDate: "2027-01-10",
  startTime: "22:00",
  durationMinutes: 120,
  note: "North gate",
});

async function renderWithReminders(entries = [duty]) {
  const app = await renderApp({
    record: buildRecord({ entries }),
    settings: { hasEveningReminders: true },
  });
  await waitForScheduler();
  return app;
}

async function deleteDuty() {
  await openTab("Log");
  await deleteRow("Guard");
}

describe("no stale reminder is left", () => {
  it("after an edit", async () => {
    const { services } = await renderWithReminders();
    await pressButton(/^Duty, Guard/);
    await pickValue("Date", "2027-01-12");

    await pressButton("Save");

    expect(await readSchedule(services)).toEqual(["2027-01-11 20:00 Duty tomorrow: Guard"]);
  });

  it("after a delete", async () => {
    const { services } = await renderWithReminders();

    await deleteDuty();

    expect(await readSchedule(services)).toEqual([]);
  });

  it("after a restore", async () => {
    const { services } = await renderWithReminders();
    const entries = [buildDuty({ type: "duty-kitchen", startDate: "2027-01-20" })];
    const settings = { ...DEFAULT_SETTINGS, hasEveningReminders: true };
    await openBackup();
    await pickFile(services, buildBackupJson({ entries, settings }));

    await pressButton("Restore");

    expect(await readSchedule(services)).toEqual(["2027-01-19 20:00 Duty tomorrow: Kitchen"]);
  });

  it("after Delete all data", async () => {
    const { services } = await renderWithReminders();
    await openSettings();

    await deleteAllData();

    expect(await readSchedule(services)).toEqual([]);
  });

  it("if the app enters the background right after a delete", async () => {
    const { services } = await renderWithReminders();
    await deleteDuty();

    await changeAppState("background");

    expect(services.reminders.getSchedule()).toEqual([]);
  });
});

describe("the schedule", () => {
  it("has no note in its text", async () => {
    const { services } = await renderWithReminders();

    expect(services.reminders.getSchedule()).toMatchObject([
      { title: "Duty tomorrow: Guard", body: "Sun 10 Jan · 22:00 · 2 h" },
    ]);
  });

  it("regains a reminder on Undo", async () => {
    const { services } = await renderWithReminders();
    await deleteDuty();
    await waitForScheduler();

    await pressButton("Undo");

    expect(await readSchedule(services)).toEqual(["2027-01-09 20:00 Duty tomorrow: Guard"]);
  });

  it("follows the language", async () => {
    const { services } = await renderWithReminders();
    await openSettings();

    await selectOption("Ελληνικά");

    expect(await readSchedule(services)).toEqual(["2027-01-09 20:00 Υπηρεσία αύριο: Σκοπιά"]);
  });

  it("is refilled to 60 on resume", async () => {
    const dates = listDates("2027-01-10", "2027-04-30");
    const { services } = await renderWithReminders(buildDuties(dates));
    await changeAppState("background");
    jest.setSystemTime(new Date("2027-01-20T09:00"));

    await changeAppState("active");

    expect(await readSchedule(services)).toHaveLength(60);
  });
});
