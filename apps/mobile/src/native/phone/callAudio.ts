import { AppRegistry, Platform } from 'react-native';
import InCallManager from 'react-native-incall-manager';

import type { CallAudio } from '../callAudio';
import NativeCallService from '../specs/NativeCallService';
import { setCallActive } from './audioSession';

const VIBRATION_PATTERN_MS = [0, 800, 1200, 800, 1200, 800];
const NO_TIME_LIMIT = -1;

// On Android, `false` forces the earpiece over a headset. Any other value selects the automatic
// route: a headset, else the earpiece for the media type `audio`. The library's types omit this.
const SPEAKER_OFF = (Platform.OS === 'android' ? null : false) as boolean;

// CallServiceModule runs and finishes this task, which keeps timers firing in the background.
AppRegistry.registerHeadlessTask('TolkaCall', () => () => new Promise(() => {}));

export const phoneCallAudio: CallAudio = {
  async start(hasVideo) {
    setCallActive(true);
    InCallManager.start({ media: hasVideo && Platform.OS === 'ios' ? 'video' : 'audio' });
    await NativeCallService?.startService(hasVideo);
  },
  stop() {
    NativeCallService?.stopService();
    InCallManager.stop();
    setCallActive(false);
  },
  setSpeakerEnabled: isEnabled => InCallManager.setForceSpeakerphoneOn(isEnabled || SPEAKER_OFF),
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
