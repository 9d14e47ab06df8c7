import { createStore } from 'zustand';

export type ServerLockStore = ReturnType<typeof createServerLockStore>;

/** Whether the server has answered 423: a healthcare sign-in was idle for too long. */
export function createServerLockStore() {
  const store = createStore(() => ({ isLocked: false }));
  return {
    store,
    lock: () => store.setState({ isLocked: true }),
    unlock: () => store.setState({ isLocked: false }),
    async waitForUnlock(): Promise<void> {
      if (!store.getState().isLocked) {
        return;
      }
      const { promise, resolve } = Promise.withResolvers<void>();
      const unsubscribe = store.subscribe(({ isLocked }) => isLocked || resolve());
      await promise;
      unsubscribe();
    },
  };
}
