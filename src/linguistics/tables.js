import {TRANSLATION_LANGUAGES} from './languages.js';

/** Returns the whitespace-separated items of text. */
export const splitWords = text => text.trim().split(/\s+/);

export const createWordSet = text => new Set(splitWords(text));

/** Returns table[key]. key may be user text such as "constructor". */
export const getOwnValue = (table, key) =>
  Object.hasOwn(table, key) ? table[key] : undefined;

export const mapValues = (table, mapValue) =>
  Object.fromEntries(
    Object.entries(table).map(([key, value]) => [key, mapValue(value)]),
  );

/** Returns {a: 'x', b: 'y'} for "a=x b=y". */
export const parsePairs = text =>
  Object.fromEntries(splitWords(text).map(pair => pair.split('=')));

/** Returns the key of the first function in rules that accepts args. */
export const findMatchingRule = (rules, ...args) =>
  Object.keys(rules).find(name => rules[name](...args));

/** The condition of the last, default rule in a table of rules. */
export const matchAny = () => true;

/**
 * Returns the cell of row for lang. A row is "en | ru | uk | fr | de", and "-"
 * is an empty cell.
 */
export function getLanguageCell(row, lang) {
  const cell = row.split(' | ')[TRANSLATION_LANGUAGES.indexOf(lang)];
  return cell === '-' ? '' : cell;
}

/** Returns row as the senses of a word. ", " separates synonyms in a cell. */
export function parseSenses(row) {
  const translations = TRANSLATION_LANGUAGES.map(lang => [
    lang,
    getLanguageCell(row, lang).split(', '),
  ]);
  return [{meaningId: null, translations: Object.fromEntries(translations)}];
}
