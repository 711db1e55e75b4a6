import {createMemoryStorage} from '../../dev/createMemoryStorage.js';
import {readNetworkConfig} from '../../src/config/network.js';
import {CEFR_LEVELS} from '../../src/linguistics/levels.js';
import {buildCacheKey} from '../../src/services/cache/cacheKeys.js';
import {createServices} from '../../src/services/createServices.js';
import {createNetworkState} from '../../src/services/network/createNetworkState.js';

/** Returns the app's services on in-memory storage, configured by process.env. */
export function createScriptServices(overrides) {
  return createServices({
    config: readNetworkConfig(process.env),
    storage: createMemoryStorage(),
    network: createNetworkState(),
    ...overrides,
  });
}

/** In-memory writes use only microtasks, so they end before the next macrotask. */
export const waitForCacheWrites = () =>
  new Promise(resolve => setImmediate(resolve));

/**
 * Fetches the level index once. Resolves to an async factory of services that
 * have the index loaded and nothing else cached.
 */
export async function loadServicesFactory(sharedOverrides) {
  const {levelIndex, storage} = createScriptServices(sharedOverrides);
  await levelIndex.load();
  await waitForCacheWrites();
  const levelEntries = await storage.multiGet(
    CEFR_LEVELS.map(level => buildCacheKey('level', level)),
  );

  return async function createColdServices(overrides) {
    const services = createScriptServices({
      ...sharedOverrides,
      storage: createMemoryStorage(levelEntries),
      ...overrides,
    });
    await services.levelIndex.load();
    return services;
  };
}
