import { useTranslation } from "react-i18next";
import { useServices } from "@/hooks/use-services";
import { useEntries, useNotes, useOptionalProfile, useSyncConfig } from "@/hooks/use-stored-data";
import { formatDateTime } from "@/i18n";
import type { Backup } from "@/services/backup/backup-format";
import { formatContents } from "../format-backup";

/** Returns the function that shows the overwrite warning and resolves with the user's answer. */
export function useRestoreConfirmation(): (backup: Backup) => Promise<boolean> {
  const { t } = useTranslation();
  const { requestConfirmation } = useServices();
  const hasProfile = useOptionalProfile() !== null;
  const entries = useEntries();
  const notes = useNotes();
  const { calendarId } = useSyncConfig();
  const calendarWarning = calendarId === null ? "" : `\n\n${t("backup.restore.calendarWarning")}`;
  const variant = hasProfile ? "overwrite" : "firstRun";

  return (backup) =>
    requestConfirmation({
      title: t(`backup.restore.${variant}.title`),
      message:
        t(`backup.restore.${variant}.message`, {
          date: formatDateTime(t, backup.createdAt),
          backupContents: formatContents(t, backup),
          phoneContents: formatContents(t, { entries, notes }),
        }) + calendarWarning,
      confirmLabel: t("backup.restore.label"),
      cancelLabel: t("common.cancel"),
      isDestructive: hasProfile,
    });
}
