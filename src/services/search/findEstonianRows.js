import {toTitleCase} from '../../linguistics/analysis/letterCase.js';
import {splitClitic} from '../../linguistics/analysis/splitClitic.js';
import {buildGlosses} from '../../linguistics/glosses.js';
import {getLevelRank} from '../../linguistics/levels.js';
import {listRespellings} from '../../linguistics/search/diacritics.js';
import {sortByKeys} from '../../linguistics/search/sortByKeys.js';
import {
  findDiacriticMatches,
  restoreStemDiacritics,
} from '../../linguistics/search/spellingMatches.js';
import {extractHeadwords, extractSenses} from '../dictionary/extractSenses.js';
import {createRow, removeRepeatedRows} from './rows.js';

// A phrase or a word with one of these letters is not worth respelling.
const FOREIGN_CHARACTER = /[ 'cqwxàâçèéêîûß]/;

async function findRowsByForms(forms, {lookups, index}) {
  const rowLists = await Promise.all(
    forms.map(async form => {
      const words = await lookups.searchForm(form);
      return words.map(word =>
        createRow(word, index, {form: word.lemma === form ? null : form}),
      );
    }),
  );
  return rowLists.flat();
}

// Other ways in which the dictionary may store the form that the user typed.
function listAlternativeForms({term, typedTerm, index}) {
  const words = term.split(' ');
  // "aru sain" is stored as "sain aru".
  if (words.length === 2) return [`${words[1]} ${words[0]}`];
  if (words.length > 2 || index?.findByLemma(term).length > 0) return [];
  // Form lookup is case-sensitive, and "eestis" is stored as "Eestis".
  const forms = new Set([
    toTitleCase(term),
    typedTerm,
    splitClitic(term)?.host,
  ]);
  return [...forms].filter(form => form && form !== term);
}

/** Resolves to a row for each word that has term as a form. */
async function findFormRows(context) {
  const [rows, alternativeRows] = await Promise.all([
    findRowsByForms([context.term], context),
    findRowsByForms(listAlternativeForms(context), context),
  ]);
  return rows.length > 0 ? rows : alternativeRows;
}

// The level lists link a few common words (ei, mina) to deleted ids.
function addLevelOfDeletedId(row, rows, index) {
  if (row.cefr || row.homonymNr !== 1) return row;
  const levelWord = index
    ?.findByLemma(row.lemma)
    .find(({wordId}) => !rows.some(other => other.wordId === wordId));
  return levelWord ? {...row, pos: levelWord.pos, cefr: levelWord.cefr} : row;
}

async function findHeadwordRows({term, lookups, index}) {
  const meanings = await lookups.searchMeanings(term);
  return extractHeadwords(meanings).map(word =>
    createRow(word, index, {
      glosses: buildGlosses(extractSenses(meanings, word.wordId)),
    }),
  );
}

/** Orders rows: words with a level first, and headwords before forms. */
function rankEstonianRows(rows) {
  return sortByKeys(removeRepeatedRows(rows), row => [
    !row.cefr,
    row.form !== null,
    getLevelRank(row.cefr),
    row.homonymNr ?? 1,
  ]);
}

/** Resolves to the Estonian words that have term as their headword or a form. */
export async function findEstonianRows(context) {
  const {term, lookups, index} = context;
  const [headwordRows, formRows] = await Promise.all([
    findHeadwordRows(context),
    findFormRows(context),
  ]);
  // Form lookup also returns affixes and the headwords of other dictionaries, so
  // its headwords are used only when the meaning search may have failed.
  const hasAllHeadwords = headwordRows.length > 0 || !lookups.getErrorKind();
  const isHeadword = row => row.lemma.toLowerCase() === term;
  const rows = [
    ...headwordRows,
    ...formRows.filter(row => !(hasAllHeadwords && isHeadword(row))),
  ];
  return rankEstonianRows(
    rows.map(row => addLevelOfDeletedId(row, rows, index)),
  );
}

/** Resolves to the words and forms that term spells without Estonian letters. */
export async function findDiacriticRows(context) {
  const {term, index} = context;
  const levelWords = index?.words ?? [];
  const respellings = new Set(
    FOREIGN_CHARACTER.test(term)
      ? []
      : [restoreStemDiacritics(levelWords, term), ...listRespellings(term)],
  );
  respellings.delete(term);
  return rankEstonianRows([
    ...(await findRowsByForms([...respellings], context)),
    ...findDiacriticMatches(levelWords, term).map(word =>
      createRow(word, index),
    ),
  ]);
}
