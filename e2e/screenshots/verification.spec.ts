import { expect, test } from '../fixtures';
import { submitText } from '../support/text';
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
  await captureScreen(page, 'glossary');
});

test('back-translation', async ({ page, signIn }) => {
  await signIn();
  await submitText(page, 'The train leaves in 20 minutes.');
  await page.getByRole('button', { name: 'Check translation' }).click();
  await expect(page.getByText('Translated back to English')).toBeVisible();
  await captureScreen(page, 'text-check');
});

test('romanization and differing values', async ({ page, signIn }) => {
  await page.route('**/translations', async route => {
    const response = await route.fetch();
    const changes = {
      targetLang: 'ru',
      translatedText: 'Примите 3 таблетки.',
      romanization: 'Primite 3 tabletki.',
      valuesPreserved: false,
    };
    await route.fulfill({ response, json: { ...(await response.json()), ...changes } });
  });
  await signIn();
  await submitText(page, 'Take 2 tablets.');
  await expect(page.getByText('Primite 3 tabletki.')).toBeVisible();
  await captureScreen(page, 'text-values-differ');
});

test('right-to-left result with a Latin run', async ({ page, signIn }) => {
  const translatedText = 'تناول Ibuprofen 200 mg كل 8 ساعات بعد الأكل.';
  await page.route('**/translations', async route => {
    const response = await route.fetch();
    const changes = { targetLang: 'ar', translatedText };
    await route.fulfill({ response, json: { ...(await response.json()), ...changes } });
  });
  await signIn();
  await submitText(page, 'Take Ibuprofen 200 mg every 8 hours after eating.');
  await expect(page.getByText(translatedText)).toBeVisible();
  await captureScreen(page, 'text-right-to-left');
});

test('unsure detection', async ({ page, signIn }) => {
  await signIn();
  await page.getByRole('button', { name: /: English$/ }).click();
  await page.getByRole('button', { name: /^Detect/ }).click();
  await submitText(page, 'No');
  await expect(page.getByText('Which language is this?')).toBeVisible();
  await captureScreen(page, 'text-which-language');
});
