import { readFileSync } from 'node:fs';
import { expect, test as base } from '@playwright/test';
import type { APIRequestContext, BrowserContext, Page } from '@playwright/test';

import { API_URL, PREVIEW_URL } from './environment';

export interface AccountOptions {
  /** Defaults to `pro`. Null creates an account without a plan. */
  plan?: 'trial' | 'personal' | 'pro' | 'enterprise' | null;
  accountType?: 'standard' | 'healthcare';
  tokenBalance?: number;
  /** Ends the plan now, also that of an existing account. */
  isPlanExpired?: boolean;
  displayName?: string;
  language?: string;
  /** The address of an existing account signs that account in on another device. */
  email?: string;
}

export interface TestAccount {
  id: string;
  email: string;
  accessToken: string;
  refreshToken: string;
  /** Calls the API as this account. */
  api: APIRequestContext;
}

interface DeviceOptions extends AccountOptions {
  /** A file of 16 kHz mono 16-bit PCM that the microphone plays once each time it is opened. */
  microphoneFile?: string;
}

export interface Device {
  page: Page;
  account: TestAccount;
}

export interface Fixtures {
  createAccount(options?: AccountOptions): Promise<TestAccount>;
  /** Creates an account and opens the app, signed in, on the test's `page`. */
  signIn(options?: AccountOptions): Promise<TestAccount>;
  /** Like `signIn`, on a page with its own storage and microphone. */
  openDevice(options?: DeviceOptions): Promise<Device>;
  getSignInCode(email: string): Promise<string>;
}

function createStorageState(items: Record<string, string> = {}) {
  const localStorage = Object.entries({ hideDevPanel: 'true', ...items }).map(([name, value]) => ({
    name,
    value,
  }));
  return { cookies: [], origins: [{ origin: PREVIEW_URL, localStorage }] };
}

async function openSignedInApp(page: Page, { id, accessToken, refreshToken }: TestAccount) {
  const credentials = JSON.stringify({
    userId: id,
    accessToken,
    refreshToken,
    signedInAt: Date.now(),
  });
  await page.context().setStorageState(createStorageState({ 'keychain:credentials': credentials }));
  await page.goto(PREVIEW_URL);
}

export const test = base.extend<Fixtures>({
  storageState: createStorageState(),

  async createAccount({ playwright, request }, use) {
    const clients: APIRequestContext[] = [];
    await use(async (options = {}) => {
      const response = await request.post(`${API_URL}/dev/accounts`, { data: options });
      await expect(response).toBeOK();
      const account: Omit<TestAccount, 'api'> = await response.json();
      const api = await playwright.request.newContext({
        baseURL: API_URL,
        extraHTTPHeaders: { Authorization: `Bearer ${account.accessToken}` },
      });
      clients.push(api);
      return { ...account, api };
    });
    await Promise.all(clients.map(client => client.dispose()));
  },

  async signIn({ page, createAccount }, use) {
    await use(async options => {
      const account = await createAccount(options);
      await openSignedInApp(page, account);
      return account;
    });
  },

  async openDevice({ browser, createAccount }, use) {
    const contexts: BrowserContext[] = [];
    await use(async ({ microphoneFile, ...options } = {}) => {
      const context = await browser.newContext();
      contexts.push(context);
      const [page, account] = await Promise.all([context.newPage(), createAccount(options)]);
      if (microphoneFile) {
        // An item of this size can be missing after `setStorageState`.
        await page.addInitScript(
          audio => localStorage.setItem('microphoneAudio', audio),
          readFileSync(microphoneFile, 'base64')
        );
      }
      await openSignedInApp(page, account);
      return { page, account };
    });
    await Promise.all(contexts.map(context => context.close()));
  },

  async getSignInCode({ request }, use) {
    await use(async email => {
      const readMailbox = () => request.get(`${API_URL}/dev/mailbox/${email}`);
      await expect.poll(async () => (await readMailbox()).ok()).toBe(true);
      return (await (await readMailbox()).json()).code;
    });
  },
});

export { expect };
