import { act, screen, userEvent, waitFor } from '@testing-library/react-native';

import { createMe, credentials } from '../../dev/fakeApi/defaults';
import { createFakeMicrophone } from '../support/audio';
import { createCaption, MEETING_ID, PEER } from '../support/meetings';
import { renderScreen } from '../support/render';

const CAPTIONS_ROUTE = `GET /meetings/${MEETING_ID}/captions`;
const AUDIO = 'AAAAAA==';
const JOINED = {
  room: {
    id: MEETING_ID,
    code: 'AB3K9X',
    hostId: PEER.id,
    state: 'live',
    isLocked: false,
    phi: false,
  },
  participants: [PEER, { id: credentials.userId, displayName: 'Ana', language: 'en' }].map(
    ({ id, ...person }) => ({ ...person, roomId: MEETING_ID, userId: id, presence: 'connected' })
  ),
  captionCount: 0,
};

function createErrorAck(code: string) {
  return { error: { code, message: code } };
}

async function joinRoom(ack: object = { data: JOINED }) {
  const microphone = createFakeMicrophone();
  const app = await renderScreen('Rooms', {
    services: { microphone },
    routes: { [CAPTIONS_ROUTE]: { body: { items: [], nextIndex: 0, hasMore: false } } },
    events: {
      'room:join': () => ack,
      'room:start-speech': () => ({}),
      'room:stop-speech': () => ({}),
      'stream:audio': () => ({ data: { checkpointSequence: 1 } }),
    },
  });
  await userEvent.paste(await screen.findByLabelText('Room code'), 'ab3 k9x');
  await app.waitForSocket();
  await userEvent.press(screen.getByRole('button', { name: 'Join room' }));
  return { ...app, microphone };
}

test('a typed code is sent in its clean form', async () => {
  const { api } = await joinRoom();

  await screen.findByText('Live');

  expect(api.getEventPayloads('room:join')).toEqual([{ code: 'AB3K9X', language: 'en' }]);
});

test.each([
  ['room_not_found', 'No room has this code'],
  ['room_ended', 'This room has ended'],
  ['room_locked', 'This room is locked'],
])('%s has its own message', async (code, title) => {
  await joinRoom(createErrorAck(code));

  expect(await screen.findByText(title)).toBeOnTheScreen();
});

test('a lost caption is fetched when the next one arrives', async () => {
  const { api } = await joinRoom();
  await waitFor(() => expect(api.getRequests(CAPTIONS_ROUTE)).toHaveLength(1));
  const items = [createCaption(0), createCaption(1)];
  api.setRoute(CAPTIONS_ROUTE, { body: { items, nextIndex: 2, hasMore: false } });

  api.emit('room:caption', createCaption(1));

  expect(await screen.findByText('Caption 0')).toBeOnTheScreen();
});

test('the participant list shows who is speaking', async () => {
  const { api } = await joinRoom();
  await userEvent.press(await screen.findByRole('button', { name: '2 participants' }));

  api.emit('room:partial', { ...createCaption(0), stableText: '' });

  expect(await screen.findByText('Speaking')).toBeOnTheScreen();
});

test('a failed message keeps its text', async () => {
  const { api } = await joinRoom();
  api.setEventHandler('room:message', () => createErrorAck('unavailable'));
  await userEvent.paste(await screen.findByLabelText('Message'), 'Hello');

  await userEvent.press(screen.getByRole('button', { name: 'Send' }));

  await screen.findByText(/Tolka is unavailable/);
  expect(screen.getByLabelText('Message')).toHaveDisplayValue('Hello');
});

test('a language change on another device does not rejoin a room that moved there', async () => {
  const { api } = await joinRoom();
  await screen.findByText('Live');
  api.emit('room:moved', { roomId: MEETING_ID });
  await screen.findByText('You joined on another device');

  api.setRoute('GET /me', { body: createMe({ language: 'es' }) });
  // This event makes the app fetch the account again.
  api.emit('organization:changed', {});

  await screen.findByLabelText('Your language: Spanish', { includeHiddenElements: true });
  expect(screen.getByText('You joined on another device')).toBeOnTheScreen();
});

test('a failed list of rooms can be retried', async () => {
  const { api } = await renderScreen('Rooms', { routes: { 'GET /rooms': { status: 500 } } });
  await screen.findByText('Your rooms couldn’t be loaded.');
  api.setRoute('GET /rooms', { body: { items: [JOINED.room] } });

  await userEvent.press(screen.getByRole('button', { name: 'Try again' }));

  expect(await screen.findByText('Room AB3 K9X')).toBeOnTheScreen();
});

async function startSpeaking() {
  const app = await joinRoom();
  await userEvent.press(await screen.findByRole('button', { name: 'Speak' }));
  await waitFor(() => expect(app.microphone.isRecording()).toBe(true));
  app.microphone.emitAudio(AUDIO);
  await waitFor(() => expect(app.api.getEventPayloads('stream:audio')).toHaveLength(1));
  return app;
}

test('audio recorded during a disconnect is sent after it', async () => {
  const { api, microphone } = await startSpeaking();

  await act(() => api.socketServer.sockets.sockets.forEach(socket => socket.conn.close()));
  await screen.findByText(/Reconnecting/);
  microphone.emitAudio(AUDIO);

  const secondChunk = { streamId: MEETING_ID, sequence: 1, audio: AUDIO };
  await waitFor(() => expect(api.getEventPayloads('stream:audio')).toContainEqual(secondChunk));
});

test('the microphone closes when the server ends the speech', async () => {
  const { api, microphone } = await startSpeaking();

  api.emit('room:speech-ended', { meetingId: MEETING_ID, errorCode: 'recognition_failed' });

  await waitFor(() => expect(microphone.isRecording()).toBe(false));
});
