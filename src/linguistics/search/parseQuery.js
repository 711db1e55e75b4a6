import {toSearchLiteral} from '../searchPattern.js';
import {tokenize, truncateText} from '../tokenize.js';

// Longer input leaves the device only after a tap on "Translate sentence".
const MAX_SEARCHED_WORD_COUNT = 4;

// In NFC, й and ї are single characters, so only the stress marks match.
const STRESS_MARKS = /[\u0300\u0301]/g;
const APOSTROPHES = /['’ʼ‘`´]/g;
const EDGE_PUNCTUATION = /^[^\p{L}\d]+|[^\p{L}\d]+$/gu;

// The dictionary lists "go" and "maison", not "to go" and "la maison".
const LEADING_MARKERS = {
  en: /^(to|an?|the) /,
  fr: /^(l[ae] |les |une? |l')/,
  de: /^(der|die|das|eine?|zu) /,
};

function normalizeSpelling(text) {
  return text.replace(STRESS_MARKS, '').replace(APOSTROPHES, "'");
}

/**
 * Returns {text, isTruncated, wordCount, term}. text is the normalised input.
 * term is what to look up: in lower case, without outer punctuation, wildcards
 * or stress marks, and '' if the input has no word or too many.
 */
export function parseQuery(rawText) {
  const {text, isTruncated} = truncateText(rawText);
  const literal = toSearchLiteral(normalizeSpelling(text).toLowerCase());
  const wordCount = tokenize(literal).filter(
    token => token.kind !== 'punctuation',
  ).length;
  const term =
    wordCount <= MAX_SEARCHED_WORD_COUNT
      ? literal.replace(EDGE_PUNCTUATION, '')
      : '';
  return {text, isTruncated, wordCount, term};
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

/**
 * Returns term without a leading article or infinitive marker as {term, pos},
 * where pos is the part of speech that the marker implies, or null if term has
 * no marker.
 */
export function stripLeadingMarker(term, lang) {
  const marker = LEADING_MARKERS[lang]?.exec(term)?.[0];
  if (!marker) return null;
  const isInfinitive = ['to ', 'zu '].includes(marker);
  return {term: term.slice(marker.length), pos: isInfinitive ? 'verb' : 'noun'};
}
