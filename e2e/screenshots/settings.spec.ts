import { expect, test } from '../fixtures';
import { goBack } from '../support/messaging';
import { openSettings } from '../support/settings';
import { captureScreen } from './capture';

test('sign-in providers', async ({ page }) => {
  await page.route('**/auth/providers', route =>
    route.fulfill({ json: { apple: true, google: true } })
  );
  await page.goto('/');
  await expect(page.getByRole('button', { name: 'Continue with Google' })).toBeVisible();
  await captureScreen(page, 'sign-in-providers');
});

test('settings', async ({ page, signIn, createAccount }) => {
  const { api, email } = await signIn({ displayName: 'Ana Ruiz', tokenBalance: 21_480 });
  await createAccount({ email });
  await api.post('/dev/purchases', { data: { productId: 'pack.medium' } });
  const languages = { sourceLang: 'en', targetLang: 'es' };
  const text = 'The train is late. ';
  await api.post('/translations', { data: { text: text.repeat(200), ...languages } });
  const file = { name: 'notice.txt', mimeType: 'text/plain', buffer: Buffer.from(text.repeat(70)) };
  await api.post('/files', { multipart: { file, ...languages } });
  await expect.poll(async () => (await api.get('/tokens/usage')).text()).toContain('document');

  await openSettings(page);
  await expect(page.getByText(/of 10 GB used/)).toBeVisible();
  await captureScreen(page, 'settings');

  await page.getByRole('button', { name: /^Usage/ }).click();
  await expect(page.getByText('Token pack')).toBeVisible();
  await captureScreen(page, 'settings-usage');
  await goBack(page);

  await page.getByRole('button', { name: 'Delete account' }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'settings-account');

  await page.getByRole('button', { name: /^Appearance/ }).click();
  await captureScreen(page, 'settings-appearance');
  await page.getByRole('button', { name: 'Same as phone', exact: true }).click();

  await page.getByRole('button', { name: 'Devices' }).click();
  await expect(page.getByText('This device')).toBeVisible();
  await captureScreen(page, 'settings-devices');
  await goBack(page);

  await page.getByRole('button', { name: 'Delete account' }).click();
  await page.getByLabel('Type DELETE to confirm').fill('DELETE');
  await captureScreen(page, 'delete-account');

  await page.getByRole('button', { name: 'Export my data first' }).click();
  await expect(page.getByRole('button', { name: 'Prepare export' })).toBeVisible();
  await captureScreen(page, 'export');
  await page.getByRole('button', { name: 'Prepare export' }).click();
  await expect(page.getByText('Preparing your export')).toBeVisible();
  await captureScreen(page, 'export-queued');
  await expect(page.getByRole('button', { name: 'Save export' })).toBeVisible();
  await captureScreen(page, 'export-ready');
});

test('expired plan', async ({ page, signIn }) => {
  await page.route('**/me', async route => {
    const me = await (await route.fetch()).json();
    const balances = { trial: 0, monthly: 0, pack: 0 };
    const subscription = { ...me.subscription, status: 'expired', tokenBalance: 0, balances };
    await route.fulfill({ json: { ...me, subscription } });
  });
  await signIn({ plan: 'trial' });
  await expect(page.getByText('Your free trial has ended.')).toBeVisible();
  await captureScreen(page, 'home-expired');

  await openSettings(page);
  await captureScreen(page, 'settings-expired');
});
