import {useWindowDimensions} from 'react-native';
import {SCREEN_MARGIN} from '../../theme/index.js';

// Approximate letter widths of the Estonian typeface, relative to the font size.
const NARROW_LETTERS = 'fijlrt- ';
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

const getRelativeWidth = text =>
  [...text].reduce((width, letter) => width + getLetterWidth(letter), 0);

/**
 * Returns what a layout needs to keep Estonian words unbroken before they are
 * measured: contentWidth (the window without its margins), fontScale,
 * estimateLineWidth(text, fontSize), and estimateWordWidth(texts, fontSize) for
 * the longest word in texts.
 */
export function useTextMetrics() {
  const {width, fontScale} = useWindowDimensions();

  const estimateLineWidth = (text, fontSize) =>
    getRelativeWidth(text) * fontSize * fontScale;

  function estimateWordWidth(texts, fontSize) {
    const words = texts.flatMap(text => text.split(' '));
    return Math.max(0, ...words.map(word => estimateLineWidth(word, fontSize)));
  }

  return {
    contentWidth: width - 2 * SCREEN_MARGIN,
    fontScale,
    estimateLineWidth,
    estimateWordWidth,
  };
}
