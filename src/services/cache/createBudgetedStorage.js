import PQueue from 'p-queue';
import {loadUsageJournal} from './loadUsageJournal.js';

// Android cannot read back a value of about 2 MB.
const MAX_VALUE_BYTE_COUNT = 1024 * 1024;
// Evicting below the budget leaves room for many writes before the next eviction.
const EVICTION_TARGET_SHARE = 0.9;
const RELEASED_SHARE = 0.5;

const textEncoder = new TextEncoder();
// The key is stored twice: with its text and in the journal.
const countStoredBytes = (key, text) =>
  textEncoder.encode(key + key + text).length;

/**
 * Writes cache texts to storage within budgetByteCount, evicting the least
 * recently used of the keys that filterEvictableKeys(keys) returns. Operations
 * run one at a time and never reject: a cache may lose a write.
 */
export function createBudgetedStorage({
  storage,
  budgetByteCount,
  filterEvictableKeys,
  onRemove,
}) {
  const operationQueue = new PQueue({concurrency: 1});
  const pendingTexts = new Map();
  const usedKeys = new Set();
  let journal = null;

  function runOperation(operation, fallbackValue) {
    return operationQueue
      .add(async () => {
        journal ??= await loadUsageJournal(storage);
        // Reads are journalled here, so that a read alone never causes a write.
        for (const key of usedKeys) {
          if (journal.hasKey(key)) journal.recordUse(key);
        }
        usedKeys.clear();
        return operation();
      })
      .catch(() => fallbackValue);
  }

  async function removeKeys(keys) {
    if (keys.length === 0) return;
    await storage.multiRemove(keys);
    keys.forEach(journal.deleteKey);
    keys.forEach(onRemove);
  }

  const getEvictableKeys = () => filterEvictableKeys(journal.getKeys());

  /** Removes keys, in order, until byteCount is freed. Resolves to whether it removed any. */
  async function evictBytes(byteCount, keys = getEvictableKeys()) {
    const evictedKeys = [];
    let freedByteCount = 0;
    for (const key of keys) {
      if (freedByteCount >= byteCount) break;
      evictedKeys.push(key);
      freedByteCount += journal.getByteCount(key);
    }
    await removeKeys(evictedKeys);
    return evictedKeys.length > 0;
  }

  const evictShare = keys =>
    evictBytes(journal.getTotalByteCount() * RELEASED_SHARE, keys);

  // Unlike user data, even a pinned value can be fetched again.
  async function releaseSpace() {
    const isReleased =
      (await evictShare()) || (await evictShare(journal.getKeys()));
    await journal.saveChanges().catch(() => {});
    return isReleased;
  }

  async function writeItems(items) {
    const getProjectedByteCount = () =>
      items.reduce(
        (sum, {key, byteCount}) => sum + byteCount - journal.getByteCount(key),
        journal.getTotalByteCount(),
      );
    if (getProjectedByteCount() > budgetByteCount) {
      await evictBytes(
        getProjectedByteCount() - budgetByteCount * EVICTION_TARGET_SHARE,
      );
    }
    // Pinned values alone can fill the budget.
    if (getProjectedByteCount() > budgetByteCount) return;

    const pairs = items.map(({key, text}) => [key, text]);
    try {
      await storage.multiSet(pairs);
    } catch (error) {
      // The device's limit can be below the budget: 6 MB in Expo Go on Android.
      if (!(await evictShare())) throw error;
      await storage.multiSet(pairs);
    }
    items.forEach(({key, byteCount}) => journal.recordUse(key, byteCount));
    await journal.saveChanges();
  }

  async function flushPendingTexts() {
    const batch = [...pendingTexts];
    const items = batch
      .map(([key, text]) => ({
        key,
        text,
        byteCount: countStoredBytes(key, text),
      }))
      .filter(item => item.byteCount <= MAX_VALUE_BYTE_COUNT);
    try {
      if (items.length > 0) await writeItems(items);
    } finally {
      for (const [key, text] of batch) {
        if (pendingTexts.get(key) === text) pendingTexts.delete(key);
      }
    }
  }

  return {
    /** Resolves to the text of key, or null if it is missing or unreadable. */
    readText: async key =>
      pendingTexts.get(key) ?? storage.getItem(key).catch(() => null),

    /** Texts that arrive during a write are stored together by the next one. */
    writeText(key, text) {
      pendingTexts.set(key, text);
      return runOperation(flushPendingTexts);
    },

    markUsed(key) {
      usedKeys.delete(key);
      usedKeys.add(key);
    },

    removeByPrefix(prefix) {
      const hasPrefix = key => key.startsWith(prefix);
      for (const key of [...pendingTexts.keys()].filter(hasPrefix)) {
        pendingTexts.delete(key);
      }
      return runOperation(async () => {
        await removeKeys(journal.getKeys().filter(hasPrefix));
        await journal.saveChanges();
      });
    },

    releaseSpace: () => runOperation(releaseSpace, false),

    /** Resolves to a synchronous test for whether a key is stored. */
    async loadKeyTest() {
      if (!journal) await runOperation(() => {});
      return key => pendingTexts.has(key) || Boolean(journal?.hasKey(key));
    },
  };
}
