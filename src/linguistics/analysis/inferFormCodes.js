import {CASE_ENDINGS_BY_CODE, INDECLINABLE_CODE} from '../morphCodes.js';

const INDECLINABLE_POS = [
  'adverb',
  'adposition',
  'conjunction',
  'interjection',
];

// Endings that identify a form of any verb, whatever its stem.
const VERB_CODES_BY_ENDING = {
  b: ['IndPrSg3'],
  vad: ['IndPrPl3'],
  akse: ['IndPrIps'],
  nud: ['PtsPtPs', 'PtsPtPsNeg'],
};

// Endings that identify a form when they follow the unchanged stem of the
// lemma: "ela" + "sin" from "elama".
const VERB_CODES_BY_STEM_ENDING = {
  ma: ['Sup'],
  mas: ['SupIn'],
  mast: ['SupEl'],
  mata: ['SupAb'],
  n: ['IndPrSg1'],
  me: ['IndPrPl1'],
  te: ['IndPrPl2'],
  sin: ['IndIpfSg1'],
  s: ['IndIpfSg3'],
  is: ['IndIpfSg3'],
  sime: ['IndIpfPl1'],
  site: ['IndIpfPl2'],
  sid: ['IndIpfPl3', 'IndIpfSg2'],
  ks: ['KndPrPs'],
};

function inferVerbCodes(form, lemma) {
  const stem = lemma.slice(0, -'ma'.length);
  const match =
    Object.entries(VERB_CODES_BY_STEM_ENDING).find(
      ([ending]) => form === stem + ending,
    ) ??
    Object.entries(VERB_CODES_BY_ENDING).find(
      // "kasvad" (you grow) is the stem "kasva" + d, not a form in -vad.
      ([ending]) => form.endsWith(ending) && form !== `${stem}d`,
    );
  return match?.[1] ?? null;
}

// "majas" is "maja" + s.
function inferNominalCodes(form, lemma) {
  const match = Object.entries(CASE_ENDINGS_BY_CODE).find(
    ([, ending]) => form === lemma + ending,
  );
  return match && /[aeiouõäöü]$/.test(lemma) ? [`Sg${match[0]}`] : null;
}

/**
 * Returns the morph codes of form, which is known to be a form of the word,
 * when its spelling makes them certain. Returns null when only the paradigm
 * can tell.
 */
export function inferFormCodes(form, {lemma, pos}) {
  if (!pos) return null;
  if (INDECLINABLE_POS.includes(pos)) {
    return form === lemma ? [INDECLINABLE_CODE] : null;
  }
  return pos === 'verb'
    ? inferVerbCodes(form, lemma)
    : inferNominalCodes(form, lemma);
}
