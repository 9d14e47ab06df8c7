import { screen } from '@testing-library/react-native';

import { createErrorResponse } from '../../dev/fakeApi/server';
import type { RouteHandler } from '../../dev/fakeApi/server';
import type { ExportView } from '../../src/protocol/types.gen';
import { pressButton } from '../support/interactions';
import { renderScreen } from '../support/render';

const readyExport: ExportView = {
  id: '7c0f6f0e-1c1f-4c56-9d57-0d6f1b1f7a04',
  status: 'ready',
  partCount: 1,
  sizeBytes: 2_048,
  createdAt: '2027-01-10T09:00:00Z',
  expiresAt: '2027-01-17T09:00:00Z',
};

function renderExport(overrides: Partial<ExportView>, routes: Record<string, RouteHandler> = {}) {
  return renderScreen('Export', {
    routes: { 'GET /export': { body: { export: { ...readyExport, ...overrides } } }, ...routes },
  });
}

test('an export in two parts has a button for each', async () => {
  await renderExport({ partCount: 2 });

  expect(await screen.findAllByRole('button', { name: /^Save part \d of 2/ })).toHaveLength(2);
});

test.each(['failed', 'expired'] as const)('a %s export can be prepared again', async status => {
  await renderExport(
    { status },
    { 'POST /export': { status: 202, body: { ...readyExport, status: 'queued' } } }
  );

  await pressButton('Prepare a new export');

  expect(await screen.findByText('Preparing your export')).toBeOnTheScreen();
});

test('a refused request keeps the ready export', async () => {
  await renderExport({}, { 'POST /export': createErrorResponse(429, 'rate_limited') });

  await pressButton('Prepare a new export');

  await screen.findByText(/Too many tries/);
  expect(screen.getByRole('button', { name: 'Save export' })).toBeEnabled();
});
