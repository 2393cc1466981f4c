import { markEntryDeleted } from "@/db/entry-repository";
import { updateSyncConfig } from "@/db/sync-config-repository";
import { buildDuty, buildNote, buildRecord } from "@tests/support/builders";
import { createTestDatabase } from "@tests/support/test-database";
import { createBackupJson } from "./create-backup";

async function createBackup(database) {
  return JSON.parse(await createBackupJson(database));
}

describe("createBackupJson", () => {
  it("writes the format first, and no account data", async () => {
    const backup = await createBackup(await createTestDatabase(buildRecord()));

    expect(Object.keys(backup)).toEqual([
      "format",
      "schemaVersion",
      "createdAt",
      "calendarId",
      "settings",
      "profile",
      "entryTypes",
      "entries",
      "notes",
    ]);
  });

  it("leaves out a deleted entry", async () => {
    const entries = [buildDuty({ id: "live" }), buildDuty({ id: "deleted" })];
    const database = await createTestDatabase(buildRecord({ entries }));
    await markEntryDeleted(database, "deleted");

    const backup = await createBackup(database);

    expect(backup.entries).toMatchObject([{ id: "live" }]);
  });

  it.each([
    ["connected", { calendarId: "connected", lastCalendarId: "previous" }],
    ["previous", { calendarId: null, lastCalendarId: "previous" }],
    [null, { calendarId: null, lastCalendarId: null }],
  ])("stores the calendar id %s for the configuration %j", async (expectedId, syncConfig) => {
    const database = await createTestDatabase(buildRecord());
    await updateSyncConfig(database, syncConfig);

    const backup = await createBackup(database);

    expect(backup.calendarId).toBe(expectedId);
  });

  it("rejects a record of 10,000,000 two-byte characters as too large", async () => {
    const notes = Array.from({ length: 500 }, () => buildNote({ body: "α".repeat(20_000) }));
    const database = await createTestDatabase(buildRecord({ notes }));

    await expect(createBackupJson(database)).rejects.toMatchObject({ code: "tooLarge" });
  });
});
