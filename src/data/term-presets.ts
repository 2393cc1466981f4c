import type { Branch } from "@/domain/profile";

/** The Greek terms of service under Law 5265/2026, in calendar months. */
export const PRESET_MONTH_COUNTS = [3, 6, 8, 9, 12, 14] as const;
export type PresetMonthCount = (typeof PRESET_MONTH_COUNTS)[number];

/** Regular leave is 3 days for each two months of service, rounded up. */
export const PRESET_LEAVE_DAYS: Record<PresetMonthCount, number> = {
  3: 6,
  6: 9,
  8: 12,
  9: 15,
  12: 18,
  14: 21,
};

export const BRANCH_MONTH_COUNTS: Record<Branch, PresetMonthCount> = { army: 9, navy: 12, air: 12 };
