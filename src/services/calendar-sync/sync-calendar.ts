import type { SqlExecutor } from "@/db/database";
import {
  detachMissingEvents,
  listQueuedEntryIds,
  listReferencedEventIds,
} from "@/db/entry-sync-repository";
import { findProfile } from "@/db/profile-repository";
import { getSyncConfig, updateSyncConfig } from "@/db/sync-config-repository";
import type { RuntimeServices } from "../app-services";
import type { ListedEvent } from "../google/calendar-client";
import { getGoogleErrorCode, GoogleError, type GoogleErrorCode } from "../google/google-error";
import { bindEntriesToCalendar } from "./calendar-connection";
import { deleteEvent, syncEntry, type SyncContext } from "./sync-entry";
import { isEventRejection } from "./sync-errors";

type Services = Pick<RuntimeServices, "database" | "calendarClient" | "taskQueue">;

export type SyncProgress = { completedCount: number; totalCount: number };

type SyncObserver = {
  onProgress?: (progress: SyncProgress) => void;
  /** Receives the ids of entries whose `calendarEventId` or `syncState` this sync can change. */
  onEntriesAffected?: (entryIds: string[]) => void;
};

// Each timeout blocks the task queue for 15 seconds, and an outage fails every request.
const MAX_OUTAGE_FAILURE_COUNT = 3;

async function isConnectedTo(sql: SqlExecutor, calendarId: string): Promise<boolean> {
  return (await getSyncConfig(sql)).calendarId === calendarId;
}

/**
 * Calls `sendRequest` for each of `ids` while the calendar is connected. It continues after the
 * failure of one event and returns the last such code. A failure that affects them all is thrown.
 */
async function sendRequests(
  { database, calendarId }: SyncContext,
  ids: string[],
  sendRequest: (id: string, index: number) => Promise<void>,
): Promise<GoogleErrorCode | null> {
  let errorCode: GoogleErrorCode | null = null;
  let outageFailureCount = 0;

  for (const [index, id] of ids.entries()) {
    if (!(await isConnectedTo(database, calendarId))) {
      break;
    }
    try {
      await sendRequest(id, index);
    } catch (error) {
      const code = getGoogleErrorCode(error);
      if (error instanceof GoogleError && isEventRejection(code)) {
        // As `lastError`, `forbidden` would mean that access to the whole calendar was refused.
        errorCode = "unexpected";
        continue;
      }
      outageFailureCount += 1;
      const isTransientFailure = code === "timeout" || code === "serverError";
      if (!isTransientFailure || outageFailureCount === MAX_OUTAGE_FAILURE_COUNT) {
        throw error;
      }
      errorCode = code;
    }
  }
  return errorCode;
}

/** If a cleanup is pending, deletes this profile's events that no entry refers to. */
async function deleteOrphanedEvents(
  context: SyncContext,
  liveEvents: ListedEvent[],
): Promise<GoogleErrorCode | null> {
  const { database, profileId } = context;
  if (!(await getSyncConfig(database)).isCleanupPending) {
    return null;
  }
  const referencedIds = new Set(await listReferencedEventIds(database));
  const orphanedIds = liveEvents
    .filter((event) => event.profileId === profileId && !referencedIds.has(event.id))
    .map((event) => event.id);

  const errorCode = await sendRequests(context, orphanedIds, (id) => deleteEvent(context, id));
  await updateSyncConfig(database, { isCleanupPending: errorCode !== null });
  return errorCode;
}

async function reconcileEvents(
  target: Omit<SyncContext, "listedEvents">,
  { onProgress, onEntriesAffected }: SyncObserver,
): Promise<GoogleErrorCode | null> {
  const { database, calendarClient, calendarId } = target;
  const events = await calendarClient.listEvents(calendarId);
  const context = { ...target, listedEvents: new Map(events.map((event) => [event.id, event])) };
  const liveEvents = events.filter((event) => !event.isCancelled);
  const liveEventIds = liveEvents.map((event) => event.id);

  // A restore can bring entries whose events are in another calendar.
  await database.runTransaction((sql) => bindEntriesToCalendar(sql, calendarId));
  const detachedIds = await detachMissingEvents(database, liveEventIds);
  const queuedIds = await listQueuedEntryIds(database);
  onEntriesAffected?.([...detachedIds, ...queuedIds]);

  const cleanupErrorCode = await deleteOrphanedEvents(context, liveEvents);
  const entryErrorCode = await sendRequests(context, queuedIds, (id, index) => {
    onProgress?.({ completedCount: index, totalCount: queuedIds.length });
    return syncEntry(context, id);
  });
  return entryErrorCode ?? cleanupErrorCode;
}

/**
 * Makes the connected calendar match the marked entries. The outcome is stored in `SyncConfig`, so
 * this rejects only if the database fails.
 */
export function syncCalendar(services: Services, observer: SyncObserver = {}): Promise<void> {
  const { database, calendarClient, taskQueue } = services;

  return taskQueue.enqueue(async () => {
    const { calendarId, lastSyncAt } = await getSyncConfig(database);
    const profile = await findProfile(database);
    if (calendarId === null || profile === null) {
      return;
    }

    const target = { database, calendarClient, calendarId, profileId: profile.id };
    const lastError = await reconcileEvents(target, observer).catch(getGoogleErrorCode);

    await database.runTransaction(async (sql) => {
      if (await isConnectedTo(sql, calendarId)) {
        await updateSyncConfig(sql, {
          lastError,
          lastSyncAt: lastError === null ? new Date().toISOString() : lastSyncAt,
        });
      }
    });
  });
}
