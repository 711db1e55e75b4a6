import {randomUUID} from 'node:crypto';
import {createStores} from '../src/store/createStores.js';
import {createMemoryStorage} from './createMemoryStorage.js';

/** Resolves to loaded stores in Node. Calling it again with the same storage is a relaunch. */
export async function loadStores({
  storage = createMemoryStorage(),
  clock = Date,
} = {}) {
  const stores = createStores(storage, {
    clock,
    createId: randomUUID,
    releaseCacheSpace: async () => false,
  });
  await stores.load();
  return stores;
}
