import { createSyncFixture } from "@tests/support/sync-fixture";

let fixture;

beforeEach(async () => {
  fixture = await createSyncFixture();
});

afterEach(() => jest.useRealTimers());

describe("while an insert is in flight", () => {
  it("an edit leaves the entry pending, even with an unchanged updatedAt", async () => {
    jest.useFakeTimers();
    const id = await fixture.addEntry();
    fixture.interceptRequest("insertEvent", () => fixture.editEntry(id, { note: "Depot" }));

    await fixture.runSync();

    expect(await fixture.getEntry(id)).toMatchObject({ syncState: "pending" });
  });

  it("a deletion removes the event in the next sync", async () => {
    const id = await fixture.addEntry();
    fixture.interceptRequest("insertEvent", () => fixture.deleteEntry(id));
    await fixture.runSync();

    await fixture.runSync();

    expect(fixture.getEvents()).toEqual([]);
  });

  it("turning the switch off removes the event in the next sync", async () => {
    const id = await fixture.addEntry();
    fixture.interceptRequest("insertEvent", () => fixture.editEntry(id, { syncToCalendar: false }));
    await fixture.runSync();

    await fixture.runSync();

    expect(fixture.getEvents()).toEqual([]);
  });

  it("unmarking a later entry of the queue keeps it from being sent", async () => {
    await fixture.addEntry({ note: "Depot" });
    const id = await fixture.addEntry({ note: "Private" });
    fixture.interceptRequest("insertEvent", () => fixture.editEntry(id, { syncToCalendar: false }));

    await fixture.runSync();

    expect(fixture.getEvents()).toMatchObject([{ description: "Depot" }]);
  });
});

describe("while an update is in flight", () => {
  it.each(["cancelEvent", "purgeEvent"])(
    "%s in Google leaves the entry pending",
    async (method) => {
      const { id, calendarEventId } = await fixture.addSyncedEntry();
      await fixture.editEntry(id, { note: "Depot" });
      fixture.interceptRequest("updateEvent", () =>
        fixture.calendarClient[method]("personal", calendarEventId),
      );

      await fixture.runSync();

      expect(await fixture.getEntry(id)).toMatchObject({ syncState: "pending" });
      expect(await fixture.getConfig()).toMatchObject({ lastError: null });
    },
  );
});

describe("while a delete is in flight", () => {
  it("turning the switch on again recreates the event in the next sync", async () => {
    const { id } = await fixture.addSyncedEntry();
    await fixture.editEntry(id, { syncToCalendar: false });
    fixture.interceptRequest("deleteEvent", () => fixture.editEntry(id, { syncToCalendar: true }));
    await fixture.runSync();

    await fixture.runSync();

    expect(fixture.getEvents()).toHaveLength(1);
  });
});
