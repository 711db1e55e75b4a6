import {setImmediate as flushPromises} from 'node:timers/promises';
import {getSampleWord} from '../../../dev/sample-dictionary/getSampleWord.js';
import {createSampleServices} from '../../../test/support/createSampleServices.js';

const HOUSE = getSampleWord('maja');
const DAY_MS = 24 * 60 * 60 * 1000;
const LOOKUPS = [
  ['searchMeanings', 'maja'],
  ['searchWords', 'maja'],
  ['searchForm', 'majas'],
  ['getParadigm', HOUSE.wordId],
  ['getEntry', HOUSE.wordId],
];

let time;
let dictionary;
let fakeEki;
let storage;
let levelIndex;
const clock = {now: () => time};

beforeEach(() => {
  time = Date.UTC(2027, 0, 1);
  ({dictionary, fakeEki, storage, levelIndex} = createSampleServices({clock}));
});

describe.each(LOOKUPS)('%s', (method, argument) => {
  test('repeats its result after a relaunch with no request', async () => {
    const expected = await dictionary[method](argument);
    await flushPromises();
    const relaunched = createSampleServices({storage, clock});

    expect(await relaunched.dictionary[method](argument)).toEqual(expected);
    expect(relaunched.fakeEki.requestUrls).toEqual([]);
  });

  test('rejects a cacheOnly miss with no request', async () => {
    const result = dictionary[method](argument, {cacheOnly: true});

    await expect(result).rejects.toMatchObject({kind: 'offline'});
    expect(fakeEki.requestUrls).toEqual([]);
  });

  test.each([
    ['forbidden', 'unauthorized'],
    ['rateLimited', 'rateLimited'],
    ['serverError', 'server'],
    ['unreachable', 'unreachable'],
    ['htmlBody', 'malformed'],
    ['emptyBody', method === 'getEntry' ? 'notFound' : 'malformed'],
  ])('reports %s as %s and caches nothing', async (fault, kind) => {
    fakeEki.setFault(fault);

    await expect(dictionary[method](argument)).rejects.toMatchObject({kind});
    await flushPromises();
    expect(await storage.getAllKeys()).toEqual([]);
  });
});

// A form/search body has no inner list.
test.each(LOOKUPS.filter(([method]) => method !== 'searchForm'))(
  '%s reports a body whose lists are all null as malformed',
  async (method, argument) => {
    fakeEki.setFault('nullLists');

    await expect(dictionary[method](argument)).rejects.toMatchObject({
      kind: 'malformed',
    });
  },
);

describe('an empty result', () => {
  beforeEach(() => levelIndex.load());

  test('is cached for text that is not a level word', async () => {
    await dictionary.searchMeanings('xyzzy');

    expect(await dictionary.searchMeanings('xyzzy', {cacheOnly: true})).toEqual(
      [],
    );
  });

  test.each([
    ['searchMeanings', 'maja'],
    ['searchWords', 'maja'],
    ['searchForm', 'maja'],
    ['getParadigm', HOUSE.wordId],
  ])('of %s is not cached for a level word', async (method, argument) => {
    fakeEki.setFault('emptyResult');
    const emptyResult = await dictionary[method](argument);
    fakeEki.setFault(null);

    expect(await dictionary[method](argument)).not.toEqual(emptyResult);
  });
});

describe('searches', () => {
  test.each(['', '*', '..', '50%', 'a/b', '\\', '😀'])(
    'send no request for %j',
    async text => {
      const {searchMeanings, searchWords, searchForm} = dictionary;

      await Promise.all([
        searchMeanings(text),
        searchWords(text),
        searchForm(text),
      ]);

      expect(fakeEki.requestUrls).toEqual([]);
    },
  );

  test('share one request between a search in any case and the senses', async () => {
    await Promise.all([
      dictionary.searchMeanings('MAJA'),
      dictionary.getSenses(HOUSE),
    ]);

    expect(fakeEki.requestUrls).toHaveLength(1);
  });

  test('reject a cancelled lookup of a cached value', async () => {
    await dictionary.searchForm('maja');
    const controller = new AbortController();

    const result = dictionary.searchForm('maja', {signal: controller.signal});
    controller.abort();

    await expect(result).rejects.toMatchObject({kind: 'cancelled'});
  });
});

describe('an entry', () => {
  test('answers for its senses, glosses and paradigm with no request', async () => {
    await dictionary.getEntry(HOUSE.wordId);
    fakeEki.requestUrls.length = 0;

    await dictionary.getSenses(HOUSE);
    await dictionary.getGlosses(HOUSE);
    await dictionary.getParadigm(HOUSE.wordId);

    expect(fakeEki.requestUrls).toEqual([]);
  });

  test('has stress marks in its senses but not in its translations', async () => {
    const entry = await dictionary.getEntry(getSampleWord('raamat').wordId);

    expect(entry.senses[0].translations.ru).toContain('кни\u0301га');
    expect(entry.translations.ru).toContain('книга');
  });

  test('is partial, with forms but no audio, when its paradigm fails', async () => {
    fakeEki.setFault('serverError', {urlPattern: /paradigm/});

    expect(await dictionary.getEntry(HOUSE.wordId)).toMatchObject({
      forms: expect.arrayContaining([{code: 'SgN', value: 'maja'}]),
      audioUrl: null,
      isPartial: true,
      errorKind: 'server',
    });
  });

  test('requests only the paradigm when it was partial', async () => {
    fakeEki.setFault('serverError', {urlPattern: /paradigm/});
    await dictionary.getEntry(HOUSE.wordId);
    fakeEki.setFault(null);
    fakeEki.requestUrls.length = 0;

    expect(await dictionary.getEntry(HOUSE.wordId)).not.toHaveProperty(
      'isPartial',
    );
    expect(fakeEki.requestUrls).toEqual([expect.stringContaining('paradigm')]);
  });
});

describe('an entry older than 30 days', () => {
  const getFetchTime = async () =>
    Date.parse((await dictionary.getEntry(HOUSE.wordId)).fetchedAt);
  let firstFetchTime;

  beforeEach(async () => {
    firstFetchTime = await getFetchTime();
    time += 31 * DAY_MS;
  });

  test('is returned at once and refreshed for the next lookup', async () => {
    expect(await getFetchTime()).toBe(firstFetchTime);
    await flushPromises();

    expect(await getFetchTime()).toBe(time);
  });

  test.each(['serverError', 'htmlBody', 'emptyBody'])(
    'stays when its refresh ends in %s',
    async fault => {
      fakeEki.setFault(fault);
      await getFetchTime();
      await flushPromises();

      expect(await getFetchTime()).toBe(firstFetchTime);
    },
  );
});

describe('getGlosses', () => {
  const IDIOM = getSampleWord('jalgu selga võtma');
  const WITH_DEFINITION = {definitionFallbackLang: 'en'};

  test('requests no details for a translated word', async () => {
    expect(await dictionary.getGlosses(HOUSE, WITH_DEFINITION)).toEqual(
      HOUSE.glosses,
    );
    expect(fakeEki.requestUrls).toEqual([
      expect.stringContaining('meaning/search'),
    ]);
  });

  test('adds the definition of an untranslated word on request', async () => {
    expect(await dictionary.getGlosses(IDIOM, WITH_DEFINITION)).toHaveProperty(
      'et',
    );
  });

  test('omits the definition by default', async () => {
    expect(await dictionary.getGlosses(IDIOM)).not.toHaveProperty('et');
  });

  test('works while etLex is down', async () => {
    fakeEki.setFault('unreachable', {urlPattern: /etLex/});
    await expect(levelIndex.load()).rejects.toMatchObject({
      kind: 'unreachable',
    });

    expect(await dictionary.getGlosses(HOUSE)).toEqual(HOUSE.glosses);
  });
});
