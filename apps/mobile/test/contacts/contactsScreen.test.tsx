import { fireEvent, screen, userEvent } from '@testing-library/react-native';

import { createErrorResponse } from '../../dev/fakeApi/server';
import { renderScreen } from '../support/render';
import { EMPTY_CONTACT_LIST, LUIS } from './fixtures';

async function submitInvitation(input: string): Promise<void> {
  await fireEvent.changeText(await screen.findByLabelText('Invite by email'), input);
  await userEvent.press(screen.getByRole('button', { name: 'Invite' }));
}

test('an invitation is sent to the normalized address', async () => {
  const { api } = await renderScreen('Contacts', {
    routes: { 'POST /contacts/invitations': { status: 204 } },
  });
  await submitInvitation('  Luis@Example.ORG ');

  await screen.findByText('Invitation sent');
  expect(api.getRequests('POST /contacts/invitations')[0]?.body).toEqual({ email: LUIS.email });
});

test('a refused invitation shows its reason and keeps the address', async () => {
  await renderScreen('Contacts', {
    routes: { 'POST /contacts/invitations': createErrorResponse(409, 'already_contact') },
  });
  await submitInvitation(LUIS.email);

  expect(await screen.findByText('They’re already one of your contacts.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Invite by email')).toHaveDisplayValue(LUIS.email);
});

test('a blocked contact moves to the blocked list', async () => {
  const { api } = await renderScreen('Contacts', {
    routes: { 'GET /contacts': { body: { ...EMPTY_CONTACT_LIST, contacts: [LUIS] } } },
  });
  api.setRoute(`PUT /contacts/blocks/${LUIS.id}`, () => {
    api.setRoute('GET /contacts', { body: { ...EMPTY_CONTACT_LIST, blocked: [LUIS] } });
    return { status: 204 };
  });
  await userEvent.press(await screen.findByRole('button', { name: 'Options for Luis' }));
  await userEvent.press(screen.getByRole('button', { name: 'Block Luis' }));
  await userEvent.press(await screen.findByRole('button', { name: 'Block' }));

  expect(await screen.findByRole('button', { name: 'Unblock Luis' })).toBeOnTheScreen();
});

test('a contact added during a disconnect appears after the reconnect', async () => {
  const { api, waitForSocket } = await renderScreen('Contacts');
  await screen.findByText('No contacts yet');
  await waitForSocket();

  api.setRoute('GET /contacts', { body: { ...EMPTY_CONTACT_LIST, contacts: [LUIS] } });
  api.socketServer.sockets.sockets.forEach(socket => socket.conn.close());

  expect(await screen.findByRole('button', { name: 'Message Luis' })).toBeOnTheScreen();
});

test.each(['Calls', 'Messages'] as const)(
  'the %s tab leads to a received invitation',
  async tab => {
    await renderScreen('Tabs', {
      params: { screen: tab },
      routes: {
        'GET /contacts': {
          body: { ...EMPTY_CONTACT_LIST, receivedInvitations: [{ id: LUIS.id, sender: LUIS }] },
        },
      },
    });

    await userEvent.press(await screen.findByRole('button', { name: 'Review' }));

    expect(await screen.findByRole('button', { name: /^Accept/ })).toBeOnTheScreen();
  }
);
