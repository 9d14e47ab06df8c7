import { useQueryClient } from '@tanstack/react-query';
import type { PropsWithChildren } from 'react';

import { zOrganizationChanged } from '../protocol/zod.gen';
import { useRealtimeEvent, useReconnectListener } from '../realtime/useRealtime';
import { refreshOrganization } from './useOrganization';

/** Applies an invitation, a new role or a removal on whichever screen is open. */
export function OrganizationProvider({ children }: PropsWithChildren) {
  const queryClient = useQueryClient();
  useRealtimeEvent('organization:changed', zOrganizationChanged, () =>
    refreshOrganization(queryClient)
  );

  // The server closes the socket when healthcare mode starts, and sends no event while it is down.
  useReconnectListener(() => refreshOrganization(queryClient));

  return children;
}
