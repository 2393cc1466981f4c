import { randomUUID } from "expo-crypto";
import type { Note, NoteInput } from "@/domain/note";
import type { SqlExecutor } from "./database";
import { insertRows, selectOneRow } from "./statements";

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

export async function createNote(sql: SqlExecutor, input: NoteInput): Promise<Note> {
  const timestamp = new Date().toISOString();
  const note: Note = { ...input, id: randomUUID(), createdAt: timestamp, updatedAt: timestamp };
  await insertNotes(sql, [note]);
  return note;
}

export function updateNote(sql: SqlExecutor, id: string, input: NoteInput): Promise<Note> {
  return selectOneRow<Note>(
    sql,
    `UPDATE notes SET title = ?, body = ?, updatedAt = ?
     WHERE id = ?
     RETURNING ${COLUMNS.join(", ")}`,
    [input.title, input.body, new Date().toISOString(), id],
  );
}

export async function deleteNote(sql: SqlExecutor, id: string): Promise<void> {
  await sql.runAsync("DELETE FROM notes WHERE id = ?", [id]);
}
