import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { getGlossaryOptions, getGlossaryQueryKey } from '../protocol/@tanstack/react-query.gen';
import { createGlossaryEntry, deleteGlossaryEntry, updateGlossaryEntry } from '../protocol/sdk.gen';
import type { GlossaryEntryInput } from '../protocol/types.gen';

export type GlossaryDraft = GlossaryEntryInput & { id?: string };

export function useGlossary() {
  return useQuery({ ...getGlossaryOptions(), meta: { persist: true } });
}

/** Updates the entry with the draft's `id`, or adds one. */
export function useSaveGlossaryEntry() {
  return useMutation({
    mutationFn: ({ id, ...body }: GlossaryDraft) =>
      id === undefined
        ? createGlossaryEntry({ body, throwOnError: true })
        : updateGlossaryEntry({ body, path: { entry_id: id }, throwOnError: true }),
    onSuccess: useRefreshGlossary(),
  });
}

export function useDeleteGlossaryEntry() {
  return useMutation({
    mutationFn: (id: string) => deleteGlossaryEntry({ path: { entry_id: id }, throwOnError: true }),
    onSuccess: useRefreshGlossary(),
  });
}

function useRefreshGlossary() {
  const queryClient = useQueryClient();
  return () => queryClient.invalidateQueries({ queryKey: getGlossaryQueryKey() });
}
