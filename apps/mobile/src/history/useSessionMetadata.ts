import { useTranslation } from 'react-i18next';

import { formatDuration } from '../i18n/timeFormats';
import type { SessionSummary } from '../protocol/types.gen';
import { useLanguages } from '../translation/useLanguages';

/** Returns the status unless it is done, the languages, and the duration if there is one. */
export function useSessionMetadata(session: SessionSummary): string[] {
  const { t } = useTranslation();
  const { getPairName } = useLanguages();
  const { mode, status, sourceLang, targetLang, durationMs } = session;

  return [
    ...(status === 'done' ? [] : [t(`history.status.${status}`)]),
    mode === 'assistant' ? t('history.mode.assistant') : getPairName(sourceLang, targetLang),
    ...(durationMs > 0 ? [formatDuration(t, durationMs)] : []),
  ];
}
