import fc from 'fast-check';
import {
  createSampleSearch,
  listResultLemmas,
} from '../../../test/support/createSampleSearch.js';
import {getSampleWord} from '../../../dev/sample-dictionary/getSampleWord.js';
import {TRANSLATION_LANGUAGES} from '../../linguistics/languages.js';

let services;
const searchText = (text, options) => services.searchText(text, options);
const listSentValues = () =>
  services.fakeEki.requestUrls
    .map(url => /\/search\/(.*?)(?:\/eki)?$/s.exec(url)?.[1])
    .filter(Boolean);
const waitForCacheWrites = () => new Promise(resolve => setImmediate(resolve));

beforeEach(async () => {
  services = await createSampleSearch();
});

afterEach(() => jest.useRealTimers());

describe('"Translate sentence"', () => {
  test.each([
    ['an Estonian sentence', 'Ta läks poodi ja võttis jalad selga.'],
    ['Estonian without its own letters', 'Mul pole aega.'],
    ['Estonian that has a French word', 'Ma helistan Olenale.'],
    ['a phrase that has an entry', 'aru saama'],
    ['text in an unknown language', 'lorem ipsum'],
  ])('is offered for %s', async (_, text) => {
    expect(await searchText(text)).toMatchObject({offersSentence: true});
  });

  test.each([
    ['one word with punctuation', 'Tere!', 'auto'],
    ['an English sentence', 'What is the time', 'auto'],
    ['the direction x-et', 'Ta läks poodi', 'x-et'],
  ])('is not offered for %s', async (_, text, direction) => {
    expect(await searchText(text, {direction})).toMatchObject({
      offersSentence: false,
    });
  });

  test('is offered beside both directions when detection fails', async () => {
    const detect = () => Promise.reject(new Error('Detection failed'));
    services = await createSampleSearch({translation: {detect}});

    expect(await searchText('ice cream')).toMatchObject({
      offersSentence: true,
      sections: [{rows: [{lemma: 'jäätis'}]}],
    });
  });
});

describe('the suggested language', () => {
  test.each([
    ['книга', 'en', 'ru'],
    ['дякую', 'en', 'uk'],
    ['дякую', 'ru', 'uk'],
    ['я не знаю, что это значит', 'en', 'ru'],
    ['friend', 'de', 'en'],
    ['книга', 'ru', null],
    ['maja', 'ru', null],
  ])('for "%s" with %s selected is %s', async (text, lang, suggestedLang) => {
    expect(await searchText(text, {lang})).toMatchObject({suggestedLang});
  });
});

describe('requests', () => {
  test.each(['maja', 'poodi', 'house', 'sobraga'])(
    'take one round trip for "%s"',
    async text => {
      jest.useFakeTimers({doNotFake: ['queueMicrotask']});
      services.fakeEki.setLatency(150);
      const onResult = jest.fn();

      searchText(text).then(onResult);
      await jest.advanceTimersByTimeAsync(150);

      expect(onResult).toHaveBeenCalledWith(
        expect.objectContaining({hasEntries: true}),
      );
    },
  );

  test.each(['tee', 'ramat', 'koeramajas'])(
    'are not repeated for "%s"',
    async text => {
      await searchText(text);
      const requestCount = services.fakeEki.requestUrls.length;

      await searchText(text);

      expect(services.fakeEki.requestUrls).toHaveLength(requestCount);
    },
  );

  test('are not sent for more than four words', async () => {
    await searchText('Ta läks eile õhtul poodi');

    expect(services.fakeEki.requestUrls).toEqual([]);
  });

  test('stop when the signal aborts', async () => {
    const controller = new AbortController();
    const resultPromise = searchText('maja', {signal: controller.signal});

    controller.abort();

    await expect(resultPromise).rejects.toMatchObject({kind: 'cancelled'});
  });

  test.each(['*', '..', '\\', '😀🎉'])('are not sent for "%s"', async text => {
    await searchText(text);

    expect(services.fakeEki.requestUrls).toEqual([]);
  });

  test.each(['50%', 'a/b', 'kes?'])(
    'contain no wildcard or rejected character for "%s"',
    async text => {
      await searchText(text);

      expect(listSentValues().join('')).toMatch(/^[^*?_%/\\]+$/);
    },
  );
});

describe('any Unicode input', () => {
  const textArbitrary = fc.string({
    unit: fc.oneof(
      fc.constantFrom(
        ..."*?_%/\\.;#('’ \n\u0301\uFFFC",
        '\uD83D',
        'maja',
        'õ',
        'ім',
        'to ',
      ),
      fc.string({unit: 'binary', minLength: 1, maxLength: 1}),
    ),
  });
  const langArbitrary = fc.constantFrom(...TRANSLATION_LANGUAGES);

  async function listValuesSentFor(text, lang) {
    services = await createSampleSearch({hasLevelIndex: false});
    await searchText(text, {lang});
    return listSentValues();
  }

  test('resolves with no rejected request', () =>
    fc.assert(
      fc.asyncProperty(textArbitrary, langArbitrary, async (text, lang) => {
        expect(await searchText(text, {lang})).toMatchObject({errorKind: null});
      }),
      {numRuns: 1000},
    ));

  test('sends the same requests when its wildcards are replaced by spaces', () =>
    fc.assert(
      fc.asyncProperty(textArbitrary, langArbitrary, async (text, lang) => {
        const expected = await listValuesSentFor(
          text.replace(/[*?_]/g, ' '),
          lang,
        );

        expect(await listValuesSentFor(text, lang)).toEqual(expected);
      }),
    ));
});

describe('with only "sõber" cached', () => {
  beforeEach(async () => {
    await services.dictionary.getEntry(getSampleWord('sõber').wordId);
    await waitForCacheWrites();
  });

  test.each([
    'sõber',
    'sõpradega',
    'sobraga',
    'sõb',
    'sõbre',
    'friend',
    'friends',
  ])('"%s" finds it offline', async text => {
    services.network.setOnline(false);

    expect(listResultLemmas(await searchText(text))).toEqual(['sõber']);
  });

  test('an uncached word has no rows offline', async () => {
    services.network.setOnline(false);

    expect(await searchText('raamat')).toMatchObject({
      sections: [],
      isPartial: true,
      errorKind: 'offline',
    });
  });

  test('a form finds it while the server fails', async () => {
    services.fakeEki.setFault('serverError');

    expect(await searchText('sõbraga')).toMatchObject({
      errorKind: 'server',
      sections: [{rows: [{lemma: 'sõber'}]}],
    });
  });
});
