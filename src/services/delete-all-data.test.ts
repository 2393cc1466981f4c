import { listBackupMeta, replaceBackupMeta } from "@/db/backup-meta-repository";
import { findProfile } from "@/db/profile-repository";
import { getSyncConfig, updateSyncConfig } from "@/db/sync-config-repository";
import { createTaskQueue } from "@/lib/task-queue";
import { updateSettings, useSettingsStore } from "@/store/settings-store";
import { createFakeGoogleServices } from "@dev/fakes/google";
import { createFakeReminderService } from "@dev/fakes/reminders";
import { buildBackupMeta, buildDuty, buildNote, buildRecord } from "@tests/support/builders";
import { createTestDatabase } from "@tests/support/test-database";
import { deleteAllData } from "./delete-all-data";

async function createServices() {
  const notes = [buildNote({ body: "x".repeat(20_000) })];
  return {
    database: await createTestDatabase(buildRecord({ entries: [buildDuty()], notes })),
    files: { clearExportCache: jest.fn(async () => {}) },
    googleAuth: createFakeGoogleServices().googleAuth,
    reminders: createFakeReminderService({ isPermissionRefused: false }),
    taskQueue: createTaskQueue(),
  };
}

describe("deleteAllData", () => {
  it.each(["profile", "entryTypes", "entries", "notes"])("empties the table %s", async (table) => {
    const services = await createServices();

    await deleteAllData(services);

    expect(await services.database.getAllAsync(`SELECT * FROM ${table}`, [])).toEqual([]);
  });

  it("resets the sync configuration to that of a new database", async () => {
    const services = await createServices();
    const initialConfig = await getSyncConfig(services.database);
    await updateSyncConfig(services.database, {
      googleAccountEmail: "conscript@example.com",
      calendarId: "calendar-1",
      lastCalendarId: "calendar-1",
      isCleanupPending: true,
    });

    await deleteAllData(services);

    expect(await getSyncConfig(services.database)).toEqual(initialConfig);
  });

  it("removes the cached list of backups", async () => {
    const services = await createServices();
    await replaceBackupMeta(services.database, [buildBackupMeta()]);

    await deleteAllData(services);

    expect(await listBackupMeta(services.database)).toEqual([]);
  });

  it("leaves no free page in the database", async () => {
    const services = await createServices();

    await deleteAllData(services);

    const rows = await services.database.getAllAsync("PRAGMA freelist_count", []);
    expect(rows).toEqual([{ freelist_count: 0 }]);
  });

  it("signs out of Google", async () => {
    const services = await createServices();
    await services.googleAuth.signIn("backup");

    await deleteAllData(services);

    expect(await services.googleAuth.getAccount()).toBeNull();
  });

  it("resets the settings", async () => {
    const services = await createServices();
    await updateSettings({ theme: "dark" });

    await deleteAllData(services);

    expect(useSettingsStore.getState().theme).toBe("system");
  });

  it("erases the database even if an earlier step fails", async () => {
    const services = await createServices();
    jest.spyOn(services.googleAuth, "signOut").mockRejectedValue(new Error("keychain is locked"));

    const result = await deleteAllData(services);

    expect(result).toEqual({ isDatabaseErased: true, isComplete: false });
  });

  it("waits for the running task", async () => {
    const services = await createServices();
    const runningTask = services.taskQueue.enqueue(async () => {
      await new Promise((resolve) => setTimeout(resolve, 10));
      return findProfile(services.database);
    });

    await deleteAllData(services);

    expect(await runningTask).toMatchObject({ termDays: 270 });
  });
});
