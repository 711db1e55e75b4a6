import {buildGlosses, pickGloss} from '../../linguistics/glosses.js';
import {
  buildEntry,
  buildEntryGlosses,
  selectAudioUrl,
  toLightSenses,
} from './buildEntry.js';
import {
  getWordAddresses,
  hasCachedForms,
  hasCachedSenses,
  toMeaningsId,
} from './cachedWords.js';
import {createHeadwordResolver} from './createHeadwordResolver.js';
import {createLookups} from './createLookups.js';
import {createSearches} from './createSearches.js';
import {extractSenses} from './extractSenses.js';

/**
 * Returns the app's only access to Ekilex. Every lookup takes a last argument
 * {signal, priority, cacheOnly} and rejects with a DictionaryError.
 */
export function createDictionaryService(dependencies) {
  const {cache, levelIndex} = dependencies;
  const lookups = createLookups(dependencies);
  const searches = createSearches(lookups);
  const {findHeadword, findReplacementId} = createHeadwordResolver({
    searches,
    levelIndex,
  });

  // Reading the cache directly never starts a refresh of the large word/details.
  const getCachedDetails = async wordId =>
    (await cache.get('entry', wordId))?.value;

  async function loadParadigm(wordId, options) {
    try {
      return await lookups.lookUpParadigm(wordId, options);
    } catch (error) {
      const details = await getCachedDetails(wordId);
      if (!details || error.kind === 'cancelled') throw error;
      const {wordClass, forms} = details;
      return {wordClass, forms, recordings: []};
    }
  }

  async function loadCurrentParadigm(wordId, options) {
    const paradigm = await loadParadigm(wordId, options);
    if (paradigm.forms.length > 0) return paradigm;
    const replacementId = await findReplacementId(wordId, options);
    return replacementId ? loadParadigm(replacementId, options) : paradigm;
  }

  /** Resolves to {wordClass, forms, audioUrl}, with all paradigms merged. */
  async function getParadigm(wordId, options) {
    const {recordings, ...paradigm} = await loadCurrentParadigm(
      wordId,
      options,
    );
    const audioUrl = selectAudioUrl(
      recordings,
      levelIndex.peekWord(wordId)?.lemma,
    );
    return {...paradigm, audioUrl};
  }

  async function searchSenses({wordId, lemma}, options) {
    const meanings = await searches.searchMeanings(
      toMeaningsId(lemma),
      options,
    );
    const senses = extractSenses(meanings, wordId);
    if (senses.length > 0 || meanings.length === 0) return senses;
    return extractSenses(meanings, await findReplacementId(wordId, options));
  }

  /** Resolves to the word's senses, best first. Never requests word/details. */
  async function getSenses(word, options) {
    const details = await getCachedDetails(word.wordId);
    return details ? toLightSenses(details) : searchSenses(word, options);
  }

  async function loadDetails(wordId, options) {
    try {
      return await lookups.lookUpDetails(wordId, options);
    } catch (error) {
      // A deleted id is never cached, so offline it fails like any cache miss.
      if (error.kind !== 'notFound' && error.kind !== 'offline') throw error;
      const replacementId = await findReplacementId(wordId, options);
      if (!replacementId) throw error;
      return lookups.lookUpDetails(replacementId, options);
    }
  }

  /**
   * Resolves to the word's glosses. It requests the definition only if
   * definitionFallbackLang is set and neither it nor English has a gloss.
   */
  async function getGlosses(word, {definitionFallbackLang, ...options} = {}) {
    const details = await getCachedDetails(word.wordId);
    if (details) return buildEntryGlosses(details);

    const glosses = buildGlosses(await searchSenses(word, options));
    if (!definitionFallbackLang || pickGloss(glosses, definitionFallbackLang)) {
      return glosses;
    }
    return buildEntryGlosses(await loadDetails(word.wordId, options));
  }

  /**
   * Resolves to the full entry. If only the paradigm fails, the entry has no
   * audio and carries isPartial and errorKind.
   */
  async function getEntry(wordId, options) {
    const [details, {paradigm, error}] = await Promise.all([
      loadDetails(wordId, options),
      lookups.lookUpParadigm(wordId, options).then(
        value => ({paradigm: value}),
        reason => ({error: reason}),
      ),
    ]);
    if (error?.kind === 'cancelled') throw error;
    if (details.wordId !== wordId) return getEntry(details.wordId, options);

    const entry = buildEntry(details, paradigm, levelIndex.peekWord(wordId));
    return error && entry.forms.length > 0
      ? {...entry, isPartial: true, errorKind: error.kind}
      : entry;
  }

  /** Resolves to the words whose glosses, and forms if needsParadigm, are cached. */
  async function filterCachedWords(words, {needsParadigm = false} = {}) {
    const isCached = await cache.loadMembershipTest();
    return words.filter(
      word =>
        (!needsParadigm || hasCachedForms(isCached, word)) &&
        hasCachedSenses(isCached, word),
    );
  }

  return {
    ...searches,
    getParadigm,
    getSenses,
    getGlosses,
    getEntry,
    findHeadword,
    filterCachedWords,
    searchCachedWords: lookups.translationIndex.findWords,
    /** Replaces the set of {wordId, lemma} words that are never evicted. */
    setPinnedWords: words =>
      cache.setPinned(() => words.flatMap(getWordAddresses)),
  };
}
