import QuickLRU from 'quick-lru';
import {getCacheFormat, parseRecord, serializeRecord} from './cacheFormats.js';
import {buildCacheKey, getKeyKind} from './cacheKeys.js';
import {createBudgetedStorage} from './createBudgetedStorage.js';

const MAX_AGE_MS = 30 * 24 * 60 * 60 * 1000;
const BUDGET_BYTE_COUNT = 32 * 1024 * 1024;
// Enough for every lookup of a 500-character text.
const MEMORY_RECORD_COUNT = 400;

/**
 * Returns the persistent cache, which keeps recently used values in memory too.
 * A value is addressed by kind (see cacheFormats.js) and id, and is shared
 * among its readers, who must not change it. No method rejects.
 */
export function createCache({
  storage,
  clock,
  budgetByteCount = BUDGET_BYTE_COUNT,
}) {
  const memoryRecords = new QuickLRU({maxSize: MEMORY_RECORD_COUNT});
  let getPinnedAddresses = () => [];

  function filterEvictableKeys(keys) {
    const pinnedKeys = new Set(
      getPinnedAddresses().map(([kind, id]) => buildCacheKey(kind, id)),
    );
    return keys.filter(
      key =>
        !pinnedKeys.has(key) && getCacheFormat(getKeyKind(key)).isEvictable,
    );
  }

  const budgetedStorage = createBudgetedStorage({
    storage,
    budgetByteCount,
    filterEvictableKeys,
    onRemove: key => memoryRecords.delete(key),
  });

  async function readRecord(kind, key) {
    const text = await budgetedStorage.readText(key);
    // A value that was set during the read is newer than text.
    if (memoryRecords.has(key)) return memoryRecords.get(key);
    const record = text ? parseRecord(kind, text) : null;
    if (record) memoryRecords.set(key, record);
    return record;
  }

  /** Resolves to {value, isStale}, or null if the value is missing or corrupt. */
  async function get(kind, id) {
    const key = buildCacheKey(kind, id);
    const record = memoryRecords.get(key) ?? (await readRecord(kind, key));
    if (!record) return null;
    budgetedStorage.markUsed(key);
    // The absolute value expires what was stored while the clock was far ahead.
    const ageMs = Math.abs(clock.now() - record.storedAt);
    return {value: record.value, isStale: ageMs >= MAX_AGE_MS};
  }

  /** Makes value readable at once, and resolves when the write has ended. */
  function set(kind, id, value) {
    const key = buildCacheKey(kind, id);
    const record = {value, storedAt: clock.now()};
    memoryRecords.set(key, record);
    return budgetedStorage.writeText(key, serializeRecord(kind, record));
  }

  /** Stores getNextValue(value | undefined). Concurrent updates all take effect. */
  async function update(kind, id, getNextValue) {
    const cached = await get(kind, id);
    const latest = memoryRecords.get(buildCacheKey(kind, id)) ?? cached;
    return set(kind, id, getNextValue(latest?.value));
  }

  function clear(kind) {
    const prefix = buildCacheKey(kind, '');
    for (const key of [...memoryRecords.keys()]) {
      if (key.startsWith(prefix)) memoryRecords.delete(key);
    }
    return budgetedStorage.removeByPrefix(prefix);
  }

  /** Resolves to a synchronous isCached(kind, id), which reads no value. */
  async function loadMembershipTest() {
    const hasKey = await budgetedStorage.loadKeyTest();
    return (kind, id) => hasKey(buildCacheKey(kind, id));
  }

  return {
    get,
    set,
    update,
    clear,
    loadMembershipTest,
    /** Evicts up to half of the cache, pinned values last. Resolves to whether it evicted any. */
    releaseSpace: budgetedStorage.releaseSpace,
    /** getAddresses returns the [kind, id] pairs to keep; eviction calls it. */
    setPinned(getAddresses) {
      getPinnedAddresses = getAddresses;
    },
  };
}
