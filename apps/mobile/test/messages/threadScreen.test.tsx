import { act, fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';

import { createErrorResponse } from '../../dev/fakeApi/server';
import { useIsScreenLocked } from '../../src/design';
import { translation } from '../../src/i18n/en/translation';
import { openEnvelope } from '../../src/messages/encryption/envelope';
import { MAX_MESSAGE_LENGTH } from '../../src/messages/outbox';
import type {
  DeviceKeyBundle,
  MessageView,
  ReceiptRequest,
  SendMessageRequest,
} from '../../src/protocol/types.gen';
import { EMPTY_CONTACT_LIST } from '../contacts/fixtures';
import { renderScreen } from '../support/render';
import {
  CONVERSATION_ID,
  createConversation,
  createMessage,
  createSealedMessage,
  MY_ID,
  PEER_ID,
  peerKeys,
  type ConversationOverrides,
} from './fixtures';

const TRANSLATION = {
  text: 'Good morning',
  sourceLang: 'es',
  targetLang: 'en',
  valuesPreserved: true,
};

function acceptMessage({ id, body = null, ciphertext = null }: SendMessageRequest) {
  return { data: createMessage(1, { id, body, ciphertext, senderId: MY_ID }) };
}

const refuseMessage = (code: string) => ({ error: { code, message: code } });

async function renderThread(overrides: ConversationOverrides = {}) {
  const environment = await renderScreen('Thread', {
    params: { conversationId: CONVERSATION_ID },
    routes: { 'GET /conversations': { body: { items: [createConversation(overrides)] } } },
    events: { 'msg:send': acceptMessage },
  });
  await screen.findByText('Say hello to Luis');
  const { api } = environment;
  return {
    ...environment,
    getSentMessages: () => api.getEventPayloads('msg:send') as SendMessageRequest[],
    getLastReceipt: () => api.getEventPayloads('msg:acknowledge').at(-1) as ReceiptRequest,
    async receiveSealedMessage(text: string): Promise<MessageView> {
      const recipient = api.getRequests('PUT /device-key')[0]?.body as DeviceKeyBundle;
      const message = await createSealedMessage(1, text, { recipient });
      api.emit('msg:new', message);
      await screen.findByText(text);
      return message;
    },
  };
}

async function sendText(text: string): Promise<void> {
  await fireEvent.changeText(screen.getByLabelText('Message'), text);
  await userEvent.press(screen.getByRole('button', { name: 'Send' }));
}

test('a message shows as sent, then as read', async () => {
  const { api } = await renderThread();
  await sendText('Hello');
  await screen.findByRole('img', { name: 'Sent' });

  const progress = { deliveredSequence: 1, readSequence: 1, unreadableSequences: [] };
  api.emit('msg:receipt', { conversationId: CONVERSATION_ID, userId: PEER_ID, ...progress });
  expect(await screen.findByRole('img', { name: 'Read' })).toBeOnTheScreen();
});

test('an over-long message is refused before sending and kept in the composer', async () => {
  const { getSentMessages } = await renderThread();
  const text = 'a'.repeat(MAX_MESSAGE_LENGTH + 2);
  await sendText(text);

  expect(screen.getByText(/2 characters too long/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Message')).toHaveDisplayValue(text);
  expect(getSentMessages()).toEqual([]);
});

test('a refused message can be retried', async () => {
  const { api } = await renderThread();
  api.setEventHandler('msg:send', () => refuseMessage('not_reachable'));
  await sendText('Hello');
  await screen.findByText('This message wasn’t sent.');

  api.setEventHandler('msg:send', acceptMessage);
  await userEvent.press(screen.getByRole('button', { name: 'Try again' }));
  expect(await screen.findByRole('img', { name: 'Sent' })).toBeOnTheScreen();
});

test('an unacknowledged message is resent under its ID after a restart', async () => {
  const { api, restartApp, getSentMessages } = await renderThread();
  api.setEventHandler('msg:send', () => new Promise(() => {}));
  await sendText('Hello');
  await waitFor(() => expect(getSentMessages()).toHaveLength(1));

  api.setEventHandler('msg:send', acceptMessage);
  await restartApp();
  await screen.findByRole('img', { name: 'Sent' });
  expect(getSentMessages()[1]).toEqual(getSentMessages()[0]);
});

test('a message is sealed and resent when encryption was turned on meanwhile', async () => {
  const { api, getSentMessages } = await renderThread();
  api.setRoute('GET /conversations', { body: { items: [createConversation({ e2ee: true })] } });
  api.setEventHandler('msg:send', (request: SendMessageRequest) =>
    request.body ? refuseMessage('encryption_required') : acceptMessage(request)
  );
  await sendText('Hello');
  await screen.findByRole('img', { name: 'Sent' });

  const request = getSentMessages()[1]!;
  const header = { ...request, senderId: MY_ID };
  expect(await openEnvelope(request.ciphertext!, header, peerKeys)).toMatchObject({
    payload: { text: 'Hello' },
  });
});

test('a plaintext message is translated, with the original beneath', async () => {
  const { api } = await renderThread();
  const message = createMessage(1, { body: 'Buenos días' });
  api.setRoute(`POST /messages/${message.id}/translation`, { body: TRANSLATION });
  api.emit('msg:new', message);

  expect(await screen.findByText('Good morning')).toBeOnTheScreen();
  expect(screen.getByText('Buenos días')).toBeOnTheScreen();
});

test('a screen reader can copy a message', async () => {
  const { services } = await renderThread();
  await sendText('See you at noon');
  await screen.findByRole('img', { name: 'Sent' });

  await fireEvent(screen.getByText('See you at noon').parent!, 'accessibilityAction', {
    nativeEvent: { actionName: 'copy' },
  });

  expect(await services.clipboard.getText()).toBe('See you at noon');
});

test('a translation that changed a number carries a warning', async () => {
  const { api } = await renderThread();
  const message = createMessage(1, { body: 'Tome 15 mg' });
  const body = { ...TRANSLATION, text: 'Take 50 mg', valuesPreserved: false };
  api.setRoute(`POST /messages/${message.id}/translation`, { body });

  api.emit('msg:new', message);

  expect(await screen.findByText(translation.valuesDiffer)).toBeOnTheScreen();
});

test('too few tokens leave the original readable', async () => {
  const { api } = await renderThread();
  const message = createMessage(1, { body: 'Buenos días' });
  const response = createErrorResponse(402, 'insufficient_tokens');
  api.setRoute(`POST /messages/${message.id}/translation`, response);
  api.emit('msg:new', message);

  expect(await screen.findByText('You don’t have enough tokens for this.')).toBeOnTheScreen();
  expect(screen.getByText('Buenos días')).toBeOnTheScreen();
});

test('a refused translation is reported although the peer has the reader’s language', async () => {
  const { api } = await renderThread({ peer: { language: 'en' } });
  const message = createMessage(1, { body: 'Buenos días' });
  const response = createErrorResponse(402, 'insufficient_tokens');
  api.setRoute(`POST /messages/${message.id}/translation`, response);
  api.emit('msg:new', message);

  expect(await screen.findByText('You don’t have enough tokens for this.')).toBeOnTheScreen();
});

test('a message in an unsupported language offers no translation', async () => {
  const { api } = await renderThread();
  const message = createMessage(1, { body: 'مرحبا' });
  const response = createErrorResponse(422, 'unsupported_pair');
  api.setRoute(`POST /messages/${message.id}/translation`, response);
  api.emit('msg:new', message);

  await screen.findByText('Tolka can’t translate this into your language yet.');
  expect(screen.queryByRole('button', { name: 'Translate' })).toBeNull();
});

test('encrypted text reaches the server only after consent', async () => {
  const { api, receiveSealedMessage } = await renderThread({ e2ee: true });
  const route = `POST /messages/${(await receiveSealedMessage('Buenos días')).id}/translation`;
  api.setRoute(route, { body: TRANSLATION });
  await userEvent.press(screen.getByRole('button', { name: 'Translate' }));
  const consentButton = await screen.findByRole('button', { name: 'Allow translation' });
  expect(api.getRequests(route)).toEqual([]);

  await userEvent.press(consentButton);
  expect(await screen.findByText('Good morning')).toBeOnTheScreen();
  expect(api.getRequests(route)).toHaveLength(1);
});

test('a decrypted message is read from the cache while the server is unreachable', async () => {
  const { api, restartApp, receiveSealedMessage } = await renderThread({ e2ee: true });
  await receiveSealedMessage('Buenos días');
  await waitFor(() => expect(api.getEventPayloads('msg:acknowledge')).not.toEqual([]));

  api.setRoute('GET /conversations', { failure: 'reset' });
  await restartApp();
  expect(await screen.findByText('Buenos días')).toBeOnTheScreen();
});

test('a tampered message shows as such', async () => {
  const { api } = await renderThread({ e2ee: true });
  api.emit('msg:new', createMessage(1, { body: null, ciphertext: 'altered' }));
  expect(await screen.findByText(/was changed on its way here/)).toBeOnTheScreen();
});

test('a message that arrives behind the lock is read only after unlocking', async () => {
  const { api, getLastReceipt } = await renderThread();
  await act(() => useIsScreenLocked.setState(true));
  api.emit('msg:new', createMessage(1));
  await screen.findByText('Message 1');
  await waitFor(() => expect(getLastReceipt()).toBeDefined());
  const receiptWhileLocked = getLastReceipt();

  await act(() => useIsScreenLocked.setState(false));

  expect(receiptWhileLocked).toMatchObject({ deliveredSequence: 1, readSequence: 0 });
  await waitFor(() => expect(getLastReceipt()).toMatchObject({ readSequence: 1 }));
});

test('a queued message fails once the peer has deleted their account', async () => {
  const { api, restartApp, getSentMessages } = await renderThread();
  api.setEventHandler('msg:send', () => new Promise(() => {}));
  await sendText('Hello');
  await waitFor(() => expect(getSentMessages()).toHaveLength(1));

  api.setRoute('GET /conversations', { body: { items: [] } });
  api.setEventHandler('msg:send', () => refuseMessage('not_found'));
  await restartApp();

  expect(await screen.findByText('This message wasn’t sent.')).toBeOnTheScreen();
});

test('a failed fetch of earlier messages can be retried', async () => {
  const route = `GET /conversations/${CONVERSATION_ID}/messages`;
  const { api } = await renderScreen('Thread', {
    params: { conversationId: CONVERSATION_ID },
    routes: {
      'GET /conversations': { body: { items: [createConversation({ lastSequence: 1 })] } },
      [route]: createErrorResponse(500, 'internal_error'),
    },
  });
  const retryButton = await screen.findByRole('button', { name: 'Try again' });

  api.setRoute(route, { body: { items: [createMessage(1)], hasMore: false } });
  await fireEvent.press(retryButton);

  expect(await screen.findByText('Message 1')).toBeOnTheScreen();
});

test('a thread with a blocked peer offers to unblock them', async () => {
  const route = `DELETE /contacts/blocks/${PEER_ID}`;
  const blocked = [{ id: PEER_ID, displayName: 'Luis' }];
  const { api } = await renderScreen('Thread', {
    params: { conversationId: CONVERSATION_ID },
    routes: {
      'GET /conversations': { body: { items: [createConversation({ isReachable: false })] } },
      'GET /contacts': { body: { ...EMPTY_CONTACT_LIST, blocked } },
      [route]: { status: 204 },
    },
  });

  await userEvent.press(await screen.findByRole('button', { name: 'Unblock' }));

  await waitFor(() => expect(api.getRequests(route)).toHaveLength(1));
});
