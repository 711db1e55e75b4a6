import {setImmediate as flushPromises} from 'node:timers/promises';
import {getSampleWord} from '../../../dev/sample-dictionary/getSampleWord.js';
import {createSampleServices} from '../../../test/support/createSampleServices.js';
import {hasCachedForms} from './cachedWords.js';

const HOUSE = getSampleWord('maja');
const GO = getSampleWord('minema');

/** Runs fillCache(dictionary) online, then relaunches without a network. */
async function relaunchOffline(fillCache) {
  const {dictionary, storage} = createSampleServices();
  await fillCache(dictionary);
  await flushPromises();
  const services = createSampleServices({storage});
  services.network.setOnline(false);
  return services;
}

const relaunchWithEntries = (...words) =>
  relaunchOffline(({getEntry}) =>
    Promise.all(words.map(word => getEntry(word.wordId))),
  );

const getLemmas = words => words.map(word => word.lemma);

describe('searchForm', () => {
  test.each(['getEntry', 'getParadigm'])(
    'finds every form of a word that %s cached',
    async method => {
      const {dictionary} = await relaunchOffline(online =>
        online[method](GO.wordId),
      );
      const {forms} = await dictionary.getParadigm(GO.wordId);

      const results = await Promise.all(
        forms.map(form => dictionary.searchForm(form.value)),
      );

      expect(new Set(results.flatMap(getLemmas))).toEqual(new Set(['minema']));
    },
  );

  test('rejects text that only starts like a cached word', async () => {
    const {dictionary} = await relaunchWithEntries(HOUSE);

    await expect(dictionary.searchForm('majandus')).rejects.toMatchObject({
      kind: 'offline',
    });
  });

  test('reads one index shard and no unrelated word', async () => {
    const {dictionary, storage} = await relaunchWithEntries(HOUSE, GO);
    const getItem = jest.spyOn(storage, 'getItem');

    await dictionary.searchForm('läks');

    expect(getItem.mock.calls.flat()).toEqual([
      'cache:form:läks',
      'cache:formIndex:läk',
      `cache:paradigm:${GO.wordId}`,
    ]);
  });
});

test('getParadigm falls back to the forms of the cached entry', async () => {
  const {dictionary, storage} = await relaunchWithEntries(HOUSE);
  await storage.removeItem(`cache:paradigm:${HOUSE.wordId}`);

  const {forms} = await dictionary.getParadigm(HOUSE.wordId);

  expect(forms).toContainEqual({code: 'SgN', value: 'maja'});
});

test('findHeadword finds a cached entry', async () => {
  const {dictionary} = await relaunchWithEntries(HOUSE);

  expect((await dictionary.findHeadword({lemma: 'maja'})).wordId).toBe(
    HOUSE.wordId,
  );
});

describe('searchCachedWords', () => {
  test.each([
    ['House', 'en', 'maja'],
    ['ребенок', 'ru', 'laps'],
    ["ім'я", 'uk', 'nimi'],
    ['ecole', 'fr', 'kool'],
  ])('finds %s (%s) in the glosses of %s', async (text, lang, lemma) => {
    const {dictionary} = await relaunchOffline(({getGlosses}) =>
      getGlosses(getSampleWord(lemma)),
    );

    expect(getLemmas(await dictionary.searchCachedWords(text, lang))).toEqual([
      lemma,
    ]);
  });

  test('finds a stressed translation of an entry', async () => {
    const {dictionary} = await relaunchWithEntries(getSampleWord('raamat'));

    expect(
      getLemmas(await dictionary.searchCachedWords('книга', 'ru')),
    ).toEqual(['raamat']);
  });

  test.each([
    ['hou', 'en'],
    ['house', 'fr'],
  ])('finds nothing for %s (%s)', async (text, lang) => {
    const {dictionary} = await relaunchWithEntries(HOUSE);

    expect(await dictionary.searchCachedWords(text, lang)).toEqual([]);
  });
});

test.each([
  [false, [HOUSE, GO]],
  [true, [HOUSE]],
])(
  'filterCachedWords with needsParadigm %s',
  async (needsParadigm, expected) => {
    const {dictionary} = await relaunchOffline(({getEntry, getGlosses}) =>
      Promise.all([getEntry(HOUSE.wordId), getGlosses(GO)]),
    );
    const words = [HOUSE, GO, getSampleWord('laps')];

    expect(await dictionary.filterCachedWords(words, {needsParadigm})).toEqual(
      expected,
    );
  },
);

describe('after the only unpinned word is evicted', () => {
  let dictionary;

  beforeEach(async () => {
    const services = await relaunchWithEntries(HOUSE, GO);
    dictionary = services.dictionary;
    dictionary.setPinnedWords([HOUSE]);
    const isCached = await services.cache.loadMembershipTest();
    while (hasCachedForms(isCached, GO)) await services.releaseCacheSpace();
  });

  test('a pinned word is still found by its forms', async () => {
    expect(getLemmas(await dictionary.searchForm('majas'))).toEqual(['maja']);
  });

  test('a pinned entry is still complete', async () => {
    expect(await dictionary.getEntry(HOUSE.wordId)).not.toHaveProperty(
      'isPartial',
    );
  });

  test('an evicted word is not found by its forms', async () => {
    await expect(dictionary.searchForm('läks')).rejects.toMatchObject({
      kind: 'offline',
    });
  });

  test('an evicted word is not found by its translation', async () => {
    expect(await dictionary.searchCachedWords('go', 'en')).toEqual([]);
  });
});
