import {VERB_PARTICLES} from '../function-words/adverbs.js';
import {parseMorphCode} from '../morphCodes.js';
import {createWordSet} from '../tables.js';

/** A reading is an analysis with the features of its morph code. */
export const createReading = analysis => ({
  ...analysis,
  ...parseMorphCode(analysis?.formCode),
});

/** Returns a test for the whitespace-separated lemmas in lines. */
export function createLemmaTest(...lines) {
  const lemmas = createWordSet(lines.join(' '));
  return reading => lemmas.has(reading?.lemma);
}

const isDeterminer = createLemmaTest(
  'see need too kõik iga mingi mõni muu sama teine ükski kumbki mitu terve',
  'selline milline niisugune missugune igasugune samasugune mõlemad',
);
const isCoordinatorLemma = createLemmaTest('ja ning või ega');

export const isNominal = reading => reading.wordClass === 'nominal';
export const isNominative = reading => reading.case === 'nominative';
export const isGenitive = reading => reading.case === 'genitive';
export const isPartitive = reading => reading.case === 'partitive';

export const isName = reading => reading.pos === 'properNoun';
export const isNoun = reading => reading.pos === 'noun' || isName(reading);
export const isAdjective = reading => reading.pos === 'adjective';
export const isNumeral = reading => reading.pos === 'numeral';
export const isConjunction = reading => reading.pos === 'conjunction';

/** An adjective, determiner or numeral: it agrees with the noun after it. */
export const isModifier = reading =>
  isNominal(reading) &&
  (['adjective', 'ordinal', 'numeral'].includes(reading.pos) ||
    isDeterminer(reading));

export const isVerb = reading => reading.pos === 'verb';
export const isFiniteVerb = reading => reading.mood !== null;
export const isImperative = reading => reading.mood === 'imperative';
export const isCopula = reading => reading.lemma === 'olema';

/** The "ära" of "ära mine" (do not go), as opposed to the particle "away". */
export const isProhibitive = reading =>
  reading.lemma === 'ära' && isVerb(reading);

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

/** True if modifier has the case that head requires. */
export const agreesInCase = (modifier, head) =>
  NON_AGREEING_CASES.includes(head.case)
    ? isGenitive(modifier)
    : modifier.case === head.case || [modifier, head].every(isIllative);

/** True if modifier has the number and case that head requires. */
export const isAgreeing = (modifier, head) =>
  isModifier(modifier) &&
  isNominal(head) &&
  modifier.number === head.number &&
  agreesInCase(modifier, head);
