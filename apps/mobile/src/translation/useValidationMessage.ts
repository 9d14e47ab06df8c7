import { useTranslation } from 'react-i18next';

import type { TranslationRequest } from '../protocol/types.gen';
import { countCharacters, MAX_TEXT_LENGTH } from './textLimits';
import { DETECT_LANGUAGE } from './useLanguagePair';
import { useLanguages } from './useLanguages';

/** Returns the message for a request that the server is known to refuse, or null. */
export function useValidationMessage({
  text,
  sourceLang,
  targetLang,
}: TranslationRequest): string | null {
  const { t } = useTranslation();
  const { query, getLanguage } = useLanguages();

  const excessLength = countCharacters(text) - MAX_TEXT_LENGTH;
  if (excessLength > 0) {
    return t('translation.tooLong', { count: excessLength });
  }

  const source = getLanguage(sourceLang);
  const target = getLanguage(targetLang);
  const isServed = (sourceLang === DETECT_LANGUAGE || source?.textSource) && target?.textTarget;
  if (query.data === undefined || isServed) {
    return null;
  }
  return source?.awaitingApproval || target?.awaitingApproval
    ? t('translation.errors.engine_not_approved')
    : t('translation.errors.unsupported_pair');
}
