import {
  hasSameApostrophes,
  toTermPattern,
} from '../../linguistics/search/parseQuery.js';
import {DictionaryError} from '../http/DictionaryError.js';

/**
 * Returns the dictionary calls of one search. A failed call resolves to what the
 * cache can answer and is remembered in getErrorKind(), so the other calls still
 * produce rows. Only cancellation rejects.
 */
export function createSearchLookups({dictionary, analyzer, network, signal}) {
  let errorKind = network.isOnline() ? null : 'offline';

  function recordFailure(error) {
    if (!(error instanceof DictionaryError) || error.kind === 'cancelled') {
      throw error;
    }
    errorKind ??= error.kind;
    return [];
  }

  async function searchForm(form) {
    try {
      return await dictionary.searchForm(form, {signal});
    } catch (error) {
      recordFailure(error);
      return dictionary
        .searchForm(form, {cacheOnly: true})
        .catch(recordFailure);
    }
  }

  /** Resolves to the meanings that have term as a word in any language. */
  async function searchMeanings(term) {
    const meanings = await dictionary
      .searchMeanings(toTermPattern(term), {signal})
      .catch(recordFailure);
    // The wildcard that is sent for an apostrophe also matches letters.
    return meanings.filter(({words}) =>
      words.some(word => word.isMatch && hasSameApostrophes(term, word.value)),
    );
  }

  /** Resolves to the best analysis of word, or undefined. */
  async function analyzeWord(word) {
    const sentence = await analyzer.analyze(word, {signal});
    errorKind ??= sentence.errorKind ?? null;
    return sentence.tokens[0]?.analyses[0];
  }

  return {
    searchForm,
    analyzeWord,
    searchMeanings,
    searchWords: pattern =>
      dictionary.searchWords(pattern, {signal}).catch(recordFailure),
    searchCachedWords: dictionary.searchCachedWords,
    filterCachedWords: dictionary.filterCachedWords,
    getErrorKind: () => errorKind,
  };
}
