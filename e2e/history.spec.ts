import { expect, test } from './fixtures';
import { createTextSessions, openHistory, waitForCachedSessions } from './support/history';

const SHIPMENT = 'Great news. The first shipment leaves Spain on Monday.';
const PHARMACY = 'Where is the pharmacy?';

test('acceptance check 6: a Personal account sees the upgrade card instead of analytics', async ({
  page,
  signIn,
}) => {
  await createTextSessions(await signIn({ plan: 'personal' }), [SHIPMENT]);
  await openHistory(page);
  await page.getByRole('button', { name: SHIPMENT }).click();

  await expect(page.getByRole('heading', { name: 'Get insights with Pro' })).toBeVisible();
  await expect(page.getByText('Key phrases', { exact: true })).toBeHidden();
});

test('a Pro account sees the analytics that the worker computed', async ({ page, signIn }) => {
  await createTextSessions(await signIn({ plan: 'pro' }), [SHIPMENT]);
  await openHistory(page);
  await page.getByRole('button', { name: SHIPMENT }).click();

  await expect(page.getByText('Positive')).toBeVisible();
  await expect(page.getByText('first shipment', { exact: true })).toBeVisible();
  await expect(page.getByText('Spain · place')).toBeVisible();
});

test('acceptance check 11: in airplane mode History lists cached sessions under a banner', async ({
  page,
  signIn,
}) => {
  await createTextSessions(await signIn(), [SHIPMENT, PHARMACY]);
  await page.reload();
  await waitForCachedSessions(page, 2);

  await page.context().setOffline(true);
  await openHistory(page);

  await expect(page.getByText('You’re offline. Showing saved history.')).toBeVisible();
  await expect(page.getByRole('button', { name: SHIPMENT })).toBeVisible();
  await page.getByRole('button', { name: PHARMACY }).click();
  await expect(page.getByRole('button', { name: 'Copy' })).toBeVisible();
});

test('search finds a translation by an unaccented prefix', async ({ page, signIn }) => {
  await createTextSessions(await signIn(), [SHIPMENT, PHARMACY]);
  await openHistory(page);
  await expect(page.getByRole('button', { name: SHIPMENT })).toBeVisible();

  await page.getByRole('searchbox').fill('DOND');

  await expect(page.getByRole('button', { name: SHIPMENT })).toBeHidden();
  await expect(page.getByRole('button', { name: PHARMACY })).toBeVisible();
});

test('scrolling reaches a session beyond the first page', async ({ page, signIn }) => {
  const laterTexts = Array.from({ length: 32 }, (_, index) => `Gate ${index}`);
  await createTextSessions(await signIn(), [PHARMACY, ...laterTexts]);
  await openHistory(page);
  await page.getByRole('button', { name: 'Gate 31' }).hover();

  await expect(async () => {
    await page.mouse.wheel(0, 2000);
    await expect(page.getByRole('button', { name: PHARMACY })).toBeInViewport({ timeout: 500 });
  }).toPass();
});

test('a deleted session leaves History and the offline cache', async ({ page, signIn }) => {
  await createTextSessions(await signIn(), [PHARMACY]);
  await openHistory(page);
  await page.getByRole('button', { name: PHARMACY }).click();
  await waitForCachedSessions(page, 1);

  await page.getByRole('button', { name: 'Delete' }).click();
  await page.getByRole('alertdialog').getByRole('button', { name: 'Delete' }).click();

  await expect(page.getByRole('heading', { name: 'Nothing here yet' })).toBeVisible();
  await waitForCachedSessions(page, 0);
});

test('a starred translation is in the phrasebook offline', async ({ page, signIn }) => {
  await createTextSessions(await signIn(), [PHARMACY]);
  await openHistory(page);
  await page.getByRole('button', { name: PHARMACY }).click();
  await page.getByRole('button', { name: 'Add to phrasebook' }).click();
  await expect(page.getByText('Added to phrasebook')).toBeVisible();

  await page.context().setOffline(true);
  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('button', { name: 'Phrasebook', exact: true }).click();

  await expect(page.getByText(PHARMACY).filter({ visible: true })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Remove from phrasebook' })).toBeVisible();
});
