import { useTranslation } from 'react-i18next';

import { ValuesWarning } from '../components/ValuesWarning';
import { LIMITED_FONT_SCALE, Text } from '../design';
import type { FileJobView } from '../protocol/types.gen';
import { useLanguages } from '../translation/useLanguages';
import { useJobSegments } from './useJobOutput';

/** The languages and the charge of a finished job, and a warning if it changed a value. */
export function JobSummary({ job }: { job: FileJobView }) {
  const { t } = useTranslation();
  const { getLanguageName } = useLanguages();
  const segments = useJobSegments(job).data;
  return (
    <>
      {segments?.some(({ valuesPreserved }) => valuesPreserved === false) && <ValuesWarning />}
      <Text
        variant="meta"
        color="textTertiary"
        align="center"
        maxFontSizeMultiplier={LIMITED_FONT_SCALE}
      >
        {t('files.summary', {
          source: getLanguageName(job.sourceLang),
          target: getLanguageName(job.targetLang),
          cost: t('common.tokens', { count: job.tokensUsed }),
        })}
      </Text>
    </>
  );
}
