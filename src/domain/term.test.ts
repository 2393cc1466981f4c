import * as fc from "fast-check";
import { buildPenalty, buildProfile } from "@tests/support/builders";
import { convertMonthsToTermDays, getTermProgress } from "./term";

describe("getTermProgress", () => {
  it.each([
    [true, 275],
    [false, 270],
  ])("with a 5-day penalty and extendsTerm %s gives daysLeft %i", (extendsTerm, expected) => {
    const penalty = buildPenalty({ days: 5, extendsTerm });

    const progress = getTermProgress(buildProfile(), [penalty], "2027-01-01");

    expect(progress.daysLeft).toBe(expected);
  });

  it("gives exactly 29 percent on day 29 of 100", () => {
    const progress = getTermProgress(buildProfile({ termDays: 100 }), [], "2027-01-29");

    expect(progress.percentServed).toBe(29);
  });

  it("treats the only day of a 1-day term as the last day", () => {
    const progress = getTermProgress(buildProfile({ termDays: 1 }), [], "2027-01-01");

    expect(progress.phase).toBe("lastDay");
  });
});

describe("convertMonthsToTermDays", () => {
  it.each([
    ["2027-05-20", 9, 276],
    ["2026-02-24", 9, 273],
    ["2027-05-31", 9, 274],
    ["2027-05-20", 12, 366],
  ])("converts %s plus %i months to %i days", (enlistDate, monthCount, expected) => {
    expect(convertMonthsToTermDays(enlistDate, monthCount)).toBe(expected);
  });
});

describe("term properties", () => {
  const termArbitrary = fc.record({
    enlistIndex: fc.integer({ min: 0, max: 15_000 }),
    termDays: fc.integer({ min: 1, max: 1000 }),
    penaltyDays: fc.integer({ min: 1, max: 1000 }),
    elapsedDays: fc.integer({ min: -365, max: 2500 }),
  });

  // UTC arithmetic is independent of date-fns and of clock changes.
  function getDateAtIndex(index) {
    return new Date(Date.UTC(2000, 0, 1 + index)).toISOString().slice(0, 10);
  }

  function assertProperty(assertProgress) {
    const property = fc.property(termArbitrary, (term) => {
      const profile = { enlistDate: getDateAtIndex(term.enlistIndex), termDays: term.termDays };
      const penalty = buildPenalty({ days: term.penaltyDays, extendsTerm: true });
      const today = getDateAtIndex(term.enlistIndex + term.elapsedDays);
      assertProgress(getTermProgress(profile, [penalty], today), term);
    });
    fc.assert(property, { seed: 2027, numRuns: 500 });
  }

  it("ends on the last of the term and penalty days", () => {
    assertProperty(({ endDate }, { enlistIndex, termDays, penaltyDays }) => {
      expect(endDate).toBe(getDateAtIndex(enlistIndex + termDays + penaltyDays - 1));
    });
  });

  it("reduces daysLeft by one a day until it is 0", () => {
    assertProperty(({ daysLeft }, { termDays, penaltyDays, elapsedDays }) => {
      expect(daysLeft).toBe(Math.max(0, termDays + penaltyDays - elapsedDays));
    });
  });

  it("keeps percentServed from 0 to 100", () => {
    assertProperty(({ percentServed }) => {
      expect(percentServed).toBeGreaterThanOrEqual(0);
      expect(percentServed).toBeLessThanOrEqual(100);
    });
  });

  it("reaches 100 percent only from the last day", () => {
    assertProperty(({ percentServed, daysLeft }) => {
      expect(percentServed === 100).toBe(daysLeft <= 1);
    });
  });
});
