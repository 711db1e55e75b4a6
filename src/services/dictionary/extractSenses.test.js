import {extractSenses} from './extractSenses.js';

const WORD_ID = 1;
const LANGUAGES = ['en', 'ru', 'uk', 'fr', 'de'];

/** Returns a meaning of WORD_ID that is translated as value into languageCount languages. */
function createMeaning(meaningId, languageCount, value = `sense ${meaningId}`) {
  const translations = LANGUAGES.slice(0, languageCount).map(lang => ({
    lang,
    value,
  }));
  return {meaningId, words: [{wordId: WORD_ID, lang: 'et'}, ...translations]};
}

const rankIds = (...meanings) =>
  extractSenses(meanings, WORD_ID).map(sense => sense.meaningId);

test('groups the translations by language, without Estonian synonyms', () => {
  const words = [
    {wordId: WORD_ID, lang: 'et', value: 'pood'},
    {wordId: 2, lang: 'et', value: 'kauplus'},
    {wordId: 3, lang: 'en', value: 'shop'},
    {wordId: 4, lang: 'en', value: 'store'},
  ];

  expect(extractSenses([{meaningId: 7, words}], WORD_ID)).toEqual([
    {meaningId: 7, translations: {en: ['shop', 'store']}},
  ]);
});

test('ignores the meanings of a homonym', () => {
  expect(extractSenses([createMeaning(7, 4)], WORD_ID + 1)).toEqual([]);
});

test('ranks the sense with more languages first', () => {
  expect(rankIds(createMeaning(100, 2), createMeaning(200, 4))).toEqual([
    200, 100,
  ]);
});

test('ranks the start of an id sequence before a later sense with one more language', () => {
  expect(rankIds(createMeaning(101, 4), createMeaning(100, 3))).toEqual([
    100, 101,
  ]);
});

test('ranks the start of an id sequence before a sense outside it', () => {
  const meanings = [
    createMeaning(100, 4),
    createMeaning(200, 4),
    createMeaning(201, 1),
  ];

  expect(rankIds(...meanings)[0]).toBe(200);
});

test('ranks a sense first whose translation recurs', () => {
  const meanings = [
    createMeaning(100, 4, 'sun'),
    createMeaning(200, 4, 'day'),
    createMeaning(300, 1, 'day'),
  ];

  expect(rankIds(...meanings)[0]).toBe(200);
});

test('ranks an untranslated sense last', () => {
  expect(rankIds(createMeaning(100, 0), createMeaning(101, 1))).toEqual([
    101, 100,
  ]);
});

test('ranks equal senses by id', () => {
  expect(rankIds(createMeaning(200, 4), createMeaning(100, 4))).toEqual([
    100, 200,
  ]);
});
