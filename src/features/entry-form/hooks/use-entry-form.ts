import { useState } from "react";
import { getLaterDate } from "@/domain/dates";
import type { Entry, EntryInput, EntryKind } from "@/domain/entry";
import {
  createEntryDraft,
  getKindDefaults,
  toEntryDraft,
  type EntryDraft,
} from "@/domain/entry-draft";
import { createEntryDraftSchema } from "@/domain/entry-draft-schema";
import { useToday } from "@/hooks/use-clock";
import { useDraftForm, type DraftForm } from "@/hooks/use-draft-form";
import { useEntryMutations } from "@/hooks/use-entry-mutations";
import { useEntries, useProfile, useSyncConfig } from "@/hooks/use-stored-data";
import type { StackRoutes } from "@/navigation/routes";

export type EntryForm = DraftForm<EntryDraft> & {
  /** The stored entry that a save replaces; `null` when the form creates entries. */
  editedEntry: Entry | null;
  /** The stored entries except `editedEntry`. */
  otherEntries: Entry[];
  /** The entries that a save would store; `null` while the draft is invalid. */
  inputs: EntryInput[] | null;
  selectKind: (kind: EntryKind) => void;
  selectSync: (syncToCalendar: boolean) => void;
};

export function useEntryForm(params: StackRoutes["EntryForm"]): EntryForm {
  const { enlistDate } = useProfile();
  const today = useToday();
  const isCalendarConnected = useSyncConfig().calendarId !== null;
  const { createEntries, updateEntry } = useEntryMutations();
  const storedEntries = useEntries();
  // A snapshot: while the screen closes, the draft must not be compared with its own saved copy.
  const [entries] = useState(storedEntries);

  const sourceEntry =
    params.mode === "create" ? null : (entries.find(({ id }) => id === params.entryId) ?? null);
  const editedEntry = params.mode === "edit" ? sourceEntry : null;
  const otherEntries = entries.filter((entry) => entry !== editedEntry);
  const defaultsSource = { entries, isCalendarConnected };
  const schema = createEntryDraftSchema(enlistDate, otherEntries, editedEntry);

  function createInitialDraft(): EntryDraft {
    if (sourceEntry) {
      return toEntryDraft(sourceEntry);
    }
    const requestedDate = params.mode === "create" ? params.date : undefined;
    return createEntryDraft(requestedDate ?? getLaterDate(today, enlistDate), defaultsSource);
  }

  function saveInputs(inputs: EntryInput[]): Promise<void> {
    const [firstInput] = inputs;
    return editedEntry && firstInput
      ? updateEntry(editedEntry.id, firstInput)
      : createEntries(inputs);
  }

  const [initialDraft] = useState(createInitialDraft);
  const form = useDraftForm({ schema, initialDraft, saveOutput: saveInputs });

  // Once the user has turned sync off, no change of kind may turn it on again.
  const [isSyncDeclined, setIsSyncDeclined] = useState(sourceEntry?.syncToCalendar === false);

  function selectKind(kind: EntryKind): void {
    if (kind === form.draft.kind) {
      return;
    }
    // Returning to the kind with which the form opened restores that kind's initial choices.
    const { type, syncToCalendar } =
      kind === initialDraft.kind ? initialDraft : getKindDefaults(kind, defaultsSource);
    form.updateDraft({ kind, type, syncToCalendar: syncToCalendar && !isSyncDeclined });
  }

  function selectSync(syncToCalendar: boolean): void {
    setIsSyncDeclined(!syncToCalendar);
    form.updateDraft({ syncToCalendar });
  }

  return {
    ...form,
    editedEntry,
    otherEntries,
    inputs: schema.safeParse(form.draft).data ?? null,
    selectKind,
    selectSync,
  };
}
