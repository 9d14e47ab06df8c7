import { spawnSync } from 'node:child_process';
import { defineConfig } from '@playwright/test';

import {
  API_URL,
  CHROMIUM_ARGUMENTS,
  DATABASE_URL,
  PHONE_VIEWPORT,
  PREVIEW_URL,
} from './e2e/environment';

const SERVER_TIMEOUT_MS = 300_000;

const executablePath =
  process.env.CHROMIUM_PATH ?? spawnSync('which', ['chromium'], { encoding: 'utf8' }).stdout.trim();
if (!executablePath) {
  console.error('Chromium was not found. Install it, or set CHROMIUM_PATH.');
  process.exit(1);
}

export default defineConfig({
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  // A call's audio passes through WebRTC in real time, so the recogniser can mishear a word.
  // A test that passes only on a retry is reported as flaky.
  retries: process.env.CI ? 2 : 0,
  workers: Number(process.env.BROWSER_WORKERS ?? 1),
  timeout: 120_000,
  expect: { timeout: 30_000 },
  reporter: 'list',
  use: {
    baseURL: PREVIEW_URL,
    viewport: PHONE_VIEWPORT,
    colorScheme: 'dark',
    locale: 'en-US',
    permissions: ['clipboard-read', 'clipboard-write', 'microphone', 'camera'],
    launchOptions: { executablePath, args: CHROMIUM_ARGUMENTS },
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
  },
  projects: [
    { name: 'browser', testDir: 'e2e', testIgnore: '**/e2e/screenshots/**' },
    { name: 'screenshots', testDir: 'e2e/screenshots', use: { deviceScaleFactor: 2 } },
  ],
  webServer: [
    {
      command: 'poetry run python -m dev',
      cwd: 'apps/server',
      // An empty model directory keeps downloaded models from changing the expected translations.
      env: { DATABASE_URL, MODELS_DIRECTORY: 'var/no-models' },
      url: `${API_URL}/dev/logins`,
      reuseExistingServer: true,
      timeout: SERVER_TIMEOUT_MS,
      gracefulShutdown: { signal: 'SIGTERM', timeout: 10_000 },
    },
    {
      // Each test loads the app in a new context, which is much faster from one bundle.
      command: 'npx vite build --logLevel error && npx vite preview',
      cwd: 'apps/mobile',
      url: PREVIEW_URL,
      reuseExistingServer: true,
      timeout: SERVER_TIMEOUT_MS,
    },
  ],
});
