import { screen } from '@testing-library/react-native';

import { createMe } from '../../dev/fakeApi/defaults';
import { createErrorResponse, type FakeApi } from '../../dev/fakeApi/server';
import { createJob, JOB_PATH } from '../files/fixtures';
import { pressButton } from '../support/interactions';
import { renderScreen } from '../support/render';

const ERROR_MESSAGE = 'You don’t have enough tokens for this.';
const me = { subscription: { plan: 'personal', status: 'active', tokenBalance: 0 } } as const;
const refusal = createErrorResponse(402, 'insufficient_tokens');

async function subscribeFromOffer(api: FakeApi) {
  await pressButton('See plans');
  await screen.findByText(ERROR_MESSAGE, { includeHiddenElements: true });
  api.setRoute('GET /me', { body: createMe({ subscription: { tokenBalance: 35_000 } }) });
  await pressButton('Subscribe to Pro');
  await screen.findByText('Your plan is active');
}

test('subscribing dismisses the payment error on Text', async () => {
  const { api } = await renderScreen('Text', {
    me,
    params: { text: 'Good morning' },
    routes: { 'POST /translations': refusal },
  });
  await pressButton('Translate');

  await subscribeFromOffer(api);

  await screen.findByRole('button', { name: 'Translate' });
  expect(screen.queryByText(ERROR_MESSAGE)).toBeNull();
});

test('subscribing dismisses the payment error on Document', async () => {
  const estimate = { body: createJob({ status: 'estimated', sessionId: null }) };
  const { api } = await renderScreen('Document', {
    me,
    routes: {
      'POST /files': estimate,
      [`GET ${JOB_PATH}`]: estimate,
      [`POST ${JOB_PATH}/start`]: refusal,
    },
  });
  await pressButton('Choose a file');
  await pressButton('Translate');

  await subscribeFromOffer(api);

  await screen.findByRole('button', { name: 'Translate' });
  expect(screen.queryByText(ERROR_MESSAGE)).toBeNull();
});
