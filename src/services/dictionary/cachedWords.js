import {toHeadwordPattern} from '../../linguistics/searchPattern.js';

/** Returns the cache id of pattern. Word and meaning searches ignore case. */
export const toPatternId = pattern =>
  pattern.trim().toLowerCase().normalize('NFC');

/** Returns the cache id of the meaning search that holds the senses of lemma. */
export const toMeaningsId = lemma => toPatternId(toHeadwordPattern(lemma));

/** Returns the [kind, id] of each cached value that describes the word. */
export const getWordAddresses = ({wordId, lemma}) => [
  ['entry', wordId],
  ['paradigm', wordId],
  ['meanings', toMeaningsId(lemma)],
];

export const hasCachedSenses = (isCached, {wordId, lemma}) =>
  isCached('entry', wordId) || isCached('meanings', toMeaningsId(lemma));

export const hasCachedForms = (isCached, {wordId}) =>
  isCached('paradigm', wordId) || isCached('entry', wordId);

/**
 * Puts row, {wordId, lemma, …}, into one shard of an index, and drops that
 * shard's rows for which isRowCached(isCached, row) no longer holds.
 */
export async function putIndexRow({cache, kind, shardId, row, isRowCached}) {
  const isCached = await cache.loadMembershipTest();
  await cache.update(kind, shardId, (rows = []) => [
    ...rows.filter(
      other => other.wordId !== row.wordId && isRowCached(isCached, other),
    ),
    row,
  ]);
}

export const toHeadword = ({wordId, lemma, homonymNr = 1}) => ({
  wordId,
  lemma,
  homonymNr,
});
