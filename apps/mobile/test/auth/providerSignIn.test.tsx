import { fireEvent, screen } from '@testing-library/react-native';

import { credentials } from '../../dev/fakeApi/defaults';
import { createErrorResponse } from '../../dev/fakeApi/server';
import type { RouteHandler } from '../../dev/fakeApi/server';
import { renderApp } from '../support/render';

const appleCredential = { idToken: 'apple-token', authorizationCode: 'code', name: 'Ana Ruiz' };

function renderSignIn(routes: Record<string, RouteHandler> = {}) {
  return renderApp({
    isSignedIn: false,
    services: {
      identityProviders: {
        requestAppleCredential: async () => appleCredential,
        requestGoogleIdToken: async () => 'google-token',
      },
    },
    routes: {
      'GET /auth/providers': { body: { apple: true, google: true } },
      'POST /auth/nonce': { body: { nonce: 'server-nonce' } },
      'POST /auth/apple': { body: credentials },
      'POST /auth/google': { body: credentials },
      ...routes,
    },
  });
}

async function pressProvider(name: string) {
  await fireEvent.press(await screen.findByRole('button', { name: `Continue with ${name}` }));
}

test('a provider that the server lacks is not offered', async () => {
  await renderSignIn({ 'GET /auth/providers': { body: { apple: false, google: true } } });

  await screen.findByRole('button', { name: 'Continue with Google' });
  expect(screen.queryByRole('button', { name: 'Continue with Apple' })).toBeNull();
});

test('Apple sign-in sends the credential with the server’s nonce', async () => {
  const { api } = await renderSignIn();

  await pressProvider('Apple');

  await screen.findByRole('button', { name: 'Settings' });
  expect(api.getRequests('POST /auth/apple')).toMatchObject([
    { body: { ...appleCredential, nonce: 'server-nonce' } },
  ]);
});

test('Google sign-in opens Home', async () => {
  await renderSignIn();

  await pressProvider('Google');

  expect(await screen.findByRole('button', { name: 'Settings' })).toBeOnTheScreen();
});

test('an unverified address is directed to the email code', async () => {
  await renderSignIn({ 'POST /auth/google': createErrorResponse(403, 'email_unverified') });

  await pressProvider('Google');

  expect(await screen.findByText(/Continue with email instead/)).toBeOnTheScreen();
});
