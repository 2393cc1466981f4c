import {
  createEmptyResponse,
  createErrorResponse,
  createJsonResponse,
  mockFetch,
} from "@tests/support/mock-fetch";
import { createHttpCalendarClient } from "./http-calendar-client";

const API_URL = "https://www.googleapis.com/calendar/v3";
const CALENDAR_ID = "a#1@group.calendar.google.com";
const EVENTS_URL = `${API_URL}/calendars/a%231%40group.calendar.google.com/events`;

const EVENT_FIELDS = {
  id: "event1",
  summary: "Σκοπιά",
  description: "Gate &lt;2&gt;",
  start: { dateTime: "2027-03-01T23:00:00+02:00", timeZone: "Europe/Athens" },
  end: { dateTime: "2027-03-02T01:00:00+02:00", timeZone: "Europe/Athens" },
};

const client = createHttpCalendarClient(async () => ({ value: "access-1" }));

describe("listCalendars", () => {
  it("requests the calendars that the user owns", async () => {
    const requests = mockFetch(createJsonResponse({ items: [] }));

    await client.listCalendars();

    expect(requests).toMatchObject([
      {
        method: "GET",
        url: `${API_URL}/users/me/calendarList`,
        query: {
          minAccessRole: "owner",
          fields: "nextPageToken,items(id,summary,summaryOverride)",
        },
      },
    ]);
  });

  it("prefers the name that the user gave a calendar", async () => {
    mockFetch(
      createJsonResponse({ items: [{ id: "a", summary: "Reveille", summaryOverride: "Army" }] }),
    );

    expect(await client.listCalendars()).toEqual([{ id: "a", name: "Army" }]);
  });

  it("continues after an empty page that has a next-page token", async () => {
    mockFetch(
      createJsonResponse({ items: [], nextPageToken: "page-2" }),
      createJsonResponse({ items: [{ id: "a", summary: "Reveille" }] }),
    );

    expect(await client.listCalendars()).toEqual([{ id: "a", name: "Reveille" }]);
  });
});

describe("createCalendar", () => {
  it("posts the name", async () => {
    const requests = mockFetch(createJsonResponse({ id: "a", summary: "Θητεία" }));

    await client.createCalendar("Θητεία");

    expect(requests).toMatchObject([
      { method: "POST", url: `${API_URL}/calendars`, body: '{"summary":"Θητεία"}' },
    ]);
  });

  it("returns the new calendar", async () => {
    mockFetch(createJsonResponse({ id: "a", summary: "Θητεία" }));

    expect(await client.createCalendar("Θητεία")).toEqual({ id: "a", name: "Θητεία" });
  });
});

describe("listEvents", () => {
  it("requests cancelled events too, and no event text", async () => {
    const requests = mockFetch(createJsonResponse({ items: [] }));

    await client.listEvents(CALENDAR_ID);

    expect(requests).toMatchObject([
      {
        method: "GET",
        url: EVENTS_URL,
        query: {
          showDeleted: "true",
          fields: "nextPageToken,items(id,status,extendedProperties/private)",
        },
      },
    ]);
  });

  it.each([
    [{ status: "confirmed" }, false, null],
    [{ status: "cancelled" }, true, null],
    [{ extendedProperties: { private: { reveilleProfileId: "profile-1" } } }, false, "profile-1"],
    [{ extendedProperties: { private: { profileId: "other-app" } } }, false, null],
  ])("maps %j to isCancelled %s and profileId %s", async (fields, isCancelled, profileId) => {
    mockFetch(createJsonResponse({ items: [{ id: "event1", ...fields }] }));

    expect(await client.listEvents(CALENDAR_ID)).toEqual([
      { id: "event1", isCancelled, profileId },
    ]);
  });

  it("continues after an empty page that has a next-page token", async () => {
    const requests = mockFetch(
      createJsonResponse({ items: [{ id: "event1" }], nextPageToken: "page+2==" }),
      createJsonResponse({ nextPageToken: "page-3" }),
      createJsonResponse({ items: [{ id: "event2" }] }),
    );

    const events = await client.listEvents(CALENDAR_ID);

    expect(events).toMatchObject([{ id: "event1" }, { id: "event2" }]);
    expect(requests[1].query).toMatchObject({ showDeleted: "true", pageToken: "page+2==" });
  });

  it.each([
    ["fails", createErrorResponse(503, "backendError"), "serverError"],
    ["is truncated", new Response('{"items":[{"id":"eve'), "offline"],
    ["has no body", new Response(""), "offline"],
    ["has an event without an id", createJsonResponse({ items: [{}] }), "unexpected"],
  ])("returns no partial list when the second page %s", async (_title, response, code) => {
    mockFetch(createJsonResponse({ items: [{ id: "event1" }], nextPageToken: "page-2" }), response);

    await expect(client.listEvents(CALENDAR_ID)).rejects.toMatchObject({ code });
  });
});

describe.each([
  ["insertEvent", "POST", EVENTS_URL],
  ["updateEvent", "PUT", `${EVENTS_URL}/event1`],
])("%s", (methodName, method, url) => {
  const event = { ...EVENT_FIELDS, profileId: "profile-1" };

  it(`sends JSON with ${method}`, async () => {
    const requests = mockFetch(createJsonResponse(EVENT_FIELDS));

    await client[methodName](CALENDAR_ID, event);

    expect(requests).toMatchObject([
      { method, url, headers: { "Content-Type": "application/json; charset=UTF-8" } },
    ]);
  });

  it("sends the event with its profile id as a private property", async () => {
    const requests = mockFetch(createJsonResponse(EVENT_FIELDS));

    await client[methodName](CALENDAR_ID, event);

    expect(JSON.parse(requests[0].body)).toEqual({
      ...EVENT_FIELDS,
      status: "confirmed",
      extendedProperties: { private: { reveilleProfileId: "profile-1" } },
    });
  });
});

describe("deleteEvent", () => {
  it("deletes the event's URL", async () => {
    const requests = mockFetch(createEmptyResponse());

    await client.deleteEvent(CALENDAR_ID, "event1");

    expect(requests).toMatchObject([{ method: "DELETE", url: `${EVENTS_URL}/event1` }]);
  });
});
