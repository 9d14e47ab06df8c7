import { useQuery } from '@tanstack/react-query';
import Download from 'lucide-react-native/icons/download';
import Share2 from 'lucide-react-native/icons/share-2';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View } from 'react-native';

import { readBytes } from '../api/readBytes';
import { QueryState } from '../components/QueryState';
import { IconButton, Row, spacing } from '../design';
import { createDataUri } from '../files/dataUri';
import { DOWNLOAD_TIMEOUT_MS } from '../files/fileTypes';
import { MediaFrame, MediaSpinner } from '../files/MediaFrame';
import { useFileActions } from '../files/useFileActions';
import type { SharedFile } from '../native/sharing';
import { getAssistantImage } from '../protocol/sdk.gen';

async function downloadImage(replyId: string) {
  const path = { reply_id: replyId };
  const response = await getAssistantImage({
    path,
    responseType: 'arraybuffer',
    timeout: DOWNLOAD_TIMEOUT_MS,
  });
  const mimeType = String(response.headers['content-type']);
  const bytes = readBytes(response);
  return {
    file: { name: `Tolka.${mimeType.replace('image/', '')}`, mimeType, bytes },
    uri: createDataUri(mimeType, bytes),
  };
}

export function ImageFrame({ children }: { children: ReactNode }) {
  return (
    <View style={styles.square}>
      <MediaFrame>{children}</MediaFrame>
    </View>
  );
}

export function ReplyImage({ replyId, prompt }: { replyId: string; prompt: string }) {
  const { t } = useTranslation();
  const query = useQuery({
    queryKey: ['assistantImage', replyId],
    queryFn: () => downloadImage(replyId),
    staleTime: Infinity,
    gcTime: 30_000,
  });
  const label = t('assistant.imageOf', { prompt });

  return (
    <ImageFrame>
      <QueryState query={query} skeleton={<MediaSpinner />}>
        {({ file, uri }) => (
          <>
            <Image
              accessible
              alt={label}
              aria-label={label}
              source={{ uri }}
              resizeMode="contain"
              style={styles.fill}
            />
            <ImageActions file={file} />
          </>
        )}
      </QueryState>
    </ImageFrame>
  );
}

function ImageActions({ file }: { file: SharedFile }) {
  const { t } = useTranslation();
  const { save, share } = useFileActions(() => file);
  return (
    <Row style={styles.actions}>
      <IconButton icon={Download} variant="tonal" label={t('common.save')} onPress={save.mutate} />
      <IconButton icon={Share2} variant="tonal" label={t('common.share')} onPress={share.mutate} />
    </Row>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  square: { width: '100%', maxWidth: 420, aspectRatio: 1 },
  actions: { position: 'absolute', end: spacing.sm, bottom: spacing.sm },
});
