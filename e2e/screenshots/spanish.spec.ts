import { expect, test } from '../fixtures';
import { getButton } from '../support/locators';
import { captureScreen } from './capture';

// Spanish strings are the longest, so these screens are the first to break at 320 points.
test.use({ locale: 'es-ES' });

test('the Spanish interface', async ({ page, signIn }) => {
  await signIn();
  await expect(getButton(page, 'Documento')).toBeVisible();
  await captureScreen(page, 'spanish-home');

  for (const [tabName, screenName] of [
    ['Llamadas', 'calls'],
    ['Asistente', 'assistant'],
  ]) {
    await page.getByRole('tab', { name: tabName }).click();
    await expect(page.getByRole('progressbar')).toBeHidden();
    await captureScreen(page, `spanish-${screenName}`);
  }

  await page.getByRole('tab', { name: 'Inicio' }).click();
  await getButton(page, 'Ajustes').click();
  await captureScreen(page, 'spanish-settings');

  await page.getByRole('button', { name: /^Mi idioma/ }).click();
  await expect(page.getByRole('button', { name: /^Catalán/ })).toBeVisible();
  await captureScreen(page, 'spanish-language-picker');
});
