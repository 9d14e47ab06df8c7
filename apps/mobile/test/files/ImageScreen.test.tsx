import { screen, userEvent, waitFor } from '@testing-library/react-native';
import { useEffect } from 'react';

import type { RouteHandler } from '../../dev/fakeApi/server';
import type { PermissionName } from '../../src/native/permissions';
import type { PhotoCameraProps } from '../../src/native/photoCamera';
import { createFakeDeviceFiles } from '../support/files';
import { pressButton } from '../support/interactions';
import { renderScreen } from '../support/render';
import { createJob, JOB_ID, JOB_PATH } from './fixtures';

const doneJob = { body: createJob({ status: 'done', mime: 'image/jpeg', pageCount: 1 }) };
const routes: Record<string, RouteHandler> = {
  'POST /files': doneJob,
  [`GET ${JOB_PATH}`]: doneJob,
  [`GET ${JOB_PATH}/pages/0`]: ({ query }) => ({ body: new TextEncoder().encode(query.version) }),
};

function denyPermission(deniedName: PermissionName) {
  const request = async (name: PermissionName) => (name === deniedName ? 'denied' : 'granted');
  return { permissions: { request, openSettings: jest.fn() } };
}

function MissingCamera({ onError }: PhotoCameraProps) {
  useEffect(() => onError('missing'), [onError]);
  return null;
}

test('uploads the cropped photo', async () => {
  const { api } = await renderScreen('Image', { routes });

  await pressButton('Take photo');

  await screen.findByLabelText('Picture of the translation');
  expect(api.getRequests('POST /files')[0]?.body).toContain('content of cropped-camera.jpg');
});

test('cancelling the crop deletes the photo and uploads nothing', async () => {
  const deviceFiles = createFakeDeviceFiles({ cropPhoto: async () => null });
  const { api } = await renderScreen('Image', { routes, services: { deviceFiles } });

  await pressButton('Take photo');

  await waitFor(() => expect(deviceFiles.discardFile).toHaveBeenCalledTimes(1));
  expect(api.getRequests('POST /files')).toHaveLength(0);
});

test('cancelling after the photo was sent cancels its job', async () => {
  let sendResponse = () => {};
  const isResponseAllowed = new Promise<void>(resolve => (sendResponse = resolve));
  const { api } = await renderScreen('Image', {
    routes: { 'POST /files': () => isResponseAllowed.then(() => ({ body: createJob() })) },
  });
  await pressButton('Take photo');
  await screen.findByText('Checking the file');

  await pressButton('Cancel');
  sendResponse();

  await waitFor(() => expect(api.getRequests(`POST ${JOB_PATH}/cancel`)).toHaveLength(1));
});

test('a photo in which no text was found can be sent again', async () => {
  const failedJob = { body: createJob({ status: 'failed', failureCode: 'no_text_found' }) };
  const { api } = await renderScreen('Image', {
    routes: { 'POST /files': failedJob, [`GET ${JOB_PATH}`]: failedJob },
  });
  await pressButton('Take photo');

  await pressButton('Try again');

  await waitFor(() => expect(api.getRequests('POST /files')).toHaveLength(2));
});

test('the toggle shows the original photo', async () => {
  await renderScreen('Image', { routes, params: { jobId: JOB_ID } });

  await userEvent.press(await screen.findByRole('tab', { name: 'Original' }));

  expect(await screen.findByLabelText('Picture of the original')).toHaveProp('source', {
    uri: `data:image/jpeg;base64,${btoa('original')}`,
  });
});

test('a refused camera permission links to settings', async () => {
  const { services } = await renderScreen('Image', { services: denyPermission('camera') });

  await pressButton('Open settings');

  expect(services.permissions.openSettings).toHaveBeenCalled();
});

test('the gallery works without the camera permission', async () => {
  await renderScreen('Image', { routes, services: denyPermission('camera') });

  await pressButton('Choose from gallery');

  expect(await screen.findByLabelText('Picture of the translation')).toBeOnTheScreen();
});

test('a missing back camera is explained', async () => {
  await renderScreen('Image', { services: { PhotoCamera: MissingCamera } });

  expect(await screen.findByText('No back camera found')).toBeOnTheScreen();
});

test('a refused photo permission is explained', async () => {
  await renderScreen('Image', { services: denyPermission('photos') });

  await pressButton('Choose from gallery');

  expect(await screen.findByRole('button', { name: 'Open settings' })).toBeOnTheScreen();
});
