import { screen, waitFor } from '@testing-library/react-native';

import { credentials } from '../../dev/fakeApi/defaults';
import { createErrorResponse } from '../../dev/fakeApi/server';
import type { RouteHandler } from '../../dev/fakeApi/server';
import type { IdentityProviders } from '../../src/native/identityProviders';
import { pressButton } from '../support/interactions';
import { renderApp } from '../support/render';

const appleWebClient = { clientId: 'com.tolka.web', redirectUri: 'https://api.tolka.test/apple' };
const appleCredential = { authorizationCode: 'code', name: 'Ana Ruiz' };

// Each ID token names the arguments of its dialog.
const iosProviders: IdentityProviders = {
  requestAppleCredential: async nonce => ({ ...appleCredential, idToken: `apple:${nonce}` }),
  requestAppleWebCredential: null,
  requestGoogleIdToken: async nonce => `google:${nonce}`,
};
const androidProviders: IdentityProviders = {
  ...iosProviders,
  requestAppleCredential: null,
  requestAppleWebCredential: async (nonce, { clientId }) => ({
    ...appleCredential,
    idToken: `${clientId}:${nonce}`,
  }),
};

function renderSignIn(
  identityProviders: IdentityProviders,
  routes: Record<string, RouteHandler> = {}
) {
  return renderApp({
    isSignedIn: false,
    services: { identityProviders },
    routes: {
      'GET /auth/providers': { body: { apple: true, appleWebClient, google: true } },
      'POST /auth/nonce': { body: { nonce: 'server-nonce' } },
      'POST /auth/apple': { body: credentials },
      'POST /auth/google': { body: credentials },
      ...routes,
    },
  });
}

test('a provider that the server lacks is not offered', async () => {
  await renderSignIn(iosProviders, {
    'GET /auth/providers': { body: { apple: false, google: true } },
  });

  await screen.findByRole('button', { name: 'Continue with Google' });
  expect(screen.queryByRole('button', { name: 'Continue with Apple' })).toBeNull();
});

test('Apple is not offered on Android without a Services ID', async () => {
  await renderSignIn(androidProviders, {
    'GET /auth/providers': { body: { apple: true, appleWebClient: null, google: true } },
  });

  await screen.findByRole('button', { name: 'Continue with Google' });
  expect(screen.queryByRole('button', { name: 'Continue with Apple' })).toBeNull();
});

test.each([
  ['iOS', iosProviders, 'apple:server-nonce'],
  ['Android', androidProviders, 'com.tolka.web:server-nonce'],
])('Apple sign-in on %s uses the server’s nonce', async (_, identityProviders, idToken) => {
  const { api } = await renderSignIn(identityProviders);

  await pressButton('Continue with Apple');

  await screen.findByRole('button', { name: 'Settings' });
  expect(api.getRequests('POST /auth/apple')).toMatchObject([
    { body: { ...appleCredential, idToken, nonce: 'server-nonce' } },
  ]);
});

test('Google sign-in uses the server’s nonce', async () => {
  const { api } = await renderSignIn(androidProviders);

  await pressButton('Continue with Google');

  await screen.findByRole('button', { name: 'Settings' });
  expect(api.getRequests('POST /auth/google')).toMatchObject([
    { body: { idToken: 'google:server-nonce', nonce: 'server-nonce' } },
  ]);
});

test('a dismissed dialog sends no sign-in request', async () => {
  const requestGoogleIdToken = jest.fn(async () => null);
  const { api } = await renderSignIn({ ...iosProviders, requestGoogleIdToken });

  await pressButton('Continue with Google');

  await waitFor(() => expect(requestGoogleIdToken).toHaveBeenCalled());
  await screen.findByRole('button', { name: 'Continue with Google', disabled: false });
  expect(api.getRequests('POST /auth/google')).toEqual([]);
});

test('an unverified address is directed to the email code', async () => {
  await renderSignIn(iosProviders, {
    'POST /auth/google': createErrorResponse(403, 'email_unverified'),
  });

  await pressButton('Continue with Google');

  expect(await screen.findByText(/Continue with email instead/)).toBeOnTheScreen();
});
