import { screen } from "@testing-library/react-native";
import { doubleTapButton, pressButton, setOnline, toggleSwitch } from "@tests/support/actions";
import { navigateBack } from "@tests/support/backup-actions";
import { buildDuty } from "@tests/support/builders";
import {
  chooseCalendar,
  openCalendarSync,
  renderCalendarSync,
  renderConnectedCalendar,
} from "@tests/support/calendar-sync";
import { failNextWrite } from "@tests/support/test-database";

async function connectWithFailure(failure) {
  const app = await renderCalendarSync([buildDuty(), buildDuty()]);
  await pressButton("Sign in with Google");
  app.queueFailure(failure);
  await chooseCalendar("Personal");
  return app;
}

describe("the connected calendar", () => {
  it("shows when it was synced", async () => {
    await renderConnectedCalendar([buildDuty()]);

    expect(screen.getByText("Your calendar is up to date")).toBeOnTheScreen();
    expect(screen.getByText("Synced at 09:00")).toBeOnTheScreen();
  });

  it("says how to start when no entry is marked", async () => {
    await renderConnectedCalendar();

    expect(screen.getByText(/^Turn on “Sync to calendar” in an entry/)).toBeOnTheScreen();
  });

  it("shows the progress of a running sync", async () => {
    const { services } = await renderCalendarSync([buildDuty(), buildDuty()]);
    jest
      .spyOn(services.calendarClient, "insertEvent")
      .mockResolvedValueOnce()
      .mockReturnValueOnce(new Promise(() => {}));
    await pressButton("Sign in with Google");

    await chooseCalendar("Personal");

    expect(screen.getByText("1 of 2 sent")).toBeOnTheScreen();
  });

  it("disables Sync now while offline", async () => {
    const app = await renderConnectedCalendar();

    await setOnline(app.services, false);

    expect(screen.getByText("You're offline")).toBeOnTheScreen();
    expect(screen.getByRole("button", { name: "Sync now" })).toBeDisabled();
  });

  it("syncs once on a double tap", async () => {
    const { services } = await renderConnectedCalendar();
    const listEvents = jest.spyOn(services.calendarClient, "listEvents");

    await doubleTapButton("Sync now");

    expect(listEvents).toHaveBeenCalledTimes(1);
  });

  it("reports a setting that could not be stored", async () => {
    const { connection } = await renderConnectedCalendar();
    failNextWrite(connection);

    await toggleSwitch(/^Auto-sync/);

    expect(screen.getByText(/^Couldn't save/)).toBeOnTheScreen();
    expect(screen.getByRole("switch", { name: /^Auto-sync/ })).toBeChecked();
  });
});

describe("a failed sync", () => {
  it.each([
    ["insertEvent", "forbidden", "1 entry wasn't synced"],
    ["insertEvent", "timeout", "Google took too long to answer"],
    ["insertEvent", "rateLimited", "Google couldn't be reached"],
    ["listEvents", "forbidden", "Google access was not granted"],
    ["listEvents", "notFound", "Your calendar is no longer in Google"],
  ])("in %s with %s shows %j", async (method, code, expected) => {
    await connectWithFailure({ method, code });

    expect(screen.getByText(expected)).toBeOnTheScreen();
  });

  it.each([
    ["timeout", "Sync error"],
    ["offline", "Sync pending"],
    ["rateLimited", "Sync pending"],
    ["serverError", "Sync pending"],
  ])("with %s has the status %j on More", async (code, expected) => {
    await connectWithFailure({ method: "listEvents", code });

    await navigateBack();

    expect(screen.getByText(expected)).toBeOnTheScreen();
  });

  it("resumes after a new sign-in", async () => {
    const app = await connectWithFailure({ method: "listEvents", code: "notGranted" });

    await pressButton("Sign in with Google");

    expect(app.getEvents()).toHaveLength(2);
  });

  it("keeps the calendar connected when the stored session is lost", async () => {
    const app = await renderConnectedCalendar([buildDuty()]);
    await app.services.googleAuth.signOut();
    await app.restartApp();
    await openCalendarSync();

    await pressButton("Sign in with Google");

    expect(screen.getByText("Your calendar is up to date")).toBeOnTheScreen();
  });

  it("moves the entries to another calendar when the connected one is gone", async () => {
    const app = await renderConnectedCalendar([buildDuty()]);
    app.services.calendarClient.removeCalendar("personal");
    await pressButton("Sync now");

    await chooseCalendar("Family");

    expect(app.getEvents("family")).toHaveLength(1);
  });
});
