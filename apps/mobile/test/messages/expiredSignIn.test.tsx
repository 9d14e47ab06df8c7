import { fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';

import { createMe } from '../../dev/fakeApi/defaults';
import { createErrorResponse } from '../../dev/fakeApi/server';
import type { DeviceKeyBundle } from '../../src/protocol/types.gen';
import { renderScreen } from '../support/render';
import { createConversation, createSealedMessage } from './fixtures';

const UNAUTHORIZED = createErrorResponse(401, 'unauthorized');

/** Receives one encrypted message, lets the sign-in expire, and signs in again. */
async function signInAfterExpiry() {
  const conversations = { body: { items: [createConversation({ e2ee: true })] } };
  const { api, restartApp } = await renderScreen('Tabs', {
    params: { screen: 'Messages' },
    routes: { 'GET /conversations': conversations },
  });
  await waitFor(() => expect(api.getRequests('GET /conversations')).not.toEqual([]));
  const recipient = api.getRequests('PUT /device-key')[0]?.body as DeviceKeyBundle;
  api.emit('msg:new', await createSealedMessage(1, 'Before the expiry', { recipient }));
  // The receipt is sent once the message is stored.
  await waitFor(() => expect(api.getEventPayloads('msg:acknowledge')).not.toEqual([]));

  api.setRoute('GET /me', UNAUTHORIZED);
  api.setRoute('POST /auth/refresh', UNAUTHORIZED);
  await restartApp();
  await screen.findByText(/Please sign in again/);

  api.setRoute('GET /me', { body: createMe() });
  await fireEvent.changeText(screen.getByLabelText('Email address'), 'ana@example.org');
  await userEvent.press(screen.getByRole('button', { name: 'Continue with email' }));
  await fireEvent.changeText(await screen.findByLabelText('6-digit code'), '123456');
  await userEvent.press(await screen.findByRole('button', { name: /^Messages, tab/ }));
  await waitFor(() => expect(api.socketServer.sockets.sockets.size).toBe(1));
  return { api, recipient };
}

test('a decrypted message is still readable after an expired sign-in', async () => {
  await signInAfterExpiry();

  expect(await screen.findByText(/Before the expiry/)).toBeOnTheScreen();
});

test('a message sealed to the earlier key opens after an expired sign-in', async () => {
  const { api, recipient } = await signInAfterExpiry();

  api.emit('msg:new', await createSealedMessage(2, 'After the expiry', { recipient }));

  expect(await screen.findByText(/After the expiry/)).toBeOnTheScreen();
});
