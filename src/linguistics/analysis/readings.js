import {VERB_PARTICLES} from '../function-words/adverbs.js';

/**
 * The vocabulary of the grammar rules. A reading is an analysis with the
 * features of its morph code. A word is {form, readings, previous, next,
 * clause}, where readings are those that no rule has excluded, best first.
 */

/** Returns a test for the lemmas in lines, which are separated by spaces. */
export function createLemmaTest(...lines) {
  const lemmas = new Set(lines.flatMap(line => line.split(' ')));
  return reading => lemmas.has(reading.lemma);
}

const isDeterminer = createLemmaTest(
  'see need too kõik iga mingi mõni muu sama teine ükski kumbki mitu terve',
  'selline milline niisugune missugune igasugune samasugune mõlemad',
);
const isCoordinatorLemma = createLemmaTest('ja ning või ega');

/** True if word exists and has a reading that satisfies predicate. */
export const canBe = (word, predicate) =>
  Boolean(word?.readings.some(predicate));

/** True if word exists and all its readings satisfy predicate. */
export const mustBe = (word, predicate) =>
  canBe(word, predicate) && word.readings.every(predicate);

/** True if word exists and its best reading satisfies predicate. */
export const isLikely = (word, predicate) =>
  Boolean(word?.readings[0] && predicate(word.readings[0]));

export const getWordsBefore = word =>
  word.clause.slice(0, word.clause.indexOf(word));

export const getWordsAfter = word =>
  word.clause.slice(word.clause.indexOf(word) + 1);

/** True if another word in the clause of word is likely to satisfy predicate. */
export const hasInClause = (word, predicate) =>
  word.clause.some(other => other !== word && isLikely(other, predicate));

export const isNominal = reading => reading.wordClass === 'nominal';
export const isNominative = reading => reading.case === 'nominative';
export const isGenitive = reading => reading.case === 'genitive';
export const isPartitive = reading => reading.case === 'partitive';

export const isNoun = reading =>
  reading.pos === 'noun' || reading.pos === 'properNoun';

/** An adjective, determiner or numeral: it agrees with the noun after it. */
export const isModifier = reading =>
  isNominal(reading) &&
  (['adjective', 'ordinal', 'numeral'].includes(reading.pos) ||
    isDeterminer(reading));

export const isVerb = reading => reading.pos === 'verb';
export const isFiniteVerb = reading => reading.mood !== null;
export const isImperative = reading => reading.mood === 'imperative';
export const isCopula = reading => reading.lemma === 'olema';

export const isPastParticiple = reading =>
  reading.nonFinite === 'participle' && reading.tense === 'past';

/** A finite verb, or the participle of a negated past: "ei tulnud". */
export const isPredicate = reading =>
  isFiniteVerb(reading) || reading.isNegative;

export const isVerbParticle = reading =>
  reading.pos === 'adverb' && Object.hasOwn(VERB_PARTICLES, reading.lemma);

export const isCoordinator = reading =>
  reading.pos === 'conjunction' && isCoordinatorLemma(reading);

// Before a noun in one of these cases, a modifier is in the genitive.
const NON_AGREEING_CASES = ['terminative', 'essive', 'abessive', 'comitative'];

const isIllative = reading =>
  ['illative', 'shortIllative'].includes(reading.case);

/** True if modifier has the number and case that head requires. */
export function isAgreeing(modifier, head) {
  if (!isModifier(modifier) || !isNominal(head)) return false;
  if (modifier.number !== head.number) return false;
  if (NON_AGREEING_CASES.includes(head.case)) return isGenitive(modifier);
  return modifier.case === head.case || [modifier, head].every(isIllative);
}

const PERSONS_BY_PRONOUN = new Map([
  ['mina', 1],
  ['meie', 1],
  ['sina', 2],
  ['teie', 2],
]);

/** Returns the person of the verb that has reading as its subject. */
export const getPerson = reading => PERSONS_BY_PRONOUN.get(reading.lemma) ?? 3;
