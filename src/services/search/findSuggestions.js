import {ESTONIAN} from '../../linguistics/languages.js';
import {buildVowelPattern} from '../../linguistics/search/diacritics.js';
import {
  parseQuery,
  toTermPattern,
} from '../../linguistics/search/parseQuery.js';
import {sortByKeys} from '../../linguistics/search/sortByKeys.js';
import {
  findCloseSpellings,
  findDiacriticMatches,
  findPrefixMatches,
  restoreStemDiacritics,
  TYPO_RANKS,
} from '../../linguistics/search/spellingMatches.js';
import {buildEquivalentRows} from './findTranslationRows.js';
import {createRow, hasLevelWord} from './rows.js';

// A shorter prefix matches thousands of words, at 300 bytes each.
const MIN_REMOTE_PREFIX_LENGTH = 4;
// Up to two letters after the fifth are dropped, so that "raamatt" finds "raamat".
const PREFIX_ENDING = /(?<=.{5}).{1,2}$/u;
// Nearly every shorter word is one letter away from several others.
const MIN_CONFUSABLE_WORD_LENGTH = 5;
// Each suggested word of the translation language costs one request.
const MAX_FOREIGN_SUGGESTION_COUNT = 3;
const MAX_ROWS_PER_FOREIGN_SUGGESTION = 2;

function buildIndexSection(kind, findWords, {index, searchesEstonian}) {
  const words = index && searchesEstonian ? findWords(index.words) : [];
  return {kind, rows: words.map(word => createRow(word, index))};
}

function buildSpellingSection(maxTypoRank, context) {
  const findWords = words =>
    findCloseSpellings(words, context.term, maxTypoRank);
  return buildIndexSection('closeSpellings', findWords, context);
}

/** Returns the sections of completions and close spellings in the level index. */
export function findIndexSuggestions(exactRows, context) {
  const {term} = context;
  const prefixSection = buildIndexSection(
    'prefix',
    words => findPrefixMatches(words, term),
    context,
  );
  const isPlausible = hasLevelWord([...exactRows, ...prefixSection.rows]);
  if (isPlausible && term.length < MIN_CONFUSABLE_WORD_LENGTH) {
    return [prefixSection];
  }
  // A correct word can still be a slip: "kulutama" (spend) for "kuulutama" (announce).
  const maxTypoRank = isPlausible
    ? TYPO_RANKS.missingLetter
    : TYPO_RANKS.wrongLetter;
  return [prefixSection, buildSpellingSection(maxTypoRank, context)];
}

/** Returns the section of level words that are two mistakes away. */
export const findDistantSpellings = context =>
  buildSpellingSection(TYPO_RANKS.twoEdits, context);

// Resolves to the rows of words in either language, Estonian ones first.
async function buildSuggestedRows(words, context) {
  const foreignLemmas = new Set(
    words.filter(word => word.lang !== ESTONIAN).map(word => word.lemma),
  );
  const foreignRowLists = await Promise.all(
    [...foreignLemmas]
      .slice(0, MAX_FOREIGN_SUGGESTION_COUNT)
      .map(async lemma => {
        const meanings = await context.lookups.searchMeanings(
          parseQuery(lemma).term,
        );
        const rows = buildEquivalentRows(meanings, context);
        return rows.slice(0, MAX_ROWS_PER_FOREIGN_SUGGESTION);
      }),
  );
  const estonianRows = words
    .filter(word => word.lang === ESTONIAN)
    .map(word => createRow(word, context.index));
  return [...estonianRows, ...foreignRowLists.flat()];
}

async function searchWordsInDirection(pattern, context) {
  const {lang, searchesEstonian, searchesTranslations, lookups} = context;
  const words = pattern ? await lookups.searchWords(pattern) : [];
  return words.filter(word =>
    word.lang === ESTONIAN
      ? searchesEstonian
      : searchesTranslations && word.lang === lang,
  );
}

function buildPrefixPattern(term) {
  if (term.length < MIN_REMOTE_PREFIX_LENGTH) return null;
  return `${toTermPattern(term.replace(PREFIX_ENDING, ''))}*`;
}

/** Resolves to suggestions from the whole dictionary, in both languages. */
export async function findRemoteSuggestions(context) {
  const {term, index, searchesEstonian} = context;
  const vowelPattern = searchesEstonian
    ? buildVowelPattern(restoreStemDiacritics(index?.words ?? [], term))
    : null;
  const [respelledWords, nearbyWords] = await Promise.all([
    searchWordsInDirection(vowelPattern, context),
    searchWordsInDirection(buildPrefixPattern(term), context),
  ]);
  const group = [
    {kind: 'diacritics', words: findDiacriticMatches(respelledWords, term)},
    {kind: 'prefix', words: findPrefixMatches(nearbyWords, term)},
    {
      kind: 'closeSpellings',
      words: findCloseSpellings(nearbyWords, term, TYPO_RANKS.twoEdits),
    },
  ].find(({words}) => words.length > 0);
  if (!group) return [];
  const rows = await buildSuggestedRows(group.words, context);
  return [{kind: group.kind, rows: sortByKeys(rows, row => [!row.cefr])}];
}

/** Resolves to the parts of a compound that the dictionary lacks. */
export async function findCompoundParts(context) {
  const {term, index, searchesEstonian, lookups} = context;
  if (!searchesEstonian || term.includes(' ')) return [];
  const analysis = await lookups.analyzeWord(term);
  const parts = analysis?.parts ?? [];
  // A split with an unknown part is more often a typo than a compound.
  if (!parts.every(part => part.wordId)) return [];
  const rows = parts.map(part =>
    createRow(part, index, {
      form: part.surface === part.lemma ? null : part.surface,
    }),
  );
  return [{kind: 'parts', rows}];
}
