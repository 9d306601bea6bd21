import './plural-rules';
import { type Language, languageSchema } from '@puzzle-swap/domain/members';
import AsyncStorage from '@react-native-async-storage/async-storage';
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

const KEY = 'language';

const isLanguage = (code: unknown): code is Language => languageSchema.safeParse(code).success;

const deviceLanguage = () =>
  getLocales()
    .map(({ languageCode }) => languageCode)
    .find(isLanguage) ?? 'en';

/** With the device's region for it, so that London and Montréal each get their own dates and times. */
function localeOf(language: Language): string {
  const region = getLocales().find(({ languageCode }) => languageCode === language)?.regionCode;
  return region ? `${language}-${region}` : language;
}

if (Platform.OS === 'web') {
  i18next.on('languageChanged', (language) => {
    document.documentElement.lang = language;
  });
}

void i18next.use(initReactI18next).init({
  lng: localeOf(deviceLanguage()),
  fallbackLng: 'en',
  resources: { en: { translation: en }, fr: { translation: fr } },
  initAsync: false,
  // React already shows members' text as text.
  interpolation: { escapeValue: false },
});

/** Remembered for the device, so that it also holds before signing in and after signing out. */
export function setLanguage(language: Language): void {
  void i18next.changeLanguage(localeOf(language));
  void AsyncStorage.setItem(KEY, language);
}

export async function restoreLanguage(): Promise<void> {
  const remembered = await AsyncStorage.getItem(KEY);
  if (isLanguage(remembered)) await i18next.changeLanguage(localeOf(remembered));
}

export function useLanguage(): Language {
  return languageSchema.parse(useTranslation().i18n.resolvedLanguage);
}
