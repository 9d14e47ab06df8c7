import { expect, test } from '../fixtures';
import {
  CLINICIAN,
  enableFaceId,
  getLockHeading,
  advanceMinutes,
  waitForHome,
} from '../support/healthcare';
import { createTextSessions, openHistory } from '../support/history';
import {
  createDomain,
  createOrganization,
  enableSso,
  openOrganization,
  openSsoSettings,
} from '../support/organization';
import { submitText } from '../support/text';
import { captureScreen } from './capture';

const TOAST_DURATION_MS = 3_000;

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

test('Idle lock with every unlock method', async ({ page, signIn }) => {
  const domain = createDomain();
  const clinician = await signIn({ ...CLINICIAN, plan: 'enterprise', email: `ana@${domain}` });
  await createOrganization(clinician);
  await enableFaceId(page);
  await page.reload();
  await openOrganization(page);
  await openSsoSettings(page);
  await enableSso(page, clinician, domain);
  await advanceMinutes(page, 15);
  await expect(page.getByRole('button', { name: 'Use single sign-on' })).toBeVisible();
  await page.clock.runFor(TOAST_DURATION_MS);
  await captureScreen(page, 'idle-lock-methods');

  await page.route('**/auth/code/request', route => route.fulfill({ status: 500 }));
  await page.getByRole('button', { name: 'Email me a code' }).click();
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScreen(page, 'idle-lock-error');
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
