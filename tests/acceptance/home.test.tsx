import { screen } from "@testing-library/react-native";
import { advanceTime, getCountdownLabel } from "@tests/support/actions";
import { buildDuty, buildLeave, buildProfile, buildRecord } from "@tests/support/builders";
import { changeAppState, renderApp } from "@tests/support/render-app";

describe("countdown", () => {
  it("drops by one when Home stays open from 23:58 to 00:03", async () => {
    await renderApp({ now: "2027-01-01T23:58" });

    await advanceTime(5 * 60_000);

    expect(getCountdownLabel()).toBe("269 days left, 0% served");
  });

  it("updates on resume", async () => {
    await renderApp({ now: "2027-01-01T09:00" });
    jest.setSystemTime(new Date("2027-01-28T09:00"));

    await changeAppState("active");

    expect(getCountdownLabel()).toBe("243 days left, 10% served");
  });

  it.each([
    ["2026-12-22", "Before you enlist", "10 days, until enlistment"],
    ["2027-06-29", "Day 180 of 270", "91 days left, 66% served"],
    ["2027-09-27", "Last day", "1 day left, 100% served"],
    ["2027-09-28", "270 days served", "0 days left, 100% served"],
  ])("on %s has the title %j", async (date, title, countdown) => {
    await renderApp({ now: `${date}T09:00` });

    expect(screen.getByRole("heading", { name: title })).toBeOnTheScreen();
    expect(getCountdownLabel()).toBe(countdown);
  });
});

describe("this month", () => {
  it("counts only the leave days in the current month", async () => {
    const leave = buildLeave({ startDate: "2027-01-30", endDate: "2027-02-03" });

    await renderApp({ record: buildRecord({ entries: [leave] }) });

    expect(screen.getByLabelText("Leave days: 2")).toBeOnTheScreen();
  });
});

describe("next up", () => {
  it("shows an entry on 25 Dec as in 2 days at noon on 23 Dec", async () => {
    const record = buildRecord({
      profile: buildProfile({ enlistDate: "2026-11-20" }),
      entries: [buildDuty({ startDate: "2026-12-25" })],
    });

    await renderApp({ now: "2026-12-23T12:00", record });

    expect(screen.getByText("In 2 days")).toBeOnTheScreen();
  });

  it("shows the days until a leave that follows the next duty", async () => {
    const entries = [buildDuty({ startDate: "2027-01-09" }), buildLeave()];

    await renderApp({ record: buildRecord({ entries }) });

    expect(screen.getByText("Next leave in 10 days")).toBeOnTheScreen();
  });

  it("has an empty state when every entry is past", async () => {
    await renderApp({ record: buildRecord({ entries: [buildDuty()] }) });

    expect(screen.getByText("Nothing coming up")).toBeOnTheScreen();
  });
});
