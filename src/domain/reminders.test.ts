import { lightFormat } from "date-fns/lightFormat";
import {
  buildDuties,
  buildDuty,
  buildLeave,
  buildPenalty,
  buildProfile,
} from "@tests/support/builders";
import { listDates } from "./dates";
import { listReminders } from "./reminders";
import { DEFAULT_SETTINGS } from "./settings";

function listTriggerTimes(entries, settings, now = "2027-01-08T09:00") {
  const allSettings = { ...DEFAULT_SETTINGS, ...settings };
  const reminders = listReminders(buildProfile(), entries, allSettings, new Date(now));
  return reminders.map(({ triggerAt }) => lightFormat(triggerAt, "yyyy-MM-dd HH:mm"));
}

describe("listReminders", () => {
  it("is empty with the default settings", () => {
    const duty = buildDuty({ startDate: "2027-01-10", startTime: "22:00" });

    expect(listTriggerTimes([duty], {})).toEqual([]);
  });

  it.each([
    ["2027-01-10", "2027-01-09 20:00"],
    ["2027-03-01", "2027-02-28 20:00"],
    ["2027-03-29", "2027-03-28 20:00"],
  ])("sets the evening reminder of a duty on %s to %s", (startDate, expected) => {
    const duty = buildDuty({ startDate });

    expect(listTriggerTimes([duty], { hasEveningReminders: true })).toEqual([expected]);
  });

  it.each([
    [15, "2027-01-10 00:45"],
    [30, "2027-01-10 00:30"],
    [60, "2027-01-10 00:00"],
    [120, "2027-01-09 23:00"],
  ])("sets a lead time of %i minutes before 01:00 to %s", (reminderLeadMinutes, expected) => {
    const duty = buildDuty({ startDate: "2027-01-10", startTime: "01:00" });

    expect(listTriggerTimes([duty], { reminderLeadMinutes })).toEqual([expected]);
  });

  it("applies no lead time to a duty without a start time", () => {
    const duty = buildDuty({ startDate: "2027-01-10" });

    expect(listTriggerTimes([duty], { reminderLeadMinutes: 30 })).toEqual([]);
  });

  it("ignores leaves and penalties", () => {
    const entries = [buildLeave(), buildPenalty()];

    expect(listTriggerTimes(entries, { hasEveningReminders: true })).toEqual([]);
  });

  it("keeps only the future reminder of today's duty", () => {
    const duty = buildDuty({ startDate: "2027-01-08", startTime: "22:00" });

    const times = listTriggerTimes([duty], { hasEveningReminders: true, reminderLeadMinutes: 30 });

    expect(times).toEqual(["2027-01-08 21:30"]);
  });

  it.each([
    [false, "2027-09-18 09:00"],
    [true, "2027-09-23 09:00"],
  ])(
    "with a penalty whose extendsTerm is %s, sets the last milestone to %s",
    (extendsTerm, expected) => {
      const penalty = buildPenalty({ days: 5, extendsTerm });

      const times = listTriggerTimes(
        [penalty],
        { hasMilestoneReminders: true },
        "2027-09-10T09:00",
      );

      expect(times).toEqual([expected]);
    },
  );

  it("keeps the nearest 60", () => {
    const dates = listDates("2027-02-01", "2027-05-31").reverse();
    const duties = buildDuties(dates);

    const times = listTriggerTimes(duties, { hasEveningReminders: true });

    expect(times).toHaveLength(60);
    expect(times.at(-1)).toBe("2027-03-31 20:00");
  });
});
