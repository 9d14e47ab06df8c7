import { useQuery, type QueryClient } from '@tanstack/react-query';

import { listCallsOptions, listCallsQueryKey } from '../protocol/@tanstack/react-query.gen';

export function refreshCalls(queryClient: QueryClient): Promise<void> {
  return queryClient.invalidateQueries({ queryKey: listCallsQueryKey() });
}

export function useRecentCalls() {
  return useQuery({ ...listCallsOptions(), meta: { persist: true } });
}

export function useMissedCallCount(): number {
  return useRecentCalls().data?.unseenCount ?? 0;
}
