import { act, fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';

import { createErrorResponse } from '../../dev/fakeApi/server';
import { renderScreen } from '../support/render';
import { createFakeNetwork } from '../support/services';
import { createSegment, createSession, createSessionRoutes } from '../support/sessions';

const greeting = createSession(1);
const meeting = createSession(2, {
  mode: 'stream',
  segments: [
    createSegment({ sourceText: 'Thanks for coming', translatedText: 'Gracias por venir' }),
    createSegment({ index: 1, sourceText: 'The shipment', translatedText: 'El envío' }),
  ],
});

async function openOfflineHistory() {
  const network = createFakeNetwork();
  const routes = createSessionRoutes([meeting, greeting]);
  const { api, services } = await renderScreen('History', { routes, services: { network } });
  await screen.findByRole('button', { name: /Good morning/ });
  await waitFor(async () =>
    expect((await services.keyValueStorage.getAllKeys()).join()).toContain(greeting.id)
  );
  Object.keys(routes).forEach(route => api.setRoute(route, { failure: 'reset' }));
  await act(() => network.setConnected(false));
}

function queryRow(name: RegExp) {
  return screen.queryByRole('button', { name });
}

test('a failed list loads after Try again', async () => {
  const routes = { 'GET /sessions': createErrorResponse(500, 'internal_error') };
  const { api } = await renderScreen('History', { routes });
  const retryButton = await screen.findByRole('button', { name: 'Try again' });

  api.setRoute('GET /sessions', { body: { items: [greeting], nextCursor: null } });
  await userEvent.press(retryButton);

  expect(await screen.findByRole('button', { name: /Good morning/ })).toBeOnTheScreen();
});

test('a failed next page loads after Try again', async () => {
  const routes = { 'GET /sessions': { body: { items: [meeting], nextCursor: 'older' } } };
  const { api } = await renderScreen('History', { routes });
  await screen.findByRole('button', { name: /Thanks for coming/ });
  api.setRoute('GET /sessions', createErrorResponse(500, 'internal_error'));
  await fireEvent(screen.getByRole('button', { name: /Thanks for coming/ }), 'endReached');
  await screen.findByText('Older items didn’t load.');

  api.setRoute('GET /sessions', { body: { items: [greeting], nextCursor: null } });
  await userEvent.press(screen.getByRole('button', { name: 'Try again' }));

  expect(await screen.findByRole('button', { name: /Good morning/ })).toBeOnTheScreen();
});

test('a search sends the text in the body, with the mode filter', async () => {
  const { api } = await renderScreen('History');
  await userEvent.press(await screen.findByRole('button', { name: 'Voice' }));
  await userEvent.paste(screen.getByLabelText('Search history'), ' farmacia ');

  await waitFor(() => expect(api.getRequests('POST /sessions/search')).toHaveLength(1));
  const [request] = api.getRequests('POST /sessions/search');
  expect([request?.body, request?.query]).toEqual([{ query: 'farmacia', mode: 'voice' }, {}]);
});

test('offline search reads the whole transcript of a session that was never opened', async () => {
  await openOfflineHistory();
  await userEvent.paste(screen.getByLabelText('Search history'), 'ENVIO');

  await waitFor(() => expect(queryRow(/Good morning/)).toBeNull());
  expect(queryRow(/Thanks for coming/)).toBeOnTheScreen();
});

test('the mode filter works offline', async () => {
  await openOfflineHistory();
  await userEvent.press(screen.getByRole('button', { name: 'Text' }));

  await waitFor(() => expect(queryRow(/Thanks for coming/)).toBeNull());
  expect(queryRow(/Good morning/)).toBeOnTheScreen();
});
