import { fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';

import type {
  AssistantConversation,
  AssistantModelList,
  ReplyView,
} from '../../src/protocol/types.gen';
import { pressButton } from '../support/interactions';
import { renderScreen } from '../support/render';
import { createSession } from '../support/sessions';

const REPLY_ID = '00000000-0000-4000-8000-00000000a001';
const session = createSession(1, { mode: 'assistant' });
const models: AssistantModelList = {
  items: [{ name: 'Local', description: '', capabilities: ['chat'], approvedForHealthcare: false }],
  hasUnapprovedModels: false,
  imageTokens: 40,
};

function renderChat(overrides: Partial<ReplyView> = {}) {
  const reply: ReplyView = {
    id: REPLY_ID,
    sessionId: session.id,
    kind: 'chat',
    modelName: 'Local',
    status: 'done',
    errorCode: null,
    text: 'Use **estar** here.',
    imageFileId: null,
    omittedContext: null,
    reachedOutputLimit: false,
    tokensUsed: 2,
    isCostExact: true,
    ...overrides,
  };
  const conversation: AssistantConversation = {
    session,
    sourceSession: null,
    turns: [{ index: 0, prompt: 'Ser or estar', replies: [reply] }],
  };
  return renderScreen('AssistantChat', {
    params: { sessionId: session.id },
    routes: {
      'GET /assistant/models': { body: models },
      [`GET /assistant/conversations/${session.id}`]: { body: conversation },
      'POST /assistant/replies': { body: conversation },
    },
  });
}

async function leaveWithDraft() {
  await renderChat();
  await fireEvent.changeText(await screen.findByLabelText('Ask anything'), 'Unsent');
  await pressButton('Back');
  await screen.findByText('Discard your unsent message?');
}

test('Copy puts the reply’s Markdown on the clipboard', async () => {
  const { services } = await renderChat();

  await pressButton('Copy');

  expect(await services.clipboard.getText()).toBe('Use **estar** here.');
});

test('a reply without reported usage can be retried', async () => {
  const { api } = await renderChat({ isCostExact: false });
  await screen.findByText(/didn’t report its usage/);

  await pressButton('Try again');

  await waitFor(() =>
    expect(api.getRequests('POST /assistant/replies')).toMatchObject([
      { body: { sessionId: session.id, modelName: 'Local' } },
    ])
  );
});

test('a second starter replaces the first and keeps the typed text', async () => {
  await renderScreen('AssistantChat', {
    params: { sessionId: session.id },
    routes: { 'GET /assistant/models': { body: models } },
  });
  await fireEvent.changeText(await screen.findByLabelText('Ask anything'), 'Hola');
  await userEvent.press(screen.getByRole('button', { name: /^Write/ }));

  await userEvent.press(screen.getByRole('button', { name: /^Summarise/ }));

  expect(screen.getByLabelText('Ask anything')).toHaveDisplayValue(/^Summarise[^:]*: Hola$/);
});

test('cancelling the discard dialog keeps the draft', async () => {
  await leaveWithDraft();

  await pressButton('Cancel');

  expect(screen.getByLabelText('Ask anything')).toHaveDisplayValue('Unsent');
});

test('confirming the discard dialog closes the conversation', async () => {
  await leaveWithDraft();

  await pressButton('Discard');

  await waitFor(() => expect(screen.queryByLabelText('Ask anything')).toBeNull());
});
