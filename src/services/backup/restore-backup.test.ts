import { listEntries } from "@/db/entry-repository";
import { getServiceRecord } from "@/db/service-record-repository";
import { getSyncConfig, updateSyncConfig } from "@/db/sync-config-repository";
import { BUILT_IN_ENTRY_TYPES } from "@/domain/entry-type";
import { createTaskQueue } from "@/lib/task-queue";
import { buildBackupJson, restoreJson, VERSION_1_JSON } from "@tests/support/backup";
import {
  buildDuty,
  buildEntryType,
  buildLeave,
  buildNote,
  buildPenalty,
  buildProfile,
  buildRecord,
} from "@tests/support/builders";
import { createTestDatabase, openTestConnection } from "@tests/support/test-database";
import { createBackupJson } from "./create-backup";

const OLD_RECORD = buildRecord({ entries: [buildDuty({ id: "old" })], notes: [buildNote()] });

/** Makes every statement that contains `sqlText` fail. */
function injectStatementFailure(connection, sqlText) {
  for (const [method, runStatement] of Object.entries(connection)) {
    connection[method] = (source, params) =>
      source.includes(sqlText)
        ? Promise.reject(new Error("disk I/O error"))
        : runStatement(source, params);
  }
}

describe("restoreBackup", () => {
  it("replaces the record with every field that was backed up", async () => {
    const leaveType = buildEntryType({
      kind: "leave",
      color: "pink",
      isDeductedFromAllowance: false,
    });
    const record = buildRecord({
      profile: buildProfile({ id: "other", branch: "air", rank: "Σμηνίτης", serviceNumber: "007" }),
      entryTypes: [...BUILT_IN_ENTRY_TYPES, leaveType],
      entries: [
        buildPenalty({ extendsTerm: true, note: "'); DROP TABLE entries; --" }),
        buildLeave({ type: leaveType.id, days: 3, syncToCalendar: true, syncState: "pending" }),
        buildDuty({ startTime: "22:00", durationMinutes: 480 }),
      ],
      notes: [buildNote({ body: ' Σκοπιά\r\n"<b>" \\ 🪖 ' })],
    });
    const json = await createBackupJson(await createTestDatabase(record));
    const database = await createTestDatabase(OLD_RECORD);

    await restoreJson(database, json);

    expect(await getServiceRecord(database)).toEqual(record);
  });

  it("restores the checked-in file of schemaVersion 1", async () => {
    const { profile, entryTypes, entries, notes } = JSON.parse(VERSION_1_JSON);
    const [syncedDuty, leave, penalty] = entries;
    const database = await createTestDatabase();

    await restoreJson(database, VERSION_1_JSON);

    expect(await getServiceRecord(database)).toMatchObject({
      profile,
      entryTypes,
      entries: [{ ...syncedDuty, syncState: "pending" }, leave, penalty],
      notes,
    });
  });

  it.each([
    "BEGIN",
    "DELETE FROM",
    "INSERT INTO profile",
    "INSERT INTO entryTypes",
    "INSERT INTO entries",
    "INSERT INTO notes",
    "UPDATE syncConfig",
    "COMMIT",
  ])("keeps the old data when %s fails", async (sqlText) => {
    const connection = openTestConnection();
    const database = await createTestDatabase(OLD_RECORD, connection);
    injectStatementFailure(connection, sqlText);

    await expect(restoreJson(database, VERSION_1_JSON)).rejects.toThrow("disk I/O error");

    expect(await getServiceRecord(database)).toEqual(OLD_RECORD);
    expect(await getSyncConfig(database)).toMatchObject({
      lastCalendarId: null,
      isCleanupPending: false,
    });
  });

  it("keeps the old data when the disk fills up between two batches of entries", async () => {
    const json = buildBackupJson({ entries: Array.from({ length: 3000 }, () => buildDuty()) });
    const database = await createTestDatabase(OLD_RECORD);
    await database.execAsync("PRAGMA max_page_count = 50");

    await expect(restoreJson(database, json)).rejects.toThrow("database or disk is full");

    expect(await getServiceRecord(database)).toEqual(OLD_RECORD);
  });

  it("waits for an earlier task in the queue", async () => {
    const database = await createTestDatabase(OLD_RECORD);
    const taskQueue = createTaskQueue();
    const earlierTask = taskQueue.enqueue(async () => {
      await new Promise(setImmediate);
      return listEntries(database);
    });

    await restoreJson(database, buildBackupJson(), taskQueue);

    expect(await earlierTask).toMatchObject([{ id: "old" }]);
  });
});

describe("the sync state after a restore", () => {
  it.each([
    ["pending", { calendarEventId: "event1", syncState: "synced" }],
    ["pending", { calendarEventId: "event1", syncState: "error" }],
    ["pending", { calendarEventId: null, syncState: "pending" }],
    ["none", { calendarEventId: null, syncState: "none" }],
  ])("is %s for an entry with %j", async (expectedState, fields) => {
    const entries = [buildDuty({ syncToCalendar: true, ...fields })];
    const database = await createTestDatabase();

    await restoreJson(database, buildBackupJson({ entries }));

    expect(await listEntries(database)).toMatchObject([{ syncState: expectedState }]);
  });

  it("requests the cleanup of events that no entry refers to", async () => {
    const database = await createTestDatabase();

    await restoreJson(database, buildBackupJson());

    expect(await getSyncConfig(database)).toMatchObject({ isCleanupPending: true });
  });

  it("preselects the backup's calendar without turning sync on", async () => {
    const database = await createTestDatabase();

    await restoreJson(database, buildBackupJson({ calendarId: "backed-up" }));

    expect(await getSyncConfig(database)).toMatchObject({
      lastCalendarId: "backed-up",
      calendarId: null,
      autoSync: false,
    });
  });

  it("keeps the connected calendar", async () => {
    const database = await createTestDatabase(OLD_RECORD);
    await updateSyncConfig(database, { calendarId: "connected", autoSync: true });

    await restoreJson(database, buildBackupJson({ calendarId: "backed-up" }));

    expect(await getSyncConfig(database)).toMatchObject({
      calendarId: "connected",
      autoSync: true,
    });
  });

  it("keeps the preselected calendar if the backup has none", async () => {
    const database = await createTestDatabase(OLD_RECORD);
    await updateSyncConfig(database, { lastCalendarId: "previous" });

    await restoreJson(database, buildBackupJson({ calendarId: null }));

    expect(await getSyncConfig(database)).toMatchObject({ lastCalendarId: "previous" });
  });
});
