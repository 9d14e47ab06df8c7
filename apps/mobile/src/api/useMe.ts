import { useQuery } from '@tanstack/react-query';
import type { QueryClient } from '@tanstack/react-query';

import { getAccountOptions, getAccountQueryKey } from '../protocol/@tanstack/react-query.gen';
import type { Account } from '../protocol/types.gen';

const STALE_TIME_MS = 30_000;

/** The account and its subscription. */
export function useMe() {
  return useQuery({ ...getAccountOptions(), staleTime: STALE_TIME_MS, meta: { persist: true } });
}

/** Call after anything that changes the token balance or the plan. */
export function refreshMe(queryClient: QueryClient): Promise<void> {
  return queryClient.invalidateQueries({ queryKey: getAccountQueryKey() });
}

/** Whether the account itself, and not its organization, pays for a plan that will renew. */
export function hasRenewingPlan({ subscription, usesOrgTokens }: Account): boolean {
  return subscription?.status === 'active' && !usesOrgTokens;
}
