import { ApiError } from '../src/api/errors';
import { serverBilling } from '../src/api/serverBilling';
import type { Billing, PurchaseOutcome } from '../src/native/billing';
import { client } from '../src/protocol/client.gen';

/** A store that charges nothing. The dev server grants what it sells. */
export class FakeBilling implements Billing {
  /** The store's in-memory entitlement. */
  readonly purchasedProductIds: string[] = [];

  getPlans = serverBilling.getPlans;
  startTrial = serverBilling.startTrial;
  getEntitlement = serverBilling.getEntitlement;

  constructor(public outcome: PurchaseOutcome | 'failure' = 'success') {}

  async purchase(productId: string): Promise<PurchaseOutcome> {
    if (this.outcome === 'failure') {
      throw new ApiError('purchase_failed');
    }
    if (this.outcome === 'success') {
      await client.post({ url: '/dev/purchases', body: { productId } });
      this.purchasedProductIds.push(productId);
    }
    return this.outcome;
  }

  async restore(): Promise<boolean> {
    return this.purchasedProductIds.some(productId => productId.startsWith('plan.'));
  }
}
