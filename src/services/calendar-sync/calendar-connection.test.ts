import { markEntryDeleted, undoEntryDeletion } from "@/db/entry-repository";
import { buildDuty, buildLeave, buildPenalty } from "@tests/support/builders";
import { createSyncFixture } from "@tests/support/sync-fixture";
import { connectCalendar, disconnectCalendar } from "./calendar-connection";

const NEW_CALENDAR = { calendar: null, isHistoryIncluded: false };

let fixture;

beforeEach(async () => {
  fixture = await createSyncFixture();
});

describe("connectCalendar", () => {
  it("creates a dedicated calendar and turns auto-sync on", async () => {
    await disconnectCalendar(fixture.database);

    await connectCalendar(fixture, NEW_CALENDAR);

    expect(await fixture.getConfig()).toMatchObject({ calendarName: "Reveille", autoSync: true });
  });

  it("creates no second calendar when it is retried after a lost response", async () => {
    fixture.queueFailure({ method: "createCalendar", code: "timeout", isAfterWrite: true });
    await expect(connectCalendar(fixture, NEW_CALENDAR)).rejects.toMatchObject({ code: "timeout" });

    await connectCalendar(fixture, NEW_CALENDAR);

    const calendars = await fixture.calendarClient.listCalendars();
    expect(calendars.map(({ name }) => name)).toEqual(["Personal", "Family", "Reveille"]);
  });

  it.each([
    ["duty", "pending", buildDuty()],
    ["leave", "pending", buildLeave()],
    ["penalty", "none", buildPenalty()],
  ])("with isHistoryIncluded gives a logged %s the state %s", async (_, syncState, entry) => {
    const id = await fixture.addEntry(entry);

    await connectCalendar(fixture, { calendar: null, isHistoryIncluded: true });

    expect(await fixture.getEntry(id)).toMatchObject({ syncState });
  });
});

describe("choosing another calendar", () => {
  it("sends every marked entry there", async () => {
    await fixture.addSyncedEntry();

    await fixture.chooseCalendar("family");
    await fixture.runSync();

    expect(fixture.getEvents("family")).toHaveLength(1);
  });

  it("leaves the events of the previous calendar", async () => {
    await fixture.addSyncedEntry();

    await fixture.chooseCalendar("family");
    await fixture.runSync();

    expect(fixture.getEvents("personal")).toHaveLength(1);
  });

  it("sends an entry whose deletion is undone afterwards", async () => {
    const { id } = await fixture.addSyncedEntry();
    await markEntryDeleted(fixture.database, id);

    await fixture.chooseCalendar("family");
    await undoEntryDeletion(fixture.database, id);
    await fixture.runSync();

    expect(fixture.getEvents("family")).toHaveLength(1);
  });

  it("and then the first one removes the events of entries deleted in between", async () => {
    const { id } = await fixture.addSyncedEntry();
    await fixture.chooseCalendar("family");
    await fixture.deleteEntry(id);
    await fixture.runSync();

    await fixture.chooseCalendar("personal");
    await fixture.runSync();

    expect(fixture.getEvents("personal")).toEqual([]);
  });
});

describe("disconnectCalendar", () => {
  it("stops a running sync after its current request", async () => {
    await fixture.addEntry();
    await fixture.addEntry();
    fixture.interceptRequest("insertEvent", () => disconnectCalendar(fixture.database));

    await fixture.runSync();

    expect(fixture.getEvents()).toHaveLength(1);
    expect(await fixture.getConfig()).toMatchObject({ calendarId: null, lastSyncAt: null });
  });
});

describe("reconnecting the same calendar", () => {
  it("keeps the one event of a synced entry", async () => {
    const { calendarEventId } = await fixture.addSyncedEntry();
    await disconnectCalendar(fixture.database);

    await fixture.chooseCalendar("personal");
    await fixture.runSync();

    expect(fixture.getEvents()).toMatchObject([{ id: calendarEventId }]);
  });

  it("does not recreate an event that was deleted in Google", async () => {
    const { calendarEventId } = await fixture.addSyncedEntry();
    await disconnectCalendar(fixture.database);
    fixture.calendarClient.cancelEvent("personal", calendarEventId);

    await fixture.chooseCalendar("personal");
    await fixture.runSync();

    expect(fixture.getEvents()).toEqual([]);
  });
});
