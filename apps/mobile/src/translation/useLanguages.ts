import { useQuery } from '@tanstack/react-query';
import { useCallback, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { languageNames as englishNames } from '../i18n/en/languageNames';
import { languageNames as spanishNames } from '../i18n/es/languageNames';
import { listLanguagesOptions } from '../protocol/@tanstack/react-query.gen';
import type { LanguageView } from '../protocol/types.gen';
import { DETECT_LANGUAGE } from './useLanguagePair';

export type LanguageCapability = 'textSource' | 'textTarget' | 'speechIn' | 'speechOut' | 'camera';

type LanguageNames = Partial<Record<string, string>>;

const STALE_TIME_MS = 5 * 60_000;
const NO_LANGUAGES: LanguageView[] = [];

/** The server names and sorts languages in English. */
function localizeToSpanish(languages: LanguageView[]): LanguageView[] {
  const names: LanguageNames = spanishNames;
  return languages
    .map(language => ({ ...language, name: names[language.code] ?? language.nativeName }))
    .sort((first, second) => first.name.localeCompare(second.name, 'es'));
}

/**
 * The languages that the server's installed engines serve for this account. Names ship with the
 * app, so they also cover the time before the list loads and a language that is no longer served.
 */
export function useLanguages() {
  const { t, i18n } = useTranslation();
  const query = useQuery({
    ...listLanguagesOptions(),
    staleTime: STALE_TIME_MS,
    meta: { persist: true },
  });
  const items = query.data?.items ?? NO_LANGUAGES;
  const isSpanish = i18n.resolvedLanguage === 'es';
  const names: LanguageNames = isSpanish ? spanishNames : englishNames;
  const languages = useMemo(
    () => (isSpanish ? localizeToSpanish(items) : items),
    [isSpanish, items]
  );

  const getLanguage = useCallback(
    (code: string) => languages.find(language => language.code === code),
    [languages]
  );

  const getLanguageName = useCallback(
    (code: string) =>
      code === DETECT_LANGUAGE
        ? t('languages.detect')
        : (names[code] ?? getLanguage(code)?.name ?? code.toUpperCase()),
    [getLanguage, names, t]
  );

  /** Names only the target when the source is the same or unknown. */
  function getPairName(sourceLang: string, targetLang: string): string {
    const target = getLanguageName(targetLang);
    return sourceLang === targetLang || sourceLang === DETECT_LANGUAGE
      ? target
      : t('languages.pair', { source: getLanguageName(sourceLang), target });
  }

  return { query, languages, getLanguage, getLanguageName, getPairName };
}
