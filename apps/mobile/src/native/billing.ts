import type { Catalog, PlanOffer, SubscriptionView } from '../protocol/types.gen';

/** `scheduled` is a downgrade, which takes effect at the next renewal. */
export type PurchaseOutcome = 'success' | 'scheduled' | 'cancelled' | 'pending';

export interface PricedCatalog extends Catalog {
  /** The price to show, in the buyer's currency, by product ID. */
  displayPrices: Record<string, string>;
}

/** Every method rejects with an `ApiError`. The server owns the balance and the plan. */
export interface Billing {
  /** The store's page on which a subscription is cancelled. */
  subscriptionsUrl: string;
  /** The plans, token packs and storage add-ons on sale. */
  getPlans(): Promise<PricedCatalog>;
  startTrial(intendedPlan: PlanOffer['plan']): Promise<void>;
  /** Resolves to `success` only after the server has granted the product. */
  purchase(productId: string, userId: string): Promise<PurchaseOutcome>;
  /** Resolves to whether the store had anything to restore. */
  restore(): Promise<boolean>;
  getEntitlement(): Promise<SubscriptionView | null>;
  /**
   * Sends the store's unfinished purchases to the server, and then each renewal or approved
   * purchase. Returns the function that stops it.
   */
  watchPurchases(onDelivered: () => void): () => void;
}
