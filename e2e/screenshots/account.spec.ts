import { randomUUID } from 'node:crypto';

import { expect, test } from '../fixtures';
import { submitText } from '../support/text';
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

test('plan picker', async ({ page, signIn }) => {
  await signIn({ plan: null });
  await expect(page.getByRole('button', { name: 'Start free trial' })).toBeVisible();
  await captureScreen(page, 'plan-picker');

  await page.getByRole('button', { name: 'Sign out' }).click();
  await expect(page.getByRole('alertdialog')).toBeVisible();
  await captureScreen(page, 'sign-out');
});

test('pack offer', async ({ page, signIn }) => {
  await signIn({ plan: 'personal', tokenBalance: 3 });
  await submitText(page, 'Where is the nearest pharmacy? '.repeat(20));
  await expect(page.getByRole('button', { name: /^Buy for/ })).toBeVisible();
  await captureScreen(page, 'pack-offer');

  await page.getByRole('button', { name: 'See plans' }).click();
  await expect(page.getByRole('button', { name: 'Subscribe to Pro' })).toBeVisible();
  await captureScreen(page, 'plan-picker-upgrade');
});

test('unreachable server', async ({ page, signIn }) => {
  await page.route('**/{me,health}', route => route.abort());
  await signIn();
  await expect(page.getByRole('button', { name: 'Try again' })).toBeVisible();
  await captureScreen(page, 'account-unreachable');
});
