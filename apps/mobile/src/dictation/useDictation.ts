import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import type { Dictation } from '../native/dictation';
import { useServices } from '../native/services';
import {
  getOverlayPreferenceOptions,
  getOverlayPreferenceQueryKey,
  updateOverlayPreferenceMutation,
} from '../protocol/@tanstack/react-query.gen';

/** `pending`: the disclosure is accepted, and the service is off in the system settings. */
type DictationStatus = 'off' | 'pending' | 'active';

export function useDictationService(): Dictation {
  const { dictation } = useServices();
  if (!dictation) {
    throw new Error('useDictationService requires a platform whose services.dictation is not null');
  }
  return dictation;
}

/** Both queries run again whenever the app returns to the foreground. */
export function useDictation() {
  const dictation = useDictationService();
  const preferenceQuery = useQuery({
    ...getOverlayPreferenceOptions(),
    refetchOnWindowFocus: 'always',
    meta: { persist: true },
  });
  const serviceQuery = useQuery({
    queryKey: ['dictationService'],
    queryFn: () => dictation.isServiceEnabled(),
    refetchOnWindowFocus: 'always',
  });

  const enabledStatus = serviceQuery.data ? 'active' : 'pending';
  const status: DictationStatus = preferenceQuery.data?.enabled ? enabledStatus : 'off';
  return { status, preferenceQuery, serviceQuery };
}

export function useUpdateOverlayPreference() {
  const queryClient = useQueryClient();
  const queryKey = getOverlayPreferenceQueryKey();
  return useMutation({
    ...updateOverlayPreferenceMutation(),
    async onSuccess(preference) {
      // A request that started earlier would overwrite the result with the old preference.
      await queryClient.cancelQueries({ queryKey });
      queryClient.setQueryData(queryKey, preference);
    },
  });
}
