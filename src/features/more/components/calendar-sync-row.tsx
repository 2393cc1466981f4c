import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useSyncStatus } from "@/components/google/use-sync-status";
import { MenuRow } from "./menu-row";

/** Separate from `MoreScreen` so that a change to the entries renders only this row. */
export function CalendarSyncRow(): ReactNode {
  const { t } = useTranslation();
  const { label, tone } = useSyncStatus();
  return (
    <MenuRow
      route="CalendarSync"
      icon="sync"
      iconTone={tone === "red" ? "red" : "brand"}
      title={t("app.screens.CalendarSync")}
      subtitle={label}
    />
  );
}
