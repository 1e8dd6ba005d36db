import { tidyQuery } from '@vrelo/core';
import { useEffect, useState } from 'react';

const DEBOUNCE_MS = 300;

/** The field's text, and the query that follows it: after a pause in typing, or at once on `ask`. */
export function useTypedQuery() {
  const [text, type] = useState('');
  const [query, setQuery] = useState('');
  const typed = tidyQuery(text);

  useEffect(() => {
    const timer = setTimeout(() => setQuery(typed), DEBOUNCE_MS);
    return () => clearTimeout(timer);
  }, [typed]);

  function ask(whole: string) {
    type(whole);
    setQuery(tidyQuery(whole));
  }

  return { text, typed, query, type, ask };
}
