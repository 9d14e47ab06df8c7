import { expect, test } from '../fixtures';
import {
  CLINICIAN,
  enableFaceId,
  getLockHeading,
  advanceMinutes,
  waitForHome,
} from '../support/healthcare';
import { createTextSessions, openHistory } from '../support/history';
import { submitText } from '../support/text';
import { captureScreen } from './capture';

test.beforeEach(({ page }) => page.clock.install());

test('Idle lock', async ({ page, signIn }) => {
  await signIn(CLINICIAN);
  await waitForHome(page);
  await advanceMinutes(page, 15);
  await expect(getLockHeading(page)).toBeVisible();
  await captureScreen(page, 'idle-lock');

  await page.getByRole('button', { name: 'Email me a code' }).click();
  await expect(page.getByRole('heading', { name: 'Check your email' })).toBeVisible();
  await captureScreen(page, 'idle-lock-code');
});

test('Healthcare mode and the offline lock', async ({ page, signIn }) => {
  await signIn(CLINICIAN);
  await enableFaceId(page);
  await captureScreen(page, 'healthcare');

  await page.context().setOffline(true);
  await advanceMinutes(page, 15);
  await expect(page.getByRole('button', { name: 'Unlock with Face ID' })).toBeVisible();
  await captureScreen(page, 'idle-lock-offline');
});

test('machine translation label', async ({ page, signIn }) => {
  await signIn(CLINICIAN);
  await submitText(page, 'Take one tablet every 8 hours.');
  await expect(page.getByRole('button', { name: 'Copy' })).toBeVisible();
  await captureScreen(page, 'healthcare-text');
});

test('deleting a health record', async ({ page, signIn }) => {
  await createTextSessions(await signIn(CLINICIAN), ['Where does it hurt?']);
  await openHistory(page);
  await page.getByRole('button', { name: 'Where does it hurt?' }).click();
  await page.getByRole('button', { name: 'Delete' }).click();
  await expect(page.getByRole('alertdialog')).toBeVisible();
  await captureScreen(page, 'healthcare-delete');
});
