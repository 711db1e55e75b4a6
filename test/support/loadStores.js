import {randomUUID} from 'node:crypto';
import {createMemoryStorage} from '../../dev/createMemoryStorage.js';
import {createStores} from '../../src/store/createStores.js';

export function createTestStores({
  storage = createMemoryStorage(),
  clock = Date,
  releaseCacheSpace = async () => false,
} = {}) {
  return createStores(storage, {
    clock,
    createId: randomUUID,
    releaseCacheSpace,
  });
}

/** Resolves to loaded stores. Calling it again with the same storage is a relaunch. */
export async function loadStores(options) {
  const stores = createTestStores(options);
  await stores.load();
  return stores;
}
