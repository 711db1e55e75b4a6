import QuickLRU from 'quick-lru';
import {findCitationForm} from '../ekilex/parseParadigms.js';
import {toHeadword, toMeaningsId} from './cachedWords.js';
import {createCachedLookup} from './createCachedLookup.js';
import {createFormIndex} from './createFormIndex.js';
import {createTranslationIndex} from './createTranslationIndex.js';
import {extractHeadwords, extractSenses} from './extractSenses.js';

const RECENT_HEADWORD_COUNT = 500;

/**
 * Returns a cached lookup for each Ekilex endpoint, and the two offline indexes
 * that those lookups keep up to date.
 */
export function createLookups({ekilex, levelIndex, cache, queue, clock}) {
  const formIndex = createFormIndex(cache);
  const translationIndex = createTranslationIndex(cache);
  // A paradigm does not name its headword, but an earlier result usually did.
  const recentHeadwords = new QuickLRU({maxSize: RECENT_HEADWORD_COUNT});
  const recordHeadword = word =>
    recentHeadwords.set(word.wordId, toHeadword(word));

  function indexMeanings(meanings, patternId) {
    // A prefix search lists hundreds of words that the user has not looked up.
    const words = extractHeadwords(meanings).filter(
      word => toMeaningsId(word.lemma) === patternId,
    );
    for (const word of words) {
      recordHeadword(word);
      translationIndex.addWord(word, extractSenses(meanings, word.wordId));
    }
  }

  function indexParadigm({forms}, wordId) {
    const word = recentHeadwords.get(wordId) ??
      levelIndex.peekWord(wordId) ?? {
        wordId,
        lemma: findCitationForm(forms),
      };
    if (word.lemma) formIndex.addWord(word, forms);
  }

  function indexDetails(details) {
    recordHeadword(details);
    formIndex.addWord(details, details.forms);
    translationIndex.addWord(details, details.senses);
  }

  async function fetchDetails(wordId, signal) {
    const details = await ekilex.getWordDetails(wordId, signal);
    return {...details, fetchedAt: new Date(clock.now()).toISOString()};
  }

  // Nearly every level word is a headword with forms, so an empty result for one
  // is probably a server fault and must not hide the word for 30 days. Multiword
  // entries often do lack forms.
  const isSingleLevelWord = word => Boolean(word) && !word.lemma.includes(' ');
  const isPlausibleSearch = (rows, text) =>
    rows.length > 0 ||
    !isSingleLevelWord(levelIndex.getSnapshot()?.findByLemma(text)[0]);
  const isPlausibleParadigm = ({forms}, wordId) =>
    forms.length > 0 || !isSingleLevelWord(levelIndex.peekWord(wordId));

  const createLookup = options =>
    createCachedLookup({cache, queue, ...options});

  return {
    lookUpMeanings: createLookup({
      kind: 'meanings',
      fetchValue: ekilex.searchMeanings,
      shouldStore: isPlausibleSearch,
      onStore: indexMeanings,
    }),
    lookUpWords: createLookup({
      kind: 'words',
      fetchValue: ekilex.searchWords,
      shouldStore: isPlausibleSearch,
    }),
    lookUpForm: createLookup({
      kind: 'form',
      fetchValue: ekilex.searchForm,
      shouldStore: isPlausibleSearch,
      onStore: words => words.forEach(recordHeadword),
    }),
    lookUpParadigm: createLookup({
      kind: 'paradigm',
      fetchValue: ekilex.getParadigm,
      shouldStore: isPlausibleParadigm,
      onStore: indexParadigm,
    }),
    lookUpDetails: createLookup({
      kind: 'entry',
      fetchValue: fetchDetails,
      onStore: indexDetails,
    }),
    formIndex,
    translationIndex,
  };
}
