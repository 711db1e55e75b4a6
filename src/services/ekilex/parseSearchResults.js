import {ESTONIAN} from '../../linguistics/languages.js';
import {requireList, toList} from '../http/responseLists.js';
import {toPlainText} from './ekilexText.js';
import {LANGUAGES_BY_CODE} from './ekilexValues.js';

/**
 * Returns whether row is a published word, not an affix, in one of the app's
 * languages. The `public` flag is ignored: it is false on published words too.
 */
export function isUsableWord(row) {
  return (
    row.lang in LANGUAGES_BY_CODE &&
    Boolean(row.wordValue) &&
    row.wordPublic !== false &&
    !row.prefixoid &&
    !row.suffixoid
  );
}

export function parseHeadword(row) {
  if (!Number.isInteger(row.wordId)) {
    throw new TypeError(`Expected wordId to be an integer, got ${row.wordId}`);
  }
  return {
    wordId: row.wordId,
    lemma: toPlainText(row.wordValue),
    homonymNr: row.homonymNr ?? 1,
  };
}

function parseWord(row) {
  return {...parseHeadword(row), lang: LANGUAGES_BY_CODE[row.lang]};
}

function parseMeaningWord(row) {
  const {lemma, ...word} = parseWord(row);
  return {...word, value: lemma, isMatch: Boolean(row.matchingWord)};
}

// A word that EKI advises against is found when typed, but is never offered.
const isRecommendedOrMatch = row => !row.leastPreferred || row.matchingWord;

/** Parses a word/search body. */
export function parseWordSearch(body) {
  return requireList(body.words, 'words', body.totalCount)
    .filter(isUsableWord)
    .map(parseWord);
}

/** Parses a meaning/search body. The order of the meanings has no significance. */
export function parseMeaningSearch(body) {
  const results = requireList(body.results, 'results', body.resultCount);
  if (results.length > 0 && results.every(result => !result.meaningWords)) {
    throw new TypeError('Expected at least one result to have meaningWords');
  }
  return results
    .map(result => ({
      meaningId: result.meaningId,
      words: toList(result.meaningWords)
        .filter(row => isUsableWord(row) && isRecommendedOrMatch(row))
        .map(parseMeaningWord),
    }))
    .filter(meaning => meaning.words.some(word => word.isMatch));
}

/** Parses a form/search body, which the server does not filter by language. */
export function parseFormSearch(body) {
  return requireList(body, 'the body')
    .filter(
      row => isUsableWord(row) && LANGUAGES_BY_CODE[row.lang] === ESTONIAN,
    )
    .map(parseHeadword);
}
