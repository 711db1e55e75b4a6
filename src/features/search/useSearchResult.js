import {
  useIsOnline,
  useLevelIndexSnapshot,
  useProgressiveQuery,
  useServices,
} from '../../services/hooks/index.js';
import {useTranslationLang} from '../../store/StoresContext.js';

export const SEARCH_QUERY_KEY = 'search';

const isContinuation = (first, second) =>
  first.startsWith(second) || second.startsWith(first);

/**
 * Returns the query of the search for text, which does not run for ''. It runs
 * again when the level index arrives or connectivity changes.
 */
export function useSearchResult(text, direction) {
  const {search} = useServices();
  const lang = useTranslationLang();
  const isOnline = useIsOnline();
  const hasLevelIndex = useLevelIndexSnapshot() !== null;

  return useProgressiveQuery({
    queryKey: [
      SEARCH_QUERY_KEY,
      text,
      lang,
      direction,
      isOnline,
      hasLevelIndex,
    ],
    load: options => search.searchWords(text, {lang, direction, ...options}),
    enabled: text !== '',
    // While a word is being typed, its previous rows stay until the next ones arrive.
    placeholderData: previous =>
      previous && isContinuation(previous.query.text, text)
        ? previous
        : undefined,
  });
}
