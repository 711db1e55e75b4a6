import {findSingularCode, INDECLINABLE_CODE} from '../morphCodes.js';

export const isIndeclinablePos = pos =>
  ['adverb', 'adposition', 'conjunction', 'interjection'].includes(pos);

export const PLURAL_ENDING = /[^aeiouõäöü][aeiu]d$/;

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
  const stem = lemma.replace(/ne$/, 'se');
  // The genitive of "väike" and "käsi" has another stem.
  if (!form.startsWith(stem) || /(ke|si)$/.test(stem)) return null;
  const ending = form.slice(stem.length);
  // "maja" + d, "kool" + id, but not the partitive "töö" + d.
  if (/^[aeiu]?d$/.test(ending) && PLURAL_ENDING.test(form)) return ['PlN'];
  // "maja" + s, "inimese" + le.
  const code = /[aeiouõäöü]$/.test(stem) && findSingularCode(ending);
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
