import { act, waitFor } from '@testing-library/react-native';

import { createLanguage } from '../../dev/fakeApi/languages';
import type { DeviceVoice } from '../../src/native/speechOutput';
import type { LanguageView } from '../../src/protocol/types.gen';
import type { FinalSegment } from '../../src/voice/captions';
import { createFakeMicrophone, createFakeSpeechOutput } from '../support/audio';
import { renderScreen, type RenderOptions } from '../support/render';
import { createEnded, SESSION_ID, STREAM_ID } from './fixtures';

interface SpeechScreenOptions extends RenderOptions {
  english?: Partial<LanguageView>;
  spanish?: Partial<LanguageView>;
  voices?: DeviceVoice[];
  /** The final segments that the server sends when the stream stops. */
  segments?: FinalSegment[];
}

let endCurrentStream: (() => Promise<void>) | undefined;

/**
 * Call in a `describe` block's `afterEach`, which runs before the fake API closes. A stream that is
 * still open at that point would keep trying to reconnect.
 */
export async function endOpenStream(): Promise<void> {
  await endCurrentStream?.();
}

/** Renders a speech screen for English and Spanish with a fake microphone and speaker. */
export async function renderSpeechScreen(
  name: 'Voice' | 'Captions' | 'Transcribe',
  { english, spanish, voices, segments = [], ...options }: SpeechScreenOptions = {}
) {
  const microphone = createFakeMicrophone();
  const speechOutput = createFakeSpeechOutput(voices);
  const items = [
    createLanguage({
      code: 'en',
      name: 'English',
      nativeName: 'English',
      speechIn: true,
      ...english,
    }),
    createLanguage({
      code: 'es',
      name: 'Spanish',
      nativeName: 'Español',
      speechIn: true,
      ...spanish,
    }),
  ];
  const { api, services, waitForSocket } = await renderScreen(name, {
    ...options,
    services: { microphone, speechOutput, ...options.services },
    routes: {
      'GET /languages': { body: { items } },
      'POST /speech/synthesis': { body: new Uint8Array(44) },
      ...options.routes,
    },
    events: {
      'stream:start': () => ({
        data: { streamId: STREAM_ID, sessionId: SESSION_ID, nextIndex: 0 },
      }),
      'stream:audio': () => ({ data: { checkpointSequence: 0 } }),
      'stream:stop': () => {
        segments.forEach(segment => api.emit('stream:final', { streamId: STREAM_ID, segment }));
        return { data: createEnded({ segmentCount: segments.length }) };
      },
      ...options.events,
    },
  });
  await waitForSocket();

  /** Resolves once the server has received audio, which implies that the stream has started. */
  async function emitAudio(audio: string): Promise<void> {
    const expectedCount = api.getEventPayloads('stream:audio').length + 1;
    await waitFor(() => expect(microphone.isRecording()).toBe(true));
    await act(() => microphone.emitAudio(audio));
    await waitFor(() => expect(api.getEventPayloads('stream:audio')).toHaveLength(expectedCount));
  }

  endCurrentStream = async () => {
    api.emit('stream:ended', createEnded());
    await waitFor(() => expect(microphone.isRecording()).toBe(false));
  };

  return { api, services, microphone, speechOutput, emitAudio };
}
