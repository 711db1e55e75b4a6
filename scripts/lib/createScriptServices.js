import {createMemoryStorage} from '../../dev/createMemoryStorage.js';
import {readNetworkConfig} from '../../src/config/network.js';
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
