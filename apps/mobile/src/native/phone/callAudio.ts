import { AppRegistry } from 'react-native';
import InCallManager from 'react-native-incall-manager';

import type { CallAudio } from '../callAudio';
import NativeCallService from '../specs/NativeCallService';
import { setCallActive } from './audioSession';
import { isHeadsetConnected, subscribeToHeadsetConnection } from './headset';

const VIBRATION_PATTERN_MS = [0, 800, 1200, 800, 1200, 800];
const NO_TIME_LIMIT = -1;

// On Android, `false` forces the earpiece over a headset. A non-boolean value, which the library's
// types omit, selects the automatic route: a headset, else the earpiece.
const AUTOMATIC_ROUTE = null as unknown as boolean;

// CallServiceModule runs and finishes this task, which keeps timers firing in the background.
AppRegistry.registerHeadlessTask('TolkaCall', () => () => new Promise(() => {}));

export const phoneCallAudio: CallAudio = {
  async start(hasVideo) {
    setCallActive(true);
    // With `video`, Android plays through the speaker until a Bluetooth headset has connected.
    InCallManager.start({ media: 'audio' });
    await NativeCallService?.startService(hasVideo);
  },
  stop() {
    NativeCallService?.stopService();
    InCallManager.stop();
    setCallActive(false);
  },
  setSpeakerEnabled: isEnabled =>
    InCallManager.setForceSpeakerphoneOn(isEnabled || AUTOMATIC_ROUTE),
  isHeadsetConnected,
  subscribeToHeadsetConnection,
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
