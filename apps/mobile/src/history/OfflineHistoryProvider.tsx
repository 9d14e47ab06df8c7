import { useEffect, type PropsWithChildren } from 'react';

import { useAccount } from '../state/account';
import { useIsOnline } from '../state/connectivity';
import { syncSessions } from './sessionCache';
import { useBackgroundJobPolling } from './useBackgroundJobPolling';
import { usePhrasebook } from './usePhrasebook';
import { useRecentSessions } from './useSessions';

/** Keeps the newest sessions and the phrasebook up to date in the encrypted cache. */
export function OfflineHistoryProvider({ children }: PropsWithChildren) {
  const { cache } = useAccount();
  const isOnline = useIsOnline();
  const { data: page, isFetchedAfterMount } = useRecentSessions();
  usePhrasebook();
  useBackgroundJobPolling();

  useEffect(() => {
    if (!page || !isFetchedAfterMount || !isOnline) {
      return undefined;
    }
    const controller = new AbortController();
    // An interrupted sync resumes with the next change of the list or of the connection.
    syncSessions(cache, page, controller.signal).catch(() => {});
    return () => controller.abort();
  }, [cache, isFetchedAfterMount, isOnline, page]);

  return children;
}
