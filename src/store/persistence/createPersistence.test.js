import {createMemoryStorage} from '../../../dev/createMemoryStorage.js';
import {createPersistence} from './createPersistence.js';
import {createUserStorage} from './createUserStorage.js';

const KEY = 'user:list';
const serializeWords = (words, version = 1) =>
  JSON.stringify({state: {words}, version});
const STORED_JSON = serializeWords(['maja']);

function createFixture({entries = [[KEY, STORED_JSON]], ...storeOptions} = {}) {
  const storage = createMemoryStorage(entries);
  const releaseCacheSpace = jest.fn(async () => false);
  const onWriteError = jest.fn();
  const userStorage = createUserStorage({
    storage,
    clock: {now: () => 5},
    releaseCacheSpace,
  });
  userStorage.subscribeToWriteErrors(onWriteError);
  const {createPersistedStore, loadStores} = createPersistence(userStorage);
  const store = createPersistedStore({
    name: 'list',
    version: 1,
    initialState: {words: []},
    createActions: (set, get) => ({
      addWord: word => set({words: [...get().words, word]}),
    }),
    ...storeOptions,
  });
  return {
    storage,
    userStorage,
    store,
    loadStores,
    releaseCacheSpace,
    onWriteError,
  };
}

describe('before stored data has loaded', () => {
  test('an action does not overwrite it', async () => {
    const {store, storage} = createFixture();

    await store.getState().addWord('koer');

    expect(await storage.getItem(KEY)).toBe(STORED_JSON);
  });

  test('the refused write is reported', async () => {
    const {store, onWriteError} = createFixture();

    await store.getState().addWord('koer');

    expect(onWriteError.mock.calls[0][0].message).toContain(KEY);
  });
});

describe('after a failed read', () => {
  let fixture;

  beforeEach(async () => {
    fixture = createFixture();
    jest
      .spyOn(fixture.storage, 'getItem')
      .mockRejectedValueOnce(new Error('I/O error'));
    await expect(fixture.loadStores()).rejects.toThrow('I/O error');
  });

  test('an action does not overwrite the stored value', async () => {
    await fixture.store.getState().addWord('koer');

    expect(await fixture.storage.getItem(KEY)).toBe(STORED_JSON);
  });

  test('the next load returns the data', async () => {
    await fixture.loadStores();

    expect(fixture.store.getState().words).toEqual(['maja']);
  });
});

describe.each([
  '{"state":{"words":["ma',
  '',
  'null',
  '[]',
  serializeWords(null),
])('with the corrupt value %j', corruptJson => {
  let fixture;

  beforeEach(async () => {
    fixture = createFixture({entries: [[KEY, corruptJson]]});
    await expect(fixture.loadStores()).rejects.toThrow('is corrupt');
  });

  test('an action does not overwrite it', async () => {
    await fixture.store.getState().addWord('koer');

    expect(await fixture.storage.getItem(KEY)).toBe(corruptJson);
  });

  test('backUpCorruptValues keeps a copy and lets the load succeed', async () => {
    await fixture.userStorage.backUpCorruptValues();
    await fixture.loadStores();

    expect(await fixture.storage.getItem(`backup:5:${KEY}`)).toBe(corruptJson);
  });
});

describe('when storage is full', () => {
  const fullError = new Error('database or disk is full');
  const expectedJson = serializeWords(['maja', 'koer']);
  let fixture;

  beforeEach(async () => {
    fixture = createFixture();
    await fixture.loadStores();
    jest.spyOn(fixture.storage, 'setItem').mockRejectedValueOnce(fullError);
  });

  test('the write succeeds after cache space is released', async () => {
    fixture.releaseCacheSpace.mockResolvedValueOnce(true);

    await fixture.store.getState().addWord('koer');

    expect(await fixture.storage.getItem(KEY)).toBe(expectedJson);
    expect(fixture.onWriteError).not.toHaveBeenCalled();
  });

  test('a write that still fails is reported', async () => {
    await fixture.store.getState().addWord('koer');

    expect(fixture.onWriteError).toHaveBeenCalledWith(fullError);
  });

  test('the failed value is saved by the next flush', async () => {
    await fixture.store.getState().addWord('koer');
    await fixture.userStorage.flushWrites();

    expect(await fixture.storage.getItem(KEY)).toBe(expectedJson);
  });
});

describe('versions', () => {
  test('migrations run in order from the stored version', async () => {
    const {store, loadStores} = createFixture({
      version: 3,
      migrations: {
        1: ({words}) => ({words: [...words, 'second']}),
        2: ({words}) => ({words: [...words, 'third']}),
      },
    });

    await loadStores();

    expect(store.getState().words).toEqual(['maja', 'second', 'third']);
  });

  test('each shard migrates from its own version', async () => {
    const {store, loadStores} = createFixture({
      entries: [
        [`${KEY}:0`, serializeWords([{wordId: 0, count: 10}], 2)],
        [`${KEY}:1`, serializeWords([{wordId: 1, count: 1}], 1)],
      ],
      isSharded: true,
      version: 2,
      migrations: {
        1: ({words}) => ({
          words: words.map(word => ({...word, count: word.count * 10})),
        }),
      },
    });

    await loadStores();

    expect(store.getState().words.map(word => word.count)).toEqual([10, 10]);
  });

  test('a value of a newer release is not overwritten', async () => {
    const newerJson = serializeWords(['maja'], 2);
    const {store, storage, loadStores} = createFixture({
      entries: [[KEY, newerJson]],
    });
    await expect(loadStores()).rejects.toThrow();

    await store.getState().addWord('koer');

    expect(await storage.getItem(KEY)).toBe(newerJson);
  });
});
