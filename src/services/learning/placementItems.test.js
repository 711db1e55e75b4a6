import {buildItemLists} from './placementItems.js';

function createWord(lemma, translations, overrides) {
  return {
    wordId: lemma,
    lemma,
    pos: 'noun',
    cefr: 'A1',
    senses: [{translations}],
    ...overrides,
  };
}

const NOUNS = [
  createWord('maja', {en: ['house'], ru: ['дом', 'здание'], de: ['Haus']}),
  createWord('koer', {en: ['dog'], de: ['Hund']}),
  createWord('raamat', {en: ['book'], de: ['Buch']}),
  createWord('õun', {en: ['apple']}),
];

const buildItems = (words, lang = 'en') =>
  buildItemLists(words, lang, () => 0).flat();

const findItem = (items, lemma) => items.find(item => item.lemma === lemma);

test('offers the answer among four options taken from the other words', () => {
  const item = findItem(buildItems(NOUNS), 'maja');

  expect(item.answer).toBe('house');
  expect([...item.options].sort()).toEqual(['apple', 'book', 'dog', 'house']);
});

test('takes distractors from the same part of speech', () => {
  const verb = createWord('jooksma', {en: ['run']}, {pos: 'verb'});

  expect(findItem(buildItems([verb, ...NOUNS]), 'maja').options).not.toContain(
    'run',
  );
});

test('leaves out a synonym that shares a translation only in another language', () => {
  const synonym = createWord('hoone', {en: ['building'], ru: ['здание']});
  const words = [NOUNS[0], synonym, ...NOUNS.slice(1)];

  expect(findItem(buildItems(words), 'maja').options).not.toContain('building');
});

test('uses the chosen language when four words have it', () => {
  const words = [...NOUNS, createWord('laud', {en: ['table'], de: ['Tisch']})];

  expect(findItem(buildItems(words, 'de'), 'maja')).toMatchObject({
    lang: 'de',
    answer: 'Haus',
  });
});

test('falls back to English for a whole item when the chosen language has too few distractors', () => {
  expect(findItem(buildItems(NOUNS, 'de'), 'maja')).toMatchObject({
    lang: 'en',
    answer: 'house',
  });
});

test('does not ask about a word with no translation', () => {
  const items = buildItems([createWord('lohakus', {}), ...NOUNS]);

  expect(findItem(items, 'lohakus')).toBeUndefined();
});

test('does not ask about a loanword while other words are available', () => {
  const items = buildItems([
    createWord('projekt', {en: ['project']}),
    ...NOUNS,
  ]);

  expect(findItem(items, 'projekt')).toBeUndefined();
});
