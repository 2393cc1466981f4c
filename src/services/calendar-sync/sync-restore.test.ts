import { buildProfile } from "@tests/support/builders";
import { createSyncFixture } from "@tests/support/sync-fixture";
import { createBackupJson } from "../backup/create-backup";

let fixture;

beforeEach(async () => {
  fixture = await createSyncFixture();
});

function insertUnreferencedEvent(profileId) {
  return fixture.calendarClient.insertEvent("personal", { id: "unreferenced", profileId });
}

describe("the sync after a restore", () => {
  it("leaves one event after add, back up, sync, restore", async () => {
    const id = await fixture.addEntry();
    const json = await createBackupJson(fixture.database);
    await fixture.runSync();
    await fixture.restoreJson(json);

    await fixture.runSync();

    const { calendarEventId } = await fixture.getEntry(id);
    expect(fixture.getEvents()).toMatchObject([{ id: calendarEventId }]);
  });

  it("leaves no event after back up, add, sync, restore", async () => {
    const json = await createBackupJson(fixture.database);
    await fixture.addSyncedEntry();
    await fixture.restoreJson(json);

    await fixture.runSync();

    expect(fixture.getEvents()).toEqual([]);
  });

  it("reverts an event that was edited after the backup", async () => {
    const { id } = await fixture.addSyncedEntry({ note: "North gate" });
    const json = await createBackupJson(fixture.database);
    await fixture.editEntry(id, { note: "Depot" });
    await fixture.runSync();
    await fixture.restoreJson(json);

    await fixture.runSync();

    expect(fixture.getEvents()).toMatchObject([{ description: "North gate" }]);
  });

  it("recreates the event of an entry that was deleted after the backup", async () => {
    const { id } = await fixture.addSyncedEntry({ note: "North gate" });
    const json = await createBackupJson(fixture.database);
    await fixture.deleteEntry(id);
    await fixture.runSync();
    await fixture.restoreJson(json);

    await fixture.runSync();

    expect(fixture.getEvents()).toMatchObject([{ description: "North gate" }]);
  });

  it("does not keep later entries out of the backup's calendar", async () => {
    const json = await createBackupJson(fixture.database);
    await fixture.chooseCalendar("family");
    await fixture.restoreJson(json);
    await fixture.addSyncedEntry();

    await fixture.chooseCalendar("personal");
    await fixture.runSync();

    expect(fixture.getEvents("personal")).toHaveLength(1);
  });
});

describe("cleanup", () => {
  it.each(["timeout", "forbidden", "offline"])("is retried after %s", async (code) => {
    await insertUnreferencedEvent(buildProfile().id);
    fixture.queueFailure({ method: "deleteEvent", code });
    await fixture.runSync();

    await fixture.runSync();

    expect(fixture.getEvents()).toEqual([]);
  });

  it.each([null, "another-profile"])("keeps an event with the profileId %s", async (profileId) => {
    await insertUnreferencedEvent(profileId);

    await fixture.runSync();

    expect(fixture.getEvents()).toMatchObject([{ id: "unreferenced" }]);
  });

  it("runs only after a restore or a choice of calendar", async () => {
    await fixture.runSync();
    await insertUnreferencedEvent(buildProfile().id);

    await fixture.runSync();

    expect(fixture.getEvents()).toMatchObject([{ id: "unreferenced" }]);
  });
});
