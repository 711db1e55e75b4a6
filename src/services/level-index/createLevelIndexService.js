import {createStore} from 'zustand/vanilla';
import {CEFR_LEVELS} from '../../linguistics/levels.js';
import {DictionaryError} from '../http/DictionaryError.js';
import {buildLevelIndex} from './buildLevelIndex.js';

/** Resolves to {A1: await getValue('A1'), …}. */
async function mapLevels(getValue) {
  const values = await Promise.all(CEFR_LEVELS.map(getValue));
  return Object.fromEntries(
    CEFR_LEVELS.map((level, index) => [level, values[index]]),
  );
}

/** Returns the observable index of the five CEFR word lists, null until loaded. */
export function createLevelIndexService({etlex, cache, network}) {
  const store = createStore(() => null);
  let pendingLoad = null;
  let hasLoadFailed = false;

  async function fetchList(level) {
    const rows = await etlex.getLevelList(level);
    if (rows.length === 0) {
      throw new DictionaryError('malformed', `Level ${level} has no words`);
    }
    cache.set('level', level, rows);
    return rows;
  }

  function publishIndex(listsByLevel) {
    const index = buildLevelIndex(listsByLevel);
    store.setState(index, true);
    return index;
  }

  async function loadIndex() {
    const records = await mapLevels(level => cache.get('level', level));
    const index = publishIndex(
      await mapLevels(level => records[level]?.value ?? fetchList(level)),
    );
    if (Object.values(records).some(record => record?.isStale)) {
      // If the refresh fails, the stale index stays in use.
      mapLevels(fetchList)
        .then(publishIndex)
        .catch(() => {});
    }
    return index;
  }

  /**
   * Resolves to the index. Callers share one load, which none of them can
   * cancel; after a failure the next call starts again.
   */
  async function load() {
    if (store.getState()) return store.getState();
    pendingLoad ??= loadIndex().catch(error => {
      pendingLoad = null;
      hasLoadFailed = true;
      throw error;
    });
    return pendingLoad;
  }

  network.subscribe(isOnline => {
    if (isOnline && hasLoadFailed) load().catch(() => {});
  });

  return {
    load,
    getSnapshot: store.getState,
    subscribe: store.subscribe,
    /** Returns the level word, or null if it is unlisted or the index is not loaded. */
    peekWord: wordId => store.getState()?.getWord(wordId) ?? null,
  };
}
