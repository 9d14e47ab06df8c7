import { keepPreviousData, queryOptions, useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';

import { listSessions, searchSessions } from '../protocol/sdk.gen';
import type { PageSessionSummary, SessionSummary } from '../protocol/types.gen';
import { useAccount } from '../state/account';
import { useIsOnline } from '../state/connectivity';
import { HISTORY_QUERY_KEY } from './refreshSessions';
import { filterSessions, type SessionFilter } from './searchOffline';
import { loadSessions, sortNewestFirst } from './sessionCache';

const RECENT_SESSION_COUNT = 50;

export const recentSessionsOptions = queryOptions({
  queryKey: [...HISTORY_QUERY_KEY, 'recent'],
  queryFn: async () => (await listSessions({ query: { limit: RECENT_SESSION_COUNT } })).data,
  meta: { persist: true },
});

export function useRecentSessions() {
  return useQuery(recentSessionsOptions);
}

async function fetchSessionPage(
  { query, mode }: SessionFilter,
  cursor: string | null
): Promise<PageSessionSummary> {
  const response = await (query === ''
    ? listSessions({ query: { mode, cursor } })
    : searchSessions({ body: { query, mode }, query: { cursor } }));
  return response.data;
}

/** The sessions that match `filter`: from the server, or from the cache while offline. */
export function useSessions(filter: SessionFilter) {
  const { cache } = useAccount();
  const isOnline = useIsOnline();
  const recentPage = useRecentSessions().data;

  const remote = useInfiniteQuery({
    queryKey: [...HISTORY_QUERY_KEY, 'list', filter],
    queryFn: ({ pageParam }) => fetchSessionPage(filter, pageParam),
    initialPageParam: null as string | null,
    getNextPageParam: page => page.nextCursor,
    placeholderData: keepPreviousData,
    enabled: isOnline,
    gcTime: 0,
  });
  const cachedSessions = useQuery({
    queryKey: [...HISTORY_QUERY_KEY, 'cached'],
    queryFn: () => loadSessions(cache),
    enabled: !isOnline,
    gcTime: 0,
  }).data;

  const sessions = useMemo((): SessionSummary[] | undefined => {
    if (isOnline) {
      return remote.data?.pages.flatMap(page => page.items);
    }
    // The recent page also lists sessions whose text was not downloaded before going offline.
    const knownSessions = [...(recentPage?.items ?? []), ...(cachedSessions ?? [])];
    if (!recentPage && knownSessions.length === 0) {
      // Nothing has loaded on this phone yet, which does not mean that the history is empty.
      return undefined;
    }
    const sessionsById = new Map(knownSessions.map(session => [session.id, session]));
    return filterSessions(sortNewestFirst([...sessionsById.values()]), filter);
  }, [cachedSessions, filter, isOnline, recentPage, remote.data]);

  return { sessions, remote };
}
