import { screen, userEvent } from '@testing-library/react-native';

import type { SsoConnectionView } from '../../src/protocol/types.gen';
import { renderScreen } from '../support/render';
import { organization } from './fixtures';

const requiredConnection: SsoConnectionView = {
  issuer: 'https://login.example.org',
  clientId: 'tolka',
  testedAt: '2027-01-01T00:00:00Z',
  isRequired: true,
  domains: [
    {
      id: '7c0f6f0e-1c1f-4c56-9d57-0d6f1b1f7a05',
      name: 'example.org',
      recordName: '_tolka.example.org',
      recordValue: 'tolka-verification=1',
      isVerified: true,
    },
  ],
};

async function openSettings(connection: SsoConnectionView | null, { isPlanActive = true } = {}) {
  await renderScreen('SsoSettings', {
    me: { orgId: organization.id, role: 'admin' },
    routes: {
      'GET /organization': { body: { ...organization, isPlanActive } },
      'GET /organization/sso': { body: { callbackUrl: 'https://api.test/callback', connection } },
    },
  });
  await screen.findByText('Connect your provider');
}

test('a tested connection is on', async () => {
  await openSettings(requiredConnection);

  expect(screen.getByText('On, required')).toBeOnTheScreen();
});

test('a tested connection is off once the plan has ended', async () => {
  await openSettings(requiredConnection, { isPlanActive: false });

  expect(await screen.findByText('Off')).toBeOnTheScreen();
});

test('leaving asks before it discards typed provider details', async () => {
  await openSettings(null);
  await userEvent.type(screen.getByLabelText('Client ID'), 'tolka');

  await userEvent.press(screen.getByRole('button', { name: 'Back' }));

  expect(await screen.findByText(/^Discard the provider’s/)).toBeOnTheScreen();
});

test('an empty form shows the error of each field', async () => {
  await openSettings(null);

  await userEvent.press(screen.getByRole('button', { name: 'Save provider' }));

  expect(screen.getAllByText(/^Enter (an address|the client)/)).toHaveLength(3);
});
