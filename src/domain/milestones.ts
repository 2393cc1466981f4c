import { addDaysToIsoDate, type IsoDate } from "./dates";
import type { EntryInput } from "./entry";
import { sumExtensionDays, type Term } from "./term";

const FRACTION_MILESTONES = [
  { id: "quarter", fraction: 0.25 },
  { id: "half", fraction: 0.5 },
  { id: "threeQuarters", fraction: 0.75 },
] as const;

const COUNTDOWN_MILESTONES = [
  { id: "daysLeft100", daysLeft: 100 },
  { id: "daysLeft50", daysLeft: 50 },
  { id: "daysLeft30", daysLeft: 30 },
  { id: "daysLeft10", daysLeft: 10 },
] as const;

export type Milestone = {
  id: (typeof FRACTION_MILESTONES | typeof COUNTDOWN_MILESTONES)[number]["id"];
  /** The first date on which Home shows the milestone's percentage or number of days. */
  date: IsoDate;
};

/** Returns, in date order, the milestones that fall between the term's first and last days. */
export function listMilestones(term: Term, entries: EntryInput[]): Milestone[] {
  const totalDays = term.termDays + sumExtensionDays(entries);
  const candidates = [
    ...FRACTION_MILESTONES.map(({ id, fraction }) => ({
      id,
      dayNumber: Math.ceil(totalDays * fraction),
    })),
    ...COUNTDOWN_MILESTONES.map(({ id, daysLeft }) => ({
      id,
      dayNumber: totalDays - daysLeft + 1,
    })),
  ];
  return candidates
    .filter(({ dayNumber }) => dayNumber > 1 && dayNumber < totalDays)
    .sort((first, second) => first.dayNumber - second.dayNumber)
    .map(({ id, dayNumber }) => ({ id, date: addDaysToIsoDate(term.enlistDate, dayNumber - 1) }));
}
