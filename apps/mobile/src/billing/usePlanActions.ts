import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { refreshMe } from '../api/useMe';
import { useErrorToast } from '../components/useErrorToast';
import { useToast } from '../design';
import { useServices } from '../native/services';
import type { PlanOffer } from '../protocol/types.gen';
import { CATALOG_QUERY_KEY } from './useCatalog';
import { usePurchase } from './usePurchase';

/** The three ways to get a plan. Each refreshes the account before it calls `onPlanStarted`. */
export function usePlanActions(onPlanStarted: () => void) {
  const { t } = useTranslation();
  const { billing } = useServices();
  const queryClient = useQueryClient();
  const showToast = useToast();
  const showErrorToast = useErrorToast();

  function announcePlan(message: string): void {
    showToast(message);
    onPlanStarted();
  }

  const trial = useMutation({
    mutationFn: (plan: PlanOffer['plan']) => billing.startTrial(plan),
    async onSettled(_, error) {
      // A failure refreshes too: the trial may have started although its reply was lost.
      await refreshMe(queryClient);
      queryClient.invalidateQueries({ queryKey: CATALOG_QUERY_KEY });
      if (!error) {
        announcePlan(t('billing.plans.trialStarted'));
      }
    },
  });
  const purchase = usePurchase(outcome =>
    announcePlan(t(`billing.plans.${outcome === 'scheduled' ? 'scheduled' : 'subscribed'}`))
  );
  const restoration = useMutation({
    mutationFn: async () => (await billing.restore()) && (await billing.getEntitlement()) !== null,
    async onSuccess(isRestored) {
      await refreshMe(queryClient);
      if (isRestored) {
        announcePlan(t('billing.plans.restored'));
      } else {
        showToast(t('billing.plans.nothingToRestore'), 'error');
      }
    },
    onError: showErrorToast,
  });

  return { trial, purchase, restoration };
}
