import { execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import type { Page } from '@playwright/test';

import { API_URL, DATABASE_URL } from './environment';
import { expect, test as base } from './fixtures';
import { findFreePort } from './support/apiProcess';
import { getButton, getVisibleText } from './support/locators';
import { holdButton, synthesizeSpeechFile, waitForEndOfSpeech } from './support/speech';

const SERVER_DIRECTORY = path.resolve(__dirname, '../apps/server');
const STARTUP_TIMEOUT_MS = 90_000;

/** A second API process on the same database, with Firefox Translations and without Apertium. */
const test = base.extend<{ neuralApiUrl: string }>({
  async neuralApiUrl({ request }, use, testInfo) {
    const modelsDirectory = testInfo.outputPath('models');
    const port = await findFreePort();
    const url = `http://127.0.0.1:${port}`;
    const env = {
      ...process.env,
      DATABASE_URL,
      API_PORT: String(port),
      MODELS_DIRECTORY: modelsDirectory,
      TRANSLATION__ENGINES: '["firefox"]',
    };
    const options = { cwd: SERVER_DIRECTORY, env, stdio: 'ignore' } as const;
    const runModule = ['run', 'python', '-m'];
    execFileSync('poetry', [...runModule, 'dev.translation_models', modelsDirectory], options);
    const server = spawn('poetry', [...runModule, 'dev', '--no-worker'], options);
    const exit = once(server, 'exit');
    try {
      await expect(() => request.get(`${url}/health`)).toPass({ timeout: STARTUP_TIMEOUT_MS });
      await use(url);
    } finally {
      server.kill();
      await exit;
    }
  },
});

/** The preview has the API's address compiled in, so it is replaced in the served script. */
async function switchApi(page: Page, apiUrl: string): Promise<void> {
  await page.route('**/assets/*.js', async route => {
    const response = await route.fetch();
    await route.fulfill({ response, body: (await response.text()).replaceAll(API_URL, apiUrl) });
  });
  await page.reload();
}

test('on neural engines alone, spoken "I have chest pain" comes back with "peito"', async ({
  neuralApiUrl,
  openDevice,
}) => {
  const microphoneFile = synthesizeSpeechFile([{ text: 'I have chest pain.' }]);
  const { page, account } = await openDevice({ microphoneFile });
  await switchApi(page, neuralApiUrl);
  await page.getByRole('button', { name: 'Translate to: Spanish' }).click();
  await page.getByRole('button', { name: /^Portuguese/ }).click();
  await getButton(page, 'Voice').click();

  await holdButton(page, 'Speak English');
  await expect(getVisibleText(page, /chest pain/)).toBeVisible();
  await waitForEndOfSpeech(page);
  await page.mouse.up();

  await expect(getVisibleText(page, /peito/)).toBeVisible();
  await expect
    .poll(async () => (await (await account.api.get('/sessions')).json()).items)
    .toMatchObject([{ mode: 'voice', engine: 'firefox' }]);
});
