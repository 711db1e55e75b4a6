import {isCapitalized} from './letterCase.js';

const NOUN_SUFFIX = /(mine|lane|kene|istu)$/;
const ADJECTIVE_SUFFIX = /(ne|lik|tu|kas|jas|[aeiu]v|[aei]m|väärt)$/;
const PARTICIPLE_SUFFIX = /([ntd]ud|mata)$/;

/**
 * Returns the likely part of speech of a word that the level index lacks.
 * A paradigm only tells verbs, nominals and indeclinable words apart.
 */
export function guessPos(lemma, wordClass) {
  if (isCapitalized(lemma)) return 'properNoun';
  if (wordClass === 'verb') return 'verb';
  if (wordClass === 'indeclinable') {
    return PARTICIPLE_SUFFIX.test(lemma) ? 'adjective' : 'adverb';
  }
  if (wordClass !== 'nominal') return null;
  const isAdjective = ADJECTIVE_SUFFIX.test(lemma) && !NOUN_SUFFIX.test(lemma);
  return isAdjective ? 'adjective' : 'noun';
}
