import {
  parseFormSearch,
  parseMeaningSearch,
  parseWordSearch,
} from './parseSearchResults.js';

// Ekilex sends public: false for published words too.
const createRow = fields => ({
  wordId: 1,
  wordValue: 'sild',
  homonymNr: 1,
  lang: 'est',
  public: false,
  ...fields,
});

describe('parseWordSearch', () => {
  const parseRow = fields => parseWordSearch({words: [createRow(fields)]});

  test('extracts the headword and language', () => {
    expect(parseRow()).toEqual([
      {wordId: 1, lemma: 'sild', homonymNr: 1, lang: 'et'},
    ]);
  });

  test.each([
    {wordPublic: false},
    {prefixoid: true},
    {suffixoid: true},
    {lang: 'lav'},
    {wordValue: null},
  ])('drops a row with %j', fields => {
    expect(parseRow(fields)).toEqual([]);
  });

  test('replaces a line break inside a value', () => {
    expect(parseRow({wordValue: 'aru\r\nsaama '})[0].lemma).toBe('aru saama');
  });

  test('reads a null list as empty when the count is 0', () => {
    expect(parseWordSearch({totalCount: 0, words: null})).toEqual([]);
  });

  test('throws on a null list that should have rows', () => {
    expect(() => parseWordSearch({totalCount: 2, words: null})).toThrow(
      'words',
    );
  });

  test('throws on a row without an id', () => {
    expect(() => parseRow({wordId: null})).toThrow('wordId');
  });
});

describe('parseMeaningSearch', () => {
  const parseRows = meaningWords =>
    parseMeaningSearch({results: [{meaningId: 7, meaningWords}]});

  test('marks the words that matched', () => {
    const [meaning] = parseRows([
      createRow({matchingWord: true, wordTypeCodes: null}),
      createRow({wordId: 2, wordValue: 'bridge', lang: 'eng'}),
    ]);

    expect(meaning).toEqual({
      meaningId: 7,
      words: [
        {wordId: 1, value: 'sild', homonymNr: 1, lang: 'et', isMatch: true},
        {wordId: 2, value: 'bridge', homonymNr: 1, lang: 'en', isMatch: false},
      ],
    });
  });

  test('keeps a least preferred word only if it matched', () => {
    const [{words}] = parseRows([
      createRow({wordId: 1, leastPreferred: true, matchingWord: true}),
      createRow({wordId: 2, leastPreferred: true}),
    ]);

    expect(words.map(word => word.wordId)).toEqual([1]);
  });

  test('drops a meaning that matched only in an unsupported language', () => {
    const rows = [createRow(), createRow({lang: 'fin', matchingWord: true})];

    expect(parseRows(rows)).toEqual([]);
  });

  test('throws when no meaning has a word list', () => {
    expect(() => parseRows(null)).toThrow('meaningWords');
  });
});

test('parseFormSearch keeps only Estonian words', () => {
  const body = [createRow({wordId: 2, lang: 'eng'}), createRow()];

  expect(parseFormSearch(body)).toEqual([
    {wordId: 1, lemma: 'sild', homonymNr: 1},
  ]);
});
