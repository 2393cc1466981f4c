import { buildPenalty, buildProfile } from "@tests/support/builders";
import { listMilestones } from "./milestones";

describe("listMilestones", () => {
  it("lists the milestones of an extended term in date order", () => {
    const profile = buildProfile({ enlistDate: "2026-07-14", termDays: 270 });

    expect(listMilestones(profile, [buildPenalty({ days: 5, extendsTerm: true })])).toEqual([
      { id: "quarter", date: "2026-09-20" },
      { id: "half", date: "2026-11-28" },
      { id: "daysLeft100", date: "2027-01-05" },
      { id: "threeQuarters", date: "2027-02-05" },
      { id: "daysLeft50", date: "2027-02-24" },
      { id: "daysLeft30", date: "2027-03-16" },
      { id: "daysLeft10", date: "2027-04-05" },
    ]);
  });

  it.each([
    [30, ["quarter", "half", "daysLeft10", "threeQuarters"]],
    [1, []],
  ])("omits the milestones that a %i-day term lacks", (termDays, expectedIds) => {
    const milestones = listMilestones(buildProfile({ termDays }), []);

    expect(milestones.map(({ id }) => id)).toEqual(expectedIds);
  });
});
