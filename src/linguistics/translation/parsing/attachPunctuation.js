import {isInnerDot} from '../../analysis/splitSegments.js';

const UNIT_SYMBOL = /^[%€$£°]$/;
const QUOTE = /^["„“”«»]$/;

/**
 * Moves punctuation that belongs to one word into that word, so that it does
 * not divide the clause: the quotes of «Kevade», the unit of 45 € and the dot
 * of 5. mai. Returns the remaining words.
 */
export function attachPunctuation(words) {
  const attached = new Set();
  words.forEach((word, index) => {
    if (word.kind === 'punctuation') return;
    const [previous, next] = [words[index - 1], words[index + 1]];
    if (isInnerDot(words, index + 1)) {
      attached.add(next);
    } else if (word.kind === 'number' && UNIT_SYMBOL.test(next?.surface)) {
      word.textAfter = (next.hasSpaceBefore ? ' ' : '') + next.surface;
      attached.add(next);
    } else if (
      !word.hasSpaceBefore &&
      QUOTE.test(previous.surface) &&
      QUOTE.test(next?.surface)
    ) {
      word.textBefore = previous.surface;
      word.textAfter = next.surface;
      word.hasSpaceBefore = previous.hasSpaceBefore;
      attached.add(previous).add(next);
    }
  });
  return words.filter(word => !attached.has(word));
}
