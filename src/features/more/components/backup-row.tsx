import type { TFunction } from "i18next";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { countDaysBetween, toIsoDate, type IsoDate, type IsoTimestamp } from "@/domain/dates";
import { useToday } from "@/hooks/use-clock";
import { useBackupMeta } from "@/hooks/use-stored-data";
import { formatDate } from "@/i18n";
import { MenuRow } from "./menu-row";

function formatLastBackup(t: TFunction, createdAt: IsoTimestamp, today: IsoDate): string {
  const backupDate = toIsoDate(new Date(createdAt));
  if (backupDate === today) {
    return t("more.backup.today");
  }
  if (countDaysBetween(backupDate, today) === 1) {
    return t("more.backup.yesterday");
  }
  return t("more.backup.onDate", { date: formatDate(t, backupDate, "dayMonthYear") });
}

export function BackupRow(): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const [lastBackup] = useBackupMeta();
  const subtitle = lastBackup
    ? formatLastBackup(t, lastBackup.createdAt, today)
    : t("more.backup.none");

  return (
    <MenuRow
      route="Backup"
      icon="cloud-upload"
      title={t("app.screens.Backup")}
      subtitle={subtitle}
    />
  );
}
