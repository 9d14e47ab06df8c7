import path from 'node:path';
import type { Page } from '@playwright/test';

import { PHONE_VIEWPORT } from '../environment';

const OUTPUT_DIRECTORY = path.resolve(__dirname, '../../screenshots');

// The default variant is last, so that the test continues in it.
const VARIANTS = [
  { suffix: 'light', colorScheme: 'light', viewport: PHONE_VIEWPORT },
  { suffix: 'narrow', colorScheme: 'dark', viewport: { width: 320, height: 568 } },
  { suffix: 'dark', colorScheme: 'dark', viewport: PHONE_VIEWPORT },
] as const;

async function waitForLayout(): Promise<void> {
  await document.fonts.ready;
  // A resize reaches React through an observer, and lists measure once more after that.
  for (let frameIndex = 0; frameIndex < 5; frameIndex += 1) {
    await new Promise(requestAnimationFrame);
  }
}

/** Saves the current state as screenshots/`name`-dark.png, -light.png and -narrow.png. */
export async function captureScreen(page: Page, name: string): Promise<void> {
  for (const { suffix, colorScheme, viewport } of VARIANTS) {
    await page.emulateMedia({ colorScheme });
    await page.setViewportSize(viewport);
    await page.evaluate(waitForLayout);
    await page.screenshot({
      path: path.join(OUTPUT_DIRECTORY, `${name}-${suffix}.png`),
      animations: 'disabled',
    });
  }
}
