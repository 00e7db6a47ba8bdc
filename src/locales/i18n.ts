// Hermes has no Intl.PluralRules, which i18next needs.
import 'intl-pluralrules';

import { getLocales } from 'expo-localization';
import i18next from 'i18next';
import { initReactI18next } from 'react-i18next';

import { type InterfaceLanguage, NAMESPACES, resources } from './resources';

function isInterfaceLanguage(language: string | null): language is InterfaceLanguage {
  return language !== null && language in resources;
}

/** Follows `readLanguage`, or the device's languages while signed out. English otherwise. */
export function getInterfaceLanguage(readLanguage?: string): InterfaceLanguage {
  const languages = readLanguage ? [readLanguage] : getLocales().map((item) => item.languageCode);
  return languages.find(isInterfaceLanguage) ?? 'en';
}

export const i18n = i18next.createInstance();

void i18n.use(initReactI18next).init({
  resources,
  ns: NAMESPACES,
  defaultNS: 'common',
  lng: getInterfaceLanguage(),
  fallbackLng: 'en',
  initAsync: false,
  // Text is never rendered as HTML.
  interpolation: { escapeValue: false },
});
