import { buildDuty, buildLeave, buildPenalty } from "@tests/support/builders";
import { getFieldErrors } from "@tests/support/validation";
import { toEntryDraft } from "./entry-draft";
import { createEntryDraftSchema } from "./entry-draft-schema";

const schema = createEntryDraftSchema(
  "2027-01-01",
  [buildPenalty({ days: 990, extendsTerm: true })],
  null,
);
const duty = toEntryDraft(buildDuty({ startTime: "22:00" }));
const leave = toEntryDraft(buildLeave());
const penalty = toEntryDraft(buildPenalty({ extendsTerm: true }));

describe("createEntryDraftSchema", () => {
  it.each([
    ["startDateBeforeEnlistment", duty, "startDate", "2026-12-31"],
    ["startDateTooLate", duty, "startDate", "2033-01-02"],
    ["rosterEmpty", duty, "rosterDates", []],
    ["startDateTooLate", duty, "rosterDates", ["2027-01-05", "2033-01-02"]],
    ["durationOutOfRange", duty, "duration", { hours: "24", minutes: "1" }],
    ["durationOutOfRange", duty, "duration", { hours: "0", minutes: "" }],
    ["durationOutOfRange", duty, "duration", { hours: "2,5", minutes: "" }],
    ["entryNoteTooLong", duty, "note", "x".repeat(1001)],
    ["endDateBeforeStart", leave, "endDate", "2027-01-17"],
    ["rangeTooLong", leave, "endDate", "2029-10-14"],
    ["daysOutOfRange", leave, "days", "0"],
    ["daysOutOfRange", leave, "days", "1001"],
    ["extensionTooLong", penalty, "days", "11"],
  ])("reports %s (case %#)", (code, draft, field, value) => {
    expect(getFieldErrors(schema, { ...draft, [field]: value })).toEqual({ [field]: code });
  });

  it.each([
    [{ hours: " 8 ", minutes: "" }, 480],
    [{ hours: "", minutes: "90" }, 90],
    [{ hours: "24", minutes: "0" }, 1440],
    [{ hours: " ", minutes: "" }, null],
  ])("parses the duration %j as %j minutes", (duration, durationMinutes) => {
    expect(schema.parse({ ...duty, duration })).toMatchObject([{ durationMinutes }]);
  });

  it("accepts the unchanged startDate of an entry that precedes enlistment", () => {
    const editedEntry = buildDuty({ startDate: "2026-12-20" });

    const editSchema = createEntryDraftSchema("2027-01-01", [], editedEntry);

    expect(getFieldErrors(editSchema, toEntryDraft(editedEntry))).toEqual({});
  });

  it("drops the duration of a duty without a time", () => {
    const draft = { ...duty, startTime: null, duration: { hours: "2", minutes: "" } };

    expect(schema.parse(draft)).toMatchObject([{ durationMinutes: null }]);
  });

  it("drops the fields of other kinds from a leave", () => {
    const draft = { ...leave, startTime: "22:00", extendsTerm: true, rosterDates: [] };

    expect(schema.parse(draft)).toMatchObject([{ startTime: null, extendsTerm: false }]);
  });
});
