import { expect, test } from '../fixtures';
import { acceptCall, openCallsTab, startCall } from '../support/calls';
import { getButton, getExactVisibleText } from '../support/locators';
import { linkContacts, openDetails, openThread, sendMessage } from '../support/messaging';
import { addMember, createOrganization } from '../support/organization';
import { openSettings } from '../support/settings';
import { captureScreen } from './capture';

const LONG_NAME = 'María de los Ángeles Fernández-Villaverde y Santamaría';
const LONG_WORD = 'Donaudampfschifffahrtsgesellschaftskapitänswitwenrente';
const ARABIC_NAME = 'أميرة عبد الرحمن حداد';
const ARABIC_TEXT = 'مرحباً! يصل القطار إلى Madrid في الساعة 8، هل يمكنك انتظاري عند المدخل؟';

test('long names in settings', async ({ page, signIn, createAccount }) => {
  const owner = await signIn({ displayName: LONG_NAME, plan: 'enterprise' });
  await createOrganization(owner, 'Northwind Regional Centre for Cardiovascular Medicine');
  await addMember(owner, await createAccount({ displayName: LONG_WORD }), 'admin');
  await page.reload();
  await openSettings(page);
  await captureScreen(page, 'long-name-settings');

  await page.getByRole('button', { name: /^Organisation/ }).click();
  await expect(getExactVisibleText(page, LONG_WORD)).toBeVisible();
  await captureScreen(page, 'long-name-organization');
});

test('long names in a call', async ({ openDevice }) => {
  const caller = await openDevice({ displayName: LONG_NAME });
  const callee = await openDevice({ displayName: LONG_WORD });
  await startCall(caller, callee, `Call ${LONG_WORD}`);
  await expect(getButton(callee.page, 'Accept')).toBeVisible();
  await captureScreen(callee.page, 'long-name-call-incoming');

  await acceptCall(callee);
  await captureScreen(caller.page, 'long-name-call');
});

test('long names and right-to-left text in messages', async ({
  page,
  signIn,
  openDevice,
  createAccount,
}) => {
  const me = await signIn({ displayName: 'Sam Carter' });
  await linkContacts(me, await createAccount({ displayName: ARABIC_NAME }));
  const sender = await openDevice({ displayName: LONG_NAME });
  await linkContacts(me, sender.account);
  await openThread(sender.page, 'Sam Carter');
  await sendMessage(sender.page, LONG_WORD);
  await sendMessage(sender.page, ARABIC_TEXT);
  await openCallsTab(page);
  await expect(getExactVisibleText(page, ARABIC_NAME)).toBeVisible();
  await captureScreen(page, 'long-name-calls');

  await openThread(page, LONG_NAME);
  await expect(getExactVisibleText(page, ARABIC_TEXT)).toBeVisible();
  await page.getByRole('textbox', { name: 'Message' }).fill('نعم، سأكون هناك.');
  await captureScreen(page, 'right-to-left-thread');

  await openDetails(page);
  await captureScreen(page, 'long-name-conversation-details');
});
