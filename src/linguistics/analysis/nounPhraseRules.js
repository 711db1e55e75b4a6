import {isMeasure, isQuantityWord} from './nounClasses.js';
import {getPerson} from './persons.js';
import {
  createLemmaTest,
  isAdjective,
  isAgreeing,
  isCoordinator,
  isGenitive,
  isModifier,
  isName,
  isNominal,
  isNominative,
  isNoun,
  isNumeral,
  isPartitive,
} from './readings.js';
import {canBe, hasInClause, isLikely, mustBe} from './wordContext.js';

const isPossessivePronoun = createLemmaTest('oma tema meie teie');

const isQuantifier = reading =>
  (isQuantityWord(reading) ||
    isMeasure(reading) ||
    (isNumeral(reading) && !['üks', '1'].includes(reading.lemma))) &&
  (!isNominal(reading) || isNominative(reading));

/** "600 eurot kuus" is "a month": "kuus" (six) would have nothing to count. */
export function rejectNumeralAfterAmount(reading, {previous, next}) {
  return (
    !isNumeral(reading) ||
    !(isLikely(previous, isPartitive) || previous?.form === 'kord') ||
    canBe(next, isPartitive)
  );
}

/** "kella 9-15" (from 9 to 15 o'clock): "kella" is not an object. */
export function selectGenitiveOfClockTime(reading, {next}) {
  return (
    reading.lemma === 'kell' && isGenitive(reading) && isLikely(next, isNumeral)
  );
}

/** "kaks maja" (two houses), "palju raha" (much money). */
export function selectPartitiveAfterQuantifier(reading, {previous}) {
  return isPartitive(reading) && isLikely(previous, isQuantifier);
}

/** "suurt maja" (a big house): "maja" is partitive, as "suurt" is. */
export function selectAgreementWithModifier(reading, {previous}) {
  return (
    reading.pos !== 'pronoun' &&
    isLikely(previous, isModifier) &&
    canBe(previous, modifier => isAgreeing(modifier, reading))
  );
}

/** "vana mehe" (of an old man): "vana" is genitive, as "mehe" is. */
export function selectAgreementWithHead(reading, word) {
  const isAdverb = isLikely(word, ({pos}) => pos === 'adverb');
  return (
    isLikely(word.next, isAdverb ? isNoun : isNominal) &&
    canBe(word.next, head => isAgreeing(reading, head))
  );
}

// Postpositions outside the built-in table are case forms of nouns, and most
// unknown words are nouns.
const canBeHead = reading =>
  isNoun(reading) ||
  reading.source === 'ending' ||
  (reading.pos === 'adposition' && reading.source === 'dictionary');

// Skips adjectives and "kõige" (most).
function findHead(word) {
  const isAttribute = ({pos, lemma}) =>
    ['adjective', 'ordinal'].includes(pos) || lemma === 'kõige';
  return isLikely(word, isAttribute) ? findHead(word.next) : word;
}

/**
 * "maja uus uks" (the new door of the house): a noun before a noun phrase is
 * genitive, but a title before a name is not: "tädi Maali" (aunt Maali).
 */
export function selectGenitiveAttribute(reading, {next}) {
  const isTitle = reading.pos === 'noun' && isLikely(next, isName);
  return (
    isGenitive(reading) &&
    isNoun(reading) &&
    !isTitle &&
    isLikely(findHead(next), canBeHead)
  );
}

/** "Meie kodu on siin" (our home is here): "meie" is "our", not "we". */
export function selectPossessivePronoun(reading, word) {
  const hasOwnVerb = hasInClause(
    word,
    verb =>
      verb.person === getPerson(reading) && verb.number === reading.number,
  );
  return (
    isGenitive(reading) &&
    isPossessivePronoun(reading) &&
    isLikely(word.next, other => isNoun(other) || isAdjective(other)) &&
    (['oma', 'tema'].includes(word.form) || !hasOwnVerb)
  );
}

/** "sellist asja siin" (such a thing here): "sellist" can only be partitive. */
export function selectAgreementWithCertainModifier(reading, word) {
  const {previous} = word;
  return (
    previous?.readings.length === 1 &&
    // "see" (this) is as often a subject of its own.
    previous.form !== 'see' &&
    selectAgreementWithModifier(reading, word)
  );
}

/** "leiba ja kala" (bread and fish): joined words are in the same case. */
export function selectCaseOfConjunct(reading, {previous, next}) {
  const hasSameCase = other => isNominal(other) && other.case === reading.case;
  return (
    (isLikely(previous, isCoordinator) &&
      mustBe(previous.previous, hasSameCase)) ||
    (isLikely(next, isCoordinator) && mustBe(next.next, hasSameCase))
  );
}
