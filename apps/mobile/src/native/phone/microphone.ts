import { AppState } from 'react-native';
import { AudioManager } from 'react-native-audio-api';
import AudioRecord from 'react-native-audio-record';

import { SAMPLE_RATE_HZ, type Microphone } from '../microphone';
import { activateAudioSession } from './audioSession';

/** Returns the function that removes the listeners. */
function observeInterruptions(onInterrupted: () => void): () => void {
  // On Android this takes audio focus, which a phone call then takes away.
  AudioManager.observeAudioInterruptions('gainTransient');
  const audioSubscription = AudioManager.addSystemEventListener('interruption', ({ type }) => {
    if (type === 'began') onInterrupted();
  });
  // Both platforms stop delivering microphone audio to a background app.
  const appStateSubscription = AppState.addEventListener('change', state => {
    if (state === 'background') onInterrupted();
  });
  return () => {
    audioSubscription.remove();
    appStateSubscription.remove();
    AudioManager.observeAudioInterruptions(false);
  };
}

/** Depends on patches/react-native-audio-record+0.2.2.patch, which keeps the audio off the disk. */
export const phoneMicrophone: Microphone = {
  async start({ onAudio, onInterrupted }) {
    await activateAudioSession();
    AudioRecord.init({ sampleRate: SAMPLE_RATE_HZ, channels: 1, bitsPerSample: 16 });
    // The library keeps one `data` listener, so this replaces that of the previous recording.
    const audioSubscription = AudioRecord.on('data', onAudio);
    await AudioRecord.start();
    const stopObserving = observeInterruptions(onInterrupted);
    return {
      async stop() {
        stopObserving();
        await AudioRecord.stop();
        audioSubscription.remove();
      },
    };
  },
};
