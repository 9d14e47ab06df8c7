import Phone from 'lucide-react-native/icons/phone';
import Video from 'lucide-react-native/icons/video';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '../design';
import type { CallParty } from '../protocol/types.gen';
import { useCalls } from './CallProvider';

export function CallButtons({ peer }: { peer: CallParty }) {
  const { t } = useTranslation();
  const { startCall } = useCalls();
  const name = peer.displayName;
  return (
    <View style={styles.buttons}>
      <IconButton
        icon={Phone}
        color="primary"
        label={t('calls.startVoice', { name })}
        onPress={() => startCall(peer, false)}
      />
      <IconButton
        icon={Video}
        color="primary"
        label={t('calls.startVideo', { name })}
        onPress={() => startCall(peer, true)}
      />
    </View>
  );
}

const styles = StyleSheet.create({ buttons: { flexDirection: 'row' } });
