import {toSearchLiteral} from '../searchPattern.js';
import {tokenize, truncateText} from '../tokenize.js';

// Longer input leaves the device only after a tap on "Translate sentence".
const MAX_SEARCHED_WORD_COUNT = 4;

// In NFC, й and ї are single characters, so only the stress marks match.
const STRESS_MARKS = /[\u0300\u0301]/g;
const APOSTROPHES = /['’ʼ‘`´]/g;

function normalizeSpelling(text) {
  return text.replace(STRESS_MARKS, '').replace(APOSTROPHES, "'");
}

/**
 * Returns {text, isTruncated, wordCount, typedTerm, term}. text is the normalised
 * input. typedTerm is text without outer punctuation, wildcards or stress marks,
 * or '' if it has no word or too many. term is typedTerm in lower case.
 */
export function parseQuery(rawText) {
  const {text, isTruncated} = truncateText(rawText);
  const literal = toSearchLiteral(normalizeSpelling(text));
  const words = tokenize(literal).filter(token => token.kind !== 'punctuation');
  const wordCount = words.length;
  const lastWord = words.at(-1);
  const typedTerm =
    lastWord && wordCount <= MAX_SEARCHED_WORD_COUNT
      ? literal.slice(
          words[0].offset,
          lastWord.offset + lastWord.surface.length,
        )
      : '';
  return {
    text,
    isTruncated,
    wordCount,
    typedTerm,
    term: typedTerm.toLowerCase(),
  };
}

/**
 * Returns the search pattern for term. The dictionary stores several apostrophe
 * characters, so an apostrophe becomes the one-character wildcard.
 */
export function toTermPattern(term) {
  return term.replaceAll("'", '?');
}

/** Returns whether value has an apostrophe wherever term has one. */
export function hasSameApostrophes(term, value) {
  const spelling = normalizeSpelling(value);
  return term
    .split('')
    .every((letter, index) => letter !== "'" || spelling[index] === "'");
}
