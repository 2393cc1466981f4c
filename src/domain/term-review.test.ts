import {
  buildDuties,
  buildDuty,
  buildLeave,
  buildPenalty,
  buildProfile,
} from "@tests/support/builders";
import { getTermReview } from "./term-review";

const DISCHARGE_DATE = "2027-09-28";

function getHighlights(entries, profile = buildProfile()) {
  return getTermReview(profile, entries, DISCHARGE_DATE).dutyHighlights;
}

describe("reviewed period", () => {
  it.each([
    ["2027-03-01", { status: "unfinished", lastDate: "2027-03-01" }],
    ["2027-09-27", { status: "unfinished", lastDate: "2027-09-27" }],
    ["2027-09-28", { status: "finished", lastDate: "2027-09-27" }],
  ])("on %s is %j", (today, expected) => {
    expect(getTermReview(buildProfile(), [], today)).toMatchObject(expected);
  });

  it("excludes the entries that start before enlistment or after the end date", () => {
    const duties = buildDuties(["2026-12-31", "2027-01-01", "2027-09-27", "2027-09-28"]);

    expect(getTermReview(buildProfile(), duties, "2028-01-01").summary.dutyCount).toBe(2);
  });

  it("excludes the planned entries of an unfinished term", () => {
    const entries = [buildDuty(), buildLeave(), buildPenalty({ extendsTerm: true })];

    expect(getTermReview(buildProfile(), entries, "2027-01-08")).toMatchObject({
      summary: { dutyCount: 1, leaveDays: 0, penaltyDays: 0 },
      extensionDays: 0,
    });
  });

  it("counts only the days already taken of an ongoing leave", () => {
    const leave = buildLeave({ startDate: "2027-01-18", endDate: "2027-01-22", days: 5 });

    expect(getTermReview(buildProfile(), [leave], "2027-01-19").summary.leaveDays).toBe(2);
  });

  it("includes the days that a penalty adds", () => {
    const entries = [buildPenalty({ extendsTerm: true }), buildDuty({ startDate: "2027-10-02" })];

    expect(getTermReview(buildProfile(), entries, "2028-01-01").summary.dutyCount).toBe(1);
  });

  it.each([
    [1, 1],
    [1000, 33],
  ])("of a %i-day term has %i month totals", (termDays, expectedCount) => {
    const duties = buildDuties(["2027-01-01"]);

    const review = getTermReview(buildProfile({ termDays }), duties, "2030-01-01");

    expect(review.dutyHighlights.monthTotals).toHaveLength(expectedCount);
  });
});

describe("duty highlights", () => {
  it("are null for an empty record", () => {
    expect(getHighlights([])).toBeNull();
  });

  it("take the earliest of tied months as the busiest", () => {
    const duties = buildDuties(["2027-05-09", "2027-05-01", "2027-03-09", "2027-03-01"]);

    expect(getHighlights(duties).busiestMonth).toEqual({ month: "2027-03", dutyCount: 2 });
  });

  it("count two duties on one day twice for the month and once for the streak", () => {
    expect(getHighlights(buildDuties(["2027-02-03", "2027-02-03"]))).toMatchObject({
      busiestMonth: { dutyCount: 2 },
      streak: { dayCount: 1 },
    });
  });

  it("continue a streak across New Year", () => {
    const duties = buildDuties(["2026-12-30", "2026-12-31", "2027-01-01"]);

    const { streak } = getHighlights(duties, buildProfile({ enlistDate: "2026-11-20" }));

    expect(streak).toEqual({ dayCount: 3, startDate: "2026-12-30", endDate: "2027-01-01" });
  });

  it.each([
    [["duty-guard", "duty-patrol", "duty-patrol"], "duty-patrol"],
    [["duty-guard", "duty-patrol"], null],
  ])("of the types %j have the most frequent type %s", (types, expected) => {
    const duties = types.map((type) => buildDuty({ type }));

    expect(getHighlights(duties).mostFrequentTypeId).toBe(expected);
  });
});
