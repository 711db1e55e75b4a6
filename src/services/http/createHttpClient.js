import axios from 'axios';
import {DictionaryError} from './DictionaryError.js';

const TIMEOUT_MS = 8000;
const TIMEOUT_ERROR_CODES = ['ECONNABORTED', 'ETIMEDOUT'];
const ERROR_KINDS_BY_STATUS = {
  401: 'unauthorized',
  403: 'unauthorized',
  429: 'rateLimited',
  503: 'rateLimited',
};

// React Native on Android reports its timeout as a network error, with OkHttp's
// exception message as the response text.
const isTimeout = ({code, request}) =>
  TIMEOUT_ERROR_CODES.includes(code) || request?.responseText === 'timeout';

function getErrorKind(error, network) {
  if (axios.isCancel(error)) return 'cancelled';
  if (error.response?.status) {
    return ERROR_KINDS_BY_STATUS[error.response.status] ?? 'server';
  }
  if (!network.isOnline()) return 'offline';
  return isTimeout(error) ? 'timeout' : 'unreachable';
}

/** Returns a client for one host. headers are sent to baseUrl only. */
export function createHttpClient({baseUrl, headers, httpAdapter, network}) {
  const client = axios.create({
    baseURL: baseUrl,
    headers,
    adapter: httpAdapter,
    timeout: TIMEOUT_MS,
    allowAbsoluteUrls: false,
    maxRedirects: 0,
  });

  /**
   * Resolves to parse(body). Rejects with a DictionaryError, whose kind is
   * 'malformed' if parse throws.
   */
  async function getJson(path, {parse, signal}) {
    // The axios error is not kept as the cause, since it contains the API key.
    const createError = (kind, {message}) =>
      new DictionaryError(kind, `GET ${path} failed: ${message}`);

    const response = await client.get(path, {signal}).catch(error => {
      throw createError(getErrorKind(error, network), error);
    });
    try {
      return parse(response.data);
    } catch (error) {
      throw createError('malformed', error);
    }
  }

  return {getJson};
}
