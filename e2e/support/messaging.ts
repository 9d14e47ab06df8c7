import type { Page } from '@playwright/test';

import { expect, type TestAccount } from '../fixtures';

type ApiAccount = Pick<TestAccount, 'api' | 'email'>;

export async function linkContacts(sender: ApiAccount, recipient: ApiAccount): Promise<void> {
  await sender.api.post('/contacts/invitations', { data: { email: recipient.email } });
  const { receivedInvitations } = await (await recipient.api.get('/contacts')).json();
  await expect(
    await recipient.api.post(`/contacts/invitations/${receivedInvitations[0].id}/accept`)
  ).toBeOK();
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
