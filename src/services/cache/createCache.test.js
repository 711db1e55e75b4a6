import {createMemoryStorage} from '../../../dev/createMemoryStorage.js';
import {createCache} from './createCache.js';

const DAY_MS = 24 * 60 * 60 * 1000;

let storage;
let time;
let cache;

const launchCache = () => createCache({storage, clock: {now: () => time}});

beforeEach(() => {
  storage = createMemoryStorage();
  time = Date.UTC(2027, 0, 1);
  cache = launchCache();
});

test('keeps a value across a relaunch', async () => {
  await cache.set('sentence', 'Tere', {text: 'Hello'});

  expect(await launchCache().get('sentence', 'Tere')).toEqual({
    value: {text: 'Hello'},
    isStale: false,
  });
});

test.each([
  [29, false],
  [30, true],
  [-365, true],
])('after %i days isStale is %s', async (dayCount, expected) => {
  await cache.set('sentence', 'Tere', {});
  time += dayCount * DAY_MS;

  expect((await cache.get('sentence', 'Tere')).isStale).toBe(expected);
});

test.each([
  ['is cut short', '{"version":1,"stor'],
  ['is null', 'null'],
  ['has another version', '{"version":0,"storedAt":1,"value":[]}'],
  ['has no time', '{"version":1,"value":[]}'],
  ['has another shape', '{"version":1,"storedAt":1,"value":[1]}'],
])('misses when the stored text %s', async (_, text) => {
  await storage.setItem('cache:form:maja', text);

  expect(await cache.get('form', 'maja')).toBeNull();
});

test('misses when the read fails', async () => {
  await cache.set('sentence', 'Tere', {});
  jest.spyOn(storage, 'getItem').mockRejectedValue(new Error('I/O error'));

  expect(await launchCache().get('sentence', 'Tere')).toBeNull();
});

test.each(['multiSet', 'getAllKeys'])(
  'serves a value from memory when %s fails',
  async method => {
    jest.spyOn(storage, method).mockRejectedValue(new Error('I/O error'));

    await cache.set('sentence', 'Tere', {});

    expect(await cache.get('sentence', 'Tere')).not.toBeNull();
  },
);

test('reads only the requested key', async () => {
  await cache.set('sentence', 'Tere', {});
  await cache.set('sentence', 'Aitäh', {});
  const getItem = jest.spyOn(storage, 'getItem');

  await launchCache().get('sentence', 'Tere');

  expect(getItem.mock.calls).toEqual([['cache:sentence:Tere']]);
});

test('returns a value that was set during the read', async () => {
  const pendingRead = cache.get('sentence', 'Tere');
  cache.set('sentence', 'Tere', {text: 'Hello'});

  expect((await pendingRead).value).toEqual({text: 'Hello'});
});

test('applies every one of several concurrent updates', async () => {
  const appendNumber = number =>
    cache.update('list', 1, (numbers = []) => [...numbers, number]);

  await Promise.all([1, 2, 3].map(appendNumber));

  expect((await launchCache().get('list', 1)).value).toEqual([1, 2, 3]);
});

test('tells which values are cached after a relaunch', async () => {
  await cache.set('sentence', 'Tere', {});

  const isCached = await launchCache().loadMembershipTest();

  expect([isCached('sentence', 'Tere'), isCached('sentence', 'Ei')]).toEqual([
    true,
    false,
  ]);
});

describe('clear', () => {
  const readStoredText = async () =>
    JSON.stringify(await storage.multiGet(await storage.getAllKeys()));

  test('leaves the cleared id nowhere in storage', async () => {
    await cache.set('sentence', 'Saladus', {});
    await cache.set('form', 'maja', []);

    await launchCache().clear('sentence');

    expect(await readStoredText()).not.toContain('Saladus');
  });

  test('removes an id from the journal segments that it has moved out of', async () => {
    await cache.set('sentence', 'Saladus', {});
    for (let id = 0; id < 200; id += 1) await cache.set('form', id, []);
    await cache.get('sentence', 'Saladus');
    await cache.set('form', 'maja', []);

    await cache.clear('sentence');

    expect(await readStoredText()).not.toContain('Saladus');
  });

  test('discards a value whose write has not ended', async () => {
    cache.set('sentence', 'Saladus', {});

    await cache.clear('sentence');

    expect(await cache.get('sentence', 'Saladus')).toBeNull();
  });

  test('keeps other kinds', async () => {
    await cache.set('formIndex', 'maj', []);

    await cache.clear('form');

    expect(await launchCache().get('formIndex', 'maj')).not.toBeNull();
  });
});
