import { useQueryClient } from "@tanstack/react-query";
import { markTypeEntriesEdited, updateEntryType } from "@/db/entry-type-repository";
import type { Entry } from "@/domain/entry";
import type { EntryType, EntryTypeInput } from "@/domain/entry-type";
import { queryKeys } from "@/hooks/query-keys";
import { useServices } from "@/hooks/use-services";
import { requestSync } from "@/store/sync-request-store";

export function useUpdateEntryType(
  storedType: EntryType,
): (input: EntryTypeInput) => Promise<void> {
  const { database } = useServices();
  const queryClient = useQueryClient();

  return async (input) => {
    const updatedType = { ...storedType, ...input };
    const updatedAt = new Date().toISOString();
    const isRenamed = input.label !== storedType.label;
    const syncStates = await database.runTransaction(async (sql) => {
      await updateEntryType(sql, updatedType);
      // The label is part of the title of each calendar event.
      return isRenamed ? markTypeEntriesEdited(sql, storedType.id, updatedAt) : null;
    });

    queryClient.setQueryData<EntryType[]>(queryKeys.entryTypes, (types = []) =>
      types.map((entryType) => (entryType.id === storedType.id ? updatedType : entryType)),
    );
    if (syncStates) {
      queryClient.setQueryData<Entry[]>(queryKeys.entries, (entries = []) =>
        entries.map((entry) => {
          const syncState = syncStates.get(entry.id);
          return syncState ? { ...entry, syncState, updatedAt } : entry;
        }),
      );
      requestSync();
    }
  };
}
