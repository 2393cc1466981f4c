import { useTranslation } from "react-i18next";
import { toIsoDate, toIsoTime } from "@/domain/dates";
import { useToday } from "@/hooks/use-clock";
import { useEntries, useSyncConfig } from "@/hooks/use-stored-data";
import { formatDate } from "@/i18n";
import type { Tone } from "@/theme";
import type { IconName } from "../ui";

/** The props of the `Badge` that shows the state of calendar sync. */
type SyncStatus = { label: string; tone: Tone; icon: IconName };

export function useSyncStatus(): SyncStatus {
  const { t } = useTranslation();
  const today = useToday();
  const { calendarId, lastError, lastSyncAt } = useSyncConfig();
  const pendingCount = useEntries().filter((entry) => entry.syncState === "pending").length;

  if (calendarId === null) {
    return { label: t("google.syncStatus.off"), tone: "neutral", icon: "cloud-offline-outline" };
  }
  if (lastError !== null) {
    return { label: t("google.syncStatus.error"), tone: "red", icon: "alert-circle" };
  }
  if (pendingCount > 0 || lastSyncAt === null) {
    return { label: t("google.syncStatus.pending"), tone: "gold", icon: "cloud-upload-outline" };
  }

  const syncDate = toIsoDate(new Date(lastSyncAt));
  const label =
    syncDate === today
      ? t("google.syncStatus.syncedAt", { time: toIsoTime(new Date(lastSyncAt)) })
      : t("google.syncStatus.syncedOn", { date: formatDate(syncDate, "dayMonth") });
  return { label, tone: "teal", icon: "cloud-done" };
}
