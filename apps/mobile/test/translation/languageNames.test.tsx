import { screen, userEvent } from '@testing-library/react-native';

import { createI18n } from '../../src/i18n';
import { LanguagePairBar } from '../../src/translation/LanguagePairBar';
import { renderComponent } from '../support/render';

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
