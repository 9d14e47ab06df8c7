import { useNavigation } from '@react-navigation/native';
import Phone from 'lucide-react-native/icons/phone';
import { useTranslation } from 'react-i18next';

import { Button } from '../design';
import { TranscriptButton } from '../meetings/TranscriptButton';
import { useCalls } from './CallProvider';
import type { CallState } from './callState';

export function ClosedCallActions({ state }: { state: CallState }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { startCall } = useCalls();
  const { call, feed, peer, hasVideo, isOutgoing } = state;
  const hasTranscript = Boolean(feed?.store.getState().captions.length);
  return (
    <>
      {call && hasTranscript ? (
        <TranscriptButton meetingId={call.id} />
      ) : (
        <Button
          icon={Phone}
          label={t(isOutgoing ? 'calls.callAgain' : 'calls.callBack')}
          onPress={() => startCall(peer, hasVideo)}
        />
      )}
      <Button variant="outline" label={t('common.close')} onPress={() => navigation.goBack()} />
    </>
  );
}
