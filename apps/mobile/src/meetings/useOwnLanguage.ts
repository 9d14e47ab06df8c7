import { useMutation, useQueryClient } from '@tanstack/react-query';

import { useMe } from '../api/useMe';
import { useErrorToast } from '../components/useErrorToast';
import { getAccountQueryKey, updateProfileMutation } from '../protocol/@tanstack/react-query.gen';

/** The account's language, which the user speaks and reads in calls and rooms. */
export function useOwnLanguage() {
  const queryClient = useQueryClient();
  const showErrorToast = useErrorToast();
  const language = useMe().data?.language ?? 'en';
  const update = useMutation({
    ...updateProfileMutation(),
    onSuccess: account => queryClient.setQueryData(getAccountQueryKey(), account),
    onError: showErrorToast,
  });
  return { language, setLanguage: (code: string) => update.mutate({ body: { language: code } }) };
}
