import { screen, userEvent } from '@testing-library/react-native';

import { renderScreen } from '../support/render';

const ORG_ID = '7c0f6f0e-1c1f-4c56-9d57-0d6f1b1f7a02';
const removedMember = {
  id: '7c0f6f0e-1c1f-4c56-9d57-0d6f1b1f7a03',
  displayName: 'Beto',
  email: 'beto@example.org',
};

test('the member filter offers a removed member', async () => {
  await renderScreen('AuditLog', {
    me: { orgId: ORG_ID, role: 'admin' },
    routes: {
      'GET /audit-events': { body: { items: [], nextCursor: null } },
      'GET /audit-events/users': { body: { items: [removedMember] } },
    },
  });

  await userEvent.press(await screen.findByRole('button', { name: 'Member' }));
  await userEvent.press(await screen.findByText('Beto'));

  expect(await screen.findByRole('button', { name: 'Member: Beto' })).toBeOnTheScreen();
});
