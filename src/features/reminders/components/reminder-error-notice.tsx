import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Button, Notice } from "@/components/ui";
import type { ReminderError } from "@/store/reminder-error-store";
import { useOpenSystemSettings } from "../hooks/use-open-system-settings";
import { useUpdateReminders } from "../hooks/use-update-reminders";

type Props = { error: ReminderError };

export function ReminderErrorNotice({ error }: Props): ReactNode {
  const { t } = useTranslation();
  const openSystemSettings = useOpenSystemSettings();
  const updateReminders = useUpdateReminders();
  return (
    <>
      <Notice
        severity="error"
        icon="notifications-off"
        title={t(`reminders.errors.${error}.title`)}
        message={t(`reminders.errors.${error}.message`)}
      />
      {error === "permissionRefused" ? (
        <Button
          icon="open-outline"
          label={t("reminders.systemSettings.open")}
          onPress={openSystemSettings}
        />
      ) : (
        <Button icon="refresh" label={t("common.retry")} onPress={updateReminders} />
      )}
    </>
  );
}
