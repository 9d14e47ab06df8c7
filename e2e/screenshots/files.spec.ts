import type { Page, Route } from '@playwright/test';

import { expect, test } from '../fixtures';
import {
  chooseFile,
  createTextFile,
  emulateCamera,
  getSamplePath,
  startDocument,
  waitForTranslatedImage,
} from '../support/files';
import { openHistory } from '../support/history';
import { getButton, getVisibleText, pressButton } from '../support/locators';
import { captureScreen } from './capture';
import { testDataStates } from './dataStates';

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

async function reopenSession(page: Page, title: RegExp) {
  await page.reload();
  await openHistory(page);
  await page.getByRole('button', { name: title }).click();
}

test('image', async ({ page, signIn }) => {
  await emulateCamera(page, 'menu.jpg');
  await signIn();
  await pressButton(page, 'Image');
  await expect(page.getByRole('button', { name: 'Take photo' })).toBeEnabled();
  await captureScreen(page, 'image-camera');

  const releaseJob = await holdJobInProgress(page);
  await chooseFile(page, 'Choose from gallery', getSamplePath('menu.jpg'));
  await expect(page.getByText('Translating', { exact: true })).toBeVisible();
  await captureScreen(page, 'image-progress');

  await releaseJob();
  await waitForTranslatedImage(page);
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

test('image without the photos permission', async ({ page, signIn }) => {
  await emulateCamera(page, 'menu.jpg');
  await page.addInitScript(() => localStorage.setItem('denyPhotos', 'true'));
  await signIn();
  await pressButton(page, 'Image');
  await pressButton(page, 'Choose from gallery');
  await expect(getButton(page, 'Open settings')).toBeVisible();
  await captureScreen(page, 'image-photos-permission');
});

for (const { state, errorName, title } of [
  { state: 'missing', errorName: 'NotFoundError', title: 'No back camera found' },
  { state: 'failed', errorName: 'NotReadableError', title: 'Camera unavailable' },
]) {
  test(`image with a ${state} camera`, async ({ page, signIn }) => {
    await page.addInitScript(name => {
      // The permission request passes `video: true`, and only the viewfinder passes a size.
      navigator.mediaDevices.getUserMedia = async constraints =>
        constraints?.video === true
          ? new MediaStream()
          : Promise.reject(new DOMException('', name));
    }, errorName);
    await signIn();
    await pressButton(page, 'Image');
    await expect(getVisibleText(page, title)).toBeVisible();
    await captureScreen(page, `image-camera-${state}`);
  });
}

test('image without text', async ({ page, signIn }) => {
  await signIn();
  await pressButton(page, 'Image');
  await page.route('**/files', route =>
    route.fulfill({ status: 422, json: { code: 'no_text_found', message: 'No text.' } })
  );
  await pressButton(page, 'Take photo');
  await expect(getVisibleText(page, 'Tolka found no text')).toBeVisible();
  await captureScreen(page, 'image-failed');
});

test('image and document offline', async ({ page, signIn }) => {
  await emulateCamera(page, 'menu.jpg');
  await signIn();
  await pressButton(page, 'Image');
  await page.context().setOffline(true);
  await expect(getButton(page, 'Turn torch on')).toBeEnabled();
  await captureScreen(page, 'image-offline');

  await pressButton(page, 'Back');
  await pressButton(page, 'Document');
  await expect(getButton(page, 'Choose a file')).toBeDisabled();
  await captureScreen(page, 'document-offline');
});

testDataStates('image', async ({ page, signIn, interceptRequests }) => {
  await signIn();
  await pressButton(page, 'Image');
  await chooseFile(page, 'Choose from gallery', getSamplePath('menu.jpg'));
  await waitForTranslatedImage(page);
  await reopenSession(page, /^Lunch menu/);
  await expect(getButton(page, 'Open image')).toBeVisible();
  await interceptRequests();
  await pressButton(page, 'Open image');
});

// The job has loaded, and its page has not.
testDataStates('document-page', async ({ page, signIn, interceptRequests }) => {
  await signIn();
  await startDocument(page, getSamplePath('guide.pdf'));
  await waitForTranslatedImage(page);
  await interceptRequests();
  await pressButton(page, 'Next page');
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
  await waitForTranslatedImage(page);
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

test('document with a long name and right-to-left text', async ({ page, signIn }) => {
  await signIn();
  const name = 'Rental agreement for the flat in Amman, signed by both parties عقد الإيجار.txt';
  const file = createTextFile(name, 'The house is big and the garden is green.\n\nعقد الإيجار.');
  await pressButton(page, 'Document');
  const uploadRequest = new Promise<Route>(resolve => page.route('**/files', resolve));
  await chooseFile(page, 'Choose a file', file);
  await expect(getButton(page, 'Cancel')).toBeVisible();
  await captureScreen(page, 'document-uploading');

  await (await uploadRequest).continue();
  await pressButton(page, 'Translate');
  await expect(getVisibleText(page, 'La casa es grande')).toBeVisible();
  await captureScreen(page, 'document-right-to-left');
});

testDataStates('document', async ({ page, signIn, interceptRequests }) => {
  await signIn();
  await startDocument(page, getSamplePath('guide.pdf'));
  await waitForTranslatedImage(page);
  await reopenSession(page, /^guide\.pdf/);
  await expect(getButton(page, 'Open document')).toBeVisible();
  await interceptRequests();
  await pressButton(page, 'Open document');
});
