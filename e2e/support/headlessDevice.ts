import { setImmediate } from 'node:timers/promises';

import { Messenger } from '../../apps/mobile/src/messages/messenger';
import { createClient } from '../../apps/mobile/src/protocol/client';
import { connectRealtime } from '../../apps/mobile/src/realtime/realtime';
import { createCache } from '../../apps/mobile/src/state/storage';
import { createMemoryStorage } from '../../apps/mobile/test/support/memoryStorage';
import type { TestAccount } from '../fixtures';

/** The app's own messenger and socket, without screens. */
export function startHeadlessDevice(url: string, account: TestAccount) {
  const cache = createCache(createMemoryStorage());
  const secrets = createMemoryStorage();
  const headers = { Authorization: `Bearer ${account.accessToken}` };
  const client = createClient({ baseURL: url, headers });

  function startApp() {
    const realtime = connectRealtime({
      url,
      getAccessToken: () => account.accessToken,
      refreshTokens: async () => {},
    });
    const options = { userId: account.id, cache, secrets, realtime, client, getTime: Date.now };
    return { realtime, messenger: new Messenger(options) };
  }

  let app = startApp();

  function stopApp(): void {
    app.messenger.close();
    app.realtime.close();
  }

  return {
    cache,
    getMessenger: () => app.messenger,
    stopApp,
    async restartApp(): Promise<void> {
      stopApp();
      // A process that has exited writes no more, whereas this one shares its storage.
      await setImmediate();
      app = startApp();
    },
  };
}
