import Speech, { type EventProps, type VoiceProps } from '@mhpdev/react-native-speech';
import { AudioContext } from 'react-native-audio-api';

import type { SpeechOutput } from '../speechOutput';
import { activateAudioSession } from './audioSession';

/** The patch in patches/ adds these fields on Android. iOS lists only installed, offline voices. */
interface PatchedVoiceProps extends VoiceProps {
  requiresNetwork?: boolean;
  requiresDownload?: boolean;
}

export const phoneSpeechOutput: SpeechOutput = {
  async getVoices() {
    const voices: PatchedVoiceProps[] = await Speech.getAvailableVoices();
    return voices
      .filter(voice => !voice.requiresDownload)
      .map(voice => ({
        id: voice.identifier,
        language: voice.language,
        requiresNetwork: voice.requiresNetwork ?? false,
        isEnhanced: voice.quality === 'Enhanced',
      }));
  },

  async speak(text, voice, signal) {
    await activateAudioSession();
    if (signal.aborted) return;
    const utteranceId = await Speech.speak(text, { voice: voice.id, language: voice.language });
    if (signal.aborted) return Speech.stop();

    const subscriptions: { remove(): void }[] = [];
    await new Promise<void>((resolve, reject) => {
      const handleEnd = ({ id }: EventProps) => {
        if (id === utteranceId) resolve();
      };
      subscriptions.push(
        Speech.onFinish(handleEnd),
        Speech.onStopped(handleEnd),
        Speech.onError(({ id }: EventProps) => {
          if (id === utteranceId) reject(new Error(`Voice ${voice.id} failed to speak`));
        })
      );
      signal.addEventListener('abort', () => Speech.stop().then(resolve, reject));
    }).finally(() => subscriptions.forEach(subscription => subscription.remove()));
  },

  async playWav(wav, signal) {
    await activateAudioSession();
    const context = new AudioContext();
    try {
      const source = context.createBufferSource();
      source.buffer = await context.decodeAudioData(wav);
      if (signal.aborted) return;
      source.connect(context.destination);
      await new Promise<void>(resolve => {
        source.onEnded = () => resolve();
        signal.addEventListener('abort', () => resolve());
        source.start();
      });
    } finally {
      await context.close();
    }
  },
};
