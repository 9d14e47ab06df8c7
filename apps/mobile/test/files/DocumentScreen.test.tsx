import { screen, waitFor } from '@testing-library/react-native';

import { createErrorResponse } from '../../dev/fakeApi/server';
import { MAX_FILE_BYTES } from '../../src/files/fileTypes';
import { createFakeDeviceFiles, createLocalFile } from '../support/files';
import { pressButton } from '../support/interactions';
import { renderScreen } from '../support/render';
import { createJob, JOB_ID, JOB_PATH } from './fixtures';

const estimate = { body: createJob({ status: 'estimated', sessionId: null }) };

test('shows the cost before the job starts', async () => {
  const { api } = await renderScreen('Document', {
    routes: { 'POST /files': estimate, [`GET ${JOB_PATH}`]: estimate },
  });

  await pressButton('Choose a file');

  expect(await screen.findByText('340 tokens')).toBeOnTheScreen();
  expect(api.getRequests(`POST ${JOB_PATH}/start`)).toHaveLength(0);
});

test('refuses a file over 20 MB without uploading it', async () => {
  const pickDocument = async () => createLocalFile('Scan.pdf', MAX_FILE_BYTES + 1);
  const { api } = await renderScreen('Document', {
    services: { deviceFiles: createFakeDeviceFiles({ pickDocument }) },
  });

  await pressButton('Choose a file');

  expect(await screen.findByText(/over 20 MB/)).toBeOnTheScreen();
  expect(api.getRequests('POST /files')).toHaveLength(0);
});

test('offers storage when the quota is full', async () => {
  await renderScreen('Document', {
    routes: { 'POST /files': createErrorResponse(413, 'storage_full') },
  });

  await pressButton('Choose a file');

  expect(await screen.findByRole('button', { name: 'Get more storage' })).toBeOnTheScreen();
});

test('cancelling an upload returns to the start', async () => {
  await renderScreen('Document', { routes: { 'POST /files': { failure: 'hang' } } });
  await pressButton('Choose a file');

  await pressButton('Cancel');

  expect(await screen.findByRole('button', { name: 'Choose a file' })).toBeOnTheScreen();
});

test('shows which page a running job has reached', async () => {
  await renderScreen('Document', {
    params: { jobId: JOB_ID },
    routes: {
      [`GET ${JOB_PATH}`]: { body: createJob({ stage: 'translating', completedPageCount: 4 }) },
    },
  });

  expect(await screen.findByText('Page 5 of 12')).toBeOnTheScreen();
});

test('cancelling a job shows the refund', async () => {
  await renderScreen('Document', {
    params: { jobId: JOB_ID },
    routes: {
      [`GET ${JOB_PATH}`]: { body: createJob() },
      [`POST ${JOB_PATH}/cancel`]: {
        body: createJob({ status: 'failed', failureCode: 'cancelled' }),
      },
    },
  });

  await pressButton('Cancel');

  expect(await screen.findByText('Tokens refunded')).toBeOnTheScreen();
});

test('says so when the job has been deleted', async () => {
  await renderScreen('Document', { params: { jobId: JOB_ID } });

  expect(await screen.findByText('This is no longer available.')).toBeOnTheScreen();
});

test('shares the output under its translated name', async () => {
  const bytes = new Uint8Array([37, 80, 68, 70]);
  const { services } = await renderScreen('Document', {
    params: { jobId: JOB_ID },
    routes: {
      [`GET ${JOB_PATH}`]: { body: createJob({ status: 'done', outputName: 'Lease (es).pdf' }) },
      [`GET ${JOB_PATH}/output`]: { body: bytes },
    },
  });

  await pressButton('Share');

  await waitFor(() =>
    expect(services.sharing.shareFile).toHaveBeenCalledWith({
      name: 'Lease (es).pdf',
      mimeType: 'application/pdf',
      bytes,
    })
  );
});

test('the name of a healthcare account’s output says that it is machine translation', async () => {
  const { services } = await renderScreen('Document', {
    params: { jobId: JOB_ID },
    me: { accountType: 'healthcare' },
    routes: {
      [`GET ${JOB_PATH}`]: { body: createJob({ status: 'done', outputName: 'Q&A (es).pdf' }) },
      [`GET ${JOB_PATH}/output`]: { body: new Uint8Array([37]) },
    },
  });

  await pressButton('Share');

  await waitFor(() =>
    expect(services.sharing.shareFile).toHaveBeenCalledWith(
      expect.objectContaining({ name: 'Machine translation - Q&A (es).pdf' })
    )
  );
});
