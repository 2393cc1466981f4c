import { listStreakWeekDates } from "./streak-weeks";

describe("listStreakWeekDates", () => {
  it("centres the week of a short streak", () => {
    const dates = listStreakWeekDates({ startDate: "2026-12-30", endDate: "2027-01-01" }, 3);

    expect([dates.at(0), dates.at(-1)]).toEqual(["2026-12-21", "2027-01-10"]);
  });

  it("starts with the first week of a streak that does not fit", () => {
    const dates = listStreakWeekDates({ startDate: "2027-01-03", endDate: "2027-06-01" }, 2);

    expect([dates.at(0), dates.at(-1)]).toEqual(["2026-12-28", "2027-01-10"]);
  });
});
