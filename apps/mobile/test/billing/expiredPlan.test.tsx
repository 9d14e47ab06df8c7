import { screen } from '@testing-library/react-native';

import { pressButton } from '../support/interactions';
import { renderApp } from '../support/render';
import { createSession, createSessionRoutes } from '../support/sessions';

async function renderExpiredPlan() {
  await renderApp({
    me: { subscription: { plan: 'personal', status: 'expired', tokenBalance: 0 } },
    routes: createSessionRoutes([createSession(1)]),
  });
  await screen.findByRole('heading', { name: 'Choose a plan' });
}

test('the app opens on the Plan picker, with the expired plan selected', async () => {
  await renderExpiredPlan();

  expect(await screen.findByRole('button', { name: 'Subscribe to Personal' })).toBeEnabled();
});

test('the Plan picker leads to History', async () => {
  await renderExpiredPlan();

  await pressButton('Open History');

  expect(await screen.findByRole('heading', { name: 'History' })).toBeVisible();
});

test('leaving the Plan picker does not open it again', async () => {
  await renderExpiredPlan();

  await pressButton('Back');
  await pressButton('Settings');

  expect(await screen.findByRole('button', { name: 'Export my data' })).toBeEnabled();
});

test('the balance on Home opens the Plan picker', async () => {
  await renderExpiredPlan();
  await pressButton('Back');

  await pressButton('Balance: 0 tokens');

  expect(await screen.findByRole('button', { name: 'Subscribe to Personal' })).toBeEnabled();
});
