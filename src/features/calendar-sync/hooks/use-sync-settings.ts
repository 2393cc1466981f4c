import { useQueryClient } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";
import { updateSyncConfig } from "@/db/sync-config-repository";
import { queryKeys } from "@/hooks/query-keys";
import { useServices } from "@/hooks/use-services";
import { disconnectCalendar } from "@/services/calendar-sync/calendar-connection";
import { showMessage } from "@/store/snackbar-store";
import { useExclusiveAction } from "./use-exclusive-action";

type SyncSettings = {
  setAutoSync: (autoSync: boolean) => Promise<void>;
  confirmDisconnect: () => Promise<void>;
};

export function useSyncSettings(): SyncSettings {
  const { t } = useTranslation();
  const { database, requestConfirmation } = useServices();
  const queryClient = useQueryClient();

  async function showWriteResult(write: Promise<void>): Promise<void> {
    try {
      await write;
      await queryClient.invalidateQueries({ queryKey: queryKeys.syncConfig, exact: true });
    } catch {
      showMessage(t("calendarSync.writeFailed"));
    }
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
      await showWriteResult(disconnectCalendar(database));
    }
  });

  return {
    setAutoSync: (autoSync) => showWriteResult(updateSyncConfig(database, { autoSync })),
    confirmDisconnect,
  };
}
