import { LIMITS } from '@laurel/rules';
import { useCallback, useState } from 'react';
import { useDebouncedCallback } from 'use-debounce';

const DEBOUNCE_MS = 300;
const SHORTEST_QUERY = 2;

function queryOf(text) {
  const trimmed = text.trim();
  return trimmed.length >= SHORTEST_QUERY ? trimmed : '';
}

/** The field's `text`, and the `query` that follows it after a pause: empty while it is too short. */
export function useQueryText() {
  const [text, setText] = useState('');
  const [query, setQuery] = useState('');
  const setQuerySoon = useDebouncedCallback(setQuery, DEBOUNCE_MS);

  const write = useCallback(
    (words, { atOnce } = {}) => {
      // Cut by character: half an emoji cannot be put in an address.
      const next = [...words].slice(0, LIMITS.queryLength).join('');
      setText(next);
      setQuerySoon(queryOf(next));
      if (atOnce || !queryOf(next)) setQuerySoon.flush();
    },
    [setQuerySoon],
  );

  return { text, query, write };
}
