import { useMutation, useQueryClient } from '@tanstack/react-query';

import { refreshMe } from '../api/useMe';
import { useServices } from '../native/services';
import { useAccount } from '../state/account';

/** Buys a product by its ID. The account is current by the time the mutation succeeds. */
export function usePurchase(onPurchased: (outcome: 'success' | 'scheduled') => void) {
  const { billing, haptics } = useServices();
  const { userId } = useAccount();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (productId: string) => billing.purchase(productId, userId),
    async onSuccess(outcome) {
      if (outcome === 'success' || outcome === 'scheduled') {
        await refreshMe(queryClient);
        haptics.trigger('success');
        onPurchased(outcome);
      }
    },
  });
}
