import { loadSessions, saveSession, syncSessions } from '../../src/history/sessionCache';
import type { SessionDetail } from '../../src/protocol/types.gen';
import { createCache } from '../../src/state/storage';
import { createMemoryStorage } from '../support/services';
import { createSession } from '../support/sessions';

const oldest = createSession(1);
const middle = createSession(2);
const newest = createSession(3);

async function syncFullCache(items: SessionDetail[], nextCursor: string | null) {
  const cache = createCache(createMemoryStorage());
  await Promise.all([oldest, middle, newest].map(session => saveSession(cache, session)));
  await syncSessions(cache, { items, nextCursor }, new AbortController().signal);
  return (await loadSessions(cache)).map(session => session.id);
}

test('a session deleted on another device leaves the cache', async () => {
  expect(await syncFullCache([newest, oldest], null)).toEqual([newest.id, oldest.id]);
});

test('a session older than the page stays in the cache', async () => {
  expect(await syncFullCache([newest], 'cursor')).toEqual([newest.id, middle.id, oldest.id]);
});
