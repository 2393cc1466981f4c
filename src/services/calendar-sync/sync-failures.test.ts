import { createSyncFixture } from "@tests/support/sync-fixture";
import { failNextWrite } from "@tests/support/test-database";

let fixture;

beforeEach(async () => {
  fixture = await createSyncFixture();
});

describe("a failed insert", () => {
  it.each([
    { code: "offline", syncState: "pending", lastError: "offline" },
    { code: "rateLimited", syncState: "pending", lastError: "rateLimited" },
    { code: "serverError", syncState: "pending", lastError: "serverError" },
    { code: "notGranted", syncState: "pending", lastError: "notGranted" },
    { code: "notFound", syncState: "pending", lastError: "notFound" },
    { code: "conflict", syncState: "pending", lastError: null },
    { code: "timeout", syncState: "error", lastError: "timeout" },
    { code: "forbidden", syncState: "error", lastError: "unexpected" },
    { code: "unexpected", syncState: "error", lastError: "unexpected" },
  ])(
    "with $code leaves syncState $syncState and lastError $lastError",
    async ({ code, syncState, lastError }) => {
      const id = await fixture.addEntry();
      fixture.queueFailure({ method: "insertEvent", code });

      await fixture.runSync();

      expect(await fixture.getEntry(id)).toMatchObject({ syncState });
      expect(await fixture.getConfig()).toMatchObject({ lastError });
    },
  );

  it.each([
    ["forbidden", 1],
    ["unexpected", 1],
    ["timeout", 1],
    ["serverError", 1],
    ["rateLimited", 0],
    ["notGranted", 0],
  ])("with %s is followed by %i further inserts", async (code, expected) => {
    await fixture.addEntry();
    await fixture.addEntry();
    fixture.queueFailure({ method: "insertEvent", code });

    await fixture.runSync();

    expect(fixture.getEvents()).toHaveLength(expected);
  });

  it("is retried by the next sync", async () => {
    const id = await fixture.addEntry();
    fixture.queueFailure({ method: "insertEvent", code: "forbidden" });
    await fixture.runSync();

    await fixture.runSync();

    expect(await fixture.getEntry(id)).toMatchObject({ syncState: "synced" });
    expect(await fixture.getConfig()).toMatchObject({ lastError: null });
  });
});

describe("a timeout", () => {
  async function addEntryWithTimeout({ isAfterWrite }) {
    fixture.queueFailure({ method: "insertEvent", code: "timeout", isAfterWrite });
    return fixture.addEntry();
  }

  it("after the write, followed by an edit, ends with one edited event", async () => {
    const id = await addEntryWithTimeout({ isAfterWrite: true });
    await fixture.runSync();
    await fixture.editEntry(id, { note: "Depot" });

    await fixture.runSync();

    expect(fixture.getEvents()).toMatchObject([{ description: "Depot" }]);
  });

  it("after the write, followed by a deletion, ends with no event", async () => {
    const id = await addEntryWithTimeout({ isAfterWrite: true });
    await fixture.runSync();
    await fixture.deleteEntry(id);

    await fixture.runSync();

    expect(fixture.getEvents()).toEqual([]);
  });

  it("before the write ends with one event under the id that was stored first", async () => {
    const id = await addEntryWithTimeout({ isAfterWrite: false });
    await fixture.runSync();
    const { calendarEventId } = await fixture.getEntry(id);

    await fixture.runSync();

    expect(fixture.getEvents()).toMatchObject([{ id: calendarEventId }]);
  });

  it("ends the sync when it is the third", async () => {
    await addEntryWithTimeout({ isAfterWrite: false });
    await addEntryWithTimeout({ isAfterWrite: false });
    await addEntryWithTimeout({ isAfterWrite: false });
    const fourthId = await fixture.addEntry();

    await fixture.runSync();

    expect(await fixture.getEntry(fourthId)).toMatchObject({ syncState: "pending" });
  });
});

describe("a failed listing", () => {
  it("keeps the queue when the calendar is gone", async () => {
    const id = await fixture.addEntry();
    fixture.calendarClient.removeCalendar("personal");

    await fixture.runSync();

    expect(await fixture.getEntry(id)).toMatchObject({ syncState: "pending" });
    expect(await fixture.getConfig()).toMatchObject({ lastError: "notFound", lastSyncAt: null });
  });

  it.each(["notFound", "forbidden", "timeout"])("with %s changes no synced entry", async (code) => {
    const entry = await fixture.addSyncedEntry();
    fixture.queueFailure({ method: "listEvents", code });

    await fixture.runSync();

    expect(await fixture.getEntry(entry.id)).toEqual(entry);
  });
});

describe("a failed database write", () => {
  it("prevents the insert of an event whose id is not stored", async () => {
    await fixture.runSync();
    await fixture.addEntry();
    failNextWrite(fixture.database);

    await fixture.runSync();

    expect(fixture.getEvents()).toEqual([]);
    expect(await fixture.getConfig()).toMatchObject({ lastError: "unexpected" });
  });
});
