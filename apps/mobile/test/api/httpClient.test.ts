import { credentials } from '../../dev/fakeApi/defaults';
import { createErrorResponse } from '../../dev/fakeApi/server';
import type { FakeRequest, RouteHandler } from '../../dev/fakeApi/server';
import { createHttpClient } from '../../src/api/httpClient';
import type { HttpClientOptions } from '../../src/api/httpClient';
import { createTokenRefresher } from '../../src/api/tokenRefresh';
import { createAuthStore } from '../../src/state/authStore';
import { createServerLockStore } from '../../src/state/serverLockStore';
import { startTestApi } from '../support/api';
import { createMemoryStorage } from '../support/services';

const freshCredentials = { ...credentials, accessToken: 'fresh', refreshToken: 'rotated' };
const unauthorized = createErrorResponse(401, 'unauthorized');
const insufficientTokens = createErrorResponse(402, 'insufficient_tokens');

function requireFreshToken({ headers }: FakeRequest) {
  return headers.authorization === 'Bearer fresh' ? { body: 'ok' } : unauthorized;
}

async function createClient(
  routes: Record<string, RouteHandler>,
  overrides: Partial<HttpClientOptions> = {}
) {
  const api = await startTestApi({ 'POST /auth/refresh': { body: freshCredentials }, ...routes });
  const auth = createAuthStore(createMemoryStorage());
  await auth.signIn(credentials);
  const serverLock = createServerLockStore();
  const http = createHttpClient({
    serverLock,
    apiUrl: api.url,
    auth,
    refreshTokens: createTokenRefresher(api.url, auth, serverLock),
    offerPack: async () => false,
    setServerReachable: () => {},
    ...overrides,
  });
  return { api, auth, http, serverLock };
}

test('concurrent 401 responses share one refresh and are retried', async () => {
  const { api, http } = await createClient({ 'GET /item': requireFreshToken });

  const responses = await Promise.all([http.get('/item'), http.get('/item'), http.get('/item')]);

  expect(responses.map(response => response.data)).toEqual(['ok', 'ok', 'ok']);
  expect(api.getRequests('POST /auth/refresh')).toHaveLength(1);
});

test('a second 401 ends the sign-in', async () => {
  const { api, auth, http } = await createClient({ 'GET /item': unauthorized });
  const { signedInAt } = auth.store.getState();

  await expect(http.get('/item')).rejects.toMatchObject({ status: 401 });

  expect(api.getRequests('GET /item')).toHaveLength(2);
  expect(auth.store.getState()).toEqual({ credentials: null, signedInAt, isExpired: true });
});

test('a refused refresh ends the sign-in', async () => {
  const { auth, http } = await createClient({
    'GET /item': unauthorized,
    'POST /auth/refresh': unauthorized,
  });

  await expect(http.get('/item')).rejects.toMatchObject({ status: 401 });

  expect(auth.getCredentials()).toBeNull();
});

test('an outage during the refresh keeps the sign-in', async () => {
  const { auth, http } = await createClient({
    'GET /item': unauthorized,
    'POST /auth/refresh': createErrorResponse(503, 'unavailable'),
  });

  await expect(http.get('/item')).rejects.toMatchObject({ code: 'unavailable' });

  expect(auth.getCredentials()).toEqual(credentials);
});

test('a request is not retried as another account', async () => {
  const { api, auth, http } = await createClient({});
  api.setRoute('POST /item', async () => {
    await auth.signIn({ ...freshCredentials, userId: 'another-user' });
    return unauthorized;
  });

  await expect(http.post('/item')).rejects.toMatchObject({ status: 401 });

  expect(api.getRequests('POST /item')).toHaveLength(1);
});

test('the access token is not sent to another origin', async () => {
  const { http } = await createClient({});
  const otherServer = await startTestApi({ 'GET /file': {} });

  await http.get(`${otherServer.url}/file`);

  expect(otherServer.getRequests('GET /file')[0]?.headers.authorization).toBeUndefined();
});

test('a 402 is retried with the same body after a purchase', async () => {
  const { api, http } = await createClient(
    { 'POST /item': insufficientTokens },
    {
      async offerPack() {
        api.setRoute('POST /item', ({ body }) => ({ body }));
        return true;
      },
    }
  );

  const response = await http.post('/item', { text: 'hello' });

  expect(response.data).toEqual({ text: 'hello' });
});

test('skipPackOffer rejects a 402 without the offer', async () => {
  const offerPack = jest.fn();
  const { http } = await createClient({ 'GET /item': insufficientTokens }, { offerPack });

  await expect(http.get('/item', { meta: { skipPackOffer: true } })).rejects.toMatchObject({
    code: 'insufficient_tokens',
  });

  expect(offerPack).not.toHaveBeenCalled();
});

test('a silent server gives a timeout error', async () => {
  const { http } = await createClient({ 'GET /item': { failure: 'hang' } }, { timeoutMs: 50 });

  await expect(http.get('/item')).rejects.toMatchObject({ code: 'timeout' });
});

test('a dropped connection marks the server unreachable', async () => {
  const setServerReachable = jest.fn();
  const { http } = await createClient(
    { 'GET /item': { failure: 'reset' } },
    { setServerReachable }
  );

  await expect(http.get('/item')).rejects.toMatchObject({ code: 'network' });

  expect(setServerReachable).toHaveBeenLastCalledWith(false);
});

test('a request whose refresh meets the idle lock waits, and repeats after the unlock', async () => {
  const { api, http, serverLock } = await createClient({
    'GET /item': requireFreshToken,
    'POST /auth/refresh': createErrorResponse(423, 'idle_locked'),
  });
  const response = http.get('/item');
  await new Promise(resolve => serverLock.store.subscribe(resolve));

  api.setRoute('POST /auth/refresh', { body: freshCredentials });
  serverLock.unlock();

  expect((await response).data).toBe('ok');
});

test('a failed download reports the error code of the server', async () => {
  const { http } = await createClient({ 'GET /file': createErrorResponse(404, 'not_found') });

  const download = http.get('/file', { responseType: 'arraybuffer' });

  await expect(download).rejects.toMatchObject({ code: 'not_found' });
});
