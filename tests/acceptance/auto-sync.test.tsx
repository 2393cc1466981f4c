import { screen } from "@testing-library/react-native";
import { listEntries } from "@/db/entry-repository";
import { advanceTime, openTab, pressButton, setOnline, toggleSwitch } from "@tests/support/actions";
import { buildDuty } from "@tests/support/builders";
import { openCalendarSync, renderConnectedCalendar } from "@tests/support/calendar-sync";
import { changeAppState } from "@tests/support/render-app";

async function addDuty() {
  await pressButton("Add entry");
  await pressButton("Save");
}

async function deleteDuty() {
  await openTab("Log");
  await pressButton(/^Duty, Guard/);
  await pressButton("Delete");
}

async function resumeApp() {
  await changeAppState("background");
  await changeAppState("active");
}

async function renderHomeWithAutoSync(entries = []) {
  const app = await renderConnectedCalendar(entries);
  await app.restartApp();
  return app;
}

async function renderHomeWithoutAutoSync(entries = []) {
  const app = await renderConnectedCalendar(entries);
  await toggleSwitch(/^Auto-sync/);
  await app.restartApp();
  return app;
}

describe("acceptance check 7: a duty added in airplane mode", () => {
  let app;

  beforeEach(async () => {
    app = await renderHomeWithAutoSync();
    await setOnline(app.services, false);
    await addDuty();
  });

  it("is saved as pending", async () => {
    await openTab("Log");

    expect(await listEntries(app.database)).toMatchObject([{ syncState: "pending" }]);
    expect(
      screen.getByRole("button", { name: "Duty, Guard, Fri 8 Jan, Pending" }),
    ).toBeOnTheScreen();
  });

  it("reaches the chosen calendar when the app is reopened online", async () => {
    await changeAppState("background");
    await setOnline(app.services, true);

    await app.restartApp();
    await openTab("Log");

    expect(app.getEvents()).toMatchObject([
      { summary: "Duty: Guard", start: { date: "2027-01-08" } },
    ]);
    expect(
      screen.getByRole("button", { name: "Duty, Guard, Fri 8 Jan, Synced" }),
    ).toBeOnTheScreen();
  });

  it("reaches the calendar as soon as the network returns", async () => {
    await setOnline(app.services, true);

    expect(app.getEvents()).toHaveLength(1);
  });
});

describe("with auto-sync on", () => {
  it("syncs after a change", async () => {
    const app = await renderHomeWithAutoSync();

    await addDuty();

    expect(app.getEvents()).toHaveLength(1);
  });

  it("does not repeat a failed sync by itself", async () => {
    const app = await renderHomeWithAutoSync();
    app.queueFailure({ method: "insertEvent", code: "rateLimited" });

    await addDuty();
    await advanceTime(60_000);

    expect(app.getEvents()).toEqual([]);
  });

  it("retries on resume", async () => {
    const app = await renderHomeWithAutoSync();
    app.queueFailure({ method: "insertEvent", code: "serverError" });
    await addDuty();

    await resumeApp();

    expect(app.getEvents()).toHaveLength(1);
  });

  it("follows a running sync with one more for all the changes made during it", async () => {
    const app = await renderHomeWithAutoSync();
    const listEvents = jest.spyOn(app.services.calendarClient, "listEvents");
    listEvents.mockImplementationOnce(
      () => new Promise((resolve) => setTimeout(resolve, 10_000, [])),
    );

    await addDuty();
    await addDuty();
    await addDuty();
    await advanceTime(10_000);

    expect(listEvents).toHaveBeenCalledTimes(2);
  });

  it.each([
    [4000, 1],
    [5000, 0],
  ])("%i ms after a deletion leaves %i events", async (durationMs, expected) => {
    const app = await renderHomeWithAutoSync([buildDuty()]);

    await deleteDuty();
    await advanceTime(durationMs);

    expect(app.getEvents()).toHaveLength(expected);
  });

  it("removes the synced mark of an entry whose event was deleted in Google", async () => {
    const app = await renderHomeWithAutoSync([buildDuty()]);
    await openTab("Log");
    app.services.calendarClient.cancelEvent("personal", app.getEvents()[0].id);

    await resumeApp();

    expect(screen.getByRole("button", { name: "Duty, Guard, Tue 5 Jan" })).toBeOnTheScreen();
  });

  it("reads no entry in a sync that changes none", async () => {
    const { connection } = await renderHomeWithAutoSync([buildDuty({ id: "duty1" })]);
    const getAllAsync = jest.spyOn(connection, "getAllAsync");

    await resumeApp();

    const rows = (await Promise.all(getAllAsync.mock.results.map(({ value }) => value))).flat();
    expect(rows).toContainEqual(expect.objectContaining({ calendarId: "personal" }));
    expect(rows).not.toContainEqual(expect.objectContaining({ id: "duty1" }));
  });
});

describe("with auto-sync off", () => {
  it("counts a new entry as pending", async () => {
    await renderHomeWithoutAutoSync();

    await addDuty();
    await openCalendarSync();

    expect(screen.getByLabelText("Pending: 1")).toBeOnTheScreen();
  });

  it("shows a deleted entry as pending on More", async () => {
    await renderHomeWithoutAutoSync([buildDuty()]);
    await deleteDuty();
    await openTab("More");

    await advanceTime(5000);

    expect(screen.getByText("Sync pending")).toBeOnTheScreen();
  });

  it("syncs on Sync now", async () => {
    const app = await renderHomeWithoutAutoSync();
    await addDuty();
    await openCalendarSync();

    await pressButton("Sync now");

    expect(app.getEvents()).toHaveLength(1);
  });
});
