import type { InitialState } from '@react-navigation/native';
import { render, screen, waitFor } from '@testing-library/react-native';
import type { ReactElement } from 'react';

import { createMe, credentials } from '../../dev/fakeApi/defaults';
import type { MeOverrides } from '../../dev/fakeApi/defaults';
import type { EventHandler, RouteHandler } from '../../dev/fakeApi/server';
import { App } from '../../src/App';
import { AppProviders } from '../../src/AppProviders';
import type { AppServices } from '../../src/native/services';
import type { RootStackParamList } from '../../src/navigation/types';
import { AccountProvider } from '../../src/state/AccountProvider';
import { createAuthStore } from '../../src/state/authStore';
import { startTestApi } from './api';
import { createTestServices } from './services';

export interface RenderOptions {
  /** Responses of the fake API by method and path, such as `{'GET /sessions': {body}}`. */
  routes?: Record<string, RouteHandler>;
  /** Socket event handlers of the fake API. Each returns the ack. */
  events?: Record<string, EventHandler>;
  me?: MeOverrides;
  services?: Partial<AppServices>;
  isSignedIn?: boolean;
}

async function prepareEnvironment({ routes, events = {}, me, ...options }: RenderOptions) {
  const api = await startTestApi({ 'GET /me': { body: createMe(me) }, ...routes });
  Object.entries(events).forEach(([name, handler]) => api.setEventHandler(name, handler));
  const services = createTestServices({ apiUrl: api.url, ...options.services });
  if (options.isSignedIn ?? true) {
    await createAuthStore(services.secureStorage).signIn(credentials);
  }

  async function waitForSocket(): Promise<void> {
    await waitFor(() => expect(api.socketServer.sockets.sockets.size).toBe(1));
  }

  return { api, services, waitForSocket };
}

/** Renders the whole app against a fake API, signed in unless `isSignedIn` is false. */
export async function renderApp(options: RenderOptions & { initialState?: InitialState } = {}) {
  const environment = await prepareEnvironment(options);
  const { services } = environment;
  await render(<App services={services} initialState={options.initialState} />);

  /** Starts the app again on the same storage. */
  async function restartApp(): Promise<void> {
    await screen.unmount();
    await render(<App services={services} initialState={options.initialState} />);
  }

  return { ...environment, restartApp };
}

/** Renders the app with the stack screen `name` open on top of the tabs. */
export function renderScreen<Name extends keyof RootStackParamList>(
  name: Name,
  { params, ...options }: RenderOptions & { params?: RootStackParamList[Name] } = {}
) {
  const routes = name === 'Tabs' ? [{ name, params }] : [{ name: 'Tabs' }, { name, params }];
  return renderApp({ ...options, initialState: { index: routes.length - 1, routes } });
}

/** Renders one component for a signed-in account, without navigation or feature providers. */
export async function renderComponent(element: ReactElement, options: RenderOptions = {}) {
  const environment = await prepareEnvironment(options);
  await render(
    <AppProviders services={environment.services}>
      <AccountProvider userId={credentials.userId}>{element}</AccountProvider>
    </AppProviders>
  );
  return environment;
}
