import { screen, userEvent } from '@testing-library/react-native';

import { createErrorResponse } from '../../dev/fakeApi/server';
import type { GlossaryEntryView } from '../../src/protocol/types.gen';
import { pressButton } from '../support/interactions';
import { renderScreen } from '../support/render';

const entry: GlossaryEntryView = {
  id: '00000000-0000-4000-8000-0000000000a1',
  sourceLang: 'en',
  targetLang: 'es',
  term: 'chest pain',
  translation: 'dolor torácico',
};
const ENTRY_PATH = `/glossary/${entry.id}`;

function renderGlossary(items: GlossaryEntryView[]) {
  return renderScreen('Glossary', { routes: { 'GET /glossary': { body: { items } } } });
}

async function fillNewEntry() {
  await pressButton('Add a term');
  await userEvent.paste(await screen.findByLabelText('Term in English'), entry.term);
  await userEvent.paste(screen.getByLabelText('Translation in Spanish'), entry.translation);
}

test('an added term appears in the list', async () => {
  const { api } = await renderGlossary([]);
  await screen.findByText('No terms yet');
  api.setRoute('POST /glossary', { status: 201, body: entry });
  api.setRoute('GET /glossary', { body: { items: [entry] } });

  await fillNewEntry();
  await pressButton('Save');

  expect(await screen.findByText('dolor torácico')).toBeVisible();
  expect(api.getRequests('POST /glossary')[0]?.body).toEqual({ ...entry, id: undefined });
});

test('empty fields are named beside the form', async () => {
  await renderGlossary([]);

  await pressButton('Add a term');
  await pressButton('Save');

  expect(screen.getByText('Enter the word or phrase.')).toBeVisible();
  expect(screen.getByText('Enter how it should be translated.')).toBeVisible();
});

test('a refused term keeps what was typed', async () => {
  const { api } = await renderGlossary([]);
  api.setRoute('POST /glossary', createErrorResponse(409, 'duplicate_term'));

  await fillNewEntry();
  await pressButton('Save');

  await screen.findByText(/already in your glossary/);
  expect(screen.getByLabelText('Term in English')).toHaveDisplayValue('chest pain');
});

test('closing the form keeps the draft', async () => {
  await renderGlossary([]);

  await fillNewEntry();
  await pressButton('Close');
  await pressButton('Add a term');

  expect(screen.getByLabelText('Term in English')).toHaveDisplayValue('chest pain');
});

test('editing a term updates its entry', async () => {
  const { api } = await renderGlossary([entry]);
  api.setRoute(`PUT ${ENTRY_PATH}`, { body: entry });

  await userEvent.press(await screen.findByText('dolor torácico'));
  await userEvent.paste(screen.getByLabelText('Translation in Spanish'), 'angina');
  await pressButton('Save');

  await screen.findByText('Term saved');
  expect(api.getRequests(`PUT ${ENTRY_PATH}`)[0]?.body).toMatchObject({ translation: 'angina' });
});

test('a term is deleted after confirmation', async () => {
  const { api } = await renderGlossary([entry]);
  api.setRoute(`DELETE ${ENTRY_PATH}`, { status: 204 });

  await pressButton('Delete chest pain');
  api.setRoute('GET /glossary', { body: { items: [] } });
  await pressButton('Delete');

  expect(await screen.findByText('No terms yet')).toBeVisible();
});
