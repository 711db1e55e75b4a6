import {DictionaryError} from './DictionaryError.js';
import {REQUEST_PRIORITY} from './requestPriority.js';

// Ekilex refuses requests above about 20 a second.
const DEFAULT_MAX_REQUESTS_PER_SECOND = 16;
const BACKGROUND_SLOT_SHARE = 0.25;
const SLOT_HOLD_AFTER_START_MS = 1100;
// A request that was delayed in transit reached the server only shortly before
// its response, so the server's one-second window may have begun that late.
const SLOT_HOLD_AFTER_RESPONSE_MS = 900;
// All users share one key's rate, and a suspended app loses its connections.
const RETRIED_ERROR_KINDS = ['rateLimited', 'unreachable'];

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

  const getRequests = () => [...requestsByKey.values()];

  async function holdSlot(durationMs) {
    if (slotCount === Infinity) return;
    await new Promise(resolve => setTimeout(resolve, durationMs));
  }

  function settleRequest(request, settleCaller) {
    if (requestsByKey.get(request.key) !== request) return;
    requestsByKey.delete(request.key);
    request.callers.forEach(settleCaller);
  }

  async function sendRequest(request) {
    try {
      const value = await request.send(request.controller.signal);
      settleRequest(request, caller => caller.resolve(value));
    } catch (error) {
      if (shouldRetry(request, error)) {
        request.isRetry = true;
      } else {
        settleRequest(request, caller => caller.reject(error));
      }
    }
  }

  async function sendInSlot(request) {
    usedSlotCount += 1;
    request.hasSlot = true;
    await Promise.all([
      holdSlot(SLOT_HOLD_AFTER_START_MS),
      sendRequest(request).then(() => holdSlot(SLOT_HOLD_AFTER_RESPONSE_MS)),
    ]);
    usedSlotCount -= 1;
    // A request that is still unsettled now waits for its retry.
    request.hasSlot = false;
    startWaitingRequests();
  }

  function canStartRequest(request) {
    if (!isBackground(request)) return usedSlotCount < slotCount;
    return (
      usedSlotCount < slotCount * BACKGROUND_SLOT_SHARE &&
      getRequests().every(isBackground)
    );
  }

  function startWaitingRequests() {
    if (usedSlotCount >= slotCount) return;
    const waitingRequests = getRequests()
      .filter(request => !request.hasSlot && canStartRequest(request))
      .sort((a, b) => getPriority(b) - getPriority(a));
    for (const request of waitingRequests) {
      if (canStartRequest(request)) sendInSlot(request);
    }
  }

  function abortRequest(request, errorKind) {
    const error = new DictionaryError(errorKind);
    settleRequest(request, caller => caller.reject(error));
    request.controller.abort();
  }

  function addCaller(key, send, caller) {
    const request = requestsByKey.get(key) ?? {
      key,
      send,
      callers: new Set(),
      controller: new AbortController(),
      hasSlot: false,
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
    if (isOnline) return;
    getRequests().forEach(request => abortRequest(request, 'offline'));
  });

  return {runRequest};
}
