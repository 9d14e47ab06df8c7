import { useQueryClient } from '@tanstack/react-query';
import { useEffect, type PropsWithChildren } from 'react';

import { useMe } from '../api/useMe';
import { getOrganizationQueryKey } from '../protocol/@tanstack/react-query.gen';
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

  // `isPlanActive` follows the owner's subscription, whose changes cause no `organization:changed`.
  const subscription = useMe().data?.subscription;
  useEffect(() => {
    void queryClient.invalidateQueries(
      { queryKey: getOrganizationQueryKey() },
      { cancelRefetch: false }
    );
  }, [queryClient, subscription?.plan, subscription?.status]);

  return children;
}
