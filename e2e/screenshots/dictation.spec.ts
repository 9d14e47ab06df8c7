import { expect, test } from '../fixtures';
import { captureScreen } from './capture';

test('dictation', async ({ page, signIn }) => {
  await signIn();
  page.on('dialog', dialog => dialog.accept());
  await page.getByRole('button', { name: /Dictation bubble/ }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'dictation-home');

  await page.getByRole('button', { name: /Dictation bubble/ }).click();
  await expect(page.getByText('Before you turn on the bubble')).toBeVisible();
  await captureScreen(page, 'dictation-disclosure');

  await page.getByRole('button', { name: 'Agree and continue' }).click();
  await expect(page.getByRole('button', { name: /Dictation language.*English/ })).toBeVisible();
  await captureScreen(page, 'dictation-pending');

  await page.getByRole('button', { name: 'Open accessibility settings' }).click();
  await expect(page.getByText('How it works')).toBeVisible();
  await captureScreen(page, 'dictation-active');

  await page.getByRole('switch', { name: 'Show the bubble' }).click();
  await expect(page.getByText('The dictation bubble is off')).toBeVisible();
  await captureScreen(page, 'dictation-off');
});
