import { defaultRoutes } from '../../dev/fakeApi/defaults';
import { startFakeApi } from '../../dev/fakeApi/server';
import type { FakeApi, RouteHandler } from '../../dev/fakeApi/server';

const runningApis: FakeApi[] = [];

afterEach(() => Promise.all(runningApis.splice(0).map(api => api.close())));

/** Starts a fake API that closes when the test ends. */
export async function startTestApi(routes: Record<string, RouteHandler> = {}): Promise<FakeApi> {
  const api = await startFakeApi({ ...defaultRoutes, ...routes });
  runningApis.push(api);
  return api;
}
