import { buildLeave, buildPenalty, buildProfile } from "@tests/support/builders";
import { getTermOverview } from "./term-overview";

const FIVE_DAY_TERM = buildProfile({ enlistDate: "2027-01-01", termDays: 5 });

function listDayStates(term, entries, today) {
  return getTermOverview(term, entries, today).months.flatMap((month) => month.dayStates);
}

describe("day states", () => {
  it.each([
    ["2026-12-31", ["remaining", "remaining", "remaining", "remaining", "remaining"]],
    ["2027-01-03", ["served", "served", "today", "remaining", "remaining"]],
    ["2027-01-06", ["served", "served", "served", "served", "served"]],
  ])("split the term at today, %s", (today, expected) => {
    expect(listDayStates(FIVE_DAY_TERM, [], today)).toEqual(expected);
  });

  it("mark the dates of a leave, except today", () => {
    const leave = buildLeave({ startDate: "2027-01-02", endDate: "2027-01-04", days: 3 });

    const states = listDayStates(FIVE_DAY_TERM, [leave], "2027-01-03");

    expect(states).toEqual(["served", "leave", "today", "leave", "remaining"]);
  });

  it("ignore the dates of a leave that lie outside the term", () => {
    const leaves = [
      buildLeave({ startDate: "2026-12-28", endDate: "2026-12-29" }),
      buildLeave({ startDate: "2026-12-31", endDate: "2027-01-01" }),
      buildLeave({ startDate: "2027-01-05", endDate: "2027-01-09" }),
    ];

    const states = listDayStates(FIVE_DAY_TERM, leaves, "2027-02-01");

    expect(states).toEqual(["leave", "served", "served", "served", "leave"]);
  });

  it("end with the days that penalties add", () => {
    const penalty = buildPenalty({ days: 2, extendsTerm: true });

    const states = listDayStates(FIVE_DAY_TERM, [penalty], "2027-01-01");

    expect(states.slice(4)).toEqual(["remaining", "extension", "extension"]);
  });

  it.each([1, 1000])("cover every day of a %i-day term", (termDays) => {
    expect(listDayStates(buildProfile({ termDays }), [], "2027-01-01")).toHaveLength(termDays);
  });
});

describe("months", () => {
  it("start at the enlistment day and follow the calendar through a leap February", () => {
    const term = buildProfile({ enlistDate: "2028-01-30", termDays: 33 });

    const { months } = getTermOverview(term, [], "2028-01-30");

    expect(months.map((row) => [row.month, row.firstDayOfMonth, row.dayStates.length])).toEqual([
      ["2028-01", 30, 2],
      ["2028-02", 1, 29],
      ["2028-03", 1, 2],
    ]);
  });
});

describe("days left", () => {
  it("count an ongoing leave from today on", () => {
    const leave = buildLeave({ startDate: "2027-01-01", endDate: "2027-01-04", days: 4 });

    const overview = getTermOverview(FIVE_DAY_TERM, [leave], "2027-01-03");

    expect(overview).toMatchObject({ leaveDaysLeft: 2, nonLeaveDaysLeft: 1 });
  });

  it("count a date that two leaves cover once", () => {
    const overview = getTermOverview(buildProfile(), [buildLeave(), buildLeave()], "2027-01-01");

    expect(overview).toMatchObject({ leaveDaysLeft: 5, nonLeaveDaysLeft: 265 });
  });

  it("exclude the days until enlistment", () => {
    expect(getTermOverview(FIVE_DAY_TERM, [], "2026-12-29").nonLeaveDaysLeft).toBe(5);
  });
});
