import {CASE_ENDINGS_BY_CODE, parseMorphCode} from '../morphCodes.js';

// A plural case ending follows the plural marker, if there is one: maja-de-s, maju-s.
const CASE_ENDINGS = Object.fromEntries(
  Object.entries(CASE_ENDINGS_BY_CODE).flatMap(([caseCode, ending]) => [
    [`Sg${caseCode}`, [ending]],
    [`Pl${caseCode}`, [`de${ending}`, `te${ending}`, ending]],
  ]),
);

// The possible endings of each form, longest first.
const ENDINGS_BY_CODE = {
  ...CASE_ENDINGS,
  SgP: ['t', 'd'],
  PlN: ['d'],
  PlG: ['de', 'te'],
  PlP: ['sid', 'id'],
  IndPrSg1: ['n'],
  IndPrSg2: ['d'],
  IndPrSg3: ['b'],
  IndPrPl1: ['me'],
  IndPrPl2: ['te'],
  IndPrPl3: ['vad'],
  IndPrIps: ['takse', 'dakse', 'akse'],
  IndPrIps_: ['ta', 'da'],
  IndIpfSg1: ['sin', 'in'],
  IndIpfSg2: ['sid', 'id'],
  IndIpfSg3: ['is', 's', 'i'],
  IndIpfPl1: ['sime', 'ime'],
  IndIpfPl2: ['site', 'ite'],
  IndIpfPl3: ['sid', 'id'],
  IndIpfIps: ['ti', 'di'],
  KndPrSg1: ['ksin'],
  KndPrSg2: ['ksid'],
  KndPrPs: ['ks'],
  KndPrPl1: ['ksime'],
  KndPrPl2: ['ksite'],
  KndPrPl3: ['ksid'],
  KndPrIps: ['taks', 'daks'],
  KndPtSg1: ['nuksin'],
  KndPtSg2: ['nuksid'],
  KndPtPs: ['nuks'],
  KndPtPl1: ['nuksime'],
  KndPtPl2: ['nuksite'],
  KndPtPl3: ['nuksid'],
  KndPtIps: ['tuks', 'duks'],
  KvtPrPs: ['vat'],
  KvtPrIps: ['tavat', 'davat'],
  KvtPtPs: ['nuvat'],
  KvtPtIps: ['tuvat', 'duvat'],
  ImpPrPs: ['gu', 'ku'],
  ImpPrPl1: ['gem', 'kem'],
  ImpPrPl2: ['ge', 'ke'],
  ImpPrIps: ['tagu', 'dagu'],
  Sup: ['ma'],
  SupIn: ['mas'],
  SupEl: ['mast'],
  SupTr: ['maks'],
  SupAb: ['mata'],
  SupIps: ['tama', 'dama'],
  Inf: ['da', 'ta', 'a'],
  Ger: ['des', 'tes', 'es'],
  PtsPrPs: ['ev', 'v'],
  PtsPrIps: ['tav', 'dav'],
  PtsPtPs: ['nud'],
  PtsPtPsNeg: ['nud'],
  PtsPtIps: ['tud', 'dud'],
  PtsPtIpsNeg: ['tud', 'dud'],
};

// A conjugated verb comes first (sain aru); otherwise the last word inflects (aru saada).
function getInflectedWordIndex(words, formCode) {
  const {mood, isNegative} = parseMorphCode(formCode);
  return mood || isNegative ? 0 : words.length - 1;
}

// The longest ending wins, unless it would take a letter of the headword's stem:
// ela-sin from "elama", but jooks-in from "jooksma".
function inferEnding(word, formCode, lemma) {
  const endings = (ENDINGS_BY_CODE[formCode] ?? []).filter(
    ending => word.endsWith(ending) && word.length > ending.length + 1,
  );
  const headword = lemma.split(' ').at(-1);
  const overlapsStem = ending =>
    headword.startsWith(word.slice(0, word.length - ending.length + 1));
  return endings.find(ending => !overlapsStem(ending)) ?? endings.at(-1) ?? '';
}

/**
 * Splits form.value of the headword lemma into {stem, ending, rest}, which
 * concatenate to the value: "sain aru" gives "sa", "in" and " aru". The ending
 * is form.ending where the dictionary marks one, and '' if the form has none.
 */
export function splitEnding(form, lemma) {
  const words = form.value.split(' ');
  const wordIndex = getInflectedWordIndex(words, form.code);
  const word = words[wordIndex];
  const ending =
    form.ending && word.endsWith(form.ending)
      ? form.ending
      : inferEnding(word, form.code, lemma);

  const endOffset = words.slice(0, wordIndex + 1).join(' ').length;
  return {
    stem: form.value.slice(0, endOffset - ending.length),
    ending,
    rest: form.value.slice(endOffset),
  };
}
