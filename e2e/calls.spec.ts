import { expect, test } from './fixtures';
import { acceptCall, openCallsTab, startCall, waitForRemoteVideo } from './support/calls';
import { getButton, getVisibleText } from './support/locators';
import { interceptSocket, synthesizeSpeechFile } from './support/speech';

const ADA = { displayName: 'Ada' };
const BETO = { displayName: 'Beto', language: 'es' };
// The microphone opens while the call still rings, so the caller keeps repeating the sentence.
const SENTENCES = Array.from({ length: 20 }, () => ({ text: 'I need a table for dinner.' }));

test('the callee of a video call reads translated captions and keeps them', async ({
  openDevice,
}) => {
  const caller = await openDevice({ ...ADA, microphoneFile: synthesizeSpeechFile(SENTENCES) });
  const callee = await openDevice(BETO);
  await startCall(caller, callee, 'Video call Beto');

  await acceptCall(callee);

  await waitForRemoteVideo(caller.page);
  await waitForRemoteVideo(callee.page);
  await expect(getVisibleText(callee.page, /Necesito/).nth(1)).toBeVisible();
  await getButton(caller.page, 'End call').click();
  await getButton(callee.page, 'View transcript').click();
  await expect(getVisibleText(callee.page, /Necesito/).first()).toBeVisible();
});

test('the camera can be turned on during a voice call', async ({ openDevice }) => {
  const [caller, callee] = await Promise.all([openDevice(ADA), openDevice(BETO)]);
  await startCall(caller, callee, 'Call Beto');
  await acceptCall(callee);

  await getButton(callee.page, 'Turn camera on').click();

  await waitForRemoteVideo(caller.page);
});

test('a call without tokens continues without captions', async ({ openDevice }) => {
  const [caller, callee] = await Promise.all([
    openDevice({ ...ADA, tokenBalance: 0 }),
    openDevice(BETO),
  ]);
  await startCall(caller, callee, 'Call Beto');

  await acceptCall(callee);

  await expect(getVisibleText(caller.page, /You’re out of tokens/)).toBeVisible();
  await expect(getVisibleText(callee.page, 'Captions from Ada aren’t available.')).toBeVisible();
});

test('a call outlasts a lost socket', async ({ openDevice }) => {
  const [caller, callee] = await Promise.all([openDevice(ADA), openDevice(BETO)]);
  const socket = await interceptSocket(caller.page);
  await startCall(caller, callee, 'Call Beto');
  await acceptCall(callee);

  await socket.disconnect();
  await getButton(caller.page, 'Mute').click();
  socket.restore();

  await expect(getVisibleText(callee.page, 'Their microphone is off')).toBeVisible();
});

test('a cancelled call is listed as missed', async ({ openDevice }) => {
  const [caller, callee] = await Promise.all([openDevice(ADA), openDevice(BETO)]);
  await startCall(caller, callee, 'Call Beto');

  await getButton(caller.page, 'End call').click();

  await getButton(callee.page, 'Close').click();
  await openCallsTab(callee.page);
  await expect(getVisibleText(callee.page, 'Voice call · Missed')).toBeVisible();
});
