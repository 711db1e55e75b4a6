import {findSingularCode, INDECLINABLE_CODE} from '../morphCodes.js';

export const isIndeclinablePos = pos =>
  ['adverb', 'adposition', 'conjunction', 'interjection'].includes(pos);

// Endings that identify a form of any verb, whatever its stem.
const VERB_CODES_BY_ENDING = [
  ['b', 'IndPrSg3'],
  ['akse', 'IndPrIps'],
  ['nud', 'PtsPtPs', 'PtsPtPsNeg'],
];

// Endings that identify a form when they follow the unchanged stem of the
// lemma: "ela" + "sin" from "elama".
const VERB_CODES_BY_STEM_ENDING = [
  ['ma', 'Sup'],
  ['mas', 'SupIn'],
  ['mast', 'SupEl'],
  ['mata', 'SupAb'],
  ['n', 'IndPrSg1'],
  ['d', 'IndPrSg2'],
  ['me', 'IndPrPl1'],
  ['te', 'IndPrPl2'],
  ['vad', 'IndPrPl3'],
  ['sin', 'IndIpfSg1'],
  ['s', 'IndIpfSg3'],
  ['is', 'IndIpfSg3'],
  ['sime', 'IndIpfPl1'],
  ['site', 'IndIpfPl2'],
  ['sid', 'IndIpfPl3', 'IndIpfSg2'],
  ['ks', 'KndPrPs'],
];

const findCodes = (table, isMatch) =>
  table.find(([ending]) => isMatch(ending))?.slice(1) ?? null;

function inferVerbCodes(form, lemma) {
  const stem = lemma.replace(/ma$/, '');
  return (
    findCodes(VERB_CODES_BY_STEM_ENDING, ending => form === stem + ending) ??
    findCodes(VERB_CODES_BY_ENDING, ending => form.endsWith(ending))
  );
}

function inferNominalCodes(form, lemma) {
  // A genitive ends in a vowel, so "kool" can only be the nominative. A final
  // -d, -s or -t could also be an ending.
  if (form === lemma && /([^aeiouõäöüdst]|[lm]ine)$/.test(lemma))
    return ['SgN'];
  // "maja" + s, "inimese" + le.
  const genitive = lemma.replace(/ne$/, 'se');
  // "väike" and "käsi" end in a vowel, but their genitive has another stem.
  if (/([^aeiouõäöü]|ke|si)$/.test(genitive)) return null;
  const code =
    form.startsWith(genitive) && findSingularCode(form.slice(genitive.length));
  return code ? [code] : null;
}

/**
 * Returns the morph codes of form, which is known to be a form of the word,
 * when its spelling makes them certain. Returns null when only the paradigm
 * can tell.
 */
export function inferFormCodes(form, {lemma, pos}) {
  if (!pos) return null;
  if (isIndeclinablePos(pos)) {
    return form === lemma ? [INDECLINABLE_CODE] : null;
  }
  return pos === 'verb'
    ? inferVerbCodes(form, lemma)
    : inferNominalCodes(form, lemma);
}
