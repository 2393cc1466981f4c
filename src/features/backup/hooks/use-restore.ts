import { usePreventRemove } from "@react-navigation/native";
import { useEffect, useState } from "react";
import type { Settings } from "@/domain/settings";
import { useReloadStoredData } from "@/hooks/use-reload-stored-data";
import { useServices } from "@/hooks/use-services";
import { i18n } from "@/i18n";
import { useAppNavigation } from "@/navigation/use-app-navigation";
import type { Backup } from "@/services/backup/backup-format";
import { restoreBackup } from "@/services/backup/restore-backup";
import { updateSettings } from "@/store/settings-store";
import { clearSnackbars, showMessage } from "@/store/snackbar-store";
import { requestSync } from "@/store/sync-request-store";
import { useRestoreConfirmation } from "./use-restore-confirmation";

/** Asks for confirmation, replaces the record with `backup`, and opens Home. */
export type RequestRestore = (backup: Backup) => Promise<void>;

type RestoreStatus = "idle" | "restoring" | "restored";
type RestoreResult = "complete" | "notLoaded" | "settingsNotStored";

/** The record is already committed, so a failure here must not be reported as a failed restore. */
async function applyRestoredData(
  reloadStoredData: () => Promise<void>,
  settings: Settings,
): Promise<RestoreResult> {
  const [reload, settingsUpdate] = await Promise.allSettled([
    reloadStoredData(),
    updateSettings(settings),
  ]);
  if (reload.status === "rejected") {
    return "notLoaded";
  }
  return settingsUpdate.status === "rejected" ? "settingsNotStored" : "complete";
}

export function useRestore(): RequestRestore {
  const services = useServices();
  const navigation = useAppNavigation();
  const reloadStoredData = useReloadStoredData();
  const confirmRestore = useRestoreConfirmation();
  const [status, setStatus] = useState<RestoreStatus>("idle");

  // A restore can wait behind a slow sync, and would overwrite anything entered in the meantime.
  usePreventRemove(status === "restoring", () => showMessage(i18n.t("backup.restore.inProgress")));

  useEffect(() => {
    // At first run `Tabs` does not exist yet, and the navigator opens it once it sees the profile.
    if (status === "restored" && navigation.getState().routeNames.includes("Tabs")) {
      // A reset also discards each tab's search text and selected month.
      navigation.reset({ index: 0, routes: [{ name: "Tabs" }] });
    }
  }, [status, navigation]);

  return async (backup) => {
    // Leaving the screen during the download cancels the restore.
    if (!navigation.isFocused() || !(await confirmRestore(backup))) {
      return;
    }
    setStatus("restoring");
    try {
      await restoreBackup(services, backup);
    } catch (error) {
      setStatus("idle");
      throw error;
    }
    // A pending Undo refers to the replaced record.
    clearSnackbars();
    const result = await applyRestoredData(reloadStoredData, backup.settings);
    requestSync();
    setStatus("restored");
    showMessage(i18n.t(`backup.restore.results.${result}`));
  };
}
