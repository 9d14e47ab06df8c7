import { StackActions, useNavigation } from '@react-navigation/native';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import FileText from 'lucide-react-native/icons/file-text';
import { useTranslation } from 'react-i18next';

import { useErrorToast } from '../components/useErrorToast';
import { Button, useToast } from '../design';
import { refreshSessions } from '../history/refreshSessions';
import { saveMeetingTranscriptMutation } from '../protocol/@tanstack/react-query.gen';

/** Replaces the screen of a finished call or room with its Session. */
export function TranscriptButton({ meetingId }: { meetingId: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const queryClient = useQueryClient();
  const showToast = useToast();
  const showErrorToast = useErrorToast();
  const save = useMutation({
    ...saveMeetingTranscriptMutation(),
    onSuccess({ sessionId }) {
      if (!sessionId) return showToast(t('calls.noTranscript'), 'error');
      void refreshSessions(queryClient);
      navigation.dispatch(StackActions.replace('SessionDetail', { sessionId }));
    },
    onError: showErrorToast,
  });

  return (
    <Button
      icon={FileText}
      label={t('calls.viewTranscript')}
      loading={save.isPending}
      onPress={() => save.mutate({ path: { meeting_id: meetingId } })}
    />
  );
}
