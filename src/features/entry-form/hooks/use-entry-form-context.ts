import { useState } from "react";
import type { z } from "zod";
import { getLaterDate } from "@/domain/dates";
import type { Entry, EntryInput } from "@/domain/entry";
import {
  createEntryDraft,
  toEntryDraft,
  type DraftDefaultsSource,
  type EntryDraft,
} from "@/domain/entry-draft";
import { createEntryDraftSchema } from "@/domain/entry-draft-schema";
import { useToday } from "@/hooks/use-clock";
import { useEntries, useProfile, useSyncConfig } from "@/hooks/use-stored-data";
import type { StackRoutes } from "@/navigation/routes";

export type EntryFormContext = {
  /** The stored entry that a save replaces; `null` when the form creates entries. */
  editedEntry: Entry | null;
  /** The stored entries except `editedEntry`. */
  otherEntries: Entry[];
  defaultsSource: DraftDefaultsSource;
  initialDraft: EntryDraft;
  schema: z.ZodType<EntryInput[], EntryDraft>;
};

/**
 * Reads the stored data once, when the form opens. Later data would include the saved draft, which
 * would then overlap itself while the screen closes.
 */
export function useEntryFormContext(params: StackRoutes["EntryForm"]): EntryFormContext {
  const { enlistDate } = useProfile();
  const { calendarId } = useSyncConfig();
  const entries = useEntries();
  const today = useToday();

  const [context] = useState(() => {
    const defaultsSource = { entries, isCalendarConnected: calendarId !== null };
    const sourceEntry =
      params.mode === "create" ? undefined : entries.find(({ id }) => id === params.entryId);
    const requestedDate = params.mode === "create" ? params.date : undefined;
    const editedEntry = params.mode === "edit" && sourceEntry ? sourceEntry : null;
    const otherEntries = entries.filter((entry) => entry !== editedEntry);
    const initialDraft = sourceEntry
      ? toEntryDraft(sourceEntry)
      : createEntryDraft(requestedDate ?? getLaterDate(today, enlistDate), defaultsSource);
    const schema = createEntryDraftSchema(enlistDate, otherEntries, editedEntry);
    return { editedEntry, otherEntries, defaultsSource, initialDraft, schema };
  });
  return context;
}
