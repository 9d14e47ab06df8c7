import type { Page } from '@playwright/test';

/** Opens Text from Home and translates `text`. */
export async function submitText(page: Page, text: string): Promise<void> {
  await page.getByRole('button', { name: 'Text', exact: true }).click();
  await page.getByRole('textbox', { name: 'Text to translate' }).fill(text);
  await page.getByRole('button', { name: 'Translate', exact: true }).click();
}
