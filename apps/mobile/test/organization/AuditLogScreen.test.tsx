import { screen, userEvent } from '@testing-library/react-native';

import { renderScreen } from '../support/render';
import { organization } from './fixtures';

const ADMIN = { orgId: organization.id, role: 'admin' } as const;
const EMPTY_PAGE = { body: { items: [], nextCursor: null } };
const removedMember = {
  id: '7c0f6f0e-1c1f-4c56-9d57-0d6f1b1f7a03',
  displayName: 'Beto',
  email: 'beto@example.org',
};

test('the member filter offers a removed member', async () => {
  await renderScreen('AuditLog', {
    me: ADMIN,
    routes: {
      'GET /audit-events': EMPTY_PAGE,
      'GET /audit-events/users': { body: { items: [removedMember] } },
    },
  });

  await userEvent.press(await screen.findByRole('button', { name: 'Member' }));
  await userEvent.press(await screen.findByText('Beto'));

  expect(await screen.findByRole('button', { name: 'Member: Beto' })).toBeOnTheScreen();
});

test('an export past the limit says what to do', async () => {
  await renderScreen('AuditLog', {
    me: ADMIN,
    routes: {
      'GET /audit-events': EMPTY_PAGE,
      'GET /audit-events/export': {
        status: 413,
        body: { code: 'audit_export_too_large', message: '' },
      },
    },
  });

  await userEvent.press(await screen.findByRole('button', { name: 'Export as CSV' }));

  expect(await screen.findByText(/Choose fewer dates/)).toBeOnTheScreen();
});

test('the chosen date preset is marked', async () => {
  await renderScreen('AuditLog', { me: ADMIN, routes: { 'GET /audit-events': EMPTY_PAGE } });
  await userEvent.press(await screen.findByRole('button', { name: 'Date' }));
  await userEvent.press(await screen.findByText('7 days'));

  await userEvent.press(await screen.findByRole('button', { name: /^Date: / }));

  expect(await screen.findByRole('button', { name: '7 days' })).toBeSelected();
});

test('a member cannot read the log', async () => {
  await renderScreen('AuditLog', { me: { ...ADMIN, role: 'member' } });

  expect(await screen.findByText('For admins only')).toBeOnTheScreen();
});

test('a clinician opens their own log from Healthcare mode', async () => {
  await renderScreen('Healthcare', {
    me: { accountType: 'healthcare' },
    routes: { 'GET /audit-events': EMPTY_PAGE },
  });

  await userEvent.press(await screen.findByText('Audit log'));

  expect(await screen.findByText('No activity yet')).toBeOnTheScreen();
});
