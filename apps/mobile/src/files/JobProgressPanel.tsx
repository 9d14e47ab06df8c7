import { useTranslation } from 'react-i18next';

import { useErrorToast } from '../components/useErrorToast';
import { Button, createStyles, Panel, ProgressBar, Row, spacing, Text } from '../design';
import type { FileJobView } from '../protocol/types.gen';
import { getJobProgress } from './jobProgress';
import { useCancelJob } from './useFileJob';
import type { FileUpload } from './useFileUpload';

interface ProgressPanelProps {
  title: string;
  detail?: string;
  progress: number | undefined;
  isCancelling?: boolean;
  onCancel: () => void;
}

function ProgressPanel({ title, detail, progress, isCancelling, onCancel }: ProgressPanelProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Panel style={styles.panel}>
      <Row justify="space-between" wrap>
        <Text aria-live="polite" variant="bodyStrong" style={styles.title}>
          {title}
        </Text>
        {detail ? (
          <Text variant="meta" color="textSecondary">
            {detail}
          </Text>
        ) : null}
      </Row>
      <ProgressBar label={title} progress={progress} />
      <Button
        compact
        variant="text"
        label={t('common.cancel')}
        loading={isCancelling}
        onPress={onCancel}
      />
    </Panel>
  );
}

export function UploadProgressPanel({ upload }: { upload: FileUpload }) {
  const { t } = useTranslation();
  const isSent = upload.progress >= 1;
  return (
    <ProgressPanel
      title={t(isSent ? 'files.checking' : 'files.uploading')}
      detail={isSent ? undefined : t('files.percent', { value: Math.round(upload.progress * 100) })}
      progress={isSent ? undefined : upload.progress}
      onCancel={upload.reset}
    />
  );
}

export function JobProgressPanel({ job }: { job: FileJobView }) {
  const { t } = useTranslation();
  const showErrorToast = useErrorToast();
  const cancelJob = useCancelJob();
  const hasPages = job.stage !== null && job.pageCount > 1;
  const page = Math.min(job.completedPageCount + 1, job.pageCount);
  return (
    <ProgressPanel
      title={t(`files.stage.${job.stage ?? 'waiting'}`)}
      detail={hasPages ? t('files.pageOf', { page, pageCount: job.pageCount }) : undefined}
      progress={hasPages ? getJobProgress(job) : undefined}
      isCancelling={cancelJob.isPending}
      onCancel={() => cancelJob.mutate(job.id, { onError: showErrorToast })}
    />
  );
}

const useStyles = createStyles(() => ({
  // The Cancel button's touch target already pads the bottom edge.
  panel: { paddingBottom: spacing.xs },
  title: { flexShrink: 1 },
}));
