import { fireEvent, screen } from '@testing-library/react-native';

import type { MeOverrides } from '../../dev/fakeApi/defaults';
import { createErrorResponse } from '../../dev/fakeApi/server';
import { FakeBilling } from '../../dev/FakeBilling';
import { estimateTokens } from '../../src/protocol/sdk.gen';
import { renderScreen } from '../support/render';

async function openPackOffer(
  billing = new FakeBilling(),
  me: MeOverrides = { subscription: { tokenBalance: 3 } }
) {
  const { api } = await renderScreen('PlanPicker', {
    me,
    services: { billing },
    routes: { 'POST /tokens/estimate': createErrorResponse(402, 'insufficient_tokens') },
  });
  await screen.findByRole('heading', { name: 'Choose a plan' });
  const outcome = estimateTokens({ body: { characterCount: 1000 } }).then(
    response => response.data,
    error => error
  );
  await screen.findByRole('button', { name: 'See plans' });
  return { api, outcome };
}

async function buyPack() {
  await fireEvent.press(await screen.findByRole('button', { name: 'Buy for $2.99' }));
}

test('a 402 opens the offer with the balance', async () => {
  await openPackOffer();

  expect(screen.getByText(/You have 3 tokens left/)).toBeVisible();
});

test('buying a pack repeats the refused request', async () => {
  const { api, outcome } = await openPackOffer();
  api.setRoute('POST /tokens/estimate', { body: { tokens: 10, tokenBalance: 2003 } });

  await buyPack();

  await screen.findByText('Tokens added');
  expect(await outcome).toEqual({ tokens: 10, tokenBalance: 2003 });
});

test('closing the offer rejects the refused request', async () => {
  const { outcome } = await openPackOffer();

  await fireEvent.press(screen.getByRole('button', { name: 'Close' }));

  expect(await outcome).toMatchObject({ code: 'insufficient_tokens' });
});

test.each([
  ['failure', /didn’t go through/],
  ['pending', /waiting for approval/],
] as const)('a %s purchase is explained in the open offer', async (outcome, expectedMessage) => {
  await openPackOffer(new FakeBilling(outcome));

  await buyPack();

  expect(await screen.findByText(expectedMessage)).toBeVisible();
});

test('an expired plan is offered plans instead of packs', async () => {
  await openPackOffer(new FakeBilling(), { subscription: { status: 'expired' } });

  expect(screen.getByRole('heading', { name: 'Choose a plan to continue' })).toBeVisible();
});
