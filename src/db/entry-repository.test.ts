import { BUILT_IN_ENTRY_TYPES } from "@/domain/entry-type";
import { buildDuty, buildEntryType, buildLeave, buildRecord } from "@tests/support/builders";
import { createTestDatabase } from "@tests/support/test-database";
import {
  createEntries,
  finalizeDeletedEntries,
  insertEntries,
  listEntries,
  markEntryDeleted,
  undoEntryDeletion,
  updateEntry,
} from "./entry-repository";

function createDatabaseWithEntries(...entries) {
  return createTestDatabase(buildRecord({ entries }));
}

describe("listEntries", () => {
  it("returns every field as it was stored", async () => {
    const duty = buildDuty({ startTime: "22:00", durationMinutes: 480, syncToCalendar: true });
    const database = await createDatabaseWithEntries(duty);

    expect(await listEntries(database)).toEqual([duty]);
  });

  it.each(["'); DROP TABLE entries; --", "00123", "Σκοπιά 🫡\nπύλη"])(
    "returns the note %j unchanged",
    async (note) => {
      const database = await createDatabaseWithEntries(buildDuty({ note }));

      expect(await listEntries(database)).toMatchObject([{ note }]);
    },
  );

  it("orders by date and time, newest first", async () => {
    const database = await createDatabaseWithEntries(
      buildDuty({ id: "night", startDate: "2027-01-09", startTime: "02:00" }),
      buildDuty({ id: "previous", startDate: "2027-01-08", startTime: "23:00" }),
      buildDuty({ id: "afternoon", startDate: "2027-01-09", startTime: "14:00" }),
    );

    const entries = await listEntries(database);

    expect(entries.map((entry) => entry.id)).toEqual(["afternoon", "night", "previous"]);
  });
});

describe("insertEntries", () => {
  it.each([
    ["an unknown type", buildDuty({ type: "missing" })],
    ["a type of another kind", buildDuty({ type: "leave-regular" })],
    ["an endDate before startDate", buildLeave({ endDate: "2027-01-01" })],
    ["a malformed startDate", buildDuty({ startDate: "5/1/2027" })],
    ["a malformed startTime", buildDuty({ startTime: "2:00" })],
    ["a leave with extendsTerm", buildLeave({ extendsTerm: true })],
    ["durationMinutes without startTime", buildDuty({ durationMinutes: 60 })],
  ])("rejects %s", async (_, entry) => {
    const database = await createDatabaseWithEntries();

    await expect(insertEntries(database, [entry])).rejects.toThrow(/constraint failed/);
  });
});

describe("createEntries", () => {
  it.each([
    [true, "pending"],
    [false, "none"],
  ])("stores syncToCalendar %s with syncState %s", async (syncToCalendar, syncState) => {
    const database = await createDatabaseWithEntries();

    await createEntries(database, [buildDuty({ syncToCalendar })]);

    expect(await listEntries(database)).toMatchObject([{ syncState }]);
  });
});

describe("updateEntry", () => {
  it.each([
    { syncToCalendar: true, calendarEventId: null, expected: "pending" },
    { syncToCalendar: false, calendarEventId: "event1", expected: "pending" },
    { syncToCalendar: false, calendarEventId: null, expected: "none" },
  ])(
    "sets syncState $expected for syncToCalendar $syncToCalendar and event $calendarEventId",
    async ({ syncToCalendar, calendarEventId, expected }) => {
      const duty = buildDuty({ calendarEventId, syncState: "synced" });
      const database = await createDatabaseWithEntries(duty);

      const updated = await updateEntry(database, duty.id, { ...duty, syncToCalendar });

      expect(updated.syncState).toBe(expected);
    },
  );
});

describe("deletion", () => {
  it("omits a deleted entry from the list", async () => {
    const database = await createDatabaseWithEntries(buildDuty({ id: "first" }));

    await markEntryDeleted(database, "first");

    expect(await listEntries(database)).toEqual([]);
  });

  it("can be undone after a repeated delete", async () => {
    const duty = buildDuty({ note: "North gate" });
    const database = await createDatabaseWithEntries(duty);
    await markEntryDeleted(database, duty.id);
    await markEntryDeleted(database, duty.id);

    await undoEntryDeletion(database, duty.id);

    expect(await listEntries(database)).toEqual([duty]);
  });

  it("becomes permanent when another entry is deleted", async () => {
    const database = await createDatabaseWithEntries(
      buildDuty({ id: "first" }),
      buildDuty({ id: "second" }),
    );
    await markEntryDeleted(database, "first");

    await markEntryDeleted(database, "second");

    expect(await database.getAllAsync("SELECT id FROM entries", [])).toEqual([{ id: "second" }]);
  });

  it("leaves a tombstone without user text for an entry that has an event", async () => {
    const customType = buildEntryType();
    const duty = buildDuty({ type: customType.id, note: "North gate", calendarEventId: "event1" });
    const database = await createTestDatabase(
      buildRecord({ entryTypes: [...BUILT_IN_ENTRY_TYPES, customType], entries: [duty] }),
    );
    await markEntryDeleted(database, duty.id);

    await finalizeDeletedEntries(database);

    expect(await database.getAllAsync("SELECT * FROM entries", [])).toMatchObject([
      { note: "", type: "duty-guard", calendarEventId: "event1", syncState: "pending" },
    ]);
  });
});
