import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';

import { refreshMe } from '../api/useMe';
import { refreshSessions } from '../history/refreshSessions';
import { createTranslationMutation } from '../protocol/@tanstack/react-query.gen';
import type { TranslationRequest, TranslationView } from '../protocol/types.gen';

function isSameRequest(first: TranslationRequest, second: TranslationRequest): boolean {
  return (
    first.text === second.text &&
    first.sourceLang === second.sourceLang &&
    first.targetLang === second.targetLang
  );
}

/**
 * Translates `request` on demand. Every returned value belongs to the current `request`, so an
 * edit hides the old translation, and undoing the edit restores it without a second charge.
 */
export function useTextTranslation(request: TranslationRequest) {
  const queryClient = useQueryClient();
  const [results, setResults] = useState<[TranslationRequest, TranslationView][]>([]);
  const mutation = useMutation({
    ...createTranslationMutation(),
    onSuccess(translation, { body }) {
      setResults(previous => [...previous, [body, translation]]);
      refreshMe(queryClient);
      refreshSessions(queryClient);
    },
  });
  const isSubmitted =
    mutation.variables !== undefined && isSameRequest(mutation.variables.body, request);

  return {
    result: results.find(([body]) => isSameRequest(body, request))?.[1],
    isPending: isSubmitted && mutation.isPending,
    error: isSubmitted ? mutation.error : null,
    /** Whether the text has been translated, into any language. */
    isTextSaved: results.some(([body]) => body.text === request.text),
    translate: () => mutation.mutate({ body: request }),
  };
}
