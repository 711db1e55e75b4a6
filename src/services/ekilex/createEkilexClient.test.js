import {inspect} from 'node:util';
import {createFakeEki} from '../../../dev/fake-eki/createFakeEki.js';
import {createNetworkState} from '../network/createNetworkState.js';
import {createEkilexClient} from './createEkilexClient.js';

let fakeEki;
let ekilex;

const createClient = httpAdapter =>
  createEkilexClient({
    config: fakeEki.config,
    httpAdapter,
    network: createNetworkState(),
  });

beforeEach(() => {
  fakeEki = createFakeEki();
  ekilex = createClient(fakeEki.adapter);
});

afterEach(() => jest.useRealTimers());

test('sends a wildcard as part of the path', async () => {
  const words = await ekilex.searchWords('s?ber');

  expect(words.map(word => word.lemma)).toContain('sõber');
});

test.each(['searchWords', 'searchMeanings'])(
  '%s is limited to the combined dictionary',
  async method => {
    await ekilex[method]('maja');

    expect(fakeEki.requestUrls).toEqual([
      expect.stringMatching(/\/maja\/eki$/),
    ]);
  },
);

test('reports an unknown id as notFound', async () => {
  await expect(ekilex.getWordDetails(1)).rejects.toMatchObject({
    kind: 'notFound',
  });
});

test('times out after 8 s', async () => {
  jest.useFakeTimers();
  fakeEki.setFault('timeout');
  const startTime = Date.now();

  const result = ekilex.searchForm('maja').catch(error => error.kind);
  await jest.runAllTimersAsync();

  expect([await result, Date.now() - startTime]).toEqual(['timeout', 8000]);
});

test.each([
  ['timeout', {code: 'ERR_NETWORK', request: {responseText: 'timeout'}}],
  ['rateLimited', {response: {status: 503}}],
])('reports %s for the adapter error %j', async (kind, error) => {
  const {searchForm} = createClient(() => Promise.reject(error));

  await expect(searchForm('maja')).rejects.toMatchObject({kind});
});

test('keeps the API key out of its errors', async () => {
  fakeEki.setFault('forbidden');

  const error = await ekilex.searchForm('maja').catch(reason => reason);

  expect(inspect(error, {depth: null})).not.toContain(
    fakeEki.config.ekilexApiKey,
  );
});
