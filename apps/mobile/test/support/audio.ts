import type { Microphone, RecordingListener } from '../../src/native/microphone';
import type { DeviceVoice, SpeechOutput } from '../../src/native/speechOutput';

export function createFakeMicrophone() {
  let listener: RecordingListener | null = null;
  const microphone: Microphone = {
    async start(recordingListener) {
      listener = recordingListener;
      return {
        async stop() {
          listener = null;
        },
      };
    },
  };
  return {
    ...microphone,
    isRecording: () => listener !== null,
    emitAudio: (audio: string) => listener?.onAudio(audio),
    interrupt: () => listener?.onInterrupted(),
  };
}

/** Each playback lasts until `finishPlayback` is called or its signal aborts. */
export function createFakeSpeechOutput(voices: DeviceVoice[] = []) {
  let finish: (() => void) | null = null;
  const waitUntilFinished = (signal: AbortSignal) =>
    new Promise<void>(resolve => {
      finish = () => {
        finish = null;
        resolve();
      };
      signal.addEventListener('abort', finish);
    });
  const speechOutput = {
    getVoices: async () => voices,
    speak: jest.fn((_text: string, _voice: DeviceVoice, signal: AbortSignal) =>
      waitUntilFinished(signal)
    ),
    playWav: jest.fn((_wav: ArrayBuffer, signal: AbortSignal) => waitUntilFinished(signal)),
  } satisfies SpeechOutput;
  return { ...speechOutput, isPlaying: () => finish !== null, finishPlayback: () => finish?.() };
}
