import type { SqlExecutor, SqlValue } from "./database";

/** `Model` as SQLite returns it: each boolean field is 0 or 1. */
export type SqlRow<Model> = {
  [Field in keyof Model]: Model[Field] extends boolean ? number : Model[Field];
};

// Keeps a statement below SQLite's limit of 32,766 bound parameters.
const ROWS_PER_INSERT = 200;

/** Runs a statement that always returns a row. */
export async function selectOneRow<Row>(
  sql: SqlExecutor,
  source: string,
  params: SqlValue[],
): Promise<Row> {
  const [row] = await sql.getAllAsync<Row>(source, params);
  if (!row) {
    throw new Error(`Statement returned no row: ${source}`);
  }
  return row;
}

/** Returns `a = ?, b = ?` for the `SET` clause of an update. */
export function toAssignments(columns: readonly string[]): string {
  return columns.map((column) => `${column} = ?`).join(", ");
}

/** `table` and `columns` become SQL text, so they must be constants. Values are bound. */
export async function insertRows<Column extends string>(
  sql: SqlExecutor,
  table: string,
  columns: readonly Column[],
  rows: Record<NoInfer<Column>, SqlValue>[],
): Promise<void> {
  const rowPlaceholder = `(${columns.map(() => "?").join(", ")})`;
  for (let offset = 0; offset < rows.length; offset += ROWS_PER_INSERT) {
    const batch = rows.slice(offset, offset + ROWS_PER_INSERT);
    const placeholders = batch.map(() => rowPlaceholder).join(", ");
    const params = batch.flatMap((row) => columns.map((column): SqlValue => row[column]));
    await sql.runAsync(
      `INSERT INTO ${table} (${columns.join(", ")}) VALUES ${placeholders}`,
      params,
    );
  }
}
