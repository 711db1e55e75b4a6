import {distance} from 'fastest-levenshtein';
import {getLevelRank} from '../levels.js';
import {buildSpellingSource, removeDiacritics} from './diacritics.js';
import {sortByKeys} from './sortByKeys.js';
import {countCommonPrefix} from './spellingDifference.js';

// Each function takes words as [{lemma, cefr}] and a lower-case term. It makes
// one pass with an anchored RegExp, so the first query has no index to build.

/** Kinds of mistake, likeliest first. */
export const TYPO_RANKS = {
  // The hardest contrast for learners: "ramat" for "raamat".
  wrongLength: 0,
  // "kiirsu" for "kiirus".
  swappedLetters: 1,
  // "reont" for "remont".
  missingLetter: 2,
  // A replaced or an extra letter: "raamad" for "raamat".
  wrongLetter: 3,
  twoEdits: 4,
};

const MAX_CLOSE_SPELLING_COUNT = 5;
const MIN_TYPO_LENGTH = 3;
const MIN_TWO_TYPO_LENGTH = 6;
const MAX_START_LENGTH = 2;
// Two letters would select every verb, by its ending -ma.
const MAX_ENDING_LENGTH = 3;
const MIN_STEM_LENGTH = 4;

const collapseDoubleLetters = text => text.replace(/(.)\1+/g, '$1');

function isTransposition(typed, spelling) {
  const index = countCommonPrefix(typed, spelling);
  return (
    typed[index] === spelling[index + 1] &&
    typed[index + 1] === spelling[index] &&
    typed.slice(index + 2) === spelling.slice(index + 2)
  );
}

// Returns the rank of the mistake, or Infinity for more than two edits.
function getTypoRank(typed, spelling) {
  const editCount = distance(typed, spelling);
  if (editCount > 2) return Infinity;
  if (collapseDoubleLetters(typed) === collapseDoubleLetters(spelling)) {
    return TYPO_RANKS.wrongLength;
  }
  if (isTransposition(typed, spelling)) return TYPO_RANKS.swappedLetters;
  if (editCount === 1) {
    return spelling.length > typed.length
      ? TYPO_RANKS.missingLetter
      : TYPO_RANKS.wrongLetter;
  }
  return typed.length >= MIN_TWO_TYPO_LENGTH ? TYPO_RANKS.twoEdits : Infinity;
}

function filterByLemma(words, source) {
  const expression = new RegExp(source, 'i');
  return words.filter(word => expression.test(word.lemma));
}

/** Returns the longer words that start with term, whatever its diacritics. */
export function findPrefixMatches(words, term) {
  const matches = filterByLemma(words, `^${buildSpellingSource(term)}.`);
  return sortByKeys(matches, ({lemma, cefr}) => [
    !lemma.toLowerCase().startsWith(term),
    getLevelRank(cefr),
    lemma.length,
  ]);
}

/** Returns the words that term spells without their Estonian letters. */
export function findDiacriticMatches(words, term) {
  const matches = filterByLemma(words, `^${buildSpellingSource(term)}$`).filter(
    word => word.lemma.toLowerCase() !== term,
  );
  return sortByKeys(matches, word => [getLevelRank(word.cefr)]);
}

/**
 * Returns term with the diacritics of the word that shares its longest stem:
 * "sunnipaeval" becomes "sünnipäeval" after "sünnipäev".
 */
export function restoreStemDiacritics(words, term) {
  if (term.length < MIN_STEM_LENGTH) return term;
  const typed = removeDiacritics(term);
  const stemSource = buildSpellingSource(term.slice(0, MIN_STEM_LENGTH));
  const stems = filterByLemma(words, `^${stemSource}`).map(({lemma}) =>
    lemma
      .toLowerCase()
      .slice(0, countCommonPrefix(typed, removeDiacritics(lemma))),
  );
  const [stem = ''] = sortByKeys(stems, ({length}) => [-length]);
  return stem + term.slice(stem.length);
}

// One mistake cannot change both ends of a word, so the edit distance is
// needed only for words that start or end like term.
function filterTypoCandidates(words, term) {
  const halfLength = Math.floor((term.length - 1) / 2);
  const start = new RegExp(
    `^${buildSpellingSource(term.slice(0, Math.min(halfLength, MAX_START_LENGTH)))}`,
    'i',
  );
  const ending = term.slice(-Math.min(halfLength, MAX_ENDING_LENGTH));
  return words.filter(
    ({lemma}) =>
      Math.abs(lemma.length - term.length) <= 2 &&
      lemma !== term &&
      (lemma.endsWith(ending) || start.test(lemma)),
  );
}

/**
 * Returns up to five words that term may be a misspelling of, likeliest first.
 * maxTypoRank is the least likely kind of TYPO_RANKS to accept.
 */
export function findCloseSpellings(words, term, maxTypoRank) {
  if (term.length < MIN_TYPO_LENGTH) return [];
  const typed = removeDiacritics(term);
  const matches = filterTypoCandidates(words, term)
    .map(word => ({
      word,
      typoRank: getTypoRank(typed, removeDiacritics(word.lemma)),
    }))
    .filter(({typoRank}) => typoRank <= maxTypoRank);
  return sortByKeys(matches, ({word, typoRank}) => [
    typoRank,
    getLevelRank(word.cefr),
  ])
    .slice(0, MAX_CLOSE_SPELLING_COUNT)
    .map(({word}) => word);
}
