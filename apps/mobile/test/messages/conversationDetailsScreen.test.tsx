import { screen } from '@testing-library/react-native';

import { EMPTY_CONTACT_LIST, LUIS } from '../contacts/fixtures';
import { renderScreen } from '../support/render';
import { CONVERSATION_ID, createConversation } from './fixtures';

async function renderDetails({ isColleague }: { isColleague: boolean }): Promise<void> {
  await renderScreen('ConversationDetails', {
    params: { conversationId: CONVERSATION_ID },
    routes: {
      'GET /conversations': { body: { items: [createConversation()] } },
      'GET /contacts': { body: { ...EMPTY_CONTACT_LIST, contacts: [{ ...LUIS, isColleague }] } },
    },
  });
  await screen.findByRole('button', { name: 'Block Luis' });
}

test('a contact can be removed', async () => {
  await renderDetails({ isColleague: false });
  expect(screen.getByRole('button', { name: 'Remove contact' })).toBeOnTheScreen();
});

test('a colleague cannot be removed', async () => {
  await renderDetails({ isColleague: true });
  expect(screen.queryByRole('button', { name: 'Remove contact' })).toBeNull();
});
