import type { StreamEnded, StreamPartial } from '../../src/protocol/types.gen';
import type { FinalSegment } from '../../src/voice/captions';

export const STREAM_ID = '00000000-0000-4000-8000-000000000001';
export const SESSION_ID = '00000000-0000-4000-8000-000000000002';

export function createSegment(overrides: Partial<FinalSegment> = {}): FinalSegment {
  return {
    index: 0,
    speakerLabel: null,
    sourceText: 'Good morning.',
    translatedText: 'Buenos días.',
    sourceLang: 'en',
    targetLang: 'es',
    startMs: 0,
    endMs: 1000,
    ...overrides,
  };
}

export function createPartial(overrides: Partial<StreamPartial> = {}): StreamPartial {
  return {
    streamId: STREAM_ID,
    index: 0,
    text: 'Good mourning',
    stableText: 'Good',
    translatedText: 'Buen luto',
    stableTranslatedText: '',
    ...overrides,
  };
}

/** Returns a base64 chunk in which every sample equals `sample`. */
export function createAudio(sample: number, sampleCount = 160): string {
  return Buffer.from(new Int16Array(sampleCount).fill(sample).buffer).toString('base64');
}

export function createEnded(overrides: Partial<StreamEnded> = {}): StreamEnded {
  return {
    streamId: STREAM_ID,
    sessionId: SESSION_ID,
    reason: 'stopped',
    segmentCount: 1,
    tokensUsed: 1,
    ...overrides,
  };
}
