import { ApiError } from '../src/api/errors';
import { serverBilling } from '../src/api/serverBilling';
import type { Billing, PurchaseOutcome } from '../src/native/billing';
import { client } from '../src/protocol/client.gen';

export type FakeOutcome = PurchaseOutcome | 'failure';

/** A store that charges nothing. The dev server grants what it sells. */
export class FakeBilling implements Billing {
  /** The store's in-memory entitlement. */
  readonly purchasedProductIds: string[] = [];
  /** Purchases that await approval, which `restore` gives them. */
  private readonly pendingProductIds: string[] = [];

  subscriptionsUrl = 'https://store.invalid/subscriptions';
  getPlans = serverBilling.getPlans;
  startTrial = serverBilling.startTrial;
  getEntitlement = serverBilling.getEntitlement;

  constructor(public outcome: FakeOutcome = 'success') {}

  async purchase(productId: string): Promise<PurchaseOutcome> {
    if (this.outcome === 'failure') {
      throw new ApiError('purchase_failed');
    }
    if (this.outcome === 'success') {
      await this.grantProduct(productId);
    } else if (this.outcome === 'pending') {
      this.pendingProductIds.push(productId);
    }
    return this.outcome;
  }

  async restore(): Promise<boolean> {
    for (const productId of this.pendingProductIds.splice(0)) {
      await this.grantProduct(productId);
    }
    return this.purchasedProductIds.some(productId => productId.startsWith('plan.'));
  }

  watchPurchases(): () => void {
    return () => {};
  }

  private async grantProduct(productId: string): Promise<void> {
    await client.post({ url: '/dev/purchases', body: { productId } });
    this.purchasedProductIds.push(productId);
  }
}
