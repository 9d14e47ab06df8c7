import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { useMe } from '../api/useMe';
import {
  deleteSessionMutation,
  getPhrasebookQueryKey,
  renameSpeakerMutation,
} from '../protocol/@tanstack/react-query.gen';
import type { SessionDetail } from '../protocol/types.gen';
import { useAccount } from '../state/account';
import { useIsOnline } from '../state/connectivity';
import { HISTORY_QUERY_KEY, refreshSessions } from './refreshSessions';
import {
  downloadAnalytics,
  downloadSession,
  loadAnalytics,
  loadSession,
  removeSession,
  saveSession,
} from './sessionCache';

const POLL_INTERVAL_MS = 1500;

function getDetailKey(sessionId: string): string[] {
  return [...HISTORY_QUERY_KEY, 'detail', sessionId];
}

function isInProgress(session: SessionDetail | null | undefined): boolean {
  return session?.status === 'recording' || session?.status === 'processing';
}

/** Shows the cached copy until the server answers. `data` is null for a deleted session. */
export function useSessionDetail(sessionId: string) {
  const { cache } = useAccount();
  const { data, isError, isFetching, refetch } = useQuery({
    queryKey: getDetailKey(sessionId),
    queryFn: () => downloadSession(cache, sessionId),
    refetchInterval: query => isInProgress(query.state.data) && POLL_INTERVAL_MS,
    gcTime: 0,
  });
  const cachedSession = useQuery({
    queryKey: ['cachedSession', sessionId],
    queryFn: () => loadSession(cache, sessionId),
    gcTime: 0,
  }).data;

  const session = data === undefined ? (cachedSession ?? undefined) : data;
  return { data: session, isError, isFetching, refetch };
}

/** Offline, returns the analytics that were last shown, if the plan still includes them. */
export function useSessionAnalytics(sessionId: string) {
  const { cache } = useAccount();
  const isOnline = useIsOnline();
  // The plan is part of the key, so an upgrade replaces the upgrade card at once.
  const isIncluded = useMe().data?.subscription?.includesAnalytics ?? false;
  return useQuery({
    queryKey: ['analytics', sessionId, isIncluded, isOnline],
    queryFn: () => (isOnline ? downloadAnalytics : loadAnalytics)(cache, sessionId),
    enabled: isOnline || isIncluded,
    refetchInterval: ({ state }) =>
      isOnline &&
      state.status === 'success' &&
      state.data?.status === 'pending' &&
      POLL_INTERVAL_MS,
    gcTime: 0,
  });
}

export function useRenameSpeaker() {
  const { cache } = useAccount();
  const queryClient = useQueryClient();
  return useMutation({
    ...renameSpeakerMutation(),
    onSuccess(session) {
      queryClient.setQueryData(getDetailKey(session.id), session);
      return saveSession(cache, session);
    },
  });
}

export function useDeleteSession() {
  const { cache } = useAccount();
  const queryClient = useQueryClient();
  return useMutation({
    ...deleteSessionMutation(),
    async onSuccess(_, { path }) {
      await removeSession(cache, path.session_id);
      refreshSessions(queryClient);
      queryClient.invalidateQueries({ queryKey: getPhrasebookQueryKey() });
    },
  });
}
