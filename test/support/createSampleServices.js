import {createMemoryStorage} from '../../dev/createMemoryStorage.js';
import {createFakeEki} from '../../dev/fake-eki/createFakeEki.js';
import {createServices} from '../../src/services/createServices.js';
import {createNetworkState} from '../../src/services/network/createNetworkState.js';

/**
 * Returns the real services on the sample dictionary, with no rate limit, and
 * fakeEki. Calling it again with the same storage is a relaunch.
 */
export function createSampleServices({extraEntries, ...overrides} = {}) {
  const network = createNetworkState();
  const fakeEki = createFakeEki({network, extraEntries});
  const services = createServices({
    config: fakeEki.config,
    httpAdapter: fakeEki.adapter,
    storage: createMemoryStorage(),
    maxRequestsPerSecond: Infinity,
    network,
    ...overrides,
  });
  return {...services, fakeEki};
}
