import type { Page } from '@playwright/test';

import { expect, test } from '../fixtures';
import { createTextSessions } from '../support/history';
import { getVisibleText } from '../support/locators';
import { addMember, createOrganization } from '../support/organization';
import { openSettings, setBillingOutcome } from '../support/settings';
import { submitText } from '../support/text';
import { captureScreen } from './capture';
import { testDataStates } from './dataStates';

const LANGUAGES = { sourceLang: 'en', targetLang: 'es' };
const SENTENCE = 'The train is late. ';

function getButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name });
}

test('home of a new account', async ({ page, signIn }) => {
  await signIn({ plan: 'trial' });
  await expect(getButton(page, 'Translate to: Spanish')).toBeVisible();
  await captureScreen(page, 'home-empty');

  await page.context().setOffline(true);
  await expect(getVisibleText(page, /offline/i)).toBeVisible();
  await captureScreen(page, 'home-offline');
});

test('home while it loads', async ({ page, signIn }) => {
  await page.route(/\/(languages|sessions)(\?|$)/, () => {});
  await signIn({ plan: 'enterprise' });
  await expect(getButton(page, 'Type to translate')).toBeVisible();
  await captureScreen(page, 'home-loading');
});

test('plan picker of a new account', async ({ page, signIn }) => {
  await signIn({ plan: null });
  await expect(getButton(page, 'Start free trial')).toBeVisible();
  await captureScreen(page, 'plan-picker');
});

test('plan picker with a pending upgrade', async ({ page, signIn }) => {
  await setBillingOutcome(page, 'pending');
  await signIn({ plan: 'personal' });
  await openSettings(page, 'Change plan');
  await expect(getButton(page, 'Subscribe to Pro')).toBeVisible();
  await captureScreen(page, 'plan-picker-upgrade');

  await getButton(page, 'Subscribe to Pro').click();
  await expect(page.getByText(/waiting for approval/)).toBeVisible();
  await captureScreen(page, 'plan-picker-pending');
});

test('expired plan', async ({ page, signIn, createAccount }) => {
  const account = await createAccount({ plan: 'trial' });
  await createTextSessions(account, ['Where is the pharmacy?']);
  await signIn({ email: account.email, isPlanExpired: true });
  await expect(getButton(page, 'Subscribe to Pro')).toBeVisible();
  await captureScreen(page, 'plan-picker-expired');

  await getButton(page, 'Back').click();
  await captureScreen(page, 'home-expired');

  await submitText(page, 'Good morning');
  await expect(getButton(page, 'See plans')).toBeVisible();
  await captureScreen(page, 'pack-offer-expired');
});

test('pack offer', async ({ page, signIn }) => {
  await setBillingOutcome(page, 'failure');
  await signIn({ plan: 'personal', tokenBalance: 3 });
  await submitText(page, SENTENCE.repeat(30));
  await expect(getButton(page, /^Buy for/)).toBeVisible();
  await captureScreen(page, 'pack-offer');

  await getButton(page, /^Buy for/).click();
  await expect(page.getByText(/didn’t go through/)).toBeVisible();
  await captureScreen(page, 'pack-offer-failed');
});

test('storage offer', async ({ page, signIn }) => {
  await signIn();
  await openSettings(page, /^Storage/);
  await expect(getButton(page, /^Buy for/)).toBeVisible();
  await captureScreen(page, 'pack-offer-storage');
});

test('pack offer of an organization member', async ({ page, signIn, createAccount }) => {
  const owner = await createAccount({ plan: 'enterprise' });
  const member = await createAccount({ plan: null });
  await createOrganization(owner);
  await addMember(owner, member);
  await signIn({ email: member.email, plan: null });
  await getButton(page, /^Balance/).click();
  await expect(getButton(page, 'Done')).toBeVisible();
  await captureScreen(page, 'pack-offer-member');
});

testDataStates('pack-offer', async ({ page, signIn, interceptRequests }) => {
  await interceptRequests();
  await signIn();
  await getButton(page, /^Balance/).click();
});

test('usage', async ({ page, signIn }) => {
  const { api } = await signIn();
  await api.post('/dev/purchases', { data: { productId: 'pack.medium' } });
  await api.post('/translations', { data: { text: SENTENCE.repeat(200), ...LANGUAGES } });
  const buffer = Buffer.from(SENTENCE.repeat(70));
  const file = { name: 'notice.txt', mimeType: 'text/plain', buffer };
  await api.post('/files', { multipart: { file, ...LANGUAGES } });
  await expect.poll(async () => (await api.get('/tokens/usage')).text()).toContain('document');

  await openSettings(page, /^Usage/);
  await expect(page.getByText('Token pack')).toBeVisible();
  await captureScreen(page, 'usage');
});

test('usage of a new account', async ({ page, signIn }) => {
  await signIn({ plan: 'trial' });
  await openSettings(page, /^Usage/);
  await expect(page.getByText('Plan tokens')).toBeVisible();
  await captureScreen(page, 'usage-empty');
});
