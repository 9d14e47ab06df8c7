import { useEffect, useState } from 'react';

import { zSessionSearch } from '../protocol/zod.gen';

export const MAX_QUERY_LENGTH = zSessionSearch.shape.query.maxLength ?? undefined;
const DEBOUNCE_DELAY_MS = 200;

/** The text of a session search field, and its trimmed and debounced value as `query`. */
export function useSearchQuery() {
  const [searchText, setSearchText] = useState('');
  const [query, setQuery] = useState('');
  const trimmedText = searchText.trim();
  useEffect(() => {
    const timer = setTimeout(() => setQuery(trimmedText), DEBOUNCE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [trimmedText]);
  return { searchText, setSearchText, query };
}
