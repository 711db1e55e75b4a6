import {distance} from 'fastest-levenshtein';
import {getLevelRank} from '../levels.js';
import {buildSpellingSource, removeDiacritics} from './diacritics.js';
import {sortByKeys} from './sortByKeys.js';
import {countCommonPrefix} from './spellingDifference.js';

// Each function takes words as [{lemma, cefr}] and a lower-case term. It makes
// one pass with an anchored RegExp, so the first query has no index to build.

const MIN_TYPO_LENGTH = 3;
const MIN_TWO_TYPO_LENGTH = 6;
const MAX_ANCHOR_LENGTH = 3;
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

// Kinds of mistake, likeliest first, among spellings at most two edits apart.
const SINGLE_TYPO_TESTS = [
  // Length is the hardest contrast for learners: "ramat" for "raamat".
  ({typed, spelling}) =>
    collapseDoubleLetters(typed) === collapseDoubleLetters(spelling),
  // Two letters swapped: "kiirsu" for "kiirus".
  ({typed, spelling}) => isTransposition(typed, spelling),
  // A letter left out: "reont" for "remont".
  ({typed, spelling, editCount}) =>
    editCount === 1 && spelling.length > typed.length,
  // A wrong or extra letter: "raamad" for "raamat".
  ({editCount}) => editCount === 1,
];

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
  const anchorLength = Math.min(
    Math.floor((term.length - 1) / 2),
    MAX_ANCHOR_LENGTH,
  );
  const start = new RegExp(
    `^${buildSpellingSource(term.slice(0, anchorLength))}`,
    'i',
  );
  const ending = term.slice(-anchorLength);
  return words.filter(
    ({lemma}) =>
      Math.abs(lemma.length - term.length) <= 2 &&
      (lemma.endsWith(ending) || start.test(lemma)),
  );
}

/**
 * Returns the words that term may be a misspelling of, likeliest first. A long
 * term may have two mistakes, if no word is a single mistake away.
 */
export function findCloseSpellings(words, term) {
  if (term.length < MIN_TYPO_LENGTH) return [];
  const typed = removeDiacritics(term);
  const matches = filterTypoCandidates(words, term).flatMap(word => {
    const spelling = removeDiacritics(word.lemma);
    const editCount = distance(typed, spelling);
    if (editCount > 2) return [];
    const typoIndex = SINGLE_TYPO_TESTS.findIndex(isTypo =>
      isTypo({typed, spelling, editCount}),
    );
    return [{word, typoIndex}];
  });
  const singleTypos = matches.filter(match => match.typoIndex !== -1);
  const allowsTwoTypos =
    singleTypos.length === 0 && term.length >= MIN_TWO_TYPO_LENGTH;
  return sortByKeys(allowsTwoTypos ? matches : singleTypos, match => [
    match.typoIndex,
    getLevelRank(match.word.cefr),
  ]).map(match => match.word);
}
