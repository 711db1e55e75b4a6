import {createFakeEkiClient} from '../../test/support/createFakeEkiClient.js';
import {getSampleWord} from '../sample-dictionary/getSampleWord.js';

const {fakeEki, getBody} = createFakeEkiClient();

async function searchWordValues(pattern) {
  const {words} = await getBody(
    `word/search/${encodeURIComponent(pattern)}/eki`,
  );
  return words.map(word => word.wordValue);
}

const getDetails = lemma =>
  getBody(`word/details/${getSampleWord(lemma).wordId}/eki`);

const getLemmaPage = params =>
  getBody(`${fakeEki.config.etlexUrl}/projects/etLex/lemmas`, {
    params,
    headers: {'ekilex-api-key': null},
  });

describe('word/search', () => {
  test.each([
    ['matches the whole value in any case', 'MAJA', ['maja']],
    ['reads * as any characters', 'jal* võtma', ['jalgu selga võtma']],
    ['reads ? as one character', 's?ber', ['sõber']],
    ['reads _ as one character', 's_ber', ['sõber']],
    ['reads regular expression syntax as text', 'm.ja(', []],
    ['ignores French accents', 'batiment', ['bâtiment']],
    ['matches е to ё', 'ребенок', ['ребёнок']],
    ['keeps Estonian letters distinct', 'sober', []],
  ])('%s', async (description, pattern, expectedValues) => {
    expect(await searchWordValues(pattern)).toEqual(expectedValues);
  });

  test('searches every language and sorts by language', async () => {
    const {words} = await getBody('word/search/king/eki');

    expect(words.map(word => word.lang)).toEqual(['eng', 'est']);
  });
});

test('meaning/search flags the matching word among the words of its meaning', async () => {
  const {results} = await getBody('meaning/search/apple/eki');

  expect(results[0].meaningWords.slice(0, 2)).toMatchObject([
    {wordValue: 'õun', lang: 'est', matchingWord: false},
    {wordValue: 'apple', lang: 'eng', matchingWord: true},
  ]);
});

describe('form/search', () => {
  test('lists every word that has the form, alphabetically', async () => {
    expect(await getBody('form/search/poodi')).toMatchObject([
      {wordValue: 'pood', lang: 'est'},
      {wordValue: 'pooma', lang: 'est'},
    ]);
  });

  test('is case-sensitive', async () => {
    expect(await getBody('form/search/Poodi')).toEqual([]);
  });
});

describe('word/details', () => {
  test('sends Russian stress as markup only', async () => {
    const {lexemes} = await getDetails('raamat');
    const group = lexemes[0].synonymLangGroups.find(({lang}) => lang === 'rus');

    expect(group.synonyms[0].words[0]).toMatchObject({
      wordValue: 'книга',
      wordValuePrese: 'кн<eki-stress>и</eki-stress>га',
    });
  });

  test('sends the level on the first sense only', async () => {
    const {lexemes} = await getDetails('kuu');

    expect(lexemes).toMatchObject([
      {lexemeProficiencyLevelCode: 'A1'},
      {lexemeProficiencyLevelCode: null},
    ]);
  });

  test('answers an unknown id with an empty body', async () => {
    expect(await getBody('word/details/0/eki')).toBe('');
  });
});

describe('paradigm/details', () => {
  async function getForm(lemma, morphCode) {
    const [{paradigmForms}] = await getBody(
      `paradigm/details/${getSampleWord(lemma).wordId}`,
    );
    return paradigmForms.find(form => form.morphCode === morphCode);
  }

  test('names the audio file on the base form', async () => {
    expect((await getForm('sõber', 'SgN')).audioFile).toBe('s6ber.mp3');
  });

  test('flags a missing form', async () => {
    expect(await getForm('raamat', 'SgAdt')).toMatchObject({
      value: '-',
      morphExists: false,
    });
  });

  test('answers an unknown id with an empty list', async () => {
    expect(await getBody('paradigm/details/0')).toEqual([]);
  });
});

describe('etLex lemmas', () => {
  test('lists only the requested level', async () => {
    const {items} = await getLemmaPage({level: 'C1'});

    expect([...new Set(items.map(item => item.level))]).toEqual(['C1']);
  });

  test('links a row to its Ekilex word', async () => {
    const {items} = await getLemmaPage({level: 'A1'});

    expect(items.find(item => item.lemma === 'maja')).toMatchObject({
      ekilex_id: getSampleWord('maja').wordId,
      pos: 'S',
    });
  });

  test('pages with limit and offset', async () => {
    const {items} = await getLemmaPage({level: 'C1'});

    expect(await getLemmaPage({level: 'C1', limit: 5, offset: 10})).toEqual({
      total_count: items.length,
      items: items.slice(10, 15),
    });
  });
});

describe('rejected requests', () => {
  test('answers 403 without a key', async () => {
    await expect(
      getBody('form/search/maja', {headers: {'ekilex-api-key': null}}),
    ).rejects.toMatchObject({response: {status: 403}});
  });

  test.each([
    [400, 'word/search/50%25/eki'],
    [400, 'word/search/a%5Cb/eki'],
    [400, 'word/search/a%0Ab/eki'],
    [400, 'word/search/../eki'],
    [400, 'word/search//eki'],
    [400, 'word/search/%E0/eki'],
    [400, 'word/search/maja'],
    [404, 'public_word/eki'],
    [500, 'word/search/*/eki'],
    [500, 'word/details/null/eki'],
  ])('answers %i to %s', async (status, path) => {
    await expect(getBody(path)).rejects.toMatchObject({response: {status}});
  });
});
