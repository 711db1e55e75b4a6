import fc from 'fast-check';
import {createMemoryStorage} from '../../../dev/createMemoryStorage.js';
import {createCache} from './createCache.js';

const VALUE = 'x'.repeat(10_000);
// Three values fit.
const BUDGET_BYTE_COUNT = 35_000;
const LEVEL_ROWS = [{wordId: 1, lemma: 'maja', pos: 'noun'}];

let storage;
let cache;

const launchCache = (budgetByteCount = BUDGET_BYTE_COUNT) =>
  createCache({storage, clock: Date, budgetByteCount});

async function setValues(...ids) {
  for (const id of ids) await cache.set('text', id, VALUE);
}

const pinValues = (...ids) =>
  cache.setPinned(() => ids.map(id => ['text', id]));

async function getStoredKeys(prefix) {
  return (await storage.getAllKeys()).filter(key => key.startsWith(prefix));
}

async function getStoredIds() {
  return (await getStoredKeys('cache:text:')).map(key => key.split(':')[2]);
}

beforeEach(() => {
  storage = createMemoryStorage();
  cache = launchCache();
});

describe('the budget', () => {
  test('evicts the least recently used value', async () => {
    await setValues('a', 'b', 'c');
    await cache.get('text', 'a');

    await setValues('d');

    expect(await getStoredIds()).toEqual(['a', 'c', 'd']);
  });

  test('keeps the order of use across a relaunch', async () => {
    await setValues('a', 'b');
    await cache.get('text', 'a');
    await setValues('c');
    cache = launchCache();

    await setValues('d');

    expect(await getStoredIds()).toEqual(['a', 'c', 'd']);
  });

  test('never evicts a pinned value', async () => {
    pinValues('a');

    await setValues('a', 'b', 'c', 'd');

    expect(await getStoredIds()).toEqual(['a', 'c', 'd']);
  });

  test('never evicts a level list', async () => {
    await cache.set('level', 'A1', LEVEL_ROWS);

    await setValues('a', 'b', 'c', 'd');

    expect(await getStoredKeys('cache:level:')).toHaveLength(1);
  });

  test('refuses a new value when pinned values fill it', async () => {
    pinValues('a', 'b', 'c');

    await setValues('a', 'b', 'c', 'd');

    expect(await getStoredIds()).toEqual(['a', 'b', 'c']);
  });

  test('holds in UTF-8 bytes for any sequence of writes and relaunches', async () => {
    const step = fc.record({
      id: fc.nat(20),
      length: fc.nat(8000),
      isRelaunch: fc.boolean(),
    });
    await fc.assert(
      fc.asyncProperty(fc.array(step, {minLength: 10}), async steps => {
        for (const {id, length, isRelaunch} of steps) {
          if (isRelaunch) cache = launchCache();
          await cache.set('text', id, 'я'.repeat(length));
        }
        const pairs = await storage.multiGet(
          await getStoredKeys('cache:text:'),
        );

        expect(Buffer.byteLength(pairs.flat().join(''))).toBeLessThanOrEqual(
          BUDGET_BYTE_COUNT,
        );
      }),
    );
  });
});

test('stores no value near the size that Android cannot read', async () => {
  await launchCache(Infinity).set('text', 'a', 'x'.repeat(1_500_000));

  expect(await getStoredIds()).toEqual([]);
});

test('evicts and retries when the device is full before the budget is', async () => {
  await setValues('a', 'b');
  jest
    .spyOn(storage, 'multiSet')
    .mockRejectedValueOnce(new Error('SQLITE_FULL'));

  await setValues('c');

  expect(await getStoredIds()).toEqual(['b', 'c']);
});

test('does not grow the journal when the same values are rewritten', async () => {
  for (let index = 0; index < 1500; index += 1) {
    await cache.set('text', index % 150, 'x');
  }

  expect((await getStoredKeys('cache:journal:')).length).toBeLessThanOrEqual(3);
});

describe('releaseSpace', () => {
  test('evicts the older half', async () => {
    await setValues('a', 'b');

    expect(await cache.releaseSpace()).toBe(true);
    expect(await getStoredIds()).toEqual(['b']);
  });

  test('needs no write', async () => {
    await setValues('a');
    jest.spyOn(storage, 'multiSet').mockRejectedValue(new Error('SQLITE_FULL'));

    expect(await launchCache().releaseSpace()).toBe(true);
  });

  test('evicts values whose journal segment is corrupt', async () => {
    await setValues('a');
    await storage.setItem('cache:journal:0', '{"vers');

    await launchCache().releaseSpace();

    expect(await getStoredIds()).toEqual([]);
  });

  test('keeps pinned values while it can evict another', async () => {
    await setValues('a', 'b', 'c');
    pinValues('a', 'b');

    await cache.releaseSpace();

    expect(await getStoredIds()).toEqual(['a', 'b']);
  });

  test('resolves to false only when nothing but user data is left', async () => {
    await storage.setItem('user:favorites', '{}');
    await cache.set('level', 'A1', LEVEL_ROWS);
    await setValues('a', 'b');
    pinValues('a');

    let isReleased = true;
    while (isReleased) isReleased = await cache.releaseSpace();

    expect(await storage.getAllKeys()).toEqual(['user:favorites']);
  });

  test('resolves to false when the removal fails', async () => {
    await setValues('a');
    jest
      .spyOn(storage, 'multiRemove')
      .mockRejectedValue(new Error('I/O error'));

    expect(await cache.releaseSpace()).toBe(false);
  });
});
