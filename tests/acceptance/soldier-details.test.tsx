import { screen } from "@testing-library/react-native";
import { listEntries } from "@/db/entry-repository";
import { findProfile } from "@/db/profile-repository";
import {
  fillInput,
  getCountdownLabel,
  openTab,
  pickValue,
  pressButton,
  selectOption,
} from "@tests/support/actions";
import { buildDuty, buildRecord } from "@tests/support/builders";
import { renderApp } from "@tests/support/render-app";
import { failAllWrites } from "@tests/support/test-database";

async function openSoldierDetails() {
  const entries = [buildDuty({ startDate: "2027-01-02" }), buildDuty({ startDate: "2027-01-03" })];
  const app = await renderApp({ now: "2027-01-01T09:00", record: buildRecord({ entries }) });
  await openTab("More");
  await pressButton(/^Soldier details,/);
  return app;
}

async function submitLaterEnlistDate() {
  const app = await openSoldierDetails();
  await pickValue("Enlistment date", "2027-01-11");
  await pressButton("Save");
  return app;
}

describe("personal details", () => {
  it("are saved without a confirmation and shown on More", async () => {
    await openSoldierDetails();

    await fillInput("Rank", "Recruit");
    await fillInput("Unit", "Signals Company");
    await pressButton("Save");

    expect(screen.getByText("Recruit · Signals Company")).toBeOnTheScreen();
  });

  it("remain in the form after a failed write", async () => {
    const { connection } = await openSoldierDetails();
    await fillInput("Service number", "00123");
    await failAllWrites(connection);

    await pressButton("Save");

    expect(screen.getByRole("alert")).toHaveTextContent(/Couldn't save/);
    expect(screen.getByLabelText("Service number")).toHaveDisplayValue("00123");
  });
});

describe("rank picker", () => {
  it("offers the ranks of the branch selected in the form", async () => {
    await openSoldierDetails();
    await selectOption("Navy");

    await pressButton("Pick a rank");
    await selectOption("Leading Seaman, Δίοπος");

    expect(screen.getByLabelText("Rank")).toHaveDisplayValue("Leading Seaman");
  });

  it("checks the rank that is typed", async () => {
    await openSoldierDetails();
    await fillInput("Rank", "λοχιας");

    await pressButton("Pick a rank");

    expect(screen.getByRole("radio", { name: "Sergeant, Λοχίας" })).toBeChecked();
  });

  it("enters the Greek name when the app is in Greek", async () => {
    await renderApp({ settings: { language: "el" } });
    await openTab("Μενού");
    await pressButton(/^Τα στοιχεία σου,/);

    await pressButton("Διάλεξε βαθμό");
    await selectOption("Δεκανέας, Corporal");

    expect(screen.getByLabelText("Βαθμός")).toHaveDisplayValue("Δεκανέας");
  });
});

describe("term change", () => {
  it("shows the old and new end dates", async () => {
    await submitLaterEnlistDate();

    expect(
      screen.getByText(/Old end date: 27 Sep 2027\sNew end date: 7 Oct 2027/),
    ).toBeOnTheScreen();
  });

  it("counts the entries that now precede enlistment", async () => {
    await submitLaterEnlistDate();

    expect(screen.getByText(/2 entries now fall before your enlistment/)).toBeOnTheScreen();
  });

  it("keeps the entries that now precede enlistment", async () => {
    const { database } = await submitLaterEnlistDate();

    await pressButton("Change");

    expect(await findProfile(database)).toMatchObject({ enlistDate: "2027-01-11" });
    expect(await listEntries(database)).toHaveLength(2);
  });

  it("stores nothing on Cancel", async () => {
    const { database } = await submitLaterEnlistDate();

    await pressButton("Cancel");

    expect(await findProfile(database)).toMatchObject({ enlistDate: "2027-01-01" });
  });

  it("updates the countdown once confirmed", async () => {
    await openSoldierDetails();
    await selectOption("12");
    await pressButton("Save");

    await pressButton("Change");
    await openTab("Home");

    expect(getCountdownLabel()).toBe("365 days left, 0% served");
  });
});
