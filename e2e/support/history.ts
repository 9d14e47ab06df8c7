import type { Page } from '@playwright/test';

import { expect, type TestAccount } from '../fixtures';

/** Saves a Text session for each of `texts`, translated from English to Spanish. */
export async function createTextSessions(account: TestAccount, texts: string[]): Promise<void> {
  for (const text of texts) {
    const data = { text, sourceLang: 'en', targetLang: 'es' };
    await expect(await account.api.post('/translations', { data })).toBeOK();
  }
}

export async function openHistory(page: Page): Promise<void> {
  await page.getByRole('button', { name: 'History', exact: true }).click();
  await expect(page.getByRole('searchbox', { name: 'Search history' })).toBeVisible();
}

export async function waitForCachedSessions(page: Page, expectedCount: number): Promise<void> {
  const countCachedSessions = () =>
    page.evaluate(() => Object.keys(localStorage).filter(key => key.includes('session:')).length);
  await expect.poll(countCachedSessions).toBe(expectedCount);
}
