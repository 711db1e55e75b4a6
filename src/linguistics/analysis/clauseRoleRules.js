import {
  canBe,
  getWordsBefore,
  hasInClause,
  isCopula,
  isGenitive,
  isImperative,
  isLikely,
  isModifier,
  isNominal,
  isNominative,
  isPartitive,
  isPredicate,
  isVerb,
  mustBe,
} from './readings.js';

// Verbs whose subject moves to a place, and verbs that move their object.
const MOTION_VERBS = new Set(
  'minema tulema sõitma jõudma jääma kolima astuma jooksma lendama sattuma kukkuma saabuma kuuluma'.split(
    ' ',
  ),
);
const TRANSFER_VERBS = new Set(
  'panema viima tooma saatma viskama jätma'.split(' '),
);

const hasSubject = word =>
  word.clause.some(
    other =>
      other !== word &&
      mustBe(other, isNominative) &&
      !(isLikely(other, isModifier) && isLikely(other.next, isNominal)) &&
      !isLikely(other, ({pos}) => pos === 'adjective'),
  );

const takesNounSubject = verb =>
  isPredicate(verb) &&
  verb.voice === 'personal' &&
  !isImperative(verb) &&
  (verb.person ?? 3) === 3;

/** "läks poodi" (went to the shop): a verb of motion takes a destination. */
export function selectDestination(reading, word) {
  if (reading.case !== 'shortIllative') return false;
  return hasInClause(
    word,
    ({lemma}) => MOTION_VERBS.has(lemma) || TRANSFER_VERBS.has(lemma),
  );
}

/** "Mul pole raha" (I have no money): what does not exist is partitive. */
export function selectPartitiveAfterNegation(reading, word) {
  return (
    isPartitive(reading) &&
    reading.pos !== 'adjective' &&
    getWordsBefore(word).some(other =>
      isLikely(
        other,
        verb => verb.isNegative && !(isCopula(verb) && hasSubject(word)),
      ),
    )
  );
}

/** "Ema loeb" (mother reads): a third-person verb needs a nominative. */
export function selectSubject(reading, word) {
  return (
    isNominative(reading) &&
    isLikely(word, isNominal) &&
    !hasSubject(word) &&
    word.clause.some(other =>
      canBe(
        other,
        verb =>
          takesNounSubject(verb) &&
          (verb.number ?? reading.number) === reading.number,
      ),
    )
  );
}

/** "Ma söön kala" (I eat fish): beside the subject, a noun is the object. */
export function selectPartitiveObject(reading, word) {
  return (
    isPartitive(reading) &&
    isLikely(word, isNominal) &&
    hasInClause(word, verb => isVerb(verb) && !isCopula(verb))
  );
}

/** "Siin on vett ja õli": a genitive with no noun after it has no role. */
export function rejectGenitiveWithoutHead(reading) {
  return !isGenitive(reading);
}
