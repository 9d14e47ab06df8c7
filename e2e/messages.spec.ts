import { expect, test } from './fixtures';
import { getExactVisibleText, pressButton } from './support/locators';
import {
  goBack,
  linkContacts,
  openDetails,
  openMessagesTab,
  openThread,
  seedConversation,
  sendMessage,
} from './support/messaging';

const ANA = { displayName: 'Ana' };
const CLINICIAN = { displayName: 'Ana', accountType: 'healthcare' } as const;
const LUIS = { displayName: 'Luis', language: 'es' };
const SPANISH_TEXT = 'Mi hermano vive en una casa grande.';

test('acceptance check 4: a healthcare account cannot turn encryption off', async ({
  page,
  signIn,
  createAccount,
}) => {
  await linkContacts(await signIn(CLINICIAN), await createAccount(LUIS));
  await openThread(page, 'Luis');
  await openDetails(page);

  const toggle = page.getByRole('switch', { name: 'End-to-end encryption' });
  await expect(toggle).toBeChecked();
  await expect(toggle).toBeDisabled();
});

test('an invited contact’s message arrives translated', async ({ page, signIn, openDevice }) => {
  await signIn(ANA);
  const luis = await openDevice(LUIS);
  await openMessagesTab(page);
  await page.getByRole('button', { name: 'Start a conversation' }).click();
  await page.getByRole('textbox', { name: 'Invite by email' }).fill(luis.account.email);
  await page.getByRole('button', { name: 'Invite', exact: true }).click();

  await openMessagesTab(luis.page);
  await luis.page.getByRole('button', { name: 'Review' }).click();
  await luis.page.getByRole('button', { name: 'Accept' }).click();
  await luis.page.getByRole('button', { name: 'Message Ana' }).click();
  await sendMessage(luis.page, SPANISH_TEXT);
  await expect(luis.page.getByRole('img', { name: 'Delivered' })).toBeVisible();

  await page.getByRole('button', { name: 'Message Luis' }).click();
  await expect(getExactVisibleText(page, /My brother/)).toBeVisible();
  await expect(getExactVisibleText(page, SPANISH_TEXT)).toBeVisible();
  await expect(luis.page.getByRole('img', { name: 'Read', exact: true })).toBeVisible();
});

test('an encrypted conversation stays synchronized on three devices', async ({
  page,
  signIn,
  openDevice,
}) => {
  const ana = await signIn(ANA);
  const [tablet, luis] = [await openDevice({ email: ana.email }), await openDevice(LUIS)];
  await linkContacts(ana, luis.account);
  await openThread(tablet.page, 'Luis');
  await openThread(luis.page, 'Ana');
  await openThread(page, 'Luis');
  await openDetails(page);
  await page.getByRole('switch', { name: 'End-to-end encryption' }).click();
  await page.getByRole('button', { name: 'Turn on' }).click();
  await expect(page.getByRole('switch', { name: 'End-to-end encryption' })).toBeChecked();
  await goBack(page);

  await sendMessage(page, 'From the phone');
  await sendMessage(tablet.page, 'From the tablet');
  await sendMessage(luis.page, SPANISH_TEXT);

  for (const device of [page, tablet.page, luis.page]) {
    for (const text of ['From the phone', 'From the tablet', SPANISH_TEXT]) {
      await expect(getExactVisibleText(device, text)).toBeVisible();
    }
  }
  const [conversation] = (await (await ana.api.get('/conversations')).json()).items;
  const stored = await (await ana.api.get(`/conversations/${conversation.id}/messages`)).json();
  expect(stored.items).toMatchObject([{ body: null }, { body: null }, { body: null }]);
});

test('sending waits until the other member opens the app', async ({
  page,
  signIn,
  createAccount,
  openDevice,
}) => {
  const luis = await createAccount(LUIS);
  await linkContacts(await signIn(CLINICIAN), luis);
  await openThread(page, 'Luis');
  await expect(page.getByText('Ask Luis to open Tolka.')).toBeVisible();
  await expect(page.getByRole('textbox', { name: 'Message' })).toBeHidden();

  await openDevice({ email: luis.email });
  await expect(page.getByRole('textbox', { name: 'Message' })).toBeVisible();
});

test('a reinstall with a message in flight tells both sides', async ({
  page,
  signIn,
  openDevice,
}) => {
  const luis = await openDevice(LUIS);
  await linkContacts(await signIn(CLINICIAN), luis.account);
  await openThread(page, 'Luis');
  await expect(page.getByRole('textbox', { name: 'Message' })).toBeVisible();
  await luis.page.close();
  await sendMessage(page, 'Your results are ready');
  await expect(page.getByRole('img', { name: 'Sent', exact: true })).toBeVisible();

  const reinstalled = await openDevice({ email: luis.account.email });
  await openThread(reinstalled.page, 'Ana');
  await expect(reinstalled.page.getByText('1 message can’t be opened here')).toBeVisible();
  await expect(page.getByText('Luis couldn’t open this.')).toBeVisible();
  await expect(page.getByText('Luis’s devices changed')).toBeVisible();

  await page.getByRole('button', { name: 'Send again' }).click();
  await expect(getExactVisibleText(reinstalled.page, 'Your results are ready')).toBeVisible();
});

test('a message written offline is delivered after reconnecting', async ({
  page,
  signIn,
  openDevice,
}) => {
  const luis = await openDevice(LUIS);
  await linkContacts(await signIn(ANA), luis.account);
  await openThread(page, 'Luis');
  await page.context().setOffline(true);
  await sendMessage(page, 'From the tunnel');
  await expect(page.getByRole('img', { name: 'Waiting to send' })).toBeVisible();

  await page.context().setOffline(false);

  await expect(page.getByRole('img', { name: 'Delivered' })).toBeVisible();
});

test('unblocking from the thread restores the composer', async ({
  page,
  signIn,
  createAccount,
}) => {
  await linkContacts(await signIn(ANA), await createAccount(LUIS));
  await openThread(page, 'Luis');
  await openDetails(page);
  await pressButton(page, 'Block Luis');
  await pressButton(page, 'Block');
  await goBack(page);
  await expect(page.getByText('You blocked Luis.')).toBeVisible();

  await pressButton(page, 'Unblock');

  await expect(page.getByRole('textbox', { name: 'Message' })).toBeVisible();
});

test('a long thread opens at its end and pages back to its start', async ({
  page,
  signIn,
  createAccount,
}) => {
  const ana = await signIn(ANA);
  const lines = Array.from({ length: 160 }, (_, index) => `Line ${index + 1}`);
  await seedConversation(await createAccount({ displayName: 'Luis' }), ana, lines);
  await openThread(page, 'Luis');
  await expect
    .poll(async () => (await ana.api.get('/conversations')).json())
    .toMatchObject({ items: [{ me: { readSequence: 160 } }] });

  await page.reload();
  await openThread(page, 'Luis');
  await expect(getExactVisibleText(page, 'Line 160')).toBeInViewport();
  await getExactVisibleText(page, 'Line 160').hover();
  await expect(async () => {
    await page.mouse.wheel(0, -2000);
    await expect(getExactVisibleText(page, 'Line 1')).toBeInViewport({ timeout: 200 });
  }).toPass({ intervals: [0] });

  await page.getByRole('button', { name: 'Go to newest' }).click();
  await expect(getExactVisibleText(page, 'Line 160')).toBeInViewport();
});
