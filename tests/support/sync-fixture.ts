import {
  createEntries,
  finalizeDeletedEntries,
  listEntries,
  markEntryDeleted,
  updateEntry,
} from "@/db/entry-repository";
import { getSyncConfig } from "@/db/sync-config-repository";
import { createTaskQueue } from "@/lib/task-queue";
import { parseBackup } from "@/services/backup/parse-backup";
import { restoreBackup } from "@/services/backup/restore-backup";
import { connectCalendar } from "@/services/calendar-sync/calendar-connection";
import { syncCalendar } from "@/services/calendar-sync/sync-calendar";
import { signInToGoogle } from "@/services/google/google-account";
import { createFakeGoogleServices } from "@dev/fakes/google";
import { buildDuty, buildRecord } from "./builders";
import { createTestDatabase } from "./test-database";

/**
 * Returns the services of a signed-in user whose calendar `personal` is connected, together with
 * that user's actions. It runs on real SQLite and the Google fakes, without the UI.
 */
export async function createSyncFixture() {
  const database = await createTestDatabase(buildRecord());
  const services = { ...createFakeGoogleServices(), database, taskQueue: createTaskQueue() };
  const { calendarClient, networkStatus } = services;

  const fixture = {
    ...services,
    queueFailure: networkStatus.queueFailure,
    runSync: (observer) => syncCalendar(services, observer),
    restoreJson: (json) => restoreBackup(services, parseBackup(json)),
    chooseCalendar: (id) =>
      connectCalendar(services, { calendar: { id, name: id }, isHistoryIncluded: false }),
    getConfig: () => getSyncConfig(database),
    getEntry: async (id) => (await listEntries(database)).find((entry) => entry.id === id),
    getEvents: (calendarId = "personal") => calendarClient.getLiveEvents(calendarId),

    /** Adds a marked duty and returns its id. */
    async addEntry(fields = {}) {
      const inputs = [buildDuty({ syncToCalendar: true, ...fields })];
      return (await createEntries(database, inputs))[0].id;
    },

    /** Adds a marked duty, syncs, and returns the stored entry. */
    async addSyncedEntry(fields = {}) {
      const id = await fixture.addEntry(fields);
      await fixture.runSync();
      return fixture.getEntry(id);
    },

    async editEntry(id, changes) {
      await updateEntry(database, id, { ...(await fixture.getEntry(id)), ...changes });
    },

    /** Deletes the entry and lets its undo expire. */
    async deleteEntry(id) {
      await markEntryDeleted(database, id);
      await finalizeDeletedEntries(database);
    },

    /** Runs `action` while the next request of the client's `method` is in flight. */
    interceptRequest(method, action) {
      const sendRequest = calendarClient[method];
      calendarClient[method] = async (...args) => {
        calendarClient[method] = sendRequest;
        await action();
        return sendRequest(...args);
      };
    },
  };

  await signInToGoogle(services, "calendar");
  await fixture.chooseCalendar("personal");
  return fixture;
}
