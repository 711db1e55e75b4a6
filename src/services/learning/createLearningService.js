import {CEFR_LEVELS} from '../../linguistics/levels.js';
import {DictionaryError} from '../http/DictionaryError.js';
import {REQUEST_PRIORITY} from '../http/requestPriority.js';
import {interleaveLists} from './interleaveLists.js';
import {loadCard} from './loadCard.js';
import {loadOptional} from './loadOptional.js';
import {loadPlacementItems} from './loadPlacementItems.js';
import {orderStudyWords} from './orderStudyWords.js';

const SESSION_CARD_COUNT = 10;
const PREFETCHED_CARDS_PER_LEVEL = 30;

/**
 * Returns the operations behind flashcards and the placement test. Their
 * reviews argument is a Map from wordId to review.
 */
export function createLearningService({
  dictionary,
  levelIndex,
  network,
  clock,
  random,
}) {
  const orderWords = (words, reviews) =>
    orderStudyWords(words, reviews, clock.now());

  async function selectOfflineWords(orderedWords, lang) {
    const sessionWords = [];
    for (const word of orderedWords) {
      // A cached word with no translation also needs its definition to be cached.
      if (await loadOptional(loadCard(word, {lang, dictionary}))) {
        sessionWords.push(word);
      }
      if (sessionWords.length === SESSION_CARD_COUNT) {
        break;
      }
    }
    return sessionWords;
  }

  /** Returns the words of the next session over words; offline, only those with a cached card. */
  async function selectSessionWords(words, {reviews, lang}) {
    const orderedWords = orderWords(words, reviews);
    return network.isOnline()
      ? orderedWords.slice(0, SESSION_CARD_COUNT)
      : selectOfflineWords(orderedWords, lang);
  }

  /** Returns the words that can be studied now: all of them, or offline the cached ones. */
  async function filterAvailableWords(words) {
    return network.isOnline() ? words : dictionary.filterCachedWords(words);
  }

  // Online, real level lists always hold enough words.
  const createTooFewWordsError = message =>
    new DictionaryError(network.isOnline() ? 'malformed' : 'offline', message);

  return {
    selectSessionWords,

    async selectLevelSessionWords(level, options) {
      const index = await levelIndex.load();
      const words = await filterAvailableWords(index.getLevelWords(level));
      const sessionWords = await selectSessionWords(words, options);
      if (sessionWords.length === 0) {
        throw createTooFewWordsError(`No card of level ${level} is available`);
      }
      return sessionWords;
    },

    loadCard: (word, options) => loadCard(word, {...options, dictionary}),

    /** Caches the next cards of every level, one at a time. Rejects at the first failure. */
    async prefetchCards({reviews, lang, signal}) {
      const priority = REQUEST_PRIORITY.background;
      const index = await levelIndex.load();
      const wordLists = CEFR_LEVELS.map(level =>
        orderWords(index.getLevelWords(level), reviews).slice(
          0,
          PREFETCHED_CARDS_PER_LEVEL,
        ),
      );
      for (const word of interleaveLists(wordLists)) {
        await loadCard(word, {lang, dictionary, priority, signal});
      }
    },

    async loadPlacementTest({lang, signal}) {
      const index = await levelIndex.load();
      // A homonym such as "tee" (road, tea) would have two correct options.
      const unambiguousWords = index.words.filter(
        ({lemma}) => index.findByLemma(lemma).length === 1,
      );
      const items = await loadPlacementItems({
        levelWords: await filterAvailableWords(unambiguousWords),
        lang,
        loadSenses: word => dictionary.getSenses(word, {signal}),
        random,
      });
      if (!items) {
        throw createTooFewWordsError(
          `Too few level words have a translation for lang "${lang}"`,
        );
      }
      return items;
    },
  };
}
