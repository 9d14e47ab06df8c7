import { useQuery, type QueryClient } from '@tanstack/react-query';

import { listContactsOptions, listContactsQueryKey } from '../protocol/@tanstack/react-query.gen';

export function refreshContacts(queryClient: QueryClient): Promise<void> {
  return queryClient.invalidateQueries({ queryKey: listContactsQueryKey() });
}

/** The people whom the user can message and call, with invitations and blocks. */
export function useContacts() {
  return useQuery({ ...listContactsOptions(), meta: { persist: true } });
}
