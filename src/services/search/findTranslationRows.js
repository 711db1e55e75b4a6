import {buildGlosses} from '../../linguistics/glosses.js';
import {listBaseTerms} from '../../linguistics/search/listBaseTerms.js';
import {rankEquivalents} from '../../linguistics/search/rankEquivalents.js';
import {sortByKeys} from '../../linguistics/search/sortByKeys.js';
import {createRow, hasLevelWord, removeRepeatedRows} from './rows.js';

/** Returns a row for each Estonian equivalent of the matches in lang. */
export function buildEquivalentRows(meanings, {lang, pos, index}) {
  // The level lists link a few common words (ei, liikuma) to deleted ids, so for
  // ranking, a first homonym is also looked up by lemma.
  const getLevelWord = ({wordId, lemma, homonymNr}) =>
    index?.getWord(wordId) ??
    (homonymNr === 1 ? index?.findByLemma(lemma)[0] : null);
  return rankEquivalents(meanings, {lang, pos, getLevelWord}).map(word =>
    createRow(word, index, {glosses: buildGlosses([word]), direction: 'x-et'}),
  );
}

async function findTermRows({term, pos}, {lang, index, lookups}) {
  const meanings = await lookups.searchMeanings(term);
  const rows = buildEquivalentRows(meanings, {lang, pos, index});
  if (rows.length > 0 || !lookups.getErrorKind()) return rows;
  const words = await lookups.searchCachedWords(term, lang);
  return words.map(word => createRow(word, index, {direction: 'x-et'}));
}

/** Resolves to the Estonian equivalents of term and of its dictionary forms. */
export async function findTranslationRows(context) {
  const {term, lang} = context;
  const rowLists = await Promise.all(
    [{term}, ...listBaseTerms(term, lang)].map(candidate =>
      findTermRows(candidate, context),
    ),
  );
  return removeRepeatedRows(
    sortByKeys(rowLists, rows => [!hasLevelWord(rows)]).flat(),
  );
}
