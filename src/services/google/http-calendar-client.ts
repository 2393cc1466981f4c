import { z } from "zod";
import type { CalendarClient, CalendarEvent, GoogleCalendar, ListedEvent } from "./calendar-client";
import { fetchPages } from "./fetch-pages";
import { parseResponse } from "./google-response";
import { JSON_HEADERS, sendRequest, type TokenProvider } from "./send-request";

const API_URL = "https://www.googleapis.com/calendar/v3";

const CALENDAR_LIST_QUERY = {
  minAccessRole: "owner",
  showHidden: "true",
  fields: "nextPageToken,items(id,summary,summaryOverride)",
};
// `fields` keeps each page small, and the text of the user's other events off the phone.
const EVENT_LIST_QUERY = {
  showDeleted: "true",
  fields: "nextPageToken,items(id,status,extendedProperties/private)",
  prettyPrint: "false",
};

const calendarSchema = z.object({
  id: z.string(),
  summary: z.string().optional(),
  summaryOverride: z.string().optional(),
});
const calendarPageSchema = z.object({
  items: z.array(calendarSchema).default([]),
  nextPageToken: z.string().optional(),
});

// Every app with access to a calendar shares its private properties, so the key names this app.
const privatePropertiesSchema = z.object({ reveilleProfileId: z.string().optional() });
const eventSchema = z.object({
  id: z.string(),
  status: z.string().optional(),
  extendedProperties: z.object({ private: privatePropertiesSchema.optional() }).optional(),
});
const eventPageSchema = z.object({
  items: z.array(eventSchema).default([]),
  nextPageToken: z.string().optional(),
});

function getEventsUrl(calendarId: string): string {
  return `${API_URL}/calendars/${encodeURIComponent(calendarId)}/events`;
}

function getEventUrl(calendarId: string, eventId: string): string {
  return `${getEventsUrl(calendarId)}/${encodeURIComponent(eventId)}`;
}

function toGoogleCalendar(calendar: z.infer<typeof calendarSchema>): GoogleCalendar {
  return { id: calendar.id, name: calendar.summaryOverride ?? calendar.summary ?? calendar.id };
}

function toListedEvent(event: z.infer<typeof eventSchema>): ListedEvent {
  return {
    id: event.id,
    isCancelled: event.status === "cancelled",
    profileId: event.extendedProperties?.private?.reveilleProfileId ?? null,
  };
}

function serializeEvent({ profileId, ...fields }: CalendarEvent): string {
  return JSON.stringify({
    ...fields,
    // An update restores an event that was deleted in Google after it was listed.
    status: "confirmed",
    extendedProperties: { private: { reveilleProfileId: profileId } },
  });
}

export function createHttpCalendarClient(getAccessToken: TokenProvider): CalendarClient {
  return {
    async listCalendars() {
      const url = `${API_URL}/users/me/calendarList`;
      const pages = await fetchPages(getAccessToken, url, CALENDAR_LIST_QUERY, calendarPageSchema);
      return pages.flatMap((page) => page.items).map(toGoogleCalendar);
    },

    async createCalendar(name) {
      const response = await sendRequest(getAccessToken, {
        method: "POST",
        url: `${API_URL}/calendars`,
        headers: JSON_HEADERS,
        body: JSON.stringify({ summary: name }),
      });
      return toGoogleCalendar(parseResponse(response, calendarSchema));
    },

    async listEvents(calendarId) {
      const url = getEventsUrl(calendarId);
      const pages = await fetchPages(getAccessToken, url, EVENT_LIST_QUERY, eventPageSchema);
      return pages.flatMap((page) => page.items).map(toListedEvent);
    },

    async insertEvent(calendarId, event) {
      await sendRequest(getAccessToken, {
        method: "POST",
        url: getEventsUrl(calendarId),
        headers: JSON_HEADERS,
        body: serializeEvent(event),
      });
    },

    async updateEvent(calendarId, event) {
      await sendRequest(getAccessToken, {
        method: "PUT",
        url: getEventUrl(calendarId, event.id),
        headers: JSON_HEADERS,
        body: serializeEvent(event),
      });
    },

    async deleteEvent(calendarId, eventId) {
      await sendRequest(getAccessToken, {
        method: "DELETE",
        url: getEventUrl(calendarId, eventId),
      });
    },
  };
}
