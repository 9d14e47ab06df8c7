import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';

import { refreshMe } from '../api/useMe';
import { useDismissPaymentError } from '../billing/useDismissPaymentError';
import { refreshSessions } from '../history/refreshSessions';
import { createTranslation } from '../protocol/sdk.gen';
import type { GlossaryView, TranslationRequest, TranslationView } from '../protocol/types.gen';
import { useGlossary } from './useGlossary';

interface SavedResult {
  body: TranslationRequest;
  translation: TranslationView;
  glossary: GlossaryView | undefined;
}

interface Submission {
  body: TranslationRequest;
  /** The user's answer when detection was unsure. It leaves the pair on Detect. */
  chosenSourceLang?: string;
}

async function requestTranslation({ body, chosenSourceLang = body.sourceLang }: Submission) {
  const response = await createTranslation({
    body: { ...body, sourceLang: chosenSourceLang },
    throwOnError: true,
  });
  return response.data;
}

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
  const [results, setResults] = useState<SavedResult[]>([]);
  // A glossary edit makes earlier translations stale. The Glossary screen refreshes this query.
  const glossary = useGlossary().data;
  const mutation = useMutation({
    mutationFn: requestTranslation,
    onSuccess(translation, { body }) {
      setResults(previous => [...previous, { body, translation, glossary }]);
      refreshMe(queryClient);
      refreshSessions(queryClient);
    },
  });
  useDismissPaymentError(mutation.error, mutation.reset);
  const isSubmitted =
    mutation.variables !== undefined && isSameRequest(mutation.variables.body, request);

  return {
    result: results.find(
      saved => isSameRequest(saved.body, request) && (saved.glossary ?? glossary) === glossary
    )?.translation,
    isPending: isSubmitted && mutation.isPending,
    error: isSubmitted ? mutation.error : null,
    /** Whether the text has been translated, into any language. */
    isTextSaved: results.some(({ body }) => body.text === request.text),
    translate: (chosenSourceLang?: string) => mutation.mutate({ body: request, chosenSourceLang }),
    dismissError: mutation.reset,
  };
}
