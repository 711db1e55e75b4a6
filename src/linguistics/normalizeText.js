// Soft hyphen, zero-width and bidirectional controls, word joiner, byte order
// mark, and the object replacement character that iOS dictation leaves behind.
const INVISIBLE_CHARACTERS =
  /[\u00AD\u061C\u180E\u200B\u200C\u200E\u200F\u202A-\u202E\u2060-\u2069\uFEFF\uFFF9-\uFFFC]/g;
// The zero-width joiner is an artefact inside a word, but joins emoji.
const JOINER_AFTER_LETTER = /(\p{L}\p{M}*)\u200D+/gu;
const WHITESPACE_AND_CONTROLS = /[\s\p{Cc}]+/gu;
const TYPOGRAPHIC_HYPHENS = /[\u2010\u2011]/g;
// Ligatures from PDFs, full-width letters, and the "bold" letters of social media.
const STYLED_CHARACTERS = /[\uFB00-\uFB06\uFF01-\uFF5E\u{1D400}-\u{1D7FF}]/gu;

/**
 * Returns text in NFC with single spaces and without the artefacts of pasting
 * and dictation. Letter case and punctuation are preserved.
 */
export function normalizeText(text) {
  return text
    .replace(INVISIBLE_CHARACTERS, '')
    .replace(JOINER_AFTER_LETTER, '$1')
    .replace(TYPOGRAPHIC_HYPHENS, '-')
    .replace(STYLED_CHARACTERS, character => character.normalize('NFKC'))
    .normalize('NFC')
    .replace(WHITESPACE_AND_CONTROLS, ' ')
    .trim();
}
