import type { Page } from '@playwright/test';

import { expect } from '../fixtures';

export const CLINICIAN = { accountType: 'healthcare', displayName: 'Ana' } as const;

const MINUTE_MS = 60_000;

export function getLockHeading(page: Page) {
  return page.getByRole('heading', { name: 'Tolka is locked' });
}

/** Moves the phone's clock forward without running the timers in between, as sleep does. */
export async function advanceMinutes(page: Page, minutes: number): Promise<void> {
  await page.clock.setSystemTime((await page.evaluate(() => Date.now())) + minutes * MINUTE_MS);
}

export async function waitForHome(page: Page): Promise<void> {
  await expect(page.getByRole('button', { name: 'Text', exact: true })).toBeVisible();
}

/** Starts on Home and ends on the Healthcare screen. */
export async function enableFaceId(page: Page): Promise<void> {
  await page.getByRole('button', { name: 'Settings' }).click();
  await page.getByRole('button', { name: /Healthcare mode/ }).click();
  const toggle = page.getByRole('switch', { name: 'Unlock with Face ID' });
  await toggle.click();
  await expect(toggle).toBeChecked();
}
