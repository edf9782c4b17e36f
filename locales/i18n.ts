import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';

import { de } from './de';
import { en } from './en';

export const LANGUAGES = ['en', 'de'] as const;
export type Language = (typeof LANGUAGES)[number];

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export const i18n = createInstance();

// Hermes has no Intl.PluralRules. i18next then selects `_one` for 1 and `_other` for any other
// count, which is the rule of both languages. A language with another rule needs a polyfill.
void i18n.use(initReactI18next).init({
  lng: 'en',
  resources: { en: { translation: en }, de: { translation: de } },
  initAsync: false,
  interpolation: { escapeValue: false },
});

/** The first supported language in `languageCodes`, or English. */
export function resolveLanguage(languageCodes: readonly string[]): Language {
  const isSupported = (code: string): code is Language => LANGUAGES.includes(code as Language);
  return languageCodes.find(isSupported) ?? 'en';
}
