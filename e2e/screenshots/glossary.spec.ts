import { expect, test } from '../fixtures';
import { captureScreen } from './capture';

const GLOSSARY_ENTRIES = [
  { targetLang: 'es', term: 'chest pain', translation: 'dolor torácico' },
  { targetLang: 'es', term: 'discharge summary', translation: 'informe de alta hospitalaria' },
  { targetLang: 'fr', term: 'boarding pass', translation: 'carte d’embarquement' },
];

test('glossary', async ({ page, signIn }) => {
  const { api } = await signIn();
  await page.getByRole('button', { name: 'Text', exact: true }).click();
  await page.getByRole('button', { name: 'Glossary' }).click();
  await expect(page.getByText('No terms yet')).toBeVisible();
  await captureScreen(page, 'glossary-empty');

  await page.getByRole('button', { name: 'Add a term' }).click();
  await page.getByRole('textbox', { name: 'Term in English' }).fill('inhaler');
  await page.getByRole('button', { name: 'Save' }).click();
  await captureScreen(page, 'glossary-form');

  for (const entry of GLOSSARY_ENTRIES) {
    await api.post('/glossary', { data: { sourceLang: 'en', ...entry } });
  }
  await page.getByRole('textbox', { name: 'Translation in Spanish' }).fill('inhalador');
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByText('boarding pass')).toBeVisible();
  await expect(page.getByRole('status')).toBeHidden();
  await captureScreen(page, 'glossary');
});
