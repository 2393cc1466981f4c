import { markEntryDeleted, undoEntryDeletion } from "@/db/entry-repository";
import { countTombstones } from "@/db/entry-sync-repository";
import { createSyncFixture } from "@tests/support/sync-fixture";

let fixture;

beforeEach(async () => {
  fixture = await createSyncFixture();
});

describe("syncCalendar", () => {
  it("creates the event of a marked entry under the stored id", async () => {
    const entry = await fixture.addSyncedEntry();

    expect(entry.syncState).toBe("synced");
    expect(fixture.getEvents()).toMatchObject([{ id: entry.calendarEventId }]);
  });

  it("sends nothing about an unmarked entry", async () => {
    await fixture.addEntry({ syncToCalendar: false });

    await fixture.runSync();

    expect(fixture.getEvents()).toEqual([]);
  });

  it("updates the event of an edited entry", async () => {
    const { id, calendarEventId } = await fixture.addSyncedEntry();
    await fixture.editEntry(id, { note: "Depot" });

    await fixture.runSync();

    expect(fixture.getEvents()).toMatchObject([{ id: calendarEventId, description: "Depot" }]);
  });

  it("affects no entry when nothing has changed", async () => {
    await fixture.addSyncedEntry();
    const onEntriesAffected = jest.fn();

    await fixture.runSync({ onEntriesAffected });

    expect(onEntriesAffected).toHaveBeenCalledWith([]);
  });

  it("creates one event when two syncs start together", async () => {
    await fixture.addEntry();

    await Promise.all([fixture.runSync(), fixture.runSync()]);

    expect(fixture.getEvents()).toHaveLength(1);
  });
});

describe("removing events", () => {
  it("deletes the event when the entry's switch is turned off", async () => {
    const { id } = await fixture.addSyncedEntry();
    await fixture.editEntry(id, { syncToCalendar: false });

    await fixture.runSync();

    expect(fixture.getEvents()).toEqual([]);
    expect(await fixture.getEntry(id)).toMatchObject({ calendarEventId: null, syncState: "none" });
  });

  it("deletes the event of a deleted entry, and then its tombstone", async () => {
    const { id } = await fixture.addSyncedEntry();
    await fixture.deleteEntry(id);

    await fixture.runSync();

    expect(fixture.getEvents()).toEqual([]);
    expect(await countTombstones(fixture.database)).toBe(0);
  });

  it("keeps the event while the deletion can be undone", async () => {
    const entry = await fixture.addSyncedEntry();
    await markEntryDeleted(fixture.database, entry.id);

    await fixture.runSync();

    expect(fixture.getEvents()).toHaveLength(1);
    expect(await undoEntryDeletion(fixture.database, entry.id)).toEqual(entry);
  });

  it.each(["notFound", "gone"])("takes %s on delete as success", async (code) => {
    const { id } = await fixture.addSyncedEntry();
    await fixture.deleteEntry(id);
    fixture.queueFailure({ method: "deleteEvent", code });

    await fixture.runSync();

    expect(await countTombstones(fixture.database)).toBe(0);
  });

  it("retries a delete that timed out", async () => {
    const { id } = await fixture.addSyncedEntry();
    await fixture.deleteEntry(id);
    fixture.queueFailure({ method: "deleteEvent", code: "timeout" });
    await fixture.runSync();

    await fixture.runSync();

    expect(fixture.getEvents()).toEqual([]);
  });
});

describe.each(["cancelEvent", "purgeEvent"])("after %s in Google", (method) => {
  let entry;

  beforeEach(async () => {
    entry = await fixture.addSyncedEntry();
    fixture.calendarClient[method]("personal", entry.calendarEventId);
  });

  it("clears the entry's event id", async () => {
    await fixture.runSync();

    expect(await fixture.getEntry(entry.id)).toMatchObject({ calendarEventId: null });
  });

  it("does not recreate the event", async () => {
    await fixture.runSync();
    await fixture.runSync();

    expect(fixture.getEvents()).toEqual([]);
  });

  it("recreates the event after an edit", async () => {
    await fixture.runSync();
    await fixture.editEntry(entry.id, { note: "Depot" });

    await fixture.runSync();

    expect(fixture.getEvents()).toMatchObject([{ description: "Depot" }]);
  });

  it("lets a pending edit win", async () => {
    await fixture.editEntry(entry.id, { note: "Depot" });

    await fixture.runSync();

    expect(fixture.getEvents()).toMatchObject([{ description: "Depot" }]);
  });
});
