import { randomUUID } from 'node:crypto';

import { API_URL } from '../environment';
import { expect, test } from '../fixtures';
import { createTextSessions, openHistory } from '../support/history';
import { captureScreen } from './capture';

const TURNS = [
  ['Thanks for coming.', 'Gracias por venir.'],
  ['The first shipment leaves Valencia on Monday.', 'El primer envío sale de Valencia el lunes.'],
  ['Good. Let’s confirm the delivery dates.', 'Bien. Confirmemos las fechas de entrega.'],
];

const meeting = {
  id: randomUUID(),
  mode: 'stream',
  sourceLang: 'en',
  targetLang: 'es',
  status: 'done',
  tokensUsed: 3,
  phi: false,
  engine: null,
  title: 'Thanks for coming.',
  preview: 'Gracias por venir.',
  segmentCount: TURNS.length,
  durationMs: 17_000,
  createdAt: new Date().toISOString(),
  speakerNames: {},
  segments: TURNS.map(([sourceText, translatedText], index) => ({
    index,
    speakerLabel: String((index % 2) + 1),
    sourceLang: 'en',
    targetLang: 'es',
    sourceText,
    translatedText,
    startMs: index * 6000,
    endMs: index * 6000 + 5000,
  })),
};

const analytics = {
  sentiment: 'positive',
  keyPhrases: ['delivery dates', 'first shipment'],
  entities: [
    { text: 'Valencia', type: 'place' },
    { text: 'Monday', type: 'date' },
  ],
};

test('history and phrasebook', async ({ page, signIn }) => {
  const account = await signIn({ plan: 'personal' });
  await openHistory(page);
  await expect(page.getByRole('heading', { name: 'Nothing here yet' })).toBeVisible();
  await captureScreen(page, 'history-empty');

  await createTextSessions(account, ['good morning', 'The bill, please', 'Where is the pharmacy?']);
  await page.reload();
  await openHistory(page);
  await expect(page.getByRole('heading', { name: 'Today' })).toBeVisible();
  await captureScreen(page, 'history');

  await page.getByRole('button', { name: 'Where is the pharmacy?' }).click();
  await page.getByRole('button', { name: 'Add to phrasebook' }).click();
  await expect(page.getByText('Added to phrasebook')).toBeVisible();
  await captureScreen(page, 'session-upgrade');

  await page.getByRole('button', { name: 'Back' }).click();
  await page.context().setOffline(true);
  await expect(page.getByRole('status')).toBeHidden();
  await captureScreen(page, 'history-offline');

  await page.getByRole('button', { name: 'Phrasebook', exact: true }).click();
  await captureScreen(page, 'phrasebook');
});

test('session with two speakers', async ({ page, signIn }) => {
  const responses = {
    '/sessions?*': { items: [meeting], nextCursor: null },
    [`/sessions/${meeting.id}`]: meeting,
    [`/sessions/${meeting.id}/analytics`]: { status: 'ready', analytics },
  };
  for (const [path, json] of Object.entries(responses)) {
    await page.route(API_URL + path, route => route.fulfill({ json }));
  }
  await signIn();
  await page.getByRole('button', { name: meeting.title }).click();
  await expect(page.getByText('Positive')).toBeVisible();
  await captureScreen(page, 'session-detail');

  await page.getByRole('button', { name: 'Share transcript' }).click();
  await captureScreen(page, 'session-share');
  await page.getByRole('button', { name: 'Close' }).click();

  await page.getByRole('button', { name: 'Rename Speaker 1' }).click();
  await captureScreen(page, 'session-rename-speaker');
  await page.getByRole('button', { name: 'Close' }).click();

  await page.getByRole('button', { name: 'Delete' }).click();
  await captureScreen(page, 'session-delete');
});
