import { act, screen } from '@testing-library/react-native';

import { createMe } from '../../dev/fakeApi/defaults';
import { waitForPersistedQuery } from '../support/cache';
import { renderApp } from '../support/render';
import { createFakeNetwork } from '../support/services';

const OFFLINE_BANNER = 'You’re offline. Features are limited.';
const withoutPlan = { subscription: null };

test('the offline banner appears when the phone loses its network', async () => {
  const network = createFakeNetwork();
  await renderApp({ isSignedIn: false, services: { network } });
  await screen.findByLabelText('Email address');

  await act(() => network.setConnected(false));

  expect(screen.getByText('You’re offline. Connect to sign in.')).toBeVisible();
});

test('the app recovers by itself when an unreachable server returns', async () => {
  const { api } = await renderApp({ routes: { 'GET /me': { failure: 'reset' } } });
  await screen.findByText(/Can’t reach Tolka/);

  api.setRoute('GET /me', { body: createMe(withoutPlan) });

  await screen.findByRole('heading', { name: 'Choose a plan' });
  expect(screen.queryByText(OFFLINE_BANNER)).toBeNull();
});

test('the app starts from its cache while the server is unreachable', async () => {
  const { api, services, restartApp } = await renderApp({ me: withoutPlan });
  await screen.findByRole('heading', { name: 'Choose a plan' });
  await waitForPersistedQuery(services, 'getAccount');
  await api.close();

  await restartApp();

  expect(await screen.findByRole('heading', { name: 'Choose a plan' })).toBeVisible();
});

test('a reply that does not match the API schema is reported', async () => {
  await renderApp({ routes: { 'GET /me': { body: { id: 1 } } } });

  expect(await screen.findByText(/this version can’t read/)).toBeVisible();
});
