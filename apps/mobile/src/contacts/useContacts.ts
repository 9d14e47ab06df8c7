import { useQuery, useQueryClient, type QueryClient } from '@tanstack/react-query';

import { listContactsOptions, listContactsQueryKey } from '../protocol/@tanstack/react-query.gen';
import { zContactsChanged } from '../protocol/zod.gen';
import { useRealtimeEvent } from '../realtime/useRealtime';

export function refreshContacts(queryClient: QueryClient): Promise<void> {
  return queryClient.invalidateQueries({ queryKey: listContactsQueryKey() });
}

/** The people whom the user can message and call, with invitations and blocks. */
export function useContacts() {
  const queryClient = useQueryClient();
  useRealtimeEvent('contacts:changed', zContactsChanged, () => refreshContacts(queryClient));
  return useQuery({ ...listContactsOptions(), meta: { persist: true } });
}
