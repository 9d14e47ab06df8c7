import { useCallback } from 'react';

import type { PackOfferReason } from '../state/packOfferStore';
import { useRuntime } from '../state/runtime';

/** Returns a function that opens the pack offer and resolves to true after a purchase. */
export function usePackOffer(): (reason?: PackOfferReason) => Promise<boolean> {
  const { packOffer } = useRuntime();
  return useCallback((reason = 'tokens') => packOffer.open(reason), [packOffer]);
}
