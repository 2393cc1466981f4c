import type { IsoDate, IsoTimestamp } from "./dates";

export const BRANCHES = ["army", "navy", "air"] as const;
export type Branch = (typeof BRANCHES)[number];
export const DEFAULT_BRANCH: Branch = "army";

/** The profile fields that the user enters. */
export type ProfileInput = {
  branch: Branch;
  enlistDate: IsoDate;
  termDays: number;
  leaveAllowanceDays: number;
  name: string | null;
  rank: string | null;
  unit: string | null;
  serviceNumber: string | null;
};

export type Profile = ProfileInput & {
  id: string;
  disclaimerAcceptedAt: IsoTimestamp;
  createdAt: IsoTimestamp;
};
