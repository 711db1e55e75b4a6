import {getLevelRank} from '../../linguistics/levels.js';
import {shuffleItems} from '../learning/shuffleItems.js';

const MAX_MISSED_WORD_COUNT = 3;
// More than a round needs, because words with no translation are skipped.
const LEVEL_WORD_COUNT = 24;
// The irregular words ("minema", "tuba") are mostly A1, and must also be
// practised in the forms of later levels.
const LOWER_LEVEL_WORD_COUNT = 6;

// Excludes phrases ("aru saama"), whose word order varies, and abbreviations.
const SINGLE_WORD = /^\p{Ll}+$/u;

/** Returns the words of index that a round of kind at level can use. */
export function listTrainableWords(index, {kind, level}) {
  const levelRank = getLevelRank(level);
  return index.words.filter(
    word =>
      word.pos === kind &&
      getLevelRank(word.cefr) <= levelRank &&
      SINGLE_WORD.test(word.lemma),
  );
}

/**
 * Returns the words to try for a round, in order: those of misses ([{wordId,
 * formCode}]), then a random sample that is mostly of level itself.
 */
export function selectCandidates(words, {level, misses, random}) {
  const missedFormCodes = new Map(
    misses.map(({wordId, formCode}) => [wordId, formCode]),
  );
  const sampleWords = (predicate, count) =>
    shuffleItems(words.filter(predicate), random).slice(0, count);

  const missedWords = sampleWords(
    word => missedFormCodes.has(word.wordId),
    MAX_MISSED_WORD_COUNT,
  );
  const otherWords = [
    ...sampleWords(word => word.cefr === level, LEVEL_WORD_COUNT),
    ...sampleWords(word => word.cefr !== level, LOWER_LEVEL_WORD_COUNT),
  ].filter(word => !missedWords.includes(word));

  return [
    ...missedWords.map(word => ({
      ...word,
      missedFormCode: missedFormCodes.get(word.wordId),
    })),
    ...shuffleItems(otherWords, random),
  ];
}
