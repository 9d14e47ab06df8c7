import { createStore } from 'zustand';

export type PackOfferReason = 'tokens' | 'storage' | 'plan' | 'browse';

/** Maps the error code of a 402 or a refused ack to what the offer sells. */
export function getPackOfferReason(errorCode: string): PackOfferReason {
  if (errorCode === 'plan_required') {
    return 'plan';
  }
  return errorCode.includes('storage') ? 'storage' : 'tokens';
}

interface PackOffer {
  reason: PackOfferReason;
  result: Promise<boolean>;
  resolve(isPurchased: boolean): void;
}

export type PackOfferStore = ReturnType<typeof createPackOfferStore>;

export function createPackOfferStore() {
  const store = createStore<{ offer: PackOffer | null }>(() => ({ offer: null }));
  return {
    store,
    /** Resolves to true after a purchase. Concurrent callers share one offer. */
    open(reason: PackOfferReason): Promise<boolean> {
      const openOffer = store.getState().offer;
      if (openOffer) {
        return openOffer.result;
      }
      const { promise, resolve } = Promise.withResolvers<boolean>();
      store.setState({ offer: { reason, result: promise, resolve } });
      return promise;
    },
    close(isPurchased: boolean): void {
      store.getState().offer?.resolve(isPurchased);
      store.setState({ offer: null });
    },
  };
}
