import { screen } from "@testing-library/react-native";
import {
  advanceTime,
  deleteRow,
  fillInput,
  getCountdownLabel,
  openTab,
  pressButton,
  selectOption,
  swipeRowLeft,
} from "@tests/support/actions";
import { buildDuty, buildLeave, buildPenalty, buildRecord } from "@tests/support/builders";
import { renderApp } from "@tests/support/render-app";
import { failNextWrite } from "@tests/support/test-database";

async function openLog(entries) {
  const app = await renderApp({ now: "2027-01-01T09:00", record: buildRecord({ entries }) });
  await openTab("Log");
  return app;
}

async function deleteExtendingPenalty() {
  const app = await openLog([buildPenalty({ days: 5, extendsTerm: true })]);
  await deleteRow("Confinement");
  return app;
}

function getRows() {
  return screen.queryAllByRole("button", { name: /^(Duty|Leave|Penalty), / });
}

describe("acceptance check 3: delete and undo", () => {
  it("restores the row on Undo within 5 seconds", async () => {
    await deleteExtendingPenalty();
    await advanceTime(4000);

    await pressButton("Undo");

    expect(getRows()).toHaveLength(1);
  });

  it("returns the countdown to 275 on Undo from another tab", async () => {
    await deleteExtendingPenalty();
    await openTab("Home");

    await pressButton("Undo");

    expect(getCountdownLabel()).toBe("275 days left, 0% served");
  });

  it("shows 270 without Undo", async () => {
    await deleteExtendingPenalty();

    await advanceTime(5000);
    await openTab("Home");

    expect(getCountdownLabel()).toBe("270 days left, 0% served");
  });
});

describe("acceptance check 6: filter", () => {
  it("shows exactly 3 rows for 3 duties and 1 leave under Duty", async () => {
    await openLog([buildDuty(), buildDuty(), buildDuty(), buildLeave()]);

    await selectOption("Duty");

    expect(getRows()).toHaveLength(3);
  });
});

describe("deletion", () => {
  it("needs no tap after a long swipe", async () => {
    await openLog([buildDuty(), buildLeave()]);

    await swipeRowLeft("Guard", 250);

    expect(getRows()).toHaveLength(1);
  });

  it("withdraws Undo after 5 seconds", async () => {
    await deleteExtendingPenalty();

    await advanceTime(5000);

    expect(screen.queryByRole("button", { name: "Undo" })).toBeNull();
  });

  it("purges the row when the app restarts during the undo timeout", async () => {
    const { database, restartApp } = await deleteExtendingPenalty();

    await restartApp();

    expect(await database.getAllAsync("SELECT id FROM entries", [])).toEqual([]);
  });

  it("reports a failed write and keeps the row", async () => {
    const { connection } = await openLog([buildDuty()]);
    failNextWrite(connection);

    await deleteRow("Guard");

    expect(screen.getByText("Couldn't delete it. Try again.")).toBeOnTheScreen();
    expect(getRows()).toHaveLength(1);
  });
});

describe("search", () => {
  it("finds the note Σκοπιά with ΣΚΟΠΙΑ", async () => {
    await openLog([buildDuty({ note: "Σκοπιά" }), buildDuty({ note: "Depot" })]);

    await fillInput("Search type or note", "ΣΚΟΠΙΑ");

    expect(getRows()).toHaveLength(1);
    expect(getRows()[0]).toHaveAccessibleName(/Σκοπιά/);
  });

  it("has a no-results state", async () => {
    await openLog([buildDuty()]);

    await fillInput("Search type or note", "%");

    expect(screen.getByText("Nothing found")).toBeOnTheScreen();
  });
});

describe("adding from the log", () => {
  it("shows a new entry that the filter would hide", async () => {
    await openLog([]);
    await selectOption("Penalty");

    await pressButton("New entry");
    await pressButton("Save");

    expect(getRows()).toHaveLength(1);
  });
});

describe("empty log", () => {
  it("shows the empty state with an Add button", async () => {
    await openLog([]);

    expect(screen.getByText("No entries yet")).toBeOnTheScreen();
    expect(screen.getByRole("button", { name: "Add entry" })).toBeOnTheScreen();
  });
});
