import { useQueryClient, type QueryClient } from "@tanstack/react-query";
import type { Database } from "@/db/database";
import * as entryRepository from "@/db/entry-repository";
import { sortNewestFirst, type Entry, type EntryInput } from "@/domain/entry";
import type { EntryType } from "@/domain/entry-type";
import { formatTypeLabel, i18n } from "@/i18n";
import { deleteWithUndo } from "@/store/delete-with-undo";
import { requestSync } from "@/store/sync-request-store";
import { queryKeys } from "./query-keys";
import { useServices } from "./use-services";

type EntryMutations = {
  /** Stores all of `inputs` in one transaction. */
  createEntries: (inputs: EntryInput[]) => Promise<void>;
  updateEntry: (id: string, input: EntryInput) => Promise<void>;
  /** Offers an undo. Reports a failure in a snackbar and resolves with whether it succeeded. */
  deleteEntry: (entry: Entry, entryType: EntryType) => Promise<boolean>;
};

function createEntryMutations(database: Database, queryClient: QueryClient): EntryMutations {
  // Patching the cache avoids reading every entry from SQLite again after each write.
  function patchCache(removedId: string | null, addedEntries: Entry[]): void {
    queryClient.setQueryData<Entry[]>(queryKeys.entries, (entries = []) =>
      sortNewestFirst([...addedEntries, ...entries.filter((entry) => entry.id !== removedId)]),
    );
    requestSync();
  }

  return {
    async createEntries(inputs) {
      const entries = await database.runTransaction((sql) =>
        entryRepository.createEntries(sql, inputs),
      );
      patchCache(null, entries);
    },

    async updateEntry(id, input) {
      patchCache(id, [await entryRepository.updateEntry(database, id, input)]);
    },

    deleteEntry({ id, kind }, entryType) {
      return deleteWithUndo({
        itemId: id,
        message: i18n.t(`entry.deleted.${kind}`, { type: formatTypeLabel(i18n.t, entryType) }),
        async deleteItem() {
          await database.runTransaction((sql) => entryRepository.markEntryDeleted(sql, id));
          patchCache(id, []);
        },
        async restoreItem() {
          patchCache(id, [await entryRepository.undoEntryDeletion(database, id)]);
        },
        async finalizeDeletion() {
          await database.runTransaction(entryRepository.finalizeDeletedEntries);
          requestSync();
        },
      });
    },
  };
}

export function useEntryMutations(): EntryMutations {
  const { database } = useServices();
  const queryClient = useQueryClient();
  return createEntryMutations(database, queryClient);
}
