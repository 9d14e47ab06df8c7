import { expect, test } from '../fixtures';
import { createTextSessions } from '../support/history';
import { captureScreen } from './capture';

test('home and language picker', async ({ page, signIn }) => {
  await createTextSessions(await signIn({ plan: 'trial' }), ['Where is the pharmacy?']);
  await page.reload();
  await expect(page.getByRole('button', { name: 'See all' })).toBeVisible();
  await captureScreen(page, 'home');

  await page.getByRole('button', { name: 'Translate from: English' }).click();
  await expect(page.getByRole('button', { name: /^Catalan/ })).toBeVisible();
  await captureScreen(page, 'language-picker');
});

test('text', async ({ page, signIn }) => {
  await signIn();
  await page.getByRole('button', { name: 'Text', exact: true }).click();
  const input = page.getByRole('textbox', { name: 'Text to translate' });
  await expect(input).toBeVisible();
  await captureScreen(page, 'text-empty');

  await input.fill('The train to the airport leaves every hour. '.repeat(115));
  await captureScreen(page, 'text-too-long');

  await input.fill('The train to the airport leaves every hour. Tickets are sold on the platform.');
  await page.getByRole('button', { name: 'Translate', exact: true }).click();
  await expect(page.getByRole('button', { name: 'Copy' })).toBeVisible();
  await captureScreen(page, 'text-sentences');

  await input.fill('good morning');
  await page.getByRole('button', { name: 'Translate', exact: true }).click();
  await expect(page.getByRole('heading', { name: 'Examples' })).toBeVisible();
  await captureScreen(page, 'text');

  await page.getByRole('button', { name: 'Show full screen' }).click();
  await captureScreen(page, 'show-someone');
});
