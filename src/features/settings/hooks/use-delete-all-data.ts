import { notifyManager, useQueryClient, type QueryClient } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";
import { INITIAL_SYNC_CONFIG } from "@/db/erase-database";
import { queryKeys } from "@/hooks/query-keys";
import { useServices } from "@/hooks/use-services";
import { deleteAllData } from "@/services/delete-all-data";

/** Unlike a reload from the database, this cannot fail and leave deleted data on the screen. */
function clearCachedData(queryClient: QueryClient): void {
  notifyManager.batch(() => {
    queryClient.setQueryData(queryKeys.profile, null);
    queryClient.setQueryData(queryKeys.entries, []);
    queryClient.setQueryData(queryKeys.entryTypes, []);
    queryClient.setQueryData(queryKeys.notes, []);
    queryClient.setQueryData(queryKeys.syncConfig, INITIAL_SYNC_CONFIG);
    queryClient.setQueryData(queryKeys.backupMeta, []);
  });
}

/** Returns the function that deletes all data and offers a retry if any step fails. */
export function useDeleteAllData(): () => Promise<void> {
  const { t } = useTranslation();
  const services = useServices();
  const queryClient = useQueryClient();

  return async function runDeletion(): Promise<void> {
    const { isDatabaseErased, isComplete } = await deleteAllData(services);
    if (isDatabaseErased) {
      clearCachedData(queryClient);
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
      await runDeletion();
    }
  };
}
