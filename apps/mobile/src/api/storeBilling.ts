import type { Billing, PurchaseOutcome } from '../native/billing';
import type { Spec as NativeStore, StorePurchase } from '../native/specs/NativeStore';
import { getAccount, getCatalog, submitPurchase } from '../protocol/sdk.gen';
import type { Store } from '../protocol/types.gen';
import { ApiError, getErrorCode } from './errors';
import { serverBilling } from './serverBilling';
import { hasRenewingPlan } from './useMe';

const SUBSCRIPTIONS_URLS: Record<Store, string> = {
  app_store: 'https://apps.apple.com/account/subscriptions',
  play_store: 'https://play.google.com/store/account/subscriptions',
};

/** The native module rejects with an `Error` that has a `code`. */
async function callStore<Result>(call: Promise<Result>): Promise<Result> {
  try {
    return await call;
  } catch (error) {
    const { code = 'purchase_failed', message } = error as { code?: string; message: string };
    throw new ApiError(code, message);
  }
}

/** The release `Billing`: the store takes the payment, and the server verifies and grants it. */
export function createStoreBilling(nativeStore: NativeStore, store: Store): Billing {
  /** The store keeps a purchase until it is finished, so a failure here is retried later. */
  async function deliverPurchase({ productId, proof, transactionId }: StorePurchase) {
    await submitPurchase({ body: { store, productId, proof } });
    await callStore(nativeStore.finishPurchase(transactionId));
  }

  async function deliverPaidPurchase(purchase: StorePurchase): Promise<PurchaseOutcome> {
    try {
      await deliverPurchase(purchase);
    } catch (error) {
      throw getErrorCode(error) === 'foreign_purchase'
        ? error
        : new ApiError('purchase_undelivered');
    }
    return 'success';
  }

  /** Returns the proof of the plan that `productId` replaces, or null if it replaces none. */
  async function findReplacedProof(productId: string, ownedPurchases: StorePurchase[]) {
    const planIds = (await getCatalog()).data.plans.map(plan => plan.productId);
    if (!planIds.includes(productId)) {
      return null;
    }
    const ownedPlan = ownedPurchases.find(purchase => planIds.includes(purchase.productId));
    // The other store, or another store account, would keep charging for the current plan.
    if (!ownedPlan && hasRenewingPlan((await getAccount()).data)) {
      throw new ApiError('subscribed_elsewhere');
    }
    return ownedPlan?.proof ?? null;
  }

  return {
    ...serverBilling,
    subscriptionsUrl: SUBSCRIPTIONS_URLS[store],

    async getPlans() {
      const catalog = await serverBilling.getPlans();
      // The trial needs no store, so the list prices stand in while it is unavailable.
      const products = await nativeStore
        .getProducts(Object.keys(catalog.displayPrices))
        .catch(() => []);
      for (const { productId, displayPrice } of products) {
        catalog.displayPrices[productId] = displayPrice;
      }
      return catalog;
    },

    async purchase(productId, userId) {
      const ownedPurchases = await callStore(nativeStore.getPurchases());
      const ownedPurchase = ownedPurchases.find(purchase => purchase.productId === productId);
      const replacedProof = await findReplacedProof(productId, ownedPurchases);
      // An unfinished pack is already paid for.
      if (ownedPurchase && replacedProof === null) {
        return deliverPaidPurchase(ownedPurchase);
      }
      const { status, purchase } = await callStore(
        nativeStore.purchase(productId, userId, ownedPurchase ? null : replacedProof)
      );
      if (purchase) {
        return deliverPaidPurchase(purchase);
      }
      return status === 'pending' ? 'pending' : 'cancelled';
    },

    async restore() {
      await callStore(nativeStore.syncPurchases());
      const purchases = await callStore(nativeStore.getPurchases());
      await Promise.all(purchases.map(deliverPurchase));
      return purchases.length > 0;
    },

    watchPurchases(onDelivered) {
      // A failure leaves the purchase unfinished, and the next watch delivers it.
      const deliverSilently = (purchase: StorePurchase) =>
        deliverPurchase(purchase).then(onDelivered, () => {});
      const subscription = nativeStore.onPurchaseUpdated(deliverSilently);
      nativeStore.getPurchases().then(
        purchases => purchases.forEach(deliverSilently),
        () => {}
      );
      return () => subscription.remove();
    },
  };
}
