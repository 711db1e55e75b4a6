import {TRANSLATION_LANGUAGES} from '../../linguistics/languages.js';
import {findBaseTerm} from '../../linguistics/search/findBaseTerm.js';
import {sortByKeys} from '../../linguistics/search/sortByKeys.js';
import {
  buildHeadwordRows,
  findDiacriticRows,
  findFormRows,
  rankEstonianRows,
} from './findEstonianRows.js';
import {orderSections} from './orderSections.js';
import {
  buildEquivalentRows,
  createRow,
  findMeanings,
  hasLevelWord,
  removeRepeatedRows,
} from './rows.js';

async function findEstonianRows(meaningsPromise, context) {
  const [meanings, formRows] = await Promise.all([
    meaningsPromise,
    findFormRows(context),
  ]);
  const headwordRows = buildHeadwordRows(meanings, context);
  // Form lookup also returns unpublished headwords, which meanings lacks.
  const publishedFormRows = formRows.filter(
    row => row.form || headwordRows.length === 0,
  );
  return rankEstonianRows([...headwordRows, ...publishedFormRows]);
}

async function findTranslationRows(meaningsPromise, context) {
  const {term, lang, index, lookups} = context;
  const base = findBaseTerm(term, lang);
  const [meanings, baseMeanings] = await Promise.all([
    meaningsPromise,
    base ? findMeanings(base.term, context) : [],
  ]);
  const termRows = buildEquivalentRows(meanings, {lang, index});
  const baseRows = buildEquivalentRows(baseMeanings, {
    lang,
    index,
    pos: base?.pos,
  });
  const rows = removeRepeatedRows(
    hasLevelWord(baseRows) && !hasLevelWord(termRows)
      ? [...baseRows, ...termRows]
      : [...termRows, ...baseRows],
  );
  if (rows.length > 0 || !lookups.getErrorKind()) return rows;
  const words = await lookups.searchCachedWords(term, lang);
  const baseWords = base
    ? await lookups.searchCachedWords(base.term, lang)
    : [];
  return removeRepeatedRows([...words, ...baseWords]).map(word =>
    createRow(word, index, {direction: 'x-et'}),
  );
}

// Returns the matches in the unselected language that has the most of them.
function buildOtherLanguageSection(meanings, {lang, index}) {
  const sections = TRANSLATION_LANGUAGES.filter(code => code !== lang).map(
    code => ({
      kind: 'translation',
      lang: code,
      rows: buildEquivalentRows(meanings, {lang: code, index}),
    }),
  );
  const [section] = sortByKeys(sections, ({rows}) => [-rows.length]);
  return section.rows.length > 0 ? section : null;
}

/**
 * Resolves, after one round trip, to {sections, otherLanguageSection}: the
 * matches of the whole term in display order, and those in a language that is
 * not selected, or null.
 */
export async function findExactSections(context) {
  const {term, lang, searchesEstonian, searchesTranslations} = context;
  const meaningsPromise = findMeanings(term, context);
  const [meanings, estonianRows, diacriticRows, translationRows] =
    await Promise.all([
      meaningsPromise,
      searchesEstonian ? findEstonianRows(meaningsPromise, context) : [],
      searchesEstonian ? findDiacriticRows(context) : [],
      searchesTranslations ? findTranslationRows(meaningsPromise, context) : [],
    ]);
  const hasExactMatch = estonianRows.length + translationRows.length > 0;
  // A rare loanword such as "house" matches in both directions; once is enough.
  const equivalentRows = removeRepeatedRows(
    translationRows,
    estonianRows.filter(row => !row.cefr),
  );
  return {
    sections: orderSections({
      estonian: {kind: 'estonian', rows: estonianRows},
      translation: {kind: 'translation', lang, rows: equivalentRows},
      diacritics: {
        kind: 'diacritics',
        // Beside an exact match, a respelled form of a rare word is noise.
        rows: removeRepeatedRows(diacriticRows, estonianRows).filter(
          row => row.cefr || !row.form || !hasExactMatch,
        ),
      },
    }),
    otherLanguageSection: buildOtherLanguageSection(meanings, context),
  };
}
