import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { IconTile, ListRow } from "@/components/ui";
import { isAnyReminderOn } from "@/domain/reminders";
import { useAppNavigation } from "@/navigation/use-app-navigation";
import { useReminderErrorStore } from "@/store/reminder-error-store";
import { useSettingsStore } from "@/store/settings-store";

export function RemindersRow(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const state = useSettingsStore(isAnyReminderOn) ? "on" : "off";
  const error = useReminderErrorStore((store) => store.error);
  return (
    <ListRow
      leading={
        error ? <IconTile icon="notifications-off" tone="red" /> : <IconTile icon="notifications" />
      }
      title={t("app.screens.Reminders")}
      subtitle={t(`settings.reminderStates.${error ?? state}`)}
      onPress={() => navigation.navigate("Reminders")}
    />
  );
}
