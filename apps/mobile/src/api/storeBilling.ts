import type { Billing, PurchaseOutcome } from '../native/billing';
import type {
  PurchaseResult,
  Spec as NativeStore,
  StorePurchase,
} from '../native/specs/NativeStore';
import { getAccount, getCatalog, submitPurchase } from '../protocol/sdk.gen';
import type { PlanOffer, Store } from '../protocol/types.gen';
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

  async function completePurchase(call: Promise<PurchaseResult>): Promise<PurchaseOutcome> {
    const { status, purchase } = await callStore(call);
    if (purchase) {
      return deliverPaidPurchase(purchase);
    }
    return status === 'pending' ? 'pending' : 'cancelled';
  }

  async function purchaseConsumable(productId: string, userId: string): Promise<PurchaseOutcome> {
    const purchases = await callStore(nativeStore.getPurchases());
    const unfinishedPurchase = purchases.find(purchase => purchase.productId === productId);
    return unfinishedPurchase
      ? deliverPaidPurchase(unfinishedPurchase)
      : completePurchase(nativeStore.purchase(productId, userId, null, null));
  }

  async function purchasePlan(
    { productId, monthlyTokens }: PlanOffer,
    plans: PlanOffer[],
    userId: string
  ): Promise<PurchaseOutcome> {
    const findPlan = (purchase?: StorePurchase) =>
      plans.find(plan => plan.productId === purchase?.productId);
    const ownedPurchase = (await callStore(nativeStore.getPurchases())).find(findPlan);
    const ownedPlan = findPlan(ownedPurchase);
    if (!ownedPurchase || !ownedPlan) {
      // The other store, or another store account, would keep charging for the current plan.
      if (hasRenewingPlan((await getAccount()).data)) {
        throw new ApiError('subscribed_elsewhere');
      }
      return completePurchase(nativeStore.purchase(productId, userId, null, null));
    }

    // Grants a renewal that the server missed, and rejects another account's plan before a charge.
    await deliverPurchase(ownedPurchase);
    if (ownedPlan.productId === productId) {
      return hasRenewingPlan((await getAccount()).data)
        ? 'success'
        : completePurchase(nativeStore.purchase(productId, userId, null, null));
    }
    const isDowngrade = monthlyTokens < ownedPlan.monthlyTokens;
    const retainedProductId = isDowngrade ? ownedPlan.productId : null;
    const outcome = await completePurchase(
      nativeStore.purchase(productId, userId, ownedPurchase.proof, retainedProductId)
    );
    return outcome === 'success' && isDowngrade ? 'scheduled' : outcome;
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
      const { plans } = (await getCatalog()).data;
      const offer = plans.find(plan => plan.productId === productId);
      return offer ? purchasePlan(offer, plans, userId) : purchaseConsumable(productId, userId);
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
