import { buildDuty, buildLeave, buildPenalty } from "@tests/support/builders";
import { getEventPeriod } from "./event-period";

describe("getEventPeriod", () => {
  it.each([
    ["a leave", buildLeave({ startDate: "2027-03-25", endDate: "2027-04-05" }), "2027-04-06"],
    ["a penalty", buildPenalty({ startDate: "2027-03-25", endDate: "2027-03-31" }), "2027-04-01"],
    ["an untimed duty", buildDuty({ startDate: "2027-03-25" }), "2027-03-26"],
  ])("makes %s all-day, with an exclusive end", (_, entry, end) => {
    expect(getEventPeriod(entry)).toEqual({ isAllDay: true, start: "2027-03-25", end });
  });

  it("follows the dates of a leave, not its counted days", () => {
    const leave = buildLeave({ startDate: "2027-01-18", endDate: "2027-01-22", days: 3 });

    expect(getEventPeriod(leave).end).toBe("2027-01-23");
  });

  it("ends a 23:00 duty in Athens without a duration 2 hours later, on the next day", () => {
    const duty = buildDuty({ startDate: "2027-01-09", startTime: "23:00" });

    expect(getEventPeriod(duty)).toEqual({
      isAllDay: false,
      start: "2027-01-09T23:00:00+02:00",
      end: "2027-01-10T01:00:00+02:00",
    });
  });

  it.each([
    ["an ordinary night", "2027-01-09", "2027-01-10T06:00:00+02:00"],
    ["the night on which summer time starts", "2027-03-27", "2027-03-28T07:00:00+03:00"],
    ["the night on which summer time ends", "2027-10-30", "2027-10-31T05:00:00+02:00"],
  ])("ends a 22:00 duty in Athens after 8 elapsed hours in %s", (_, startDate, expected) => {
    const duty = buildDuty({ startDate, startTime: "22:00", durationMinutes: 480 });

    expect(getEventPeriod(duty).end).toBe(expected);
  });
});
