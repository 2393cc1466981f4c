import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Button, Notice } from "@/components/ui";
import type { GoogleAccess } from "@/hooks/use-google-access";
import { useSyncSettings } from "../hooks/use-sync-settings";
import { CalendarSetup } from "./calendar-setup";

type Props = { access: GoogleAccess; isCalendarMissing: boolean; onClose: () => void };

/** Replaces the connected calendar, at the user's request or because Google no longer has it. */
export function CalendarChange({ access, isCalendarMissing, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const { confirmDisconnect } = useSyncSettings();

  return (
    <>
      {isCalendarMissing && (
        <Notice
          severity="error"
          title={t("calendarSync.missing.title")}
          message={t("calendarSync.missing.message")}
        />
      )}
      <CalendarSetup access={access} onConnected={onClose} />
      {isCalendarMissing ? (
        <Button
          variant="dangerSecondary"
          label={t("calendarSync.disconnect.label")}
          onPress={confirmDisconnect}
        />
      ) : (
        <Button variant="secondary" label={t("common.cancel")} onPress={onClose} />
      )}
    </>
  );
}
