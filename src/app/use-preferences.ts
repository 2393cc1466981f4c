import { useLocales } from "expo-localization";
import { useLayoutEffect } from "react";
import { useColorScheme } from "react-native";
import { i18n, resolveLanguage } from "@/i18n";
import type { AppServices } from "@/services/app-services";
import { useSettingsStore } from "@/store/settings-store";
import type { ThemeMode } from "@/theme";

export function useThemeMode(): ThemeMode {
  const preference = useSettingsStore((settings) => settings.theme);
  const systemMode = useColorScheme() === "dark" ? "dark" : "light";
  return preference === "system" ? systemMode : preference;
}

/** Applies the language to i18next, and the theme to native alerts, pickers and keyboards. */
export function useAppliedPreferences({ setNativeColorScheme }: AppServices): void {
  const themePreference = useSettingsStore((settings) => settings.theme);
  const languagePreference = useSettingsStore((settings) => settings.language);
  const deviceLanguageCodes = useLocales().map((locale) => locale.languageCode);
  const language = resolveLanguage(languagePreference, deviceLanguageCodes);

  useLayoutEffect(() => {
    void i18n.changeLanguage(language);
  }, [language]);

  useLayoutEffect(() => {
    setNativeColorScheme(themePreference === "system" ? "unspecified" : themePreference);
  }, [setNativeColorScheme, themePreference]);
}
