import { screen } from "@testing-library/react-native";
import { getServiceRecord } from "@/db/service-record-repository";
import { useSyncRequestStore } from "@/store/sync-request-store";
import { deleteRow, getCountdownLabel, openTab, pressButton } from "@tests/support/actions";
import {
  deferResponse,
  listBackupDates,
  navigateBack,
  openBackup,
  openBackupAtFirstRun,
  renderSignedInBackup,
} from "@tests/support/backup-actions";
import { buildDuty, buildLeave, buildNote, buildRecord } from "@tests/support/builders";
import { renderApp } from "@tests/support/render-app";
import { deleteAllData } from "@tests/support/settings-actions";
import { failNextWrite } from "@tests/support/test-database";

const RECORD = buildRecord({ entries: [buildLeave(), buildDuty()], notes: [buildNote()] });
const MID_TERM_BUTTON = "Restore backup, Yesterday, 21:40";

async function restoreMidTermBackup() {
  await pressButton(MID_TERM_BUTTON);
  await pressButton("Restore");
}

describe("acceptance check 9: back up to Drive, delete all data and restore", () => {
  it("returns all entries and notes", async () => {
    const { database } = await renderSignedInBackup({ record: RECORD });
    await pressButton("Back up now");
    await navigateBack();
    await pressButton(/^Settings/);
    await deleteAllData();
    await openBackupAtFirstRun();
    await pressButton("Sign in with Google");

    await pressButton("Restore backup, Today, 09:00");
    await pressButton("Restore");

    expect(await getServiceRecord(database)).toEqual(RECORD);
    expect(getCountdownLabel()).toBe("263 days left, 2% served");
  });
});

describe("restoring from Drive", () => {
  it("warns with the backup's date and the counts on both sides", async () => {
    await renderSignedInBackup({ record: RECORD });

    await pressButton(MID_TERM_BUTTON);

    expect(screen.getByText(/7 Jan 2027, 21:40 has 63 entries and 3 notes/)).toBeOnTheScreen();
    expect(screen.getByText(/on this phone: 2 entries and 1 note,/)).toBeOnTheScreen();
  });

  it("changes nothing when the user cancels", async () => {
    const { database } = await renderSignedInBackup({ record: RECORD });
    await pressButton(MID_TERM_BUTTON);

    await pressButton("Cancel");

    expect(await getServiceRecord(database)).toEqual(RECORD);
  });

  it("opens Home with the restored countdown", async () => {
    await renderSignedInBackup();

    await restoreMidTermBackup();

    expect(getCountdownLabel()).toBe("96 days left, 65% served");
    expect(screen.getByText("Backup restored")).toBeOnTheScreen();
  });

  it("restores the chosen backup, not the newest", async () => {
    await renderSignedInBackup();

    await pressButton("Restore backup, 31 Dec 2026, 18:05");
    await pressButton("Restore");

    expect(getCountdownLabel()).toBe("0 days left, 100% served");
  });

  it("requests a sync", async () => {
    await renderSignedInBackup();
    const { requestCount } = useSyncRequestStore.getState();

    await restoreMidTermBackup();

    expect(useSyncRequestStore.getState().requestCount - requestCount).toBe(1);
  });

  it("drops a pending Undo", async () => {
    await renderApp({ record: RECORD });
    await openTab("Log");
    await deleteRow("Guard");
    await openBackup();
    await pressButton("Sign in with Google");
    expect(screen.getByText("Undo")).toBeOnTheScreen();

    await restoreMidTermBackup();

    expect(screen.queryByText("Undo")).not.toBeOnTheScreen();
  });

  it("reports a failed download", async () => {
    const { services } = await renderSignedInBackup();
    services.networkStatus.queueFailure({ code: "timeout" });

    await pressButton(MID_TERM_BUTTON);

    expect(screen.getByText("Google took too long to answer")).toBeOnTheScreen();
  });

  it("removes the row of a backup that another device has deleted", async () => {
    const { services } = await renderSignedInBackup();
    await services.backupClient.deleteBackup("file-2");

    await pressButton(MID_TERM_BUTTON);

    expect(screen.getByText("No longer in Google")).toBeOnTheScreen();
    expect(listBackupDates()).toEqual(["31 Dec 2026, 18:05"]);
  });

  it("reports a failed write", async () => {
    const { connection } = await renderSignedInBackup();
    failNextWrite(connection);

    await restoreMidTermBackup();

    expect(screen.getByText("Couldn't restore the backup")).toBeOnTheScreen();
  });

  it("shows no warning to a user who left during the download", async () => {
    const { services } = await renderSignedInBackup();
    const deliverDownload = deferResponse(services.backupClient, "downloadBackup");
    await pressButton(MID_TERM_BUTTON);
    await navigateBack();

    await deliverDownload();

    expect(screen.queryByText("Replace your record?")).not.toBeOnTheScreen();
  });

  it("keeps the screen open until a confirmed restore has finished", async () => {
    const { connection } = await renderSignedInBackup();
    deferResponse(connection, "runAsync");
    await restoreMidTermBackup();

    await navigateBack();

    expect(screen.getByText("Wait for the restore to finish.")).toBeOnTheScreen();
    expect(screen.getByRole("button", { name: MID_TERM_BUTTON })).toBeBusy();
  });

  it("asks for a restart if the committed record cannot be read", async () => {
    const { connection } = await renderSignedInBackup();
    jest.spyOn(connection, "getAllAsync").mockRejectedValueOnce(new Error("disk I/O error"));

    await restoreMidTermBackup();

    expect(screen.getByText(/^Backup restored. Close and reopen Reveille/)).toBeOnTheScreen();
  });
});
