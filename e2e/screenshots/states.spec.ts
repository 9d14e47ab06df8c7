import type { Locator, Page, Route } from '@playwright/test';

import { API_URL } from '../environment';
import { expect, test } from '../fixtures';
import { getVisibleText } from '../support/locators';
import { captureScreen } from './capture';

/** For each screen that loads data, the names of the tabs and buttons that lead to it from Home. */
const SCREEN_PATHS: Record<string, (string | RegExp)[]> = {
  'language-picker': [/^Translate to/],
  voice: ['Voice'],
  captions: ['Live captions'],
  history: ['History'],
  phrasebook: ['History', 'Phrasebook'],
  glossary: ['Text', 'Glossary'],
  calls: ['Calls'],
  messages: ['Messages'],
  contacts: ['Messages', 'New message'],
  assistant: ['Assistant'],
  'assistant-conversations': ['Assistant', 'Conversations'],
  'audit-log': ['Settings', /^Organisation/, /^Audit log/],
  usage: ['Settings', /^Usage/],
  devices: ['Settings', 'Devices'],
  export: ['Settings', 'Export my data'],
  'plan-picker': ['Settings', 'Change plan'],
};

interface DataState {
  handleRequest(route: Route): Promise<void> | void;
  getIndicator(page: Page): Locator;
}

const DATA_STATES: Record<string, DataState> = {
  loading: {
    handleRequest: () => {},
    getIndicator: page => page.getByRole('progressbar', { name: 'Loading' }),
  },
  error: {
    handleRequest: route => route.fulfill({ status: 500 }),
    getIndicator: page => page.getByRole('button', { name: 'Try again' }),
  },
  'no-connection': {
    handleRequest: route => route.abort('internetdisconnected'),
    getIndicator: page => getVisibleText(page, /^You’re offline$/),
  },
};

/** The account itself has to load, or the app does not get past its first screen. */
function isScreenDataUrl({ origin, pathname }: URL): boolean {
  return origin === API_URL && pathname !== '/me';
}

for (const [screenName, controlNames] of Object.entries(SCREEN_PATHS)) {
  for (const [stateName, { handleRequest, getIndicator }] of Object.entries(DATA_STATES)) {
    test(`${screenName} in the ${stateName} state`, async ({ page, signIn }) => {
      await page.route(isScreenDataUrl, handleRequest);
      await signIn({ plan: 'enterprise' });
      for (const name of controlNames) {
        const options = { name, exact: true };
        await page.getByRole('tab', options).or(page.getByRole('button', options)).click();
      }
      await page.context().setOffline(stateName === 'no-connection');
      await expect(getIndicator(page).first()).toBeVisible();
      await captureScreen(page, `${screenName}-${stateName}`);
    });
  }
}
