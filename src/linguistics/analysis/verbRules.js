import {
  canBe,
  getWordsAfter,
  getWordsBefore,
  hasInClause,
  isCopula,
  isFiniteVerb,
  isImperative,
  isLikely,
  isNominative,
  isPastParticiple,
  isPredicate,
  isVerb,
  mustBe,
} from './readings.js';

const PERSONS_BY_PRONOUN = {mina: 1, meie: 1, sina: 2, teie: 2};

// Ekilex lists the sense "must" of these verbs as a separate homonym.
const MODAL_HOMONYMS = [
  {lemma: 'pidama', homonymNr: 2, complementCode: 'Sup'},
  {lemma: 'tulema', homonymNr: 2, complementCode: 'Inf'},
];

// The form that needs "ei" before it. "pole" contains its own negation.
const isConnegative = reading =>
  reading.isNegative && !reading.formCode.endsWith('N');

const isProhibitive = reading => reading.lemma === 'ära' && isVerb(reading);

/** "ei tee" is "does not do": after "ei", "tee" is not "road". */
export function selectVerbAfterNegation(reading, {previous}) {
  return (
    previous?.form === 'ei' &&
    (isConnegative(reading) || reading.mood === 'conditional')
  );
}

/** "pikk tee" (long road): without "ei", "tee" is not a negated verb. */
export function rejectConnegativeWithoutNegation(reading, {previous}) {
  return !isConnegative(reading) || previous?.form === 'ei';
}

/** "Ära mine" is "do not go", whereas "mine ära" is "go away". */
export function selectProhibitive(reading, word) {
  return (
    isProhibitive(reading) &&
    !isLikely(word.previous, isVerb) &&
    getWordsAfter(word).some(other =>
      canBe(other, ({formCode}) => formCode === reading.formCode),
    ) &&
    !getWordsBefore(word).some(other => mustBe(other, isPredicate))
  );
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
    isLikely(previous, ({pos}) => pos === 'conjunction')
  );
}

/** "Laual on sai" (bread is on the table): "sai" is not a second verb, "got". */
export function rejectSecondFiniteVerb(reading, word) {
  return (
    !isFiniteVerb(reading) ||
    !word.clause.some(other => other !== word && mustBe(other, isPredicate))
  );
}

/** "Ema viis lapse kooli": the clause needs a verb, so "viis" is "took". */
export function selectOnlyFiniteVerb(reading, word) {
  return (
    isFiniteVerb(reading) &&
    word.clause.length > 1 &&
    !word.clause.some(other => other !== word && mustBe(other, isPredicate))
  );
}

/** "on saanud" (has got): with "olema", a participle forms a compound tense. */
export function selectParticipleInCompoundTense(reading, word) {
  return isPastParticiple(reading) && hasInClause(word, isCopula);
}

/** "sa tulid" is "you came", whereas "nad tulid" is "they came". */
export function selectPersonOfSubject(reading, word) {
  return (
    reading.person !== null &&
    mustBe(word, isVerb) &&
    hasInClause(
      word,
      subject =>
        isNominative(subject) &&
        subject.number === reading.number &&
        (PERSONS_BY_PRONOUN[subject.lemma] ?? 3) === reading.person,
    )
  );
}

/** "peab maksma" is "must pay", whereas "peab sünnipäeva" is "holds a party". */
export function selectModalHomonym(reading, word) {
  const modal = MODAL_HOMONYMS.find(({lemma}) => lemma === reading.lemma);
  if (!modal) return true;
  const hasComplement = hasInClause(
    word,
    ({formCode}) => formCode === modal.complementCode,
  );
  return hasComplement === (reading.homonymNr === modal.homonymNr);
}
