import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { IconTile, ListCard, SwitchRow } from "@/components/ui";
import { EVENING_REMINDER_TIME } from "@/domain/reminders";
import { updateSettingsOrShowError, useSettingsStore } from "@/store/settings-store";
import { LeadTimeRow } from "./lead-time-row";
import { REMINDER_ICONS } from "./reminder-icons";

export function ReminderSwitches(): ReactNode {
  const { t } = useTranslation();
  const hasEveningReminders = useSettingsStore((settings) => settings.hasEveningReminders);
  const hasMilestoneReminders = useSettingsStore((settings) => settings.hasMilestoneReminders);
  return (
    <ListCard>
      <SwitchRow
        leading={<IconTile icon={REMINDER_ICONS.evening} />}
        title={t("reminders.options.evening.label")}
        subtitle={t("reminders.options.evening.hint", { time: EVENING_REMINDER_TIME })}
        isOn={hasEveningReminders}
        onChange={(isOn) => updateSettingsOrShowError({ hasEveningReminders: isOn })}
      />
      <LeadTimeRow />
      <SwitchRow
        leading={<IconTile icon={REMINDER_ICONS.milestone} />}
        title={t("reminders.options.milestone.label")}
        subtitle={t("reminders.options.milestone.hint")}
        isOn={hasMilestoneReminders}
        onChange={(isOn) => updateSettingsOrShowError({ hasMilestoneReminders: isOn })}
      />
    </ListCard>
  );
}
