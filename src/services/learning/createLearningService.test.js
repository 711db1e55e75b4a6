import {createMemoryStorage} from '../../../dev/createMemoryStorage.js';
import {getSampleWord} from '../../../dev/sample-dictionary/getSampleWord.js';
import {createSampleServices} from '../../../test/support/createSampleServices.js';
import {CEFR_LEVELS} from '../../linguistics/levels.js';
import {scheduleReview} from './reviews.js';

const SESSION_OPTIONS = {reviews: new Map(), lang: 'en'};

const SPARSE_ENTRIES = `
valvsalt | adverb | C1
  sense: vigilantly | бди́тельно

lõdvalt | adverb | C1
  sense: loosely, slackly
  sense: loose

hapralt | adverb | C1
  sense: delicately, frailly | хру́пко | крихко | fragilement
  sense: precariously

nirult | adverb | C1
  sense: - | пло́хо
  definition: halvasti, viletsalt
`;

async function createSparseServices() {
  const services = createSampleServices({extraEntries: SPARSE_ENTRIES});
  const index = await services.levelIndex.load();
  const loadCard = (lemma, lang = 'en') =>
    services.learning.loadCard(index.findByLemma(lemma)[0], {lang});
  return {...services, loadCard};
}

const getDetailsUrls = fakeEki =>
  fakeEki.requestUrls.filter(url => url.includes('word/details'));
const getLemmas = words => words.map(({lemma}) => lemma);

describe('loadCard', () => {
  test('loads a translated word without word/details', async () => {
    const {loadCard, fakeEki} = await createSparseServices();

    const card = await loadCard('helistama');

    expect(card.gloss).toEqual({text: 'call, phone', lang: 'en'});
    expect(getDetailsUrls(fakeEki)).toEqual([]);
  });

  test('falls back to English without word/details', async () => {
    const {loadCard, fakeEki} = await createSparseServices();

    const card = await loadCard('valvsalt', 'de');

    expect(card.gloss).toEqual({text: 'vigilantly', lang: 'en'});
    expect(getDetailsUrls(fakeEki)).toEqual([]);
  });

  test('falls back to the Estonian definition when English is missing too', async () => {
    const {loadCard} = await createSparseServices();

    const card = await loadCard('nirult', 'de');

    expect(card.gloss).toEqual({text: 'halvasti, viletsalt', lang: 'et'});
  });

  test('lists the senses that the gloss leaves out', async () => {
    const {loadCard} = await createSparseServices();

    expect(await loadCard('hapralt')).toMatchObject({
      gloss: {text: 'delicately, frailly'},
      otherTranslations: ['precariously'],
    });
  });

  test('lists a sense whose translation is only part of a word in the gloss', async () => {
    const {loadCard} = await createSparseServices();

    expect(await loadCard('lõdvalt')).toMatchObject({
      gloss: {text: 'loosely, slackly'},
      otherTranslations: ['loose'],
    });
  });

  test('adds the government and an example from a cached entry', async () => {
    const {loadCard, dictionary} = await createSparseServices();
    await dictionary.getEntry(getSampleWord('helistama').wordId);

    expect(await loadCard('helistama')).toMatchObject({
      governments: ['kellele'],
      example: 'Ma helistan sulle õhtul.',
    });
  });

  test('translates a word that is listed in an inflected form without word/details', async () => {
    const {learning, fakeEki} = createSampleServices();
    const word = {wordId: getSampleWord('koer').wordId, lemma: 'koerad'};

    const card = await learning.loadCard(word, {lang: 'en'});

    expect(card.gloss.text).toBe('dog');
    expect(getDetailsUrls(fakeEki)).toEqual([]);
  });

  test('leaves out the forms when only the paradigm fails', async () => {
    const {loadCard, fakeEki} = await createSparseServices();
    fakeEki.setFault('serverError', {urlPattern: /paradigm/});

    expect(await loadCard('koer')).toMatchObject({
      gloss: {text: 'dog'},
      forms: [],
    });
  });

  test('gives a word that the dictionary has dropped a card without a gloss', async () => {
    const {learning} = createSampleServices();

    const card = await learning.loadCard(
      {wordId: 1, lemma: 'lukus olema'},
      {lang: 'en'},
    );

    expect(card).toMatchObject({hasEntry: false, gloss: null});
  });

  test("uses a favorite's saved gloss when the lookup fails", async () => {
    const {learning, fakeEki} = createSampleServices();
    fakeEki.setFault('serverError');

    const card = await learning.loadCard(getSampleWord('koer'), {lang: 'de'});

    expect(card.gloss).toEqual({text: 'Hund', lang: 'de'});
  });
});

describe('prefetchCards', () => {
  test.each(CEFR_LEVELS)(
    'makes the next three %s sessions available offline after a relaunch',
    async level => {
      const storage = createMemoryStorage();
      await createSampleServices({storage}).learning.prefetchCards(
        SESSION_OPTIONS,
      );
      await new Promise(resolve => setImmediate(resolve));
      const {learning, network} = createSampleServices({storage});
      network.setOnline(false);

      const reviews = new Map();
      for (let sessionIndex = 0; sessionIndex < 3; sessionIndex++) {
        const words = await learning.selectLevelSessionWords(level, {
          reviews,
          lang: 'en',
        });
        words.forEach(({wordId}) =>
          reviews.set(wordId, scheduleReview(undefined, true, Date.now())),
        );
      }

      expect(reviews.size).toBe(30);
    },
  );

  test('fetches the cards that the next session shows', async () => {
    const {learning, fakeEki} = createSampleServices();
    await learning.prefetchCards(SESSION_OPTIONS);
    const requestCount = fakeEki.requestUrls.length;

    const words = await learning.selectLevelSessionWords('A1', SESSION_OPTIONS);
    await Promise.all(words.map(word => learning.loadCard(word, {lang: 'en'})));

    expect(fakeEki.requestUrls).toHaveLength(requestCount);
  });

  test('stops at the first failure', async () => {
    const {learning, fakeEki} = await createSparseServices();
    fakeEki.setFault('rateLimited');

    await expect(learning.prefetchCards(SESSION_OPTIONS)).rejects.toMatchObject(
      {kind: 'rateLimited'},
    );
    expect(
      fakeEki.requestUrls.filter(url => url.includes('meaning/search')),
    ).toHaveLength(1);
  });
});

describe('selectLevelSessionWords offline', () => {
  test('draws on a word that was cached by a lookup', async () => {
    const {learning, dictionary, network} = await createSparseServices();
    await dictionary.getEntry(getSampleWord('koer').wordId);
    network.setOnline(false);

    const words = await learning.selectLevelSessionWords('A1', SESSION_OPTIONS);

    expect(getLemmas(words)).toEqual(['koer']);
  });

  test('leaves out a word whose card needs an uncached definition', async () => {
    const {learning, loadCard, network} = await createSparseServices();
    await loadCard('valvsalt', 'ru');
    await loadCard('nirult', 'ru');
    network.setOnline(false);

    const words = await learning.selectLevelSessionWords('C1', SESSION_OPTIONS);

    expect(getLemmas(words)).toEqual(['valvsalt']);
  });
});

describe('loadPlacementTest', () => {
  test('builds 20 items from at most 50 requests, all to meaning/search', async () => {
    const {learning, levelIndex, fakeEki} = createSampleServices({
      random: () => 0.5,
    });
    await levelIndex.load();
    const indexRequestCount = fakeEki.requestUrls.length;

    const items = await learning.loadPlacementTest({lang: 'de'});

    const urls = fakeEki.requestUrls.slice(indexRequestCount);
    expect(items).toHaveLength(20);
    expect(urls.length).toBeLessThanOrEqual(50);
    expect(urls.filter(url => !url.includes('meaning/search'))).toEqual([]);
  });

  test('builds a test offline from prefetched cards', async () => {
    const {learning, network} = createSampleServices({random: () => 0.5});
    await learning.prefetchCards(SESSION_OPTIONS);
    network.setOnline(false);

    expect(await learning.loadPlacementTest({lang: 'en'})).toHaveLength(20);
  });
});
