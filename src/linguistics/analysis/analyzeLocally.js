import {findFunctionWords} from '../function-words/functionWords.js';
import {findSingularCode} from '../morphCodes.js';
import {createAnalysis, NAME_PROPERTIES} from './createAnalysis.js';

const MAX_WORD_LENGTH = 50;
const ADDRESS = /@|^(https?:|www\.)/;
// 45,60 and 5-le (to five) and 10ndal (on the tenth) and 3x.
const NUMBER = /^([^\p{L}]*\d)-?(nda)?(\p{L}{0,3})$/u;
const LATIN_WORD = /^[\d .,:/–-]*[a-zà-ž][a-zà-ž\d'’`´-]*$/i;

function analyzeNumber({surface, isOrdinal}) {
  const [, digits, ordinalSuffix, ending] = NUMBER.exec(surface);
  return [
    createAnalysis({
      lemma: digits,
      pos: isOrdinal || ordinalSuffix ? 'ordinal' : 'numeral',
      formCode: findSingularCode(ending),
      source: 'number',
    }),
  ];
}

/**
 * Returns the analyses of a word that needs no request, or null if it must be
 * looked up. Addresses and words in other scripts never leave the device.
 */
export function analyzeLocally(word) {
  const {surface} = word;
  if (NUMBER.test(surface)) return analyzeNumber(word);
  if (ADDRESS.test(surface)) {
    return [createAnalysis({lemma: surface, ...NAME_PROPERTIES})];
  }
  if (surface.length > MAX_WORD_LENGTH || !LATIN_WORD.test(surface)) return [];
  const analyses = findFunctionWords(surface.toLowerCase());
  return analyses.length > 0 ? analyses : null;
}
