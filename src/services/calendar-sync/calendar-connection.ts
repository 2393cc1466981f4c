import type { SqlExecutor } from "@/db/database";
import { markDutiesAndLeavesForSync, queueMarkedEntries } from "@/db/entry-sync-repository";
import { getSyncConfig, updateSyncConfig } from "@/db/sync-config-repository";
import { DISCONNECTED_CALENDAR } from "@/domain/sync-config";
import type { RuntimeServices } from "../app-services";
import type { CalendarClient, GoogleCalendar } from "../google/calendar-client";

type Services = Pick<RuntimeServices, "database" | "calendarClient" | "taskQueue">;

export type CalendarChoice = {
  /** `null` asks for a new dedicated calendar. */
  calendar: GoogleCalendar | null;
  /** Whether to turn `syncToCalendar` on for the duties and leaves that are already logged. */
  isHistoryIncluded: boolean;
};

export const DEDICATED_CALENDAR_NAME = "Reveille";

export function findDedicatedCalendar(calendars: GoogleCalendar[]): GoogleCalendar | null {
  return calendars.find((calendar) => calendar.name === DEDICATED_CALENDAR_NAME) ?? null;
}

/** Google assigns calendar ids, so after a lost response only the name identifies the calendar. */
async function findOrCreateDedicatedCalendar(client: CalendarClient): Promise<GoogleCalendar> {
  const calendars = await client.listCalendars();
  return findDedicatedCalendar(calendars) ?? client.createCalendar(DEDICATED_CALENDAR_NAME);
}

/**
 * Queues every marked entry if the stored sync states describe a calendar other than `calendarId`.
 * Event ids are kept, so that a return to an earlier calendar updates the events that it still has.
 * The caller must provide a transaction.
 */
export async function bindEntriesToCalendar(sql: SqlExecutor, calendarId: string): Promise<void> {
  const { lastCalendarId } = await getSyncConfig(sql);
  if (lastCalendarId !== calendarId) {
    await queueMarkedEntries(sql);
    await updateSyncConfig(sql, { lastCalendarId: calendarId });
  }
}

export function connectCalendar(services: Services, choice: CalendarChoice): Promise<void> {
  const { database, calendarClient, taskQueue } = services;

  return taskQueue.enqueue(async () => {
    const calendar = choice.calendar ?? (await findOrCreateDedicatedCalendar(calendarClient));
    await database.runTransaction(async (sql) => {
      if (choice.isHistoryIncluded) {
        await markDutiesAndLeavesForSync(sql);
      }
      await bindEntriesToCalendar(sql, calendar.id);
      await updateSyncConfig(sql, {
        calendarId: calendar.id,
        calendarName: calendar.name,
        autoSync: true,
        isCleanupPending: true,
        lastSyncAt: null,
        lastError: null,
      });
    });
  });
}

/** Does not wait in the task queue, so that a running sync stops after its current request. */
export function disconnectCalendar(sql: SqlExecutor): Promise<void> {
  return updateSyncConfig(sql, DISCONNECTED_CALENDAR);
}
