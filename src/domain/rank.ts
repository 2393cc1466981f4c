import { z } from "zod";
import rankTable from "@/data/ranks.json";
import type { Branch } from "./profile";
import { normalizeSearchText } from "./search";

const insigniaElementSchema = z.object({
  shape: z.enum([
    "arc",
    "bar",
    "border",
    "chevron",
    "circleLoop",
    "crossedSwords",
    "diamondLoop",
    "grenade",
    "narrowStripe",
    "sixPointStar",
    "stripe",
    "triangle",
    "wideStripe",
  ]),
  count: z.number(),
  color: z.enum(["gold", "silver", "lightBlue", "red"]),
  /** Applies to stars. Without it, the copies of `shape` form a column. */
  arrangement: z.enum(["triangle", "diamond"]).optional(),
});

const rankSchema = z.object({
  grade: z.number(),
  category: z.enum(["enlisted", "nco", "officer"]),
  name: z.string(),
  localName: z.string(),
  natoCode: z.string(),
  /** Ordered from top to bottom. */
  insignia: z.array(insigniaElementSchema),
  backing: z.object({
    shape: z.enum(["patch", "board"]),
    color: z.enum(["red", "darkGreen", "darkBlue", "blueGrey"]),
  }),
  insigniaVerified: z.boolean(),
});

export type InsigniaElement = z.infer<typeof insigniaElementSchema>;
export type Rank = z.infer<typeof rankSchema>;

// Soldiers write their corps after the rank, as in "Στρατιώτης (ΠΖ)".
const CORPS_SUFFIX = /\(.*\)\s*$/;

const parsedRanks: Partial<Record<Branch, Rank[]>> = {};

/** Returns the ranks of `branch`, lowest grade first. Parsing on demand keeps it out of start-up. */
export function listRanks(branch: Branch): Rank[] {
  parsedRanks[branch] ??= rankTable[branch].map((row) => rankSchema.parse(row));
  return parsedRanks[branch];
}

/** Returns the rank of `branch` that `text` names in English or in Greek. */
export function findRank(branch: Branch, text: string): Rank | null {
  const normalizedText = normalizeSearchText(text.replace(CORPS_SUFFIX, ""));
  const rank = listRanks(branch).find(({ name, localName }) =>
    [name, localName].map(normalizeSearchText).includes(normalizedText),
  );
  return rank ?? null;
}

/** `primaryName` is in `language`, and `secondaryName` in the other language. */
export function getRankNames(
  { name, localName }: Rank,
  language: string,
): { primaryName: string; secondaryName: string } {
  return language === "el"
    ? { primaryName: localName, secondaryName: name }
    : { primaryName: name, secondaryName: localName };
}

/** Translates `text` if it is exactly the name of a rank of `branch`. Other text is unchanged. */
export function translateRankText(branch: Branch, text: string, language: string): string {
  const rank = listRanks(branch).find(({ name, localName }) => text === name || text === localName);
  return rank ? getRankNames(rank, language).primaryName : text;
}
