import {TRANSLATION_LANGUAGES} from '../../linguistics/languages.js';
import {getLevelRank} from '../../linguistics/levels.js';
import {stripLeadingMarker} from '../../linguistics/search/parseQuery.js';
import {sortByKeys} from '../../linguistics/search/sortByKeys.js';
import {
  buildHeadwordRows,
  findDiacriticRows,
  findFormRows,
  rankEstonianRows,
} from './findEstonianRows.js';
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
  const bare = stripLeadingMarker(term, lang);
  const [meanings, bareMeanings] = await Promise.all([
    meaningsPromise,
    bare ? findMeanings(bare.term, context) : [],
  ]);
  const rows = sortByKeys(
    removeRepeatedRows([
      ...buildEquivalentRows(meanings, {lang, index}),
      ...buildEquivalentRows(bareMeanings, {lang, index, pos: bare?.pos}),
    ]),
    row => [!row.cefr],
  );
  if (rows.length > 0 || !lookups.getErrorKind()) return rows;
  const words = await lookups.searchCachedWords(bare?.term ?? term, lang);
  return words.map(word => createRow(word, index));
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

// "sober" likelier means "sõber" (A1) than the English word, but "room" likelier
// means "tuba" (A1) than "rõõm" (A2).
function isRespellingLikelier([respelling], [equivalent]) {
  return (
    respelling?.form === null &&
    getLevelRank(respelling.cefr) <= getLevelRank(equivalent?.cefr)
  );
}

// Rare homographs of "last" must not push "viimane" off the screen.
function demoteRareEstonianRows(estonian, otherSections) {
  if (
    !hasLevelWord(estonian.rows) ||
    !otherSections.some(({rows}) => hasLevelWord(rows))
  ) {
    return [estonian, ...otherSections];
  }
  return [
    {...estonian, rows: estonian.rows.filter(row => row.cefr)},
    ...otherSections,
    {kind: 'rareEstonian', rows: estonian.rows.filter(row => !row.cefr)},
  ];
}

function orderSections({estonian, diacritics, translation}) {
  const otherSections = isRespellingLikelier(diacritics.rows, translation.rows)
    ? [diacritics, translation]
    : [translation, diacritics];
  const sections = demoteRareEstonianRows(estonian, otherSections);
  return sortByKeys(
    sections.filter(({rows}) => rows.length > 0),
    ({rows}) => [!hasLevelWord(rows)],
  );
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
  const hasCommonMatch = hasLevelWord([...estonianRows, ...translationRows]);
  return {
    sections: orderSections({
      estonian: {kind: 'estonian', rows: estonianRows},
      translation: {kind: 'translation', lang, rows: translationRows},
      diacritics: {
        kind: 'diacritics',
        // Beside a common word, a respelled form of a rare word is noise.
        rows: diacriticRows.filter(
          row => row.cefr || !row.form || !hasCommonMatch,
        ),
      },
    }),
    otherLanguageSection: buildOtherLanguageSection(meanings, context),
  };
}
