import { BUILT_IN_ENTRY_TYPES } from "@/domain/entry-type";
import { buildBackupJson, VERSION_1_JSON } from "@tests/support/backup";
import {
  buildDuty,
  buildEntryType,
  buildLeave,
  buildNote,
  buildProfile,
} from "@tests/support/builders";
import { parseBackup } from "./parse-backup";

const DAMAGED_ERROR = expect.objectContaining({ code: "damaged" });

function appendTypes(...entryTypes) {
  return { entryTypes: [...BUILT_IN_ENTRY_TYPES, ...entryTypes] };
}

describe("parseBackup", () => {
  it.each([
    ["CRLF line endings", VERSION_1_JSON.replaceAll("\n", "\r\n")],
    ["a byte order mark", `\uFEFF${VERSION_1_JSON}`],
    ["tab indentation", JSON.stringify(JSON.parse(VERSION_1_JSON), null, "\t")],
    ["no indentation", JSON.stringify(JSON.parse(VERSION_1_JSON))],
    ["time zone offsets", VERSION_1_JSON.replaceAll("T18:00:00.000Z", "T23:30:00+05:30")],
    ["an unknown field", JSON.stringify({ comment: "copy", ...JSON.parse(VERSION_1_JSON) })],
  ])("returns the same backup for a file with %s", (_, json) => {
    expect(parseBackup(json)).toEqual(JSON.parse(VERSION_1_JSON));
  });

  it.each([
    ["an empty file", "damaged", ""],
    ["a blank file", "damaged", " \r\n"],
    ["a truncated backup", "damaged", VERSION_1_JSON.slice(0, 2000)],
    ["a CSV file", "foreign", "date,type\n2027-01-05,Guard"],
    ["another app's JSON", "foreign", '{"schemaVersion":7,"entries":[]}'],
    ["a JSON array", "foreign", "[]"],
    ["JSON null", "foreign", "null"],
    [
      "a later version with another shape",
      "newer",
      '{"format":"reveille-backup","schemaVersion":2}',
    ],
  ])("rejects %s as %s", (_, code, json) => {
    expect(() => parseBackup(json)).toThrow(expect.objectContaining({ code }));
  });

  it.each([
    ["no schemaVersion", { schemaVersion: undefined }],
    ["schemaVersion 0", { schemaVersion: 0 }],
    ["no profile", { profile: null }],
    ["no entries array", { entries: undefined }],
    ["incomplete settings", { settings: { theme: "dark" } }],
    ["an invalid createdAt", { createdAt: "yesterday" }],
    ["a createdAt in the year 9999", { createdAt: "9999-12-31T23:00:00.000Z" }],
    ["a term of 0 days", { profile: buildProfile({ termDays: 0 }) }],
    ["enlistment in the year 9999", { profile: buildProfile({ enlistDate: "9999-12-31" }) }],
    ["a note body of 20,001 characters", { notes: [buildNote({ body: "x".repeat(20_001) })] }],
    ["duplicate entry ids", { entries: [buildDuty({ id: "a" }), buildLeave({ id: "a" })] }],
    ["duplicate note ids", { notes: [buildNote({ id: "a" }), buildNote({ id: "a" })] }],
    ["duplicate type ids", appendTypes(buildEntryType({ id: "a" }), buildEntryType({ id: "a" }))],
    [
      "duplicate event ids",
      {
        entries: [
          buildDuty({ calendarEventId: "event1" }),
          buildDuty({ calendarEventId: "event1" }),
        ],
      },
    ],
    ["a missing built-in type", { entryTypes: BUILT_IN_ENTRY_TYPES.slice(1) }],
    ["a custom type marked as built in", appendTypes(buildEntryType({ builtIn: true }))],
    ["an unknown colour", appendTypes(buildEntryType({ color: "#FF0000" }))],
  ])("rejects a backup with %s as damaged", (_, overrides) => {
    expect(() => parseBackup(buildBackupJson(overrides))).toThrow(DAMAGED_ERROR);
  });

  it.each([
    ["an unknown type", buildDuty({ type: "duty-unknown" })],
    ["a type of another kind", buildDuty({ type: "leave-regular" })],
    ["a date that does not exist", buildDuty({ startDate: "2027-02-29" })],
    ["a time with seconds", buildDuty({ startTime: "22:00:00" })],
    ["a duration without a start time", buildDuty({ durationMinutes: 60 })],
    ["a duration of 1,441 minutes", buildDuty({ startTime: "22:00", durationMinutes: 1441 })],
    ["a note of 1,001 characters", buildDuty({ note: "x".repeat(1001) })],
    ["an end date on a duty", buildDuty({ endDate: "2027-01-06" })],
    ["2 days on a duty", buildDuty({ days: 2 })],
    ["no end date on a leave", buildLeave({ endDate: null })],
    ["an end date before its start date", buildLeave({ endDate: "2027-01-17" })],
    ["a range of 1,001 days", buildLeave({ startDate: "2027-01-01", endDate: "2029-09-27" })],
    ["a start time on a leave", buildLeave({ startTime: "08:00" })],
    ["extendsTerm on a leave", buildLeave({ extendsTerm: true })],
  ])("rejects an entry with %s as damaged", (_, entry) => {
    expect(() => parseBackup(buildBackupJson({ entries: [entry] }))).toThrow(DAMAGED_ERROR);
  });

  it.each([
    ["an entry before enlistment", { entries: [buildDuty({ startDate: "2026-06-01" })] }],
    ["an entry 10 years after enlistment", { entries: [buildDuty({ startDate: "2037-01-01" })] }],
    ["enlistment decades from today", { profile: buildProfile({ enlistDate: "2090-01-01" }) }],
    ["a custom label equal to a built-in one", appendTypes(buildEntryType({ label: "Guard" }))],
    [
      "a range of 1,000 days",
      { entries: [buildLeave({ startDate: "2027-01-01", endDate: "2029-09-26" })] },
    ],
  ])("accepts a backup with %s", (_, overrides) => {
    expect(parseBackup(buildBackupJson(overrides))).toMatchObject(overrides);
  });
});
