import 'intl-pluralrules';
import { type Language, languageSchema } from '@puzzle-swap/domain/members';
import { getLocales } from 'expo-localization';
import i18next from 'i18next';
import { initReactI18next, useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { en } from './en';
import { fr } from './fr';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

void i18next.use(initReactI18next).init({
  lng:
    getLocales().find((locale) => languageSchema.safeParse(locale.languageCode).success)
      ?.languageCode ?? 'en',
  fallbackLng: 'en',
  resources: { en: { translation: en }, fr: { translation: fr } },
  initAsync: false,
  // React already shows members' text as text.
  interpolation: { escapeValue: false },
});

export function setLanguage(language: Language): void {
  if (Platform.OS === 'web') document.documentElement.lang = language;
  void i18next.changeLanguage(language);
}

export function useLanguage(): Language {
  return languageSchema.parse(useTranslation().i18n.language);
}
