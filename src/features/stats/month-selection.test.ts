import { listMonths } from "@/domain/dates";
import { getMonthSelection } from "./month-selection";

const MONTHS_WITH_GAP = ["2027-01", "2027-02", "2027-05"];

describe("getMonthSelection", () => {
  it.each([
    ["2026-11", "2027-01"],
    ["2027-02", "2027-02"],
    ["2027-04", "2027-02"],
    ["2028-01", "2027-05"],
  ])("resolves the requested month %s to %s", (requestedMonth, expected) => {
    expect(getMonthSelection(MONTHS_WITH_GAP, requestedMonth).month).toBe(expected);
  });

  it("skips the months that the record lacks", () => {
    expect(getMonthSelection(MONTHS_WITH_GAP, "2027-02").nextMonth).toBe("2027-05");
  });

  it.each([
    ["2027-02", ["2027-01", "2027-07"]],
    ["2027-10", ["2027-04", "2027-10"]],
  ])("charts %s within the range %j", (requestedMonth, expected) => {
    const { chartMonths } = getMonthSelection(
      listMonths("2027-01-01", "2027-12-31"),
      requestedMonth,
    );

    expect([chartMonths.at(0), chartMonths.at(-1)]).toEqual(expected);
  });
});
