import {createSampleServices} from '../../../test/support/createSampleServices.js';
import {createStubAdapter} from '../../../test/support/createStubAdapter.js';

const DELETED_ID = 10;
const CURRENT_ID = 11;

const createWord = (wordId, wordValue, homonymNr) => ({
  wordId,
  wordValue,
  homonymNr,
  lang: 'est',
  matchingWord: true,
});
const ROW_WORD = createWord(CURRENT_ID, 'rida', 1);

const BODIES_BY_PATH = {
  '/lemmas': {
    total_count: 4,
    items: [
      {id: 1, ekilex_id: DELETED_ID, lemma: 'rida', pos: 'S'},
      {id: 2, ekilex_id: 22, lemma: 'või', pos: 'S'},
      {id: 3, ekilex_id: 23, lemma: 'või', pos: 'J'},
      {id: 4, ekilex_id: 30, lemma: 'kadunu', pos: 'S'},
    ],
  },
  '/word/search/või': {
    words: [1, 2, 3].map(homonymNr =>
      createWord(20 + homonymNr, 'või', homonymNr),
    ),
  },
  '/word/search/rida': {words: [ROW_WORD]},
  '/word/search/': {words: []},
  '/meaning/search/rida': {
    results: [
      {
        meaningId: 7,
        meaningWords: [ROW_WORD, {wordId: 99, wordValue: 'row', lang: 'eng'}],
      },
    ],
  },
  [`/word/details/${CURRENT_ID}`]: {word: ROW_WORD, lexemes: []},
  '/word/details/': '',
  [`/paradigm/details/${CURRENT_ID}`]: [
    {paradigmForms: [{morphCode: 'SgG', value: 'rea'}]},
  ],
  '/paradigm/details/': [],
};

let dictionary;
let network;

beforeEach(async () => {
  const httpAdapter = createStubAdapter(
    url =>
      Object.entries(BODIES_BY_PATH).find(([path]) => url.includes(path))[1],
  );
  const services = createSampleServices({httpAdapter});
  await services.levelIndex.load();
  ({dictionary, network} = services);
});

describe('findHeadword', () => {
  test('prefers the homonym with the part of speech', async () => {
    const word = await dictionary.findHeadword({
      lemma: 'või',
      pos: 'conjunction',
    });

    expect(word).toEqual({wordId: 23, lemma: 'või'});
  });

  test('otherwise prefers the first homonym that has a level', async () => {
    expect((await dictionary.findHeadword({lemma: 'või'})).wordId).toBe(22);
  });

  test('returns null for a lemma that is not a headword', async () => {
    expect(await dictionary.findHeadword({lemma: 'kadunu'})).toBeNull();
  });
});

describe('a level word whose id Ekilex has deleted', () => {
  test('has the glosses of the current headword', async () => {
    const glosses = await dictionary.getGlosses({
      wordId: DELETED_ID,
      lemma: 'rida',
    });

    expect(glosses).toEqual({en: 'row'});
  });

  test('has the forms of the current headword', async () => {
    const {forms} = await dictionary.getParadigm(DELETED_ID);

    expect(forms).toEqual([{code: 'SgG', value: 'rea'}]);
  });

  test('opens the current entry', async () => {
    expect((await dictionary.getEntry(DELETED_ID)).wordId).toBe(CURRENT_ID);
  });

  test('opens again offline', async () => {
    await dictionary.getEntry(DELETED_ID);
    network.setOnline(false);

    expect((await dictionary.getEntry(DELETED_ID)).wordId).toBe(CURRENT_ID);
  });

  test('is notFound if its lemma is no longer a headword', async () => {
    await expect(dictionary.getEntry(30)).rejects.toMatchObject({
      kind: 'notFound',
    });
  });
});
