import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';

import { refreshMe } from '../api/useMe';
import type { PageSessionSummary, SessionSummary } from '../protocol/types.gen';
import { useIsOnline } from '../state/connectivity';
import { refreshSessions } from './refreshSessions';
import { recentSessionsOptions } from './useSessions';

const POLL_INTERVAL_MS = 3000;
/** The modes whose work continues on the server after the user leaves the screen. */
const BACKGROUND_MODES: SessionSummary['mode'][] = ['document', 'image', 'assistant'];

function countJobs(page: PageSessionSummary | undefined): number {
  return (page?.items ?? []).filter(
    ({ mode, status }) => status === 'processing' && BACKGROUND_MODES.includes(mode)
  ).length;
}

/** Refreshes the session lists and the balance when a job ends. */
export function useBackgroundJobPolling(): void {
  const queryClient = useQueryClient();
  const isOnline = useIsOnline();
  const { data } = useQuery({
    ...recentSessionsOptions,
    refetchInterval: ({ state }) => isOnline && countJobs(state.data) > 0 && POLL_INTERVAL_MS,
  });
  const jobCount = countJobs(data);
  const previousJobCount = useRef(jobCount);

  useEffect(() => {
    if (jobCount < previousJobCount.current) {
      refreshMe(queryClient);
      refreshSessions(queryClient);
    }
    previousJobCount.current = jobCount;
  }, [jobCount, queryClient]);
}
