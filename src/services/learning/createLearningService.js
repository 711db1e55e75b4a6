import {CEFR_LEVELS} from '../../linguistics/levels.js';
import {DictionaryError} from '../http/DictionaryError.js';
import {REQUEST_PRIORITY} from '../http/requestPriority.js';
import {interleaveLists} from './interleaveLists.js';
import {loadCard} from './loadCard.js';
import {loadOptional} from './loadOptional.js';
import {loadPlacementTest} from './loadPlacementTest.js';
import {orderStudyWords} from './orderStudyWords.js';

export const SESSION_CARD_COUNT = 10;
const PREFETCHED_CARDS_PER_LEVEL = 30;

/**
 * Returns the operations behind flashcards and the placement test. Their
 * reviews argument lists the stored [wordId, review] pairs.
 */
export function createLearningService({
  dictionary,
  levelIndex,
  network,
  clock,
  random,
}) {
  const orderWords = (words, reviews) =>
    orderStudyWords(words, new Map(reviews), clock.now());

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
    if (sessionWords.length === 0) {
      throw new DictionaryError('offline', 'No card of the deck is cached');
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

  async function filterAvailableWords(words) {
    return network.isOnline()
      ? words
      : dictionary.filterCachedWords(words, {needsParadigm: false});
  }

  return {
    selectSessionWords,

    async selectLevelSessionWords(level, options) {
      const index = await levelIndex.load();
      const words = await filterAvailableWords(index.getLevelWords(level));
      return selectSessionWords(words, options);
    },

    loadCard: (word, options) => loadCard(word, {...options, dictionary}),

    /**
     * Caches the next cards of every level, and rejects at the first failure.
     * One card loads at a time, which leaves room under the request rate limit.
     */
    async prefetchCards({reviewsByLevel, lang, signal}) {
      const priority = REQUEST_PRIORITY.background;
      const index = await levelIndex.load({priority});
      const wordLists = CEFR_LEVELS.map(level =>
        orderWords(index.getLevelWords(level), reviewsByLevel[level]).slice(
          0,
          PREFETCHED_CARDS_PER_LEVEL,
        ),
      );
      for (const word of interleaveLists(wordLists)) {
        if (signal?.aborted) {
          return;
        }
        await loadCard(word, {lang, dictionary, priority, signal});
      }
    },

    async loadPlacementTest({lang, signal}) {
      const index = await levelIndex.load();
      // A homonym such as "tee" (road, tea) would have two correct options.
      const unambiguousWords = index.words.filter(
        ({lemma}) => index.findByLemma(lemma).length === 1,
      );
      return loadPlacementTest({
        levelWords: await filterAvailableWords(unambiguousWords),
        lang,
        loadSenses: word => dictionary.getSenses(word, {signal}),
        random,
      });
    },
  };
}
