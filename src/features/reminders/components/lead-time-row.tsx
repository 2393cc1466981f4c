import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { IconTile, SegmentedControl, SwitchRow } from "@/components/ui";
import { REMINDER_LEAD_MINUTES } from "@/domain/settings";
import { formatDuration } from "@/i18n";
import { updateSettingsOrShowError, useSettingsStore } from "@/store/settings-store";
import { spacing } from "@/theme";
import { REMINDER_ICONS } from "./reminder-icons";

const DEFAULT_LEAD_MINUTES = 30;

export function LeadTimeRow(): ReactNode {
  const { t } = useTranslation();
  const leadMinutes = useSettingsStore((settings) => settings.reminderLeadMinutes);
  return (
    <>
      <SwitchRow
        leading={<IconTile icon={REMINDER_ICONS.leadTime} />}
        title={t("reminders.options.leadTime.label")}
        subtitle={t("reminders.options.leadTime.hint")}
        isOn={leadMinutes !== null}
        onChange={(isOn) =>
          updateSettingsOrShowError({ reminderLeadMinutes: isOn ? DEFAULT_LEAD_MINUTES : null })
        }
      />
      {leadMinutes !== null && (
        <View style={styles.options}>
          <SegmentedControl
            accessibilityLabel={t("reminders.options.leadTime.duration")}
            options={REMINDER_LEAD_MINUTES}
            value={leadMinutes}
            getLabel={(minutes) => formatDuration(t, minutes)}
            onChange={(reminderLeadMinutes) => updateSettingsOrShowError({ reminderLeadMinutes })}
          />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  options: { paddingHorizontal: spacing.md, paddingBottom: spacing.md },
});
