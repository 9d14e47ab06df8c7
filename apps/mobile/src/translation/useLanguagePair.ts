import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { usePreference } from '../state/preferences';

export const DETECT_LANGUAGE = 'auto';

const MAX_RECENT_LANGUAGES = 5;

const pairSchema = z.object({ sourceLang: z.string(), targetLang: z.string() });
const recentLanguagesSchema = z.array(z.string());

export type LanguagePair = z.infer<typeof pairSchema>;

const ENGLISH_TO_SPANISH: LanguagePair = { sourceLang: 'en', targetLang: 'es' };
const SPANISH_TO_ENGLISH: LanguagePair = { sourceLang: 'es', targetLang: 'en' };
const NO_LANGUAGES: string[] = [];

/** The codes that the user picked, most recent first. */
export function useRecentLanguages() {
  const [recentLanguages, setRecentLanguages] = usePreference(
    'recentLanguages',
    recentLanguagesSchema,
    NO_LANGUAGES
  );

  function addRecentLanguages(...codes: string[]) {
    const uniqueCodes = new Set([...codes, ...recentLanguages]);
    uniqueCodes.delete(DETECT_LANGUAGE);
    setRecentLanguages([...uniqueCodes].slice(0, MAX_RECENT_LANGUAGES));
  }

  return { recentLanguages, addRecentLanguages };
}

/** The pair that every translation mode shares. `sourceLang` may be `DETECT_LANGUAGE`. */
export function useLanguagePair() {
  const { i18n } = useTranslation();
  const { recentLanguages, addRecentLanguages } = useRecentLanguages();
  const defaultPair = i18n.resolvedLanguage === 'es' ? SPANISH_TO_ENGLISH : ENGLISH_TO_SPANISH;
  const [{ sourceLang, targetLang }, savePair] = usePreference(
    'languagePair',
    pairSchema,
    defaultPair
  );

  function setPair(pair: LanguagePair) {
    savePair(pair);
    addRecentLanguages(pair.targetLang, pair.sourceLang, targetLang, sourceLang);
  }

  /** The source for a mode that cannot detect it: the most recent other language replaces Detect. */
  const spokenLang =
    [sourceLang, ...recentLanguages, defaultPair.sourceLang].find(
      code => code !== DETECT_LANGUAGE && code !== targetLang
    ) ?? defaultPair.targetLang;

  function swapPair() {
    setPair({ sourceLang: targetLang, targetLang: spokenLang });
  }

  function setSourceLang(code: string) {
    return code === targetLang ? swapPair() : setPair({ sourceLang: code, targetLang });
  }

  function setTargetLang(code: string) {
    return code === sourceLang ? swapPair() : setPair({ sourceLang, targetLang: code });
  }

  return { sourceLang, spokenLang, targetLang, setPair, setSourceLang, setTargetLang, swapPair };
}
