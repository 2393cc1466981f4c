import { buildDuty, buildLeave } from "@tests/support/builders";
import { findNextEvent } from "./next-event";

describe("findNextEvent", () => {
  const ongoingLeave = buildLeave({ startDate: "2027-01-07", endDate: "2027-01-10" });

  it("skips a timed duty that has started", () => {
    const started = buildDuty({ startDate: "2027-01-08", startTime: "02:00" });
    const upcoming = buildDuty({ startDate: "2027-01-08", startTime: "14:00" });

    expect(findNextEvent([started, upcoming], "2027-01-08", "09:00")).toBe(upcoming);
  });

  it("keeps an untimed duty until its day ends", () => {
    const duty = buildDuty({ startDate: "2027-01-08" });

    expect(findNextEvent([duty], "2027-01-08", "23:59")).toBe(duty);
  });

  it("prefers an entry that has not started to an ongoing leave", () => {
    const duty = buildDuty({ startDate: "2027-01-20" });

    expect(findNextEvent([ongoingLeave, duty], "2027-01-08", "09:00")).toBe(duty);
  });

  it("falls back to an ongoing leave", () => {
    expect(findNextEvent([ongoingLeave], "2027-01-08", "09:00")).toBe(ongoingLeave);
  });
});
