import {createNetworkState} from '../../src/services/network/createNetworkState.js';
import {createFakeEkiClient} from '../../test/support/createFakeEkiClient.js';

const SEARCH_PATH = 'word/search/maja/eki';

/** Returns an object whose status becomes 'resolved' or the code of the error. */
function trackRequest(promise) {
  const request = {status: 'pending'};
  promise.then(
    () => (request.status = 'resolved'),
    error => (request.status = error.code),
  );
  return request;
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('records the decoded URL of each request', async () => {
  const {fakeEki, getBody} = createFakeEkiClient();

  await getBody('form/search/l%C3%A4ks');

  expect(fakeEki.requestUrls).toEqual([
    `${fakeEki.config.ekilexUrl}/form/search/läks`,
  ]);
});

describe('latency', () => {
  test('delays the response by latencyMs', async () => {
    const {getBody} = createFakeEkiClient({latencyMs: 150});
    const request = trackRequest(getBody(SEARCH_PATH));

    await jest.advanceTimersByTimeAsync(149);
    expect(request.status).toBe('pending');
    await jest.advanceTimersByTimeAsync(1);
    expect(request.status).toBe('resolved');
  });

  test('can differ by URL', async () => {
    const {fakeEki, getBody} = createFakeEkiClient();
    fakeEki.setLatency(url => (url.endsWith('/ma') ? 500 : 10));
    const requests = ['form/search/ma', 'form/search/maja'].map(path =>
      trackRequest(getBody(path)),
    );

    await jest.advanceTimersByTimeAsync(10);

    expect(requests).toEqual([{status: 'pending'}, {status: 'resolved'}]);
  });

  test('ends at the timeout of the request', async () => {
    const {getBody} = createFakeEkiClient({latencyMs: 500});
    const request = trackRequest(getBody(SEARCH_PATH, {timeout: 100}));

    await jest.advanceTimersByTimeAsync(100);

    expect(request.status).toBe('ECONNABORTED');
  });

  test('ends without a pending timer when the signal aborts', async () => {
    const {getBody} = createFakeEkiClient({latencyMs: 500});
    const controller = new AbortController();
    const response = getBody(SEARCH_PATH, {signal: controller.signal});
    await jest.advanceTimersByTimeAsync(100);

    controller.abort();

    await expect(response).rejects.toMatchObject({code: 'ERR_CANCELED'});
    expect(jest.getTimerCount()).toBe(0);
  });
});

describe('network', () => {
  test('fails without latency while offline', async () => {
    const network = createNetworkState();
    const {getBody} = createFakeEkiClient({latencyMs: 150, network});
    network.setOnline(false);

    await expect(getBody(SEARCH_PATH)).rejects.toThrow('Network Error');
  });

  test('fails a request in flight when the network is lost', async () => {
    const network = createNetworkState();
    const {getBody} = createFakeEkiClient({latencyMs: 150, network});
    const request = trackRequest(getBody(SEARCH_PATH));
    await jest.advanceTimersByTimeAsync(100);

    network.setOnline(false);
    await jest.advanceTimersByTimeAsync(50);

    expect(request.status).toBe('ERR_NETWORK');
  });
});

describe('faults', () => {
  function searchWithFault(fault, requestConfig) {
    const {fakeEki, getBody} = createFakeEkiClient();
    fakeEki.setFault(fault);
    return getBody(SEARCH_PATH, requestConfig);
  }

  test('timeout waits for the whole timeout of the request', async () => {
    const request = trackRequest(searchWithFault('timeout', {timeout: 8000}));

    await jest.advanceTimersByTimeAsync(7999);
    expect(request.status).toBe('pending');
    await jest.advanceTimersByTimeAsync(1);
    expect(request.status).toBe('ECONNABORTED');
  });

  test.each([
    ['serverError', {response: {status: 500}}],
    ['forbidden', {response: {status: 403}}],
    ['rateLimited', {response: {status: 429}}],
    ['unreachable', {code: 'ERR_NETWORK'}],
  ])('%s rejects with %j', async (fault, expectedError) => {
    await expect(searchWithFault(fault)).rejects.toMatchObject(expectedError);
  });

  test.each([
    ['emptyResult', {totalCount: 0, words: []}],
    ['emptyBody', ''],
    ['htmlBody', expect.stringContaining('<html>')],
    ['nullLists', {totalCount: 1, words: null}],
  ])('%s replaces the body of a 200', async (fault, expectedBody) => {
    expect(await searchWithFault(fault)).toEqual(expectedBody);
  });

  test('resolves an error status that validateStatus accepts', async () => {
    const body = await searchWithFault('serverError', {
      validateStatus: () => true,
    });

    expect(body).toContain('Internal Server Error');
  });

  test('applies only to URLs that match urlPattern', async () => {
    const {fakeEki, getBody} = createFakeEkiClient();
    fakeEki.setFault('emptyBody', {urlPattern: /läks/});

    expect(await getBody('form/search/l%C3%A4ks')).toBe('');
    expect(await getBody('form/search/majja')).toHaveLength(1);
  });

  test('null restores normal responses', async () => {
    const {fakeEki, getBody} = createFakeEkiClient();
    fakeEki.setFault('serverError');

    fakeEki.setFault(null);

    expect(await getBody(SEARCH_PATH)).toMatchObject({totalCount: 1});
  });

  test('throws on an unknown fault', () => {
    const {fakeEki} = createFakeEkiClient();

    expect(() => fakeEki.setFault('slow')).toThrow('received "slow"');
  });
});
