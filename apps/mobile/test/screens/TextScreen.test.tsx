import { screen, userEvent, waitFor } from '@testing-library/react-native';

import { languages } from '../../dev/fakeApi/languages';
import { createErrorResponse, type FakeResponse } from '../../dev/fakeApi/server';
import type { TranslationView } from '../../src/protocol/types.gen';
import { startTestApi } from '../support/api';
import { pressButton } from '../support/interactions';
import { renderScreen, type RenderOptions } from '../support/render';

const TATOEBA_ROUTE = 'GET /en/api_v0/search';

const translation: TranslationView = {
  translatedText: 'buenos días',
  sourceLang: 'en',
  targetLang: 'es',
  sessionId: '00000000-0000-4000-8000-000000000002',
  tokensUsed: 1,
  engine: 'apertium',
  valuesPreserved: true,
  romanization: null,
};

interface TextOptions extends RenderOptions {
  text?: string;
  tatoebaResponse?: FakeResponse;
}

async function openText({ text = 'good morning', tatoebaResponse, ...options }: TextOptions = {}) {
  const tatoeba = await startTestApi({
    [TATOEBA_ROUTE]: tatoebaResponse ?? { body: { results: [] } },
  });
  const environment = await renderScreen('Text', {
    ...options,
    params: { text },
    routes: { 'POST /translations': { body: translation }, ...options.routes },
    services: { tatoebaUrl: tatoeba.url },
  });
  return { ...environment, tatoeba, input: await screen.findByLabelText('Text to translate') };
}

async function translateText() {
  await pressButton('Translate');
  await screen.findByText('buenos días');
}

test('the estimated cost counts an emoji as one character', async () => {
  await openText({ text: '😆'.repeat(101) });
  expect(screen.getByText('2 tokens')).toBeOnTheScreen();
});

test('Paste fills the input from the clipboard', async () => {
  const { services, input } = await openText({ text: '' });
  await services.clipboard.setText('hello');
  await pressButton('Paste');
  expect(input).toHaveDisplayValue('hello');
});

test('Copy puts the translation on the clipboard', async () => {
  const { services } = await openText();
  await translateText();
  await pressButton('Copy');
  expect(await services.clipboard.getText()).toBe('buenos días');
});

test('Share hands the translation to the share sheet', async () => {
  const { services } = await openText();
  await translateText();
  await pressButton('Share');
  expect(services.sharing.shareText).toHaveBeenCalledWith('buenos días');
});

test('an edit hides the translation of the earlier text', async () => {
  const { input } = await openText();
  await translateText();
  await userEvent.paste(input, 'good night');
  expect(screen.queryByText('buenos días')).toBeNull();
});

test('a swap makes the translation the text to translate', async () => {
  const { input } = await openText();
  await translateText();
  await pressButton('Swap languages');
  expect(input).toHaveDisplayValue('buenos días');
});

test('text over the limit is kept and cannot be submitted', async () => {
  const { input } = await openText({ text: 'a'.repeat(5002) });
  expect(screen.getByRole('alert')).toHaveTextContent(/2 characters too long/);
  expect(screen.getByRole('button', { name: 'Translate' })).toBeDisabled();
  expect(input).toHaveDisplayValue('a'.repeat(5002));
});

test('a failed translation shows the cause and keeps the text', async () => {
  const routes = { 'POST /translations': createErrorResponse(503, 'translation_failed') };
  const { input } = await openText({ routes });
  await pressButton('Translate');
  expect(await screen.findByRole('alert')).toHaveTextContent(/you weren’t charged/);
  expect(input).toHaveDisplayValue('good morning');
});

test('undoing an edit restores the translation without a second request', async () => {
  const { api, input } = await openText();
  await translateText();
  await userEvent.paste(input, 'good night');
  await userEvent.paste(input, 'good morning');
  expect(screen.getByText('buenos días')).toBeOnTheScreen();
  expect(api.getRequests('POST /translations')).toHaveLength(1);
});

test('a clinician learns before typing that the languages are not approved', async () => {
  const items = languages.map(language => ({
    ...language,
    textSource: false,
    textTarget: false,
    awaitingApproval: true,
  }));
  await openText({ text: '', routes: { 'GET /languages': { body: { items } } } });
  expect(await screen.findByRole('alert')).toHaveTextContent(/aren’t approved/);
});

test('leaving with untranslated text asks first', async () => {
  const { input } = await openText();
  await pressButton('Back');
  await pressButton('Keep editing');
  expect(input).toBeOnTheScreen();
});

test('a refusal by Tatoeba hides the examples and keeps the translation', async () => {
  const { tatoeba } = await openText({ tatoebaResponse: { status: 500 } });
  await translateText();
  await waitFor(() => expect(tatoeba.getRequests(TATOEBA_ROUTE)).toHaveLength(1));
  expect(screen.queryByText('Examples')).toBeNull();
  expect(screen.getByText('buenos días')).toBeOnTheScreen();
});

test('Tatoeba never receives the access token', async () => {
  const { tatoeba } = await openText();
  await translateText();
  await waitFor(() => expect(tatoeba.getRequests(TATOEBA_ROUTE)).toHaveLength(1));
  expect(tatoeba.getRequests(TATOEBA_ROUTE)[0]?.headers.authorization).toBeUndefined();
});

test('Tatoeba is not called for a healthcare account', async () => {
  const { api, tatoeba } = await openText({ me: { accountType: 'healthcare' } });
  await translateText();
  // A later round trip shows that an earlier lookup would have arrived.
  await pressButton('Add to phrasebook');
  const starRoute = `PUT /phrasebook/${translation.sessionId}/0`;
  await waitFor(() => expect(api.getRequests(starRoute)).toHaveLength(1));
  expect(tatoeba.getRequests(TATOEBA_ROUTE)).toEqual([]);
});
