import {DictionaryError} from './DictionaryError.js';
import {REQUEST_PRIORITY} from './requestPriority.js';

// Ekilex refuses requests above about 20 a second.
const DEFAULT_MAX_REQUESTS_PER_SECOND = 16;
const BACKGROUND_SLOT_SHARE = 0.25;
const RATE_WINDOW_MS = 1100;
// A request that was delayed in transit reached the server only shortly before
// its response, so the server's one-second window may have begun that late.
const HOLD_AFTER_RESPONSE_MS = 900;
// All users share one key's rate, and a suspended app loses its connections.
const RETRIED_ERROR_KINDS = ['rateLimited', 'unreachable'];

const waitMs = durationMs =>
  new Promise(resolve => setTimeout(resolve, durationMs));

const getPriority = request =>
  Math.max(...[...request.callers].map(caller => caller.priority));

const isBackground = request =>
  getPriority(request) <= REQUEST_PRIORITY.background;

const shouldRetry = (request, error) =>
  RETRIED_ERROR_KINDS.includes(error.kind) &&
  !request.isRetry &&
  !isBackground(request);

/**
 * Returns the queue of one host. It starts requests in priority order and shares
 * a request among the callers that use the same key.
 *
 * A request needs one of maxRequestsPerSecond slots. Timers release the slots;
 * p-queue's rate limit reads Date.now() and stalls when the clock is set back.
 */
export function createRequestQueue({
  network,
  maxRequestsPerSecond: slotCount = DEFAULT_MAX_REQUESTS_PER_SECOND,
}) {
  const requestsByKey = new Map();
  let usedSlotCount = 0;
  let responseCount = 0;

  const getRequests = () => [...requestsByKey.values()];

  /** Uses a slot for 1.1 to 2 s, depending on when response resolves. */
  async function holdSlot(response) {
    if (slotCount === Infinity) return;
    usedSlotCount += 1;
    const windowEnd = waitMs(RATE_WINDOW_MS);
    await Promise.race([response, windowEnd]);
    await Promise.all([windowEnd, waitMs(HOLD_AFTER_RESPONSE_MS)]);
    usedSlotCount -= 1;
    startWaitingRequests();
  }

  function settleRequest(request, settleCaller) {
    if (requestsByKey.get(request.key) !== request) return;
    requestsByKey.delete(request.key);
    request.callers.forEach(settleCaller);
  }

  async function sendRequest(request) {
    const initialResponseCount = responseCount;
    try {
      const value = await request.send(request.controller.signal);
      responseCount += 1;
      settleRequest(request, caller => caller.resolve(value));
    } catch (error) {
      if (shouldRetry(request, error)) return;
      settleRequest(request, caller => caller.reject(error));
      // The other requests would time out in series: Android sends 5 at a time.
      const isHostDown =
        error.kind === 'timeout' && responseCount === initialResponseCount;
      if (isHostDown && !isBackground(request)) abortAllRequests('timeout');
    }
  }

  async function startRequest(request) {
    request.isStarted = true;
    const response = sendRequest(request);
    await Promise.all([response, holdSlot(response)]);
    // A request that is still unsettled now waits for its retry.
    request.isStarted = false;
    request.isRetry = true;
    startWaitingRequests();
  }

  // Background requests start only while no other request is unfinished.
  function startWaitingRequests() {
    if (usedSlotCount >= slotCount) return;
    const foregroundRequests = getRequests().filter(
      request => !isBackground(request),
    );
    const [requests, slotLimit] =
      foregroundRequests.length > 0
        ? [foregroundRequests, slotCount]
        : [getRequests(), slotCount * BACKGROUND_SLOT_SHARE];
    requests.sort((a, b) => getPriority(b) - getPriority(a));
    for (const request of requests) {
      if (!request.isStarted && usedSlotCount < slotLimit)
        startRequest(request);
    }
  }

  function abortRequest(request, errorKind) {
    const error = new DictionaryError(errorKind);
    settleRequest(request, caller => caller.reject(error));
    request.controller.abort();
  }

  function abortAllRequests(errorKind) {
    getRequests().forEach(request => abortRequest(request, errorKind));
  }

  function addCaller(key, send, caller) {
    const request = requestsByKey.get(key) ?? {
      key,
      send,
      callers: new Set(),
      controller: new AbortController(),
      isStarted: false,
      isRetry: false,
    };
    request.callers.add(caller);
    requestsByKey.set(key, request);
    startWaitingRequests();
    return request;
  }

  function cancelCaller(request, caller) {
    request.callers.delete(caller);
    caller.reject(new DictionaryError('cancelled'));
    if (request.callers.size === 0) abortRequest(request, 'cancelled');
  }

  /**
   * Resolves to the result of send(requestSignal). Aborting signal rejects this
   * caller at once; requestSignal aborts when the last caller has left.
   */
  async function runRequest(key, send, options = {}) {
    const {signal, priority = REQUEST_PRIORITY.interactive} = options;
    if (signal?.aborted) throw new DictionaryError('cancelled');
    if (!network.isOnline()) throw new DictionaryError('offline');

    let handleAbort;
    try {
      return await new Promise((resolve, reject) => {
        const caller = {priority, resolve, reject};
        const request = addCaller(key, send, caller);
        handleAbort = () => cancelCaller(request, caller);
        signal?.addEventListener('abort', handleAbort);
      });
    } finally {
      signal?.removeEventListener('abort', handleAbort);
      // Background requests may have been waiting for this caller.
      startWaitingRequests();
    }
  }

  network.subscribe(isOnline => {
    if (!isOnline) abortAllRequests('offline');
  });

  return {runRequest};
}
