import { readFileSync } from 'node:fs';
import path from 'node:path';
import { screen, userEvent } from '@testing-library/react-native';

import { createI18n } from '../../src/i18n';
import { languageNames } from '../../src/i18n/en/languageNames';
import { LanguagePairBar } from '../../src/translation/LanguagePairBar';
import { renderComponent } from '../support/render';

const CATALOGUE_PATH = path.resolve(__dirname, '../../../server/src/tolka/engines/languages.toml');

test('the pair is named before the language list loads', async () => {
  await renderComponent(<LanguagePairBar />, { routes: { 'GET /languages': { failure: 'hang' } } });

  expect(await screen.findByRole('button', { name: 'Translate to: Spanish' })).toBeOnTheScreen();
});

test('the app names every language of the server’s catalogue', () => {
  const catalogue = readFileSync(CATALOGUE_PATH, 'utf8');
  const entries = [...catalogue.matchAll(/^\[([\w-]+)\]\nname = "(.+)"$/gm)];

  expect(languageNames).toEqual(Object.fromEntries(entries.map(([, code, name]) => [code, name])));
});

test('the Spanish interface names languages in Spanish', async () => {
  await renderComponent(<LanguagePairBar />, {
    services: { locale: { getLanguageTags: () => ['es-MX'] } },
  });
  await userEvent.press(await screen.findByRole('button', { name: /: Inglés$/ }));

  expect(await screen.findByRole('button', { name: /^Francés, Français/ })).toBeOnTheScreen();
});

test('a language name is lowercase inside a Spanish sentence', () => {
  expect(createI18n('es').t('rooms.typeIn', { language: 'Inglés' })).toBe('Escribe en inglés');
});
