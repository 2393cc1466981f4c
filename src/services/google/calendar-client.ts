import type { IsoDate } from "@/domain/dates";

export type GoogleCalendar = { id: string; name: string };

/** `dateTime` is RFC 3339 with an offset, and `timeZone` an IANA name. */
export type EventTime = { date: IsoDate } | { dateTime: string; timeZone: string };

export type CalendarEvent = {
  /** Client-generated; must match `[a-v0-9]{5,1024}`. */
  id: string;
  summary: string;
  /** HTML. */
  description: string;
  start: EventTime;
  /** Exclusive. */
  end: EventTime;
  /** Stored as a private extended property. */
  profileId: string;
};

export type ListedEvent = {
  id: string;
  isCancelled: boolean;
  /** `null` for an event that this app did not create, and possibly for a cancelled one. */
  profileId: string | null;
};

/** Every method rejects with a `GoogleError`. Each list method returns all pages. */
export type CalendarClient = {
  /** Returns the calendars that the user owns. */
  listCalendars(): Promise<GoogleCalendar[]>;
  createCalendar(name: string): Promise<GoogleCalendar>;
  /** Includes cancelled events. */
  listEvents(calendarId: string): Promise<ListedEvent[]>;
  insertEvent(calendarId: string, event: CalendarEvent): Promise<void>;
  updateEvent(calendarId: string, event: CalendarEvent): Promise<void>;
  deleteEvent(calendarId: string, eventId: string): Promise<void>;
};
