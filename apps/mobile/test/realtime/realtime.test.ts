import { waitFor } from '@testing-library/react-native';
import { z } from 'zod';

import { connectRealtime } from '../../src/realtime/realtime';
import type { Realtime } from '../../src/realtime/realtime';
import { startTestApi } from '../support/api';

const textSchema = z.object({ text: z.string() });

let realtime: Realtime;

afterEach(() => realtime.close());

async function connect(initialToken = 'valid') {
  const api = await startTestApi();
  api.socketServer.use((socket, next) =>
    next(socket.handshake.auth.token === 'valid' ? undefined : new Error('unauthorized'))
  );
  let token = initialToken;
  const refreshTokens = jest.fn(async () => {
    token = 'valid';
  });
  realtime = connectRealtime({ url: api.url, getAccessToken: () => token, refreshTokens });
  await waitFor(() => expect(realtime.isConnected()).toBe(true));
  return { api, refreshTokens };
}

test('a request resolves to the data of its ack', async () => {
  const { api } = await connect();
  api.setEventHandler('stream:start', data => ({ data }));

  expect(await realtime.request('stream:start', { text: 'hola' }, textSchema)).toEqual({
    text: 'hola',
  });
});

test('an error ack rejects with its code', async () => {
  const { api } = await connect();
  api.setEventHandler('stream:start', () => ({ error: { code: 'forbidden', message: 'No.' } }));

  await expect(realtime.request('stream:start', {}, textSchema)).rejects.toMatchObject({
    code: 'forbidden',
  });
});

test('an ack that does not match the schema is rejected', async () => {
  const { api } = await connect();
  api.setEventHandler('stream:start', () => ({ data: { text: 1 } }));

  await expect(realtime.request('stream:start', {}, textSchema)).rejects.toMatchObject({
    code: 'invalid_response',
  });
});

test('a missing ack times out', async () => {
  const { api } = await connect();
  api.setEventHandler('stream:start', () => new Promise(() => {}));

  await expect(
    realtime.request('stream:start', {}, textSchema, { timeoutMs: 50 })
  ).rejects.toMatchObject({ code: 'timeout' });
});

test('a listener receives only payloads that match its schema', async () => {
  const { api } = await connect();
  const listener = jest.fn();
  realtime.subscribe('stream:partial', textSchema, listener);

  api.emit('stream:partial', { text: 1 });
  api.emit('stream:partial', { text: 'hola' });

  await waitFor(() => expect(listener.mock.calls).toEqual([[{ text: 'hola' }]]));
});

test('a refused handshake is repeated with a refreshed token', async () => {
  const { refreshTokens } = await connect('expired');

  expect(refreshTokens).toHaveBeenCalledTimes(1);
});

test('the socket reconnects after a server-side disconnect', async () => {
  const { api } = await connect();
  const listener = jest.fn();
  realtime.subscribeToConnection(listener);

  api.socketServer.disconnectSockets();

  await waitFor(() => expect(listener.mock.calls).toEqual([[false], [true]]));
});

test('a forced reconnection replaces an open connection', async () => {
  await connect();
  const listener = jest.fn();
  realtime.subscribeToConnection(listener);

  realtime.reconnect({ force: true });

  await waitFor(() => expect(listener.mock.calls).toEqual([[false], [true]]));
});

test('a request fails at once while disconnected', async () => {
  const { api } = await connect();
  await api.close();
  await waitFor(() => expect(realtime.isConnected()).toBe(false));

  await expect(realtime.request('stream:start', {}, textSchema)).rejects.toMatchObject({
    code: 'network',
  });
});
