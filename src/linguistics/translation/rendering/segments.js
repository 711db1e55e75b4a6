/** Joins the non-empty texts with spaces. */
export const joinWords = (...texts) => texts.filter(Boolean).join(' ');

/**
 * Returns one piece of the translation. If it stands for word, gloss is the
 * text of that word's chip.
 */
export const createSegment = (
  text,
  word = null,
  gloss = word?.equivalent?.gloss ?? text,
) => ({text, word, gloss});

/** "come from" + "from Ukraine": the verb already has the preposition. */
const repeatsPreposition = ({text, word}, previous) =>
  !word && Boolean(previous?.text.endsWith(` ${text}`));

/** Returns the text of segments, with the quotes and units of their words. */
export const joinSegments = segments =>
  segments
    .filter(({text}) => text)
    .filter(
      (segment, index, all) => !repeatsPreposition(segment, all[index - 1]),
    )
    .map(({text, word}) =>
      word ? word.textBefore + text + word.textAfter : text,
    )
    .join(' ');
