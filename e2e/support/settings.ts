import type { Page } from '@playwright/test';

/** Opens Settings from Home, and then the row named `rowName`. */
export async function openSettings(page: Page, rowName?: string | RegExp): Promise<void> {
  await page.getByRole('button', { name: 'Settings', exact: true }).click();
  if (rowName) {
    await page.getByRole('button', { name: rowName }).click();
  }
}

/** Sets what `FakeBilling` does with a purchase. Call it before the app loads. */
export async function setBillingOutcome(page: Page, outcome: 'cancelled' | 'failure' | 'pending') {
  await page.addInitScript(value => localStorage.setItem('billingOutcome', value), outcome);
}
