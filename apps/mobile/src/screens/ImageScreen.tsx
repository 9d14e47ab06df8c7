import { useTranslation } from 'react-i18next';
import { Image, StyleSheet } from 'react-native';

import { QueryState } from '../components/QueryState';
import { Screen } from '../design';
import { CaptureView } from '../files/CaptureView';
import { FailureView } from '../files/FailureView';
import { JobProgressPanel, UploadProgressPanel } from '../files/JobProgressPanel';
import { MediaFrame } from '../files/MediaFrame';
import { PhotoResultView } from '../files/PhotoResultView';
import { ResultSkeleton } from '../files/ResultSkeleton';
import { useFileFlow } from '../files/useFileFlow';
import type { ScreenProps } from '../navigation/types';

export function ImageScreen({ navigation, route }: ScreenProps<'Image'>) {
  const { t } = useTranslation();
  const { upload, job, jobQuery, failure } = useFileFlow({
    estimateOnly: false,
    initialJobId: route.params?.jobId,
  });
  const title = t('files.image.title');
  const onBack = navigation.goBack;

  if (failure) {
    return (
      <FailureView
        {...failure}
        title={title}
        sourceCapability="camera"
        restartLabel={t('files.image.newPhoto')}
        onBack={onBack}
        onRestart={upload.reset}
        onRetry={upload.retry}
      />
    );
  }
  if (job?.status === 'done') {
    return <PhotoResultView job={job} onBack={onBack} onRestart={upload.reset} />;
  }
  if (upload.file) {
    const footer = job ? <JobProgressPanel job={job} /> : <UploadProgressPanel upload={upload} />;
    return (
      <Screen title={title} onBack={onBack} scroll={false} footer={footer}>
        <MediaFrame>
          <Image
            aria-label={t('files.picture.original')}
            source={{ uri: upload.file.uri }}
            resizeMode="contain"
            style={styles.photo}
          />
        </MediaFrame>
      </Screen>
    );
  }
  if (upload.jobId !== null) {
    return (
      <Screen title={title} onBack={onBack}>
        <QueryState query={jobQuery} skeleton={<ResultSkeleton />}>
          {runningJob => <JobProgressPanel job={runningJob} />}
        </QueryState>
      </Screen>
    );
  }
  return <CaptureView onBack={onBack} onPhoto={upload.startUpload} />;
}

const styles = StyleSheet.create({ photo: { flex: 1 } });
