import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { IconTile, ListCard, ListRow, SwitchRow } from "@/components/ui";
import { useSyncConfig } from "@/hooks/use-stored-data";
import { useSyncSettings } from "../hooks/use-sync-settings";

type Props = { onChangeCalendar: () => void };

export function SyncSettingsCard({ onChangeCalendar }: Props): ReactNode {
  const { t } = useTranslation();
  const { calendarName, autoSync } = useSyncConfig();
  const { setAutoSync, confirmDisconnect } = useSyncSettings();

  return (
    <ListCard>
      <ListRow
        leading={<IconTile icon="calendar" />}
        title={t("calendarSync.change.label")}
        subtitle={calendarName ?? undefined}
        subtitleLineCount={2}
        onPress={onChangeCalendar}
      />
      <SwitchRow
        leading={<IconTile icon="flash" />}
        title={t("calendarSync.autoSync.title")}
        subtitle={t("calendarSync.autoSync.subtitle")}
        isOn={autoSync}
        onChange={setAutoSync}
      />
      <ListRow
        leading={<IconTile icon="unlink" tone="red" />}
        title={t("calendarSync.disconnect.label")}
        titleTone="red"
        onPress={confirmDisconnect}
      />
    </ListCard>
  );
}
