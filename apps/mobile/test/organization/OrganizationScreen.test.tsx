import { screen, userEvent } from '@testing-library/react-native';

import { credentials } from '../../dev/fakeApi/defaults';
import type { OrganizationView, Role } from '../../src/protocol/types.gen';
import { renderScreen, type RenderOptions } from '../support/render';

const OWNER_ID = '7c0f6f0e-1c1f-4c56-9d57-0d6f1b1f7a01';
const organization: OrganizationView = {
  id: '7c0f6f0e-1c1f-4c56-9d57-0d6f1b1f7a02',
  name: 'Northwind',
  ownerId: OWNER_ID,
  isHealthcare: false,
  isPlanActive: true,
  members: [
    {
      id: credentials.userId,
      displayName: 'Ana',
      email: 'ana@example.org',
      role: 'member',
      recentTokenCount: null,
    },
    {
      id: OWNER_ID,
      displayName: 'Hana',
      email: 'hana@example.org',
      role: 'admin',
      recentTokenCount: null,
    },
  ],
  invitations: [],
};

async function openOrganization(role: Role, routes: RenderOptions['routes'] = {}) {
  await renderScreen('Organization', {
    me: { orgId: organization.id, role },
    routes: { 'GET /organization': { body: organization }, ...routes },
  });
  await screen.findByText('Northwind');
}

test('a member sees no admin actions', async () => {
  await openOrganization('member');

  expect(
    screen.queryByRole('button', { name: /Invite|Audit log|Single sign-on|Rename/ })
  ).toBeNull();
});

test('the owner cannot be removed', async () => {
  await openOrganization('admin');

  await userEvent.press(screen.getByText('Hana'));

  expect(await screen.findByText(/always an admin/)).toBeOnTheScreen();
  expect(screen.queryByText('Remove from organisation')).toBeNull();
});

test('a refused invitation keeps its address and says why', async () => {
  await openOrganization('admin', {
    'POST /organization/invitations': {
      status: 409,
      body: { code: 'already_member', message: '' },
    },
  });

  await userEvent.press(screen.getByRole('button', { name: 'Invite a member' }));
  await userEvent.type(screen.getByLabelText('Email address'), 'hana@example.org', {
    submitEditing: true,
  });

  expect(await screen.findByText('That person is already a member.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Email address')).toHaveDisplayValue('hana@example.org');
});

test('an ended plan is explained', async () => {
  await openOrganization('admin', {
    'GET /organization': { body: { ...organization, isPlanActive: false } },
  });

  expect(screen.getByText(/^The Enterprise plan has ended/)).toBeOnTheScreen();
});

test('an account without the Enterprise plan is offered the plans', async () => {
  await renderScreen('Organization');

  expect(await screen.findByRole('button', { name: 'See plans' })).toBeOnTheScreen();
});

test('an export past the limit says what to do', async () => {
  await renderScreen('AuditLog', {
    routes: {
      'GET /audit-events': { body: { items: [], nextCursor: null } },
      'GET /audit-events/export': {
        status: 413,
        body: { code: 'audit_export_too_large', message: '' },
      },
    },
  });

  await userEvent.press(await screen.findByRole('button', { name: 'Export as CSV' }));

  expect(await screen.findByText(/Choose fewer dates/)).toBeOnTheScreen();
});
