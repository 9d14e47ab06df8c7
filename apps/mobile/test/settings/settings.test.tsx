import { fireEvent, screen } from '@testing-library/react-native';

import { createMe } from '../../dev/fakeApi/defaults';
import { createErrorResponse } from '../../dev/fakeApi/server';
import { pressButton } from '../support/interactions';
import { renderApp, renderScreen } from '../support/render';

test('an account without a plan reaches export and deletion', async () => {
  await renderApp({ me: { subscription: null } });

  await pressButton('Settings');

  expect(await screen.findByRole('button', { name: 'Export my data' })).toBeEnabled();
  expect(screen.getByRole('button', { name: 'Delete account' })).toBeEnabled();
});

test('the balance is shown by type', async () => {
  const balances = { trial: 0, monthly: 1_200, pack: 2_000 };
  await renderScreen('Settings', { me: { subscription: { balances, tokenBalance: 3_200 } } });

  expect(await screen.findByText('1,200')).toBeOnTheScreen();
  expect(screen.getByText('2,000')).toBeOnTheScreen();
});

test('a member of an organization is not sold a pack', async () => {
  await renderApp({ me: { usesOrgTokens: true } });

  await pressButton(/^Balance/);

  await screen.findByText(/Ask its owner/);
  expect(screen.queryByRole('button', { name: /^Buy/ })).toBeNull();
});

test('a saved name is shown at once', async () => {
  await renderScreen('Settings', {
    routes: { 'PATCH /me': { body: createMe({ displayName: 'Ana Ruiz' }) } },
  });
  await pressButton(/^Edit profile/);
  await fireEvent.changeText(await screen.findByLabelText('Name'), 'Ana Ruiz');

  await pressButton('Save');

  expect(await screen.findByText('Ana Ruiz')).toBeOnTheScreen();
});

test('a failed save keeps the typed name', async () => {
  await renderScreen('Settings', {
    routes: { 'PATCH /me': createErrorResponse(503, 'unavailable') },
  });
  await pressButton(/^Edit profile/);
  await fireEvent.changeText(await screen.findByLabelText('Name'), 'Ana Ruiz');

  await pressButton('Save');

  await screen.findByText(/Tolka is unavailable/);
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Ana Ruiz');
});

test('the storage quota follows a purchase', async () => {
  const { api } = await renderScreen('Settings', {
    me: { subscription: { storageQuotaMb: 10_000 } },
  });
  await pressButton('Add tokens');
  api.setRoute('GET /me', { body: createMe({ subscription: { storageQuotaMb: 15_000 } }) });

  await pressButton(/^Buy for/);

  expect(await screen.findByText(/of 15 GB used/)).toBeOnTheScreen();
});

test('storage shows its quota when its use cannot be loaded', async () => {
  await renderScreen('Settings', {
    me: { subscription: { storageQuotaMb: 10_000 } },
    routes: { 'GET /storage': createErrorResponse(503, 'unavailable') },
  });

  expect(await screen.findByText('10 GB · Usage unavailable')).toBeOnTheScreen();
});
