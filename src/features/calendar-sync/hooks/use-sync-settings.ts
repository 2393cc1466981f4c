import { useQueryClient } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";
import { updateSyncConfig } from "@/db/sync-config-repository";
import type { SyncConfig } from "@/domain/sync-config";
import { queryKeys } from "@/hooks/query-keys";
import { useExclusiveAction } from "@/hooks/use-exclusive-action";
import { useServices } from "@/hooks/use-services";
import { disconnectCalendar } from "@/services/calendar-sync/calendar-connection";
import { showMessage } from "@/store/snackbar-store";

type SyncSettings = {
  setAutoSync: (autoSync: boolean) => Promise<void>;
  confirmDisconnect: () => Promise<void>;
};

export function useSyncSettings(): SyncSettings {
  const { t } = useTranslation();
  const { database, requestConfirmation } = useServices();
  const queryClient = useQueryClient();

  async function reloadConfigAfterWrite(write: Promise<void>): Promise<void> {
    await write.catch(() => showMessage(t("calendarSync.writeFailed")));
    await queryClient.invalidateQueries({ queryKey: queryKeys.syncConfig, exact: true });
  }

  function setAutoSync(autoSync: boolean): Promise<void> {
    // The switch moves before the write, and moves back if the write fails.
    queryClient.setQueryData<SyncConfig>(
      queryKeys.syncConfig,
      (config) => config && { ...config, autoSync },
    );
    return reloadConfigAfterWrite(updateSyncConfig(database, { autoSync }));
  }

  const { runAction: confirmDisconnect } = useExclusiveAction(async () => {
    const isConfirmed = await requestConfirmation({
      title: t("calendarSync.disconnect.title"),
      message: t("calendarSync.disconnect.message"),
      confirmLabel: t("calendarSync.disconnect.label"),
      cancelLabel: t("common.cancel"),
      isDestructive: true,
    });
    if (isConfirmed) {
      await reloadConfigAfterWrite(disconnectCalendar(database));
    }
  });

  return { setAutoSync, confirmDisconnect };
}
