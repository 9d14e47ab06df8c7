import { base64 } from '@scure/base';
import { useMutation, useQuery } from '@tanstack/react-query';
import Download from 'lucide-react-native/icons/download';
import Share2 from 'lucide-react-native/icons/share-2';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';

import { QueryState } from '../components/QueryState';
import { useErrorToast } from '../components/useErrorToast';
import { IconButton, Row, spacing, useToast } from '../design';
import { MediaFrame } from '../files/MediaFrame';
import { readBytes } from '../api/readBytes';
import { useServices } from '../native/services';
import { getAssistantImage } from '../protocol/sdk.gen';

/** The data URI keeps the picture out of the system's unencrypted image cache. */
async function downloadImage(replyId: string) {
  const path = { reply_id: replyId };
  const response = await getAssistantImage({ path, responseType: 'arraybuffer', timeout: 120_000 });
  const mimeType = String(response.headers['content-type']);
  const bytes = readBytes(response);
  return {
    file: { name: `Tolka.${mimeType.replace('image/', '')}`, mimeType, bytes },
    uri: `data:${mimeType};base64,${base64.encode(bytes)}`,
  };
}

export function ImageFrame({ children }: { children: ReactNode }) {
  return (
    <View style={styles.square}>
      <MediaFrame>{children}</MediaFrame>
    </View>
  );
}

export function ImageProgress({ label }: { label: string }) {
  return <ActivityIndicator aria-label={label} style={styles.fill} />;
}

export function ReplyImage({ replyId, prompt }: { replyId: string; prompt: string }) {
  const { t } = useTranslation();
  const { deviceFiles, sharing } = useServices();
  const showToast = useToast();
  const showErrorToast = useErrorToast();
  const query = useQuery({
    queryKey: ['assistantImage', replyId],
    queryFn: () => downloadImage(replyId),
    staleTime: Infinity,
    gcTime: 30_000,
  });
  const share = useMutation({ mutationFn: sharing.shareFile, onError: showErrorToast });
  const save = useMutation({
    mutationFn: deviceFiles.saveFile,
    onSuccess: isSaved => isSaved && showToast(t('files.saved')),
    onError: showErrorToast,
  });
  const label = t('assistant.imageOf', { prompt });

  return (
    <ImageFrame>
      <QueryState query={query} skeleton={<ImageProgress label={t('common.loading')} />}>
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
            <Row style={styles.actions}>
              <IconButton
                icon={Download}
                variant="tonal"
                label={t('common.save')}
                onPress={() => save.mutate(file)}
              />
              <IconButton
                icon={Share2}
                variant="tonal"
                label={t('common.share')}
                onPress={() => share.mutate(file)}
              />
            </Row>
          </>
        )}
      </QueryState>
    </ImageFrame>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  square: { width: '100%', maxWidth: 420, aspectRatio: 1 },
  actions: { position: 'absolute', end: spacing.sm, bottom: spacing.sm },
});
