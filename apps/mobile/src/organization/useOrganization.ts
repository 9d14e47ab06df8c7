import { useMutation, useQuery, useQueryClient, type QueryClient } from '@tanstack/react-query';

import { refreshMe, useMe } from '../api/useMe';
import { useErrorToast } from '../components/useErrorToast';
import { useToast } from '../design';
import {
  getOrganizationOptions,
  getOrganizationQueryKey,
  getSsoSetupQueryKey,
  listOrganizationInvitationsQueryKey,
} from '../protocol/@tanstack/react-query.gen';

/** The account comes first, because it decides whether the other queries may run. */
export async function refreshOrganization(queryClient: QueryClient): Promise<void> {
  await refreshMe(queryClient);
  const queryKeys = [
    getOrganizationQueryKey(),
    getSsoSetupQueryKey(),
    listOrganizationInvitationsQueryKey(),
  ];
  await Promise.all(queryKeys.map(queryKey => queryClient.invalidateQueries({ queryKey })));
}

/** Has no data while the account belongs to no organization. */
export function useOrganization() {
  const orgId = useMe().data?.orgId;
  return useQuery({
    ...getOrganizationOptions(),
    enabled: Boolean(orgId),
    select: organization => (organization.id === orgId ? organization : undefined),
  });
}

/** Runs a request, reports its failure in a toast, and refreshes the organization. */
export function useOrganizationAction(successMessage?: string) {
  const queryClient = useQueryClient();
  const showToast = useToast();
  const showErrorToast = useErrorToast();
  return useMutation({
    mutationFn: (sendRequest: () => Promise<unknown>) => sendRequest(),
    onSuccess: () => successMessage && showToast(successMessage),
    onError: showErrorToast,
    onSettled: () => refreshOrganization(queryClient),
  });
}
