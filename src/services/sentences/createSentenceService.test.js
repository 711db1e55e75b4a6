import {loadSentenceServices} from '../../../test/support/analyzeSample.js';
import {cacheSampleWords} from '../../../test/support/cacheSampleWords.js';
import {createSampleServices} from '../../../test/support/createSampleServices.js';

const TEXT = 'Ta läks poodi.';
const ENGLISH = {lang: 'en'};
const MONTH_MS = 31 * 24 * 60 * 60 * 1000;

const createTranslation = () => ({
  translate: jest.fn(async () => 'Translation'),
});

describe('results', () => {
  test('glosses every word and translates the sentence', async () => {
    const {sentences} = await loadSentenceServices({
      translation: createTranslation(),
    });

    const result = await sentences.getBreakdown(TEXT, ENGLISH);

    const word = {gloss: expect.any(String)};
    expect(result).toMatchObject({
      text: TEXT,
      lang: 'en',
      translation: 'Translation',
      tokens: [word, word, word, {gloss: null}],
      isTruncated: false,
      isPartial: false,
    });
  });

  test('reports progress without a translation', async () => {
    const {sentences} = await loadSentenceServices();
    const onProgress = jest.fn();

    await sentences.getBreakdown(TEXT, {...ENGLISH, onProgress});

    expect(onProgress.mock.calls[0][0]).toMatchObject({
      text: TEXT,
      translation: null,
    });
  });

  test('cuts a text of more than 500 characters', async () => {
    const {sentences} = await loadSentenceServices();

    const result = await sentences.getBreakdown('maja '.repeat(200), ENGLISH);

    expect(result).toMatchObject({
      text: 'maja '.repeat(100).trim(),
      isTruncated: true,
    });
  });

  test('gives an expression with no translation its Estonian definition', async () => {
    const {sentences} = await loadSentenceServices();

    const {expressions} = await sentences.getBreakdown(
      'Ta võttis jalad selga.',
      ENGLISH,
    );

    expect(expressions).toMatchObject([
      {meaning: expect.any(String), meaningLang: 'et'},
    ]);
  });

  test('requests no word/details for an expression with a translation', async () => {
    const {sentences, fakeEki} = await loadSentenceServices();

    await sentences.getBreakdown('Ma sain aru.', ENGLISH);

    expect(
      fakeEki.requestUrls.filter(url => url.includes('word/details')),
    ).toEqual([]);
  });

  test('keeps the breakdown when the translation fails', async () => {
    const translation = {
      translate: () => Promise.reject(new Error('Translation failed')),
    };
    const {sentences} = await loadSentenceServices({translation});

    const result = await sentences.getBreakdown(TEXT, ENGLISH);

    expect(result).toMatchObject({translation: null, isPartial: true});
    expect(result.tokens[1].lemma).toBe('minema');
  });
});

describe('cache', () => {
  test('serves a sentence offline after a relaunch', async () => {
    const {sentences, storage} = await loadSentenceServices();
    const onlineResult = await sentences.getBreakdown(TEXT, ENGLISH);
    const relaunched = createSampleServices({storage});
    relaunched.network.setOnline(false);

    expect(await relaunched.sentences.getBreakdown(TEXT, ENGLISH)).toEqual(
      onlineResult,
    );
  });

  test('glosses a cached sentence in another language with no request', async () => {
    const {sentences, fakeEki} = await loadSentenceServices();
    await sentences.getBreakdown(TEXT, ENGLISH);
    fakeEki.requestUrls.length = 0;

    const {tokens} = await sentences.getBreakdown(TEXT, {lang: 'ru'});

    expect(tokens[1].glossLang).toBe('ru');
    expect(fakeEki.requestUrls).toEqual([]);
  });

  test('does not cache a partial result', async () => {
    const {sentences, fakeEki} = await loadSentenceServices();
    fakeEki.setFault('serverError', {urlPattern: /poodi/});
    await sentences.getBreakdown(TEXT, ENGLISH);
    fakeEki.setFault(null);

    expect(await sentences.getBreakdown(TEXT, ENGLISH)).toMatchObject({
      isPartial: false,
    });
  });

  test('does not cache a result that was ranked without the level index', async () => {
    const {sentences, translation} = createSampleServices({
      translation: createTranslation(),
    });

    await sentences.getBreakdown(TEXT, ENGLISH);
    await sentences.getBreakdown(TEXT, ENGLISH);

    expect(translation.translate).toHaveBeenCalledTimes(2);
  });

  test('clearCache removes the text of a sentence from storage', async () => {
    const {sentences, storage} = await loadSentenceServices();
    await sentences.getBreakdown(TEXT, ENGLISH);

    await sentences.clearCache();

    const entries = await storage.multiGet(await storage.getAllKeys());
    expect(entries.flat().filter(text => text.includes('läks poodi'))).toEqual(
      [],
    );
  });

  describe('after 30 days', () => {
    async function loadStaleSentence() {
      const clock = {now: () => 0};
      const services = await loadSentenceServices({
        clock,
        translation: createTranslation(),
      });
      await services.sentences.getBreakdown(TEXT, ENGLISH);
      clock.now = () => MONTH_MS;
      return services;
    }

    test('refreshes the result', async () => {
      const {sentences, translation} = await loadStaleSentence();
      translation.translate.mockResolvedValue('Refreshed');

      expect(await sentences.getBreakdown(TEXT, ENGLISH)).toMatchObject({
        translation: 'Refreshed',
      });
    });

    test('keeps the stale result when the refresh fails', async () => {
      const {sentences, translation} = await loadStaleSentence();
      translation.translate.mockRejectedValue(new Error('Translation failed'));

      expect(await sentences.getBreakdown(TEXT, ENGLISH)).toMatchObject({
        translation: 'Translation',
      });
    });
  });
});

describe('offline', () => {
  async function getOfflineBreakdown(cachedLemmas, text = TEXT) {
    const {sentences, dictionary, network} = await loadSentenceServices();
    await cacheSampleWords(dictionary, cachedLemmas);
    network.setOnline(false);
    return sentences.getBreakdown(text, ENGLISH);
  }

  test('breaks down any form of a cached word', async () => {
    const {tokens} = await getOfflineBreakdown(['minema']);

    expect(tokens.map(({lemma}) => lemma)).toEqual([
      'tema',
      'minema',
      null,
      null,
    ]);
  });

  test.each([
    ['with a clitic', 'teangi', 'teadma'],
    ['that ends like a clitic', 'jõgi', 'jõgi'],
    ['that is capitalised and has no level', 'Tohter', 'tohter'],
    ['that is a name', 'Tallinnas', 'Tallinn'],
  ])('finds a cached word %s', async (_, text, lemma) => {
    const {tokens} = await getOfflineBreakdown([lemma], text);

    expect(tokens[0]).toMatchObject({lemma, wordId: expect.any(Number)});
  });

  test('does not take an uncached word at the start of a sentence for a name', async () => {
    const {tokens} = await getOfflineBreakdown([], 'Koer');

    expect(tokens[0].status).toBe('failed');
  });

  test('gives no translation when a word is missing', async () => {
    expect(await getOfflineBreakdown(['minema'])).toMatchObject({
      translation: null,
      errorKind: 'offline',
    });
  });

  test('translates when every word is cached', async () => {
    const {translation} = await getOfflineBreakdown(['minema', 'pood']);

    expect(translation).toContain('went');
  });
});
