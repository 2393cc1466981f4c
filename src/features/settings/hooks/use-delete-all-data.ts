import { useQueryClient, type QueryClient } from "@tanstack/react-query";
import type { TFunction } from "i18next";
import { useTranslation } from "react-i18next";
import { INITIAL_SYNC_CONFIG } from "@/db/erase-database";
import { setStoredData, type StoredData } from "@/hooks/query-client";
import { queryKeys } from "@/hooks/query-keys";
import { useServices } from "@/hooks/use-services";
import type { RuntimeServices } from "@/services/app-services";
import { deleteAllData } from "@/services/delete-all-data";

const ERASED_DATA: StoredData = {
  profile: null,
  entries: [],
  entryTypes: [],
  notes: [],
  syncConfig: INITIAL_SYNC_CONFIG,
  backupMeta: [],
};

async function runDeletion(
  t: TFunction,
  services: RuntimeServices,
  queryClient: QueryClient,
): Promise<void> {
  const { isDatabaseErased, isComplete } = await deleteAllData(services);
  if (isDatabaseErased) {
    // Unlike a reload from the database, this cannot fail and leave deleted data on the screen.
    setStoredData(queryClient, ERASED_DATA);
  }
  await queryClient.resetQueries({ queryKey: queryKeys.google });
  if (isComplete) {
    return;
  }

  // Settings unmounts together with the profile, so only an alert can report the failure.
  const failure = isDatabaseErased ? "incomplete" : "failed";
  const isRetryRequested = await services.requestConfirmation({
    title: t(`settings.deleteAll.${failure}.title`),
    message: t(`settings.deleteAll.${failure}.message`),
    confirmLabel: t("common.retry"),
    cancelLabel: t("common.close"),
    isDestructive: false,
  });
  if (isRetryRequested) {
    await runDeletion(t, services, queryClient);
  }
}

/** Returns the function that deletes all data and offers a retry if any step fails. */
export function useDeleteAllData(): () => Promise<void> {
  const { t } = useTranslation();
  const services = useServices();
  const queryClient = useQueryClient();
  return () => runDeletion(t, services, queryClient);
}
