import { z } from "zod";
import {
  BRANCH_MONTH_COUNTS,
  PRESET_LEAVE_DAYS,
  PRESET_MONTH_COUNTS,
  type PresetMonthCount,
} from "@/data/term-presets";
import { countDaysBetween, type IsoDate } from "./dates";
import { LIMITS } from "./limits";
import { BRANCHES, DEFAULT_BRANCH, type Branch, type ProfileInput } from "./profile";
import { convertMonthsToTermDays, type Term } from "./term";
import { createIntegerFieldSchema, shortTextFieldSchema, toErrorParams } from "./validation";

const TERM_SOURCES = ["branch", "preset", "typed"] as const;

/** The state of the profile form. Numbers are the text that the user typed. */
export type ProfileDraft = {
  branch: Branch;
  enlistDate: IsoDate;
  termDays: string;
  /** The input that last set `termDays`. A typed number is never recomputed. */
  termSource: (typeof TERM_SOURCES)[number];
  leaveAllowanceDays: string;
  isLeaveAllowanceTyped: boolean;
  name: string;
  rank: string;
  unit: string;
  serviceNumber: string;
};

const termDaysFieldSchema = createIntegerFieldSchema(1, LIMITS.maxTermDays, "termDaysOutOfRange");

export const leaveAllowanceFieldSchema = createIntegerFieldSchema(
  0,
  LIMITS.maxLeaveAllowanceDays,
  "leaveAllowanceOutOfRange",
);

const optionalTextFieldSchema = shortTextFieldSchema.transform((text) => text || null);

export function createProfileDraftSchema(today: IsoDate): z.ZodType<ProfileInput, ProfileDraft> {
  return z
    .object({
      branch: z.enum(BRANCHES),
      enlistDate: z
        .string()
        .refine(
          (date) => date >= `${LIMITS.minEnlistYear}-01-01`,
          toErrorParams("enlistDateTooEarly"),
        )
        .refine(
          (date) => countDaysBetween(today, date) <= LIMITS.maxDaysUntilEnlistment,
          toErrorParams("enlistDateTooLate"),
        ),
      termDays: termDaysFieldSchema,
      termSource: z.enum(TERM_SOURCES),
      leaveAllowanceDays: leaveAllowanceFieldSchema,
      isLeaveAllowanceTyped: z.boolean(),
      name: optionalTextFieldSchema,
      rank: optionalTextFieldSchema,
      unit: optionalTextFieldSchema,
      serviceNumber: optionalTextFieldSchema,
    })
    .transform(({ termSource, isLeaveAllowanceTyped, ...input }) => input);
}

/** Returns `null` while `draft.termDays` is invalid. */
export function parseDraftTerm(draft: ProfileDraft): Term | null {
  const result = termDaysFieldSchema.safeParse(draft.termDays);
  return result.success ? { enlistDate: draft.enlistDate, termDays: result.data } : null;
}

function getPresetDistance(term: Term, monthCount: PresetMonthCount): number {
  return Math.abs(convertMonthsToTermDays(term.enlistDate, monthCount) - term.termDays);
}

/** Returns the preset whose length equals `draft.termDays`, if there is one. */
export function findDraftPreset(draft: ProfileDraft): PresetMonthCount | null {
  const term = parseDraftTerm(draft);
  if (!term) {
    return null;
  }
  return (
    PRESET_MONTH_COUNTS.find((monthCount) => getPresetDistance(term, monthCount) === 0) ?? null
  );
}

function findNearestPreset(term: Term): PresetMonthCount {
  let nearest: PresetMonthCount = PRESET_MONTH_COUNTS[0];
  for (const monthCount of PRESET_MONTH_COUNTS) {
    if (getPresetDistance(term, monthCount) < getPresetDistance(term, nearest)) {
      nearest = monthCount;
    }
  }
  return nearest;
}

function prefillLeaveAllowance(draft: ProfileDraft): ProfileDraft {
  const term = parseDraftTerm(draft);
  if (draft.isLeaveAllowanceTyped || !term) {
    return draft;
  }
  return { ...draft, leaveAllowanceDays: String(PRESET_LEAVE_DAYS[findNearestPreset(term)]) };
}

function prefillTermDays(draft: ProfileDraft, monthCount: PresetMonthCount): ProfileDraft {
  const termDays = String(convertMonthsToTermDays(draft.enlistDate, monthCount));
  return prefillLeaveAllowance({ ...draft, termDays });
}

export function changeBranch(draft: ProfileDraft, branch: Branch): ProfileDraft {
  if (draft.termSource !== "branch") {
    return { ...draft, branch };
  }
  return prefillTermDays({ ...draft, branch }, BRANCH_MONTH_COUNTS[branch]);
}

export function changeEnlistDate(draft: ProfileDraft, enlistDate: IsoDate): ProfileDraft {
  const monthCount = findDraftPreset(draft);
  if (draft.termSource === "typed" || monthCount === null) {
    return { ...draft, enlistDate };
  }
  return prefillTermDays({ ...draft, enlistDate }, monthCount);
}

export function changePreset(draft: ProfileDraft, monthCount: PresetMonthCount): ProfileDraft {
  return prefillTermDays({ ...draft, termSource: "preset" }, monthCount);
}

export function changeTermDays(draft: ProfileDraft, termDays: string): ProfileDraft {
  return prefillLeaveAllowance({ ...draft, termDays, termSource: "typed" });
}

export function changeLeaveAllowance(
  draft: ProfileDraft,
  leaveAllowanceDays: string,
): ProfileDraft {
  return { ...draft, leaveAllowanceDays, isLeaveAllowanceTyped: true };
}

export function createProfileDraft(today: IsoDate): ProfileDraft {
  const emptyDraft: ProfileDraft = {
    branch: DEFAULT_BRANCH,
    enlistDate: today,
    termDays: "",
    termSource: "branch",
    leaveAllowanceDays: "",
    isLeaveAllowanceTyped: false,
    name: "",
    rank: "",
    unit: "",
    serviceNumber: "",
  };
  return changeBranch(emptyDraft, DEFAULT_BRANCH);
}

/**
 * Returns the draft that edits a stored profile. No other field prefills its allowance. Its
 * `termDays` follows the enlistment date if it equals a preset, and the branch if it equals that
 * branch's default.
 */
export function toProfileDraft(profile: ProfileInput): ProfileDraft {
  const draft: ProfileDraft = {
    branch: profile.branch,
    enlistDate: profile.enlistDate,
    termDays: String(profile.termDays),
    termSource: "typed",
    leaveAllowanceDays: String(profile.leaveAllowanceDays),
    isLeaveAllowanceTyped: true,
    name: profile.name ?? "",
    rank: profile.rank ?? "",
    unit: profile.unit ?? "",
    serviceNumber: profile.serviceNumber ?? "",
  };
  const monthCount = findDraftPreset(draft);
  if (monthCount === null) {
    return draft;
  }
  const isBranchDefault = monthCount === BRANCH_MONTH_COUNTS[profile.branch];
  return { ...draft, termSource: isBranchDefault ? "branch" : "preset" };
}
