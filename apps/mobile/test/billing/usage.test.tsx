import { screen } from '@testing-library/react-native';

import { createErrorResponse } from '../../dev/fakeApi/server';
import { pressButton } from '../support/interactions';
import { renderScreen } from '../support/render';

test('one retry loads both the chart and the ledger', async () => {
  const failure = createErrorResponse(500, 'internal_error');
  const { api } = await renderScreen('Usage', {
    routes: { 'GET /tokens/usage': failure, 'GET /tokens/ledger': failure },
  });
  await screen.findByRole('button', { name: 'Try again' });
  api.setRoute('GET /tokens/usage', { body: { days: 30, modes: [] } });
  api.setRoute('GET /tokens/ledger', { body: { items: [], nextCursor: null } });

  await pressButton('Try again');

  expect(await screen.findByText('No activity yet')).toBeVisible();
});
