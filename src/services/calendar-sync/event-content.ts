import type { Entry } from "@/domain/entry";
import { getEntryType, type EntryType } from "@/domain/entry-type";
import { getEventPeriod, type EventPeriod } from "@/domain/event-period";
import { formatTypeLabel, i18n } from "@/i18n";
import type { CalendarEvent, EventTime } from "../google/calendar-client";

/** All that an event reveals about its entry, in Google Calendar and in the calendar file. */
export type EventContent = EventPeriod & { title: string; note: string };

export function getEventContent(entry: Entry, entryTypes: EntryType[]): EventContent {
  const title = i18n.t("calendarSync.eventTitle", {
    kind: i18n.t(`entry.kinds.${entry.kind}`),
    type: formatTypeLabel(i18n.t, getEntryType(entryTypes, entry.type)),
  });
  return { ...getEventPeriod(entry), title, note: entry.note };
}

function convertTextToHtml(text: string): string {
  return text
    .replace(/&/g, "&amp;")
    .replace(/</g, "&lt;")
    .replace(/>/g, "&gt;")
    .replace(/\r?\n/g, "<br>");
}

function toEventTime(bound: string, isAllDay: boolean): EventTime {
  if (isAllDay) {
    return { date: bound };
  }
  return { dateTime: bound, timeZone: new Intl.DateTimeFormat().resolvedOptions().timeZone };
}

export function toCalendarEvent(
  content: EventContent,
  identity: Pick<CalendarEvent, "id" | "profileId">,
): CalendarEvent {
  return {
    ...identity,
    summary: content.title,
    description: convertTextToHtml(content.note),
    start: toEventTime(content.start, content.isAllDay),
    end: toEventTime(content.end, content.isAllDay),
  };
}
