import {
  canBe,
  isAgreeing,
  isCoordinator,
  isFiniteVerb,
  isGenitive,
  isLikely,
  isNominal,
  isNominative,
  isNoun,
  mustBe,
} from './readings.js';

/**
 * A case form that has become an adverb is that adverb, unless it agrees with a
 * neighbour: "lõpuks" is "finally", but "heaks lõpuks" is "for a good end".
 */
export function selectLexicalizedAdverb(reading, word) {
  const {previous, next} = word;
  const isAdverbial =
    reading.pos === 'adverb' ||
    (reading.pos === 'adposition' && canBe(previous, isGenitive));
  const isInNounPhrase = other =>
    canBe(previous, modifier => isAgreeing(modifier, other)) ||
    canBe(next, head => isNoun(head) && isAgreeing(other, head));
  return (
    isAdverbial &&
    (reading.cefr !== null || word.form.endsWith('lt')) &&
    isLikely(word, other => isNominal(other) && other.lemma !== word.form) &&
    !canBe(word, isInNounPhrase)
  );
}

/** "leib ja või" (bread and butter): "või" (or) would have nothing to join. */
export function rejectDanglingConjunction(reading, {previous, next}) {
  const isSubject =
    !previous &&
    mustBe(next, isFiniteVerb) &&
    !isLikely(next.next, isNominative);
  return !isCoordinator(reading) || (Boolean(next) && !isSubject);
}

/** "Ostsin neid" (I bought some of these): things are "need", not "nemad". */
export function selectDemonstrativeForThings(reading) {
  return (
    reading.lemma === 'need' &&
    ['partitive', 'illative', 'inessive', 'elative'].includes(reading.case)
  );
}

/**
 * The rules after this one only choose a case. "Ma ei tea, kuid tulen" (I do
 * not know, but I will come) must not turn "kuid" into the object "months".
 */
export function selectBestWord(reading, {readings: [best]}) {
  return reading.lemma === best.lemma && reading.pos === best.pos;
}
