import SwitchCamera from 'lucide-react-native/icons/switch-camera';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { createStyles, IconButton, radius, useToast } from '../design';
import { useServices } from '../native/services';
import type { CameraFacing } from '../native/webRtc';
import type { CallSession } from './callSession';

interface SelfViewProps {
  session: CallSession;
  track: MediaStreamTrack;
  facing: CameraFacing;
}

export function SelfView({ session, track, facing }: SelfViewProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const showToast = useToast();
  const { VideoView } = useServices().webRtc;

  function flipCamera() {
    session
      .setCamera(facing === 'user' ? 'environment' : 'user')
      .catch(() => showToast(t('calls.cameraUnavailable'), 'error'));
  }

  return (
    <View style={styles.frame}>
      <VideoView isOverlay track={track} isMirrored={facing === 'user'} />
      <IconButton
        icon={SwitchCamera}
        variant="tonal"
        label={t('calls.flipCamera')}
        onPress={flipCamera}
        style={styles.flip}
      />
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  frame: {
    width: 104,
    height: 148,
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: radius.panel,
    backgroundColor: colors.surfaceVariant,
  },
  flip: { position: 'absolute', end: 2, bottom: 2 },
}));
