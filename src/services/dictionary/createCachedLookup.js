import {buildCacheKey} from '../cache/cacheKeys.js';
import {DictionaryError} from '../http/DictionaryError.js';
import {REQUEST_PRIORITY} from '../http/requestPriority.js';

/**
 * Returns lookUp(id, {signal, priority, cacheOnly}) for one kind of value. It
 * answers from cache, and calls fetchValue(id, signal) through queue on a miss.
 * A stale value is returned at once and refreshed in the background.
 * A fetched value is cached if shouldStore(value, id), and then passed to onStore.
 */
export function createCachedLookup({
  cache,
  queue,
  kind,
  fetchValue,
  shouldStore = () => true,
  onStore,
}) {
  function requestValue(id, options) {
    async function fetchAndStore(signal) {
      const value = await fetchValue(id, signal);
      if (shouldStore(value, id)) {
        // The caller does not wait for storage.
        cache.set(kind, id, value);
        onStore?.(value, id);
      }
      return value;
    }
    return queue.runRequest(buildCacheKey(kind, id), fetchAndStore, options);
  }

  return async function lookUp(id, {signal, priority, cacheOnly} = {}) {
    const cached = await cache.get(kind, id);
    if (signal?.aborted) throw new DictionaryError('cancelled');

    if (cached) {
      if (cached.isStale && !cacheOnly) {
        // If the refresh fails, the next lookup tries again.
        requestValue(id, {priority: REQUEST_PRIORITY.background}).catch(
          () => {},
        );
      }
      return cached.value;
    }
    if (cacheOnly) {
      throw new DictionaryError('offline', `No cached ${kind} for id "${id}"`);
    }
    return requestValue(id, {signal, priority});
  };
}
