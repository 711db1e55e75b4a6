import {isVerb} from '../../analysis/readings.js';
import {getOwnValue, parseSenses} from '../../tables.js';
import {isPunctuation} from '../parsing/wordClasses.js';
import {BUILT_IN_WORDS} from '../vocabulary/builtInWords.js';
import {
  FIXED_CLAUSES,
  FORMULA_VARIANTS,
  GREETINGS,
} from '../vocabulary/formulas.js';

const getFormulaRow = (table, text) =>
  getOwnValue(table, getOwnValue(FORMULA_VARIANTS, text) ?? text);

function replaceSenses(item) {
  const row =
    getOwnValue(BUILT_IN_WORDS, item.lemma) ??
    getFormulaRow(GREETINGS, item.lemma) ??
    getFormulaRow(FIXED_CLAUSES, item.lemma);
  return row ? {...item, senses: parseSenses(row)} : item;
}

/** Returns the sentence with built-in senses in place of the dictionary's. */
export const applyBuiltInSenses = ({tokens, expressions}) => ({
  tokens: tokens.map(replaceSenses),
  expressions: expressions.map(replaceSenses),
});

/** Returns the longest formula at tokens[startIndex] as an expression, or []. */
function findFormula(tokens, startIndex) {
  if (startIndex > 0 && !isPunctuation(tokens[startIndex - 1])) return [];
  const endIndex = tokens.findIndex(
    (token, index) => index >= startIndex && isPunctuation(token),
  );
  const words = tokens.slice(startIndex, endIndex < 0 ? undefined : endIndex);
  for (let length = words.length; length > 0; length -= 1) {
    const lemma = words
      .slice(0, length)
      .map(({surface}) => surface.toLowerCase())
      .join(' ');
    const row =
      getFormulaRow(GREETINGS, lemma) ??
      (length === words.length && getFormulaRow(FIXED_CLAUSES, lemma));
    if (row) {
      const tokenIndexes = Array.from(
        {length},
        (_, offset) => startIndex + offset,
      );
      return {lemma, kind: 'formula', tokenIndexes, senses: parseSenses(row)};
    }
    // A complement of a greeting contains no verb.
    if (isVerb(words[length - 1])) break;
  }
  return [];
}

/** Adds the formulas of the sentence to its expressions, replacing any overlap. */
export function addFormulas({tokens, expressions}) {
  const formulas = tokens.flatMap((_, index) => findFormula(tokens, index));
  const formulaIndexes = formulas.flatMap(({tokenIndexes}) => tokenIndexes);
  const otherExpressions = expressions.filter(
    ({tokenIndexes}) =>
      !tokenIndexes.some(index => formulaIndexes.includes(index)),
  );
  return {tokens, expressions: [...formulas, ...otherExpressions]};
}
