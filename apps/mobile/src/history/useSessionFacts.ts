import { useTranslation } from 'react-i18next';

import { formatDuration } from '../i18n/timeFormats';
import type { SessionSummary } from '../protocol/types.gen';
import { DETECT_LANGUAGE } from '../translation/useLanguagePair';
import { useLanguages } from '../translation/useLanguages';

/** Returns the status unless it is done, the languages, and the duration if there is one. */
export function useSessionFacts(session: SessionSummary): string[] {
  const { t } = useTranslation();
  const { getLanguageName } = useLanguages();
  const { mode, status, sourceLang, targetLang, durationMs } = session;

  function describeLanguages(): string {
    if (mode === 'assistant') {
      return t('history.mode.assistant');
    }
    const target = getLanguageName(targetLang);
    return sourceLang === targetLang || sourceLang === DETECT_LANGUAGE
      ? target
      : t('languages.pair', { source: getLanguageName(sourceLang), target });
  }

  return [
    ...(status === 'done' ? [] : [t(`history.status.${status}`)]),
    describeLanguages(),
    ...(durationMs > 0 ? [formatDuration(t, durationMs)] : []),
  ];
}
