import type { Page } from '@playwright/test';

import { API_URL } from '../environment';
import { expect, type TestAccount } from '../fixtures';
import { startHeadlessDevice } from './headlessDevice';

const SEED_TIMEOUT_MS = 30_000;

type ApiAccount = Pick<TestAccount, 'api' | 'email'>;

export async function linkContacts(sender: ApiAccount, recipient: ApiAccount): Promise<void> {
  await sender.api.post('/contacts/invitations', { data: { email: recipient.email } });
  const { receivedInvitations } = await (await recipient.api.get('/contacts')).json();
  await expect(
    await recipient.api.post(`/contacts/invitations/${receivedInvitations[0].id}/accept`)
  ).toBeOK();
}

/** Links the two accounts, and has a headless device of `sender` send each of `texts`. */
export async function seedConversation(
  sender: TestAccount,
  recipient: TestAccount,
  texts: string[]
): Promise<void> {
  await linkContacts(sender, recipient);
  const response = await sender.api.post('/conversations', { data: { peerId: recipient.id } });
  const { id } = await response.json();
  const device = startHeadlessDevice(API_URL, sender);
  const messenger = device.getMessenger();
  await expect.poll(() => messenger.store.findThread(id)).toBeDefined();
  for (const text of texts) {
    await messenger.sendText(id, text);
  }
  await expect
    .poll(() => messenger.store.getThread(id).cursor, { timeout: SEED_TIMEOUT_MS })
    .toBe(texts.length);
  device.stopApp();
}

export async function openMessagesTab(page: Page): Promise<void> {
  await page.getByRole('tab', { name: /Messages/ }).click();
}

export async function openThread(page: Page, contactName: string): Promise<void> {
  await openMessagesTab(page);
  await page.getByRole('button', { name: 'New message' }).click();
  await page.getByRole('button', { name: `Message ${contactName}` }).click();
  await expect(page.getByRole('button', { name: /conversation details/ })).toBeVisible();
}

export async function openDetails(page: Page): Promise<void> {
  await page.getByRole('button', { name: /conversation details/ }).click();
}

export async function goBack(page: Page): Promise<void> {
  await page.getByRole('button', { name: 'Back' }).click();
}

export async function sendMessage(page: Page, text: string): Promise<void> {
  await page.getByRole('textbox', { name: 'Message' }).fill(text);
  await page.getByRole('button', { name: 'Send', exact: true }).click();
}
