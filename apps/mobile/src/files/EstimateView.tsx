import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';

import { useErrorMessage } from '../api/errors';
import { useMe } from '../api/useMe';
import { Banner, Button, IconButton, Panel, Screen, Text } from '../design';
import type { FileJobView } from '../protocol/types.gen';
import { useIsOnline } from '../state/connectivity';
import { LanguagePairBar } from '../translation/LanguagePairBar';
import { useLanguagePair } from '../translation/useLanguagePair';
import { FileCard } from './FileCard';
import { useCancelJob, useStartJob } from './useFileJob';

interface EstimateViewProps {
  job: FileJobView;
  onBack: () => void;
  onRemove: () => void;
  onStarted: () => void;
}

export function EstimateView({ job, onBack, onRemove, onStarted }: EstimateViewProps) {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const isOnline = useIsOnline();
  const { sourceLang, targetLang } = useLanguagePair();
  const balance = useMe().data?.subscription?.tokenBalance;
  const startJob = useStartJob(job.id, onStarted);
  const cancelJob = useCancelJob();
  const cost = t('common.tokens', { count: job.estimatedTokens });

  function removeFile() {
    // If this request fails, the server drops the unused upload by itself.
    cancelJob.mutate(job.id);
    onRemove();
  }

  const footer = (
    <>
      <LanguagePairBar disabled={startJob.isPending} />
      <Button
        label={t('files.translate')}
        loading={startJob.isPending}
        disabled={!isOnline}
        onPress={() => startJob.mutate({ sourceLang, targetLang })}
      />
    </>
  );

  return (
    <Screen title={t('files.document.title')} onBack={onBack} footer={footer}>
      <FileCard
        name={job.fileName}
        sizeBytes={job.sizeBytes}
        pageCount={job.pageCount}
        action={<IconButton icon={X} label={t('files.document.remove')} onPress={removeFile} />}
      />
      {startJob.error && <Banner tone="error" message={getErrorMessage(startJob.error)} />}
      <Panel>
        <Text variant="label" color="primary">
          {t('files.document.cost')}
        </Text>
        <Text variant="title">
          {job.isEstimateExact ? cost : t('files.document.aboutCost', { cost })}
        </Text>
        {balance !== undefined && (
          <Text color={balance < job.estimatedTokens ? 'warning' : 'textSecondary'}>
            {t('files.document.balance', { balance: t('common.tokens', { count: balance }) })}
          </Text>
        )}
        <Text variant="meta" color="textTertiary">
          {t(job.isEstimateExact ? 'files.document.refundNote' : 'files.document.scanNote')}
        </Text>
      </Panel>
    </Screen>
  );
}
