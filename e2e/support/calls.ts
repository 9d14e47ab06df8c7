import type { Page } from '@playwright/test';

import { expect, type Device } from '../fixtures';
import { getButton, getVisibleText } from './locators';
import { linkContacts } from './messaging';

export async function openCallsTab(page: Page): Promise<void> {
  await page.getByRole('tab', { name: /Calls/ }).click();
}

/** Makes the two contacts and presses the caller's button named `buttonName`. */
export async function startCall(caller: Device, callee: Device, buttonName: string): Promise<void> {
  await linkContacts(caller.account, callee.account);
  await openCallsTab(caller.page);
  await getButton(caller.page, buttonName).click();
  await expect(getVisibleText(callee.page, 'Incoming call')).toBeVisible();
}

export async function acceptCall({ page }: Device): Promise<void> {
  await getButton(page, 'Accept').click();
  await expect(getVisibleText(page, /^0:0[1-9] ·|^0:[1-5]\d ·/)).toBeVisible();
}

export async function waitForRemoteVideo(page: Page): Promise<void> {
  const video = page.getByRole('img', { name: /^Video of/ }).locator('video');
  const countFrames = (element: HTMLVideoElement) =>
    element.getVideoPlaybackQuality().totalVideoFrames;
  await expect.poll(() => video.evaluate(countFrames)).toBeGreaterThan(5);
}

export async function openRooms(page: Page): Promise<void> {
  await openCallsTab(page);
  await page.getByRole('button', { name: /^Rooms/ }).click();
}

/** Returns the code of the new room. */
export async function createRoom(page: Page): Promise<string> {
  await openRooms(page);
  await getButton(page, 'Create a room').click();
  return getVisibleText(page, /^[A-Z2-9]{3} [A-Z2-9]{3}$/).innerText();
}

export async function joinRoom(page: Page, code: string): Promise<void> {
  await openRooms(page);
  await page.getByRole('textbox', { name: 'Room code' }).fill(code.toLowerCase());
  await getButton(page, 'Join room').click();
}
