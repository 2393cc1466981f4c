import { screen } from "@testing-library/react-native";
import { getSyncConfig } from "@/db/sync-config-repository";
import { createFakeGoogleServices } from "@dev/fakes/google";
import { doubleTapButton, pressButton, toggleSwitch } from "@tests/support/actions";
import { buildDuty, buildLeave, buildPenalty } from "@tests/support/builders";
import {
  chooseCalendar,
  renderCalendarSync,
  renderConnectedCalendar,
} from "@tests/support/calendar-sync";

async function renderCalendarChoice(entries = []) {
  const app = await renderCalendarSync(entries);
  await pressButton("Sign in with Google");
  return app;
}

describe("signing in", () => {
  it("leaves sync off when consent is refused", async () => {
    const app = await renderCalendarSync();
    app.queueFailure({ method: "signIn", code: "notGranted" });

    await pressButton("Sign in with Google");

    expect(screen.getByText("Google access was not granted")).toBeOnTheScreen();
    expect(await getSyncConfig(app.database)).toMatchObject({ calendarId: null, autoSync: false });
  });

  it("is replaced by the file export in a build without Google", async () => {
    const googleAuth = { ...createFakeGoogleServices().googleAuth, isConfigured: false };

    await renderCalendarSync([], { googleAuth });

    expect(screen.getByText("Google is not set up")).toBeOnTheScreen();
    expect(screen.getByRole("button", { name: /^Export calendar file/ })).toBeOnTheScreen();
  });
});

describe("choosing a calendar", () => {
  it("preselects a new dedicated calendar", async () => {
    await renderCalendarChoice();

    await pressButton("Connect calendar");

    expect(screen.getByRole("button", { name: "Calendar, Reveille" })).toBeOnTheScreen();
  });

  it("connects once on a double tap", async () => {
    const { services } = await renderCalendarChoice();
    const listCalendars = jest.spyOn(services.calendarClient, "listCalendars");

    await doubleTapButton("Connect calendar");

    expect(listCalendars).toHaveBeenCalledTimes(1);
  });

  it("offers the duties and leaves already logged", async () => {
    await renderCalendarChoice([buildDuty(), buildLeave(), buildPenalty()]);

    expect(screen.getByRole("switch", { name: /2 duties and leaves/ })).toBeChecked();
  });

  it("sends no logged entry when that offer is declined", async () => {
    const app = await renderCalendarChoice([buildDuty()]);
    await toggleSwitch(/^Add what I've logged/);

    await chooseCalendar("Personal");

    expect(app.getEvents()).toEqual([]);
  });

  it("offers a retry when the calendars fail to load", async () => {
    const app = await renderCalendarSync();
    app.queueFailure({ method: "listCalendars", code: "timeout" });
    await pressButton("Sign in with Google");

    await pressButton("Try again");

    expect(screen.getByRole("radio", { name: "Personal" })).toBeOnTheScreen();
  });

  it("offers a new sign-in when Google refuses the list", async () => {
    const app = await renderCalendarSync();
    app.queueFailure({ method: "listCalendars", code: "notGranted" });
    await pressButton("Sign in with Google");

    await pressButton("Sign in with Google");

    expect(screen.getByRole("radio", { name: "Personal" })).toBeOnTheScreen();
  });

  it("reports a failure to create the calendar", async () => {
    const app = await renderCalendarChoice();
    app.queueFailure({ method: "createCalendar", code: "timeout" });

    await pressButton("Connect calendar");

    expect(screen.getByText("Google took too long to answer")).toBeOnTheScreen();
  });
});

describe("changing the calendar", () => {
  let app;

  beforeEach(async () => {
    app = await renderConnectedCalendar([buildDuty()]);
    await pressButton("Calendar, Personal");
    await chooseCalendar("Family");
  });

  it("says that the old events stay", () => {
    expect(screen.getByText(/already in “Personal” stay in Google/)).toBeOnTheScreen();
  });

  it.each([
    ["Change", 1],
    ["Cancel", 0],
  ])("after %s has %i events in the other calendar", async (buttonName, expected) => {
    await pressButton(buttonName);

    expect(app.getEvents("family")).toHaveLength(expected);
  });
});

describe("Disconnect", () => {
  let app;

  beforeEach(async () => {
    app = await renderConnectedCalendar([buildDuty()]);
    await pressButton("Disconnect");
  });

  it("says that the events stay", () => {
    expect(screen.getByText(/events already sent stay in Google/)).toBeOnTheScreen();
  });

  it("turns sync off", async () => {
    await pressButton("Disconnect");

    expect(await getSyncConfig(app.database)).toMatchObject({ calendarId: null, autoSync: false });
  });

  it("keeps the account signed in", async () => {
    await pressButton("Disconnect");

    expect(screen.getByText("conscript@example.com")).toBeOnTheScreen();
  });

  it("preselects the same calendar for the next connection", async () => {
    await pressButton("Disconnect");

    expect(screen.getByRole("radio", { name: "Personal, Last used" })).toBeChecked();
  });
});
