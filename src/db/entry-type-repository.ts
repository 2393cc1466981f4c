import { randomUUID } from "expo-crypto";
import type { EntryType, EntryTypeInput } from "@/domain/entry-type";
import type { SqlExecutor } from "./database";
import { insertRows, type SqlRow } from "./statements";

const COLUMNS = ["id", "kind", "label", "builtIn", "color", "isDeductedFromAllowance"] as const;

/** Returns the types in insertion order, which puts the built-in ones first. */
export async function listEntryTypes(sql: SqlExecutor): Promise<EntryType[]> {
  const rows = await sql.getAllAsync<SqlRow<EntryType>>(
    `SELECT ${COLUMNS.join(", ")} FROM entryTypes ORDER BY rowid`,
    [],
  );
  return rows.map((row) => ({
    ...row,
    builtIn: row.builtIn === 1,
    isDeductedFromAllowance: row.isDeductedFromAllowance === 1,
  }));
}

export function insertEntryTypes(sql: SqlExecutor, entryTypes: EntryType[]): Promise<void> {
  return insertRows(sql, "entryTypes", COLUMNS, entryTypes);
}

export async function createEntryType(sql: SqlExecutor, input: EntryTypeInput): Promise<EntryType> {
  const entryType: EntryType = { ...input, id: randomUUID(), builtIn: false };
  await insertEntryTypes(sql, [entryType]);
  return entryType;
}
