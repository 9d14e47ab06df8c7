import { screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import { createMe } from '../../dev/fakeApi/defaults';
import { EMPTY_CONTACT_LIST, LUIS } from '../contacts/fixtures';
import { pressButton } from '../support/interactions';
import { renderApp } from '../support/render';
import { createSession, createSessionRoutes } from '../support/sessions';

test('the balance opens the pack offer', async () => {
  await renderApp({ me: { subscription: { tokenBalance: 1_200 } } });

  await pressButton('Balance: 1,200 tokens');

  expect(await screen.findByRole('heading', { name: 'Add tokens' })).toBeVisible();
});

test('the balance is refreshed on returning to Home', async () => {
  const { api } = await renderApp();
  await pressButton('History');
  api.setRoute('GET /me', { body: createMe({ subscription: { tokenBalance: 7 } }) });

  await pressButton('Back');

  expect(await screen.findByRole('button', { name: 'Balance: 7 tokens' })).toBeVisible();
});

describe('a document that is translated in the background', () => {
  async function failJob() {
    const job = createSession(1, { mode: 'document', status: 'processing' });
    const { api } = await renderApp({ routes: createSessionRoutes([job]) });
    await screen.findByText(/In progress/);
    api.setRoute('GET /me', { body: createMe({ subscription: { tokenBalance: 340 } }) });
    api.setRoute('GET /sessions', {
      body: { items: [{ ...job, status: 'failed' }], nextCursor: null },
    });
  }

  test('shows its final status', async () => {
    await failJob();

    expect(await screen.findByText(/Didn’t finish/)).toBeVisible();
  });

  test('shows its refund in the balance', async () => {
    await failJob();

    expect(await screen.findByRole('button', { name: 'Balance: 340 tokens' })).toBeVisible();
  });
});

test('a tab announces its badge to a screen reader', async () => {
  const receivedInvitations = [{ id: LUIS.id, sender: LUIS }];

  await renderApp({
    routes: { 'GET /contacts': { body: { ...EMPTY_CONTACT_LIST, receivedInvitations } } },
  });

  expect(await screen.findByRole('button', { name: /^Messages.*1 new item$/ })).toBeVisible();
});

test('only the three newest sessions are listed', async () => {
  await renderApp({
    routes: createSessionRoutes([4, 3, 2, 1].map(number => createSession(number))),
  });

  expect(await screen.findAllByText('Good morning')).toHaveLength(3);
});

test.each([
  { width: 390, fontScale: 1, flexBasis: '40%' },
  { width: 320, fontScale: 1, flexBasis: '40%' },
  { width: 320, fontScale: 1.3, flexBasis: '100%' },
  { width: 390, fontScale: 2, flexBasis: '100%' },
])(
  'a tile takes $flexBasis of $width points at font scale $fontScale',
  async ({ width, fontScale, flexBasis }) => {
    Dimensions.set({ window: { ...Dimensions.get('window'), width, fontScale } });

    await renderApp();

    expect(await screen.findByRole('button', { name: 'Transcribe' })).toHaveStyle({ flexBasis });
  }
);
