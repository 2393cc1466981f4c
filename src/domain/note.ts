import { z } from "zod";
import type { IsoTimestamp } from "./dates";
import { LIMITS } from "./limits";
import { shortTextFieldSchema, toErrorParams } from "./validation";

export type NoteInput = { title: string; body: string };

export type Note = NoteInput & { id: string; createdAt: IsoTimestamp; updatedAt: IsoTimestamp };

// Matches more text than a list row shows. The `u` flag keeps a surrogate pair whole.
const EXCERPT_PATTERN = /^.{0,240}/u;

export const noteInputSchema: z.ZodType<NoteInput, NoteInput> = z
  .object({
    title: shortTextFieldSchema,
    body: z.string().max(LIMITS.maxNoteBodyLength, toErrorParams("noteBodyTooLong")),
  })
  .refine(({ title, body }) => `${title}${body}`.trim() !== "", {
    ...toErrorParams("noteEmpty"),
    path: ["body"],
  });

/** Returns a copy of `notes` with the most recently updated first. */
export function sortNotes(notes: Note[]): Note[] {
  return [...notes].sort(
    (first, second) => Date.parse(second.updatedAt) - Date.parse(first.updatedAt),
  );
}

function toExcerpt(text: string): string {
  const singleLine = text.replace(/\s+/g, " ").trim();
  return EXCERPT_PATTERN.exec(singleLine)?.[0] ?? "";
}

/** The first line of `body` is the heading of a note that has no title. */
export function getNotePreview({ title, body }: NoteInput): { heading: string; excerpt: string } {
  if (title !== "") {
    return { heading: title, excerpt: toExcerpt(body) };
  }
  const [firstLine = "", ...otherLines] = body.trim().split("\n");
  return { heading: toExcerpt(firstLine), excerpt: toExcerpt(otherLines.join(" ")) };
}
