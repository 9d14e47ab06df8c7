import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { QueryState } from '../components/QueryState';
import { Screen, Text } from '../design';
import { DocumentResultView } from '../files/DocumentResultView';
import { EstimateView } from '../files/EstimateView';
import { FailureView } from '../files/FailureView';
import { FileCard } from '../files/FileCard';
import { JobProgressPanel, UploadProgressPanel } from '../files/JobProgressPanel';
import { PickDocumentView } from '../files/PickDocumentView';
import { ResultSkeleton } from '../files/ResultSkeleton';
import { useFileFlow } from '../files/useFileFlow';
import type { ScreenProps } from '../navigation/types';
import { usePreference } from '../state/preferences';

const jobIdSchema = z.string().nullable();

export function DocumentScreen({ navigation, route }: ScreenProps<'Document'>) {
  const { t } = useTranslation();
  const { upload, job, jobQuery, failure } = useFileFlow({
    estimateOnly: true,
    initialJobId: route.params?.jobId,
  });
  const [latestJobId, setLatestJobId] = usePreference('latestDocumentJobId', jobIdSchema, null);
  const title = t('files.document.title');
  const onBack = navigation.goBack;

  if (failure) {
    return (
      <FailureView
        {...failure}
        title={title}
        restartLabel={t('files.document.another')}
        onBack={onBack}
        onRestart={upload.reset}
        onRetry={upload.retry}
      />
    );
  }
  if (job?.status === 'done') {
    return <DocumentResultView job={job} onBack={onBack} onRestart={upload.reset} />;
  }
  if (job?.status === 'estimated') {
    return (
      <EstimateView
        job={job}
        onBack={onBack}
        onRemove={upload.reset}
        onStarted={() => setLatestJobId(job.id)}
      />
    );
  }
  if (upload.jobId !== null) {
    return (
      <Screen title={title} onBack={onBack}>
        <QueryState query={jobQuery} skeleton={<ResultSkeleton />}>
          {runningJob => (
            <>
              <FileCard
                name={runningJob.fileName}
                sizeBytes={runningJob.sizeBytes}
                pageCount={runningJob.pageCount}
              />
              <JobProgressPanel job={runningJob} />
              <Text variant="meta" color="textTertiary" align="center">
                {t('files.document.leaveNote')}
              </Text>
            </>
          )}
        </QueryState>
      </Screen>
    );
  }
  if (upload.file) {
    return (
      <Screen title={title} onBack={onBack}>
        <FileCard name={upload.file.name} sizeBytes={upload.file.sizeBytes} />
        <UploadProgressPanel upload={upload} />
      </Screen>
    );
  }
  return (
    <PickDocumentView
      latestJobId={latestJobId}
      onBack={onBack}
      onPick={upload.startUpload}
      onOpenJob={upload.openJob}
    />
  );
}
