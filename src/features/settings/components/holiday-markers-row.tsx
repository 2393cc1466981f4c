import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { IconTile, SwitchRow } from "@/components/ui";
import { updateSettingsOrShowError, useSettingsStore } from "@/store/settings-store";

export function HolidayMarkersRow(): ReactNode {
  const { t } = useTranslation();
  const isOn = useSettingsStore((settings) => settings.hasHolidayMarkers);
  return (
    <SwitchRow
      leading={<IconTile icon="star" />}
      title={t("settings.holidayMarkers.label")}
      subtitle={t("settings.holidayMarkers.hint")}
      isOn={isOn}
      onChange={(hasHolidayMarkers) => updateSettingsOrShowError({ hasHolidayMarkers })}
    />
  );
}
