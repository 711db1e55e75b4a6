import {CASES_BY_CODE} from '../morphCodes.js';
import {getFormCue} from './estonianGrammarTerms.js';
import {getForms, isPluralOnly} from './forms.js';

const NUMBER_CODES = {singular: 'Sg', plural: 'Pl'};

// "mina" (I) has no plural nominative, and "meie" (we) no singular.
function getNumbers(word) {
  if (isPluralOnly(word)) {
    return ['plural'];
  }
  return Object.keys(NUMBER_CODES).filter(
    number => getForms(word.forms, `${NUMBER_CODES[number]}N`).length > 0,
  );
}

/**
 * Returns {numbers, rows} for a nominal word ({lemma, forms}). Each row is
 * {category, questionWords, cells}, with one cell {codes, forms} per number.
 * Numbers and cases that the word lacks are left out.
 */
export function buildCaseTable(word) {
  const numbers = getNumbers(word);
  const rows = Object.entries(CASES_BY_CODE).map(([caseCode, category]) => ({
    category,
    questionWords: getFormCue(`Sg${caseCode}`),
    cells: numbers.map(number => {
      const code = `${NUMBER_CODES[number]}${caseCode}`;
      return {codes: [code], forms: getForms(word.forms, code)};
    }),
  }));
  return {
    numbers,
    rows: rows.filter(row => row.cells.some(cell => cell.forms.length > 0)),
  };
}
