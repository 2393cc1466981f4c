import { useQueryClient } from "@tanstack/react-query";
import { createEntryType } from "@/db/entry-type-repository";
import type { EntryType, EntryTypeInput } from "@/domain/entry-type";
import { queryKeys } from "./query-keys";
import { useServices } from "./use-services";

export function useCreateEntryType(): (input: EntryTypeInput) => Promise<EntryType> {
  const { database } = useServices();
  const queryClient = useQueryClient();

  return async (input) => {
    const entryType = await createEntryType(database, input);
    queryClient.setQueryData<EntryType[]>(queryKeys.entryTypes, (types = []) => [
      ...types,
      entryType,
    ]);
    return entryType;
  };
}
