import {createNetworkState} from '../network/createNetworkState.js';
import {createRequestQueue} from './createRequestQueue.js';
import {DictionaryError} from './DictionaryError.js';
import {REQUEST_PRIORITY} from './requestPriority.js';

const LATENCY_MS = 150;
const WINDOW_MS = 1100;
const BACKGROUND = {priority: REQUEST_PRIORITY.background};

let network;
let queue;
let starts;

const getStartedKeys = () => starts.map(({key}) => key);

/** Resolves to key, or to the kind of the error. The first attempts fail with errorKinds. */
function runRequest(
  key,
  {latencyMs = LATENCY_MS, errorKinds = [], ...options} = {},
) {
  async function send(signal) {
    starts.push({key, signal, time: Date.now()});
    await new Promise(resolve => setTimeout(resolve, latencyMs));
    if (errorKinds.length > 0) throw new DictionaryError(errorKinds.shift());
    return key;
  }
  return queue.runRequest(key, send, options).catch(error => error.kind);
}

const runRequests = (keyPrefix, count, options) =>
  Array.from({length: count}, (_, index) =>
    runRequest(`${keyPrefix}${index}`, options),
  );

function fillRateWindow() {
  runRequests('filler', 16);
  starts = [];
}

beforeEach(() => {
  jest.useFakeTimers();
  network = createNetworkState();
  queue = createRequestQueue({network});
  starts = [];
});

afterEach(() => jest.useRealTimers());

describe('rate limit', () => {
  test('starts at most 16 requests in any 1.1 s', async () => {
    runRequest('first');
    await jest.advanceTimersByTimeAsync(1000);
    runRequests('burst', 50);
    await jest.runAllTimersAsync();

    const windowCounts = starts.map(
      ({time}) =>
        starts.filter(
          other => other.time >= time && other.time < time + WINDOW_MS,
        ).length,
    );
    expect(starts).toHaveLength(51);
    expect(Math.max(...windowCounts)).toBe(16);
  });

  test('does not start a request just after 16 that were delayed in transit', async () => {
    runRequests('delayed', 17, {latencyMs: 1000});
    await jest.runAllTimersAsync();

    expect(starts[16].time - starts[0].time).toBe(1900);
  });

  test('waits at most 2 s for 16 requests that have no response', async () => {
    runRequests('unanswered', 17, {latencyMs: 8000});
    await jest.runAllTimersAsync();

    expect(starts[16].time - starts[0].time).toBe(2000);
  });

  test('continues after the clock is set back', async () => {
    fillRateWindow();
    jest.setSystemTime(Date.now() - 60 * 60 * 1000);
    runRequest('maja');
    await jest.advanceTimersByTimeAsync(WINDOW_MS);

    expect(getStartedKeys()).toEqual(['maja']);
  });

  test('starts waiting requests in priority order', async () => {
    fillRateWindow();
    runRequest('row', {priority: REQUEST_PRIORITY.visible});
    runRequest('second word', {priority: REQUEST_PRIORITY.interactive - 1});
    runRequest('first word');
    await jest.runAllTimersAsync();

    expect(getStartedKeys()).toEqual(['first word', 'second word', 'row']);
  });

  test('spends none of the rate on cancelled requests', async () => {
    const controller = new AbortController();
    fillRateWindow();
    runRequests('superseded', 40, {signal: controller.signal});
    controller.abort();
    await jest.advanceTimersByTimeAsync(WINDOW_MS);

    runRequest('next');

    expect(getStartedKeys()).toEqual(['next']);
  });
});

test.each([
  [['rateLimited'], 'maja'],
  [['unreachable'], 'maja'],
  [['rateLimited', 'rateLimited'], 'rateLimited'],
  [['timeout'], 'timeout'],
])('a request that fails with %j ends in %s', async (errorKinds, expected) => {
  const result = runRequest('maja', {errorKinds});
  await jest.runAllTimersAsync();

  expect(await result).toBe(expected);
});

test.each([
  ['fails every request if the host answered none', 9000, 'timeout'],
  ['fails no other request if the host answered one', LATENCY_MS, 'slow'],
])('a timeout %s', async (_, latencyMs, expected) => {
  runRequest('first', {latencyMs: 8000, errorKinds: ['timeout']});
  runRequest('second', {latencyMs});
  const result = runRequest('slow', {latencyMs: 9000});
  await jest.runAllTimersAsync();

  expect(await result).toBe(expected);
});

describe('sharing', () => {
  test('sends one request for callers with the same key', async () => {
    const results = Promise.all([runRequest('maja'), runRequest('maja')]);
    await jest.runAllTimersAsync();

    expect(await results).toEqual(['maja', 'maja']);
    expect(starts).toHaveLength(1);
  });

  test('keeps a shared request when one of its callers cancels', async () => {
    const controller = new AbortController();
    const results = Promise.all([
      runRequest('maja', {signal: controller.signal}),
      runRequest('maja'),
    ]);
    controller.abort();
    await jest.runAllTimersAsync();

    expect(await results).toEqual(['cancelled', 'maja']);
    expect(starts.map(({signal}) => signal.aborted)).toEqual([false]);
  });

  test('aborts a started request when its last caller cancels', () => {
    const controller = new AbortController();
    runRequest('maja', {signal: controller.signal});
    runRequest('maja', {signal: controller.signal});

    controller.abort();

    expect(starts[0].signal.aborted).toBe(true);
  });

  test('sends a new request for a key that was just cancelled', async () => {
    const controller = new AbortController();
    runRequest('maja', {signal: controller.signal});
    controller.abort();
    const result = runRequest('maja');
    await jest.runAllTimersAsync();

    expect(await result).toBe('maja');
    expect(starts).toHaveLength(2);
  });

  test('sends a new request for a key that has failed', async () => {
    runRequest('maja', {errorKinds: ['server']});
    await jest.advanceTimersByTimeAsync(LATENCY_MS);

    expect(await queue.runRequest('maja', async () => 'house')).toBe('house');
  });

  test('sends nothing for a signal that is already aborted', async () => {
    const controller = new AbortController();
    controller.abort();

    expect(await runRequest('maja', {signal: controller.signal})).toBe(
      'cancelled',
    );
    expect(starts).toEqual([]);
  });
});

describe('background requests', () => {
  test('leave 12 of the 16 starts of a window to the user', async () => {
    runRequests('prefetch', 100, BACKGROUND);
    await jest.advanceTimersByTimeAsync(2 * WINDOW_MS + 1);
    starts = [];

    runRequests('word', 12);

    expect(starts).toHaveLength(12);
  });

  test('wait until every other request has finished', async () => {
    runRequest('word');
    runRequest('prefetch', BACKGROUND);
    await jest.runAllTimersAsync();

    expect(starts[1].time - starts[0].time).toBe(LATENCY_MS);
  });

  test('start at once when the user begins to wait for them', async () => {
    runRequests('prefetch', 100, BACKGROUND);
    runRequest('prefetch99');
    await jest.advanceTimersByTimeAsync(0);

    expect(getStartedKeys()).toContain('prefetch99');
  });

  test('are each sent once after a promotion', async () => {
    runRequests('prefetch', 20, BACKGROUND);
    runRequest('prefetch19');
    await jest.runAllTimersAsync();

    expect(new Set(getStartedKeys()).size).toBe(20);
    expect(starts).toHaveLength(20);
  });

  test('return to their position when the waiting user cancels', async () => {
    const controller = new AbortController();
    fillRateWindow();
    runRequests('prefetch', 2, BACKGROUND);
    runRequest('prefetch1', {signal: controller.signal});
    await jest.advanceTimersByTimeAsync(1);
    controller.abort();
    await jest.runAllTimersAsync();

    expect(getStartedKeys()).toEqual(['prefetch0', 'prefetch1']);
  });
});

describe('without a network', () => {
  test('rejects a new request without sending it', async () => {
    network.setOnline(false);

    expect(await runRequest('maja')).toBe('offline');
    expect(starts).toEqual([]);
  });

  test('rejects started and waiting requests at once', async () => {
    const results = runRequests('word', 20);
    network.setOnline(false);

    expect(await Promise.all(results)).toEqual(Array(20).fill('offline'));
  });
});
