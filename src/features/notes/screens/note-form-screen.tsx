import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { FieldError, FormContent, SaveFooter, Screen, TextField } from "@/components/ui";
import { LIMITS } from "@/domain/limits";
import { noteInputSchema } from "@/domain/note";
import { useDraftForm } from "@/hooks/use-draft-form";
import { useFormExit } from "@/hooks/use-form-exit";
import { useNotes } from "@/hooks/use-stored-data";
import type { ScreenProps } from "@/navigation/routes";
import { NoteActions } from "../components/note-actions";
import { useNoteMutations } from "../hooks/use-note-mutations";

export function NoteFormScreen({ route }: ScreenProps<"NoteForm">): ReactNode {
  const { t } = useTranslation();
  const notes = useNotes();
  const { createNote, updateNote } = useNoteMutations();
  // A snapshot, so that the screen does not change while it closes after a save or a deletion.
  const [editedNote] = useState(() => notes.find(({ id }) => id === route.params.noteId));
  const [isDeleted, setIsDeleted] = useState(false);
  const form = useDraftForm({
    schema: noteInputSchema,
    initialDraft: { title: editedNote?.title ?? "", body: editedNote?.body ?? "" },
    saveOutput: (input) => (editedNote ? updateNote(editedNote, input) : createNote(input)),
  });
  useFormExit({ isDirty: form.isDirty, isFinished: isDeleted || form.saveStatus === "saved" });

  const bodyError = form.getError("body");
  // The end of an overlong body is many screens down, so the footer shows that error.
  const isBodyTooLong = form.draft.body.length > LIMITS.maxNoteBodyLength;

  const footer = (
    <>
      {isBodyTooLong && <FieldError message={bodyError} />}
      <SaveFooter form={form} />
    </>
  );

  return (
    <Screen footer={footer}>
      <FormContent>
        <TextField
          autoFocus={!editedNote}
          label={t("notes.title")}
          placeholder={t("common.optional")}
          value={form.draft.title}
          error={form.getError("title")}
          onChangeText={(title) => form.updateDraft({ title })}
        />
        <TextField
          multiline
          scrollEnabled={false}
          label={t("notes.body")}
          placeholder={t("notes.bodyPlaceholder")}
          value={form.draft.body}
          isInvalid={Boolean(bodyError)}
          error={isBodyTooLong ? undefined : bodyError}
          onChangeText={(body) => form.updateDraft({ body })}
          style={styles.body}
        />
        {editedNote && <NoteActions note={editedNote} onDeleted={() => setIsDeleted(true)} />}
      </FormContent>
    </Screen>
  );
}

const styles = StyleSheet.create({ body: { minHeight: 280 } });
