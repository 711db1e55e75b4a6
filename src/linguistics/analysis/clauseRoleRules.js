import {
  isAdjective,
  isConjunction,
  isCopula,
  isGenitive,
  isImperative,
  isModifier,
  isNominal,
  isNominative,
  isNoun,
  isPartitive,
  isPredicate,
  isVerbParticle,
} from './readings.js';
import {isMotionVerb, isTransferVerb, isTransitive} from './verbClasses.js';
import {
  canBe,
  getWordsBefore,
  hasInClause,
  isLikely,
  mustBe,
} from './wordContext.js';

const isAttribute = word =>
  isLikely(word, isModifier) && isLikely(word.next, isNominal);

const isNounSubject = reading => isNominative(reading) && !isAdjective(reading);

const followsPredicate = word =>
  getWordsBefore(word).some(other => isLikely(other, isPredicate));

// The subject is a nominative, or the personal ending of "loen" (I read). A
// nominative noun after the verb may be an object, so it yields to one before it.
function hasOtherSubject(word) {
  const isSubject = other =>
    mustBe(other, isNounSubject) &&
    !isAttribute(other) &&
    (!isLikely(other, isNoun) ||
      !followsPredicate(other) ||
      followsPredicate(word));
  return (
    hasInClause(word, ({person}) => person === 1 || person === 2) ||
    word.clause.some(other => other !== word && isSubject(other))
  );
}

const isObjectCase = reading =>
  isNominative(reading) || isGenitive(reading) || isPartitive(reading);

const hasOtherObject = word =>
  word.clause.some(
    other =>
      other !== word &&
      !isAttribute(other) &&
      canBe(other, followsPredicate(other) ? isObjectCase : isPartitive),
  );

const isActivePredicate = reading =>
  isPredicate(reading) &&
  reading.voice === 'personal' &&
  !isImperative(reading);

/** "läks poodi" (went to the shop), "viis lapse kooli" (took a child to school). */
export function selectDestination(reading, word) {
  // "läheb aega" is "it takes time".
  if (reading.case !== 'shortIllative' || reading.lemma === 'aeg') return false;
  return (
    hasInClause(word, isMotionVerb) ||
    (hasInClause(word, isTransferVerb) && hasOtherObject(word))
  );
}

/** "Mul pole raha", "Mul on raha vaja": what is absent or needed is partitive. */
export function selectPartitiveOfAbsence(reading, word) {
  return (
    isPartitive(reading) &&
    isNoun(reading) &&
    !hasOtherSubject(word) &&
    !hasInClause(word, other => isAdjective(other) && isNominative(other)) &&
    hasInClause(
      word,
      other =>
        (isCopula(other) && other.isNegative) ||
        ['vaja', 'tarvis'].includes(other.lemma),
    )
  );
}

/** "Ema loeb" (mother reads): a verb needs a subject in the nominative. */
export function selectSubject(reading, word) {
  return (
    isNominative(reading) &&
    !hasOtherSubject(word) &&
    word.clause.some(other =>
      canBe(
        other,
        verb =>
          isActivePredicate(verb) &&
          (verb.number ?? reading.number) === reading.number,
      ),
    )
  );
}

/** "Ema ja isa töötavad" (mother and father work): two singulars, a plural verb. */
export function selectCoordinatedSubject(reading, word) {
  const wordsBeforeVerb = word.clause.filter(other => !followsPredicate(other));
  return (
    isNominative(reading) &&
    wordsBeforeVerb.includes(word) &&
    wordsBeforeVerb.slice(1).some(other => isLikely(other, isConjunction)) &&
    hasInClause(
      word,
      ({person, number}) => person === 3 && number === 'plural',
    ) &&
    !hasInClause(word, ({formCode}) => formCode === 'PlN')
  );
}

/** "Sõin kala ära" (I ate the fish up): a finished action has a genitive object. */
export function selectTotalObject(reading, word) {
  const isResult = other =>
    other.case === 'translative' || isVerbParticle(other);
  return (
    isGenitive(reading) &&
    isNoun(reading) &&
    followsPredicate(word) &&
    hasInClause(word, isTransitive) &&
    !hasInClause(word, isImperative) &&
    hasInClause(word, verb => isActivePredicate(verb) && !verb.isNegative) &&
    (hasInClause(word, isResult) || !canBe(word, isPartitive))
  );
}

/** "Ma söön kala" (I am eating fish): any other object is partitive. */
export function selectPartitiveObject(reading, word) {
  return (
    isPartitive(reading) &&
    hasInClause(
      word,
      verb => isTransitive(verb) && verb.formCode !== 'PtsPtIps',
    )
  );
}

/** "Head päeva!" (have a good day): a genitive needs a noun or verb to govern it. */
export function rejectUngovernedGenitive(reading) {
  return !isGenitive(reading);
}

/** "Homme läheb ema poodi": "ema" (mother) is the subject, not "mother's shop". */
export function selectInvertedSubject(reading, word) {
  const needsSubject = verb =>
    verb.person === 3 && verb.number === reading.number && !isCopula(verb);
  return (
    isNounSubject(reading) &&
    isLikely(word.previous, needsSubject) &&
    !word.clause.some(other => other !== word && canBe(other, isNounSubject))
  );
}

/** "Joon kohvi piimaga": "kohvi" is the object, not "with coffee's milk". */
export function selectOnlyObject(reading, word) {
  const isAdverbial = other => isNoun(other) && !isObjectCase(other);
  return (
    isPartitive(reading) &&
    isNoun(reading) &&
    isLikely(
      word.previous,
      verb => isTransitive(verb) && isActivePredicate(verb),
    ) &&
    mustBe(word.next, isAdverbial) &&
    !word.next.next
  );
}

/** "Need on head" (these are good): after "olema", not the partitive "head". */
export function selectPluralPredicative(reading, word) {
  const isPlural = other => other.formCode === 'PlN';
  return (
    isPlural(reading) &&
    hasInClause(word, isCopula) &&
    hasInClause(word, isPlural)
  );
}
