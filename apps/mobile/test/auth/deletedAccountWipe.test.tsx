import { screen, waitFor } from '@testing-library/react-native';

import { credentials } from '../../dev/fakeApi/defaults';
import { createErrorResponse } from '../../dev/fakeApi/server';
import type { RouteHandler } from '../../dev/fakeApi/server';
import {
  listStoredUserIds,
  openAccountStorage,
  STATUS_TOKEN_NAME,
} from '../../src/state/accountStorage';
import { renderApp } from '../support/render';

const STATUS_ROUTE = 'POST /auth/deletion-status';
const DELETED = { body: { isDeleted: true } };
const NOT_DELETED = { body: { isDeleted: false } };
const UNAUTHORIZED = createErrorResponse(401, 'unauthorized');
const OTHER_USER_ID = '7c0f6f0e-1c1f-4c56-9d57-0d6f1b1f7a03';

async function renderRevokedSignIn(statusResponse: RouteHandler) {
  const environment = await renderApp({
    routes: {
      'GET /me': UNAUTHORIZED,
      'POST /auth/refresh': UNAUTHORIZED,
      [STATUS_ROUTE]: statusResponse,
    },
  });
  await waitFor(() => expect(environment.api.getRequests(STATUS_ROUTE)).not.toHaveLength(0));
  return environment;
}

test('an account deleted on another device is erased from the phone', async () => {
  const { services } = await renderRevokedSignIn(DELETED);

  await screen.findByText('Your account has been deleted');

  expect(await services.secureStorage.getAllKeys()).toEqual([]);
  expect(await services.keyValueStorage.getAllKeys()).toEqual([]);
});

test('Sign-in does not claim that a deleted account’s data remains', async () => {
  await renderRevokedSignIn(DELETED);

  await screen.findByText('Your account has been deleted');

  expect(screen.queryByText(/Everything on this phone is still here/)).toBeNull();
});

test('an account deleted after its sign-in expired is erased at the next launch', async () => {
  const { api, services, restartApp } = await renderRevokedSignIn(NOT_DELETED);
  api.setRoute(STATUS_ROUTE, DELETED);

  await restartApp();

  await screen.findByText('Your account has been deleted');
  expect(await listStoredUserIds(services)).toEqual([]);
});

test.each([
  ['is not deleted', NOT_DELETED],
  ['has an unknown status', UNAUTHORIZED],
])('an account that %s keeps its data', async (_, statusResponse) => {
  const { services, restartApp } = await renderRevokedSignIn(statusResponse);

  await restartApp();

  await screen.findByLabelText('Email address');
  expect(await listStoredUserIds(services)).toEqual([credentials.userId]);
});

test('erasing an earlier account leaves the signed-in account', async () => {
  const { services, restartApp } = await renderApp({ routes: { [STATUS_ROUTE]: DELETED } });
  await screen.findByRole('button', { name: 'Settings' });
  const { secrets } = await openAccountStorage(services, OTHER_USER_ID);
  await secrets.setItem(STATUS_TOKEN_NAME, 'earlier-token');

  await restartApp();

  await waitFor(async () =>
    expect(await listStoredUserIds(services)).toEqual([credentials.userId])
  );
  expect(await screen.findByRole('button', { name: 'Settings' })).toBeOnTheScreen();
});
