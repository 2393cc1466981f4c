import type { IsoTimestamp } from "./dates";

export type NoteInput = { title: string; body: string };

export type Note = NoteInput & { id: string; createdAt: IsoTimestamp; updatedAt: IsoTimestamp };
