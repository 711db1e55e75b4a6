// Ekilex reads * ? _ as wildcards, and its firewall rejects / \ % in a path.
const RESERVED_CHARACTERS = /[*?_/\\%]/g;
const UNSENDABLE_CHARACTERS = /[_/\\%\p{Cc}\p{Cs}\p{Zl}\p{Zp}]/u;
const CONTROL_CHARACTERS_AND_LONE_SURROGATES = /[\p{Cc}\p{Cs}]/gu;
const LETTER_OR_DIGIT = /[\p{L}\p{N}]/u;
// Longer than any headword, and far below the server's limit on URL length.
const MAX_PATTERN_LENGTH = 200;

/** Returns text with wildcards and rejected characters replaced by a space. */
export function toSearchLiteral(text) {
  return text
    .replace(RESERVED_CHARACTERS, ' ')
    .replace(CONTROL_CHARACTERS_AND_LONE_SURROGATES, ' ')
    .replace(/\s+/g, ' ')
    .trim()
    .normalize('NFC');
}

/**
 * Returns whether Ekilex accepts pattern as a path segment. Requiring a letter
 * or digit excludes "*" (status 500) and the segments "." and "..".
 */
export function isSendablePattern(pattern) {
  return (
    pattern.length <= MAX_PATTERN_LENGTH &&
    LETTER_OR_DIGIT.test(pattern) &&
    !UNSENDABLE_CHARACTERS.test(pattern)
  );
}

/**
 * Returns a pattern that matches the headword lemma. A reserved character, as
 * in "km/h", becomes the one-character wildcard.
 */
export function toHeadwordPattern(lemma) {
  return lemma.replace(RESERVED_CHARACTERS, '?');
}
