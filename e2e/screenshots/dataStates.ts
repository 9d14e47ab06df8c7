import type { Locator, Page, Route } from '@playwright/test';

import { API_URL } from '../environment';
import { expect, test, type Fixtures } from '../fixtures';
import { getVisibleText } from '../support/locators';
import { captureScreen } from './capture';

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

interface ScreenOpener extends Pick<Fixtures, 'signIn' | 'createAccount'> {
  page: Page;
  /** Puts the page's later API requests into the state under test. */
  interceptRequests(): Promise<unknown>;
}

/** Declares one test per data state, each of which captures the screen that `openScreen` opens. */
export function testDataStates(
  screenName: string,
  openScreen: (opener: ScreenOpener) => Promise<void>
): void {
  for (const [stateName, { handleRequest, getIndicator }] of Object.entries(DATA_STATES)) {
    test(`${screenName} in the ${stateName} state`, async ({ page, signIn, createAccount }) => {
      const interceptRequests = () => page.route(isScreenDataUrl, handleRequest);
      await openScreen({ page, signIn, createAccount, interceptRequests });
      await page.context().setOffline(stateName === 'no-connection');
      await expect(getIndicator(page).first()).toBeVisible();
      await captureScreen(page, `${screenName}-${stateName}`);
    });
  }
}
