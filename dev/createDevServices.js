import {createServices} from '../src/services/createServices.js';
import {createNetworkState} from '../src/services/network/createNetworkState.js';
import {createFakeEki} from './fake-eki/createFakeEki.js';
import {createFakeSupportStore} from './fake-support/createFakeSupportStore.js';
import {resolveSampleMediaSource} from './media/resolveSampleMediaSource.js';

/**
 * Returns the real services on top of the fakes, and the fakes as controls.
 * serviceOptions go to createServices.
 */
export function createDevServices({
  latencyMs = 0,
  extraEntries,
  clock = Date,
  supportStore = createFakeSupportStore({clock, latencyMs}),
  ...serviceOptions
}) {
  const network = createNetworkState();
  const fakeEki = createFakeEki({latencyMs, network, extraEntries});
  const services = createServices({
    config: fakeEki.config,
    httpAdapter: fakeEki.adapter,
    network,
    resolveMediaSource: resolveSampleMediaSource,
    supportStore,
    clock,
    ...serviceOptions,
  });
  return {services, controls: {fakeEki, network, supportStore}};
}
