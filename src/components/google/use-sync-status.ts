import { useTranslation } from "react-i18next";
import { toIsoDate, toIsoTime } from "@/domain/dates";
import { useToday } from "@/hooks/use-clock";
import { useSyncConfig } from "@/hooks/use-stored-data";
import { useSyncSummary } from "@/hooks/use-sync-summary";
import { formatDate } from "@/i18n";
import type { Tone } from "@/theme";
import type { IconName } from "../ui";

/** The props of the `Badge` that shows the state of calendar sync. */
type SyncStatus = { label: string; tone: Tone; icon: IconName };

/** Returns "Synced at 09:41" or "Synced on 7 Jan", or `null` before the first complete sync. */
export function useLastSyncLabel(): string | null {
  const { t } = useTranslation();
  const today = useToday();
  const { lastSyncAt } = useSyncConfig();

  if (lastSyncAt === null) {
    return null;
  }
  const syncDate = toIsoDate(new Date(lastSyncAt));
  return syncDate === today
    ? t("google.syncStatus.syncedAt", { time: toIsoTime(new Date(lastSyncAt)) })
    : t("google.syncStatus.syncedOn", { date: formatDate(t, syncDate, "dayMonth") });
}

export function useSyncStatus(): SyncStatus {
  const { t } = useTranslation();
  const { status } = useSyncSummary();
  const lastSyncLabel = useLastSyncLabel();

  if (status === "off") {
    return { label: t("google.syncStatus.off"), tone: "neutral", icon: "cloud-offline-outline" };
  }
  if (status === "error") {
    return { label: t("google.syncStatus.error"), tone: "red", icon: "alert-circle" };
  }
  if (status === "pending" || lastSyncLabel === null) {
    return { label: t("google.syncStatus.pending"), tone: "gold", icon: "cloud-upload-outline" };
  }
  return { label: lastSyncLabel, tone: "teal", icon: "cloud-done" };
}
