import { randomUUID } from 'node:crypto';

import { expect, test } from '../fixtures';
import { getButton, pressButton } from '../support/locators';
import { submitEmail } from '../support/organization';
import { captureScreen } from './capture';

test('sign-in', async ({ page }) => {
  await page.goto('/');
  const emailField = page.getByLabel('Email address');
  await expect(emailField).toBeVisible();
  await captureScreen(page, 'sign-in');

  await emailField.fill('ana@');
  await emailField.press('Enter');
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScreen(page, 'sign-in-invalid-email');

  await emailField.fill(`ana.${randomUUID().slice(0, 6)}@tolka.test`);
  await emailField.press('Enter');
  await page.getByLabel('6-digit code').fill('481');
  await captureScreen(page, 'sign-in-code');

  await page.getByLabel('6-digit code').fill('481902');
  await expect(page.getByText('That code isn’t right.')).toBeVisible();
  await captureScreen(page, 'sign-in-wrong-code');
});

test('sign-in providers', async ({ page }) => {
  await page.route('**/auth/providers', route =>
    route.fulfill({ json: { apple: true, google: true } })
  );
  await page.goto('/');
  await expect(getButton(page, 'Continue with Google')).toBeVisible();
  await captureScreen(page, 'sign-in-providers');
});

test('sign-in while the code is sent', async ({ page }) => {
  await page.route('**/auth/code/request', () => {});
  await submitEmail(page, 'ana@tolka.test');
  await expect(getButton(page, 'Continue with email')).toHaveAttribute('aria-busy', 'true');
  await captureScreen(page, 'sign-in-loading');
});

test('sign-in without a connection', async ({ page }) => {
  await page.goto('/');
  await page.getByLabel('Email address').fill('ana@tolka.test');
  await page.context().setOffline(true);
  await pressButton(page, 'Continue with email');
  await expect(page.getByText('Can’t reach Tolka.')).toBeVisible();
  await expect(page.getByText('You’re offline. Connect to sign in.')).toBeVisible();
  await captureScreen(page, 'sign-in-no-connection');
});

test('sign-in code without a connection', async ({ page }) => {
  await submitEmail(page, `ana.${randomUUID().slice(0, 6)}@tolka.test`);
  await expect(page.getByLabel('6-digit code')).toBeVisible();
  await page.context().setOffline(true);
  await page.getByLabel('6-digit code').fill('481902');
  await expect(page.getByText('Can’t reach Tolka.')).toBeVisible();
  await captureScreen(page, 'sign-in-code-no-connection');
});

test('expired sign-in', async ({ page, signIn }) => {
  const { api } = await signIn();
  await api.post('/auth/sign-out');
  await page.reload();
  await expect(page.getByText('Please sign in again. Everything')).toBeVisible();
  await captureScreen(page, 'sign-in-expired');
});

test('loading account', async ({ page, signIn }) => {
  await page.route('**/me', () => {});
  await signIn();
  await expect(page.getByRole('progressbar', { name: 'Loading' })).toBeVisible();
  await captureScreen(page, 'account-loading');
});

test('unreachable server', async ({ page, signIn }) => {
  await page.route('**/{me,health}', route => route.abort());
  await signIn();
  await expect(getButton(page, 'Try again')).toBeVisible();
  await captureScreen(page, 'account-unreachable');

  await pressButton(page, 'Sign out');
  await expect(page.getByRole('alertdialog')).toBeVisible();
  await captureScreen(page, 'sign-out');
});
