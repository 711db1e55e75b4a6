import axios, {AxiosError, AxiosHeaders} from 'axios';
import {
  createSampleDictionary,
  getSampleDictionary,
} from '../sample-dictionary/createSampleDictionary.js';
import {buildResponse, RESPONSE_FAULTS} from './buildResponse.js';
import {FAKE_CONFIG} from './fakeConfig.js';
import {decodeUrlText} from './routeRequest.js';
import {waitForLatency} from './waitForLatency.js';

export const FAULTS = ['timeout', 'unreachable', ...RESPONSE_FAULTS];
// An empty result is a valid answer.
export const FAILING_FAULTS = FAULTS.filter(fault => fault !== 'emptyResult');

function validateResponse(response) {
  const {status, config} = response;
  if (!config.validateStatus || config.validateStatus(status)) {
    return response;
  }
  throw new AxiosError(
    `Request failed with status code ${status}`,
    status < 500 ? AxiosError.ERR_BAD_REQUEST : AxiosError.ERR_BAD_RESPONSE,
    config,
    undefined,
    response,
  );
}

/**
 * Returns an axios adapter that answers like Ekilex and etLex from the sample
 * dictionary, with the config that addresses it. requestUrls holds the decoded URL of
 * every request. extraEntries is text in the sample's format.
 */
export function createFakeEki({latencyMs = 0, network, extraEntries} = {}) {
  const requestUrls = [];
  let latency = latencyMs;
  let faultRule = {fault: null};
  let dictionary;

  function getDictionary() {
    dictionary ??= extraEntries
      ? createSampleDictionary(extraEntries)
      : getSampleDictionary();
    return dictionary;
  }

  function getFault(url) {
    const {fault, urlPattern} = faultRule;
    return !urlPattern || url.search(urlPattern) !== -1 ? fault : null;
  }

  function getLatencyMs(url, fault) {
    if (fault === 'timeout') {
      return Infinity;
    }
    return typeof latency === 'function' ? latency(url) : latency;
  }

  function assertReachable(fault, config) {
    if (fault === 'unreachable' || network?.isOnline() === false) {
      throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
    }
  }

  async function handleRequest(config) {
    const url = axios.getUri(config);
    const decodedUrl = decodeUrlText(url) ?? url;
    const fault = getFault(decodedUrl);
    requestUrls.push(decodedUrl);

    assertReachable(fault, config);
    await waitForLatency(getLatencyMs(decodedUrl, fault), config);
    // The network can be lost while the request is in flight.
    assertReachable(fault, config);

    const apiKey = AxiosHeaders.from(config.headers).get('ekilex-api-key');
    const response = buildResponse(getDictionary(), {url, apiKey}, fault);
    return validateResponse({...response, config});
  }

  return {
    adapter: handleRequest,
    config: FAKE_CONFIG,
    requestUrls,
    setLatency(nextLatency) {
      latency = nextLatency;
    },
    setFault(fault, {urlPattern} = {}) {
      if (fault !== null && !FAULTS.includes(fault)) {
        throw new Error(
          `fault must be null or one of ${FAULTS.join(', ')}; received "${fault}".`,
        );
      }
      faultRule = {fault, urlPattern};
    },
  };
}
