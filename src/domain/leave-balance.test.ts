import { buildEntryType, buildLeave } from "@tests/support/builders";
import { BUILT_IN_ENTRY_TYPES } from "./entry-type";
import { getLeaveBalance } from "./leave-balance";

describe("getLeaveBalance", () => {
  const leave = buildLeave({ startDate: "2027-01-18", endDate: "2027-01-22", days: 5 });

  it.each([
    ["2027-01-17", 0, 5],
    ["2027-01-19", 2, 3],
    ["2027-01-22", 5, 0],
  ])("on %s counts %i days as taken and %i as planned", (today, takenDays, plannedDays) => {
    const balance = getLeaveBalance(20, [leave], BUILT_IN_ENTRY_TYPES, today);

    expect(balance).toMatchObject({ takenDays, plannedDays });
  });

  it("returns negative remainingDays when the allowance is exceeded", () => {
    const balance = getLeaveBalance(3, [leave], BUILT_IN_ENTRY_TYPES, "2027-01-01");

    expect(balance.remainingDays).toBe(-2);
  });

  it("ignores a type that is not deducted from the allowance", () => {
    const entryType = buildEntryType({ id: leave.type, isDeductedFromAllowance: false });

    const balance = getLeaveBalance(20, [leave], [entryType], "2027-01-01");

    expect(balance.remainingDays).toBe(20);
  });
});
