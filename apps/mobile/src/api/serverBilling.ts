import type { Billing } from '../native/billing';
import { getAccount, getCatalog, startTrial } from '../protocol/sdk.gen';

const dollarFormat = new Intl.NumberFormat('en-US', { style: 'currency', currency: 'USD' });

/** The part of `Billing` that needs no store: list prices, the trial and the entitlement. */
export const serverBilling: Pick<Billing, 'getPlans' | 'startTrial' | 'getEntitlement'> = {
  async getPlans() {
    const { data: catalog } = await getCatalog();
    const products = [...catalog.plans, ...catalog.packs, ...catalog.storageAddOns];
    const displayPrices = Object.fromEntries(
      products.map(product => [product.productId, dollarFormat.format(product.priceUsdCents / 100)])
    );
    return { ...catalog, displayPrices };
  },
  async startTrial(intendedPlan) {
    await startTrial({ body: { intendedPlan } });
  },
  getEntitlement: async () => (await getAccount()).data.subscription,
};
