import { fireEvent, screen } from '@testing-library/react-native';

import { credentials } from '../../dev/fakeApi/defaults';
import { createErrorResponse } from '../../dev/fakeApi/server';
import type { Member, OrganizationView } from '../../src/protocol/types.gen';
import { CREDENTIALS_KEY } from '../../src/state/authStore';
import { pressButton } from '../support/interactions';
import { renderScreen } from '../support/render';

const ORGANIZATION_ID = '7c0f6f0e-1c1f-4c56-9d57-0d6f1b1f7a02';
const OTHER_USER_ID = '7c0f6f0e-1c1f-4c56-9d57-0d6f1b1f7a03';

function createMember(id: string): Member {
  return { id, displayName: 'Ana', email: 'ana@example.org', role: 'admin', recentTokenCount: 0 };
}

function renderForOwner(otherMemberIds: string[]) {
  const organization: OrganizationView = {
    id: ORGANIZATION_ID,
    name: 'Northwind',
    ownerId: credentials.userId,
    isHealthcare: false,
    isPlanActive: true,
    members: [credentials.userId, ...otherMemberIds].map(createMember),
    invitations: [],
  };
  return renderScreen('DeleteAccount', {
    me: { orgId: ORGANIZATION_ID, role: 'admin' },
    routes: { 'GET /organization': { body: organization } },
  });
}

test('deletion is disabled until the word is typed', async () => {
  await renderScreen('DeleteAccount');

  await fireEvent.changeText(await screen.findByLabelText('Type DELETE to confirm'), 'DELET');

  expect(screen.getByRole('button', { name: 'Delete my account' })).toBeDisabled();
});

test('a failed deletion keeps the sign-in', async () => {
  const { services } = await renderScreen('DeleteAccount', {
    routes: { 'DELETE /me': createErrorResponse(503, 'unavailable') },
  });
  await fireEvent.changeText(await screen.findByLabelText('Type DELETE to confirm'), 'DELETE');

  await pressButton('Delete my account');

  await screen.findByText(/Tolka is unavailable/);
  expect(await services.secureStorage.getItem(CREDENTIALS_KEY)).not.toBeNull();
});

test('a healthcare account is told how long its records are kept', async () => {
  await renderScreen('DeleteAccount', { me: { accountType: 'healthcare' } });

  expect(await screen.findByText(/kept for six years/)).toBeOnTheScreen();
});

test('a member is warned about their own subscription whatever the organization’s status', async () => {
  await renderScreen('DeleteAccount', {
    me: { usesOrgTokens: true, subscription: { status: 'cancelled' } },
  });

  expect(await screen.findByText(/Cancel yours in the store/)).toBeOnTheScreen();
});

test('an account with an expired plan is warned, because the store may retry the payment', async () => {
  await renderScreen('DeleteAccount', { me: { subscription: { plan: 'pro', status: 'expired' } } });

  expect(await screen.findByText(/Cancel yours in the store/)).toBeOnTheScreen();
});

test('an organization’s only member is told that it is deleted too', async () => {
  await renderForOwner([]);

  expect(await screen.findByText('Your organisation and its settings')).toBeOnTheScreen();
});

test('an owner with members is sent to the organization instead of the confirmation', async () => {
  await renderForOwner([OTHER_USER_ID]);

  expect(await screen.findByRole('button', { name: 'Manage organisation' })).toBeEnabled();
  expect(screen.queryByRole('button', { name: 'Delete my account' })).toBeNull();
});
