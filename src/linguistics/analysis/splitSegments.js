import {ABBREVIATIONS} from '../function-words/abbreviations.js';

const SENTENCE_END = /^[.!?…:]/;
const CLAUSE_PUNCTUATION = /^[,;()[\]–—-]/;
const OPENING_QUOTE = /^["„“«]/;

/** The dot in "5. mail" (on 5 May) or "nt. kass" does not end a sentence. */
export function isInnerDot(tokens, index) {
  const previous = tokens[index - 1];
  if (tokens[index]?.surface !== '.' || !previous) return false;
  const isShortForm =
    previous.kind === 'number' ||
    Object.hasOwn(ABBREVIATIONS, previous.surface.toLowerCase());
  return isShortForm && /^[\p{Ll}\d]/u.test(tokens[index + 1]?.surface ?? '');
}

function followsOpeningQuote(tokens, index) {
  const previous = tokens[index - 1];
  return (
    previous?.offset === tokens[index].offset - 1 &&
    OPENING_QUOTE.test(previous.surface)
  );
}

/**
 * Returns the runs of words and numbers between clause punctuation, each as
 * [{index, surface, kind, isSentenceStart, isOrdinal}], where index is the
 * position in tokens. No grammar rule or expression crosses a segment, so each
 * one is analysed as soon as its own words have been looked up.
 */
export function splitSegments(tokens) {
  const segments = [[]];
  let isSentenceStart = true;
  tokens.forEach(({surface, kind}, index) => {
    if (kind !== 'punctuation') {
      segments.at(-1).push({
        index,
        surface,
        kind,
        isSentenceStart: isSentenceStart || followsOpeningQuote(tokens, index),
        isOrdinal: kind === 'number' && isInnerDot(tokens, index + 1),
      });
      isSentenceStart = false;
    } else if (SENTENCE_END.test(surface) && !isInnerDot(tokens, index)) {
      segments.push([]);
      isSentenceStart = true;
    } else if (CLAUSE_PUNCTUATION.test(surface)) {
      segments.push([]);
    }
  });
  return segments.filter(segment => segment.length > 0);
}
