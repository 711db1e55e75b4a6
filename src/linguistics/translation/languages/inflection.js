import {splitWords} from '../../tables.js';

const WORD_START = '^';
const EMPTY_ENDING = '-';
const UNPREDICTABLE_FORM = '?';

/**
 * Returns word with its ending replaced by column columnIndex of the matching
 * row, or undefined if rows cannot inflect it. rows maps an ending to its
 * space-separated replacements. The longest ending wins, and "^" starts a whole
 * word. The replacement "-" is empty, and "?" is a form that is not predictable.
 */
export function replaceEnding(word, rows, columnIndex) {
  const markedWord = WORD_START + word;
  for (let start = 0; start < markedWord.length; start += 1) {
    const ending = markedWord.slice(start);
    if (!Object.hasOwn(rows, ending)) continue;
    const replacement = rows[ending].split(' ')[columnIndex];
    if (!replacement || replacement === UNPREDICTABLE_FORM) return undefined;
    const stem = markedWord.slice(WORD_START.length, start);
    return replacement === EMPTY_ENDING ? stem : stem + replacement;
  }
  return undefined;
}

/**
 * Returns the rows of an inflection class: for each of the whitespace-separated
 * stems, stem + ending -> stem + each of replacements.
 */
export function createClassRows(stems, ending, replacements) {
  return Object.fromEntries(
    splitWords(stems).map(stem => [
      stem + ending,
      splitWords(replacements)
        .map(
          replacement =>
            stem.replace(WORD_START, '') +
            replacement.replace(EMPTY_ENDING, ''),
        )
        .join(' '),
    ]),
  );
}

/** Returns rows that keep words with one of endings in their dictionary form. */
export const createUnpredictableRows = endings =>
  Object.fromEntries(
    splitWords(endings).map(ending => [ending, UNPREDICTABLE_FORM]),
  );

/** Returns the first word of text and the rest: "look" and "for". */
export function splitFirstWord(text) {
  const [first, ...rest] = text.split(' ');
  return [first, rest.join(' ')];
}

/**
 * Returns a getPrepositionCase function. prepositionsByCase maps a case, or
 * "locationCase destinationCase", to its comma-separated prepositions.
 */
export function createPrepositionRule(defaultCase, prepositionsByCase) {
  return (preposition, isDirectional) => {
    const key = Object.keys(prepositionsByCase).find(caseNames =>
      prepositionsByCase[caseNames].split(', ').includes(preposition),
    );
    return (key ?? defaultCase).split(' ').at(isDirectional ? -1 : 0);
  };
}
