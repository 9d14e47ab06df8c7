import { useMutation, useQueryClient } from '@tanstack/react-query';

import { useErrorMessage } from '../api/errors';
import { useMe } from '../api/useMe';
import { useToast } from '../design';
import { getAccountQueryKey, updateProfileMutation } from '../protocol/@tanstack/react-query.gen';

/** The account's language, which the user speaks and reads in calls and rooms. */
export function useOwnLanguage() {
  const queryClient = useQueryClient();
  const showToast = useToast();
  const getErrorMessage = useErrorMessage();
  const language = useMe().data?.language ?? 'en';
  const update = useMutation({
    ...updateProfileMutation(),
    onSuccess: account => queryClient.setQueryData(getAccountQueryKey(), account),
    onError: error => showToast(getErrorMessage(error), 'error'),
  });
  return { language, setLanguage: (code: string) => update.mutate({ body: { language: code } }) };
}
