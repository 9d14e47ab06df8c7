import type { Page } from '@playwright/test';

import { expect, test } from '../fixtures';
import { acceptCall, openCallsTab, startCall, waitForRemoteVideo } from '../support/calls';
import { getButton, getVisibleText } from '../support/locators';
import { linkContacts } from '../support/messaging';
import { denyMicrophone, interceptSocket, synthesizeSpeechFile } from '../support/speech';
import { captureScreen } from './capture';

const ADA = { displayName: 'Ada Whitfield' };
const MARIA = { displayName: 'María Ruiz', language: 'es' };
const LINES = Array.from({ length: 30 }, () => ({ text: 'I need a table for dinner.' }));

/** Leaves the microphone available. */
function denyCamera(page: Page): Promise<void> {
  return page.evaluate(() => {
    const getUserMedia = navigator.mediaDevices.getUserMedia.bind(navigator.mediaDevices);
    navigator.mediaDevices.getUserMedia = constraints =>
      constraints?.video ? Promise.reject(new Error('NotAllowedError')) : getUserMedia(constraints);
  });
}

test('calls without contacts', async ({ page, signIn }) => {
  await signIn();
  await openCallsTab(page);
  await expect(getVisibleText(page, 'No one to call yet')).toBeVisible();
  await captureScreen(page, 'calls-empty');

  await getButton(page, 'Recent').click();
  await expect(getVisibleText(page, 'No calls yet')).toBeVisible();
  await captureScreen(page, 'calls-recent-empty');
});

test('a call from ring to end', async ({ openDevice }) => {
  const caller = await openDevice({ ...ADA, microphoneFile: synthesizeSpeechFile(LINES) });
  const callee = await openDevice(MARIA);
  const { page } = callee;
  await openCallsTab(page);
  await startCall(caller, callee, 'Call María Ruiz');
  await captureScreen(caller.page, 'call-calling');
  await captureScreen(page, 'call-incoming');

  await acceptCall(callee);
  await expect(getVisibleText(page, /can’t be captioned/)).toBeVisible();
  await expect(getVisibleText(page, /Necesito/).first()).toBeVisible();
  await captureScreen(page, 'call-no-recognizer');

  await getButton(page, 'Close').click();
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
  await getButton(page, 'Recent').click();
  await captureScreen(page, 'calls-recent');
});

test('a call without tokens, then without a connection', async ({ openDevice }) => {
  const [caller, callee] = await Promise.all([
    openDevice({ ...ADA, tokenBalance: 0 }),
    openDevice(MARIA),
  ]);
  const socket = await interceptSocket(caller.page);
  await startCall(caller, callee, 'Call María Ruiz');
  await acceptCall(callee);
  await expect(getButton(caller.page, 'Get tokens')).toBeVisible();
  await captureScreen(caller.page, 'call-no-tokens');

  await socket.disconnect();
  await expect(getVisibleText(caller.page, /Captions are paused/)).toBeVisible();
  await captureScreen(caller.page, 'call-offline');
});

test('a call that cannot start', async ({ page, signIn, createAccount }) => {
  await linkContacts(await signIn(ADA), await createAccount(MARIA));
  await openCallsTab(page);
  await page.route('**/calls/ice-configuration', route => route.fulfill({ status: 500 }));
  await getButton(page, 'Call María Ruiz').click();
  await expect(getButton(page, 'Call again')).toBeVisible();
  await captureScreen(page, 'call-error');
});

test('a call without the microphone permission', async ({ openDevice }) => {
  const [caller, callee] = await Promise.all([openDevice(ADA), openDevice(MARIA)]);
  const { page } = callee;
  await denyMicrophone(page);
  await page.reload();
  await startCall(caller, callee, 'Call María Ruiz');
  await getButton(page, 'Accept').click();
  await expect(getButton(page, 'Open settings')).toBeVisible();
  await captureScreen(page, 'call-incoming-permission');

  await getButton(page, 'Decline').click();
  await openCallsTab(page);
  await getButton(page, 'Call Ada Whitfield').click();
  await expect(getButton(page, 'Call again')).toBeVisible();
  await captureScreen(page, 'call-microphone-permission');
});

test('a video call without the camera permission', async ({ page, signIn, createAccount }) => {
  await linkContacts(await signIn(ADA), await createAccount(MARIA));
  await denyCamera(page);
  await openCallsTab(page);
  await getButton(page, 'Video call María Ruiz').click();
  await expect(getVisibleText(page, /Camera access is off/)).toBeVisible();
  await captureScreen(page, 'call-camera-permission');
});
