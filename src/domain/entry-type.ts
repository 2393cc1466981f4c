import { z } from "zod";
import type { EntryKind } from "./entry";
import { LIMITS } from "./limits";
import { normalizeSearchText } from "./search";
import { toErrorParams } from "./validation";

/** Palette names. The theme maps each to a light and a dark colour. */
export const ENTRY_TYPE_COLORS = [
  "blue",
  "teal",
  "red",
  "gold",
  "orange",
  "pink",
  "purple",
] as const;
export type EntryTypeColor = (typeof ENTRY_TYPE_COLORS)[number];

export const KIND_COLORS: Record<EntryKind, EntryTypeColor> = {
  duty: "blue",
  leave: "teal",
  penalty: "red",
};

export type EntryTypeInput = {
  kind: EntryKind;
  label: string;
  color: EntryTypeColor;
  /** Applies to leave types only. */
  isDeductedFromAllowance: boolean;
};

export type EntryType = EntryTypeInput & { id: string; builtIn: boolean };

const BUILT_IN_DEFINITIONS = [
  { id: "duty-guard", kind: "duty", label: "Guard" },
  { id: "duty-patrol", kind: "duty", label: "Patrol" },
  { id: "duty-kitchen", kind: "duty", label: "Kitchen" },
  { id: "duty-officer-aide", kind: "duty", label: "Duty Officer Aide" },
  { id: "duty-other", kind: "duty", label: "Other" },
  { id: "leave-regular", kind: "leave", label: "Regular" },
  { id: "leave-reward", kind: "leave", label: "Reward" },
  { id: "leave-sick", kind: "leave", label: "Sick" },
  { id: "leave-special", kind: "leave", label: "Special" },
  { id: "penalty-confinement", kind: "penalty", label: "Confinement" },
  { id: "penalty-restriction", kind: "penalty", label: "Restriction" },
  { id: "penalty-other", kind: "penalty", label: "Other" },
] as const;

type BuiltInTypeId = (typeof BUILT_IN_DEFINITIONS)[number]["id"];

export const DEFAULT_TYPE_IDS: Record<EntryKind, BuiltInTypeId> = {
  duty: "duty-guard",
  leave: "leave-regular",
  penalty: "penalty-confinement",
};

export function createEntryTypeInput(kind: EntryKind, label: string): EntryTypeInput {
  return { kind, label, color: KIND_COLORS[kind], isDeductedFromAllowance: true };
}

export const BUILT_IN_ENTRY_TYPES: EntryType[] = BUILT_IN_DEFINITIONS.map(
  ({ id, kind, label }) => ({
    ...createEntryTypeInput(kind, label),
    id,
    builtIn: true,
  }),
);

export function isBuiltInTypeId(id: string): id is BuiltInTypeId {
  return BUILT_IN_DEFINITIONS.some((definition) => definition.id === id);
}

/** A foreign key guarantees that the `type` of every stored entry is in `entryTypes`. */
export function getEntryType(entryTypes: EntryType[], id: string): EntryType {
  const entryType = entryTypes.find((candidate) => candidate.id === id);
  if (!entryType) {
    throw new RangeError(`entryTypes has no item with id ${id}`);
  }
  return entryType;
}

/** `existingLabels` are the labels of the other types of the same kind. */
export function createLabelFieldSchema(existingLabels: string[]): z.ZodType<string, string> {
  const normalizedLabels = existingLabels.map(normalizeSearchText);
  return z
    .string()
    .trim()
    .min(1, toErrorParams("labelRequired"))
    .max(LIMITS.maxLabelLength, toErrorParams("labelTooLong"))
    .refine(
      (label) => !normalizedLabels.includes(normalizeSearchText(label)),
      toErrorParams("labelDuplicate"),
    );
}
