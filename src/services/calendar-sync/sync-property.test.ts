import * as fc from "fast-check";
import {
  finalizeDeletedEntries,
  listEntries,
  markEntryDeleted,
  undoEntryDeletion,
} from "@/db/entry-repository";
import { BUILT_IN_ENTRY_TYPES } from "@/domain/entry-type";
import { buildDuty, buildLeave, buildPenalty, buildProfile } from "@tests/support/builders";
import { createSyncFixture } from "@tests/support/sync-fixture";
import { createBackupJson } from "../backup/create-backup";
import { getEventContent, toCalendarEvent } from "./event-content";

const FOREIGN_EVENT = { id: "dentist", profileId: null };
const WRITE_METHODS = ["insertEvent", "updateEvent", "deleteEvent"];
const FAILURE_CODES = [
  "timeout",
  "offline",
  "rateLimited",
  "serverError",
  "forbidden",
  "notGranted",
];

/** Returns an action that runs `action` on the live entry at `index`, if there is any. */
function createEntryAction(action) {
  return async (fixture, command) => {
    const entries = await fixture.database.getAllAsync(
      "SELECT id, syncToCalendar FROM entries WHERE deleted = 0 ORDER BY rowid DESC",
      [],
    );
    if (entries.length > 0) {
      await action(fixture, entries[command.index % entries.length], command);
    }
  };
}

const ACTIONS = {
  add: (fixture, { buildEntry, note, syncToCalendar }) =>
    fixture.addEntry(buildEntry({ note, syncToCalendar })),
  edit: createEntryAction((fixture, { id }, { note, startDate }) =>
    fixture.editEntry(id, { note, startDate }),
  ),
  switch: createEntryAction((fixture, { id, syncToCalendar }) =>
    fixture.editEntry(id, { syncToCalendar: !syncToCalendar }),
  ),
  delete: createEntryAction(({ database }, { id }) => markEntryDeleted(database, id)),
  async undo({ database }) {
    const [row] = await database.getAllAsync("SELECT id FROM entries WHERE canUndoDelete", []);
    return row && undoEntryDeletion(database, row.id);
  },
  expireUndo: ({ database }) => finalizeDeletedEntries(database),
  backUp: async ({ database, backups }) => backups.push(await createBackupJson(database)),
  restore: ({ restoreJson, backups }, { index }) => restoreJson(backups[index % backups.length]),
  chooseCalendar: (fixture, { calendarId }) => fixture.chooseCalendar(calendarId),
  fail: (fixture, failure) => fixture.queueFailure(failure),
  syncWithInterleaving(fixture, { command }) {
    for (const method of WRITE_METHODS) {
      fixture.interceptRequest(method, () => runCommand(fixture, command));
    }
    return fixture.runSync();
  },
  sync: (fixture) => fixture.runSync(),
};

function runCommand(fixture, command) {
  // With distinct `createdAt` values, random ids cannot affect the order of a backup's entries.
  jest.advanceTimersByTime(1);
  return ACTIONS[command.name](fixture, command);
}

function defineCommand(name, fields = {}) {
  return fc.record({ name: fc.constant(name), ...fields });
}

const index = fc.nat(3);
const note = fc.constantFrom("", "Depot", "<b>Πύλη</b>");

const entryCommand = fc.oneof(
  {
    weight: 2,
    arbitrary: defineCommand("add", {
      buildEntry: fc.constantFrom(buildDuty, buildLeave, buildPenalty),
      note,
      syncToCalendar: fc.constantFrom(true, true, false),
    }),
  },
  defineCommand("edit", { index, note, startDate: fc.constantFrom("2027-01-05", "2027-01-09") }),
  defineCommand("switch", { index }),
  defineCommand("delete", { index }),
  defineCommand("undo"),
  defineCommand("expireUndo"),
);

const anyCommand = fc.oneof(
  { weight: 8, arbitrary: entryCommand },
  { weight: 2, arbitrary: defineCommand("sync") },
  {
    weight: 2,
    arbitrary: defineCommand("fail", {
      method: fc.constantFrom("listEvents", ...WRITE_METHODS),
      code: fc.constantFrom(...FAILURE_CODES),
      isAfterWrite: fc.boolean(),
    }),
  },
  { weight: 3, arbitrary: defineCommand("syncWithInterleaving", { command: entryCommand }) },
  defineCommand("backUp"),
  defineCommand("restore", { index }),
  defineCommand("chooseCalendar", { calendarId: fc.constantFrom("personal", "family") }),
);

/** Runs `commands`, lets the last undo expire, and runs one sync without injected failures. */
async function runSequence(commands) {
  const fixture = await createSyncFixture();
  const originalClient = { ...fixture.calendarClient };
  fixture.backups = [await createBackupJson(fixture.database)];
  await fixture.calendarClient.insertEvent("personal", FOREIGN_EVENT);
  await fixture.calendarClient.insertEvent("family", FOREIGN_EVENT);

  for (const command of commands) {
    await runCommand(fixture, command);
  }

  Object.assign(fixture.calendarClient, originalClient);
  fixture.networkStatus.clearFailures();
  await finalizeDeletedEntries(fixture.database);
  await fixture.runSync();
  return fixture;
}

function toExpectedEvent(entry) {
  const identity = { id: entry.calendarEventId, profileId: buildProfile().id };
  return toCalendarEvent(getEventContent(entry, BUILT_IN_ENTRY_TYPES), identity);
}

it("gives each marked entry exactly one matching event, and leaves no orphaned event", async () => {
  jest.useFakeTimers();
  const sequence = fc.array(anyCommand, { maxLength: 60, size: "max" });

  const property = fc.asyncProperty(sequence, async (commands) => {
    const fixture = await runSequence(commands);

    const { calendarId } = await fixture.getConfig();
    const entries = await listEntries(fixture.database);
    const expectedEvents = entries.filter((entry) => entry.syncToCalendar).map(toExpectedEvent);
    expect(new Set(fixture.getEvents(calendarId))).toEqual(
      new Set([FOREIGN_EVENT, ...expectedEvents]),
    );
  });

  await fc.assert(property, { seed: 20270108, numRuns: 200 });
});
