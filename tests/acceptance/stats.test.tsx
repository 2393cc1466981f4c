import { screen } from "@testing-library/react-native";
import { BUILT_IN_ENTRY_TYPES } from "@/domain/entry-type";
import { openTab, pickValue, pressButton, selectOption } from "@tests/support/actions";
import {
  buildDuty,
  buildEntryType,
  buildLeave,
  buildPenalty,
  buildRecord,
} from "@tests/support/builders";
import { renderApp } from "@tests/support/render-app";

async function renderStats({ now, ...recordOverrides } = {}) {
  await renderApp({ now, record: buildRecord(recordOverrides) });
  await openTab("Stats");
}

describe("acceptance check 4: a leave from 25 Mar to 5 Apr, with an allowance of 20", () => {
  beforeEach(async () => {
    await renderApp({ now: "2027-03-10T09:00" });
    await pressButton("Add entry");
    await selectOption("Leave");
    await pickValue("Start date", "2027-03-25");
    await pickValue("End date", "2027-04-05");
    await pressButton("Save");
    await openTab("Stats");
  });

  it("counts 7 days in March", () => {
    expect(screen.getByRole("heading", { name: "March 2027" })).toBeOnTheScreen();
    expect(screen.getByText("7 days this month")).toBeOnTheScreen();
  });

  it("counts 5 days in April", async () => {
    await pressButton("Next month");

    expect(screen.getByRole("heading", { name: "April 2027" })).toBeOnTheScreen();
    expect(screen.getByText("5 days this month")).toBeOnTheScreen();
  });

  it("leaves 8 days remaining", () => {
    expect(screen.getByLabelText("8 days remaining")).toBeOnTheScreen();
  });
});

describe("the month selector", () => {
  it("shows February after Next month on 31 Jan", async () => {
    await renderStats({ now: "2027-01-31T09:00" });

    await pressButton("Next month");

    expect(screen.getByRole("heading", { name: "February 2027" })).toBeOnTheScreen();
  });

  it("stops at the last month of a finished term", async () => {
    await renderStats({ now: "2028-02-01T09:00" });

    expect(screen.getByRole("heading", { name: "September 2027" })).toBeOnTheScreen();
    expect(screen.getByRole("button", { name: "Next month" })).toBeDisabled();
  });
});

describe("duties", () => {
  const entries = [
    buildDuty({ startTime: "02:00", durationMinutes: 120 }),
    buildDuty({ startTime: "14:00", durationMinutes: 150 }),
    buildDuty({ type: "duty-kitchen" }),
    buildDuty({ startDate: "2027-02-03", startTime: "02:00", durationMinutes: 90 }),
  ];

  it("are counted by type within the month", async () => {
    await renderStats({ entries });

    expect(screen.getByLabelText("Guard: 2")).toBeOnTheScreen();
    expect(screen.getByLabelText("Kitchen: 1")).toBeOnTheScreen();
  });

  it("show their hours within the month", async () => {
    await renderStats({ entries });

    expect(screen.getByText("4 h 30 min on duty")).toBeOnTheScreen();
  });

  it("are summed over all months under All time", async () => {
    await renderStats({ entries });

    expect(screen.getByLabelText("Duties: 4")).toBeOnTheScreen();
    expect(screen.getByText("6 h on duty")).toBeOnTheScreen();
  });

  it("include one that was saved while Stats was hidden", async () => {
    await renderStats();
    await openTab("Home");
    await pressButton("Add entry");
    await pressButton("Save");

    await openTab("Stats");

    expect(screen.getByLabelText("Guard: 1")).toBeOnTheScreen();
  });
});

describe("leave", () => {
  it("is split into taken and planned days at today", async () => {
    await renderStats({ now: "2027-01-19T09:00", entries: [buildLeave()] });

    expect(screen.getByText("2 taken")).toBeOnTheScreen();
    expect(screen.getByText("3 planned")).toBeOnTheScreen();
  });

  it("shows a negative balance in red", async () => {
    await renderStats({ entries: [buildLeave({ days: 23 })] });

    expect(screen.getByText("-3")).toHaveStyle({ color: "#BE2A2A" });
  });

  it("reports the days that are not deducted from the allowance separately", async () => {
    const entryType = buildEntryType({ kind: "leave", isDeductedFromAllowance: false });

    await renderStats({
      entryTypes: [...BUILT_IN_ENTRY_TYPES, entryType],
      entries: [buildLeave({ type: entryType.id })],
    });

    expect(screen.getByText("0 of 20 used")).toBeOnTheScreen();
    expect(screen.getByText(/^Plus 5 days that don't count/)).toBeOnTheScreen();
  });
});

describe("penalty days", () => {
  it("are charted by month", async () => {
    const penalty = buildPenalty({ startDate: "2027-01-31", endDate: "2027-02-04" });

    await renderStats({ entries: [penalty] });

    expect(screen.getByLabelText("January 2027: 1 day")).toBeOnTheScreen();
    expect(screen.getByLabelText("February 2027: 4 days")).toBeOnTheScreen();
  });
});

describe("an empty month", () => {
  it("says that nothing is logged", async () => {
    await renderStats({ entries: [buildDuty({ startDate: "2027-02-03" })] });

    expect(screen.getByText("Nothing logged this month")).toBeOnTheScreen();
  });

  it("adds an entry to that month", async () => {
    await renderStats();
    await pressButton("Next month");

    await pressButton("Add entry");
    await pressButton("Save");

    expect(screen.getByLabelText("Guard: 1")).toBeOnTheScreen();
  });
});
