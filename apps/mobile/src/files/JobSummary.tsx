import { useTranslation } from 'react-i18next';

import { Text } from '../design';
import type { FileJobView } from '../protocol/types.gen';
import { useLanguages } from '../translation/useLanguages';

/** The languages and the charge of a finished job, on one line. */
export function JobSummary({ job }: { job: FileJobView }) {
  const { t } = useTranslation();
  const { getLanguageName } = useLanguages();
  return (
    <Text variant="meta" color="textTertiary" align="center">
      {t('files.summary', {
        source: getLanguageName(job.sourceLang),
        target: getLanguageName(job.targetLang),
        cost: t('common.tokens', { count: job.tokensUsed }),
      })}
    </Text>
  );
}
