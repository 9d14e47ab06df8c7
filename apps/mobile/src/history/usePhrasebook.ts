import { useQuery } from '@tanstack/react-query';

import { getPhrasebookOptions } from '../protocol/@tanstack/react-query.gen';

const STALE_TIME_MS = 60_000;

export function usePhrasebook() {
  return useQuery({ ...getPhrasebookOptions(), staleTime: STALE_TIME_MS, meta: { persist: true } });
}
