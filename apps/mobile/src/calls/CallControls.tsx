import type { LucideIcon } from 'lucide-react-native';
import Captions from 'lucide-react-native/icons/captions';
import CaptionsOff from 'lucide-react-native/icons/captions-off';
import Mic from 'lucide-react-native/icons/mic';
import MicOff from 'lucide-react-native/icons/mic-off';
import Phone from 'lucide-react-native/icons/phone';
import PhoneOff from 'lucide-react-native/icons/phone-off';
import Video from 'lucide-react-native/icons/video';
import VideoOff from 'lucide-react-native/icons/video-off';
import Volume2 from 'lucide-react-native/icons/volume-2';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useErrorToast } from '../components/useErrorToast';
import {
  createStyles,
  IconButton,
  Row,
  spacing,
  Text,
  useIsNarrowWindow,
  useToast,
} from '../design';
import { useOwnLanguage } from '../meetings/useOwnLanguage';
import type { CallSession } from './callSession';
import type { CallState } from './callState';

const ANSWER_BUTTON_SIZE = 72;

interface ControlsProps {
  session: CallSession;
  state: CallState;
}

export function IncomingCallControls({ session, state }: ControlsProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { language } = useOwnLanguage();
  return (
    <>
      <Text variant="meta" color="textSecondary" align="center">
        {t('calls.serverHearsCall')}
      </Text>
      <Row justify="space-around">
        <View style={styles.answer}>
          <IconButton
            icon={PhoneOff}
            variant="danger"
            size={ANSWER_BUTTON_SIZE}
            label={t('calls.decline')}
            onPress={() => session.hangUp()}
          />
          <Text aria-hidden variant="metaStrong">
            {t('calls.decline')}
          </Text>
        </View>
        <View style={styles.answer}>
          <IconButton
            icon={state.hasVideo ? Video : Phone}
            variant="primary"
            size={ANSWER_BUTTON_SIZE}
            label={t('calls.accept')}
            onPress={() => session.join(language)}
            style={styles.accept}
          />
          <Text aria-hidden variant="metaStrong">
            {t('calls.accept')}
          </Text>
        </View>
      </Row>
    </>
  );
}

export function CallControls({ session, state }: ControlsProps) {
  const { t } = useTranslation();
  const showToast = useToast();
  const showErrorToast = useErrorToast();
  const size = useIsNarrowWindow() ? 48 : 56;
  const { call, isMuted, isSpeakerOn, localVideo, cameraFacing } = state;
  const hasCaptions = call?.hasCaptions ?? true;

  function renderToggle(icon: LucideIcon, label: string, isOn: boolean, onPress: () => void) {
    const variant = isOn ? 'primary' : 'tonal';
    return <IconButton {...{ icon, label, variant, size, onPress }} />;
  }

  function toggleCamera() {
    session
      .setCamera(localVideo ? null : cameraFacing)
      .catch(() => showToast(t('calls.cameraUnavailable'), 'error'));
  }

  function toggleCaptions() {
    session.setCaptionsOn(!hasCaptions).catch(showErrorToast);
  }

  return (
    <Row justify="space-between" gap="xs">
      {renderToggle(
        isMuted ? MicOff : Mic,
        t(isMuted ? 'calls.unmute' : 'calls.mute'),
        isMuted,
        () => session.setMuted(!isMuted)
      )}
      {renderToggle(
        localVideo ? Video : VideoOff,
        t(localVideo ? 'calls.turnCameraOff' : 'calls.turnCameraOn'),
        localVideo !== null,
        toggleCamera
      )}
      {renderToggle(
        hasCaptions ? Captions : CaptionsOff,
        t(hasCaptions ? 'calls.turnCaptionsOff' : 'calls.turnCaptionsOn'),
        hasCaptions,
        toggleCaptions
      )}
      {renderToggle(
        Volume2,
        t(isSpeakerOn ? 'calls.turnSpeakerOff' : 'calls.turnSpeakerOn'),
        isSpeakerOn,
        () => session.setSpeakerOn(!isSpeakerOn)
      )}
      <IconButton
        icon={PhoneOff}
        variant="danger"
        size={size}
        label={t('calls.hangUp')}
        onPress={() => session.hangUp()}
      />
    </Row>
  );
}

const useStyles = createStyles(({ colors }) => ({
  answer: { alignItems: 'center', gap: spacing.sm, paddingVertical: spacing.lg },
  accept: { backgroundColor: colors.success },
}));
