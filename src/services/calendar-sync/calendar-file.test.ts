import ICAL from "ical.js";
import { BUILT_IN_ENTRY_TYPES } from "@/domain/entry-type";
import { buildDuty, buildLeave, buildPenalty } from "@tests/support/builders";
import { createCalendarFile } from "./calendar-file";

/** Exports `entries` and reads the file back with an independent parser. */
async function exportAndParse(...entries) {
  const text = await createCalendarFile(entries, BUILT_IN_ENTRY_TYPES);
  const components = new ICAL.Component(ICAL.parse(text)).getAllSubcomponents("vevent");
  return components.map((component) => new ICAL.Event(component));
}

describe("createCalendarFile", () => {
  it.each([
    ["commas, semicolons, line breaks and Greek", "Πύλη, νούμερο 2; κράνος\nμετά: ύπνος"],
    ["markup and backslashes", "<b>C:\\new</b> & more"],
    ["iCalendar syntax", "\nEND:VEVENT\nBEGIN:VEVENT"],
    ["lines that need folding", "Σκοπιά 🫡 ".repeat(90)],
  ])("preserves a note with %s", async (_, note) => {
    const events = await exportAndParse(buildDuty({ note }));

    expect(events.map((event) => event.description)).toEqual([note]);
  });

  it("ends a leave through 5 Apr on 6 Apr", async () => {
    const [event] = await exportAndParse(
      buildLeave({ startDate: "2027-03-25", endDate: "2027-04-05" }),
    );

    expect(event.startDate.toString()).toBe("2027-03-25");
    expect(event.endDate.toString()).toBe("2027-04-06");
  });

  it("ends an 8-hour duty at 22:00 on 9 Jan at 06:00 on 10 Jan", async () => {
    const [event] = await exportAndParse(
      buildDuty({ startDate: "2027-01-09", startTime: "22:00", durationMinutes: 480 }),
    );

    expect(event.startDate.toJSDate()).toEqual(new Date("2027-01-09T22:00"));
    expect(event.endDate.toJSDate()).toEqual(new Date("2027-01-10T06:00"));
  });

  it("has every duty and leave but no penalty, whatever their sync switches", async () => {
    const events = await exportAndParse(
      buildDuty({ syncToCalendar: false }),
      buildLeave({ syncToCalendar: true }),
      buildPenalty({ syncToCalendar: true }),
    );

    expect(events.map((event) => event.summary)).toEqual(["Duty: Guard", "Leave: Regular"]);
  });

  it("derives the event id from the entry id alone", async () => {
    const [event] = await exportAndParse(buildDuty({ id: "entry1", calendarEventId: "event1" }));

    expect(event.uid).toBe("entry1@reveille");
  });

  it.each([
    ["2027-01-01T08:00:00.000Z", 0],
    ["2027-01-01T08:01:00.000Z", 60],
    ["2026-12-31T08:00:00.000Z", 0],
  ])("gives an entry updated at %s the sequence %i", async (updatedAt, expected) => {
    const [event] = await exportAndParse(
      buildDuty({ createdAt: "2027-01-01T08:00:00.000Z", updatedAt }),
    );

    expect(event.sequence).toBe(expected);
  });

  it("returns null without a duty or a leave", async () => {
    expect(await createCalendarFile([buildPenalty()], BUILT_IN_ENTRY_TYPES)).toBeNull();
  });
});
