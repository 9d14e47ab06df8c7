import type { Account, Catalog, SubscriptionView } from '../../src/protocol/types.gen';
import { languages } from './languages.ts';
import type { RouteHandler } from './server';

export type MeOverrides = Partial<Omit<Account, 'subscription'>> & {
  subscription?: Partial<SubscriptionView> | null;
};

export const credentials = {
  userId: '00000000-0000-4000-8000-000000000001',
  accessToken: 'access-token',
  refreshToken: 'refresh-token',
};

export function createSubscription(overrides: Partial<SubscriptionView> = {}): SubscriptionView {
  return {
    plan: 'pro',
    intendedPlan: null,
    status: 'active',
    periodEnd: '2030-02-01T00:00:00Z',
    monthlyTokens: 35_000,
    tokenBalance: 35_000,
    balances: { trial: 0, monthly: 35_000, pack: 0 },
    storageQuotaMb: 10_000,
    includesAnalytics: true,
    ...overrides,
  };
}

export function createMe({ subscription, ...overrides }: MeOverrides = {}): Account {
  return {
    id: credentials.userId,
    email: 'ana@example.org',
    displayName: 'Ana',
    language: 'en',
    accountType: 'standard',
    orgId: null,
    role: 'member',
    usesOrgTokens: false,
    createdAt: '2027-01-01T00:00:00Z',
    subscription: subscription === null ? null : createSubscription(subscription),
    ...overrides,
  };
}

export const catalog: Catalog = {
  trialDays: 3,
  trialTokens: 5_000,
  isTrialAvailable: true,
  plans: [
    {
      productId: 'plan.personal',
      plan: 'personal',
      priceUsdCents: 999,
      monthlyTokens: 10_000,
      storageQuotaMb: 1_000,
    },
    {
      productId: 'plan.pro',
      plan: 'pro',
      priceUsdCents: 2_499,
      monthlyTokens: 35_000,
      storageQuotaMb: 10_000,
    },
    {
      productId: 'plan.enterprise',
      plan: 'enterprise',
      priceUsdCents: 7_999,
      monthlyTokens: 120_000,
      storageQuotaMb: 100_000,
    },
  ],
  packs: [
    { productId: 'pack.small', priceUsdCents: 299, tokens: 2_000 },
    { productId: 'pack.medium', priceUsdCents: 1_199, tokens: 10_000 },
  ],
  storageAddOns: [{ productId: 'storage.small', priceUsdCents: 499, storageMb: 5_000 }],
};

/** Enough to sign in with any code and reach Home. */
export const defaultRoutes: Record<string, RouteHandler> = {
  'GET /health': { body: {} },
  'POST /auth/code/request': { status: 204 },
  'POST /auth/code/verify': { body: credentials },
  'POST /auth/deletion-status': { body: { isDeleted: false } },
  'POST /auth/sso': { status: 404, body: { code: 'sso_not_available', message: 'No SSO.' } },
  'POST /auth/refresh': { body: credentials },
  'POST /auth/sign-out': { status: 204 },
  'GET /me': { body: createMe() },
  'GET /sessions': { body: { items: [], nextCursor: null } },
  'GET /organization-invitations': { body: { items: [] } },
  'GET /phrasebook': { body: { items: [] } },
  'GET /languages': { body: { items: languages } },
  'GET /calls': { body: { items: [], nextCursor: null, unseenCount: 0 } },
  'GET /calls/ice-configuration': { body: { iceServers: [], iceTransportPolicy: 'all' } },
  'GET /rooms': { body: { items: [] } },
  'GET /storage': { body: { usedBytes: 0, quotaBytes: 10_000 * 1024 * 1024 } },
  'GET /glossary': { body: { items: [] } },
  'GET /billing/catalog': { body: catalog },
  'GET /contacts': {
    body: { contacts: [], receivedInvitations: [], sentInvitations: [], blocked: [] },
  },
  'GET /conversations': { body: { items: [] } },
  'POST /healthcare/activity': { status: 204 },
  'POST /healthcare/device-accesses': { status: 204 },
  'POST /healthcare/replace-sign-in': { status: 204 },
  'POST /healthcare/unlock': { status: 204 },
  'POST /healthcare/unlock-key': { body: { unlockKey: 'unlock-key' } },
  'PUT /device-key': { status: 204 },
  'POST /dev/purchases': { status: 204 },
};
