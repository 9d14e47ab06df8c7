import path from 'node:path';
import { expect, type Page } from '@playwright/test';

import { PHONE_VIEWPORT } from '../environment';
import { findAccessibilityViolations } from './accessibility';
import { emulateFontScale } from './fontScale';
import { emulateSpanishStrings } from './spanishStrings';

const OUTPUT_DIRECTORY = path.resolve(__dirname, '../../screenshots');
const NARROW_VIEWPORT = { width: 320, height: 568 };
const LARGE_FONT_SCALE = 2;

async function waitForLayout(): Promise<void> {
  await document.fonts.ready;
  // A resize reaches React through an observer, and lists measure once more after that.
  for (let frameIndex = 0; frameIndex < 5; frameIndex += 1) {
    await new Promise(requestAnimationFrame);
  }
}

async function saveScreenshot(page: Page, fileStem: string): Promise<void> {
  await page.evaluate(waitForLayout);
  await page.screenshot({
    path: path.join(OUTPUT_DIRECTORY, `${fileStem}.png`),
    animations: 'disabled',
  });
}

/**
 * Saves the current state as screenshots/`name`-dark.png, -large-text.png, -narrow.png,
 * -spanish.png and -light.png, and fails the test softly if the state has an accessibility violation.
 */
export async function captureScreen(page: Page, name: string): Promise<void> {
  await saveScreenshot(page, `${name}-dark`);

  const restoreFontScale = await emulateFontScale(page, LARGE_FONT_SCALE);
  await saveScreenshot(page, `${name}-large-text`);
  await restoreFontScale();

  await page.setViewportSize(NARROW_VIEWPORT);
  await saveScreenshot(page, `${name}-narrow`);
  // Spanish strings are the longest, so they are the first to break at this width.
  const restoreStrings = await emulateSpanishStrings(page);
  await saveScreenshot(page, `${name}-spanish`);
  await restoreStrings();
  await page.setViewportSize(PHONE_VIEWPORT);

  await page.emulateMedia({ colorScheme: 'light' });
  await saveScreenshot(page, `${name}-light`);
  // The light theme has the lower contrast ratios.
  expect.soft(await findAccessibilityViolations(page), name).toEqual([]);
  await page.emulateMedia({ colorScheme: 'dark' });
}
