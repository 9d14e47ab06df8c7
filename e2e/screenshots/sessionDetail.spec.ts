import { randomUUID } from 'node:crypto';
import type { Page } from '@playwright/test';

import { API_URL } from '../environment';
import { expect, test } from '../fixtures';
import { createTextSessions, openHistory } from '../support/history';
import { getButton, getVisibleText } from '../support/locators';
import { captureScreen } from './capture';
import { testDataStates } from './dataStates';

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

const DETAIL_URL = `${API_URL}/sessions/${meeting.id}`;

/** Serves the meeting, with `fields` replaced, as the account's only session. */
async function serveMeeting(page: Page, fields: object = {}): Promise<void> {
  const session = { ...meeting, ...fields };
  const responses = {
    [`${API_URL}/sessions?*`]: { items: [session], nextCursor: null },
    [DETAIL_URL]: session,
    [`${DETAIL_URL}/analytics`]: { status: 'ready', analytics },
  };
  for (const [url, json] of Object.entries(responses)) {
    await page.route(url, route => route.fulfill({ json }));
  }
}

async function openMeeting(page: Page): Promise<void> {
  await page.getByRole('button', { name: meeting.title }).click();
}

testDataStates('session', async ({ page, signIn, interceptRequests }) => {
  // The app does not prefetch a session of this cost, so it has no cached copy to show.
  await serveMeeting(page, { tokensUsed: 2000 });
  await signIn();
  await expect(page.getByRole('button', { name: meeting.title })).toBeVisible();
  await interceptRequests();
  await openMeeting(page);
});

testDataStates('session-assistant', async ({ page, signIn, interceptRequests }) => {
  await interceptRequests();
  // The latest route wins, so the meeting loads and the assistant's models do not.
  await serveMeeting(page);
  await signIn();
  await openMeeting(page);
  await getButton(page, 'Ask about this').click();
});

test('session with two speakers', async ({ page, signIn }) => {
  await serveMeeting(page);
  await signIn();
  await openMeeting(page);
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

test('cached session without a connection', async ({ page, signIn }) => {
  await serveMeeting(page);
  await signIn();
  await openMeeting(page);
  await expect(page.getByText('Positive')).toBeVisible();
  await page.route(`${API_URL}/**`, route => route.abort('internetdisconnected'));
  await page.context().setOffline(true);
  await expect(getVisibleText(page, /^You’re offline/)).toBeVisible();
  await captureScreen(page, 'session-offline');
});

test('text session on a plan without insights', async ({ page, signIn }) => {
  await createTextSessions(await signIn({ plan: 'personal' }), ['Where is the pharmacy?']);
  await openHistory(page);
  await page.getByRole('button', { name: 'Where is the pharmacy?' }).click();
  await expect(getButton(page, 'See plans')).toBeVisible();
  await captureScreen(page, 'session-upgrade');
});

test('pending insights', async ({ page, signIn }) => {
  await serveMeeting(page);
  await page.route(`${DETAIL_URL}/analytics`, route =>
    route.fulfill({ json: { status: 'pending' } })
  );
  await signIn();
  await openMeeting(page);
  await expect(page.getByText('Finding the key points…')).toBeVisible();
  await captureScreen(page, 'session-insights-loading');
});

test('failed insights', async ({ page, signIn }) => {
  await serveMeeting(page);
  await page.route(`${DETAIL_URL}/analytics`, route => route.fulfill({ status: 500 }));
  await signIn();
  await openMeeting(page);
  await expect(page.getByText('Insights didn’t load.')).toBeVisible();
  await captureScreen(page, 'session-insights-error');
});

test('session without text', async ({ page, signIn }) => {
  await serveMeeting(page, { status: 'failed', segments: [], segmentCount: 0, tokensUsed: 0 });
  await signIn();
  await openMeeting(page);
  await expect(page.getByText('No text was saved')).toBeVisible();
  await captureScreen(page, 'session-empty');
});

test('session with long names and right-to-left text', async ({ page, signIn }) => {
  const translatedText = 'تغادر الشحنة الأولى من Valencia يوم الاثنين في الساعة 8.';
  await serveMeeting(page, {
    targetLang: 'ar',
    speakerNames: { 1: 'María de los Ángeles Fernández-Villaverde y Santamaría', 2: 'أميرة حداد' },
    segments: meeting.segments.map(segment => ({ ...segment, targetLang: 'ar', translatedText })),
  });
  await page.route(`${DETAIL_URL}/analytics`, route => {
    const entities = [{ text: 'Northwind Regional Centre for Cardiology', type: 'organization' }];
    return route.fulfill({ json: { status: 'ready', analytics: { ...analytics, entities } } });
  });
  await signIn();
  await openMeeting(page);
  await expect(page.getByText('Positive')).toBeVisible();
  await captureScreen(page, 'session-long-names');
});
