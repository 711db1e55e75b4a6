import {buildCacheKey, CACHE_KEY_PREFIX} from './cacheKeys.js';

const JOURNAL_VERSION = 1;
const SEGMENT_KEY_PREFIX = buildCacheKey('journal', '');
const SEGMENT_LENGTH = 100;
// Assumed for a stored key whose journal segment was lost.
const UNKNOWN_BYTE_COUNT = 4096;

const getSegmentNumber = key => Number(key.slice(SEGMENT_KEY_PREFIX.length));

function parseSegment(text) {
  try {
    const {version, value} = JSON.parse(text);
    if (version !== JOURNAL_VERSION) return [];
    return value.filter(usage => Number.isInteger(usage[1]));
  } catch {
    return [];
  }
}

const createSegment = number => ({number, byteCounts: new Map()});
const getSegmentKey = segment => `${SEGMENT_KEY_PREFIX}${segment.number}`;

const serializeSegment = segment =>
  JSON.stringify({version: JOURNAL_VERSION, value: [...segment.byteCounts]});

/**
 * Loads the size and the order of use of every cached value, without reading
 * the values. The journal is stored in numbered segments of [key, byteCount]
 * pairs. Using a key moves it to the newest segment, so a write stores one
 * small segment however large the cache is.
 */
export async function loadUsageJournal(storage) {
  // Ordered from least to most recently used.
  const segmentsByKey = new Map();
  const changedSegments = new Set();
  // Stored with keys that have since moved. The later segment wins on loading.
  const outdatedSegments = new Set();
  let newestSegment = createSegment(0);
  let totalByteCount = 0;

  const getByteCount = key => segmentsByKey.get(key)?.byteCounts.get(key) ?? 0;

  function detachKey(key) {
    const segment = segmentsByKey.get(key);
    if (!segment) return;
    totalByteCount -= getByteCount(key);
    segmentsByKey.delete(key);
    segment.byteCounts.delete(key);
    if (segment.byteCounts.size > 0) outdatedSegments.add(segment);
    else changedSegments.add(segment);
  }

  // A key can contain the user's text, so no segment may keep a deleted one.
  function deleteKey(key) {
    detachKey(key);
    outdatedSegments.forEach(segment => changedSegments.add(segment));
    outdatedSegments.clear();
  }

  function moveKey(key, byteCount, segment) {
    detachKey(key);
    segmentsByKey.set(key, segment);
    segment.byteCounts.set(key, byteCount);
    totalByteCount += byteCount;
  }

  function recordUse(key, byteCount = getByteCount(key)) {
    if (newestSegment.byteCounts.size >= SEGMENT_LENGTH) {
      newestSegment = createSegment(newestSegment.number + 1);
    }
    moveKey(key, byteCount, newestSegment);
    changedSegments.add(newestSegment);
  }

  async function saveChanges() {
    const segments = [...changedSegments];
    const emptySegments = segments.filter(({byteCounts}) => !byteCounts.size);
    const usedSegments = segments.filter(({byteCounts}) => byteCounts.size);
    if (emptySegments.length > 0) {
      await storage.multiRemove(emptySegments.map(getSegmentKey));
    }
    if (usedSegments.length > 0) {
      await storage.multiSet(
        usedSegments.map(segment => [
          getSegmentKey(segment),
          serializeSegment(segment),
        ]),
      );
    }
    segments.forEach(segment => outdatedSegments.delete(segment));
    changedSegments.clear();
  }

  const cacheKeys = (await storage.getAllKeys()).filter(key =>
    key.startsWith(CACHE_KEY_PREFIX),
  );
  const segmentKeys = cacheKeys
    .filter(key => key.startsWith(SEGMENT_KEY_PREFIX))
    .sort((a, b) => getSegmentNumber(a) - getSegmentNumber(b));
  const valueKeys = new Set(
    cacheKeys.filter(key => !key.startsWith(SEGMENT_KEY_PREFIX)),
  );
  const segmentTexts = new Map(
    await storage.multiGet(segmentKeys).catch(() => []),
  );

  for (const segmentKey of segmentKeys) {
    newestSegment = createSegment(getSegmentNumber(segmentKey));
    for (const [key, byteCount] of parseSegment(segmentTexts.get(segmentKey))) {
      if (valueKeys.has(key)) moveKey(key, byteCount, newestSegment);
      else changedSegments.add(newestSegment);
    }
    if (!newestSegment.byteCounts.size) changedSegments.add(newestSegment);
  }
  for (const key of valueKeys) {
    if (!segmentsByKey.has(key)) recordUse(key, UNKNOWN_BYTE_COUNT);
  }

  return {
    hasKey: key => segmentsByKey.has(key),
    /** Returns the keys from least to most recently used. */
    getKeys: () => [...segmentsByKey.keys()],
    getByteCount,
    getTotalByteCount: () => totalByteCount,
    recordUse,
    deleteKey,
    saveChanges,
  };
}
