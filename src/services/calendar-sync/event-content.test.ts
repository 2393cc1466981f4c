import { BUILT_IN_ENTRY_TYPES } from "@/domain/entry-type";
import { i18n } from "@/i18n";
import { buildDuty, buildEntryType, buildLeave } from "@tests/support/builders";
import { getEventContent, toCalendarEvent } from "./event-content";

function createEvent(entry, entryTypes = BUILT_IN_ENTRY_TYPES) {
  const identity = { id: "event1", profileId: "profile1" };
  return toCalendarEvent(getEventContent(entry, entryTypes), identity);
}

afterEach(() => i18n.changeLanguage("en"));

describe("calendar event", () => {
  it("carries only the type, the dates, the note and the profile id", () => {
    const leave = buildLeave({ startDate: "2027-03-25", endDate: "2027-04-05", note: "Easter" });

    expect(createEvent(leave)).toEqual({
      id: "event1",
      profileId: "profile1",
      summary: "Leave: Regular",
      description: "Easter",
      start: { date: "2027-03-25" },
      end: { date: "2027-04-06" },
    });
  });

  it("has the phone's time zone for a timed duty in Athens", () => {
    const duty = buildDuty({ startDate: "2027-01-09", startTime: "22:00", durationMinutes: 480 });

    expect(createEvent(duty)).toMatchObject({
      start: { dateTime: "2027-01-09T22:00:00+02:00", timeZone: "Europe/Athens" },
      end: { dateTime: "2027-01-10T06:00:00+02:00", timeZone: "Europe/Athens" },
    });
  });

  it.each([
    ["<b>North</b> gate", "&lt;b&gt;North&lt;/b&gt; gate"],
    ["R&R &lt;", "R&amp;R &amp;lt;"],
    ["first\nsecond\r\nthird", "first<br>second<br>third"],
  ])("keeps the note %j as text in the HTML description", (note, expected) => {
    expect(createEvent(buildDuty({ note })).description).toBe(expected);
  });

  it.each(["Gate <2> & depot", "{{kind}} $t(app.name)", "$& $1"])(
    "has the custom label %j unchanged in the summary",
    (label) => {
      const entryType = buildEntryType({ label });

      const event = createEvent(buildDuty({ type: entryType.id }), [entryType]);

      expect(event.summary).toBe(`Duty: ${label}`);
    },
  );

  it("has its summary in the app's language", async () => {
    await i18n.changeLanguage("el");

    expect(createEvent(buildDuty()).summary).toBe("Υπηρεσία: Σκοπιά");
  });
});
