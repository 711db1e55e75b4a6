import {findFunctionWords} from '../function-words/functionWords.js';
import {createAnalysis} from './createAnalysis.js';
import {guessFromEnding} from './guessFromEnding.js';

const MAX_WORD_LENGTH = 50;
const ADDRESS = /@|^(https?:|www\.)/;
// 5-le (to five), 10ndal (on the tenth), 3x.
const NUMBER_WITH_ENDING = /^[\d .,:/–-]+(nda\p{L}*|\p{L}{1,3})$/u;
const LATIN_WORD = /^[\d .,:/–-]*[a-zà-ž][a-zà-ž\d'’`´-]*$/i;

function analyzeNumber({surface, isOrdinal}) {
  const pos = isOrdinal ? 'ordinal' : 'numeral';
  return [createAnalysis({lemma: surface, pos, source: 'number'})];
}

/**
 * Returns the analyses of a word that needs no request, or null if it must be
 * looked up. Addresses and words in other scripts never leave the device.
 */
export function analyzeLocally(word) {
  const {surface, kind} = word;
  if (kind === 'number') return analyzeNumber(word);
  if (ADDRESS.test(surface)) {
    return [
      createAnalysis({lemma: surface, pos: 'properNoun', source: 'name'}),
    ];
  }
  if (NUMBER_WITH_ENDING.test(surface)) {
    return guessFromEnding(surface, {pos: 'numeral', source: 'number'});
  }
  if (surface.length > MAX_WORD_LENGTH || !LATIN_WORD.test(surface)) return [];
  const analyses = findFunctionWords(surface.toLowerCase());
  return analyses.length > 0 ? analyses : null;
}
