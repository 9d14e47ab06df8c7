import { execFileSync } from 'node:child_process';

import { expect, test } from './fixtures';
import {
  chooseFile,
  createTextFile,
  emulateCamera,
  getSamplePath,
  startDocument,
  waitForTranslatedImage,
} from './support/files';
import { getVisibleText, pressButton } from './support/locators';

test('a photo from the gallery comes back with its text translated', async ({ page, signIn }) => {
  await signIn();
  await pressButton(page, 'Image');

  await chooseFile(page, 'Choose from gallery', getSamplePath('menu.jpg'));

  await waitForTranslatedImage(page);
  await pressButton(page, 'Show as text');
  await expect(getVisibleText(page, 'Pollo con arroz')).toBeVisible();
});

test('a photo from the camera comes back with its text translated', async ({ page, signIn }) => {
  await emulateCamera(page, 'menu.jpg');
  await signIn();
  await pressButton(page, 'Image');

  await pressButton(page, 'Take photo');

  await pressButton(page, 'Show as text');
  await expect(getVisibleText(page, 'Pollo con arroz')).toBeVisible();
});

test('a DOCX downloads as a translated DOCX', async ({ page, signIn }) => {
  await signIn();
  await startDocument(page, getSamplePath('school.docx'));

  const [download] = await Promise.all([
    page.waitForEvent('download'),
    pressButton(page, 'Download'),
  ]);

  const body = execFileSync('unzip', ['-p', await download.path(), 'word/document.xml']);
  expect(download.suggestedFilename()).toBe('school (es).docx');
  expect(body.toString()).toContain('La escuela nueva');
});

test('a document opens from History after the app restarts', async ({ page, signIn }) => {
  await signIn();
  const started = page.waitForResponse('**/files/*/start');
  await startDocument(page, getSamplePath('guide.pdf'));
  await started;

  await page.reload();
  await pressButton(page, 'History');
  await page.getByRole('button', { name: /guide\.pdf/ }).click();
  await pressButton(page, 'Open document');

  await waitForTranslatedImage(page);
});

test('acceptance check 12: a document job that fails in processing is refunded', async ({
  page,
  signIn,
}) => {
  const { api } = await signIn({ tokenBalance: 100 });

  // The engine for English leaves Russian unchanged, which fails the job.
  await startDocument(page, createTextFile('notes.txt', 'Сегодня хорошая погода. '.repeat(10)));

  await expect(page.getByText('The text came back unchanged')).toBeVisible();
  await expect(page.getByText('Tokens refunded')).toBeVisible();
  const ledger = await (await api.get('/tokens/ledger')).json();
  expect(ledger.items).toContainEqual(expect.objectContaining({ reason: 'refund', delta: 3 }));
  expect((await (await api.get('/me')).json()).subscription.tokenBalance).toBe(100);
});
