import { expect, test } from '../fixtures';
import { getButton, getExactVisibleText, pressButton } from '../support/locators';
import {
  goBack,
  linkContacts,
  openDetails,
  openMessagesTab,
  openThread,
  seedConversation,
  sendMessage,
} from '../support/messaging';
import { captureScreen } from './capture';
import { testDataStates } from './dataStates';

const MARIA = { displayName: 'María Ruiz', language: 'es' };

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

  const maria = await openDevice(MARIA);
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

  await page.getByLabel('Search by name').fill('Zoe');
  await expect(page.getByText('No matches')).toBeVisible();
  await captureScreen(page, 'messages-no-matches');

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
  const account = await createAccount(MARIA);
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

  await pressButton(page, 'Mark as verified');
  await captureScreen(page, 'safety-number-verified');
});

test('a first invitation', async ({ page, signIn }) => {
  const me = await signIn();
  await openMessagesTab(page);
  await pressButton(page, 'New message');
  await expect(page.getByText('No contacts yet')).toBeVisible();
  await captureScreen(page, 'contacts-empty');

  await page.getByRole('textbox', { name: 'Invite by email' }).fill(me.email);
  await pressButton(page, 'Invite');
  await expect(page.getByText('That’s your own address.')).toBeVisible();
  await captureScreen(page, 'contacts-invitation-refused');
});

test('blocking a contact', async ({ page, signIn, createAccount }) => {
  await seedConversation(await createAccount(MARIA), await signIn(), ['Buenos días.']);
  await openMessagesTab(page);
  await pressButton(page, 'New message');
  await pressButton(page, 'Options for María Ruiz');
  await captureScreen(page, 'contacts-options');

  await pressButton(page, 'Block María Ruiz');
  await pressButton(page, 'Block');
  await expect(getButton(page, 'Unblock María Ruiz')).toBeVisible();
  await captureScreen(page, 'contacts-blocked');

  await goBack(page);
  await page.getByRole('button', { name: /María Ruiz/ }).click();
  await expect(page.getByText('You blocked María Ruiz.')).toBeVisible();
  await captureScreen(page, 'thread-blocked');
});

test('writing offline', async ({ page, signIn, createAccount }) => {
  const [me, maria] = [await signIn(), await createAccount(MARIA)];
  await linkContacts(me, maria);
  await openThread(page, 'María Ruiz');
  await captureScreen(page, 'thread-empty');

  await page.context().setOffline(true);
  await sendMessage(page, 'I am on the train, see you soon.');
  await expect(page.getByRole('img', { name: 'Waiting to send' })).toBeVisible();
  await captureScreen(page, 'thread-offline');

  await maria.api.delete(`/contacts/${me.id}`);
  await page.context().setOffline(false);
  await expect(page.getByText('This message wasn’t sent.')).toBeVisible();
  await captureScreen(page, 'thread-not-sent');
});

test('a message without tokens to translate it', async ({ page, signIn, createAccount }) => {
  const me = await signIn({ tokenBalance: 0 });
  await seedConversation(await createAccount(MARIA), me, ['Mi hermano vive en una casa grande.']);
  await openThread(page, 'María Ruiz');
  await expect(page.getByText('You don’t have enough tokens for this.')).toBeVisible();
  await captureScreen(page, 'thread-no-tokens');
});

testDataStates('thread', async ({ page, signIn, createAccount, interceptRequests }) => {
  await interceptRequests();
  // The latest route wins, so only the fetch of the messages stays intercepted.
  await page.route(
    url => !url.pathname.endsWith('/messages'),
    route => route.continue()
  );
  await seedConversation(await createAccount(MARIA), await signIn(), ['Buenos días.']);
  await openThread(page, 'María Ruiz');
});
