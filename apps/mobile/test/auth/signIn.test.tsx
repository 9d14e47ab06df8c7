import { fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';

import { credentials } from '../../dev/fakeApi/defaults';
import { createErrorResponse } from '../../dev/fakeApi/server';
import { renderApp } from '../support/render';

const cacheKeyName = `account:${credentials.userId}:cacheKey`;
const withoutPlan = { subscription: null };

async function submitEmail(email: string) {
  await fireEvent.changeText(await screen.findByLabelText('Email address'), email);
  await fireEvent.press(screen.getByRole('button', { name: 'Continue with email' }));
}

async function enterCode(code: string) {
  await fireEvent.changeText(await screen.findByLabelText('6-digit code'), code);
}

test('the email and the code are sent in their clean form', async () => {
  const { api } = await renderApp({ isSignedIn: false, me: withoutPlan });

  await submitEmail('  Ana@Example.ORG ');
  await enterCode('123 456');

  await screen.findByRole('heading', { name: 'Choose a plan' });
  expect(api.getRequests('POST /auth/code/verify')).toMatchObject([
    { body: { email: 'ana@example.org', code: '123456' } },
  ]);
});

test('an invalid email is explained and not sent', async () => {
  const { api } = await renderApp({ isSignedIn: false });

  await submitEmail('ana@');

  expect(await screen.findByRole('alert')).toHaveTextContent(/Enter an email address/);
  expect(api.getRequests('POST /auth/code/request')).toEqual([]);
});

test('a refused code request is explained and keeps the email', async () => {
  await renderApp({
    isSignedIn: false,
    routes: { 'POST /auth/code/request': createErrorResponse(429, 'rate_limited') },
  });

  await submitEmail('ana@example.org');

  expect(await screen.findByRole('alert')).toHaveTextContent(/Too many tries/);
  expect(screen.getByLabelText('Email address')).toHaveDisplayValue('ana@example.org');
});

test('a wrong code is explained and stays in the field', async () => {
  await renderApp({
    isSignedIn: false,
    routes: { 'POST /auth/code/verify': createErrorResponse(400, 'wrong_code') },
  });

  await submitEmail('ana@example.org');
  await enterCode('000000');

  expect(await screen.findByRole('alert')).toHaveTextContent(/That code isn’t right/);
  expect(screen.getByLabelText('6-digit code')).toHaveDisplayValue('000000');
});

test('typing after a wrong code starts a new one', async () => {
  await renderApp({
    isSignedIn: false,
    routes: { 'POST /auth/code/verify': createErrorResponse(400, 'wrong_code') },
  });
  await submitEmail('ana@example.org');
  await enterCode('000000');
  await screen.findByRole('alert');

  await enterCode('0000007');

  expect(screen.getByLabelText('6-digit code')).toHaveDisplayValue('7');
});

test('a Spanish phone shows Sign-in in Spanish', async () => {
  await renderApp({
    isSignedIn: false,
    services: { locale: { getLanguageTags: () => ['es-MX'] } },
  });

  expect(await screen.findByRole('button', { name: 'Continuar con el correo' })).toBeVisible();
});

test('a Spanish phone asks for the code in Spanish', async () => {
  const { api } = await renderApp({
    isSignedIn: false,
    services: { locale: { getLanguageTags: () => ['es-MX'] } },
  });
  await fireEvent.changeText(await screen.findByLabelText('Correo electrónico'), 'ana@example.org');

  await fireEvent.press(screen.getByRole('button', { name: 'Continuar con el correo' }));

  await screen.findByText('Revisa tu correo');
  expect(api.getRequests('POST /auth/code/request')).toMatchObject([
    { body: { language: 'es-MX' } },
  ]);
});

test('an expired sign-in locks the app and keeps the cache key', async () => {
  const unauthorized = createErrorResponse(401, 'unauthorized');
  const { services } = await renderApp({
    routes: { 'GET /me': unauthorized, 'POST /auth/refresh': unauthorized },
  });

  await screen.findByText(/Please sign in again. Everything on this phone/);

  expect(await services.secureStorage.getItem(cacheKeyName)).not.toBeNull();
});

describe.each([
  ['reachable', { status: 204 }],
  ['unreachable', { failure: 'reset' as const }],
])('with the server %s', (_, response) => {
  test('signing out erases the keychain and the cache', async () => {
    const { services } = await renderApp({
      me: withoutPlan,
      routes: { 'POST /auth/sign-out': response },
    });
    await userEvent.press(await screen.findByRole('button', { name: 'Sign out' }));
    await screen.findByText('Sign out of Tolka?');

    await fireEvent.press(screen.getByText('Sign out'));

    await screen.findByLabelText('Email address');
    await waitFor(async () => expect(await services.secureStorage.getAllKeys()).toEqual([]));
    expect(await services.keyValueStorage.getAllKeys()).toEqual([]);
  });
});
