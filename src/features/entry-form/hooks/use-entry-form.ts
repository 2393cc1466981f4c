import { useState } from "react";
import type { EntryInput, EntryKind } from "@/domain/entry";
import { getKindDefaults, type EntryDraft } from "@/domain/entry-draft";
import { useDraftForm, type DraftForm } from "@/hooks/use-draft-form";
import { useEntryMutations } from "@/hooks/use-entry-mutations";
import type { StackRoutes } from "@/navigation/routes";
import { useEntryFormContext, type EntryFormContext } from "./use-entry-form-context";

export type EntryForm = DraftForm<EntryDraft> &
  Pick<EntryFormContext, "editedEntry" | "otherEntries"> & {
    /** The entries that a save would store; `null` while the draft is invalid. */
    inputs: EntryInput[] | null;
    selectKind: (kind: EntryKind) => void;
    selectSync: (syncToCalendar: boolean) => void;
  };

export function useEntryForm(params: StackRoutes["EntryForm"]): EntryForm {
  const { editedEntry, otherEntries, defaultsSource, initialDraft, schema } =
    useEntryFormContext(params);
  const { createEntries, updateEntry } = useEntryMutations();
  // Once the user has turned sync off, no change of kind may turn it on again.
  const [isSyncDeclined, setIsSyncDeclined] = useState(
    params.mode !== "create" && !initialDraft.syncToCalendar,
  );

  function saveInputs(inputs: EntryInput[]): Promise<void> {
    const [firstInput] = inputs;
    return editedEntry && firstInput
      ? updateEntry(editedEntry.id, firstInput)
      : createEntries(inputs);
  }

  const form = useDraftForm({ schema, initialDraft, saveOutput: saveInputs });
  const { draft, updateDraft } = form;

  function selectKind(kind: EntryKind): void {
    if (kind === draft.kind) {
      return;
    }
    // Returning to the kind with which the form opened restores that kind's initial choices.
    const { type, syncToCalendar } =
      kind === initialDraft.kind ? initialDraft : getKindDefaults(kind, defaultsSource);
    updateDraft({ kind, type, syncToCalendar: syncToCalendar && !isSyncDeclined });
  }

  function selectSync(syncToCalendar: boolean): void {
    setIsSyncDeclined(!syncToCalendar);
    updateDraft({ syncToCalendar });
  }

  const inputs = schema.safeParse(draft).data ?? null;
  return { ...form, editedEntry, otherEntries, inputs, selectKind, selectSync };
}
