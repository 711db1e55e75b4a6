import {getLevelRank} from '../levels.js';

// Forms that are so rare that another word is the better reading even if it
// is less common: "autoni" (up to the car), "lugenuks" (would have read).
const RARE_FORM_CODE = /^(Kvt|KndPt|SupTr|SupIps)|^(Sg|Pl)(Ter|Es|Ab)$/;

// One spelling often has several of these codes; any other code precedes them.
const AMBIGUOUS_CODE_ORDER = [
  'SgN',
  'SgG',
  'SgP',
  'PlN',
  'PlG',
  'PlP',
  'SgAdt',
  'IndIpfSg2',
  'KndPrSg2',
];

const SORT_KEYS = [
  analysis => Number(analysis.formCode === null),
  analysis => Number(RARE_FORM_CODE.test(analysis.formCode)),
  analysis => getLevelRank(analysis.cefr),
  analysis => Number(Boolean(analysis.clitic)),
  analysis => AMBIGUOUS_CODE_ORDER.indexOf(analysis.formCode),
];

function compareAnalyses(first, second) {
  const getKey = SORT_KEYS.find(key => key(first) !== key(second));
  return getKey ? getKey(first) - getKey(second) : 0;
}

/** Returns the analyses of one form, most likely first, ignoring context. */
export function orderAnalyses(analyses) {
  return [...analyses].sort(compareAnalyses);
}
