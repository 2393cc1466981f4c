import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Card, Icon, IconTile, ListRow } from "@/components/ui";
import { useOpenSystemSettings } from "../hooks/use-open-system-settings";

/** expo-notifications cannot read the permission for exact alarms, so this stays once granted. */
export function ExactAlarmCard(): ReactNode {
  const { t } = useTranslation();
  const openSystemSettings = useOpenSystemSettings();
  return (
    <Card>
      <ListRow
        leading={<IconTile icon="time" tone="gold" />}
        title={t("reminders.exactAlarms.label")}
        subtitle={t("reminders.exactAlarms.hint")}
        trailing={<Icon name="open-outline" size={18} />}
        onPress={openSystemSettings}
      />
    </Card>
  );
}
