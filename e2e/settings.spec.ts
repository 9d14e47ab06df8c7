import { readFile } from 'node:fs/promises';
import type { Page } from '@playwright/test';
import { strFromU8, unzipSync } from 'fflate';

import { expect, test } from './fixtures';
import { getExactVisibleText } from './support/locators';
import {
  goBack,
  linkContacts,
  openMessagesTab,
  openThread,
  sendMessage,
} from './support/messaging';
import { openSettings } from './support/settings';

const TRANSLATION = { text: 'good morning', sourceLang: 'en', targetLang: 'es' };

async function exportEntry(page: Page, entryName: string): Promise<unknown> {
  await openSettings(page, 'Export my data');
  await page.getByRole('button', { name: 'Prepare export' }).click();
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    page.getByRole('button', { name: 'Save export' }).click(),
  ]);
  const entries = unzipSync(await readFile(await download.path()));
  return JSON.parse(strFromU8(entries[entryName]!));
}

test('usage shows a charge in the chart and in the ledger', async ({ page, signIn }) => {
  const { api } = await signIn();
  await api.post('/translations', { data: TRANSLATION });

  await openSettings(page, /^Usage/);

  await expect(page.getByLabel('Text: 1 token')).toBeVisible();
  await expect(page.getByText('−1', { exact: true })).toBeVisible();
});

test('my language is saved to the account', async ({ page, signIn }) => {
  const { api } = await signIn();
  await openSettings(page, /^My language/);

  await page.getByRole('button', { name: /^Catalan/ }).click();

  await expect(page.getByText('Catalan, for messages and calls')).toBeVisible();
  expect(await (await api.get('/me')).json()).toMatchObject({ language: 'ca' });
});

test('signing out revokes the sign-in', async ({ page, signIn }) => {
  const { api } = await signIn();
  await openSettings(page, 'Sign out');

  await page.getByRole('alertdialog').getByRole('button', { name: 'Sign out' }).click();

  await expect(page.getByLabel('Email address')).toBeVisible();
  expect((await api.get('/me')).status()).toBe(401);
});

test('the interface language persists after a restart', async ({ page, signIn }) => {
  await signIn();
  await openSettings(page, /^App language/);
  await page.getByRole('button', { name: 'Español', exact: true }).click();
  await page.getByRole('heading', { name: 'Ajustes' }).waitFor();

  await page.reload();

  await expect(page.getByRole('button', { name: 'Ajustes' })).toBeVisible();
});

test('a revoked device returns to Sign-in', async ({ page, signIn, openDevice }) => {
  const { email } = await signIn();
  const tablet = await openDevice({ email });
  await tablet.page.getByRole('button', { name: 'Settings' }).waitFor();
  await openSettings(page, 'Devices');

  await page.getByRole('button', { name: 'Sign out Other device' }).click();
  await page.getByRole('alertdialog').getByRole('button', { name: 'Sign out' }).click();

  await expect(tablet.page.getByLabel('Email address')).toBeVisible();
});

test('the export holds History', async ({ page, signIn }) => {
  const { api } = await signIn();
  await api.post('/translations', { data: TRANSLATION });

  expect(await exportEntry(page, 'data/segments.json')).toMatchObject([
    { content: { sourceText: 'good morning' } },
  ]);
});

test('the phone adds encrypted messages to the export', async ({ page, signIn, openDevice }) => {
  const ana = await signIn({ displayName: 'Ana' });
  const luis = await openDevice({ displayName: 'Luis', accountType: 'healthcare' });
  await linkContacts(ana, luis.account);
  await openMessagesTab(page);
  await openThread(luis.page, 'Ana');
  await openThread(page, 'Luis');
  await sendMessage(luis.page, 'See you at nine');
  await getExactVisibleText(page, 'See you at nine').waitFor();
  await luis.page.getByRole('img', { name: 'Read', exact: true }).waitFor();
  await goBack(page);
  await page.reload();

  expect(await exportEntry(page, 'data/encrypted_messages.json')).toMatchObject([
    { text: 'See you at nine' },
  ]);
});

test('deletion removes the account from the server and the phone', async ({ page, signIn }) => {
  const { api, id } = await signIn();
  await openSettings(page, 'Delete account');
  await expect(page.getByText(/Cancel yours in the store/)).toBeVisible();

  await page.getByLabel('Type DELETE to confirm').fill('delete ');
  await page.getByRole('button', { name: 'Delete my account' }).click();

  await expect(page.getByText('Your account has been deleted')).toBeVisible();
  await expect(page.getByLabel('Email address')).toBeVisible();
  await expect(page.getByText('Please sign in again.')).toBeHidden();
  expect((await api.get('/me')).status()).toBe(401);
  expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toContain(id);
});

for (const accountType of ['standard', 'healthcare'] as const) {
  test(`deleting a ${accountType} account erases it from its other device`, async ({
    page,
    signIn,
  }) => {
    const { api, id } = await signIn({ accountType });
    await page.getByRole('button', { name: 'Settings' }).waitFor();

    await api.delete('/me');

    await expect(page.getByText('Your account has been deleted')).toBeVisible();
    expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toContain(id);
  });
}
