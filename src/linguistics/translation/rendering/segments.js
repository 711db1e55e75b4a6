/** Joins the non-empty texts with spaces. */
export const joinWords = (...texts) => texts.filter(Boolean).join(' ');

/**
 * Returns one piece of the translation. If it stands for word, gloss is the
 * text of that word's chip.
 */
export const createSegment = (text, word = null, gloss = text) => ({
  text,
  word,
  gloss,
});

/** Returns the text of segments, with the quotes and units of their words. */
export const joinSegments = segments =>
  joinWords(
    ...segments.map(({text, word}) =>
      word && text ? word.textBefore + text + word.textAfter : text,
    ),
  );
