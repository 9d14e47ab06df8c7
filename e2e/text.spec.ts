import { expect, test } from './fixtures';
import { openHistory } from './support/history';
import { submitText } from './support/text';

test('acceptance check 3: "good morning" is translated, shown with examples and saved', async ({
  page,
  signIn,
}) => {
  await signIn();
  await submitText(page, 'good morning');

  await expect(page.getByRole('link', { name: /Good morning, everyone/ })).toBeVisible();
  await expect(page.getByText(/^buenos días$/i).filter({ visible: true })).toBeVisible();

  await page.getByRole('button', { name: 'Back' }).click();
  await openHistory(page);
  await expect(page.getByRole('button', { name: /good morning buenos días/i })).toBeVisible();
});

test('Detect names the language of the text', async ({ page, signIn }) => {
  await signIn();
  await page.getByRole('button', { name: 'Swap languages' }).click();
  await page.getByRole('button', { name: 'Translate from: Spanish' }).click();
  await page.getByRole('button', { name: /Detect language/ }).click();
  await submitText(page, '¿Dónde está la farmacia más cercana?');

  await expect(page.getByText('Spanish · detected')).toBeVisible();
});
