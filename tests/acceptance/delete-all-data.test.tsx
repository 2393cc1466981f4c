import { screen } from "@testing-library/react-native";
import {
  deleteRow,
  doubleTapButton,
  fillInput,
  openTab,
  pressButton,
} from "@tests/support/actions";
import { buildDuty, buildLeave, buildNote, buildRecord } from "@tests/support/builders";
import { renderApp } from "@tests/support/render-app";
import { deleteAllData, openSettings } from "@tests/support/settings-actions";
import { failAllWrites } from "@tests/support/test-database";

const record = buildRecord({ entries: [buildDuty(), buildLeave()], notes: [buildNote()] });

async function renderSettings() {
  const app = await renderApp({ record });
  await openSettings();
  return app;
}

async function typeConfirmation(word) {
  await pressButton("Delete all data");
  await fillInput("Type DELETE to confirm", word);
}

describe("the confirmation", () => {
  it("counts what will be removed", async () => {
    await renderSettings();

    await pressButton("Delete all data");

    expect(screen.getByText(/^This removes 2 entries, 1 note,/)).toBeOnTheScreen();
  });

  it("rejects an incomplete word", async () => {
    await renderSettings();

    await typeConfirmation("DELET");

    expect(screen.getByRole("button", { name: "Delete" })).toBeDisabled();
  });

  it("ignores case, accents and outer spaces", async () => {
    await renderSettings();

    await typeConfirmation(" Deléte ");

    expect(screen.getByRole("button", { name: "Delete" })).toBeEnabled();
  });
});

describe("Delete all data", () => {
  it("returns to the disclaimer", async () => {
    await renderSettings();

    await deleteAllData();

    expect(screen.getByText("An unofficial tool")).toBeOnTheScreen();
  });

  it("removes a pending Undo", async () => {
    await renderApp({ record });
    await openTab("Log");
    await deleteRow("Guard");
    await openSettings();

    await deleteAllData();

    expect(screen.queryByRole("button", { name: "Undo" })).not.toBeOnTheScreen();
  });

  it("runs once on a double tap", async () => {
    const { services } = await renderSettings();
    await typeConfirmation("DELETE");

    await doubleTapButton("Delete");

    expect(services.files.clearExportCache).toHaveBeenCalledTimes(1);
  });

  it("reports a database that could not be erased", async () => {
    const { connection } = await renderSettings();
    await failAllWrites(connection);

    await deleteAllData();

    expect(screen.getByText("Your record wasn't deleted")).toBeOnTheScreen();
  });
});

describe("Delete all data, when clearing the export cache fails", () => {
  async function deleteWithFailure() {
    const { services } = await renderSettings();
    services.files.clearExportCache.mockRejectedValueOnce(new Error("directory is locked"));
    await deleteAllData();
    return services;
  }

  it("still returns to the disclaimer", async () => {
    await deleteWithFailure();

    await pressButton("Close");

    expect(screen.getByText("An unofficial tool")).toBeOnTheScreen();
  });

  it("repeats the step on Try again", async () => {
    const services = await deleteWithFailure();

    await pressButton("Try again");

    expect(services.files.clearExportCache).toHaveBeenCalledTimes(2);
  });
});
