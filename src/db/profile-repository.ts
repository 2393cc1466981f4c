import type { Profile, ProfileInput } from "@/domain/profile";
import type { SqlExecutor } from "./database";
import { insertRows, selectOneRow, toAssignments } from "./statements";

const INPUT_COLUMNS = [
  "branch",
  "enlistDate",
  "termDays",
  "leaveAllowanceDays",
  "name",
  "rank",
  "unit",
  "serviceNumber",
] as const;
const COLUMNS = ["id", ...INPUT_COLUMNS, "disclaimerAcceptedAt", "createdAt"] as const;

/** Returns `null` until setup is complete. */
export async function findProfile(sql: SqlExecutor): Promise<Profile | null> {
  const [profile] = await sql.getAllAsync<Profile>(`SELECT ${COLUMNS.join(", ")} FROM profile`, []);
  return profile ?? null;
}

export function insertProfile(sql: SqlExecutor, profile: Profile): Promise<void> {
  return insertRows(sql, "profile", COLUMNS, [profile]);
}

export function updateProfile(sql: SqlExecutor, input: ProfileInput): Promise<Profile> {
  return selectOneRow<Profile>(
    sql,
    `UPDATE profile SET ${toAssignments(INPUT_COLUMNS)} RETURNING ${COLUMNS.join(", ")}`,
    INPUT_COLUMNS.map((column) => input[column]),
  );
}
