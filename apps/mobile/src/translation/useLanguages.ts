import { useQuery } from '@tanstack/react-query';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { listLanguagesOptions } from '../protocol/@tanstack/react-query.gen';
import type { LanguageView } from '../protocol/types.gen';
import { DETECT_LANGUAGE } from './useLanguagePair';

export type LanguageCapability = 'textSource' | 'textTarget' | 'speechIn' | 'speechOut' | 'camera';

const STALE_TIME_MS = 5 * 60_000;
const NO_LANGUAGES: LanguageView[] = [];

/** The languages that the server's installed engines serve for this account. */
export function useLanguages() {
  const { t, i18n } = useTranslation();
  const query = useQuery({
    ...listLanguagesOptions(),
    staleTime: STALE_TIME_MS,
    meta: { persist: true },
  });
  const languages = query.data?.items ?? NO_LANGUAGES;
  const nameField = i18n.resolvedLanguage === 'en' ? 'name' : 'nativeName';

  const getLanguage = useCallback(
    (code: string) => languages.find(language => language.code === code),
    [languages]
  );

  const getLanguageName = useCallback(
    (code: string) =>
      code === DETECT_LANGUAGE
        ? t('languages.detect')
        : (getLanguage(code)?.[nameField] ?? code.toUpperCase()),
    [getLanguage, nameField, t]
  );

  return { query, languages, getLanguage, getLanguageName };
}
