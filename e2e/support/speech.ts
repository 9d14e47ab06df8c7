import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import type { Page, WebSocketRoute } from '@playwright/test';

import { test } from '../fixtures';

const WAV_HEADER_BYTES = 44;
const BYTES_PER_SECOND = 32_000;
const PAUSE = Buffer.alloc(BYTES_PER_SECOND);

export interface SpokenLine {
  /** One of flite's 16 kHz voices. */
  voice?: 'rms' | 'slt';
  text: string;
}

/**
 * Writes a WAV in which `lines` are spoken one second apart, and returns its path. Recognition
 * varies with the recording's start time, so match only words that survive any offset.
 */
export function synthesizeSpeechFile(lines: SpokenLine[]): string {
  const filePath = test.info().outputPath('microphone.wav');
  mkdirSync(path.dirname(filePath), { recursive: true });
  const clips = lines.map(({ voice = 'rms', text }) => {
    execFileSync('flite', ['-voice', voice, '-t', text, '-o', filePath]);
    return readFileSync(filePath);
  });
  const header = readFileSync(filePath).subarray(0, WAV_HEADER_BYTES);
  const pcm = Buffer.concat([
    PAUSE,
    ...clips.flatMap(clip => [clip.subarray(WAV_HEADER_BYTES), PAUSE]),
  ]);
  header.writeUInt32LE(WAV_HEADER_BYTES - 8 + pcm.length, 4);
  header.writeUInt32LE(pcm.length, WAV_HEADER_BYTES - 4);
  writeFileSync(filePath, Buffer.concat([header, pcm]));
  return filePath;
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
