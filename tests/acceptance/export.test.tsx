import { screen } from "@testing-library/react-native";
import { advanceTime, deleteRow, openTab, pressButton } from "@tests/support/actions";
import { buildDuty, buildLeave, buildPenalty, buildRecord } from "@tests/support/builders";
import { renderApp } from "@tests/support/render-app";
import { getDisplayedRows, readWorkbook } from "@tests/support/workbook";

/** Opens Stats with one entry of each kind, and returns the mock of the share sheet. */
async function renderExport() {
  const entries = [buildDuty(), buildLeave(), buildPenalty()];
  const { services } = await renderApp({ record: buildRecord({ entries }) });
  await openTab("Stats");
  return services.files.shareFile;
}

function getExportedTypes(shareFile) {
  const [file] = shareFile.mock.lastCall;
  return getDisplayedRows(readWorkbook(file).Sheets.Entries).map((row) => row.Type);
}

function getExportButton() {
  return screen.getByRole("button", { name: "Export to Excel" });
}

describe("acceptance check 8: export", () => {
  it("shares an .xlsx file named with today's date", async () => {
    const shareFile = await renderExport();

    await pressButton("Export to Excel");

    const [file] = shareFile.mock.lastCall;
    expect(file).toMatchObject({ baseName: "reveille-record-2027-01-08", format: "xlsx" });
  });

  it("writes four sheets", async () => {
    const shareFile = await renderExport();

    await pressButton("Export to Excel");

    const [file] = shareFile.mock.lastCall;
    expect(readWorkbook(file).SheetNames).toEqual(["Profile", "Entries", "Monthly", "Notes"]);
  });

  it("writes one row for each entry, oldest first", async () => {
    const shareFile = await renderExport();

    await pressButton("Export to Excel");

    expect(getExportedTypes(shareFile)).toEqual(["Guard", "Regular", "Confinement"]);
  });

  it("omits an entry whose deletion can still be undone", async () => {
    const shareFile = await renderExport();
    await openTab("Log");
    await deleteRow("Regular");
    await openTab("Stats");

    await pressButton("Export to Excel");

    expect(getExportedTypes(shareFile)).toEqual(["Guard", "Confinement"]);
  });
});

describe("while the share sheet is open", () => {
  const SHARE_DURATION_MS = 2000;
  let shareFile;

  beforeEach(async () => {
    shareFile = await renderExport();
    shareFile.mockImplementation(
      () => new Promise((resolve) => setTimeout(resolve, SHARE_DURATION_MS)),
    );
    await pressButton("Export to Excel");
  });

  it("the Export button is busy", () => {
    expect(getExportButton()).toBeBusy();
  });

  it("a second tap shares no second file", async () => {
    await pressButton("Export to Excel");

    expect(shareFile).toHaveBeenCalledTimes(1);
  });

  it("cancelling ends the busy state without a message", async () => {
    await advanceTime(SHARE_DURATION_MS);

    expect(getExportButton()).not.toBeBusy();
    expect(screen.queryByText(/Couldn't export/)).not.toBeOnTheScreen();
  });
});

describe("a failed export", () => {
  let shareFile;

  beforeEach(async () => {
    shareFile = await renderExport();
    shareFile.mockRejectedValueOnce(new Error("ENOSPC"));
    await pressButton("Export to Excel");
  });

  it("shows a message", () => {
    expect(screen.getByText(/Couldn't export/)).toBeOnTheScreen();
  });

  it("can be retried", async () => {
    await pressButton("Export to Excel");

    expect(shareFile).toHaveBeenCalledTimes(2);
  });
});
