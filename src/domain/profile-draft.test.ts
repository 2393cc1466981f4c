import { buildProfile } from "@tests/support/builders";
import { getFieldErrors } from "@tests/support/validation";
import {
  changeBranch,
  changeEnlistDate,
  changeLeaveAllowance,
  changePreset,
  changeTermDays,
  createProfileDraft,
  createProfileDraftSchema,
  toProfileDraft,
} from "./profile-draft";

const draft = createProfileDraft("2027-01-08");

describe("prefill", () => {
  it.each([
    ["army", "273", "15"],
    ["navy", "365", "18"],
    ["air", "365", "18"],
  ])("gives %s termDays %s and leaveAllowanceDays %s", (branch, termDays, leaveAllowanceDays) => {
    expect(changeBranch(draft, branch)).toMatchObject({ termDays, leaveAllowanceDays });
  });

  it("recomputes a preset for a new enlistment date", () => {
    expect(changeEnlistDate(changePreset(draft, 9), "2027-05-20").termDays).toBe("276");
  });

  it("keeps a chosen preset when the branch changes", () => {
    expect(changeBranch(changePreset(draft, 6), "navy").termDays).toBe("181");
  });

  it("keeps typed termDays when the enlistment date changes", () => {
    expect(changeEnlistDate(changeTermDays(draft, "273"), "2027-05-20").termDays).toBe("273");
  });

  it("keeps typed termDays when the branch changes", () => {
    expect(changeBranch(changeTermDays(draft, "270"), "navy").termDays).toBe("270");
  });

  it("takes the allowance from the preset nearest to typed termDays", () => {
    expect(changeTermDays(draft, "170").leaveAllowanceDays).toBe("9");
  });

  it("keeps a typed allowance when the preset changes", () => {
    expect(changePreset(changeLeaveAllowance(draft, "20"), 3).leaveAllowanceDays).toBe("20");
  });
});

describe("createProfileDraftSchema", () => {
  const schema = createProfileDraftSchema("2027-01-08");

  it.each([
    ["enlistDate", "1999-12-31", "enlistDateTooEarly"],
    ["enlistDate", "2028-01-09", "enlistDateTooLate"],
    ["termDays", "0", "termDaysOutOfRange"],
    ["termDays", "1001", "termDaysOutOfRange"],
    ["termDays", "27.5", "termDaysOutOfRange"],
    ["termDays", "1e2", "termDaysOutOfRange"],
    ["leaveAllowanceDays", "", "leaveAllowanceOutOfRange"],
    ["leaveAllowanceDays", "201", "leaveAllowanceOutOfRange"],
    ["name", "x".repeat(101), "shortTextTooLong"],
  ])("rejects %s %j with %s", (field, value, code) => {
    expect(getFieldErrors(schema, { ...draft, [field]: value })).toEqual({ [field]: code });
  });

  it.each([
    ["enlistDate", "2028-01-08", "2028-01-08"],
    ["termDays", " 1000 ", 1000],
    ["leaveAllowanceDays", "0", 0],
    ["name", "  ", null],
  ])("parses %s %j as %j", (field, value, expected) => {
    expect(schema.parse({ ...draft, [field]: value })[field]).toBe(expected);
  });
});

describe("toProfileDraft", () => {
  const nineMonthProfile = buildProfile({ enlistDate: "2027-01-08", termDays: 273 });

  it("recomputes stored termDays that equal a preset for a new enlistment date", () => {
    expect(changeEnlistDate(toProfileDraft(nineMonthProfile), "2027-05-20").termDays).toBe("276");
  });

  it.each([
    [273, "365"],
    [270, "270"],
    [181, "181"],
  ])("turns stored Army termDays %i into %s for the Navy", (termDays, expected) => {
    const storedDraft = toProfileDraft({ ...nineMonthProfile, termDays });

    expect(changeBranch(storedDraft, "navy").termDays).toBe(expected);
  });

  it("keeps custom termDays after passing through a date on which they equal a preset", () => {
    const storedDraft = toProfileDraft({ ...nineMonthProfile, termDays: 276 });

    const movedDraft = changeEnlistDate(changeEnlistDate(storedDraft, "2027-05-20"), "2027-02-24");

    expect(movedDraft.termDays).toBe("276");
  });

  it("keeps the stored allowance when the preset changes", () => {
    const storedDraft = toProfileDraft({ ...nineMonthProfile, leaveAllowanceDays: 15 });

    expect(changePreset(storedDraft, 12).leaveAllowanceDays).toBe("15");
  });
});
