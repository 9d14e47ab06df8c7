import { z } from 'zod';
import { createStore } from 'zustand';
import type { StoreApi } from 'zustand';

import type { Cache } from './storage';

const PREFERENCES_KEY = 'preferences';

export type PreferenceStore = StoreApi<Record<string, unknown>>;

export async function loadPreferenceStore(cache: Cache): Promise<PreferenceStore> {
  const values = await cache.get(PREFERENCES_KEY, z.record(z.string(), z.unknown()));
  const store = createStore(() => values ?? {});
  store.subscribe(nextValues => cache.set(PREFERENCES_KEY, nextValues));
  return store;
}
