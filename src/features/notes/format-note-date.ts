import type { TFunction } from "i18next";
import { toIsoDate, toIsoTime } from "@/domain/dates";
import type { Note } from "@/domain/note";
import { formatDate } from "@/i18n";

/** Returns the local date and time of `note.updatedAt`, such as "8 Jan 2027 at 09:00". */
export function formatNoteDate(t: TFunction, note: Note): string {
  const updatedAt = new Date(note.updatedAt);
  return t("notes.dateTime", {
    date: formatDate(t, toIsoDate(updatedAt), "dayMonthYear"),
    time: toIsoTime(updatedAt),
  });
}
