import {useState} from 'react';
import {useDebouncedCallback} from 'use-debounce';

const DEBOUNCE_MS = 300;

/**
 * Returns [queryText, updateQuery]. updateQuery(text, {isFinal}) applies a final
 * or blank text at once, and typed text after DEBOUNCE_MS without a change.
 */
export function useDebouncedQuery() {
  const [queryText, setQueryText] = useState('');
  const scheduleQuery = useDebouncedCallback(setQueryText, DEBOUNCE_MS);

  function updateQuery(text, {isFinal}) {
    const trimmedText = text.trim();
    scheduleQuery(trimmedText);
    if (isFinal || !trimmedText) scheduleQuery.flush();
  }

  return [queryText, updateQuery];
}
