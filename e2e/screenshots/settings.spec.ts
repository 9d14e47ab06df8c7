import { randomUUID } from 'node:crypto';

import { API_URL } from '../environment';
import { expect, test } from '../fixtures';
import { getButton, getVisibleText, pressButton } from '../support/locators';
import { addMember, createOrganization } from '../support/organization';
import { openSettings } from '../support/settings';
import { captureScreen } from './capture';

const SETTINGS_DATA_URLS = `${API_URL}/{storage,languages,organization-invitations}`;

test('settings', async ({ page, signIn }) => {
  const { api } = await signIn({ displayName: 'Ana Ruiz', tokenBalance: 21_480 });
  await api.post('/dev/purchases', { data: { productId: 'pack.medium' } });
  await openSettings(page);
  await expect(page.getByText(/of 10 GB used/)).toBeVisible();
  await captureScreen(page, 'settings');

  await getButton(page, 'Delete account').scrollIntoViewIfNeeded();
  await captureScreen(page, 'settings-account');

  await page.getByRole('button', { name: /^Appearance/ }).click();
  await captureScreen(page, 'settings-appearance');
});

test('profile', async ({ page, signIn }) => {
  await signIn({ displayName: 'أميرة عبد الرحمن حداد' });
  await openSettings(page, /^Edit profile/);
  await expect(page.getByLabel('Name', { exact: true })).toBeVisible();
  await captureScreen(page, 'settings-profile');
});

test('settings without a plan', async ({ page, signIn }) => {
  await signIn({ displayName: 'Ana Ruiz', plan: null });
  await openSettings(page);
  await expect(page.getByText('No plan')).toBeVisible();
  await captureScreen(page, 'settings-empty');
});

test('settings with an expired plan', async ({ page, signIn }) => {
  await signIn({ displayName: 'Ana Ruiz', plan: 'trial', isPlanExpired: true });
  await page.getByRole('button', { name: 'Back' }).click();
  await openSettings(page);
  await expect(getVisibleText(page, /^Ended /)).toBeVisible();
  await captureScreen(page, 'settings-expired');
});

// The account is cached before Settings can open, so only single rows load or fail.
test('settings while loading', async ({ page, signIn }) => {
  await page.route(SETTINGS_DATA_URLS, () => {});
  await signIn({ displayName: 'Ana Ruiz' });
  await openSettings(page);
  await expect(page.getByText('Checking usage…')).toBeVisible();
  await captureScreen(page, 'settings-loading');
});

test('settings after a server error', async ({ page, signIn }) => {
  await page.route(SETTINGS_DATA_URLS, route => route.fulfill({ status: 500 }));
  await signIn({ displayName: 'Ana Ruiz' });
  await openSettings(page);
  await expect(page.getByText('Usage unavailable')).toBeVisible();
  await captureScreen(page, 'settings-error');
});

test('settings without a connection', async ({ page, signIn }) => {
  await signIn({ displayName: 'Ana Ruiz', accountType: 'healthcare' });
  await openSettings(page);
  await expect(page.getByText(/of 10 GB used/)).toBeVisible();
  await page.context().setOffline(true);
  await expect(getVisibleText(page, /^You’re offline/)).toBeVisible();
  await captureScreen(page, 'settings-no-connection');
});

test('devices', async ({ page, request, signIn, createAccount, getSignInCode }) => {
  const { email } = await signIn();
  await createAccount({ email });
  await request.post(`${API_URL}/auth/code/request`, { data: { email } });
  await request.post(`${API_URL}/auth/code/verify`, {
    data: { email, code: await getSignInCode(email), deviceName: 'Pixel 9' },
  });
  await openSettings(page, 'Devices');
  await expect(page.getByText('This device')).toBeVisible();
  await captureScreen(page, 'devices');

  await pressButton(page, 'Sign out Pixel 9');
  await expect(page.getByRole('alertdialog')).toBeVisible();
  await captureScreen(page, 'devices-revoke');
});

test('export', async ({ page, signIn }) => {
  await signIn();
  await openSettings(page, 'Export my data');
  await expect(getButton(page, 'Prepare export')).toBeVisible();
  await captureScreen(page, 'export');

  await pressButton(page, 'Prepare export');
  await expect(getButton(page, 'Save export')).toBeVisible();
  await captureScreen(page, 'export-ready');
});

for (const status of ['queued', 'failed', 'expired']) {
  test(`${status} export`, async ({ page, signIn }) => {
    const createdAt = new Date().toISOString();
    const fields = { id: randomUUID(), partCount: 0, sizeBytes: 0, createdAt, expiresAt: null };
    await page.route(`${API_URL}/export`, route =>
      route.fulfill({ json: { export: { ...fields, status } } })
    );
    await signIn();
    await openSettings(page, 'Export my data');
    await expect(page.getByText('Take a copy of your data')).toBeVisible();
    await captureScreen(page, `export-${status}`);
  });
}

test('account deletion', async ({ page, signIn }) => {
  await signIn({ plan: 'trial' });
  await openSettings(page, 'Delete account');
  await expect(getButton(page, 'Delete my account')).toBeDisabled();
  await captureScreen(page, 'delete-account');

  await page.getByLabel('Type DELETE to confirm').fill('DELETE');
  await page.context().setOffline(true);
  await pressButton(page, 'Delete my account');
  await expect(page.getByText('Can’t reach Tolka.')).toBeVisible();
  await captureScreen(page, 'delete-account-no-connection');
});

test('deletion of a subscribed healthcare account', async ({ page, signIn }) => {
  await signIn({ accountType: 'healthcare' });
  await openSettings(page, 'Delete account');
  await page.getByLabel('Type DELETE to confirm').fill('DELETE');
  await captureScreen(page, 'delete-account-healthcare');
});

test('deletion of an organization’s owner', async ({ page, signIn, createAccount }) => {
  const owner = await signIn({ plan: 'enterprise' });
  await createOrganization(owner);
  await addMember(owner, await createAccount());
  await page.reload();
  await openSettings(page, 'Delete account');
  await expect(getButton(page, 'Manage organisation')).toBeVisible();
  await captureScreen(page, 'delete-account-owner');
});
