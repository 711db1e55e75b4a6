import {getLevelRank} from '../levels.js';
import {sortByKeys} from '../search/sortByKeys.js';

const RARE_VERB_CODE = /^(Kvt|KndPt|KndPrIps|IndPrIps_|SupTr|SupIps|PtsPr)/;
const RARE_CASE_CODE = /^(Sg|Pl)(Ter|Es|Ab)$/;
const PLURAL_LOCAL_CASE_CODE = /^Pl(Ill|In|El|All|Ad|Abl|Tr)$/;
const LONG_PLURAL_ENDING = /[dt]e(sse|s|st|le|l|lt|ks)$/;

/**
 * True for a form so rare that even a less common word is the better reading.
 * "mais" is "in May", not the literary short plural of "maa" (in lands), and
 * "huvitav" is the adjective "interesting", not a participle.
 */
function isRareForm({formCode}, form) {
  return (
    RARE_VERB_CODE.test(formCode) ||
    RARE_CASE_CODE.test(formCode) ||
    (PLURAL_LOCAL_CASE_CODE.test(formCode) && !LONG_PLURAL_ENDING.test(form))
  );
}

// Between equally common words, the earlier kind of form is the more frequent.
const FORM_CODE_ORDER = [
  /^(Ind|Knd)(?!.*Sg2)/,
  /^ID$/,
  /^(Inf|Sup|Ger|Pts)/,
  /^SgN$/,
  /^SgG$/,
  /^Sg(?!P$|Adt$)/,
  /^SgP$/,
  /^(Pl|Ind|Knd)/,
  /./,
];

/** Returns the analyses of form, most likely first, ignoring context. */
export function orderAnalyses(analyses, form) {
  // "arve" is "bill" rather than the short plural partitive of "arv" (number).
  const hasCommonSingular = analyses.some(
    ({cefr, formCode}) => cefr && formCode?.startsWith('Sg'),
  );
  return sortByKeys(analyses, analysis => [
    analysis.formCode === null,
    isRareForm(analysis, form) ||
      (hasCommonSingular && analysis.formCode === 'PlP'),
    analysis.source === 'functionWord' ? 0 : getLevelRank(analysis.cefr),
    Boolean(analysis.clitic),
    FORM_CODE_ORDER.findIndex(code => code.test(analysis.formCode)),
  ]);
}
