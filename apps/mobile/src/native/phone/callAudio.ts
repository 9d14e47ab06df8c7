import InCallManager from 'react-native-incall-manager';

import type { CallAudio } from '../callAudio';
import NativeCallService from '../specs/NativeCallService';
import { setCallActive } from './audioSession';

const VIBRATION_PATTERN_MS = [0, 800, 1200, 800, 1200, 800];
const NO_TIME_LIMIT = -1;

export const phoneCallAudio: CallAudio = {
  async start(hasVideo) {
    setCallActive(true);
    InCallManager.start({ media: hasVideo ? 'video' : 'audio' });
    await NativeCallService?.startService(hasVideo);
  },
  stop() {
    NativeCallService?.stopService();
    InCallManager.stop();
    setCallActive(false);
  },
  setSpeakerEnabled: isEnabled => InCallManager.setForceSpeakerphoneOn(isEnabled),
  setTone(tone) {
    InCallManager.stopRingtone();
    InCallManager.stopRingback();
    if (tone === 'ringtone') {
      InCallManager.startRingtone('_DEFAULT_', VIBRATION_PATTERN_MS, 'default', NO_TIME_LIMIT);
    } else if (tone === 'ringback') {
      InCallManager.startRingback('_DTMF_');
    }
  },
};
