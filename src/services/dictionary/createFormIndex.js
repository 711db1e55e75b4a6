import {countCommonPrefix} from '../../linguistics/search/spellingDifference.js';
import {hasCachedForms, putIndexRow, toHeadword} from './cachedWords.js';

const SHARD_PREFIX_LENGTH = 3;

const getShardId = form => form.slice(0, SHARD_PREFIX_LENGTH);

/** For tuba, tubade, toas and toast returns {tub => 'tuba', toa => 'toas'}. */
function groupPrefixesByShard(values) {
  const prefixesByShard = new Map();
  for (const value of values) {
    const shardId = getShardId(value);
    const prefix = prefixesByShard.get(shardId) ?? value;
    prefixesByShard.set(
      shardId,
      value.slice(0, countCommonPrefix(prefix, value)),
    );
  }
  return prefixesByShard;
}

/**
 * Returns the stored index from a form to the cached words that have it. A row
 * holds only the prefix that a word's forms share, so a lookup reads one shard
 * and confirms its few candidates against their cached forms.
 */
export function createFormIndex(cache) {
  async function addWord(word, forms) {
    const values = [word.lemma, ...forms.map(form => form.value)];
    await Promise.all(
      [...groupPrefixesByShard(values)].map(([shardId, prefix]) =>
        putIndexRow({
          cache,
          kind: 'formIndex',
          shardId,
          row: {...toHeadword(word), prefix},
          isRowCached: hasCachedForms,
        }),
      ),
    );
  }

  async function hasForm({wordId, lemma}, value) {
    const cached =
      (await cache.get('paradigm', wordId)) ??
      (await cache.get('entry', wordId));
    if (!cached) return false;
    return (
      lemma === value || cached.value.forms.some(form => form.value === value)
    );
  }

  async function findWords(form) {
    const shard = await cache.get('formIndex', getShardId(form));
    const rows = (shard?.value ?? []).filter(row =>
      form.startsWith(row.prefix),
    );
    const matches = await Promise.all(rows.map(row => hasForm(row, form)));
    return rows.filter((_, index) => matches[index]).map(toHeadword);
  }

  return {addWord, findWords};
}
