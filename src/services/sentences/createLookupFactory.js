import {DictionaryError} from '../http/DictionaryError.js';
import {REQUEST_PRIORITY} from '../http/requestPriority.js';

// When the dictionary is down, a long text would wait for one timeout per word.
const MAX_TIMEOUT_COUNT = 2;

/**
 * Returns createLookup(tokenIndex) for the analysis of one text. A lookup is
 * the dictionary bound to signal and to the priority of its token, so that
 * earlier words are served first.
 */
export function createLookupFactory({
  dictionary,
  levels,
  lang,
  signal,
  onFailure,
}) {
  let timeoutCount = 0;

  /** Returns null for a failure that leaves the result partial, else throws. */
  function recordFailure(error) {
    if (!(error instanceof DictionaryError) || error.kind === 'cancelled') {
      throw error;
    }
    if (error.kind === 'timeout') timeoutCount += 1;
    onFailure(error.kind);
    return null;
  }

  return function createLookup(tokenIndex) {
    const getOptions = () => ({
      signal,
      priority: REQUEST_PRIORITY.interactive - tokenIndex,
      cacheOnly: timeoutCount >= MAX_TIMEOUT_COUNT,
    });
    return {
      levels,
      lang,
      recordFailure,
      searchForm: form => dictionary.searchForm(form, getOptions()),
      searchWords: pattern => dictionary.searchWords(pattern, getOptions()),
      getParadigm: ({wordId}) => dictionary.getParadigm(wordId, getOptions()),
      getSenses: ({wordId, lemma}) =>
        dictionary.getSenses({wordId, lemma}, getOptions()),
      getGlosses: ({wordId, lemma}) =>
        dictionary.getGlosses(
          {wordId, lemma},
          {...getOptions(), definitionFallbackLang: lang},
        ),
    };
  };
}
