import { defaultRoutes } from './defaults.ts';
import { startFakeApi } from './server.ts';
import type { FakeResponse } from './server.ts';

const api = await startFakeApi(defaultRoutes, Number(process.env.API_PORT ?? 8000));

api.setRoute('PUT /fake/routes', request => {
  const { route, ...response } = request.body as FakeResponse & { route: string };
  api.setRoute(route, response);
  return { status: 204 };
});

console.log(`Fake API: ${api.url}. Set a response with PUT /fake/routes {route, status, body}.`);
