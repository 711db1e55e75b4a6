import {isTimeNoun} from './nounClasses.js';
import {
  createLemmaTest,
  isAdjective,
  isAgreeing,
  isCoordinator,
  isFiniteVerb,
  isGenitive,
  isNominal,
  isNominative,
  isNoun,
} from './readings.js';
import {canBe, hasInClause, isLikely, mustBe} from './wordContext.js';

const hasFormCode = code => reading => reading.formCode === code;

// Common homonyms with the same forms, and the word that signals the second one.
const HOMONYM_CUES = new Map([
  ['pidama', hasFormCode('Sup')], // 1 hold, 2 must
  ['tulema', hasFormCode('Inf')], // 1 come, 2 have to
  ['tee', createLemmaTest('jooma keetma kohv tass suhkur sidrun kuum')], // 1 road, 2 tea
  ['kurk', createLemmaTest('valutama valus haige kibe')], // 1 cucumber, 2 throat
]);

/** "peab maksma" is "must pay", whereas "peab sünnipäeva" is "holds a party". */
export function selectHomonymByCue(reading, word) {
  const isCue = HOMONYM_CUES.get(reading.lemma);
  return !isCue || hasInClause(word, isCue) === (reading.homonymNr === 2);
}

/**
 * A case form that has become an adverb is that adverb, unless it agrees with a
 * neighbour or follows a period: "lõpuks" is "finally", but "heaks lõpuks" is
 * "for a good end" and "kuu lõpuks" is "by the end of the month".
 */
export function selectLexicalizedAdverb(reading, word) {
  const {previous, next} = word;
  const isAdverbial =
    reading.pos === 'adverb' ||
    (reading.pos === 'adposition' && canBe(previous, isGenitive));
  const isInNounPhrase = other =>
    (reading.pos === 'adverb' &&
      isNoun(other) &&
      canBe(previous, period => isTimeNoun(period) && isGenitive(period))) ||
    canBe(previous, modifier => isAgreeing(modifier, other)) ||
    canBe(next, head => isNoun(head) && isAgreeing(other, head));
  return (
    isAdverbial &&
    (reading.cefr !== null || word.form.endsWith('lt')) &&
    isLikely(word, other => isNominal(other) && other.lemma !== word.form) &&
    !canBe(word, isInNounPhrase)
  );
}

/** "minust vanem" (older than me), "kõige vanem" (oldest): not "a parent". */
export function selectComparative(reading, {previous, next}) {
  return (
    isAdjective(reading) &&
    reading.lemma.endsWith('m') &&
    (previous?.form === 'kõige' ||
      next?.form === 'kui' ||
      isLikely(previous, other => other.case === 'elative'))
  );
}

/** "leib ja või" (bread and butter): "või" (or) would have nothing to join. */
export function rejectDanglingConjunction(reading, {previous, next}) {
  const isSubject =
    !previous &&
    mustBe(next, isFiniteVerb) &&
    canBe(next, ({formCode}) => formCode.endsWith('Sg3')) &&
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
