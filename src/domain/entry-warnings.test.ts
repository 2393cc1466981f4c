import { buildDuty, buildLeave, buildPenalty, buildProfile } from "@tests/support/builders";
import { listEntryWarnings } from "./entry-warnings";

describe("listEntryWarnings", () => {
  const leave = buildLeave({ startDate: "2027-01-18", endDate: "2027-01-22" });

  it.each([
    ["overlappingLeave", buildLeave({ startDate: "2027-01-22", endDate: "2027-01-25" })],
    ["dutyDuringLeave", buildDuty({ startDate: "2027-01-18" })],
    ["afterEndDate", buildDuty({ startDate: "2027-09-28" })],
  ])("reports %s", (code, input) => {
    expect(listEntryWarnings([input], buildProfile(), [leave])).toMatchObject([{ code }]);
  });

  it.each([
    ["an adjacent leave", buildLeave({ startDate: "2027-01-23", endDate: "2027-01-25" })],
    ["a duty on the end date", buildDuty({ startDate: "2027-09-27" })],
    [
      "a penalty inside its own extension",
      buildPenalty({ startDate: "2027-09-28", endDate: "2027-10-02", extendsTerm: true }),
    ],
  ])("reports nothing for %s", (_, input) => {
    expect(listEntryWarnings([input], buildProfile(), [leave])).toEqual([]);
  });
});
