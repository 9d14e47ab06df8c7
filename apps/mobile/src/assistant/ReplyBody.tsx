import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ApiError, useErrorMessage } from '../api/errors';
import { Banner, Skeleton, spacing, Text } from '../design';
import { MediaSpinner } from '../files/MediaFrame';
import type { ReplyView } from '../protocol/types.gen';
import { Markdown } from './Markdown';
import { ImageFrame, ReplyImage } from './ReplyImage';

interface ReplyBodyProps {
  reply: ReplyView;
  prompt: string;
  onRetry?: () => void;
}

export function ReplyBody({ reply, prompt, onRetry }: ReplyBodyProps) {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const isWaiting = reply.status === 'generating' && reply.text === '';
  const retryAction = onRetry && { label: t('common.retry'), onPress: onRetry };
  const notes = [
    reply.status === 'stopped' && t('assistant.notes.stopped'),
    reply.reachedOutputLimit && t('assistant.notes.outputLimit'),
    reply.omittedContext && reply.text !== '' && t(`assistant.notes.${reply.omittedContext}`),
  ].filter(Boolean);

  return (
    <>
      {isWaiting && reply.kind === 'image' && (
        <ImageFrame>
          <MediaSpinner label={t('assistant.drawing')} />
        </ImageFrame>
      )}
      {isWaiting && reply.kind === 'chat' && (
        <View accessible role="progressbar" aria-label={t('assistant.writing')} style={styles.wait}>
          <Skeleton width="90%" />
          <Skeleton width="60%" />
        </View>
      )}
      {reply.text !== '' && <Markdown text={reply.text} />}
      {reply.imageFileId !== null && <ReplyImage replyId={reply.id} prompt={prompt} />}
      {notes.length > 0 && (
        <Text variant="meta" color="textSecondary">
          {notes.join(' ')}
        </Text>
      )}
      {reply.errorCode !== null && (
        <Banner
          tone="error"
          message={getErrorMessage(new ApiError(reply.errorCode))}
          action={retryAction}
        />
      )}
      {retryAction && reply.status === 'done' && !reply.isCostExact && (
        <Banner tone="neutral" message={t('assistant.notes.usageMissing')} action={retryAction} />
      )}
    </>
  );
}

const styles = StyleSheet.create({ wait: { gap: spacing.sm, paddingVertical: spacing.xs } });
