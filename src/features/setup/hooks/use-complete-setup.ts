import { useQueryClient } from "@tanstack/react-query";
import { createServiceRecord } from "@/db/service-record-repository";
import type { IsoTimestamp } from "@/domain/dates";
import type { ProfileInput } from "@/domain/profile";
import { loadStoredData } from "@/hooks/query-client";
import { useServices } from "@/hooks/use-services";

/** Stores the profile, upon which the navigator replaces setup with the tabs. */
export function useCompleteSetup(
  disclaimerAcceptedAt: IsoTimestamp,
): (input: ProfileInput) => Promise<void> {
  const { database } = useServices();
  const queryClient = useQueryClient();

  return async (input) => {
    await database.runTransaction((sql) => createServiceRecord(sql, input, disclaimerAcceptedAt));
    await loadStoredData(queryClient, database);
  };
}
