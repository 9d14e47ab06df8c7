import { expect, test } from './fixtures';
import { getVisibleText } from './support/locators';
import { submitText } from './support/text';

test('a new glossary term changes the next translation of the same text', async ({
  page,
  signIn,
}) => {
  await signIn();
  await submitText(page, 'chest pain');
  await expect(page.getByRole('button', { name: 'Check translation' })).toBeVisible();

  await page.getByRole('button', { name: 'Glossary' }).click();
  await page.getByRole('button', { name: 'Add a term' }).click();
  await page.getByRole('textbox', { name: 'Term in English' }).fill('chest pain');
  await page.getByRole('textbox', { name: 'Translation in Spanish' }).fill('dolor torácico');
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByText('Term saved')).toBeVisible();
  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('button', { name: 'Translate', exact: true }).click();

  await expect(getVisibleText(page, 'dolor torácico')).toBeVisible();
});
