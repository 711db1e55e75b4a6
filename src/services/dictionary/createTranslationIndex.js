import {mergeTranslations} from './buildEntry.js';
import {hasCachedSenses, putIndexRow, toHeadword} from './cachedWords.js';

// Sharding by word makes caching a word one write. Only an offline reverse
// search reads every shard.
const SHARD_COUNT = 128;
const TERM_SEPARATOR = '|';
// й and ї are letters of their own, so their marks stay.
const ACCENTED_LETTER = /([a-zе])[\u0300-\u036f]+/g;

/** Folds case, accents and apostrophes, as an online search does. */
function toSearchTerm(text) {
  return text
    .toLowerCase()
    .normalize('NFD')
    .replace(ACCENTED_LETTER, '$1')
    .replace(/ß/g, 'ss')
    .replace(/[’ʼ]/g, "'");
}

/** Returns "|house|building|" for ['house', 'building']. */
const joinTerms = values =>
  toSearchTerm(['', ...values, ''].join(TERM_SEPARATOR));

/** Returns the stored index of the translations of cached words. */
export function createTranslationIndex(cache) {
  async function addWord(word, senses) {
    const termsByLang = Object.entries(mergeTranslations(senses)).map(
      ([lang, values]) => [lang, joinTerms(values)],
    );
    if (termsByLang.length === 0) return;
    await putIndexRow({
      cache,
      kind: 'translationIndex',
      shardId: word.wordId % SHARD_COUNT,
      row: {...toHeadword(word), terms: Object.fromEntries(termsByLang)},
      isRowCached: hasCachedSenses,
    });
  }

  /** Resolves to the words translated as text, those that list it earliest first. */
  async function findWords(text, lang) {
    const term = joinTerms([text]);
    const getTermOffset = row => row.terms?.[lang]?.indexOf(term) ?? -1;
    const isCached = await cache.loadMembershipTest();
    const shards = await Promise.all(
      Array.from({length: SHARD_COUNT}, (_, shardId) => shardId)
        .filter(shardId => isCached('translationIndex', shardId))
        .map(shardId => cache.get('translationIndex', shardId)),
    );
    return shards
      .flatMap(shard => shard?.value ?? [])
      .filter(row => getTermOffset(row) >= 0 && hasCachedSenses(isCached, row))
      .sort((a, b) => getTermOffset(a) - getTermOffset(b))
      .map(toHeadword);
  }

  return {addWord, findWords};
}
