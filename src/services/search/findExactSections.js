import {TRANSLATION_LANGUAGES} from '../../linguistics/languages.js';
import {sortByKeys} from '../../linguistics/search/sortByKeys.js';
import {findDiacriticRows, findEstonianRows} from './findEstonianRows.js';
import {
  buildEquivalentRows,
  findTranslationRows,
} from './findTranslationRows.js';
import {orderSections} from './orderSections.js';
import {removeRepeatedRows} from './rows.js';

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
  const {term, lang, searchesEstonian, searchesTranslations, lookups} = context;
  const [meanings, estonianRows, diacriticRows, translationRows] =
    await Promise.all([
      lookups.searchMeanings(term),
      searchesEstonian ? findEstonianRows(context) : [],
      searchesEstonian ? findDiacriticRows(context) : [],
      searchesTranslations ? findTranslationRows(context) : [],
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
