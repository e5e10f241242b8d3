// Hermes has no Intl.PluralRules, and i18next's fallback is wrong for zero in Sinhala.
import 'intl-pluralrules';

import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';

import type { Language } from '@/core/http/generated/types.gen';

import { catalogs } from './catalogs';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: typeof catalogs.en;
  }
}

export const LANGUAGES: readonly Language[] = ['ta', 'si', 'en'];

function isLanguage(languageCode: string | null): languageCode is Language {
  return LANGUAGES.some((language) => language === languageCode);
}

/** Returns the first supported language among `languageCodes`, or English. */
export function selectLanguage(languageCodes: (string | null)[]): Language {
  return languageCodes.find(isLanguage) ?? 'en';
}

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  resources: catalogs,
  lng: 'en',
  fallbackLng: 'en',
  // React Native renders strings as text, so HTML escaping would corrupt names such as O'Brien.
  interpolation: { escapeValue: false },
});
