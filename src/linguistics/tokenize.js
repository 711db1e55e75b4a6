import {normalizeText} from './normalizeText.js';

export const MAX_TEXT_LENGTH = 500;

// Normalisation only shortens real text, so a bounded prefix is sufficient.
const MAX_SCANNED_LENGTH = MAX_TEXT_LENGTH * 20;

// These are strings because Babel rewrites the source of a /u literal into a
// form that is invalid with the u flag.
const WEB_ADDRESS = String.raw`(?:https?://|www\.)\S*[\p{L}\d/]`;
const EMAIL_ADDRESS = String.raw`[\p{L}\d._+-]+@[\p{L}\d-]+(?:\.[\p{L}\d-]+)+`;
// 45,60 and 15.01.2027 and 10:30 and 2-3 and 5.-7 and 10 000.
const NUMBER = String.raw`(?:\d{1,3}(?: \d{3})+(?!\d)|\d+)(?:(?:[.,:/]|\.?[\u2013-])\d+)*`;
// e-post and Tom'ile. After a number: 5-aastane and 10ndal.
const JOINER = "[-'’`´]";
const LETTERS = String.raw`\p{L}[\p{L}\p{M}\d]*(?:${JOINER}[\p{L}\d][\p{L}\p{M}\d]*)*`;
const WORD = `${WEB_ADDRESS}|${EMAIL_ADDRESS}|(?:${NUMBER}-?)?${LETTERS}`;
// An ellipsis, a flag, or one symbol with the rest of its emoji sequence.
const SYMBOL = String.raw`\.{2,}|[\u{1F1E6}-\u{1F1FF}]{2}|\S(?:[\p{M}\u{1F3FB}-\u{1F3FF}]|\u200D\S)*`;

const TOKEN = new RegExp(`(${WORD})|(${NUMBER})|${SYMBOL}`, 'gu');

function getTokenKind([, word, number]) {
  if (word) return 'word';
  return number ? 'number' : 'punctuation';
}

/**
 * Returns [{surface, offset, kind}], where kind is 'word', 'number' or
 * 'punctuation'. Every character of text except whitespace is in one token.
 */
export function tokenize(text) {
  return Array.from(text.matchAll(TOKEN), match => ({
    surface: match[0],
    offset: match.index,
    kind: getTokenKind(match),
  }));
}

/**
 * Returns {text, isTruncated}: the normalised rawText, cut at a word boundary
 * to at most MAX_TEXT_LENGTH characters.
 */
export function truncateText(rawText) {
  const trimmedText = rawText.trim();
  const text = normalizeText(trimmedText.slice(0, MAX_SCANNED_LENGTH));
  if (text.length <= MAX_TEXT_LENGTH) {
    return {text, isTruncated: trimmedText.length > MAX_SCANNED_LENGTH};
  }
  const spaceIndex = text.lastIndexOf(' ', MAX_TEXT_LENGTH);
  const prefix = text.slice(0, spaceIndex > 0 ? spaceIndex : MAX_TEXT_LENGTH);
  // A cut inside a surrogate pair would leave an invalid string.
  return {text: prefix.replace(/[\uD800-\uDBFF]$/, ''), isTruncated: true};
}
