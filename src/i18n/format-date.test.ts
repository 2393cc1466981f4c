import { listEntries } from "@/db/entry-repository";
import { toIsoDate } from "@/domain/dates";
import { buildDuty, buildRecord } from "@tests/support/builders";
import { createTestDatabase } from "@tests/support/test-database";
import { formatDate, formatDateRange, formatDuration } from "./format-date";
import { i18n } from "./i18n";

beforeEach(() => i18n.changeLanguage("en"));

// CI runs this file in zones on both sides of UTC, with the same expected values.
describe("a date in any time zone", () => {
  it.each(["00:05", "23:55"])("is stored without a zone when picked at %s", async (time) => {
    const duty = buildDuty({ startDate: toIsoDate(new Date(`2027-03-25T${time}`)) });

    const database = await createTestDatabase(buildRecord({ entries: [duty] }));

    expect(await listEntries(database)).toMatchObject([{ startDate: "2027-03-25" }]);
  });

  it("is displayed as it was stored", () => {
    expect(formatDate(i18n.t, "2027-03-25", "weekdayDayMonthYear")).toBe("Thu 25 Mar 2027");
  });
});

describe("formatDate in Greek", () => {
  it.each([
    ["2027-01", "monthYear", "Ιανουάριος 2027"],
    ["2027-01-09", "longWeekdayDayMonth", "Σάββατο 9 Ιανουαρίου"],
  ])("formats %s with %s as %s", async (date, pattern, expected) => {
    await i18n.changeLanguage("el");

    expect(formatDate(i18n.t, date, pattern)).toBe(expected);
  });
});

describe("formatDateRange", () => {
  it.each([
    ["2027-01-18", "2027-01-18", "18 Jan"],
    ["2027-01-18", "2027-01-22", "18–22 Jan"],
    ["2027-03-25", "2027-04-05", "25 Mar – 5 Apr"],
    ["2026-12-20", "2027-02-03", "20 Dec 2026 – 3 Feb 2027"],
  ])("formats %s through %s as %s", (startDate, endDate, expected) => {
    expect(formatDateRange(i18n.t, startDate, endDate)).toBe(expected);
  });
});

describe("formatDuration", () => {
  it.each([
    [45, "45 min"],
    [120, "2 h"],
    [150, "2 h 30 min"],
  ])("formats %i minutes as %s", (minutes, expected) => {
    expect(formatDuration(i18n.t, minutes)).toBe(expected);
  });
});
