import { execFileSync } from 'node:child_process';
import type { Page } from '@playwright/test';

import { DATABASE_URL } from './environment';
import { expect, test } from './fixtures';
import {
  CLINICIAN,
  enableFaceId,
  getLockHeading,
  advanceMinutes,
  waitForHome,
} from './support/healthcare';
import { createTextSessions, waitForCachedSessions } from './support/history';
import { getExactVisibleText } from './support/locators';
import { goBack, linkContacts, openThread, sendMessage } from './support/messaging';
import { submitText } from './support/text';

const MARKER = 'Zanzibar';

async function unlockWithCode(page: Page, getCode: () => Promise<string>): Promise<void> {
  await page.getByRole('button', { name: 'Email me a code' }).click();
  await expect(page.getByRole('heading', { name: 'Check your email' })).toBeVisible();
  await page.getByRole('textbox', { name: '6-digit code' }).fill(await getCode());
  await expect(page.getByRole('heading', { name: 'Check your email' })).toBeHidden();
}

/** The server's clock cannot be moved from a browser test, so its record of activity is. */
function expireServerActivity(userId: string): void {
  const statement = `UPDATE sign_ins SET active_at = now() - interval '15 minutes' WHERE user_id = '${userId}'`;
  execFileSync('psql', [DATABASE_URL, '--command', statement]);
}

test.beforeEach(({ page }) => page.clock.install());

test('acceptance check 5: after 15 idle minutes a touch finds the Idle lock', async ({
  page,
  signIn,
  getSignInCode,
}) => {
  const { email } = await signIn(CLINICIAN);
  await page.getByRole('button', { name: 'Text', exact: true }).click();
  const input = page.getByRole('textbox', { name: 'Text to translate' });
  await input.fill('Where does it hurt?');

  await advanceMinutes(page, 15);
  await page.mouse.click(200, 120);

  await expect(getLockHeading(page)).toBeVisible();
  await expect(input).toBeHidden();
  await unlockWithCode(page, () => getSignInCode(email));
  await expect(input).toHaveValue('Where does it hurt?');
});

test('the Idle lock is still there after a restart', async ({ page, signIn }) => {
  await signIn(CLINICIAN);
  await waitForHome(page);
  await advanceMinutes(page, 15);
  await expect(getLockHeading(page)).toBeVisible();

  await page.reload();

  await expect(getLockHeading(page)).toBeVisible();
});

test('the Idle lock hides an open modal and brings it back', async ({
  page,
  signIn,
  getSignInCode,
}) => {
  const { email } = await signIn(CLINICIAN);
  await submitText(page, 'Take one tablet.');
  await page.getByRole('button', { name: 'Show full screen' }).click();
  await expect(page.getByRole('dialog')).toBeVisible();

  await advanceMinutes(page, 15);

  await expect(page.getByRole('dialog')).toBeHidden();
  await unlockWithCode(page, () => getSignInCode(email));
  await expect(page.getByRole('dialog')).toBeVisible();
});

test('a request that the server locks out completes after Face ID', async ({ page, signIn }) => {
  const clinician = await signIn(CLINICIAN);
  await enableFaceId(page);
  await goBack(page);
  await goBack(page);
  await page.context().setOffline(true);
  await expect(page.getByRole('alert')).toContainText('offline');
  await createTextSessions(clinician, ['Where does it hurt?']);
  expireServerActivity(clinician.id);

  await page.context().setOffline(false);
  await expect(getLockHeading(page)).toBeVisible();
  await page.getByRole('button', { name: 'Unlock with Face ID' }).click();

  await expect(page.getByRole('button', { name: 'Where does it hurt?' })).toBeVisible();
});

test('encrypted messages flow again after unlocking with a code', async ({
  page,
  signIn,
  openDevice,
  getSignInCode,
}) => {
  const clinician = await signIn(CLINICIAN);
  const patient = await openDevice({ displayName: 'Luis' });
  await linkContacts(clinician, patient.account);
  await openThread(patient.page, 'Ana');
  await openThread(page, 'Luis');
  await advanceMinutes(page, 15);
  await unlockWithCode(page, () => getSignInCode(clinician.email));

  await sendMessage(patient.page, 'The fever is gone.');

  await expect(getExactVisibleText(page, 'The fever is gone.')).toBeVisible();
});

test('signing in after eight hours finds the encrypted messages readable', async ({
  page,
  signIn,
  openDevice,
  getSignInCode,
}) => {
  const clinician = await signIn(CLINICIAN);
  const patient = await openDevice({ displayName: 'Luis' });
  await linkContacts(clinician, patient.account);
  await openThread(patient.page, 'Ana');
  await openThread(page, 'Luis');
  await sendMessage(patient.page, 'The fever is gone.');
  await expect(getExactVisibleText(page, 'The fever is gone.')).toBeVisible();

  await advanceMinutes(page, 8 * 60);
  await page.getByRole('textbox', { name: 'Email address' }).fill(clinician.email);
  await page.getByRole('button', { name: 'Continue with email' }).click();
  const code = await getSignInCode(clinician.email);
  await page.getByRole('textbox', { name: '6-digit code' }).fill(code);
  await openThread(page, 'Luis');

  await expect(getExactVisibleText(page, 'The fever is gone.')).toBeVisible();
});

test('a marker phrase is nowhere in the phone’s storage or console', async ({
  page,
  signIn,
  openDevice,
}) => {
  const consoleLines: string[] = [];
  page.on('console', message => consoleLines.push(message.text()));
  const clinician = await signIn(CLINICIAN);
  const patient = await openDevice({ displayName: 'Luis' });
  await linkContacts(clinician, patient.account);
  await submitText(page, `The patient came from ${MARKER}.`);
  await waitForCachedSessions(page, 1);
  await page.getByRole('button', { name: 'Back' }).click();
  await openThread(patient.page, 'Ana');
  await openThread(page, 'Luis');
  await sendMessage(page, `Sent to ${MARKER}`);
  await sendMessage(patient.page, `Received from ${MARKER}`);
  await expect(getExactVisibleText(page, `Received from ${MARKER}`)).toBeVisible();
  await page.context().setOffline(true);
  await sendMessage(page, `Queued for ${MARKER}`);
  await expect(getExactVisibleText(page, `Queued for ${MARKER}`)).toBeVisible();

  const storedItems = await page.evaluate(() => Object.entries(localStorage).flat());

  const decodedItems = storedItems.map(item => Buffer.from(item, 'base64').toString());
  expect([...storedItems, ...decodedItems, ...consoleLines].join('\n')).not.toContain(MARKER);
});
