import { screen, userEvent } from '@testing-library/react-native';

import { createMe, credentials } from '../../dev/fakeApi/defaults';
import type { Role } from '../../src/protocol/types.gen';
import { renderScreen, type RenderOptions } from '../support/render';
import { organization } from './fixtures';

const invitation = {
  id: '7c0f6f0e-1c1f-4c56-9d57-0d6f1b1f7a04',
  email: 'lena@example.org',
  role: 'admin',
  expiresAt: '2027-01-25T00:00:00Z',
};

async function openOrganization(role: Role, routes: RenderOptions['routes'] = {}) {
  const app = await renderScreen('Organization', {
    me: { orgId: organization.id, role },
    routes: { 'GET /organization': { body: organization }, ...routes },
  });
  await screen.findByText('Northwind');
  return app;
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

test('an invitation can be sent again with its role', async () => {
  const { api } = await openOrganization('admin', {
    'GET /organization': { body: { ...organization, invitations: [invitation] } },
    'POST /organization/invitations': { body: invitation },
  });

  await userEvent.press(screen.getByText(invitation.email));
  await userEvent.press(await screen.findByText('Send again'));

  await screen.findByText('Invitation sent');
  expect(api.getRequests('POST /organization/invitations')[0]?.body).toEqual({
    email: invitation.email,
    role: 'admin',
  });
});

test('an invitation can be cancelled', async () => {
  await openOrganization('admin', {
    'GET /organization': { body: { ...organization, invitations: [invitation] } },
    [`DELETE /organization/invitations/${invitation.id}`]: { status: 204 },
  });

  await userEvent.press(screen.getByText(invitation.email));
  await userEvent.press(await screen.findByText('Cancel invitation'));

  expect(await screen.findByText('Invitation cancelled')).toBeOnTheScreen();
});

test('an admin is asked before removing their own role', async () => {
  const members = organization.members.map(member => ({ ...member, role: 'admin' }));
  await openOrganization('admin', { 'GET /organization': { body: { ...organization, members } } });

  await userEvent.press(screen.getByText('Ana (you)'));
  await userEvent.press(await screen.findByText('Remove admin role'));

  expect(await screen.findByText('Remove your own admin role?')).toBeOnTheScreen();
});

test('the owner of an ended plan is offered the plans', async () => {
  await openOrganization('admin', {
    'GET /organization': {
      body: { ...organization, ownerId: credentials.userId, isPlanActive: false },
    },
  });

  expect(screen.getByRole('button', { name: 'See plans' })).toBeOnTheScreen();
});

test('the shared tokens return when the owner buys the plan again', async () => {
  const ownOrganization = { ...organization, ownerId: credentials.userId };
  const { api } = await openOrganization('admin', {
    'GET /organization': { body: { ...ownOrganization, isPlanActive: false } },
  });
  await userEvent.press(screen.getByRole('button', { name: 'See plans' }));
  const me = createMe({
    orgId: organization.id,
    role: 'admin',
    subscription: { plan: 'enterprise' },
  });
  api.setRoute('GET /me', { body: me });
  api.setRoute('GET /organization', { body: ownOrganization });

  await userEvent.press(await screen.findByText('Enterprise'));
  await userEvent.press(screen.getByRole('button', { name: 'Subscribe to Enterprise' }));

  expect(await screen.findByText('shared tokens left')).toBeOnTheScreen();
});
