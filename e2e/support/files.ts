import path from 'node:path';
import type { FileChooser, Page } from '@playwright/test';

import { pressButton } from './locators';

type ChosenFile = Parameters<FileChooser['setFiles']>[0];

/** The samples were written by the functions in apps/server/tests/files/samples.py. */
export function getSamplePath(name: string): string {
  return path.join(__dirname, '../samples', name);
}

export function createTextFile(name: string, text: string): ChosenFile {
  return { name, mimeType: 'text/plain', buffer: Buffer.from(text) };
}

/** Presses the button that opens a picker, and picks `file`. */
export async function chooseFile(page: Page, buttonName: string, file: ChosenFile): Promise<void> {
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    pressButton(page, buttonName),
  ]);
  await chooser.setFiles(file);
}
