import { screen } from "@testing-library/react-native";
import { listEntries } from "@/db/entry-repository";
import {
  doubleTapButton,
  fillInput,
  getCountdownLabel,
  pickValue,
  pressButton,
  pressElement,
  selectOption,
  toggleSwitch,
} from "@tests/support/actions";
import { buildLeave, buildRecord } from "@tests/support/builders";
import { renderApp } from "@tests/support/render-app";
import { failNextWrite } from "@tests/support/test-database";

async function openEntryForm(entries = []) {
  const app = await renderApp({ now: "2027-01-01T09:00", record: buildRecord({ entries }) });
  await pressButton("Add entry");
  return app;
}

async function enterExtendingPenalty() {
  await openEntryForm();
  await selectOption("Penalty");
  await pickValue("End date", "2027-01-05");
  await toggleSwitch("Extends my term");
}

async function saveWithWriteFailure() {
  const app = await openEntryForm();
  await fillInput("Note", "North gate");
  failNextWrite(app.connection);
  await pressButton("Save");
  return app;
}

describe("acceptance check 2: extending penalty", () => {
  it("adds 5 days to the countdown and the end date", async () => {
    await enterExtendingPenalty();

    await pressButton("Save");

    expect(getCountdownLabel()).toBe("275 days left, 0% served");
    expect(screen.getByText("2 Oct 2027")).toBeOnTheScreen();
  });

  it("previews the new end date", async () => {
    await enterExtendingPenalty();

    expect(screen.getByText("New end date: 2 Oct 2027")).toBeOnTheScreen();
  });
});

describe("acceptance check 5: leave that ends before it starts", () => {
  it("disables Save with an error message", async () => {
    await openEntryForm();
    await selectOption("Leave");
    await pickValue("Start date", "2027-03-25");

    await pickValue("End date", "2027-03-22");

    expect(screen.getByText("The end date can't be before the start date.")).toBeOnTheScreen();
    expect(screen.getByRole("button", { name: "Save" })).toBeDisabled();
  });
});

describe("Save", () => {
  it("stores one entry on a double tap", async () => {
    const { database } = await openEntryForm();

    await doubleTapButton("Save");

    expect(await listEntries(database)).toHaveLength(1);
  });

  it("reports a failed write", async () => {
    await saveWithWriteFailure();

    expect(screen.getByRole("alert", { name: /Couldn't save/ })).toBeOnTheScreen();
  });

  it("stores the same input on a retry after a failed write", async () => {
    const { database } = await saveWithWriteFailure();

    await pressButton("Save");

    expect(await listEntries(database)).toMatchObject([{ note: "North gate" }]);
  });
});

describe("roster", () => {
  it("stores eight duties in 11 presses from Home", async () => {
    const { database } = await renderApp();

    await pressButton("Add entry");
    await selectOption("Several days");
    await pressElement("checkbox", "9");
    await pressElement("checkbox", "12");
    await pressElement("checkbox", "15");
    await pressElement("checkbox", "18");
    await pressElement("checkbox", "21");
    await pressElement("checkbox", "24");
    await pressElement("checkbox", "27");
    await pressElement("checkbox", "30");
    await pressButton("Save");

    const dates = (await listEntries(database)).map((entry) => entry.startDate);
    expect(dates).toEqual([
      "2027-01-30",
      "2027-01-27",
      "2027-01-24",
      "2027-01-21",
      "2027-01-18",
      "2027-01-15",
      "2027-01-12",
      "2027-01-09",
    ]);
  });

  it("disables Save while no day is selected", async () => {
    await openEntryForm();

    await selectOption("Several days");

    expect(screen.getByRole("button", { name: "Save" })).toBeDisabled();
  });
});

describe("duty duration", () => {
  it("appears on the row", async () => {
    await openEntryForm();
    await pickValue("Start time", "22:00");

    await fillInput("Duration in hours", "8");
    await pressButton("Save");

    expect(screen.getByText("Fri 1 Jan · 22:00 · 8 h")).toBeOnTheScreen();
  });
});

describe("leave form", () => {
  it("previews the remaining allowance", async () => {
    await openEntryForm([buildLeave({ days: 5 })]);
    await selectOption("Leave");

    await pressButton("One day more");

    expect(screen.getByText("13 days of your allowance will remain.")).toBeOnTheScreen();
  });

  it("names an overlapping leave and allows saving", async () => {
    await openEntryForm([buildLeave({ type: "leave-reward" })]);
    await selectOption("Leave");

    await pickValue("Start date", "2027-01-22");

    expect(screen.getByText(/overlaps another leave: Reward, 18–22 Jan/)).toBeOnTheScreen();
    expect(screen.getByRole("button", { name: "Save" })).toBeEnabled();
  });
});

describe("custom type", () => {
  it("is selected once it is added", async () => {
    await openEntryForm();
    await pressButton("New");

    await fillInput("Name", "Barracks watch");
    await pressButton("Add");

    expect(screen.getByRole("radio", { name: "Barracks watch" })).toBeChecked();
  });

  it.each([" GUÁRD ", "Σκοπιά"])("cannot repeat the label Guard as %j", async (label) => {
    await openEntryForm();
    await pressButton("New");

    await fillInput("Name", label);

    expect(screen.getByText("There is already a type with this name.")).toBeOnTheScreen();
  });
});

describe("date shortcuts", () => {
  it("omit a date before enlistment", async () => {
    await renderApp({ now: "2026-12-31T09:00" });

    await pressButton("Add entry");

    expect(screen.queryByRole("radio", { name: "Today" })).toBeNull();
  });
});
