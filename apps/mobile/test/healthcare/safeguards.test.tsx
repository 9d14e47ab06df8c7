import { act, fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';

import { createMe } from '../../dev/fakeApi/defaults';
import type { FakeApi } from '../../dev/fakeApi/server';
import { formatPurgeDate } from '../../src/healthcare/retention';
import type { DeviceAccessReport, SessionDetail } from '../../src/protocol/types.gen';
import { CREDENTIALS_KEY } from '../../src/state/authStore';
import { renderScreen, type RenderOptions } from '../support/render';
import { createFakeNetwork } from '../support/services';

const REPORT_ROUTE = 'POST /healthcare/device-accesses';
const LABEL = /^Machine translation/;

const session: SessionDetail = {
  id: '00000000-0000-4000-8000-0000000000aa',
  mode: 'text',
  sourceLang: 'en',
  targetLang: 'es',
  status: 'done',
  tokensUsed: 1,
  phi: true,
  engine: 'firefox',
  title: 'Chest pain',
  preview: 'Dolor de pecho',
  segmentCount: 1,
  durationMs: 0,
  createdAt: '2027-01-01T00:00:00Z',
  speakerNames: {},
  segments: [
    {
      index: 0,
      sourceLang: 'en',
      targetLang: 'es',
      sourceText: 'Chest pain',
      translatedText: 'Dolor de pecho',
    },
  ],
};

async function renderSession({ routes, ...options }: RenderOptions = {}) {
  const app = await renderScreen('SessionDetail', {
    params: { sessionId: session.id },
    me: { accountType: 'healthcare' },
    routes: { [`GET /sessions/${session.id}`]: { body: session }, ...routes },
    ...options,
  });
  await screen.findByRole('button', { name: 'Delete' });
  return app;
}

async function signOutFromSession(): Promise<void> {
  await userEvent.press(screen.getByRole('button', { name: 'Back' }));
  await userEvent.press(await screen.findByRole('button', { name: 'Settings' }));
  await userEvent.press(await screen.findByRole('button', { name: 'Sign out' }));
  await screen.findByText('Sign out of Tolka?');
  await fireEvent.press(screen.getAllByText('Sign out').at(-1)!);
  await screen.findByLabelText('Email address');
}

function getLastReportedAccesses(api: FakeApi) {
  return (api.getRequests(REPORT_ROUTE).at(-1)?.body as DeviceAccessReport | undefined)?.items;
}

test('a read of the offline cache is reported on reconnection', async () => {
  const network = createFakeNetwork();
  const { api, services } = await renderSession({
    services: { network },
    routes: { [REPORT_ROUTE]: { failure: 'reset' } },
  });
  const countQueuedAccesses = async () =>
    (await services.keyValueStorage.getAllKeys()).filter(key => key.includes('deviceAccess'))
      .length;
  await act(async () => network.setConnected(false));
  await waitFor(() => expect(api.getRequests(REPORT_ROUTE)).not.toEqual([]));

  api.setRoute(REPORT_ROUTE, { status: 204 });
  await act(async () => network.setConnected(true));

  await waitFor(async () => expect(await countQueuedAccesses()).toBe(0));
  expect(getLastReportedAccesses(api)?.[0]).toMatchObject({
    operation: 'read_cached_session',
    targetId: session.id,
  });
});

test('copying a translation is reported', async () => {
  const { api } = await renderSession();

  await userEvent.press(await screen.findByRole('button', { name: 'Copy' }));

  await waitFor(() =>
    expect(getLastReportedAccesses(api)).toMatchObject([
      { operation: 'copy_content', targetId: session.id },
    ])
  );
});

test('an access that is unsent at sign-out is reported after the next sign-in', async () => {
  const { api, services, restartApp } = await renderSession({
    routes: { [REPORT_ROUTE]: { failure: 'reset' } },
  });
  const storedSignIn = await services.secureStorage.getItem(CREDENTIALS_KEY);
  await userEvent.press(await screen.findByRole('button', { name: 'Copy' }));
  await screen.findByText('Copied');
  await signOutFromSession();

  api.setRoute(REPORT_ROUTE, { status: 204 });
  const failedReportCount = api.getRequests(REPORT_ROUTE).length;
  await services.secureStorage.setItem(CREDENTIALS_KEY, storedSignIn!);
  await restartApp();

  await waitFor(() =>
    expect(api.getRequests(REPORT_ROUTE)[failedReportCount]?.body).toEqual({
      items: expect.arrayContaining([expect.objectContaining({ operation: 'copy_content' })]),
    })
  );
});

test('a copied translation carries the machine translation label', async () => {
  const { services } = await renderSession();

  await userEvent.press(await screen.findByRole('button', { name: 'Copy' }));

  await waitFor(async () =>
    expect(await services.clipboard.getText()).toBe(
      'Dolor de pecho\n\nMachine translation. Check key details.'
    )
  );
});

test('a shared transcript starts with the machine translation label', async () => {
  const { services } = await renderSession();

  await userEvent.press(screen.getByRole('button', { name: 'Share transcript' }));

  await waitFor(() => expect(services.sharing.shareFile).toHaveBeenCalled());
  const [file] = jest.mocked(services.sharing.shareFile).mock.lastCall!;
  expect(Buffer.from(file.bytes).toString()).toMatch(LABEL);
});

test('deleting a health record names its purge date', async () => {
  await renderSession();

  await userEvent.press(screen.getByRole('button', { name: 'Delete' }));

  expect(await screen.findByText(formatPurgeDate(), { exact: false })).toBeOnTheScreen();
});

test('a healthcare account sees the machine translation label', async () => {
  await renderSession();

  expect(screen.getByText(LABEL)).toBeVisible();
});

test('a standard account sees no machine translation label', async () => {
  await renderSession({ me: { accountType: 'standard' } });

  expect(screen.queryByText(LABEL)).toBeNull();
});

test('an open app enters healthcare mode when the server closes its socket', async () => {
  const { api, waitForSocket } = await renderSession({ me: { accountType: 'standard' } });
  await waitForSocket();

  api.setRoute('GET /me', { body: createMe({ accountType: 'healthcare' }) });
  api.socketServer.disconnectSockets();

  expect(await screen.findByText(LABEL)).toBeVisible();
});
