import type { PropsWithChildren } from 'react';
import { useStore } from 'zustand';

import { useMe } from '../api/useMe';
import { useRuntime } from '../state/runtime';
import { PackOfferSheet } from './PackOfferSheet';
import { SharedBalanceSheet } from './SharedBalanceSheet';
import { usePurchaseDelivery } from './usePurchaseDelivery';

/** Shows the pack offer over any screen, after a 402 or a `usePackOffer` call. */
export function PackOfferProvider({ children }: PropsWithChildren) {
  usePurchaseDelivery();
  const offer = useStore(useRuntime().packOffer.store, state => state.offer);
  const me = useMe().data;
  // Packs and storage are usable only with a plan.
  const hasPlan = me?.subscription && me.subscription.status !== 'expired';
  const OfferSheet = me?.usesOrgTokens ? SharedBalanceSheet : PackOfferSheet;
  return (
    <>
      {children}
      {offer && <OfferSheet reason={hasPlan ? offer.reason : 'plan'} />}
    </>
  );
}
