import { expect, test } from '../fixtures';
import {
  acceptCall,
  createRoom,
  joinRoom,
  openCallsTab,
  placeCall,
  waitForRemoteVideo,
} from '../support/calls';
import { getButton, getVisibleText } from '../support/locators';
import { sendMessage } from '../support/messaging';
import { synthesizeSpeechFile } from '../support/speech';
import { captureScreen } from './capture';

const ADA = { displayName: 'Ada Whitfield' };
const MARIA = { displayName: 'María Ruiz', language: 'es' };
const LINES = Array.from({ length: 30 }, () => ({ text: 'I need a table for dinner.' }));

test('calls', async ({ openDevice }) => {
  const caller = await openDevice({ ...ADA, microphoneFile: synthesizeSpeechFile(LINES) });
  const callee = await openDevice({ ...MARIA, tokenBalance: 0 });
  const { page } = callee;
  await openCallsTab(page);
  await expect(getVisibleText(page, 'No one to call yet')).toBeVisible();
  await captureScreen(page, 'calls-empty');

  await placeCall(caller, callee, 'Call María Ruiz');
  await captureScreen(caller.page, 'call-calling');
  await captureScreen(page, 'call-incoming');

  await acceptCall(callee);
  await expect(getVisibleText(page, /Necesito/).first()).toBeVisible();
  await captureScreen(page, 'call-voice');

  await getButton(caller.page, 'Turn camera on').click();
  await getButton(page, 'Turn camera on').click();
  await waitForRemoteVideo(page);
  await captureScreen(page, 'call-video');

  await getButton(caller.page, 'End call').click();
  await expect(getButton(page, 'View transcript')).toBeVisible();
  await captureScreen(page, 'call-ended');

  await getButton(page, 'Close').click();
  await captureScreen(page, 'calls-contacts');
  await page.getByText('Recent', { exact: true }).filter({ visible: true }).last().click();
  await captureScreen(page, 'calls-recent');
});

test('rooms', async ({ openDevice }) => {
  const [{ page }, guest] = await Promise.all([openDevice(ADA), openDevice(MARIA)]);
  const code = await createRoom(page);
  await captureScreen(page, 'room-open');

  await joinRoom(guest.page, code);
  await sendMessage(guest.page, 'El tren sale a las nueve.');
  await expect(getVisibleText(page, /train/)).toBeVisible();
  await sendMessage(page, 'Thank you. I will wait at the station.');
  await expect(getVisibleText(page, /You · English/)).toBeVisible();
  await getButton(page, 'Speak').click();
  await captureScreen(page, 'room-live');

  await getButton(page, '2 participants').click();
  await captureScreen(page, 'room-participants');

  await getButton(page, 'Remove María Ruiz').click();
  await getButton(page, 'Remove').click();
  await expect(getVisibleText(guest.page, 'The host removed you')).toBeVisible();
  await captureScreen(guest.page, 'room-removed');

  await getButton(guest.page, 'Close').click();
  await captureScreen(guest.page, 'rooms');
});
