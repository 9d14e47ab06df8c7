import { skipToken, useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import type { QueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { getErrorCode } from '../api/errors';
import { refreshMe } from '../api/useMe';
import { useDismissPaymentError } from '../billing/useDismissPaymentError';
import { refreshSessions } from '../history/refreshSessions';
import { cancelFileJob, getFileJob, startFileJob } from '../protocol/sdk.gen';
import type { FileJobView } from '../protocol/types.gen';
import type { LanguagePair } from '../translation/useLanguagePair';

const POLL_INTERVAL_MS = 400;
const RETRY_INTERVAL_MS = 3000;

function getJobQueryKey(jobId: string | null) {
  return ['fileJob', jobId];
}

export async function storeJob(queryClient: QueryClient, job: FileJobView): Promise<void> {
  // A poll that is still in flight would bring the earlier status back.
  await queryClient.cancelQueries({ queryKey: getJobQueryKey(job.id) });
  queryClient.setQueryData(getJobQueryKey(job.id), job);
}

/** Follows a job until it ends, and keeps the balance and History up to date with it. */
export function useFileJob(jobId: string | null) {
  const queryClient = useQueryClient();
  const query = useQuery({
    queryKey: getJobQueryKey(jobId),
    queryFn:
      jobId === null
        ? skipToken
        : async ({ signal }) => (await getFileJob({ path: { job_id: jobId }, signal })).data,
    refetchInterval: ({ state }) => {
      if (state.data?.status !== 'queued' || getErrorCode(state.error) === 'not_found') {
        return false;
      }
      return state.error ? RETRY_INTERVAL_MS : POLL_INTERVAL_MS;
    },
  });
  const isDeleted = getErrorCode(query.error) === 'not_found';
  const job = isDeleted ? undefined : query.data;

  const status = job?.status;
  useEffect(() => {
    if (status !== undefined && status !== 'estimated') {
      refreshMe(queryClient);
      refreshSessions(queryClient);
    }
  }, [queryClient, status]);

  return { query, job, isDeleted };
}

export function useStartJob(jobId: string, onStarted: () => void) {
  const queryClient = useQueryClient();
  const mutation = useMutation({
    mutationFn: (body: LanguagePair) => startFileJob({ path: { job_id: jobId }, body }),
    onSuccess({ data }) {
      onStarted();
      return storeJob(queryClient, data);
    },
  });
  useDismissPaymentError(mutation.error, mutation.reset);
  return mutation;
}

export function useCancelJob() {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (jobId: string) => cancelFileJob({ path: { job_id: jobId } }),
    onSuccess: ({ data }) => storeJob(queryClient, data),
  });
}
