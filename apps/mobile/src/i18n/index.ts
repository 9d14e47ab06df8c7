import { createInstance } from 'i18next';
import type { i18n } from 'i18next';

import { en } from './en';
import { es } from './es';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export const INTERFACE_LANGUAGES = ['en', 'es'] as const;

/** Returns the first of `languageTags` that has strings, with its region for number formats. */
export function selectInterfaceLanguage(languageTags: string[]): string {
  const isSupported = (tag: string) =>
    INTERFACE_LANGUAGES.some(language => tag.split('-')[0] === language);
  return languageTags.find(isSupported) ?? 'en';
}

export function createI18n(languageTag: string): i18n {
  const instance = createInstance();
  instance.init({
    lng: languageTag,
    fallbackLng: 'en',
    resources: { en: { translation: en }, es: { translation: es } },
    initAsync: false,
    // React Native renders strings as text, so HTML escaping would show as entities.
    interpolation: { escapeValue: false },
  });
  // Spanish does not capitalize a language's name inside a sentence.
  instance.services.formatter?.add('lowercase', (value: string) => value.toLowerCase());
  return instance;
}
