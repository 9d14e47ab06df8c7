import { useQueryClient } from '@tanstack/react-query';
import { useEffect, type PropsWithChildren } from 'react';

import { zOrganizationChanged } from '../protocol/zod.gen';
import { useRealtime, useRealtimeEvent } from '../realtime/useRealtime';
import { refreshOrganization } from './useOrganization';

/** Applies an invitation, a new role or a removal on whichever screen is open. */
export function OrganizationProvider({ children }: PropsWithChildren) {
  const queryClient = useQueryClient();
  const realtime = useRealtime();
  useRealtimeEvent('organization:changed', zOrganizationChanged, () =>
    refreshOrganization(queryClient)
  );

  // The server closes the socket when healthcare mode starts, and sends no event while it is down.
  useEffect(() => {
    let wasDisconnected = false;
    return realtime.subscribeToConnection(isConnected => {
      if (isConnected && wasDisconnected) {
        void refreshOrganization(queryClient);
      }
      wasDisconnected = !isConnected;
    });
  }, [queryClient, realtime]);

  return children;
}
