import { screen, userEvent } from '@testing-library/react-native';

import { LanguagePairBar } from '../../src/translation/LanguagePairBar';
import { pressButton } from '../support/interactions';
import { renderComponent } from '../support/render';

function expectPair(source: string, target: string) {
  expect(screen.getByRole('button', { name: `Translate from: ${source}` })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: `Translate to: ${target}` })).toBeOnTheScreen();
}

beforeEach(() => renderComponent(<LanguagePairBar />));

test('search finds a language by its unaccented native name', async () => {
  await pressButton('Translate to: Spanish');
  await userEvent.paste(screen.getByLabelText('Search languages'), 'francais');

  expect(screen.queryByRole('button', { name: /^Arabic/ })).toBeNull();
  await pressButton(/^French, Français/);
  expectPair('English', 'French');
});

test('choosing the source language as the target swaps the pair', async () => {
  await pressButton('Translate to: Spanish');
  await pressButton(/^English/);
  expectPair('Spanish', 'English');
});

test('a swap replaces Detect with the last language used', async () => {
  await pressButton('Translate from: English');
  await pressButton(/^Detect language/);
  await pressButton('Swap languages');
  expectPair('Spanish', 'English');
});

test('a chosen language is listed under Recent too', async () => {
  await pressButton('Translate to: Spanish');
  await pressButton(/^French/);
  await pressButton('Translate to: French');

  expect(await screen.findByText('Recent')).toBeOnTheScreen();
  expect(screen.getAllByRole('button', { name: /^French/ })).toHaveLength(2);
});

test('a language is announced with its labels and capabilities', async () => {
  await pressButton('Translate to: Spanish');
  const name = 'Galician, Galego, Experimental, Read aloud, Camera';
  expect(await screen.findByRole('button', { name })).toBeOnTheScreen();
});
