import { waitFor } from '@testing-library/react-native';

import { credentials } from '../../dev/fakeApi/defaults';
import type { AppServices } from '../../src/native/services';
import { openAccountStorage } from '../../src/state/accountStorage';

/** Writes are throttled, so call this before restarting the app. */
export async function waitForPersistedQuery(services: AppServices, expectedText: string) {
  const { encrypted } = await openAccountStorage(services, credentials.userId);
  await waitFor(async () => expect(await encrypted.getItem('queries')).toContain(expectedText));
}
