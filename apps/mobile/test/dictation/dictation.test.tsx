import { focusManager } from '@tanstack/react-query';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createErrorResponse } from '../../dev/fakeApi/server';
import type { FakeRequest } from '../../dev/fakeApi/server';
import type { OverlayPreferenceUpdate } from '../../src/protocol/types.gen';
import { pressButton } from '../support/interactions';
import { renderScreen } from '../support/render';
import type { RenderOptions } from '../support/render';

const SYSTEM_LINK = { name: 'Open accessibility settings' };
const ACTIVE_STATUS = 'On. Tap it in any app to dictate';

interface Scenario extends RenderOptions {
  enabled?: boolean;
  isServiceEnabled?: boolean;
}

async function renderDictation(
  screenName: 'Dictation' | 'DictationDisclosure' | 'Tabs',
  { enabled = false, isServiceEnabled = false, routes, services, ...options }: Scenario = {}
) {
  const preference = { enabled, disclosureAcceptedAt: null, language: 'en' };
  const phone = { isServiceEnabled, isSettingsOpen: false, token: null as string | null };
  const environment = await renderScreen(screenName, {
    ...options,
    routes: {
      'GET /dictation/preference': () => ({ body: preference }),
      'PATCH /dictation/preference': ({ body }: FakeRequest) => {
        preference.enabled = (body as OverlayPreferenceUpdate).enabled ?? preference.enabled;
        return { body: preference };
      },
      'POST /dictation/credential': { body: { token: 'dictation-token' } },
      ...routes,
    },
    services: {
      dictation: {
        isServiceEnabled: async () => phone.isServiceEnabled,
        openAccessibilitySettings: async () => void (phone.isSettingsOpen = true),
        saveCredential: async (_, token) => void (phone.token = token),
        disableService: async () =>
          void Object.assign(phone, { isServiceEnabled: false, token: null }),
      },
      ...services,
    },
  });
  return { ...environment, phone, preference };
}

async function setSwitch(value: boolean) {
  await fireEvent(await screen.findByLabelText('Show the bubble'), 'valueChange', value);
}

function returnToApp() {
  return act(() => {
    focusManager.setFocused(false);
    focusManager.setFocused(true);
  });
}

test('acceptance check 8: the disclosure appears before the system settings link', async () => {
  await renderDictation('Dictation');

  await setSwitch(true);
  expect(await screen.findByText('Before you turn on the bubble')).toBeOnTheScreen();
  expect(screen.queryByText(SYSTEM_LINK.name, { includeHiddenElements: true })).toBeNull();

  await pressButton('Agree and continue');
  expect(await screen.findByRole('button', SYSTEM_LINK)).toBeOnTheScreen();
});

test('Home leads to the disclosure', async () => {
  await renderDictation('Tabs');

  await pressButton(/Dictation bubble/);

  expect(await screen.findByText('Before you turn on the bubble')).toBeOnTheScreen();
});

test('Home does not offer the bubble on a platform without it', async () => {
  await renderDictation('Tabs', { services: { dictation: null } });

  await screen.findByRole('button', { name: 'Live captions' });

  expect(screen.queryByText('Dictation bubble')).toBeNull();
});

test('declining the disclosure changes nothing', async () => {
  const { api } = await renderDictation('Dictation');
  await setSwitch(true);

  await pressButton('No thanks');

  expect(await screen.findByLabelText('Show the bubble')).not.toBeChecked();
  expect(api.getRequests('PATCH /dictation/preference')).toEqual([]);
});

test('accepting the disclosure gives the service a credential', async () => {
  const { phone } = await renderDictation('DictationDisclosure');

  await pressButton('Agree and continue');

  await waitFor(() => expect(phone.token).toBe('dictation-token'));
});

test('a failed acceptance shows the error and stays on the disclosure', async () => {
  await renderDictation('DictationDisclosure', {
    routes: { 'PATCH /dictation/preference': createErrorResponse(500, 'unknown') },
  });

  await pressButton('Agree and continue');

  expect(await screen.findByText('Something went wrong. Try again.')).toBeOnTheScreen();
  expect(screen.queryByRole('button', SYSTEM_LINK)).toBeNull();
});

test('the link opens the system settings', async () => {
  const { phone } = await renderDictation('Dictation', { enabled: true });

  await pressButton(SYSTEM_LINK.name);

  await waitFor(() => expect(phone.isSettingsOpen).toBe(true));
});

test('a refused microphone is explained and the system settings stay closed', async () => {
  const { phone } = await renderDictation('Dictation', {
    enabled: true,
    services: { permissions: { request: async () => 'denied', openSettings: async () => {} } },
  });

  await pressButton(SYSTEM_LINK.name);

  expect(await screen.findByText('The bubble needs the microphone to hear you.')).toBeOnTheScreen();
  expect(phone.isSettingsOpen).toBe(false);
});

test('the service state is checked again on return to the app', async () => {
  const { phone } = await renderDictation('Dictation', { enabled: true });
  await screen.findByRole('button', SYSTEM_LINK);

  phone.isServiceEnabled = true;
  await returnToApp();

  expect(await screen.findByText(ACTIVE_STATUS)).toBeOnTheScreen();
});

test('a service that was switched on without the disclosure is switched off at launch', async () => {
  const { phone } = await renderDictation('Tabs', { isServiceEnabled: true });

  await waitFor(() => expect(phone.isServiceEnabled).toBe(false));
});

test('turning the bubble off stops the service and updates the preference', async () => {
  const { phone, preference } = await renderDictation('Dictation', {
    enabled: true,
    isServiceEnabled: true,
  });

  await setSwitch(false);

  await screen.findByText('The dictation bubble is off');
  expect([phone.isServiceEnabled, preference.enabled]).toEqual([false, false]);
});

test('turning the bubble off stops the service when the server is unreachable', async () => {
  const { phone } = await renderDictation('Dictation', {
    enabled: true,
    isServiceEnabled: true,
    routes: { 'PATCH /dictation/preference': { failure: 'reset' } },
  });

  await setSwitch(false);

  await screen.findByText(/The bubble is off on this phone/);
  expect(phone.isServiceEnabled).toBe(false);
});

test('a failed credential request can be retried', async () => {
  const { api, phone } = await renderDictation('Dictation', {
    enabled: true,
    routes: { 'POST /dictation/credential': createErrorResponse(500, 'unknown') },
  });
  await screen.findByText('Tolka couldn’t connect the bubble to your account.');

  api.setRoute('POST /dictation/credential', { body: { token: 'second-token' } });
  await pressButton('Try again');

  await waitFor(() => expect(phone.token).toBe('second-token'));
});
