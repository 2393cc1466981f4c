import { buildDuty, buildLeave } from "@tests/support/builders";
import {
  changeEndDate,
  changeStartDate,
  createEntryDraft,
  getKindDefaults,
  toEntryDraft,
  toggleRosterDate,
} from "./entry-draft";

describe("createEntryDraft", () => {
  it("takes the type and time of the duty that was added last", () => {
    const entries = [
      buildDuty({ type: "duty-kitchen", createdAt: "2027-01-02T08:00:00.000Z" }),
      buildDuty({ type: "duty-patrol", startTime: "22:00", createdAt: "2027-01-03T08:00:00.000Z" }),
    ];

    const draft = createEntryDraft("2027-01-08", { entries, isCalendarConnected: false });

    expect(draft).toMatchObject({ type: "duty-patrol", startTime: "22:00" });
  });
});

describe("getKindDefaults", () => {
  it.each([
    ["duty", false, false],
    ["duty", true, true],
    ["leave", true, true],
    ["penalty", true, false],
  ])("for %s with isCalendarConnected %s sets syncToCalendar %s", (kind, isConnected, expected) => {
    const defaults = getKindDefaults(kind, { entries: [], isCalendarConnected: isConnected });

    expect(defaults.syncToCalendar).toBe(expected);
  });
});

describe("date changes", () => {
  const draft = toEntryDraft(
    buildLeave({ startDate: "2027-01-18", endDate: "2027-01-22", days: 3 }),
  );

  it("recompute edited days", () => {
    expect(changeEndDate(draft, "2027-01-24").days).toBe("7");
  });

  it("keep edited days when the same date is picked again", () => {
    expect(changeEndDate(draft, "2027-01-22").days).toBe("3");
  });

  it("move endDate when startDate passes it", () => {
    expect(changeStartDate(draft, "2027-02-01").endDate).toBe("2027-02-01");
  });

  it("move a one-day range as a whole", () => {
    expect(changeStartDate(toEntryDraft(buildDuty()), "2027-01-02").endDate).toBe("2027-01-02");
  });
});

describe("toggleRosterDate", () => {
  it("removes a selected date", () => {
    expect(toggleRosterDate(["2027-01-09", "2027-01-12"], "2027-01-09")).toEqual(["2027-01-12"]);
  });
});
