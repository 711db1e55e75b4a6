import {getEntry} from '../tables.js';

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

/** Returns the first word of text and the rest: "look" and "for". */
export function splitFirstWord(text) {
  const [first, ...rest] = text.split(' ');
  return [first, rest.join(' ')];
}

/** Returns the slot names in text. See assignSlots.js and renderVerb.js. */
export const parseSlotOrder = text => text.trim().split(/\s+/);

/**
 * Returns a getPrepositionCase function. cases maps a preposition to its case,
 * or to "locationCase destinationCase".
 */
export function createPrepositionRule(cases, defaultCase) {
  return (preposition, isDirectional) => {
    const caseNames = (getEntry(cases, preposition) ?? defaultCase).split(' ');
    return caseNames.at(isDirectional ? -1 : 0);
  };
}
