import { useQueryClient } from "@tanstack/react-query";
import { markTypeEventsPending, updateEntryType } from "@/db/entry-type-repository";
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
    const pendingIds = await database.runTransaction(async (sql) => {
      await updateEntryType(sql, updatedType);
      // The label is part of the title of each calendar event.
      return new Set(isRenamed ? await markTypeEventsPending(sql, storedType.id, updatedAt) : []);
    });

    queryClient.setQueryData<EntryType[]>(queryKeys.entryTypes, (types = []) =>
      types.map((entryType) => (entryType.id === storedType.id ? updatedType : entryType)),
    );
    if (pendingIds.size > 0) {
      queryClient.setQueryData<Entry[]>(queryKeys.entries, (entries = []) =>
        entries.map((entry) =>
          pendingIds.has(entry.id) ? { ...entry, syncState: "pending", updatedAt } : entry,
        ),
      );
      requestSync();
    }
  };
}
