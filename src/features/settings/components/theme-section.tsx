import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Section, SegmentedControl } from "@/components/ui";
import { THEME_PREFERENCES } from "@/domain/settings";
import { updateSettingsOrShowError, useSettingsStore } from "@/store/settings-store";

export function ThemeSection(): ReactNode {
  const { t } = useTranslation();
  const selectedTheme = useSettingsStore((settings) => settings.theme);
  return (
    <Section title={t("settings.sections.theme")}>
      <SegmentedControl
        accessibilityLabel={t("settings.sections.theme")}
        options={THEME_PREFERENCES}
        value={selectedTheme}
        getLabel={(theme) => t(`settings.themes.${theme}`)}
        onChange={(theme) => updateSettingsOrShowError({ theme })}
      />
    </Section>
  );
}
