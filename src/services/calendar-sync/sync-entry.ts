import { randomUUID } from "expo-crypto";
import type { Database, SqlExecutor } from "@/db/database";
import {
  assignEventId,
  completeEventDeletion,
  findQueuedEntry,
  setSyncState,
} from "@/db/entry-sync-repository";
import { listEntryTypes } from "@/db/entry-type-repository";
import type { SyncState } from "@/domain/entry";
import type { CalendarClient, CalendarEvent, ListedEvent } from "../google/calendar-client";
import { getGoogleErrorCode } from "../google/google-error";
import { getEventContent, toCalendarEvent, type EventContent } from "./event-content";
import { isEventRejection, isMissingResource } from "./sync-errors";

export type SyncContext = {
  database: Database;
  calendarClient: CalendarClient;
  calendarId: string;
  profileId: string;
  /** The calendar's events at the start of this sync, by id. */
  listedEvents: Map<string, ListedEvent>;
};

type QueuedChange = {
  entryId: string;
  eventId: string | null;
  /** `null` if the event must be deleted. */
  content: EventContent | null;
};

async function findQueuedChange(sql: SqlExecutor, entryId: string): Promise<QueuedChange | null> {
  const entry = await findQueuedEntry(sql, entryId);
  if (!entry) {
    return null;
  }
  const content = entry.syncToCalendar ? getEventContent(entry, await listEntryTypes(sql)) : null;
  return { entryId, eventId: entry.calendarEventId, content };
}

/** Stores `state`, unless the entry's content has changed since `change` was read. */
function settleChange(database: Database, change: QueuedChange, state: SyncState): Promise<void> {
  return database.runTransaction(async (sql) => {
    const latestChange = await findQueuedChange(sql, change.entryId);
    if (latestChange && JSON.stringify(latestChange.content) === JSON.stringify(change.content)) {
      await setSyncState(sql, change.entryId, state);
    }
  });
}

/** Hexadecimal digits are a subset of the base32hex alphabet that Calendar v3 requires. */
function createEventId(): string {
  return randomUUID().replace(/-/g, "");
}

/** Returns `pending` if the event has disappeared since it was listed. */
async function updateEvent(context: SyncContext, event: CalendarEvent): Promise<SyncState> {
  try {
    await context.calendarClient.updateEvent(context.calendarId, event);
    return "synced";
  } catch (error) {
    if (isMissingResource(getGoogleErrorCode(error))) {
      return "pending";
    }
    throw error;
  }
}

/** Returns `pending` if an earlier insert of `event.id` has taken effect since the listing. */
async function insertEvent(context: SyncContext, event: CalendarEvent): Promise<SyncState> {
  try {
    await context.calendarClient.insertEvent(context.calendarId, event);
    return "synced";
  } catch (error) {
    if (getGoogleErrorCode(error) === "conflict") {
      return "pending";
    }
    throw error;
  }
}

/** Also succeeds if the event is already deleted or was never created. */
export async function deleteEvent(context: SyncContext, eventId: string): Promise<void> {
  try {
    await context.calendarClient.deleteEvent(context.calendarId, eventId);
  } catch (error) {
    if (!isMissingResource(getGoogleErrorCode(error))) {
      throw error;
    }
  }
}

async function sendChange(context: SyncContext, change: QueuedChange): Promise<void> {
  const { database, profileId, listedEvents } = context;
  const { entryId, eventId, content } = change;

  if (content === null) {
    if (eventId !== null) {
      await deleteEvent(context, eventId);
    }
    return completeEventDeletion(database, entryId);
  }

  // Google never releases the id of a cancelled event.
  const id = eventId === null || listedEvents.get(eventId)?.isCancelled ? createEventId() : eventId;
  // The id is stored first, so that the retry after a lost response finds the event.
  if (await assignEventId(database, entryId, id)) {
    const writeEvent = listedEvents.has(id) ? updateEvent : insertEvent;
    const state = await writeEvent(context, toCalendarEvent(content, { id, profileId }));
    await settleChange(database, change, state);
  }
}

/** Creates, updates or deletes the event of one queued entry. After a failure it stays queued. */
export async function syncEntry(context: SyncContext, entryId: string): Promise<void> {
  const change = await findQueuedChange(context.database, entryId);
  if (!change) {
    return;
  }
  try {
    await sendChange(context, change);
  } catch (error) {
    const code = getGoogleErrorCode(error);
    const isEntryError = code === "timeout" || isEventRejection(code);
    await settleChange(context.database, change, isEntryError ? "error" : "pending");
    throw error;
  }
}
