import { randomUUID } from "expo-crypto";
import type {
  CalendarClient,
  CalendarEvent,
  GoogleCalendar,
} from "@/services/google/calendar-client";
import { GoogleError } from "@/services/google/google-error";
import type { FakeGoogleAuth } from "./google-auth";
import type { FakeNetwork } from "./network";

/** The added methods act as the user or Google would, without a request from the app. */
export type FakeCalendarClient = CalendarClient & {
  getLiveEvents(calendarId: string): CalendarEvent[];
  cancelEvent(calendarId: string, eventId: string): void;
  /** Removes the event from the listing, as Google does some time after its cancellation. */
  purgeEvent(calendarId: string, eventId: string): void;
  removeCalendar(calendarId: string): void;
};

/** `events` is keyed by id. A cancelled event is `null`: Google keeps only its id. */
type FakeCalendar = GoogleCalendar & { events: Record<string, CalendarEvent | null> };

export type FakeCalendarState = { calendars: FakeCalendar[] };

const EVENT_ID_PATTERN = /^[a-v0-9]{5,1024}$/;

export function createFakeCalendarState(): FakeCalendarState {
  return {
    calendars: [
      { id: "personal", name: "Personal", events: {} },
      { id: "family", name: "Family", events: {} },
    ],
  };
}

export function createFakeCalendarClient(
  network: FakeNetwork,
  auth: FakeGoogleAuth,
  state: FakeCalendarState,
): FakeCalendarClient {
  function sendRequest<Result>(method: string, handleRequest: () => Result): Promise<Result> {
    return network.sendRequest(method, () => {
      auth.assertAccess("calendar");
      return handleRequest();
    });
  }

  function getEvents(calendarId: string): FakeCalendar["events"] {
    const calendar = state.calendars.find((candidate) => candidate.id === calendarId);
    if (!calendar) {
      throw new GoogleError("notFound", `Status 404: no calendar has the id ${calendarId}`);
    }
    return calendar.events;
  }

  function replaceLiveEvent(calendarId: string, id: string, event: CalendarEvent | null): void {
    const events = getEvents(calendarId);
    if (events[id] === undefined) {
      throw new GoogleError("notFound", `Status 404: no event has the id ${id}`);
    }
    if (events[id] === null) {
      throw new GoogleError("gone", `Status 410: the event ${id} is cancelled`);
    }
    events[id] = event;
  }

  function cancelEvent(calendarId: string, eventId: string): void {
    replaceLiveEvent(calendarId, eventId, null);
  }

  return {
    listCalendars: () =>
      sendRequest("listCalendars", () => state.calendars.map(({ id, name }) => ({ id, name }))),

    createCalendar: (name) =>
      sendRequest("createCalendar", () => {
        const calendar = { id: randomUUID(), name };
        state.calendars.push({ ...calendar, events: {} });
        return calendar;
      }),

    listEvents: (calendarId) =>
      sendRequest("listEvents", () =>
        Object.entries(getEvents(calendarId)).map(([id, event]) => ({
          id,
          isCancelled: event === null,
          profileId: event?.profileId ?? null,
        })),
      ),

    insertEvent: (calendarId, event) =>
      sendRequest("insertEvent", () => {
        const events = getEvents(calendarId);
        if (!EVENT_ID_PATTERN.test(event.id)) {
          throw new GoogleError("unexpected", `Status 400: the event id ${event.id} is invalid`);
        }
        if (events[event.id] !== undefined) {
          throw new GoogleError("conflict", `Status 409: the event id ${event.id} is in use`);
        }
        events[event.id] = event;
      }),

    updateEvent: (calendarId, event) =>
      sendRequest("updateEvent", () => replaceLiveEvent(calendarId, event.id, event)),

    deleteEvent: (calendarId, eventId) =>
      sendRequest("deleteEvent", () => cancelEvent(calendarId, eventId)),

    getLiveEvents: (calendarId) =>
      Object.values(getEvents(calendarId)).filter((event) => event !== null),

    cancelEvent,

    purgeEvent(calendarId, eventId) {
      delete getEvents(calendarId)[eventId];
    },

    removeCalendar(calendarId) {
      state.calendars = state.calendars.filter((calendar) => calendar.id !== calendarId);
    },
  };
}
