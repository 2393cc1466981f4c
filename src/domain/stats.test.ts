import * as fc from "fast-check";
import {
  buildDuties,
  buildDuty,
  buildLeave,
  buildPenalty,
  buildProfile,
} from "@tests/support/builders";
import { addDaysToIsoDate } from "./dates";
import {
  getLongestDutyStreak,
  getMonthlySummary,
  getTotalSummary,
  listRecordMonths,
  sumDaysByType,
} from "./stats";

function getLeaveDaysByMonth(leave, months) {
  return months.map((month) => getMonthlySummary([leave], month).leaveDays);
}

describe("getMonthlySummary", () => {
  it.each([
    [12, [7, 5]],
    [10, [7, 3]],
    [14, [7, 7]],
    [4, [4, 0]],
  ])("splits 25 Mar to 5 Apr counted as %i into %j", (days, expected) => {
    const leave = buildLeave({ startDate: "2027-03-25", endDate: "2027-04-05", days });

    expect(getLeaveDaysByMonth(leave, ["2027-03", "2027-04"])).toEqual(expected);
  });

  it("splits 20 Dec to 3 Feb into 12, 31 and 3", () => {
    const leave = buildLeave({ startDate: "2026-12-20", endDate: "2027-02-03", days: 46 });

    expect(getLeaveDaysByMonth(leave, ["2026-12", "2027-01", "2027-02"])).toEqual([12, 31, 3]);
  });

  it("sums the minutes of the duties that have a duration", () => {
    const duties = [
      buildDuty({ durationMinutes: 120 }),
      buildDuty({ durationMinutes: 30 }),
      buildDuty(),
    ];

    expect(getMonthlySummary(duties, "2027-01").dutyMinutes).toBe(150);
  });
});

describe("monthly summaries of a record", () => {
  const entriesArbitrary = fc
    .array(
      fc.record({
        offsetDays: fc.integer({ min: -200, max: 700 }),
        spanDays: fc.integer({ min: 0, max: 120 }),
        days: fc.integer({ min: 1, max: 150 }),
      }),
    )
    .map((spans) =>
      spans.flatMap(({ offsetDays, spanDays, days }) => {
        const startDate = addDaysToIsoDate("2027-01-01", offsetDays);
        const period = { startDate, endDate: addDaysToIsoDate(startDate, spanDays), days };
        return [buildDuty({ startDate }), buildLeave(period), buildPenalty(period)];
      }),
    );

  function sumOverMonths(entries, field) {
    let sum = 0;
    for (const month of listRecordMonths(buildProfile(), entries)) {
      sum += getMonthlySummary(entries, month)[field];
    }
    return sum;
  }

  it.each(["dutyCount", "leaveDays", "penaltyDays"])("add up to the total %s", (field) => {
    const property = fc.property(entriesArbitrary, (entries) => {
      expect(sumOverMonths(entries, field)).toBe(getTotalSummary(entries)[field]);
    });

    fc.assert(property, { seed: 2027 });
  });
});

describe("listRecordMonths", () => {
  it("adds the month of an entry outside the term", () => {
    const months = listRecordMonths(buildProfile({ termDays: 40 }), buildDuties(["2027-05-02"]));

    expect(months).toEqual(["2027-01", "2027-02", "2027-05"]);
  });
});

describe("sumDaysByType", () => {
  it("orders the totals from largest to smallest", () => {
    const duties = [buildDuty({ type: "duty-patrol" }), buildDuty(), buildDuty()];

    expect(sumDaysByType(duties)).toEqual([
      { typeId: "duty-guard", total: 2 },
      { typeId: "duty-patrol", total: 1 },
    ]);
  });
});

describe("getLongestDutyStreak", () => {
  it("continues across New Year", () => {
    const duties = buildDuties(["2027-01-01", "2026-12-30", "2026-12-31", "2027-01-03"]);

    expect(getLongestDutyStreak(duties).dayCount).toBe(3);
  });

  it("counts two duties on one date as one day", () => {
    const duties = buildDuties(["2027-01-05", "2027-01-05", "2027-01-06"]);

    expect(getLongestDutyStreak(duties).dayCount).toBe(2);
  });

  it("returns the earliest of two equal streaks", () => {
    const duties = buildDuties(["2027-02-01", "2027-02-02", "2027-01-05", "2027-01-06"]);

    expect(getLongestDutyStreak(duties).startDate).toBe("2027-01-05");
  });

  it("returns null without duties", () => {
    expect(getLongestDutyStreak([buildLeave()])).toBeNull();
  });
});
