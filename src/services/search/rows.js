import {buildGlosses} from '../../linguistics/glosses.js';
import {
  hasSameApostrophes,
  toTermPattern,
} from '../../linguistics/search/parseQuery.js';
import {rankEquivalents} from '../../linguistics/search/rankEquivalents.js';

/**
 * Returns a result row. glosses is null until it is loaded. form is the inflected
 * form that matched, or null if the headword did. direction is 'x-et' if a
 * translation matched.
 */
export function createRow({wordId, lemma, homonymNr}, index, fields) {
  const levelWord = index?.getWord(wordId);
  return {
    wordId,
    lemma,
    homonymNr: homonymNr ?? null,
    pos: levelWord?.pos ?? null,
    cefr: levelWord?.cefr ?? null,
    glosses: null,
    form: null,
    direction: 'et-x',
    ...fields,
  };
}

export const hasLevelWord = rows => rows.some(row => row.cefr);

/** Returns the first row of each word that is not in previousRows. */
export function removeRepeatedRows(rows, previousRows = []) {
  const wordIds = new Set(previousRows.map(row => row.wordId));
  return rows.filter(({wordId}) => {
    const isRepeated = wordIds.has(wordId);
    wordIds.add(wordId);
    return !isRepeated;
  });
}

/** Resolves to the meanings that have term as a word in any language. */
export async function findMeanings(term, {lookups}) {
  const meanings = await lookups.searchMeanings(toTermPattern(term));
  // The wildcard that is sent for an apostrophe also matches letters.
  return meanings.map(meaning => ({
    ...meaning,
    words: meaning.words.map(word =>
      word.isMatch && !hasSameApostrophes(term, word.value)
        ? {...word, isMatch: false}
        : word,
    ),
  }));
}

/** Returns a row for each Estonian equivalent of the matches in lang. */
export function buildEquivalentRows(meanings, {lang, pos, index}) {
  // The level lists link a few common words (ei, liikuma) to deleted ids, so for
  // ranking, a first homonym is also looked up by lemma.
  const getLevelWord = ({wordId, lemma, homonymNr}) =>
    index?.getWord(wordId) ??
    (homonymNr === 1 ? index?.findByLemma(lemma)[0] : null);
  return rankEquivalents(meanings, {lang, pos, getLevelWord}).map(word =>
    createRow(word, index, {
      glosses: buildGlosses([word]),
      direction: 'x-et',
    }),
  );
}
