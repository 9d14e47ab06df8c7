import { readFile } from 'node:fs/promises';
import path from 'node:path';
import type { FileChooser, Page } from '@playwright/test';

import { expect } from '../fixtures';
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

export async function startDocument(page: Page, file: ChosenFile): Promise<void> {
  await pressButton(page, 'Document');
  await chooseFile(page, 'Choose a file', file);
  await pressButton(page, 'Translate');
}

export async function waitForTranslatedImage(page: Page): Promise<void> {
  await expect(page.getByRole('img', { name: 'Picture of the translation' }).first()).toBeVisible();
}

/** Makes the camera show a sample instead of Chromium's test pattern. Call before `signIn`. */
export async function emulateCamera(page: Page, name: string): Promise<void> {
  const uri = `data:image/jpeg;base64,${await readFile(getSamplePath(name), 'base64')}`;
  await page.addInitScript(src => {
    navigator.mediaDevices.getUserMedia = async () => {
      const image = Object.assign(new Image(), { src });
      await image.decode();
      // A portrait frame, which the viewfinder fills without cropping the sample's sides.
      const size = { width: image.width, height: 2 * image.width };
      const canvas = Object.assign(document.createElement('canvas'), size);
      const stream = canvas.captureStream();
      const context = canvas.getContext('2d')!;
      context.drawImage(image, 0, 0, 1, 1, 0, 0, size.width, size.height);
      context.drawImage(image, 0, (size.height - image.height) / 2);
      return stream;
    };
  }, uri);
}
