import { useMutation, useQueryClient } from '@tanstack/react-query';

import { getAccountQueryKey, updateProfileMutation } from '../protocol/@tanstack/react-query.gen';

export function useUpdateProfile() {
  const queryClient = useQueryClient();
  return useMutation({
    ...updateProfileMutation(),
    onSuccess: account => queryClient.setQueryData(getAccountQueryKey(), account),
  });
}
