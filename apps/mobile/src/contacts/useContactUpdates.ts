import { useQueryClient } from '@tanstack/react-query';

import { zContactsChanged } from '../protocol/zod.gen';
import { useRealtimeEvent, useReconnectListener } from '../realtime/useRealtime';
import { refreshContacts } from './useContacts';

/** Refetches the contact list when it changes, and after a disconnect, which loses events. */
export function useContactUpdates(): void {
  const queryClient = useQueryClient();
  useRealtimeEvent('contacts:changed', zContactsChanged, () => refreshContacts(queryClient));
  useReconnectListener(() => refreshContacts(queryClient));
}
