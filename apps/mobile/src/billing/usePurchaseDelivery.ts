import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { refreshMe } from '../api/useMe';
import { useServices } from '../native/services';
import { useIsOnline } from '../state/connectivity';

/** Delivers the store's unfinished purchases at launch and after each reconnection. */
export function usePurchaseDelivery(): void {
  const { billing } = useServices();
  const queryClient = useQueryClient();
  const isOnline = useIsOnline();
  useEffect(
    () => (isOnline ? billing.watchPurchases(() => refreshMe(queryClient)) : undefined),
    [billing, isOnline, queryClient]
  );
}
