import type { Page } from '@playwright/test';

import { expect, test } from '../fixtures';
import { getButton, getVisibleText } from '../support/locators';
import { denyMicrophone } from '../support/speech';
import { captureScreen } from './capture';
import { testDataStates } from './dataStates';

const getEntryRow = (page: Page) => page.getByRole('button', { name: /Dictation bubble/ });

async function acceptDisclosure(page: Page): Promise<void> {
  await getEntryRow(page).click();
  await getButton(page, 'Agree and continue').click();
}

test('dictation', async ({ page, signIn }) => {
  await signIn();
  page.on('dialog', dialog => dialog.accept());
  await getEntryRow(page).scrollIntoViewIfNeeded();
  await captureScreen(page, 'dictation-home');

  await getEntryRow(page).click();
  await expect(page.getByText('Before you turn on the bubble')).toBeVisible();
  await captureScreen(page, 'dictation-disclosure');

  await getButton(page, 'Agree and continue').click();
  await expect(page.getByRole('button', { name: /Dictation language.*English/ })).toBeVisible();
  await captureScreen(page, 'dictation-pending');

  await getButton(page, 'Open accessibility settings').click();
  await expect(page.getByText('How it works')).toBeVisible();
  await captureScreen(page, 'dictation-active');

  await page.getByRole('switch', { name: 'Show the bubble' }).click();
  await expect(page.getByText('The dictation bubble is off')).toBeVisible();
  await captureScreen(page, 'dictation-off');
});

test('dictation without the microphone permission', async ({ page, signIn }) => {
  await denyMicrophone(page);
  await signIn();
  await acceptDisclosure(page);
  await getButton(page, 'Open accessibility settings').click();
  await expect(getButton(page, 'Open settings')).toBeInViewport();
  await captureScreen(page, 'dictation-permission');
});

test('dictation without a credential or a recogniser', async ({ page, signIn }) => {
  await page.route('**/dictation/credential', route => route.fulfill({ status: 500 }));
  await signIn({ language: 'ca' });
  await acceptDisclosure(page);
  await expect(getButton(page, 'Try again')).toBeVisible();
  await captureScreen(page, 'dictation-warnings');
});

test('dictation disclosure that cannot be saved', async ({ page, signIn }) => {
  await signIn();
  await getEntryRow(page).waitFor();
  await page.route('**/dictation/preference', route => route.fulfill({ status: 500 }));
  await acceptDisclosure(page);
  await expect(getVisibleText(page, /went wrong/)).toBeVisible();
  await captureScreen(page, 'dictation-disclosure-error');

  await page.unrouteAll();
  await page.context().setOffline(true);
  await getButton(page, 'Agree and continue').click();
  await expect(getVisibleText(page, /went wrong/)).toBeHidden();
  await captureScreen(page, 'dictation-disclosure-offline');
});

testDataStates('dictation', async ({ page, signIn, interceptRequests }) => {
  await interceptRequests();
  await signIn();
  await page.getByRole('tab', { name: 'Settings' }).or(getButton(page, 'Settings')).click();
  await getButton(page, 'Dictation bubble').click();
});
