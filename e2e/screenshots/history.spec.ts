import { expect, test } from '../fixtures';
import { createTextSessions, openHistory } from '../support/history';
import { getButton } from '../support/locators';
import { captureScreen } from './capture';

const TEXTS = ['good morning', 'I need a doctor', 'Where is the pharmacy?'];

test('empty history and phrasebook', async ({ page, signIn }) => {
  await signIn();
  await openHistory(page);
  await expect(page.getByRole('heading', { name: 'Nothing here yet' })).toBeVisible();
  await captureScreen(page, 'history-empty');

  await getButton(page, 'Phrasebook').click();
  await expect(page.getByRole('heading', { name: 'No phrases yet' })).toBeVisible();
  await captureScreen(page, 'phrasebook-empty');
});

test('history', async ({ page, signIn }) => {
  await createTextSessions(await signIn(), TEXTS);
  await page.reload();
  await openHistory(page);
  await expect(page.getByRole('heading', { name: 'Today' })).toBeVisible();
  await captureScreen(page, 'history');

  await page.getByRole('searchbox').fill('passport');
  await expect(page.getByRole('heading', { name: 'No matches' })).toBeVisible();
  await captureScreen(page, 'history-no-match');

  await page.getByRole('searchbox').clear();
  await page.context().setOffline(true);
  await expect(page.getByRole('heading', { name: 'Today' })).toBeVisible();
  await captureScreen(page, 'history-offline');
});

test('phrasebook', async ({ page, signIn }) => {
  await createTextSessions(await signIn(), TEXTS);
  await openHistory(page);
  for (const text of TEXTS) {
    await page.getByRole('button', { name: text }).click();
    await getButton(page, 'Add to phrasebook').click();
    await expect(getButton(page, 'Remove from phrasebook')).toBeVisible();
    await expect(page.getByRole('status')).toBeHidden();
    await getButton(page, 'Back').click();
  }
  await getButton(page, 'Phrasebook').click();
  await expect(page.getByRole('searchbox', { name: 'Search phrases' })).toBeVisible();
  await captureScreen(page, 'phrasebook');

  await page.context().setOffline(true);
  await captureScreen(page, 'phrasebook-offline');
});
