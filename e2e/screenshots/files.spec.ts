import type { Page } from '@playwright/test';

import { expect, test } from '../fixtures';
import { chooseFile, createTextFile, getSamplePath } from '../support/files';
import { pressButton } from '../support/locators';
import { captureScreen } from './capture';

/** Shows the job as running until the returned function is called. */
async function holdJobInProgress(page: Page) {
  const pattern = /\/files\/[\w-]+$/;
  await page.route(pattern, async route => {
    const response = await route.fetch();
    const progress = { status: 'queued', stage: 'translating', completedPageCount: 1 };
    await route.fulfill({ response, json: { ...(await response.json()), ...progress } });
  });
  return () => page.unrouteAll({ behavior: 'wait' });
}

function waitForPicture(page: Page) {
  return expect(
    page.getByRole('img', { name: 'Picture of the translation' }).first()
  ).toBeVisible();
}

test('image', async ({ page, signIn }) => {
  await signIn();
  await pressButton(page, 'Image');
  await expect(page.getByRole('button', { name: 'Take photo' })).toBeEnabled();
  await captureScreen(page, 'image-camera');

  const releaseJob = await holdJobInProgress(page);
  await chooseFile(page, 'Choose from gallery', getSamplePath('menu.jpg'));
  await expect(page.getByText('Translating', { exact: true })).toBeVisible();
  await captureScreen(page, 'image-progress');

  await releaseJob();
  await waitForPicture(page);
  await captureScreen(page, 'image-result');
  await pressButton(page, 'Zoom in');
  await pressButton(page, 'Show as text');
  await expect(page.getByText('Pollo con arroz')).toBeVisible();
  await captureScreen(page, 'image-text');
});

test('image without the camera permission', async ({ page, signIn }) => {
  await page.addInitScript(() => {
    navigator.mediaDevices.getUserMedia = () => Promise.reject(new Error('NotAllowedError'));
  });
  await signIn();
  await pressButton(page, 'Image');
  await expect(page.getByRole('button', { name: 'Open settings' })).toBeVisible();
  await captureScreen(page, 'image-permission');
});

test('document', async ({ page, signIn }) => {
  await signIn();
  await pressButton(page, 'Document');
  await expect(page.getByRole('button', { name: 'Choose a file' })).toBeVisible();
  await captureScreen(page, 'document-empty');

  await chooseFile(page, 'Choose a file', getSamplePath('guide.pdf'));
  await expect(page.getByText('Cost', { exact: true })).toBeVisible();
  await captureScreen(page, 'document-estimate');

  const releaseJob = await holdJobInProgress(page);
  await pressButton(page, 'Translate');
  await expect(page.getByText('Page 2 of 3')).toBeVisible();
  await captureScreen(page, 'document-progress');

  await releaseJob();
  await waitForPicture(page);
  await captureScreen(page, 'document-pdf');

  await pressButton(page, 'Choose another file');
  await captureScreen(page, 'document-latest');
  await chooseFile(page, 'Choose a file', getSamplePath('school.docx'));
  await pressButton(page, 'Translate');
  await expect(page.getByText('La escuela nueva')).toBeVisible();
  await captureScreen(page, 'document-docx');

  await pressButton(page, 'Choose another file');
  await chooseFile(page, 'Choose a file', createTextFile('notes.txt', 'Сегодня хорошая погода.'));
  await pressButton(page, 'Translate');
  await expect(page.getByText('Tokens refunded')).toBeVisible();
  await captureScreen(page, 'document-failed');
});
