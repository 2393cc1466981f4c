import { screen } from "@testing-library/react-native";
import { listEntries } from "@/db/entry-repository";
import { listEntryTypes } from "@/db/entry-type-repository";
import { BUILT_IN_ENTRY_TYPES } from "@/domain/entry-type";
import { useSyncRequestStore } from "@/store/sync-request-store";
import {
  deleteRow,
  fillInput,
  openTab,
  pressButton,
  selectOption,
  toggleSwitch,
} from "@tests/support/actions";
import { buildDuty, buildEntryType, buildRecord } from "@tests/support/builders";
import { renderApp } from "@tests/support/render-app";
import { openSettings } from "@tests/support/settings-actions";
import { failAllWrites } from "@tests/support/test-database";

const customType = buildEntryType({ label: "Outpost" });
const localDuty = buildDuty({ type: customType.id });
const syncedDuty = buildDuty({
  type: customType.id,
  syncToCalendar: true,
  calendarEventId: "event1",
  syncState: "synced",
});

function renderRecord(entries) {
  const entryTypes = [...BUILT_IN_ENTRY_TYPES, customType];
  return renderApp({ record: buildRecord({ entryTypes, entries }) });
}

async function openEntryTypes() {
  await openSettings();
  await pressButton(/^Entry types/);
}

async function renderEntryTypes(entries = []) {
  const app = await renderRecord(entries);
  await openEntryTypes();
  return app;
}

async function renameCustomType(label) {
  await pressButton(/^Outpost/);
  await fillInput("Name", label);
  await pressButton("Save");
}

async function deleteCustomType() {
  await pressButton(/^Outpost/);
  await pressButton("Delete type");
}

describe("adding a type", () => {
  it("stores its kind, name and colour", async () => {
    const { database } = await renderEntryTypes();
    await selectOption("Leave");
    await pressButton("New leave type");
    await fillInput("Name", " Oath ");
    await selectOption("Purple");

    await pressButton("Add");

    expect(await listEntryTypes(database)).toContainEqual(
      expect.objectContaining({ kind: "leave", label: "Oath", color: "purple" }),
    );
  });
});

describe("a built-in type", () => {
  it("cannot be renamed", async () => {
    await renderEntryTypes();

    await pressButton(/^Guard/);

    expect(screen.queryByLabelText("Name")).not.toBeOnTheScreen();
  });

  it("cannot be deleted", async () => {
    await renderEntryTypes();

    await pressButton(/^Guard/);

    expect(screen.queryByRole("button", { name: "Delete type" })).not.toBeOnTheScreen();
  });

  it("can stop counting against the allowance", async () => {
    const { database } = await renderEntryTypes();
    await selectOption("Leave");
    await pressButton(/^Sick/);
    await toggleSwitch("Counts against my allowance");

    await pressButton("Save");

    expect(await listEntryTypes(database)).toContainEqual(
      expect.objectContaining({ id: "leave-sick", isDeductedFromAllowance: false }),
    );
  });
});

describe("renaming a type", () => {
  it("accepts a change of case alone", async () => {
    await renderEntryTypes([localDuty]);

    await renameCustomType("OUTPOST");

    expect(screen.getByRole("button", { name: "OUTPOST, 1 entry" })).toBeOnTheScreen();
  });

  it("rejects the name of another type", async () => {
    await renderEntryTypes();

    await renameCustomType("patrol");

    expect(screen.getByText("There is already a type with this name.")).toBeOnTheScreen();
  });

  it.each([
    ["pending", "with an event", "Gate", syncedDuty],
    ["none", "without an event", "Gate", localDuty],
    ["synced", "whose type keeps its name", "Outpost", syncedDuty],
  ])("leaves syncState %s on an entry %s", async (syncState, _, label, duty) => {
    const { database } = await renderEntryTypes([duty]);

    await renameCustomType(label);

    expect(await listEntries(database)).toMatchObject([{ syncState }]);
  });

  it("sets updatedAt on its entries", async () => {
    const { database } = await renderEntryTypes([localDuty]);

    await renameCustomType("Gate");

    const [entry] = await listEntries(database);
    expect(entry.updatedAt).toMatch(/^2027-01-08T/);
  });

  it("requests a sync", async () => {
    useSyncRequestStore.setState({ requestCount: 0 });
    await renderEntryTypes([syncedDuty]);

    await renameCustomType("Gate");

    expect(useSyncRequestStore.getState().requestCount).toBe(1);
  });
});

describe("deleting a type", () => {
  it("removes an unused one", async () => {
    const { database } = await renderEntryTypes();

    await deleteCustomType();

    expect(await listEntryTypes(database)).toEqual(BUILT_IN_ENTRY_TYPES);
  });

  it("removes its row", async () => {
    await renderEntryTypes();

    await deleteCustomType();

    expect(screen.queryByText("Outpost")).not.toBeOnTheScreen();
  });

  it("says how many entries use it", async () => {
    await renderEntryTypes([localDuty, syncedDuty]);

    await deleteCustomType();

    expect(screen.getByText("2 entries use this type")).toBeOnTheScreen();
  });

  it("counts a deleted entry that can still be undone", async () => {
    await renderRecord([localDuty]);
    await openTab("Log");
    await deleteRow("Outpost");
    await openEntryTypes();

    await deleteCustomType();

    expect(screen.getByText("1 entry uses this type")).toBeOnTheScreen();
  });

  it("reports a failed write", async () => {
    const { connection } = await renderEntryTypes();
    await failAllWrites(connection);

    await deleteCustomType();

    expect(screen.getByText("Couldn't delete it. Try again.")).toBeOnTheScreen();
  });
});
