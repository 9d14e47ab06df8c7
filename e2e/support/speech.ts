import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import type { Page, WebSocketRoute } from '@playwright/test';

import { expect, test } from '../fixtures';

const WAV_HEADER_BYTES = 44;
const BYTES_PER_SECOND = 32_000;
const PAUSE = Buffer.alloc(BYTES_PER_SECOND);

export interface SpokenLine {
  /** One of flite's 16 kHz voices. */
  voice?: 'rms' | 'slt';
  text: string;
}

/** Writes a PCM file in which `lines` are spoken one second apart, and returns its path. */
export function synthesizeSpeechFile(lines: SpokenLine[]): string {
  const filePath = test.info().outputPath('microphone.pcm');
  mkdirSync(path.dirname(filePath), { recursive: true });
  const clips = lines.map(({ voice = 'rms', text }) => {
    execFileSync('flite', ['-voice', voice, '-t', text, '-o', filePath]);
    return readFileSync(filePath).subarray(WAV_HEADER_BYTES);
  });
  writeFileSync(filePath, Buffer.concat([PAUSE, ...clips.flatMap(clip => [clip, PAUSE])]));
  return filePath;
}

/** Call before stopping a recording: a stop inside the last word changes the transcript. */
export async function waitForEndOfSpeech(page: Page): Promise<void> {
  await expect(page.locator('body')).toHaveAttribute('data-microphone', 'ended');
}

/** Call before the app loads. */
export async function denyMicrophone(page: Page): Promise<void> {
  await page.addInitScript(() => {
    navigator.mediaDevices.getUserMedia = () => Promise.reject(new Error('NotAllowedError'));
  });
}

/** Presses the button and leaves the pointer down. */
export async function holdButton(page: Page, name: string): Promise<void> {
  await page.getByRole('button', { name, disabled: false }).hover();
  await page.mouse.down();
}

/** Reloads the app with its socket behind a proxy that the test can disconnect. */
export async function interceptSocket(page: Page) {
  let isLinkUp = true;
  let openSockets: WebSocketRoute[] = [];
  await page.routeWebSocket(/socket\.io/, async client => {
    if (isLinkUp) {
      openSockets = [client, client.connectToServer()];
    } else {
      await client.close();
    }
  });
  await page.reload();
  return {
    async disconnect() {
      isLinkUp = false;
      await Promise.all(openSockets.map(socket => socket.close()));
    },
    restore() {
      isLinkUp = true;
    },
  };
}
