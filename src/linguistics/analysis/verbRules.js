import {getLevelRank} from '../levels.js';
import {getPerson} from './persons.js';
import {
  isAdjective,
  isAgreeing,
  isConjunction,
  isCopula,
  isFiniteVerb,
  isImperative,
  isNominative,
  isPastParticiple,
  isPredicate,
  isProhibitive,
  isVerb,
} from './readings.js';
import {
  canBe,
  getWordsAfter,
  getWordsBefore,
  hasInClause,
  isLikely,
  mustBe,
} from './wordContext.js';

// The form that needs "ei" before it. "pole" contains its own negation.
const isConnegative = reading =>
  reading.isNegative && !reading.formCode.endsWith('N');

// "palun" (I ask) usually means "please" and accompanies another verb.
const hasOtherPredicate = word =>
  word.clause.some(
    other =>
      other !== word && other.form !== 'palun' && mustBe(other, isPredicate),
  );

const isAsCommon = (reading, other) =>
  getLevelRank(reading.cefr) <= getLevelRank(other.cefr);

const hasMatchingSubject = (verb, word) =>
  hasInClause(
    word,
    subject =>
      isNominative(subject) &&
      !isAdjective(subject) &&
      subject.number === verb.number &&
      getPerson(subject) === verb.person,
  );

/** "ei tee" is "does not do": after "ei", "tee" is not "road". */
export function selectVerbAfterNegation(reading, {previous}) {
  return (
    previous?.form === 'ei' &&
    (isConnegative(reading) || reading.mood === 'conditional')
  );
}

/** "pikk tee" (long road): without "ei", "tee" is not a negated verb. */
export function rejectConnegativeWithoutNegation(reading, {previous}) {
  return !isConnegative(reading) || ['ei', 'ega'].includes(previous?.form);
}

/** "Ära mine" is "do not go", whereas "mine ära" is "go away". */
export function selectProhibitive(reading, word) {
  const isCommand =
    word.form === 'ära' &&
    !getWordsBefore(word).some(other => mustBe(other, isPredicate)) &&
    getWordsAfter(word).some(other => canBe(other, isImperative));
  return isProhibitive(reading) === isCommand;
}

/** "Ära seda tee" (do not do that): "ära" needs an imperative. */
export function selectImperativeAfterProhibitive(reading, word) {
  const verb = getWordsBefore(word).findLast(other => mustBe(other, isVerb));
  return isImperative(reading) && mustBe(verb, isProhibitive);
}

/** "See on minu tee" (this is my road): a command starts its clause. */
export function rejectLateImperative(reading, {previous}) {
  return (
    reading.formCode !== 'ImpPrSg2' ||
    !previous ||
    ['palun', 'siis'].includes(previous.form) ||
    isLikely(previous, isConjunction)
  );
}

/** "Laual on sai" (bread is on the table): "sai" is not a second verb, "got". */
export function rejectSecondFiniteVerb(reading, word) {
  // Informal text omits commas, so a second verb is likelier than a rare word.
  const isCommonAlternative = other =>
    !isFiniteVerb(other) && (other.cefr !== null || reading.cefr === null);
  return !(
    isFiniteVerb(reading) &&
    hasOtherPredicate(word) &&
    canBe(word, isCommonAlternative)
  );
}

/**
 * "Tee uks lahti" (open the door): a clause needs a verb, so "tee" is "do".
 * It displaces a more common noun only with a matching subject or in the
 * conditional, which is more frequent than the translative case in -ks.
 */
export function selectOnlyFiniteVerb(reading, word) {
  const [best] = word.readings;
  const isPlausible =
    isAsCommon(reading, best) ||
    (reading.cefr !== null &&
      (isVerb(best) ||
        reading.mood === 'conditional' ||
        hasMatchingSubject(reading, word)));
  return (
    isFiniteVerb(reading) &&
    isPlausible &&
    best.wordClass !== 'indeclinable' &&
    hasInClause(word, ({pos}) => pos !== 'conjunction') &&
    !hasOtherPredicate(word)
  );
}

/** "põnevad reisid" (exciting trips): after its adjective, not "you travel". */
export function rejectVerbAfterAdjective(reading, word) {
  const isModified = canBe(word, head =>
    mustBe(
      word.previous,
      other => isAdjective(other) && isAgreeing(other, head),
    ),
  );
  return !(isFiniteVerb(reading) && isModified);
}

/** "on saanud" (has got): with "olema", a participle forms a compound tense. */
export function selectParticipleInCompoundTense(reading, word) {
  return isPastParticiple(reading) && hasInClause(word, isCopula);
}

/** "sa tulid" is "you came", whereas "nad tulid" is "they came". */
export function selectPersonOfSubject(reading, word) {
  return mustBe(word, isVerb) && hasMatchingSubject(reading, word);
}
