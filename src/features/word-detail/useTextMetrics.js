import {useWindowDimensions} from 'react-native';
import {SCREEN_MARGIN} from '../../theme/index.js';

// Approximate letter widths of the Estonian typeface, relative to the font size.
const NARROW_LETTERS = 'fijlrt-';
const WIDE_LETTERS = 'mwMW';
const LETTER_WIDTHS = {narrow: 0.38, regular: 0.58, wide: 0.95};

function getLetterWidth(letter) {
  if (NARROW_LETTERS.includes(letter)) {
    return LETTER_WIDTHS.narrow;
  }
  return WIDE_LETTERS.includes(letter)
    ? LETTER_WIDTHS.wide
    : LETTER_WIDTHS.regular;
}

const getRelativeWidth = word =>
  [...word].reduce((width, letter) => width + getLetterWidth(letter), 0);

/**
 * Returns what a layout needs to keep words unbroken before they are measured:
 * contentWidth (the window without its margins), fontScale, and
 * estimateWordWidth(texts, fontSize), the width of the longest word in texts.
 */
export function useTextMetrics() {
  const {width, fontScale} = useWindowDimensions();

  function estimateWordWidth(texts, fontSize) {
    const widths = texts.flatMap(text => text.split(' ')).map(getRelativeWidth);
    return Math.max(0, ...widths) * fontSize * fontScale;
  }

  return {
    contentWidth: width - 2 * SCREEN_MARGIN,
    fontScale,
    estimateWordWidth,
  };
}
