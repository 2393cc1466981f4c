import { useDeferredValue, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { AppText, Screen, ScrollContent } from "@/components/ui";
import { isAnyReminderOn } from "@/domain/reminders";
import { useServices } from "@/hooks/use-services";
import { useReminderErrorStore } from "@/store/reminder-error-store";
import { useSettingsStore } from "@/store/settings-store";
import { ExactAlarmCard } from "../components/exact-alarm-card";
import { ReminderErrorNotice } from "../components/reminder-error-notice";
import { ReminderSwitches } from "../components/reminder-switches";
import { UpcomingReminders } from "../components/upcoming-reminders";

export function RemindersScreen(): ReactNode {
  const { t } = useTranslation();
  const { hasExactAlarmSetting } = useServices().reminders;
  const error = useReminderErrorStore((store) => store.error);
  // Deferred, so that a switch responds before the content below it renders.
  const settings = useDeferredValue(useSettingsStore());
  const hasSchedule = isAnyReminderOn(settings) && error === null;

  return (
    <Screen>
      <ScrollContent>
        {error && <ReminderErrorNotice error={error} />}
        <ReminderSwitches />
        <AppText variant="secondary" tone="neutral">
          {t("reminders.privacy")}
        </AppText>
        {hasSchedule && hasExactAlarmSetting && <ExactAlarmCard />}
        {hasSchedule && <UpcomingReminders settings={settings} />}
      </ScrollContent>
    </Screen>
  );
}
