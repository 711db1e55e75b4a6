import PQueue from 'p-queue';
import {DictionaryError} from './DictionaryError.js';
import {REQUEST_PRIORITY} from './requestPriority.js';

// Ekilex refuses requests above about 20 a second.
const DEFAULT_MAX_REQUESTS_PER_SECOND = 16;
// One second plus a margin for requests that bunch up in transit.
const RATE_WINDOW_MS = 1100;
const BACKGROUND_RATE_SHARE = 0.25;

function createRateLimitedQueue(requestsPerWindow) {
  return new PQueue({
    interval: RATE_WINDOW_MS,
    intervalCap: Math.ceil(requestsPerWindow),
    strict: Number.isFinite(requestsPerWindow),
  });
}

const getPriority = request =>
  Math.max(...[...request.callers].map(caller => caller.priority));

const isBackground = request =>
  getPriority(request) <= REQUEST_PRIORITY.background;

/**
 * Returns the queue of one host. It caps the request rate, starts requests in
 * priority order and shares a request among the callers that use the same key.
 * Background requests are admitted at a quarter of the rate, and only while no
 * other request is unfinished.
 */
export function createRequestQueue({
  network,
  maxRequestsPerSecond = DEFAULT_MAX_REQUESTS_PER_SECOND,
}) {
  const mainQueue = createRateLimitedQueue(maxRequestsPerSecond);
  const backgroundQueue = createRateLimitedQueue(
    maxRequestsPerSecond * BACKGROUND_RATE_SHARE,
  );
  const requestsByKey = new Map();
  let pendingRebuild = null;

  const getRequests = () => [...requestsByKey.values()];
  const isUnsettled = request => requestsByKey.get(request.key) === request;

  function enqueueRequest(request) {
    const addToMainQueue = () => {
      mainQueue.add(() => startRequest(request), {
        priority: getPriority(request),
      });
    };
    if (isBackground(request)) backgroundQueue.add(addToMainQueue);
    else addToMainQueue();
  }

  function updateBackgroundPause() {
    if (getRequests().every(isBackground)) backgroundQueue.start();
    else backgroundQueue.pause();
  }

  // p-queue removes a task only through AbortSignal.throwIfAborted, which React
  // Native lacks, and a cancelled task that stays queued would use up the rate.
  function rebuildQueues() {
    pendingRebuild = null;
    mainQueue.clear();
    backgroundQueue.clear();
    updateBackgroundPause();
    getRequests()
      .filter(request => !request.isStarted)
      .sort((a, b) => getPriority(b) - getPriority(a))
      .forEach(enqueueRequest);
  }

  // One abort can cancel hundreds of callers; they share one rebuild.
  function scheduleRebuild() {
    pendingRebuild ??= Promise.resolve().then(rebuildQueues);
  }

  function settleRequest(request, settleCaller) {
    if (!isUnsettled(request)) return;
    requestsByKey.delete(request.key);
    request.callers.forEach(settleCaller);
  }

  async function startRequest(request) {
    if (!isUnsettled(request)) return;
    request.isStarted = true;
    try {
      const value = await request.send(request.controller.signal);
      settleRequest(request, caller => caller.resolve(value));
    } catch (error) {
      settleRequest(request, caller => caller.reject(error));
    }
    updateBackgroundPause();
  }

  function abortRequest(request, errorKind) {
    const error = new DictionaryError(errorKind);
    settleRequest(request, caller => caller.reject(error));
    request.controller.abort();
  }

  function addCaller(key, send, caller) {
    const sharedRequest = requestsByKey.get(key);
    if (sharedRequest) {
      const isPromoted = caller.priority > getPriority(sharedRequest);
      sharedRequest.callers.add(caller);
      if (isPromoted) scheduleRebuild();
      return sharedRequest;
    }
    const request = {
      key,
      send,
      callers: new Set([caller]),
      controller: new AbortController(),
      isStarted: false,
    };
    requestsByKey.set(key, request);
    updateBackgroundPause();
    enqueueRequest(request);
    return request;
  }

  function cancelCaller(request, caller) {
    if (request.callers.size === 1) {
      abortRequest(request, 'cancelled');
    } else {
      request.callers.delete(caller);
      caller.reject(new DictionaryError('cancelled'));
    }
    scheduleRebuild();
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
    }
  }

  network.subscribe(isOnline => {
    if (isOnline) return;
    getRequests().forEach(request => abortRequest(request, 'offline'));
    scheduleRebuild();
  });

  return {runRequest};
}
