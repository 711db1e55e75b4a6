import {buildGlosses, pickGloss} from '../../linguistics/glosses.js';
import {ESTONIAN} from '../../linguistics/languages.js';
import {
  isSendablePattern,
  toHeadwordPattern,
} from '../../linguistics/searchPattern.js';
import {buildEntry, buildEntryGlosses, toLightSenses} from './buildEntry.js';
import {
  getWordAddresses,
  hasCachedForms,
  hasCachedSenses,
  toPatternId,
} from './cachedWords.js';
import {createLookups} from './createLookups.js';
import {extractSenses} from './extractSenses.js';

/**
 * Returns the app's only access to Ekilex. Every lookup takes a last argument
 * {signal, priority, cacheOnly} and rejects with a DictionaryError.
 */
export function createDictionaryService({
  ekilex,
  levelIndex,
  cache,
  queue,
  clock,
}) {
  const lookups = createLookups({ekilex, cache, queue, clock});

  const getCachedDetails = async wordId =>
    (await cache.get('entry', wordId))?.value;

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

  async function getParadigm(wordId, options) {
    try {
      return await lookups.lookUpParadigm(wordId, options);
    } catch (error) {
      const details = await getCachedDetails(wordId);
      if (!details || error.kind === 'cancelled') throw error;
      return {
        wordClass: details.wordClass,
        forms: details.forms,
        audioUrl: null,
      };
    }
  }

  async function searchSenses({wordId, lemma}, options) {
    const meanings = await searchMeanings(toHeadwordPattern(lemma), options);
    return extractSenses(meanings, wordId);
  }

  /** Resolves to the word's senses, best first. Never requests word/details. */
  async function getSenses(word, options) {
    const details = await getCachedDetails(word.wordId);
    return details ? toLightSenses(details) : searchSenses(word, options);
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
    return buildEntryGlosses(await lookups.lookUpDetails(word.wordId, options));
  }

  /**
   * Resolves to the full entry. If only the paradigm fails, the entry has no
   * audio and carries isPartial and errorKind.
   */
  async function getEntry(wordId, options) {
    const [details, {paradigm, error}] = await Promise.all([
      lookups.lookUpDetails(wordId, options),
      lookups.lookUpParadigm(wordId, options).then(
        value => ({paradigm: value}),
        reason => ({error: reason}),
      ),
    ]);
    if (error?.kind === 'cancelled') throw error;

    // The level lists take precedence, so that a row and its entry agree.
    const levelWord = levelIndex.getSnapshot()?.getWord(wordId);
    const entry = {
      ...buildEntry(details, paradigm),
      cefr: levelWord?.cefr ?? details.cefr,
      pos: details.pos ?? levelWord?.pos ?? null,
    };
    return error && entry.forms.length > 0
      ? {...entry, isPartial: true, errorKind: error.kind}
      : entry;
  }

  /** Resolves to the likeliest {wordId, lemma} for a lemma without an id, or null. */
  async function findHeadword({lemma, pos}, options) {
    const levelWords = levelIndex.getSnapshot()?.findByLemma(lemma) ?? [];
    const levelWord =
      levelWords.find(word => word.posList.includes(pos)) ?? levelWords[0];
    if (levelWord) return {wordId: levelWord.wordId, lemma};

    const [word] = (await searchWords(toHeadwordPattern(lemma), options))
      .filter(row => row.lang === ESTONIAN && row.lemma === lemma)
      .sort((a, b) => a.homonymNr - b.homonymNr);
    return word ? {wordId: word.wordId, lemma} : null;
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
    searchMeanings,
    searchWords,
    searchForm,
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
