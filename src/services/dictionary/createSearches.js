import {isSendablePattern} from '../../linguistics/searchPattern.js';
import {toPatternId} from './cachedWords.js';

/**
 * Returns the dictionary's searches by text. Text that Ekilex would reject
 * finds nothing and sends no request.
 */
export function createSearches(lookups) {
  /** Resolves to the meanings that have a word, in any language, matching pattern. */
  async function searchMeanings(pattern, options) {
    const id = toPatternId(pattern);
    return isSendablePattern(id) ? lookups.lookUpMeanings(id, options) : [];
  }

  /** Resolves to the words, in any language, that match pattern. */
  async function searchWords(pattern, options) {
    const id = toPatternId(pattern);
    return isSendablePattern(id) ? lookups.lookUpWords(id, options) : [];
  }

  /** Resolves to the Estonian words that have form; offline, to the cached ones. */
  async function searchForm(form, options) {
    const value = form.trim().normalize('NFC');
    if (!isSendablePattern(value)) return [];
    try {
      return await lookups.lookUpForm(value, options);
    } catch (error) {
      if (error.kind !== 'offline') throw error;
      const words = await lookups.formIndex.findWords(value);
      if (words.length === 0) throw error;
      return words;
    }
  }

  return {searchMeanings, searchWords, searchForm};
}
