import type { Note } from "@/domain/note";
import type { SqlExecutor } from "./database";
import { insertRows } from "./statements";

const COLUMNS = ["id", "title", "body", "createdAt", "updatedAt"] as const;

/** Returns the notes, most recently updated first. */
export function listNotes(sql: SqlExecutor): Promise<Note[]> {
  return sql.getAllAsync<Note>(
    `SELECT ${COLUMNS.join(", ")} FROM notes ORDER BY updatedAt DESC, id`,
    [],
  );
}

export function insertNotes(sql: SqlExecutor, notes: Note[]): Promise<void> {
  return insertRows(sql, "notes", COLUMNS, notes);
}
