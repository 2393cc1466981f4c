import { createServiceRecord } from "@/db/service-record-repository";
import type { IsoTimestamp } from "@/domain/dates";
import type { ProfileInput } from "@/domain/profile";
import { useReloadStoredData } from "@/hooks/use-reload-stored-data";
import { useServices } from "@/hooks/use-services";

/** Stores the profile, upon which the navigator replaces setup with the tabs. */
export function useCompleteSetup(
  disclaimerAcceptedAt: IsoTimestamp,
): (input: ProfileInput) => Promise<void> {
  const { database } = useServices();
  const reloadStoredData = useReloadStoredData();

  return async (input) => {
    await database.runTransaction((sql) => createServiceRecord(sql, input, disclaimerAcceptedAt));
    await reloadStoredData();
  };
}
