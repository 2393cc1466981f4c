import AsyncStorage from "@react-native-async-storage/async-storage";
import { screen } from "@testing-library/react-native";
import { getServiceRecord } from "@/db/service-record-repository";
import { DEFAULT_SETTINGS } from "@/domain/settings";
import { useSettingsStore } from "@/store/settings-store";
import { getCountdownLabel, pressButton } from "@tests/support/actions";
import { buildBackupJson, VERSION_1_JSON } from "@tests/support/backup";
import {
  deferResponse,
  openBackup,
  openBackupAtFirstRun,
  pickFile,
  renderBackup,
} from "@tests/support/backup-actions";
import { buildDuty, buildNote, buildRecord } from "@tests/support/builders";
import { renderConnectedCalendar } from "@tests/support/calendar-sync";
import { renderApp } from "@tests/support/render-app";
import { failNextWrite } from "@tests/support/test-database";

const RECORD = buildRecord({ entries: [buildDuty()], notes: [buildNote()] });
const VERSION_1_SETTINGS = {
  theme: "dark",
  language: "en",
  hasHolidayMarkers: false,
  hasEveningReminders: true,
  reminderLeadMinutes: 30,
  hasMilestoneReminders: true,
};

async function saveFile(options) {
  const { services } = await renderBackup(options);
  await pressButton(/^Save a backup file/);
  return services.files.shareFile.mock.lastCall[0];
}

async function restoreFile(services, json) {
  await pickFile(services, json);
  await pressButton("Restore");
}

describe("saving a backup file", () => {
  it("names the file after the local date and time", async () => {
    const file = await saveFile();

    expect(file).toMatchObject({ baseName: "reveille-backup-2027-01-08-0900", format: "json" });
  });

  it("shares the record and the settings", async () => {
    const file = await saveFile({ record: RECORD, settings: VERSION_1_SETTINGS });

    expect(JSON.parse(file.content)).toMatchObject({ ...RECORD, settings: VERSION_1_SETTINGS });
  });

  it("reports a failed write", async () => {
    const { services } = await renderBackup();
    services.files.shareFile.mockRejectedValueOnce(new Error("ENOSPC"));

    await pressButton(/^Save a backup file/);

    expect(screen.getByText("Couldn't save the file")).toBeOnTheScreen();
  });
});

describe("restoring from a file", () => {
  it("opens Home at first run", async () => {
    const { services } = await renderApp({ record: null });
    await openBackupAtFirstRun();

    await restoreFile(services, VERSION_1_JSON);

    expect(getCountdownLabel()).toBe("192 days left, 48% served");
  });

  it("stores every setting", async () => {
    const { services, restartApp } = await renderBackup();

    await restoreFile(services, VERSION_1_JSON);
    await restartApp();

    expect(useSettingsStore.getState()).toMatchObject(VERSION_1_SETTINGS);
  });

  it("reports success in the restored language", async () => {
    const json = buildBackupJson({ settings: { ...DEFAULT_SETTINGS, language: "el" } });
    const { connection, services } = await renderBackup();
    // A native read takes long enough for React to apply the language; an in-memory one does not.
    const finishReload = deferResponse(connection, "getAllAsync");

    await restoreFile(services, json);
    await finishReload();

    expect(screen.getByText("Η επαναφορά ολοκληρώθηκε")).toBeOnTheScreen();
  });

  it("applies no setting when the transaction fails", async () => {
    const { connection, services } = await renderBackup();
    failNextWrite(connection);

    await restoreFile(services, VERSION_1_JSON);

    expect(useSettingsStore.getState()).toEqual(DEFAULT_SETTINGS);
  });

  it("reports settings that could not be stored", async () => {
    const { services } = await renderBackup();
    AsyncStorage.setItem.mockRejectedValueOnce(new Error("ENOSPC"));

    await restoreFile(services, VERSION_1_JSON);

    expect(screen.getByText(/^Your record is restored, but its settings/)).toBeOnTheScreen();
  });

  it("does nothing when the user cancels the picker", async () => {
    await renderBackup();

    await pressButton(/^Restore from a file/);

    expect(screen.queryByRole("alert")).not.toBeOnTheScreen();
    expect(screen.getByRole("button", { name: /^Restore from a file/ })).not.toBeBusy();
  });

  it.each([
    ["an empty", "", 0, "This backup is damaged"],
    ["a truncated", VERSION_1_JSON.slice(0, 500), 500, "This backup is damaged"],
    ["a foreign", "%PDF-1.7", 8, "This isn't a Reveille backup"],
    [
      "a newer",
      buildBackupJson({ schemaVersion: 2 }),
      2000,
      "Update the app to restore this backup.",
    ],
    ["an oversized", VERSION_1_JSON, 20_000_001, /^A backup can be 20 MB at most/],
  ])("refuses %s file and keeps the record", async (_, text, sizeBytes, expectedMessage) => {
    const { database, services } = await renderBackup({ record: RECORD });

    await pickFile(services, text, sizeBytes);

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
    expect(await getServiceRecord(database)).toEqual(RECORD);
  });
});

describe("the overwrite warning", () => {
  it("mentions a connected calendar", async () => {
    const { services, restartApp } = await renderConnectedCalendar();
    await restartApp();
    await openBackup();

    await pickFile(services, VERSION_1_JSON);

    expect(screen.getByText(/Your Google calendar will follow the backup/)).toBeOnTheScreen();
  });
});
