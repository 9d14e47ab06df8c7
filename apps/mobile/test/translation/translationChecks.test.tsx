import { screen } from '@testing-library/react-native';

import { createErrorResponse, type RouteHandler } from '../../dev/fakeApi/server';
import type { TranslationView } from '../../src/protocol/types.gen';
import { pressButton } from '../support/interactions';
import { renderScreen } from '../support/render';

const translation: TranslationView = {
  translatedText: 'Tome 5 mg',
  sourceLang: 'en',
  targetLang: 'es',
  sessionId: '00000000-0000-4000-8000-0000000000b1',
  tokensUsed: 1,
  engine: 'firefox',
  valuesPreserved: true,
  romanization: null,
};
const uncertainResponse = {
  status: 409,
  body: { code: 'language_uncertain', message: '', candidates: ['en', 'fr'] },
};

async function submitText(response: RouteHandler) {
  const { api } = await renderScreen('Text', {
    params: { text: 'Take 5 mg' },
    routes: { 'POST /translations': response },
  });
  await pressButton('Translate');
  return api;
}

test('differing values are marked', async () => {
  await submitText({ body: { ...translation, valuesPreserved: false } });

  expect(await screen.findByText(/^The numbers don’t match/)).toBeVisible();
});

test('the romanization is shown under the translation', async () => {
  await submitText({ body: { ...translation, translatedText: 'Привет', romanization: 'Privet' } });

  expect(await screen.findByText('Privet')).toBeVisible();
});

test('a result in an experimental language says so', async () => {
  await submitText({ body: { ...translation, targetLang: 'gl' } });

  expect(await screen.findByText(/^Galician is experimental/)).toBeVisible();
});

test('Check translation shows the back-translation', async () => {
  const api = await submitText({ body: translation });
  api.setRoute('POST /translations/back', { body: { text: 'Drink 5 mg', language: 'en' } });

  await pressButton('Check translation');

  expect(await screen.findByText('Drink 5 mg')).toBeVisible();
});

test('a failed check can be tried again', async () => {
  const api = await submitText({ body: translation });
  api.setRoute('POST /translations/back', createErrorResponse(503, 'translation_failed'));

  await pressButton('Check translation');

  await screen.findByText(/The translation didn’t work/);
  expect(screen.getByRole('button', { name: 'Check translation' })).toBeEnabled();
});

test('the answer to an unsure detection becomes the source language', async () => {
  const api = await submitText(uncertainResponse);
  await screen.findByText('Which language is this?');
  api.setRoute('POST /translations', { body: translation });

  await pressButton(/^French/);

  await screen.findByText('Tome 5 mg');
  expect(api.getRequests('POST /translations')[1]?.body).toMatchObject({ sourceLang: 'fr' });
});

test('closing the language question keeps the text', async () => {
  await submitText(uncertainResponse);

  await pressButton('Close');

  expect(screen.getByLabelText('Text to translate')).toHaveDisplayValue('Take 5 mg');
});
