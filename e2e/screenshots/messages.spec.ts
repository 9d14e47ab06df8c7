import { expect, test } from '../fixtures';
import { getExactVisibleText } from '../support/locators';
import {
  goBack,
  linkContacts,
  openDetails,
  openMessagesTab,
  openThread,
  sendMessage,
} from '../support/messaging';
import { captureScreen } from './capture';

test('contacts and a translated conversation', async ({
  page,
  signIn,
  openDevice,
  createAccount,
}) => {
  const me = await signIn({ displayName: 'Sam Carter' });
  await openMessagesTab(page);
  await expect(page.getByText('No conversations yet')).toBeVisible();
  await captureScreen(page, 'messages-empty');

  const maria = await openDevice({ displayName: 'María Ruiz', language: 'es' });
  await linkContacts(me, maria.account);
  await linkContacts(me, await createAccount({ displayName: 'Kenji Watanabe' }));
  const inviter = await createAccount({ displayName: 'Amira Haddad' });
  await inviter.api.post('/contacts/invitations', { data: { email: me.email } });
  await me.api.post('/contacts/invitations', { data: { email: 'lena@tolka.test' } });
  await openThread(maria.page, 'Sam Carter');
  await sendMessage(maria.page, 'El tren llega a las ocho de la tarde.');
  await sendMessage(maria.page, 'Mi hermano vive cerca de la estación.');
  await expect(page.getByText(/My brother/)).toBeVisible();
  await captureScreen(page, 'messages-list');

  await page.getByRole('button', { name: 'New message' }).click();
  await expect(page.getByText('lena@tolka.test')).toBeVisible();
  await captureScreen(page, 'contacts');

  await page.getByRole('button', { name: 'Message María Ruiz' }).click();
  await sendMessage(page, 'Perfect, I will meet you both at the main entrance.');
  await expect(page.getByRole('img', { name: 'Read', exact: true })).toBeVisible();
  await captureScreen(page, 'thread');

  await openDetails(page);
  await captureScreen(page, 'conversation-details');
});

test('an encrypted conversation', async ({ page, signIn, openDevice, createAccount }) => {
  const me = await signIn({ displayName: 'Sam Carter', accountType: 'healthcare' });
  const account = await createAccount({ displayName: 'María Ruiz', language: 'es' });
  await linkContacts(me, account);
  await openThread(page, 'María Ruiz');
  await captureScreen(page, 'thread-no-key');

  const maria = await openDevice({ email: account.email });
  await openThread(maria.page, 'Sam Carter');
  await sendMessage(page, 'Your appointment is on Thursday at ten.');
  await expect(getExactVisibleText(maria.page, /appointment/)).toBeVisible();
  await sendMessage(maria.page, 'Gracias. ¿Tengo que llevar algo?');
  await expect(page.getByRole('img', { name: 'Read', exact: true })).toBeVisible();
  await maria.page.close();
  await sendMessage(page, 'Bring your card and your list of medicines.');
  await expect(page.getByRole('img', { name: 'Sent', exact: true })).toBeVisible();
  await captureScreen(page, 'thread-encrypted');

  await openDevice({ email: account.email });
  await expect(page.getByRole('button', { name: 'Send again' })).toBeVisible();
  await captureScreen(page, 'thread-devices-changed');

  await page.getByRole('button', { name: 'Translate', exact: true }).click();
  await captureScreen(page, 'thread-translation-consent');
  await page.getByRole('button', { name: 'Allow translation' }).click();

  await openDetails(page);
  await captureScreen(page, 'conversation-details-healthcare');
  await goBack(page);
  await page.getByRole('button', { name: 'Check safety number' }).click();
  await captureScreen(page, 'safety-number');
});
