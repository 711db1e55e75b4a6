import {routeRequest} from './routeRequest.js';

const EMPTY_DICTIONARY = {
  entries: [],
  findById: () => null,
  findByForm: () => [],
};

const replaceListWithNull = (key, value) =>
  key !== '' && Array.isArray(value) ? null : value;

function toJsonResponse({status, body}, replacer) {
  return {
    status,
    headers: {'content-type': 'application/json'},
    data: JSON.stringify(body, replacer) ?? '',
  };
}

function toHtmlResponse(status, title) {
  return {
    status,
    headers: {'content-type': 'text/html'},
    data: `<!DOCTYPE html><html><body><h1>${title}</h1></body></html>`,
  };
}

const FAULT_RESPONDERS = {
  serverError: () => toHtmlResponse(500, 'Internal Server Error'),
  forbidden: () => toJsonResponse({status: 403}),
  rateLimited: () => toHtmlResponse(429, 'Too Many Requests'),
  emptyResult: (dictionary, request) =>
    toJsonResponse(routeRequest(EMPTY_DICTIONARY, request)),
  emptyBody: () => toJsonResponse({status: 200}),
  htmlBody: () => toHtmlResponse(200, 'Sign in to this network'),
  nullLists: (dictionary, request) =>
    toJsonResponse(routeRequest(dictionary, request), replaceListWithNull),
};

export const RESPONSE_FAULTS = Object.keys(FAULT_RESPONDERS);

/** Returns {status, headers, data} with data as unparsed text, as a transport does. */
export function buildResponse(dictionary, request, fault) {
  return fault
    ? FAULT_RESPONDERS[fault](dictionary, request)
    : toJsonResponse(routeRequest(dictionary, request));
}
