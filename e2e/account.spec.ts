import { randomUUID } from 'node:crypto';

import { expect, test } from './fixtures';
import { submitEmail } from './support/organization';

test('acceptance check 1: a new account starts the trial with 5,000 tokens', async ({
  page,
  createAccount,
  getSignInCode,
}) => {
  const email = `new-${randomUUID()}@tolka.test`;
  await page.goto('/');
  await page.getByLabel('Email address').fill(email);
  await page.getByRole('button', { name: 'Continue with email' }).click();
  await page.getByLabel('6-digit code').fill(await getSignInCode(email));

  await page.getByRole('button', { name: 'Start free trial' }).click();

  await expect(page.getByLabel('Balance: 5,000 tokens')).toBeVisible();
  const { api } = await createAccount({ email, plan: null });
  const { subscription } = await (await api.get('/me')).json();
  expect(subscription).toMatchObject({ status: 'trialing', tokenBalance: 5000 });
});

test('a second code can be requested after 30 seconds', async ({ page, getSignInCode }) => {
  const email = `new-${randomUUID()}@tolka.test`;
  await page.clock.install();
  await submitEmail(page, email);
  await page.getByText(/^Send a new code in/).waitFor();
  await page.clock.fastForward(30_000);

  await page.getByRole('button', { name: 'Send a new code' }).click();
  await page.getByText('New code sent').waitFor();
  await page.getByLabel('6-digit code').fill(await getSignInCode(email));

  await expect(page.getByRole('button', { name: 'Start free trial' })).toBeVisible();
});

test('a rejected access token is refreshed without a new sign-in', async ({ page, signIn }) => {
  await signIn({ tokenBalance: 42 });
  await page.evaluate(() => {
    const credentials = JSON.parse(localStorage['keychain:credentials']);
    localStorage['keychain:credentials'] = JSON.stringify({ ...credentials, accessToken: 'stale' });
  });
  const refresh = page.waitForResponse('**/auth/refresh');

  await page.reload();

  expect((await refresh).ok()).toBe(true);
  await expect(page.getByLabel('Balance: 42 tokens')).toBeVisible();
});

test('a sign-in revoked elsewhere returns to Sign-in', async ({ page, signIn }) => {
  const { api } = await signIn();
  await api.post('/auth/sign-out');

  await page.reload();

  await expect(page.getByLabel('Email address')).toBeVisible();
});

test('signing out one device leaves another signed in', async ({ signIn, openDevice }) => {
  const { api, email } = await signIn({ tokenBalance: 42 });
  const secondDevice = await openDevice({ email });

  await api.post('/auth/sign-out');

  await secondDevice.page.reload();
  await expect(secondDevice.page.getByLabel('Balance: 42 tokens')).toBeVisible();
  await expect(await secondDevice.account.api.get('/me')).toBeOK();
});
