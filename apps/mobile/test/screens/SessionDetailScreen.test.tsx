import { act, screen, userEvent } from '@testing-library/react-native';

import { createErrorResponse } from '../../dev/fakeApi/server';
import { pressButton } from '../support/interactions';
import { renderScreen, type RenderOptions } from '../support/render';
import { createFakeNetwork } from '../support/services';
import { createSegment, createSession, createSessionRoutes } from '../support/sessions';

const session = createSession(1, {
  mode: 'stream',
  segments: [createSegment({ speakerLabel: '1', endMs: 2000, valuesPreserved: false })],
});
const PATH = `/sessions/${session.id}`;

function openSession(routes: RenderOptions['routes'] = {}, options: RenderOptions = {}) {
  return renderScreen('SessionDetail', {
    ...options,
    params: { sessionId: session.id },
    routes: {
      ...createSessionRoutes([session]),
      [`GET ${PATH}/analytics`]: { body: { status: 'pending' } },
      ...routes,
    },
  });
}

test('pending insights appear once the worker has finished', async () => {
  const { api } = await openSession();
  await screen.findByText('Finding the key points…');

  const analytics = { sentiment: 'neutral', keyPhrases: ['delivery dates'], entities: [] };
  api.setRoute(`GET ${PATH}/analytics`, { body: { status: 'ready', analytics } });

  expect(await screen.findByText('delivery dates')).toBeOnTheScreen();
});

test('insights that were shown once open offline', async () => {
  const network = createFakeNetwork();
  const analytics = { sentiment: 'neutral', keyPhrases: ['delivery dates'], entities: [] };
  const { api } = await openSession(
    { [`GET ${PATH}/analytics`]: { body: { status: 'ready', analytics } } },
    { services: { network } }
  );
  await screen.findByText('delivery dates');
  await pressButton('Back');
  api.setRoute(`GET ${PATH}/analytics`, { failure: 'reset' });
  await act(() => network.setConnected(false));

  await pressButton(/Good morning/);

  expect(await screen.findByText('delivery dates')).toBeOnTheScreen();
});

test('a renamed speaker is named in the transcript', async () => {
  const renamed = { ...session, speakerNames: { 1: 'María' } };
  await openSession({ [`PUT ${PATH}/speakers`]: { body: renamed } });

  await pressButton('Rename Speaker 1');
  await userEvent.paste(screen.getByLabelText('Name'), 'María');
  await pressButton('Save');

  expect(await screen.findByText('María · 0:00')).toBeOnTheScreen();
});

test('the transcript is shared as a subtitle file', async () => {
  const { services } = await openSession();
  await pressButton('Share transcript');
  await pressButton(/^Subtitles \(SRT\)/);

  const [file] = jest.mocked(services.sharing.shareFile).mock.lastCall ?? [];
  expect(file?.name).toMatch(/\.srt$/);
  expect(new TextDecoder().decode(file?.bytes)).toContain('Speaker 1: Buenos días');
});

test('a translation whose values differ stays marked', async () => {
  await openSession();
  expect(await screen.findByRole('alert')).toHaveTextContent(/numbers don’t match/);
});

test('a failed deletion is reported and keeps the session open', async () => {
  await openSession({ [`DELETE ${PATH}`]: createErrorResponse(503, 'unavailable') });
  await pressButton('Delete');
  await userEvent.press(screen.getAllByRole('button', { name: 'Delete' }).at(-1)!);

  expect(await screen.findByRole('status')).toHaveTextContent(/unavailable/);
  expect(screen.getByText('Buenos días')).toBeOnTheScreen();
});

test('a session deleted on another device says so', async () => {
  await openSession({ [`GET ${PATH}`]: createErrorResponse(404, 'not_found') });
  expect(await screen.findByText('This was deleted')).toBeOnTheScreen();
});
