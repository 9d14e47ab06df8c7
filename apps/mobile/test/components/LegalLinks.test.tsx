import { screen } from '@testing-library/react-native';

import { LegalLinks } from '../../src/components/LegalLinks';
import { pressButton } from '../support/interactions';
import { renderComponent, renderScreen } from '../support/render';

test('the Plan picker opens the terms of use', async () => {
  const { services } = await renderScreen('PlanPicker');

  await pressButton('Terms of use');

  expect(services.links.openUrl).toHaveBeenCalledWith('https://tolka.test/terms');
});

test('Settings opens the privacy policy', async () => {
  const { services } = await renderScreen('Settings');

  await pressButton('Privacy policy');

  expect(services.links.openUrl).toHaveBeenCalledWith('https://tolka.test/privacy');
});

test('a page without an address has no link', async () => {
  const legalUrls = { termsOfUse: '', privacyPolicy: 'https://tolka.test/privacy' };

  await renderComponent(<LegalLinks />, { services: { legalUrls } });

  await screen.findByRole('button', { name: 'Privacy policy' });
  expect(screen.queryByRole('button', { name: 'Terms of use' })).toBeNull();
});
