import timers from 'node:timers';
import { timeoutManager } from '@tanstack/react-query';
import { act, fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';

import { credentials } from '../../dev/fakeApi/defaults';
import { createErrorResponse } from '../../dev/fakeApi/server';
import { renderScreen, type RenderOptions } from '../support/render';
import { createFakeNetwork } from '../support/services';

const LOCK_TITLE = 'Tolka is locked';
const SCREEN_TEXT = 'Locks after 15 minutes';
const LOCKED = createErrorResponse(423, 'idle_locked');
const SIGN_IN_NOTICE = /Please sign in again/;
const NEW_SIGN_IN_ROUTES = {
  'POST /auth/code/verify': { body: { ...credentials, refreshToken: 'new' } },
};
const HOUR_MS = 60 * 60_000;

// After `Date.now` steps back, the query persister's throttle sleeps for hours and Jest cannot exit.
timeoutManager.setTimeoutProvider({
  setTimeout: (callback, delay) => timers.setTimeout(callback, delay).unref(),
  setInterval: (callback, delay) => timers.setInterval(callback, delay).unref(),
  clearTimeout: id => timers.clearTimeout(Number(id)),
  clearInterval: id => timers.clearInterval(Number(id)),
});

let clockOffsetMs = 0;
let uptimeMs = 0;

beforeEach(() => {
  clockOffsetMs = 0;
  uptimeMs = 24 * HOUR_MS;
  jest.spyOn(Date, 'now').mockImplementation(() => new Date().getTime() + clockOffsetMs);
});
afterEach(() => jest.mocked(Date.now).mockRestore());

function advanceMinutes(minutes: number): void {
  clockOffsetMs += minutes * 60_000;
  uptimeMs += minutes * 60_000;
}

function setClockBack(minutes: number): void {
  clockOffsetMs -= minutes * 60_000;
}

/** Returns whether the lock took the touch. */
async function touchScreen(): Promise<boolean> {
  const [gate] = screen.container.queryAll(
    view => 'onStartShouldSetResponderCapture' in view.props
  );
  return act(async () => gate!.props.onStartShouldSetResponderCapture());
}

async function renderClinician({ services, ...options }: RenderOptions = {}) {
  const app = await renderScreen('Healthcare', {
    me: { accountType: 'healthcare' },
    services: { uptime: { getMilliseconds: () => uptimeMs }, ...services },
    ...options,
  });
  await screen.findByText(SCREEN_TEXT);
  return app;
}

async function enableFaceId(): Promise<void> {
  const findSwitch = () => screen.findByRole('switch', { name: 'Unlock with Face ID' });
  await fireEvent(await findSwitch(), 'valueChange', true);
  await waitFor(async () => expect(await findSwitch()).toBeChecked());
}

async function lockApp(): Promise<void> {
  advanceMinutes(15);
  await touchScreen();
}

async function unlockWithCode(): Promise<void> {
  await userEvent.press(screen.getByRole('button', { name: 'Email me a code' }));
  await fireEvent.changeText(await screen.findByLabelText('6-digit code'), '123456');
}

async function unlockWithFaceId(): Promise<void> {
  await userEvent.press(await screen.findByRole('button', { name: 'Unlock with Face ID' }));
}

test('acceptance check 5: a touch after 15 idle minutes shows the Idle lock', async () => {
  await renderClinician();
  advanceMinutes(15);

  expect(await touchScreen()).toBe(true);
  expect(screen.getByText(LOCK_TITLE)).toBeVisible();
  expect(screen.queryByText(SCREEN_TEXT)).toBeNull();
});

test('a touch restarts the timeout', async () => {
  await renderClinician();
  advanceMinutes(14);
  await touchScreen();
  advanceMinutes(14);

  expect(await touchScreen()).toBe(false);
});

test('a touch is reported to the server', async () => {
  const { api } = await renderClinician();
  const countReports = () => api.getRequests('POST /healthcare/activity').length;
  await waitFor(() => expect(countReports()).toBe(1));
  advanceMinutes(10);

  await touchScreen();

  await waitFor(() => expect(countReports()).toBe(2));
});

test('a standard account never locks', async () => {
  await renderClinician({ me: { accountType: 'standard' } });
  advanceMinutes(9 * 60);

  expect(await touchScreen()).toBe(false);
});

test('setting the clock back and restarting does not lift the lock', async () => {
  const { restartApp } = await renderClinician();
  await lockApp();
  setClockBack(15);

  await restartApp();

  expect(await screen.findByText(LOCK_TITLE)).toBeVisible();
});

test('setting the clock back while the app is closed does not postpone the lock', async () => {
  const { restartApp } = await renderClinician();
  advanceMinutes(16);
  setClockBack(16);

  await restartApp();

  expect(await screen.findByText(LOCK_TITLE)).toBeVisible();
});

test('a 423 from the server locks the app', async () => {
  await renderScreen('Healthcare', {
    me: { accountType: 'healthcare' },
    routes: {
      'POST /healthcare/activity': LOCKED,
    },
  });

  expect(await screen.findByText(LOCK_TITLE)).toBeVisible();
});

test('an emailed code unlocks and replaces the locked sign-in', async () => {
  const { api } = await renderClinician({ routes: NEW_SIGN_IN_ROUTES });
  await lockApp();

  await unlockWithCode();

  expect(await screen.findByText(SCREEN_TEXT)).toBeVisible();
  await waitFor(() =>
    expect(api.getRequests('POST /healthcare/replace-sign-in')[0]?.body).toEqual({
      refreshToken: credentials.refreshToken,
    })
  );
});

test('single sign-on unlocks', async () => {
  const offer = {
    authorizationUrl: 'https://idp.test',
    organizationName: 'A',
    isRequired: true,
    isHealthcare: true,
  };
  const { services } = await renderClinician({
    routes: { 'POST /auth/sso': { body: offer }, 'POST /auth/sso/redeem': { body: credentials } },
  });
  const subscribe = jest.spyOn(services.links, 'subscribe');
  await lockApp();

  await userEvent.press(await screen.findByRole('button', { name: 'Use single sign-on' }));
  await screen.findByRole('alert');
  const [openRedirect] = subscribe.mock.lastCall!;
  await act(async () => openRedirect(`${services.links.ssoRedirectUri}?ticket=ticket`));

  expect(await screen.findByText(SCREEN_TEXT)).toBeVisible();
});

test('Face ID unlocks with the key that the server issued', async () => {
  const { api } = await renderClinician();
  await enableFaceId();
  await lockApp();

  await unlockWithFaceId();

  await screen.findByText(SCREEN_TEXT);
  expect(api.getRequests('POST /healthcare/unlock')[0]?.body).toMatchObject({
    unlockKey: 'unlock-key',
  });
});

test('a refused unlock key leaves the app locked', async () => {
  await renderClinician({
    routes: { 'POST /healthcare/unlock': createErrorResponse(403, 'wrong_unlock_key') },
  });
  await enableFaceId();
  await lockApp();

  await unlockWithFaceId();

  expect(await screen.findByText(/That didn’t work/)).toBeVisible();
});

test('Face ID unlocks offline, and unlocks the server once it is reachable', async () => {
  const { api } = await renderClinician({
    routes: { 'POST /healthcare/unlock': { failure: 'reset' } },
  });
  await enableFaceId();
  await lockApp();
  await unlockWithFaceId();
  await screen.findByText(SCREEN_TEXT);

  const countUnlocks = () => api.getRequests('POST /healthcare/unlock').length;
  api.setRoute('POST /healthcare/unlock', { status: 204 });
  api.setRoute('POST /healthcare/activity', () => (countUnlocks() < 2 ? LOCKED : { status: 204 }));
  advanceMinutes(1);
  await touchScreen();

  await waitFor(() => expect(countUnlocks()).toBe(2));
  expect(screen.queryByText(LOCK_TITLE)).toBeNull();
});

test('the sign-in ends after 8 hours offline and keeps the account’s keys', async () => {
  const network = createFakeNetwork();
  const { services } = await renderClinician({ services: { network } });
  await act(async () => network.setConnected(false));

  advanceMinutes(8 * 60);
  await touchScreen();

  expect(await screen.findByText(SIGN_IN_NOTICE)).toBeVisible();
  expect(await services.secureStorage.getAllKeys()).toContain(
    `account:${credentials.userId}:cacheKey`
  );
});

test('setting the clock back does not extend the 8 hours', async () => {
  await renderClinician();
  advanceMinutes(8 * 60);
  setClockBack(8 * 60);

  await touchScreen();

  expect(await screen.findByText(SIGN_IN_NOTICE)).toBeVisible();
});

test('setting the clock back while the app is closed does not extend the 8 hours', async () => {
  const { restartApp } = await renderClinician();
  advanceMinutes(8 * 60);
  setClockBack(8 * 60);

  await restartApp();

  expect(await screen.findByText(SIGN_IN_NOTICE)).toBeVisible();
});

test('the hours before and after a restart of the phone add up', async () => {
  const { restartApp } = await renderClinician();
  advanceMinutes(7 * 60);
  await touchScreen();
  setClockBack(7 * 60);
  uptimeMs = HOUR_MS;

  await restartApp();

  expect(await screen.findByText(SIGN_IN_NOTICE)).toBeVisible();
});

test('a restart of the phone locks the app and keeps the sign-in', async () => {
  const { restartApp } = await renderClinician();
  uptimeMs = 0;

  await restartApp();

  expect(await screen.findByText(LOCK_TITLE)).toBeVisible();
});

test('unlocking with a code starts a new 8 hours', async () => {
  await renderClinician({ routes: NEW_SIGN_IN_ROUTES });
  advanceMinutes(8 * 60 - 5);
  await touchScreen();
  await unlockWithCode();
  await screen.findByText(SCREEN_TEXT);

  advanceMinutes(10);

  expect(await touchScreen()).toBe(false);
});

test('activity is still reported after the clock is set back', async () => {
  const { api } = await renderClinician();
  await enableFaceId();
  setClockBack(60);
  await touchScreen();
  await unlockWithFaceId();
  await screen.findByText(SCREEN_TEXT);
  const reportCount = api.getRequests('POST /healthcare/activity').length;
  advanceMinutes(1);

  await touchScreen();

  await waitFor(() =>
    expect(api.getRequests('POST /healthcare/activity').length).toBeGreaterThan(reportCount)
  );
});

test('the app switcher shows no content', async () => {
  const { services } = await renderClinician();

  expect(services.screenPrivacy.setEnabled).toHaveBeenLastCalledWith(true);
});
