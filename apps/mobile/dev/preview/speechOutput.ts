import type { SpeechOutput } from '../../src/native/speechOutput';

/** Reports no device voices, so the preview always plays the server's audio. */
export const previewSpeechOutput: SpeechOutput = {
  getVoices: () => Promise.resolve([]),

  speak: (_text, voice) => Promise.reject(new Error(`The preview has no voice ${voice.id}`)),

  async playWav(wav, signal) {
    if (signal.aborted) return;
    const url = URL.createObjectURL(new Blob([wav], { type: 'audio/wav' }));
    const audio = new Audio(url);
    try {
      await new Promise<void>((resolve, reject) => {
        audio.addEventListener('ended', () => resolve());
        signal.addEventListener('abort', () => resolve());
        audio.play().catch(reject);
      });
    } finally {
      audio.pause();
      URL.revokeObjectURL(url);
    }
  },
};
