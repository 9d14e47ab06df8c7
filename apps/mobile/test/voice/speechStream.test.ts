import { ApiError } from '../../src/api/errors';
import { REQUEST_TIMEOUT_MS } from '../../src/api/httpClient';
import type { Realtime } from '../../src/realtime/realtime';
import {
  CONNECT_INTERVAL_MS,
  MAX_UNACKNOWLEDGED_CHUNK_COUNT,
  RECONNECT_TIMEOUT_MS,
} from '../../src/voice/audioUpload';
import { MAX_BUFFERED_SECONDS } from '../../src/voice/resendBuffer';
import { SpeechStream } from '../../src/voice/speechStream';
import { createAudio, createEnded, createSegment, SESSION_ID, STREAM_ID } from './fixtures';

const STARTED = { streamId: STREAM_ID, sessionId: SESSION_ID, nextIndex: 0 };
const flushPromises = () => jest.advanceTimersByTimeAsync(0);

/** A socket whose requests stay pending until the test acknowledges them. */
function createManualRealtime() {
  let isConnected = true;
  const connectionListeners = new Set<(isConnected: boolean) => void>();
  const listeners = new Map<string, (payload: never) => void>();
  let requests: {
    event: string;
    payload: object;
    resolve(data: never): void;
    reject(error: Error): void;
  }[] = [];

  const realtime: Realtime = {
    request: (event, payload) =>
      new Promise((resolve, reject) => requests.push({ event, payload, resolve, reject })),
    subscribe(event, _schema, listener) {
      listeners.set(event, listener);
      return () => listeners.delete(event);
    },
    subscribeToConnection(listener) {
      connectionListeners.add(listener);
      return () => connectionListeners.delete(listener);
    },
    isConnected: () => isConnected,
    send: jest.fn(),
    reconnect: jest.fn(),
    close: jest.fn(),
  };

  function takeRequest(event: string) {
    const request = requests.find(candidate => candidate.event === event);
    if (!request) throw new Error(`No ${event} request is pending`);
    requests = requests.filter(candidate => candidate !== request);
    return request;
  }

  return {
    realtime,
    getPending: (event: string) =>
      requests.filter(request => request.event === event).map(({ payload }) => payload),
    emit: (event: string, payload: object) => listeners.get(event)?.(payload as never),
    acknowledge(event: string, data: object) {
      takeRequest(event).resolve(data as never);
      return flushPromises();
    },
    refuse(event: string, code: string) {
      takeRequest(event).reject(new ApiError(code));
      return flushPromises();
    },
    setConnected(value: boolean) {
      isConnected = value;
      connectionListeners.forEach(listener => listener(value));
      if (!value) requests.splice(0).forEach(({ reject }) => reject(new ApiError('network')));
      return flushPromises();
    },
  };
}

function createStream() {
  const socket = createManualRealtime();
  const stream = new SpeechStream(socket.realtime, () => {});
  void stream.start({ mode: 'stream', sourceLang: 'en', targetLang: 'es' });
  const pushChunks = (count: number) =>
    Array.from({ length: count }, () => stream.pushAudio(createAudio(1)));
  return { socket, stream, pushChunks };
}

async function createStartedStream() {
  const context = createStream();
  await context.socket.acknowledge('stream:start', STARTED);
  return context;
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('sends audio recorded before the start acknowledgement, from sequence 0', async () => {
  const { socket, pushChunks } = createStream();
  pushChunks(2);

  await socket.acknowledge('stream:start', STARTED);

  expect(socket.getPending('stream:audio')).toMatchObject([{ sequence: 0 }, { sequence: 1 }]);
});

describe('a recording that starts while the socket is disconnected', () => {
  async function startDisconnected() {
    const socket = createManualRealtime();
    await socket.setConnected(false);
    const stream = new SpeechStream(socket.realtime, () => {});
    void stream.start({ mode: 'stream', sourceLang: 'en', targetLang: 'es' });
    return { socket, stream };
  }

  it('sends its audio once the socket has connected', async () => {
    const { socket, stream } = await startDisconnected();
    stream.pushAudio(createAudio(1));
    expect(socket.getPending('stream:start')).toEqual([]);

    await socket.setConnected(true);
    await socket.acknowledge('stream:start', STARTED);

    expect(socket.getPending('stream:audio')).toMatchObject([{ sequence: 0 }]);
  });

  it('fails if the socket does not connect', async () => {
    const { stream } = await startDisconnected();

    await jest.advanceTimersByTimeAsync(REQUEST_TIMEOUT_MS);

    expect(await stream.result).toMatchObject({ error: { code: 'network' } });
  });
});

it('replaces a connection that stops acknowledging audio, once', async () => {
  const { socket, pushChunks } = await createStartedStream();
  pushChunks(2);

  await socket.refuse('stream:audio', 'timeout');
  await socket.refuse('stream:audio', 'timeout');

  expect(jest.mocked(socket.realtime.reconnect).mock.calls).toEqual([[{ force: true }]]);
});

it('limits the number of unacknowledged chunks', async () => {
  const { socket, pushChunks } = await createStartedStream();

  pushChunks(MAX_UNACKNOWLEDGED_CHUNK_COUNT + 10);

  expect(socket.getPending('stream:audio')).toHaveLength(MAX_UNACKNOWLEDGED_CHUNK_COUNT);
});

it('sends stream:stop only after the last chunk', async () => {
  const { socket, stream, pushChunks } = await createStartedStream();
  const chunkCount = MAX_UNACKNOWLEDGED_CHUNK_COUNT + 1;
  pushChunks(chunkCount);

  stream.stop();
  expect(socket.getPending('stream:stop')).toEqual([]);
  await socket.acknowledge('stream:audio', { checkpointSequence: 0 });

  expect(socket.getPending('stream:stop')).toEqual([{ streamId: STREAM_ID, chunkCount }]);
});

it('resends from the sequence that the server names after a reconnection', async () => {
  const { socket, pushChunks } = await createStartedStream();
  pushChunks(2);
  await socket.setConnected(false);
  pushChunks(1);

  await socket.setConnected(true);
  await socket.acknowledge('stream:resume', { nextSequence: 1, segments: [], ended: null });

  expect(socket.getPending('stream:audio')).toMatchObject([{ sequence: 1 }, { sequence: 2 }]);
});

it('adds the segments missed during a disconnect exactly once', async () => {
  const { socket, stream } = await createStartedStream();
  const segments = [createSegment({ index: 0 }), createSegment({ index: 1 })];
  socket.emit('stream:final', { streamId: STREAM_ID, segment: segments[0] });
  await socket.setConnected(false);

  await socket.setConnected(true);
  await socket.acknowledge('stream:resume', { nextSequence: 0, segments, ended: createEnded() });

  expect((await stream.result).segments).toEqual(segments);
});

it('repeats stream:stop when its acknowledgement is lost', async () => {
  const { socket, stream } = await createStartedStream();
  stream.stop();
  await socket.setConnected(false);

  await socket.setConnected(true);
  await socket.acknowledge('stream:resume', { nextSequence: 0, segments: [], ended: null });

  expect(socket.getPending('stream:stop')).toHaveLength(1);
});

it('resumes when the server refuses a chunk', async () => {
  const { socket, pushChunks } = await createStartedStream();
  pushChunks(1);

  await socket.refuse('stream:audio', 'stream_overflow');
  await jest.advanceTimersToNextTimerAsync();

  expect(socket.getPending('stream:resume')).toEqual([{ streamId: STREAM_ID, nextIndex: 0 }]);
});

it('retries the connection at a fixed interval while it is down', async () => {
  const { socket } = await createStartedStream();

  await socket.setConnected(false);
  await jest.advanceTimersByTimeAsync(CONNECT_INTERVAL_MS * 3);

  expect(socket.realtime.reconnect).toHaveBeenCalledTimes(3);
});

it('ends with its segments when the connection stays down', async () => {
  const { socket, stream } = await createStartedStream();
  socket.emit('stream:final', { streamId: STREAM_ID, segment: createSegment() });

  await socket.setConnected(false);
  await jest.advanceTimersByTimeAsync(RECONNECT_TIMEOUT_MS);

  expect(await stream.result).toMatchObject({
    sessionId: SESSION_ID,
    segments: [createSegment()],
    error: { code: 'stream_disconnected' },
  });
});

it('ends when the resend buffer is full', async () => {
  const { stream } = await createStartedStream();
  const oneSecond = createAudio(1, 16_000);

  for (let second = 0; second <= MAX_BUFFERED_SECONDS; second++) stream.pushAudio(oneSecond);

  expect(await stream.result).toMatchObject({ error: { code: 'stream_disconnected' } });
});

it('records past the buffer limit while the checkpoint advances', async () => {
  const { socket, stream } = await createStartedStream();
  const oneSecond = createAudio(1, 16_000);

  for (let sequence = 0; sequence < MAX_BUFFERED_SECONDS * 2; sequence++) {
    stream.pushAudio(oneSecond);
    await socket.acknowledge('stream:audio', { checkpointSequence: sequence });
  }
  stream.stop();
  await socket.acknowledge('stream:stop', createEnded());

  expect((await stream.result).error).toBeNull();
});

it('ignores the events of another stream', async () => {
  const { socket, stream } = await createStartedStream();

  socket.emit('stream:final', { streamId: SESSION_ID, segment: createSegment() });
  socket.emit('stream:ended', createEnded());

  expect((await stream.result).segments).toEqual([]);
});
