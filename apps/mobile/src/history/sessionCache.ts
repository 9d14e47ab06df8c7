import type { ZodType } from 'zod';

import { ApiError } from '../api/errors';
import { getSession, getSessionAnalytics } from '../protocol/sdk.gen';
import type {
  AnalyticsResponse,
  PageSessionSummary,
  SessionDetail,
  SessionSummary,
} from '../protocol/types.gen';
import { zAnalyticsResponse, zSessionDetail, zSessionSummary } from '../protocol/zod.gen';
import type { Cache } from '../state/storage';

const DETAIL_PREFIX = 'session:';
/** Summaries are stored apart, so that a sync does not decrypt every transcript. */
const SUMMARY_PREFIX = 'sessionSummary:';
const ANALYTICS_PREFIX = 'sessionAnalytics:';
const MAX_CACHED_SESSIONS = 200;
/** 100 minutes of speech or 100,000 characters. A longer session is cached once it is opened. */
const MAX_PREFETCHED_TOKENS = 1000;

export function sortNewestFirst<Session extends SessionSummary>(sessions: Session[]): Session[] {
  return [...sessions].sort((a, b) => Date.parse(b.createdAt) - Date.parse(a.createdAt));
}

/** An entry that an older version of the app wrote in another shape counts as missing. */
function loadEntry<Value>(cache: Cache, key: string, schema: ZodType<Value>) {
  return cache.get(key, schema).catch(() => null);
}

async function loadEntries<Session extends SessionSummary>(
  cache: Cache,
  prefix: string,
  schema: ZodType<Session>
): Promise<Session[]> {
  const keys = await cache.getKeys(prefix);
  const entries = await Promise.all(keys.map(key => loadEntry(cache, key, schema)));
  return sortNewestFirst(entries.filter(entry => entry !== null));
}

export function loadSession(cache: Cache, sessionId: string): Promise<SessionDetail | null> {
  return loadEntry(cache, DETAIL_PREFIX + sessionId, zSessionDetail);
}

export function loadSessions(cache: Cache): Promise<SessionDetail[]> {
  return loadEntries(cache, DETAIL_PREFIX, zSessionDetail);
}

export async function saveSession(cache: Cache, session: SessionDetail): Promise<void> {
  await cache.set(DETAIL_PREFIX + session.id, session);
  await cache.set(SUMMARY_PREFIX + session.id, zSessionSummary.parse(session));
}

export async function removeSession(cache: Cache, sessionId: string): Promise<void> {
  await cache.remove(DETAIL_PREFIX + sessionId);
  await cache.remove(ANALYTICS_PREFIX + sessionId);
  await cache.remove(SUMMARY_PREFIX + sessionId);
}

/** Fetches a session and mirrors the answer in `cache`. Resolves to null once it is deleted. */
export async function downloadSession(
  cache: Cache,
  sessionId: string
): Promise<SessionDetail | null> {
  try {
    const { data } = await getSession({ path: { session_id: sessionId } });
    await saveSession(cache, data);
    return data;
  } catch (error) {
    if (!(error instanceof ApiError && error.code === 'not_found')) {
      throw error;
    }
    await removeSession(cache, sessionId);
    return null;
  }
}

export function loadAnalytics(cache: Cache, sessionId: string): Promise<AnalyticsResponse | null> {
  return loadEntry(cache, ANALYTICS_PREFIX + sessionId, zAnalyticsResponse);
}

export async function downloadAnalytics(
  cache: Cache,
  sessionId: string
): Promise<AnalyticsResponse> {
  const { data } = await getSessionAnalytics({ path: { session_id: sessionId } });
  await cache.set(ANALYTICS_PREFIX + sessionId, data);
  return data;
}

/** Makes `cache` agree with `page`, which lists the newest sessions without a gap. */
export async function syncSessions(
  cache: Cache,
  page: PageSessionSummary,
  signal: AbortSignal
): Promise<void> {
  const cachedSessions = await loadEntries(cache, SUMMARY_PREFIX, zSessionSummary);
  const listedIds = new Set(page.items.map(session => session.id));
  const oldest = page.nextCursor ? page.items.at(-1) : undefined;

  for (const [index, cached] of cachedSessions.entries()) {
    const isInPageRange = !oldest || Date.parse(cached.createdAt) > Date.parse(oldest.createdAt);
    if (index >= MAX_CACHED_SESSIONS || (isInPageRange && !listedIds.has(cached.id))) {
      await removeSession(cache, cached.id);
    }
  }

  for (const session of page.items) {
    const cached = cachedSessions.find(({ id }) => id === session.id);
    const isCurrent =
      cached?.segmentCount === session.segmentCount &&
      cached.status === session.status &&
      cached.tokensUsed === session.tokensUsed;
    if (!isCurrent && session.tokensUsed <= MAX_PREFETCHED_TOKENS && !signal.aborted) {
      await downloadSession(cache, session.id);
    }
  }
}
