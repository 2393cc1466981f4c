import { createInstance } from "i18next";
import { initReactI18next } from "react-i18next";
import { LANGUAGES, type Language, type Settings } from "@/domain/settings";
import { el } from "@/locales/el";
import { en } from "@/locales/en";

declare module "i18next" {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

const FALLBACK_LANGUAGE: Language = "en";

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  resources: { en: { translation: en }, el: { translation: el } },
  lng: FALLBACK_LANGUAGE,
  initAsync: false,
  // React Native renders strings as text, so HTML escaping would corrupt them.
  interpolation: { escapeValue: false },
});

function isLanguage(code: string | null): code is Language {
  return LANGUAGES.some((language) => language === code);
}

/** `deviceLanguageCodes` is in the user's order of preference. */
export function resolveLanguage(
  preference: Settings["language"],
  deviceLanguageCodes: (string | null)[],
): Language {
  return [preference, ...deviceLanguageCodes].find(isLanguage) ?? FALLBACK_LANGUAGE;
}
