/** Case names by Ekilex case code, in the order of Estonian grammars. */
export const CASES_BY_CODE = {
  N: 'nominative',
  G: 'genitive',
  P: 'partitive',
  Adt: 'shortIllative',
  Ill: 'illative',
  In: 'inessive',
  El: 'elative',
  All: 'allative',
  Ad: 'adessive',
  Abl: 'ablative',
  Tr: 'translative',
  Ter: 'terminative',
  Es: 'essive',
  Ab: 'abessive',
  Kom: 'comitative',
};

/** These cases are the genitive plus an ending: toa + s, tubade + s. */
export const CASE_ENDINGS_BY_CODE = {
  Ill: 'sse',
  In: 's',
  El: 'st',
  All: 'le',
  Ad: 'l',
  Abl: 'lt',
  Tr: 'ks',
  Ter: 'ni',
  Es: 'na',
  Ab: 'ta',
  Kom: 'ga',
};

/** Returns 'SgAll' for the ending 'le', or null if it is not a case ending. */
export function findSingularCode(ending) {
  const caseCode = Object.keys(CASE_ENDINGS_BY_CODE).find(
    code => CASE_ENDINGS_BY_CODE[code] === ending,
  );
  return caseCode ? `Sg${caseCode}` : null;
}

export const INDECLINABLE_CODE = 'ID';

const NUMBERS = {Sg: 'singular', Pl: 'plural'};
const MOODS = {
  Ind: 'indicative',
  Knd: 'conditional',
  Kvt: 'quotative',
  Imp: 'imperative',
};
const TENSES = {Pr: 'present', Ipf: 'past', Pt: 'past'};
const NON_FINITE_KINDS = {Sup: 'supine', Inf: 'infinitive', Ger: 'gerund'};

const NOMINAL_CODE = /^(Sg|Pl)([A-Z][a-z]*)$/;
const FINITE_CODE =
  /^(Ind|Knd|Kvt|Imp)(Pr|Ipf|Pt)(?:(Sg|Pl)([123])|(Ps|Ips))([_N]?)$/;
const PARTICIPLE_CODE = /^Pts(Pr|Pt)(Ps|Ips)(Neg|N)?$/;
const NON_FINITE_CODE = /^(Sup|Inf|Ger)(?:(Ips)|(In|El|Tr|Ab))?(N?)$/;

const NO_FEATURES = {
  wordClass: null,
  number: null,
  case: null,
  mood: null,
  tense: null,
  person: null,
  voice: null,
  nonFinite: null,
  isNegative: false,
};

const parseVoice = code => (code === 'Ips' ? 'impersonal' : 'personal');

function parseNominalCode(code) {
  const [, number, caseCode] = NOMINAL_CODE.exec(code) ?? [];
  if (!CASES_BY_CODE[caseCode]) return null;
  return {
    wordClass: 'nominal',
    number: NUMBERS[number],
    case: CASES_BY_CODE[caseCode],
  };
}

function parseFiniteCode(code) {
  const match = FINITE_CODE.exec(code);
  if (!match) return null;
  const [, mood, tense, number, person, voice, negation] = match;
  return {
    wordClass: 'verb',
    mood: MOODS[mood],
    tense: TENSES[tense],
    number: NUMBERS[number] ?? null,
    person: person ? Number(person) : null,
    voice: parseVoice(voice),
    isNegative: Boolean(negation),
  };
}

function parseParticipleCode(code) {
  const match = PARTICIPLE_CODE.exec(code);
  if (!match) return null;
  const [, tense, voice, negation] = match;
  return {
    wordClass: 'verb',
    nonFinite: 'participle',
    tense: TENSES[tense],
    voice: parseVoice(voice),
    isNegative: Boolean(negation),
  };
}

function parseNonFiniteCode(code) {
  const match = NON_FINITE_CODE.exec(code);
  if (!match) return null;
  const [, kind, voice, caseCode, negation] = match;
  return {
    wordClass: 'verb',
    nonFinite: NON_FINITE_KINDS[kind],
    case: CASES_BY_CODE[caseCode] ?? null,
    voice: parseVoice(voice),
    isNegative: Boolean(negation),
  };
}

// Ekilex has about 100 codes, and ranking reads each one many times.
const featuresByCode = new Map([
  [INDECLINABLE_CODE, {...NO_FEATURES, wordClass: 'indeclinable'}],
  ['Neg', {...NO_FEATURES, wordClass: 'verb', isNegative: true}],
]);

/**
 * Returns the features of an Ekilex morph code. A feature that does not apply
 * is null, as are all features of a null or unknown code.
 *
 * wordClass: 'nominal' | 'verb' | 'indeclinable'
 * number: 'singular' | 'plural'
 * case: a value of CASES_BY_CODE; also set for the supines -mas, -mast,
 *   -maks and -mata
 * mood: 'indicative' | 'conditional' | 'quotative' | 'imperative'; set exactly
 *   for finite forms
 * tense: 'present' | 'past'
 * person: 1 | 2 | 3
 * voice: 'personal' | 'impersonal'
 * nonFinite: 'supine' (-ma) | 'infinitive' (-da) | 'gerund' (-des) |
 *   'participle'
 * isNegative: true for the form after "ei" (ei tea) and for a form that
 *   contains the negation (pole)
 */
export function parseMorphCode(code) {
  let features = featuresByCode.get(code);
  if (!features) {
    features = {
      ...NO_FEATURES,
      ...(parseNominalCode(code) ??
        parseFiniteCode(code) ??
        parseParticipleCode(code) ??
        parseNonFiniteCode(code)),
    };
    featuresByCode.set(code, features);
  }
  return features;
}
