import { act, screen, userEvent, waitFor } from '@testing-library/react-native';

import { credentials } from '../../dev/fakeApi/defaults';
import type { Links } from '../../src/native/links';
import { computeCodeChallenge } from '../../src/organization/sso/pkce';
import { renderApp } from '../support/render';

const AUTHORIZATION_URL = 'https://login.test/authorize';

/** Enters a work address and opens the provider. */
async function openProvider({ isHealthcare = false } = {}) {
  const listeners = new Set<(url: string) => void>();
  const links: Links = {
    ssoRedirectUri: 'com.tolka.app:/sso',
    openUrl: jest.fn(async () => {}),
    getInitialUrl: async () => null,
    subscribe(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
  };
  const { restartApp } = await renderApp({
    isSignedIn: false,
    services: { links },
    routes: {
      'POST /auth/sso': {
        body: {
          authorizationUrl: AUTHORIZATION_URL,
          organizationName: 'Northwind',
          isRequired: false,
          isHealthcare,
        },
      },
      'POST /auth/sso/redeem': { body: credentials },
    },
  });
  await userEvent.type(await screen.findByLabelText('Email address'), 'ana@northwind.test', {
    submitEditing: true,
  });
  await userEvent.press(await screen.findByRole('button', { name: 'Use single sign-on' }));
  await screen.findByText(/^Finish signing in/);
  expect(links.openUrl).toHaveBeenCalledWith(AUTHORIZATION_URL);
  async function relaunchApp(query: string) {
    links.getInitialUrl = async () => `com.tolka.app:/sso?${query}`;
    await restartApp();
  }
  const openRedirect = (query: string) =>
    act(() => listeners.forEach(listener => listener(`com.tolka.app:/sso?${query}`)));
  return { openRedirect, relaunchApp };
}

test('the code challenge matches the vector of RFC 7636', () => {
  expect(computeCodeChallenge('dBjftJeZ4CVP-mB92K27uhbUJU1p1r_wW1gFWFOEjXk')).toBe(
    'E9Melhoa2OwvFrEMTJguCHaoeK1t8URWbuGJSstw-cM'
  );
});

test('a ticket from the browser signs in', async () => {
  const { openRedirect } = await openProvider();

  await openRedirect('ticket=abc#');

  await waitFor(() => expect(screen.getByRole('button', { name: 'Settings' })).toBeOnTheScreen());
});

test('a ticket that launches the app signs in', async () => {
  const { relaunchApp } = await openProvider();

  await relaunchApp('ticket=abc');

  await waitFor(() => expect(screen.getByRole('button', { name: 'Settings' })).toBeOnTheScreen());
});

test('a refusal from the provider is explained', async () => {
  const { openRedirect } = await openProvider();

  await openRedirect('error=sso_denied');

  expect(await screen.findByText(/^Sign-in was cancelled/)).toBeOnTheScreen();
});

test('an email code stays available while the browser is open', async () => {
  await openProvider();

  await userEvent.press(screen.getByRole('button', { name: 'Email me a code instead' }));

  expect(await screen.findByLabelText('6-digit code')).toBeOnTheScreen();
});

test('a healthcare organization says that joining makes a healthcare account', async () => {
  await openProvider({ isHealthcare: true });

  expect(screen.getByText(/a healthcare account for good/)).toBeOnTheScreen();
});
