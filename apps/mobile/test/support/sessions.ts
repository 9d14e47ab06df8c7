import type { SegmentView, SessionDetail } from '../../src/protocol/types.gen';

export function createSegment(overrides: Partial<SegmentView> = {}): SegmentView {
  return {
    index: 0,
    sourceLang: 'en',
    targetLang: 'es',
    sourceText: 'Good morning',
    translatedText: 'Buenos días',
    ...overrides,
  };
}

/** A higher `number` gives a newer session. */
export function createSession(
  number: number,
  overrides: Partial<SessionDetail> = {}
): SessionDetail {
  const segments = overrides.segments ?? [createSegment()];
  return {
    id: `00000000-0000-4000-8000-${String(number).padStart(12, '0')}`,
    mode: 'text',
    sourceLang: 'en',
    targetLang: 'es',
    status: 'done',
    tokensUsed: 1,
    phi: false,
    engine: null,
    title: segments[0]?.sourceText ?? null,
    preview: segments[0]?.translatedText ?? null,
    segmentCount: segments.length,
    durationMs: segments.at(-1)?.endMs ?? 0,
    createdAt: new Date(Date.UTC(2027, 0, 1, 12, number)).toISOString(),
    speakerNames: {},
    ...overrides,
    segments,
  };
}

/** Routes of the fake API that list `sessions` and return each of them. */
export function createSessionRoutes(sessions: SessionDetail[]) {
  return {
    'GET /sessions': { body: { items: sessions, nextCursor: null } },
    ...Object.fromEntries(sessions.map(body => [`GET /sessions/${body.id}`, { body }])),
  };
}
