import { useQueryClient } from "@tanstack/react-query";
import * as noteRepository from "@/db/note-repository";
import { sortNotes, type Note, type NoteInput } from "@/domain/note";
import { queryKeys } from "@/hooks/query-keys";
import { useServices } from "@/hooks/use-services";
import { i18n } from "@/i18n";
import { deleteWithUndo } from "@/store/delete-with-undo";

type NoteMutations = {
  createNote: (input: NoteInput) => Promise<void>;
  /** Writes nothing if `input` equals `note`, so that `updatedAt` and the list order are kept. */
  updateNote: (note: Note, input: NoteInput) => Promise<void>;
  /** Offers an undo. Reports a failure in a snackbar and resolves with whether it succeeded. */
  deleteNote: (note: Note) => Promise<boolean>;
};

export function useNoteMutations(): NoteMutations {
  const { database } = useServices();
  const queryClient = useQueryClient();

  function patchCache(removedId: string | null, addedNotes: Note[]): void {
    queryClient.setQueryData<Note[]>(queryKeys.notes, (notes = []) =>
      sortNotes([...addedNotes, ...notes.filter(({ id }) => id !== removedId)]),
    );
  }

  return {
    async createNote(input) {
      patchCache(null, [await noteRepository.createNote(database, input)]);
    },

    async updateNote(note, input) {
      if (input.title !== note.title || input.body !== note.body) {
        patchCache(note.id, [await noteRepository.updateNote(database, note.id, input)]);
      }
    },

    deleteNote(note) {
      return deleteWithUndo({
        itemId: note.id,
        message: i18n.t("notes.deleted"),
        async deleteItem() {
          await noteRepository.deleteNote(database, note.id);
          patchCache(note.id, []);
        },
        async restoreItem() {
          await noteRepository.insertNotes(database, [note]);
          patchCache(null, [note]);
        },
      });
    },
  };
}
