import {sortByKey} from './sortByKey.js';

// Spelled out because Intl.Collator depends on the locale data of the phone.
const ALPHABET = ' -abcdefghijklmnopqrsšzžtuvwõäöüxy';
// Ranks start above the code units of digits and punctuation, which sort first.
const FIRST_RANK_CODE_UNIT = 0x100;

const RANKS_BY_LETTER = new Map(
  [...ALPHABET].map((letter, index) => [
    letter,
    String.fromCharCode(FIRST_RANK_CODE_UNIT + index),
  ]),
);

// A foreign accented letter (é) ranks as its base letter.
const getRank = letter =>
  RANKS_BY_LETTER.get(letter) ??
  RANKS_BY_LETTER.get(letter.normalize('NFD')[0]) ??
  letter;

/** Returns a copy of words ({lemma}) in the order of the Estonian alphabet. */
export function sortByEstonianAlphabet(words) {
  return sortByKey(words, ({lemma}) =>
    Array.from(lemma.toLowerCase(), getRank).join(''),
  );
}
