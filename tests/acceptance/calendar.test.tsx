import { screen } from "@testing-library/react-native";
import { fireGestureHandler, getByGestureTestId } from "react-native-gesture-handler/jest-utils";
import { advanceTime, openTab, pressButton, selectOption } from "@tests/support/actions";
import { buildDuty, buildLeave, buildRecord } from "@tests/support/builders";
import { renderApp } from "@tests/support/render-app";

async function renderCalendar(options) {
  await renderApp(options);
  await openTab(/^(Calendar|Ημερολόγιο)$/);
}

function getSelectedDay() {
  return screen.getByRole("radio", { checked: true });
}

async function swipeMonthGrid(translationX) {
  fireGestureHandler(getByGestureTestId("month-swipe"), [{ translationX }]);
  await advanceTime();
}

describe("month navigation", () => {
  it("shows February after Next month on 31 Jan", async () => {
    await renderCalendar({ now: "2027-01-31T09:00" });

    await pressButton("Next month");

    expect(screen.getByRole("heading", { name: "February 2027" })).toBeOnTheScreen();
  });

  it.each([
    [-120, "February 2027"],
    [120, "December 2026"],
    [-20, "January 2027"],
  ])("after a swipe of %i points shows %s", async (translationX, title) => {
    await renderCalendar();

    await swipeMonthGrid(translationX);

    expect(screen.getByRole("heading", { name: title })).toBeOnTheScreen();
  });

  it("returns to today from another month", async () => {
    await renderCalendar();
    await pressButton("Next month");

    await pressButton("Today");

    expect(getSelectedDay()).toHaveAccessibleName("Friday 8 January, Today");
  });

  it("follows today past midnight", async () => {
    await renderCalendar({ now: "2027-01-31T23:58" });

    await advanceTime(5 * 60_000);

    expect(getSelectedDay()).toHaveAccessibleName("Monday 1 February, Today");
  });
});

describe("a day", () => {
  it("names its markers for a screen reader", async () => {
    const entries = [
      buildDuty({ startDate: "2027-01-06" }),
      buildLeave({ startDate: "2027-01-06" }),
    ];

    await renderCalendar({ record: buildRecord({ entries }) });

    expect(screen.getByLabelText("Wednesday 6 January, Duty, Leave, Epiphany")).toBeOnTheScreen();
  });

  it("lists a leave that covers it", async () => {
    await renderCalendar({ record: buildRecord({ entries: [buildLeave()] }) });

    await selectOption("Wednesday 20 January, Leave");

    expect(
      screen.getByRole("button", { name: "Leave, Regular, 18–22 Jan, 5 days" }),
    ).toBeOnTheScreen();
  });

  it("has an empty state without entries", async () => {
    await renderCalendar();

    expect(screen.getByText("Nothing on this day")).toBeOnTheScreen();
  });

  it("says that it is the end date", async () => {
    await renderCalendar({ now: "2027-09-01T09:00" });

    await selectOption("Monday 27 September, End date");

    expect(screen.getByText("Last day of your term")).toBeOnTheScreen();
  });

  it("receives the entry that is added while it is selected", async () => {
    await renderCalendar();
    await selectOption("Thursday 14 January");

    await pressButton("Add entry");
    await pressButton("Save");

    expect(getSelectedDay()).toHaveAccessibleName("Thursday 14 January, Duty");
  });

  it("disables Add before the enlistment date", async () => {
    await renderCalendar({ now: "2026-12-22T09:00" });

    expect(screen.getByRole("button", { name: "Add entry" })).toBeDisabled();
    expect(screen.getByText("You can add entries from 1 Jan 2027.")).toBeOnTheScreen();
  });
});

describe("holidays", () => {
  it("shows Easter Monday on 3 May 2027", async () => {
    await renderCalendar({ now: "2027-05-03T09:00" });

    expect(screen.getByText("Easter Monday")).toBeOnTheScreen();
    expect(screen.getByText("Public holiday in Greece")).toBeOnTheScreen();
  });

  it("shows nothing on 3 May 2027 when markers are off", async () => {
    await renderCalendar({ now: "2027-05-03T09:00", settings: { hasHolidayMarkers: false } });

    expect(getSelectedDay()).toHaveAccessibleName("Monday 3 May, Today");
    expect(screen.queryByText(/Easter Monday|holiday/)).not.toBeOnTheScreen();
  });

  it("uses the Greek name in Greek", async () => {
    await renderCalendar({ now: "2027-05-03T09:00", settings: { language: "el" } });

    expect(screen.getByText("Δευτέρα του Πάσχα")).toBeOnTheScreen();
  });
});

describe("the sync status", () => {
  it("is off until a calendar is connected", async () => {
    await renderCalendar();

    expect(screen.getByRole("button", { name: "Calendar sync, Sync off" })).toBeOnTheScreen();
  });
});
