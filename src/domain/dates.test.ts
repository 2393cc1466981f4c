import {
  addMonthsToIsoMonth,
  countInclusiveDays,
  listMonths,
  listWeeksOfMonth,
  toIsoDate,
} from "./dates";

describe("countInclusiveDays", () => {
  it.each([
    ["2027-03-25", "2027-04-05", 12],
    ["2027-10-29", "2027-11-08", 11],
    ["2027-03-13", "2027-03-15", 3],
  ])("counts %s through %s, across a clock change, as %i", (startDate, endDate, expected) => {
    expect(countInclusiveDays(startDate, endDate)).toBe(expected);
  });
});

describe("toIsoDate", () => {
  it.each(["00:00", "23:59"])("returns the local date at %s", (time) => {
    expect(toIsoDate(new Date(`2027-03-25T${time}`))).toBe("2027-03-25");
  });
});

describe("addMonthsToIsoMonth", () => {
  it("crosses a year boundary", () => {
    expect(addMonthsToIsoMonth("2027-01", -1)).toBe("2026-12");
  });
});

describe("listMonths", () => {
  it("includes the partial first and last months", () => {
    expect(listMonths("2026-12-31", "2027-02-01")).toEqual(["2026-12", "2027-01", "2027-02"]);
  });
});

describe("listWeeksOfMonth", () => {
  it("starts weeks on Monday", () => {
    const [firstWeek] = listWeeksOfMonth("2027-01");

    expect(firstWeek).toEqual([null, null, null, null, "2027-01-01", "2027-01-02", "2027-01-03"]);
  });

  it.each([
    ["2027-02", 4],
    ["2027-01", 5],
    ["2027-05", 6],
  ])("gives %s %i weeks", (month, weekCount) => {
    expect(listWeeksOfMonth(month)).toHaveLength(weekCount);
  });
});
