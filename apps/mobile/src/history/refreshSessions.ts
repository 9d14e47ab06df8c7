import type { QueryClient } from '@tanstack/react-query';

export const HISTORY_QUERY_KEY = ['history'];

/** Call after anything that creates, changes or deletes a Session. */
export function refreshSessions(queryClient: QueryClient): Promise<void> {
  return queryClient.invalidateQueries({ queryKey: HISTORY_QUERY_KEY });
}
