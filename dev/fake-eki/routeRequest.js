import {buildLemmaPage} from './buildLemmaPage.js';
import {buildParadigmDetails, buildWordDetails} from './detailResponses.js';
import {FAKE_CONFIG} from './fakeConfig.js';
import {
  buildFormSearch,
  buildMeaningSearch,
  buildWordSearch,
} from './searchResponses.js';

// EKI's firewall rejects an encoded percent sign, dot, backslash or line break,
// an empty segment and the segments "." and "..".
const REJECTED_PATH = /%(25|2e|5c|0a|0d)|[\\\r\n]|\/\/|\/\.\.?(\/|$)/i;

const isNumeric = value => /^\d+$/.test(value);
const hasLiteralCharacter = pattern => /[^*]/.test(pattern);

const EKILEX_ROUTES = {
  'word/search': {
    buildBody: buildWordSearch,
    isValid: hasLiteralCharacter,
    dataset: 'eki',
  },
  'meaning/search': {
    buildBody: buildMeaningSearch,
    isValid: hasLiteralCharacter,
    dataset: 'eki',
  },
  'word/details': {
    buildBody: buildWordDetails,
    isValid: isNumeric,
    dataset: 'eki',
  },
  'form/search': {buildBody: buildFormSearch, isValid: () => true},
  'paradigm/details': {buildBody: buildParadigmDetails, isValid: isNumeric},
};

/** Returns the decoded text, or null if its percent-encoding is malformed. */
export function decodeUrlText(text) {
  try {
    return decodeURIComponent(text);
  } catch {
    return null;
  }
}

function routeEkilexRequest(dictionary, path, apiKey) {
  if (REJECTED_PATH.test(path) || decodeUrlText(path) === null) {
    return {status: 400};
  }
  if (!apiKey) {
    return {status: 403};
  }
  const [, resource, action, encodedValue, dataset] = path.split('/');
  const route = EKILEX_ROUTES[`${resource}/${action}`];
  if (!route || !encodedValue) {
    return {status: 404};
  }
  // Stricter than Ekilex, which would mix term bases into the response.
  if (dataset !== route.dataset) {
    return {status: 400};
  }
  const value = decodeURIComponent(encodedValue);
  return route.isValid(value)
    ? {status: 200, body: route.buildBody(dictionary, value)}
    : {status: 500};
}

/** Returns {status, body}, where body is a JSON value or undefined for an empty body. */
export function routeRequest(dictionary, {url, apiKey}) {
  const [address, query = ''] = url.split('?');
  if (address === `${FAKE_CONFIG.etlexUrl}/projects/etLex/lemmas`) {
    const body = buildLemmaPage(dictionary, new URLSearchParams(query));
    return {status: 200, body};
  }
  if (address.startsWith(`${FAKE_CONFIG.ekilexUrl}/`)) {
    const path = address.slice(FAKE_CONFIG.ekilexUrl.length);
    return routeEkilexRequest(dictionary, path, apiKey);
  }
  return {status: 404};
}
