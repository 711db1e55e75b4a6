import {chooseEquivalent} from './chooseEquivalent.js';

const createWord = (pos, ...translationLists) => ({
  pos,
  senses: translationLists.map((translations, meaningId) => ({
    meaningId,
    translations,
  })),
});

test('takes the first equivalent of the first sense', () => {
  const word = createWord('noun', {en: ['house', 'building']}, {en: ['home']});

  expect(chooseEquivalent(word, 'en').text).toBe('house');
});

test('skips a noun sense for an adjective', () => {
  const word = createWord(
    'adjective',
    {en: ['lie'], ru: ['ложь']},
    {en: ['wrong'], ru: ['неверный']},
  );

  expect(chooseEquivalent(word, 'en').text).toBe('wrong');
});

test('follows an English hint in another language', () => {
  const word = createWord(
    'noun',
    {en: ['board'], de: ['Brett']},
    {en: ['table'], de: ['Tisch']},
  );

  expect(chooseEquivalent(word, 'de', ['table']).text).toBe('Tisch');
});

test('follows a further hint to one synonym of one sense', () => {
  const word = createWord(
    'noun',
    {en: ['card'], ru: ['открытка']},
    {en: ['card'], ru: ['карточка', 'карта']},
  );

  expect(chooseEquivalent(word, 'ru', ['card', 'карта']).text).toBe('карта');
});

test('ignores a hint that the dictionary does not list', () => {
  expect(
    chooseEquivalent(createWord('noun', {en: ['board']}), 'en', ['table']).text,
  ).toBe('board');
});

test('prefers English for the right sense to the language for another sense', () => {
  const word = createWord(
    'noun',
    {en: ['month']},
    {en: ['moon'], de: ['Mond']},
  );

  expect(chooseEquivalent(word, 'de')).toMatchObject({
    text: 'month',
    lang: 'en',
  });
});

test('takes the language from a sense with the same English equivalent', () => {
  const word = createWord('noun', {en: ['time']}, {en: ['time'], de: ['Zeit']});

  expect(chooseEquivalent(word, 'de').text).toBe('Zeit');
});

test('removes an annotation in parentheses', () => {
  expect(
    chooseEquivalent(createWord('noun', {fr: ['pain (de seigle)']}), 'fr').text,
  ).toBe('pain');
});

test('removes final punctuation, which the sentence supplies', () => {
  expect(
    chooseEquivalent(createWord(null, {en: ['what now?']}), 'en').text,
  ).toBe('what now');
});

test('skips a German noun that is listed for a verb', () => {
  const word = createWord('verb', {en: ['sing'], de: ['Sänger']});

  expect(chooseEquivalent(word, 'de').text).toBe('sing');
});

test('skips a diminutive that is listed before its base', () => {
  expect(
    chooseEquivalent(createWord('noun', {ru: ['домик', 'дом']}), 'ru').text,
  ).toBe('дом');
});

test('skips an abbreviation', () => {
  expect(
    chooseEquivalent(createWord('noun', {ru: ['ч.', 'час']}), 'ru').text,
  ).toBe('час');
});

test('returns null with neither the language nor English', () => {
  expect(chooseEquivalent(createWord('noun', {ru: ['час']}), 'fr')).toBeNull();
});
