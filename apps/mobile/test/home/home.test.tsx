import { screen } from '@testing-library/react-native';

import { createMe } from '../../dev/fakeApi/defaults';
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

test('only the three newest sessions are listed', async () => {
  await renderApp({
    routes: createSessionRoutes([4, 3, 2, 1].map(number => createSession(number))),
  });

  expect(await screen.findAllByText('Good morning')).toHaveLength(3);
});
