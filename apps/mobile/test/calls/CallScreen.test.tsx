import { act, screen, waitFor } from '@testing-library/react-native';

import { createMe, credentials } from '../../dev/fakeApi/defaults';
import type { AppServices } from '../../src/native/services';
import type { CallView } from '../../src/protocol/types.gen';
import { createFakeSpeechOutput } from '../support/audio';
import { pressButton } from '../support/interactions';
import { createCaption, MEETING_ID, PEER } from '../support/meetings';
import { renderApp, renderScreen, type RenderOptions } from '../support/render';
import { createFakeCallAudio, createFakeWebRtc } from '../support/webRtc';

const SELF = { id: credentials.userId, displayName: 'Ana', language: 'en' };
const RINGING: CallView = {
  id: MEETING_ID,
  caller: PEER,
  callee: SELF,
  status: 'ringing',
  revision: 1,
  hasVideo: false,
  hasCaptions: true,
  phi: false,
  createdAt: '2027-01-01T00:00:00Z',
  acceptedAt: null,
  endedAt: null,
};
const RINGING_VIDEO: CallView = { ...RINGING, hasVideo: true };
const ACCEPTED: CallView = {
  ...RINGING,
  status: 'accepted',
  revision: 2,
  acceptedAt: RINGING.createdAt,
};

async function renderCallsTab(services: Partial<AppServices> = {}, me?: RenderOptions['me']) {
  const webRtc = createFakeWebRtc();
  const contacts = [{ ...PEER, email: 'beto@example.org' }];
  const app = await renderScreen('Tabs', {
    params: { screen: 'Calls' },
    services: { webRtc, ...services },
    me,
    routes: {
      'GET /contacts': {
        body: { contacts, receivedInvitations: [], sentInvitations: [], blocked: [] },
      },
    },
    events: {
      'call:start': () => ({ data: { ...RINGING, caller: SELF, callee: PEER } }),
      'call:accept': () => ({ data: ACCEPTED }),
      'call:start-speech': () => ({ data: { callId: MEETING_ID, sdp: 'answer' } }),
    },
  });
  await screen.findByText('Beto');
  await app.waitForSocket();
  return { ...app, webRtc };
}

async function receiveCall(services?: Partial<AppServices>, call = RINGING) {
  const app = await renderCallsTab(services);
  app.api.emit('call:state', call);
  await screen.findByText('Incoming call');
  return app;
}

async function answerCall(services?: Partial<AppServices>, call = RINGING) {
  const app = await receiveCall(services, call);
  await pressButton('Accept');
  await waitFor(() => expect(app.api.getEventPayloads('call:start-speech')).toHaveLength(1));
  const link = app.webRtc.connections[0]!;
  await act(() => {
    link.receiveTrack('audio');
    link.setConnectionState('connected');
  });
  return { ...app, link };
}

test('an incoming call plays the ringtone', async () => {
  const { services } = await receiveCall();

  expect(services.callAudio.setTone).toHaveBeenLastCalledWith('ringtone');
});

test('a call that rings while the account loads is shown afterwards', async () => {
  const accountResponse = Promise.withResolvers<{ body: object }>();
  const { services } = await renderApp({
    routes: {
      'GET /me': () => accountResponse.promise,
      'GET /calls': { body: { items: [RINGING], nextCursor: null, unseenCount: 0 } },
    },
  });
  await waitFor(() => expect(services.callAudio.setTone).toHaveBeenCalledWith('ringtone'));

  accountResponse.resolve({ body: createMe() });

  expect(await screen.findByText('Incoming call')).toBeOnTheScreen();
});

test('an incoming call hides an open sheet', async () => {
  const { api, waitForSocket } = await renderApp({
    routes: { 'GET /calls': { body: { items: [], nextCursor: null, unseenCount: 0 } } },
  });
  await waitForSocket();
  await pressButton('Translate to: Spanish');
  await screen.findByRole('heading', { name: 'Translate to' });

  api.emit('call:state', RINGING);

  await screen.findByText('Incoming call');
  expect(screen.queryByText('Translate to', { includeHiddenElements: true })).toBeNull();
});

test('ringing stops when another device accepts', async () => {
  const { api, services } = await receiveCall();

  api.emit('call:state', ACCEPTED);

  await waitFor(() => expect(screen.queryByRole('button', { name: 'Accept' })).toBeNull());
  expect(services.callAudio.setTone).toHaveBeenLastCalledWith(null);
});

test('declining tells the server', async () => {
  const { api } = await receiveCall();

  await pressButton('Decline');

  await waitFor(() => expect(api.getEventPayloads('call:decline')).toHaveLength(1));
});

test.each([
  ['declined', 'Call declined'],
  ['busy', 'On another call'],
  ['missed', 'No answer'],
])('an outgoing call that is %s says so', async (status, label) => {
  const { api } = await renderCallsTab();
  api.setEventHandler('call:start', () => ({
    data: { ...RINGING, caller: SELF, callee: PEER, status },
  }));

  await pressButton('Call Beto');

  expect(await screen.findByText(label)).toBeOnTheScreen();
});

test('a refused microphone links to the settings and rings nobody', async () => {
  const { api } = await renderCallsTab({
    permissions: { request: async () => 'denied', openSettings: jest.fn() },
  });

  await pressButton('Call Beto');

  expect(await screen.findByRole('button', { name: 'Open settings' })).toBeOnTheScreen();
  expect(api.getEventPayloads('call:start')).toEqual([]);
});

test('a refused microphone keeps an incoming call ringing, with its caller', async () => {
  await receiveCall({ permissions: { request: async () => 'denied', openSettings: jest.fn() } });

  await pressButton('Accept');

  await screen.findByRole('button', { name: 'Open settings' });
  expect(screen.getByRole('heading', { name: 'Beto' })).toBeOnTheScreen();
});

test('a refused camera leaves a voice call', async () => {
  const request = async (name: string) => (name === 'camera' ? 'denied' : 'granted');

  await answerCall({ permissions: { request, openSettings: jest.fn() } }, RINGING_VIDEO);

  expect(screen.getByText(/Camera access is off/)).toBeOnTheScreen();
});

test('a call asks for headsets and its notification, and connects without them', async () => {
  const request = jest.fn(async (name: string) => (name === 'microphone' ? 'granted' : 'denied'));

  await answerCall({ permissions: { request, openSettings: jest.fn() } });

  expect(request.mock.calls.flat()).toEqual(['microphone', 'headsets', 'callNotification']);
});

test.each([
  { call: RINGING, button: 'Turn speaker on', isEnabled: true },
  { call: RINGING_VIDEO, button: 'Turn speaker off', isEnabled: false },
])('$button changes the audio route', async ({ call, button, isEnabled }) => {
  const { services } = await answerCall({}, call);

  await pressButton(button);

  expect(services.callAudio.setSpeakerEnabled).toHaveBeenLastCalledWith(isEnabled);
});

test('a video call without a headset starts on the speaker', async () => {
  const { services } = await answerCall({}, RINGING_VIDEO);

  expect(services.callAudio.setSpeakerEnabled).toHaveBeenLastCalledWith(true);
});

test('a video call with a headset never uses the speaker', async () => {
  const callAudio = createFakeCallAudio();
  callAudio.connectHeadset();

  await answerCall({ callAudio }, RINGING_VIDEO);

  expect(callAudio.setSpeakerEnabled).not.toHaveBeenCalledWith(true);
});

test('connecting a headset during a call turns the speaker off', async () => {
  const callAudio = createFakeCallAudio();
  await answerCall({ callAudio }, RINGING_VIDEO);

  await act(() => callAudio.connectHeadset());

  expect(callAudio.setSpeakerEnabled).toHaveBeenLastCalledWith(false);
});

test('a lost socket shows that captions are paused', async () => {
  const { api } = await answerCall();

  await act(() => api.socketServer.sockets.sockets.forEach(socket => socket.conn.close()));

  expect(await screen.findByText(/Captions are paused/)).toBeOnTheScreen();
});

test('flipping opens the back camera', async () => {
  const { webRtc } = await answerCall({}, RINGING_VIDEO);

  await pressButton('Flip camera');

  await waitFor(() => expect(webRtc.openCamera).toHaveBeenLastCalledWith('environment'));
});

test('a lost media link shows as reconnecting', async () => {
  const { link } = await answerCall();

  await act(() => link.setConnectionState('disconnected'));

  expect(screen.getByText('Reconnecting…')).toBeOnTheScreen();
});

test('the caller restarts ICE when the link is lost', async () => {
  const { api, webRtc } = await renderCallsTab();
  await pressButton('Call Beto');
  await waitFor(() => expect(api.getEventPayloads('call:start')).toHaveLength(1));
  api.emit('call:state', { ...ACCEPTED, caller: SELF, callee: PEER });
  await screen.findByText('Connecting…');
  const link = webRtc.connections[0]!;
  await act(() => link.setConnectionState('connected'));

  await act(() => link.setConnectionState('failed'));

  await waitFor(() => expect(link.createOffer).toHaveBeenLastCalledWith({ iceRestart: true }));
});

test('muting closes the caption uplink', async () => {
  const { webRtc } = await answerCall();

  await pressButton('Mute');

  expect(webRtc.connections[1]?.connectionState).toBe('closed');
});

async function playTranslatedAudio() {
  const voice = { id: 'en', language: 'en-US', requiresNetwork: false, isEnhanced: false };
  const speechOutput = createFakeSpeechOutput([voice]);
  const app = await answerCall({ speechOutput });
  await pressButton('Translated audio off');
  app.api.emit('call:caption', createCaption(0, 'Hello'));
  await waitFor(() => expect(speechOutput.isPlaying()).toBe(true));
  return { ...app, speechOutput };
}

test('translated audio speaks a final caption over the ducked remote audio', async () => {
  const { speechOutput, webRtc } = await playTranslatedAudio();

  expect(speechOutput.speak.mock.calls[0]?.[0]).toBe('Hello');
  expect(webRtc.setVolume).toHaveBeenLastCalledWith(expect.anything(), 0.2);
});

test('unmuting during translated audio opens the uplink only after it', async () => {
  const { speechOutput, webRtc } = await playTranslatedAudio();
  await pressButton('Mute');

  await pressButton('Unmute');
  expect(webRtc.connections).toHaveLength(2);

  await act(() => speechOutput.finishPlayback());
  await waitFor(() => expect(webRtc.connections).toHaveLength(3));
});

test('an uplink that times out during translated audio is not shown as a failure', async () => {
  const { api, webRtc } = await playTranslatedAudio();

  api.emit('call:speech-ended', { meetingId: MEETING_ID, errorCode: 'audio_timeout' });

  await waitFor(() => expect(webRtc.connections[1]?.connectionState).toBe('closed'));
  expect(screen.queryByRole('button', { name: /Try again|Retry/ })).toBeNull();
});

test('the end of a call frees the microphone and the audio mode', async () => {
  const { api, services, webRtc } = await answerCall();

  api.emit('call:state', { ...ACCEPTED, status: 'ended', revision: 3 });

  await screen.findByText('Call ended');
  expect(webRtc.closeTrack).toHaveBeenCalledTimes(1);
  expect(services.callAudio.stop).toHaveBeenCalled();
});

test.each([
  { audioLevel: 0.3, isLocked: false },
  { audioLevel: 0.001, isLocked: true },
])('a healthcare call at audio level $audioLevel is locked: $isLocked', async expected => {
  let uptimeMs = 0;
  const uptime = { getMilliseconds: () => uptimeMs };
  const { api, webRtc } = await renderCallsTab({ uptime }, { accountType: 'healthcare' });
  api.emit('call:state', RINGING);
  await pressButton('Accept');
  await waitFor(() => expect(webRtc.connections).not.toEqual([]));
  const link = webRtc.connections[0]!;
  link.audioLevel = expected.audioLevel;

  for (const minuteCount of [10, 20]) {
    uptimeMs = minuteCount * 60_000;
    link.getStats.mockClear();
    await waitFor(() => expect(link.getStats).toHaveBeenCalled());
  }

  await waitFor(() =>
    expect(screen.queryByText('Tolka is locked') !== null).toBe(expected.isLocked)
  );
});
