import Trash2 from 'lucide-react-native/icons/trash-2';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { QueryState } from '../components/QueryState';
import { useErrorToast } from '../components/useErrorToast';
import {
  createStyles,
  EmptyState,
  IconButton,
  radius,
  Screen,
  Skeleton,
  spacing,
  useConfirm,
  useToast,
} from '../design';
import { formatPurgeDate } from '../healthcare/retention';
import { useIsHealthcare } from '../healthcare/useIsHealthcare';
import { SessionTranscript } from '../history/SessionTranscript';
import { ShareTranscriptButton } from '../history/ShareTranscriptButton';
import { useDeleteSession, useSessionDetail } from '../history/useSessionDetail';
import type { ScreenProps } from '../navigation/types';

export function SessionDetailScreen({ navigation, route }: ScreenProps<'SessionDetail'>) {
  const { sessionId } = route.params;
  const { t } = useTranslation();
  const confirm = useConfirm();
  const showToast = useToast();
  const showErrorToast = useErrorToast();
  const query = useSessionDetail(sessionId);
  const deletion = useDeleteSession();
  const isHealthcare = useIsHealthcare();
  const session = query.data;

  async function deleteAfterConfirmation() {
    const isConfirmed = await confirm({
      title: t('history.detail.deleteTitle'),
      message: isHealthcare
        ? t('healthcare.holdMessage', { date: formatPurgeDate() })
        : t('history.detail.deleteMessage'),
      confirmLabel: t('common.delete'),
      destructive: true,
    });
    if (!isConfirmed) {
      return;
    }
    deletion.mutate(
      { path: { session_id: sessionId } },
      {
        onSuccess() {
          showToast(t('history.detail.deleted'));
          navigation.goBack();
        },
        onError: showErrorToast,
      }
    );
  }

  return (
    <Screen
      title={session ? t(`history.mode.${session.mode}`) : t('history.title')}
      onBack={navigation.goBack}
      actions={
        session && (
          <>
            {session.segments.length > 0 && <ShareTranscriptButton session={session} />}
            <IconButton
              icon={Trash2}
              label={t('common.delete')}
              loading={deletion.isPending}
              onPress={deleteAfterConfirmation}
            />
          </>
        )
      }
      scroll={false}
      padded={false}
    >
      <QueryState query={query} skeleton={<SessionSkeleton />}>
        {data =>
          data ? (
            <SessionTranscript session={data} />
          ) : (
            <EmptyState icon={Trash2} tone="neutral" title={t('history.detail.deletedTitle')} />
          )
        }
      </QueryState>
    </Screen>
  );
}

function SessionSkeleton() {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View accessible role="progressbar" aria-label={t('common.loading')} style={styles.skeleton}>
      <Skeleton width="70%" height={12} />
      <Skeleton height={140} borderRadius={radius.panel} />
      <Skeleton width="55%" />
      <Skeleton width="85%" height={24} />
    </View>
  );
}

const useStyles = createStyles(() => ({
  skeleton: { gap: spacing.md, paddingHorizontal: spacing.gutter },
}));
