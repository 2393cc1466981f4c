import { screen } from "@testing-library/react-native";
import { doubleTapButton, pressButton, setOnline } from "@tests/support/actions";
import {
  deferResponse,
  listBackupDates,
  navigateBack,
  openBackup,
  renderBackup,
  renderSignedInBackup,
} from "@tests/support/backup-actions";

const FIXTURE_DATES = ["Yesterday, 21:40", "31 Dec 2026, 18:05"];

async function reopenOffline() {
  const app = await renderSignedInBackup();
  await setOnline(app.services, false);
  await app.restartApp();
  await openBackup();
  return app;
}

async function signInWithListFailure() {
  const { services } = await renderBackup();
  services.networkStatus.queueFailure({ method: "listBackups", code: "serverError" });
  await pressButton("Sign in with Google");
}

async function deleteBackup(date) {
  await pressButton(`Delete backup, ${date}`);
  await pressButton("Delete");
}

describe("the list of Drive backups", () => {
  it("shows each backup's date, newest first", async () => {
    await renderSignedInBackup();

    expect(listBackupDates()).toEqual(FIXTURE_DATES);
  });

  it("shows each backup's size", async () => {
    await renderSignedInBackup();

    expect(screen.getAllByText(/^\d+ KB$/)).toHaveLength(2);
  });

  it("shows the backups after the third on request", async () => {
    await renderSignedInBackup();
    await pressButton("Back up now");
    await pressButton("Back up now");

    await pressButton("1 older backup");

    expect(listBackupDates()).toEqual(["Today, 09:00", "Today, 09:00", ...FIXTURE_DATES]);
  });

  it("comes from the cache after a restart without a network", async () => {
    await reopenOffline();

    expect(screen.getByText("You're offline")).toBeOnTheScreen();
    expect(listBackupDates()).toEqual(FIXTURE_DATES);
  });

  it("refreshes when the network returns", async () => {
    const { services } = await reopenOffline();
    jest.spyOn(services.backupClient, "listBackups").mockResolvedValue([]);

    await setOnline(services, true);

    expect(screen.getByText("No backups yet")).toBeOnTheScreen();
  });

  it("reports a failed request, not an empty Drive", async () => {
    await signInWithListFailure();

    expect(screen.getByText("Google is busy")).toBeOnTheScreen();
    expect(screen.queryByText("No backups yet")).not.toBeOnTheScreen();
  });

  it("loads on a retry", async () => {
    await signInWithListFailure();

    await pressButton("Reload the list");

    expect(listBackupDates()).toEqual(FIXTURE_DATES);
  });
});

describe("Back up now", () => {
  it("uploads once on a double tap", async () => {
    await renderSignedInBackup();

    await doubleTapButton("Back up now");

    expect(listBackupDates()).toEqual(["Today, 09:00", ...FIXTURE_DATES]);
  });

  it("disables restoring during the upload", async () => {
    const { services } = await renderSignedInBackup();
    deferResponse(services.backupClient, "uploadBackup");

    await pressButton("Back up now");

    expect(screen.getByRole("button", { name: "Backing up…" })).toBeBusy();
    expect(screen.getByRole("button", { name: "Restore backup, Yesterday, 21:40" })).toBeDisabled();
  });

  it("reports a full Drive", async () => {
    const { services } = await renderSignedInBackup();
    services.networkStatus.queueFailure({ code: "storageFull" });

    await pressButton("Back up now");

    expect(screen.getByText("Your Google Drive is full")).toBeOnTheScreen();
  });

  it("reports a failure to a user who has left the screen", async () => {
    const { services } = await renderSignedInBackup();
    services.networkStatus.queueFailure({ code: "timeout" });
    const deliverFailure = deferResponse(services.backupClient, "uploadBackup");
    await pressButton("Back up now");
    await navigateBack();

    await deliverFailure();

    expect(screen.getByText("Couldn't back up")).toBeOnTheScreen();
  });

  it("lists a backup whose upload timed out after the write", async () => {
    const { services } = await renderSignedInBackup();
    services.networkStatus.queueFailure({ code: "timeout", isAfterWrite: true });

    await pressButton("Back up now");

    expect(listBackupDates()).toEqual(["Today, 09:00", ...FIXTURE_DATES]);
  });

  it("keeps the new backup listed when an older list arrives late", async () => {
    const { services } = await renderBackup();
    const deliverList = deferResponse(services.backupClient, "listBackups");
    await pressButton("Sign in with Google");
    await pressButton("Back up now");

    await deliverList();

    expect(listBackupDates()).toEqual(["Today, 09:00", ...FIXTURE_DATES]);
  });

  it("succeeds on a phone whose disk is full", async () => {
    const { connection } = await renderSignedInBackup();
    // `failAllWrites` would also refuse the `BEGIN IMMEDIATE` of the backup's read.
    jest.spyOn(connection, "runAsync").mockRejectedValue(new Error("database or disk is full"));

    await pressButton("Back up now");

    expect(screen.getByText("Backed up to Google Drive")).toBeOnTheScreen();
  });
});

describe("Delete backup", () => {
  it("removes the file from Drive", async () => {
    const { services } = await renderSignedInBackup();

    await deleteBackup("Yesterday, 21:40");

    expect(await services.backupClient.listBackups()).toMatchObject([{ fileId: "file-1" }]);
  });

  it("keeps the file when the user cancels", async () => {
    const { services } = await renderSignedInBackup();
    await pressButton("Delete backup, Yesterday, 21:40");

    await pressButton("Cancel");

    expect(await services.backupClient.listBackups()).toHaveLength(2);
  });

  it("succeeds for a file that another device has deleted", async () => {
    const { services } = await renderSignedInBackup();
    await services.backupClient.deleteBackup("file-2");

    await deleteBackup("Yesterday, 21:40");

    expect(screen.getByText("Backup deleted")).toBeOnTheScreen();
    expect(listBackupDates()).toEqual(["31 Dec 2026, 18:05"]);
  });
});
