import {
  canBe,
  createLemmaTest,
  hasInClause,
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

const hasFormCode = code => reading => reading.formCode === code;

// Common homonyms with the same forms, and the word that signals the second one.
const HOMONYM_CUES = new Map([
  ['pidama', hasFormCode('Sup')], // 1 hold, 2 must
  ['tulema', hasFormCode('Inf')], // 1 come, 2 have to
  ['tee', createLemmaTest('jooma keetma kohv tass suhkur sidrun kuum')], // 1 road, 2 tea
]);

/** "peab maksma" is "must pay", whereas "peab sünnipäeva" is "holds a party". */
export function selectHomonymByCue(reading, word) {
  const isCue = HOMONYM_CUES.get(reading.lemma);
  return !isCue || hasInClause(word, isCue) === (reading.homonymNr === 2);
}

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
