import { useStore } from 'zustand';

import { selectIsOnline } from './connectivityStore';
import { useRuntime } from './runtime';

/** False while the phone has no network or the server is unreachable. */
export function useIsOnline(): boolean {
  return useStore(useRuntime().connectivity, selectIsOnline);
}
