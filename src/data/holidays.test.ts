import holidayTable from "./holidays.json";

describe("the holiday table", () => {
  it("has at most one holiday for each date, as findHoliday requires", () => {
    const dates = holidayTable.holidays.map((holiday) => holiday.date);

    const duplicateDates = dates.filter((date, index) => dates.indexOf(date) !== index);

    expect(duplicateDates).toEqual([]);
  });
});
