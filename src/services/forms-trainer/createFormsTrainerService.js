import {pickGloss} from '../../linguistics/glosses.js';
import {DictionaryError} from '../http/DictionaryError.js';
import {createRoundBuilder} from './createRoundBuilder.js';
import {listTrainableWords, selectCandidates} from './selectCandidates.js';

// A word takes two requests, so a batch uses half of the request rate limit.
const BATCH_SIZE = 4;

export function createFormsTrainerService({
  dictionary,
  levelIndex,
  network,
  random,
}) {
  async function loadWord({wordId, lemma, missedFormCode}, options) {
    const [{forms}, glosses] = await Promise.all([
      dictionary.getParadigm(wordId, options),
      dictionary.getGlosses({wordId, lemma}, options),
    ]);
    return {wordId, lemma, missedFormCode, forms, glosses};
  }

  /**
   * Resolves to the words that loaded. Rejects if none did, unless their ids
   * have only vanished from the dictionary.
   */
  async function loadBatch(candidates, options) {
    const results = await Promise.allSettled(
      candidates.map(candidate => loadWord(candidate, options)),
    );
    const words = results.flatMap(({value}) => value ?? []);
    const failure = results.find(
      ({reason}) => reason && reason.kind !== 'notFound',
    );
    if (failure && words.length === 0) {
      throw failure.reason;
    }
    return words;
  }

  /**
   * Resolves to {prompts, errorKind}. onProgress receives the prompts loaded so
   * far, and later calls only append to them.
   *
   * Offline, or once the dictionary fails, the round continues with cached
   * words, may be shorter, and has errorKind set. Rejects with a
   * DictionaryError if there is no prompt at all.
   */
  async function loadRound(
    {kind, level, lang, misses = []},
    {signal, onProgress} = {},
  ) {
    const words = listTrainableWords(await levelIndex.load(), {kind, level});
    const round = createRoundBuilder({kind, level, random});

    async function addPrompts(pool, options) {
      const candidates = selectCandidates(pool, {level, misses, random});
      while (candidates.length > 0 && !round.isFull()) {
        const batch = await loadBatch(
          candidates.splice(0, BATCH_SIZE),
          options,
        );
        round.addWords(batch.filter(word => pickGloss(word.glosses, lang)));
        onProgress?.(round.getPrompts());
      }
    }

    async function addCachedPrompts() {
      const cachedWords = await dictionary.filterCachedWords(
        words.filter(word => !round.hasWord(word.wordId)),
        {needsParadigm: true},
      );
      await addPrompts(cachedWords, {signal, cacheOnly: true});
    }

    const errorKind = network.isOnline()
      ? await catchErrorKind(addPrompts(words, {signal}))
      : 'offline';
    if (errorKind) {
      await catchErrorKind(addCachedPrompts());
    }
    round.repeatWords();

    if (round.getPrompts().length === 0) {
      throw new DictionaryError(
        errorKind ?? 'notFound',
        `No prompt is available for kind=${kind}, level=${level}`,
      );
    }
    return {prompts: round.getPrompts(), errorKind};
  }

  return {loadRound};
}

/** Resolves to the kind of a failed lookup, or null. Cancellation and other errors propagate. */
async function catchErrorKind(lookup) {
  try {
    await lookup;
    return null;
  } catch (error) {
    if (error instanceof DictionaryError && error.kind !== 'cancelled') {
      return error.kind;
    }
    throw error;
  }
}
