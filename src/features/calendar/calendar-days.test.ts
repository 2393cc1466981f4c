import { buildDuty, buildLeave, buildPenalty, buildProfile } from "@tests/support/builders";
import { buildCalendarDays } from "./calendar-days";

function buildDays(month, entries) {
  return buildCalendarDays(month, { term: buildProfile(), entries, hasHolidayMarkers: true });
}

describe("buildCalendarDays", () => {
  it.each([
    ["2027-03-24", null],
    ["2027-03-25", { isFirst: true, isLast: false }],
    ["2027-03-26", { isFirst: false, isLast: false }],
    ["2027-03-28", { isFirst: false, isLast: true }],
    ["2027-03-29", { isFirst: true, isLast: false }],
    ["2027-03-31", { isFirst: false, isLast: true }],
  ])("gives %s the segment %j of a leave from Thursday 25 Mar to 5 Apr", (date, expected) => {
    const leave = buildLeave({ startDate: "2027-03-25", endDate: "2027-04-05" });

    expect(buildDays("2027-03", [leave]).get(date).leaveSegment).toEqual(expected);
  });

  it("includes a leave that started in an earlier month", () => {
    const leave = buildLeave({ startDate: "2027-03-25", endDate: "2027-04-05" });

    expect(buildDays("2027-04", [leave]).get("2027-04-05").entries).toEqual([leave]);
  });

  it("orders the entries of a day by start time", () => {
    const earlyDuty = buildDuty({ startTime: "02:00" });
    const lateDuty = buildDuty({ startTime: "14:00" });

    const days = buildDays("2027-01", [lateDuty, earlyDuty]);

    expect(days.get("2027-01-05").entries).toEqual([earlyDuty, lateDuty]);
  });

  it("marks the end date that an extending penalty has moved", () => {
    const days = buildDays("2027-10", [buildPenalty({ days: 5, extendsTerm: true })]);

    expect(days.get("2027-10-02").isEndDate).toBe(true);
  });
});
