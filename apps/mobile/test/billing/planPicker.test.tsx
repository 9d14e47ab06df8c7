import { fireEvent, screen } from '@testing-library/react-native';

import { catalog, createSubscription } from '../../dev/fakeApi/defaults';
import { createErrorResponse } from '../../dev/fakeApi/server';
import { FakeBilling } from '../../dev/FakeBilling';
import { pressButton } from '../support/interactions';
import { renderApp, renderScreen } from '../support/render';
import { createSession, createSessionRoutes } from '../support/sessions';

const withoutPlan = { subscription: null };

test('the trial starts with the selected plan', async () => {
  const { api } = await renderApp({
    me: withoutPlan,
    routes: { 'POST /subscriptions/trial': { body: createSubscription({ plan: 'trial' }) } },
  });
  await fireEvent.press(await screen.findByRole('radio', { name: /^Personal/ }));

  await pressButton('Start free trial');

  await screen.findByText('Your free trial has started');
  expect(api.getRequests('POST /subscriptions/trial')).toMatchObject([
    { body: { intendedPlan: 'personal' } },
  ]);
});

test('an account that has had its trial is offered a subscription', async () => {
  await renderApp({
    me: withoutPlan,
    routes: { 'GET /billing/catalog': { body: { ...catalog, isTrialAvailable: false } } },
  });

  expect(await screen.findByRole('button', { name: 'Subscribe to Pro' })).toBeEnabled();
});

test('the current plan cannot be bought again', async () => {
  await renderScreen('PlanPicker');

  expect(await screen.findByRole('button', { name: 'You’re on Pro' })).toBeDisabled();
});

test('an Enterprise account is not offered a downgrade by default', async () => {
  await renderScreen('PlanPicker', {
    me: { subscription: createSubscription({ plan: 'enterprise' }) },
  });

  expect(await screen.findByRole('button', { name: 'You’re on Enterprise' })).toBeDisabled();
});

test('subscribing buys the selected plan', async () => {
  const billing = new FakeBilling();
  await renderScreen('PlanPicker', { services: { billing } });
  await fireEvent.press(await screen.findByRole('radio', { name: /^Enterprise/ }));

  await pressButton('Subscribe to Enterprise');

  await screen.findByText('Your plan is active');
  expect(billing.purchasedProductIds).toEqual(['plan.enterprise']);
});

test('a downgrade says when it starts', async () => {
  await renderScreen('PlanPicker', { services: { billing: new FakeBilling('scheduled') } });
  await fireEvent.press(await screen.findByRole('radio', { name: /^Personal/ }));

  await pressButton('Subscribe to Personal');

  expect(await screen.findByText('Your new plan starts at your next renewal')).toBeOnTheScreen();
});

test('a restore that finds nothing says so', async () => {
  await renderApp({ me: withoutPlan });

  await pressButton('Restore purchases');

  expect(await screen.findByText(/No purchases found/)).toBeVisible();
});

test('plans that failed to load can be retried', async () => {
  const { api } = await renderApp({
    me: withoutPlan,
    routes: { 'GET /billing/catalog': createErrorResponse(500, 'internal_error') },
  });
  await screen.findByRole('button', { name: 'Try again' });
  api.setRoute('GET /billing/catalog', { body: catalog });

  await pressButton('Try again');

  expect(await screen.findAllByRole('radio')).toHaveLength(3);
});

test('the plan that was chosen with the trial is selected', async () => {
  await renderScreen('PlanPicker', {
    me: { subscription: { plan: 'trial', status: 'trialing', intendedPlan: 'personal' } },
  });

  expect(await screen.findByRole('button', { name: 'Subscribe to Personal' })).toBeEnabled();
});

test('an account without a subscription reaches its History', async () => {
  await renderApp({ me: withoutPlan, routes: createSessionRoutes([createSession(1)]) });

  await pressButton('Open History');

  expect(await screen.findByText('Good morning')).toBeVisible();
});
