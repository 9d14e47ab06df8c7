import { waitFor } from '@testing-library/react-native';

import { createMe, credentials } from '../../dev/fakeApi/defaults';
import { createErrorResponse } from '../../dev/fakeApi/server';
import type { RouteHandler } from '../../dev/fakeApi/server';
import { createStoreBilling } from '../../src/api/storeBilling';
import type { Spec, StorePurchase } from '../../src/native/specs/NativeStore';
import { openRuntime } from '../../src/state/runtime';
import type { Runtime } from '../../src/state/runtime';
import { startTestApi } from '../support/api';
import { createTestServices } from '../support/services';

const { userId } = credentials;
const SUBMIT_ROUTE = 'POST /billing/purchases';
const pack: StorePurchase = { productId: 'pack.small', transactionId: '1', proof: 'pack-proof' };
const plan: StorePurchase = { productId: 'plan.pro', transactionId: '2', proof: 'plan-proof' };

let runtime: Runtime;

afterEach(() => runtime.close());

async function createBilling(store: Partial<Spec> = {}, routes: Record<string, RouteHandler> = {}) {
  const api = await startTestApi({ [SUBMIT_ROUTE]: { status: 204 }, ...routes });
  runtime = await openRuntime(createTestServices({ apiUrl: api.url }));
  const nativeStore: Spec = {
    getProducts: async () => [],
    purchase: jest.fn(async () => ({ status: 'purchased' as const, purchase: pack })),
    getPurchases: async () => [],
    syncPurchases: jest.fn(),
    finishPurchase: jest.fn(),
    onPurchaseUpdated: jest.fn().mockReturnValue({ remove: jest.fn() }),
    ...store,
  };
  return { api, nativeStore, billing: createStoreBilling(nativeStore, 'play_store') };
}

test('the store’s prices replace the list prices', async () => {
  const { billing } = await createBilling({
    getProducts: async () => [{ productId: 'plan.pro', displayPrice: '22,99 €' }],
  });

  expect((await billing.getPlans()).displayPrices['plan.pro']).toBe('22,99 €');
});

test('a purchase is finished after the server grants it', async () => {
  const { api, billing, nativeStore } = await createBilling();

  expect(await billing.purchase('pack.small', userId)).toBe('success');

  expect(api.getRequests(SUBMIT_ROUTE)).toMatchObject([
    { body: { store: 'play_store', productId: 'pack.small', proof: 'pack-proof' } },
  ]);
  expect(nativeStore.finishPurchase).toHaveBeenCalledWith('1');
});

test('a paid purchase stays unfinished while the server is unavailable', async () => {
  const { billing, nativeStore } = await createBilling(
    {},
    { [SUBMIT_ROUTE]: createErrorResponse(503, 'store_unavailable') }
  );

  await expect(billing.purchase('pack.small', userId)).rejects.toMatchObject({
    code: 'purchase_undelivered',
  });
  expect(nativeStore.finishPurchase).not.toHaveBeenCalled();
});

test.each(['pending', 'cancelled'] as const)('a %s purchase sends no proof', async status => {
  const { api, billing } = await createBilling({ purchase: async () => ({ status }) });

  expect(await billing.purchase('pack.small', userId)).toBe(status);
  expect(api.getRequests(SUBMIT_ROUTE)).toEqual([]);
});

test('an unfinished pack is delivered instead of being charged again', async () => {
  const { billing, nativeStore } = await createBilling({ getPurchases: async () => [pack] });

  expect(await billing.purchase('pack.small', userId)).toBe('success');
  expect(nativeStore.purchase).not.toHaveBeenCalled();
});

test('an upgrade replaces the current plan at once', async () => {
  const { billing, nativeStore } = await createBilling({ getPurchases: async () => [plan] });

  expect(await billing.purchase('plan.enterprise', userId)).toBe('success');
  expect(nativeStore.purchase).toHaveBeenCalledWith('plan.enterprise', userId, 'plan-proof', null);
});

test('a downgrade keeps the current plan until its renewal', async () => {
  const { billing, nativeStore } = await createBilling({ getPurchases: async () => [plan] });

  expect(await billing.purchase('plan.personal', userId)).toBe('scheduled');
  expect(nativeStore.purchase).toHaveBeenCalledWith(
    'plan.personal',
    userId,
    'plan-proof',
    'plan.pro'
  );
});

test('a renewal that the server missed is delivered instead of being bought again', async () => {
  const { api, billing, nativeStore } = await createBilling(
    { getPurchases: async () => [plan] },
    { 'GET /me': { body: createMe() } }
  );

  expect(await billing.purchase('plan.pro', userId)).toBe('success');
  expect(api.getRequests(SUBMIT_ROUTE)).toMatchObject([{ body: { proof: 'plan-proof' } }]);
  expect(nativeStore.purchase).not.toHaveBeenCalled();
});

test('a change to another account’s plan is rejected before any charge', async () => {
  const { billing, nativeStore } = await createBilling(
    { getPurchases: async () => [plan] },
    { [SUBMIT_ROUTE]: createErrorResponse(409, 'foreign_purchase') }
  );

  await expect(billing.purchase('plan.enterprise', userId)).rejects.toMatchObject({
    code: 'foreign_purchase',
  });
  expect(nativeStore.purchase).not.toHaveBeenCalled();
});

test('a plan that renews in another store cannot be bought twice', async () => {
  const { billing } = await createBilling({}, { 'GET /me': { body: createMe() } });

  await expect(billing.purchase('plan.personal', userId)).rejects.toMatchObject({
    code: 'subscribed_elsewhere',
  });
});

test('restoring sends every purchase that the store holds', async () => {
  const { api, billing } = await createBilling({ getPurchases: async () => [plan, pack] });

  expect(await billing.restore()).toBe(true);
  expect(api.getRequests(SUBMIT_ROUTE)).toHaveLength(2);
});

test('watching delivers the unfinished purchases', async () => {
  const { billing } = await createBilling({ getPurchases: async () => [pack] });
  const onDelivered = jest.fn();

  billing.watchPurchases(onDelivered);

  await waitFor(() => expect(onDelivered).toHaveBeenCalledTimes(1));
});
