import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Chip, ChipGroup, Section } from "@/components/ui";
import { LANGUAGE_PREFERENCES } from "@/domain/settings";
import { updateSettingsOrShowError, useSettingsStore } from "@/store/settings-store";

export function LanguageSection(): ReactNode {
  const { t } = useTranslation();
  const selectedLanguage = useSettingsStore((settings) => settings.language);
  return (
    <Section title={t("settings.sections.language")}>
      <ChipGroup accessibilityLabel={t("settings.sections.language")}>
        {LANGUAGE_PREFERENCES.map((language) => (
          <Chip
            key={language}
            label={t(`settings.languages.${language}`)}
            isSelected={language === selectedLanguage}
            onPress={() => updateSettingsOrShowError({ language })}
          />
        ))}
      </ChipGroup>
    </Section>
  );
}
