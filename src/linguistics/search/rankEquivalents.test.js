import {rankEquivalents} from './rankEquivalents.js';

const LEVEL_WORDS = {
  minema: {cefr: 'A1', pos: 'verb'},
  käima: {cefr: 'A1', pos: 'verb'},
  kõndima: {cefr: 'A2', pos: 'verb'},
  lahkuma: {cefr: 'B1', pos: 'verb'},
  katse: {cefr: 'B1', pos: 'noun'},
};

// The query is "go". A lemma doubles as its wordId.
function createMeaning(lemma, englishWords, otherLanguages = ['ru', 'uk']) {
  return {
    words: [
      {wordId: lemma, value: lemma, lang: 'et', isMatch: false},
      ...englishWords.map(value => ({
        value,
        lang: 'en',
        isMatch: value === 'go',
      })),
      ...otherLanguages.map(lang => ({value: 'идти', lang, isMatch: false})),
    ],
  };
}

const rankMeanings = (meanings, options) =>
  rankEquivalents(meanings, {
    lang: 'en',
    getLevelWord: word => LEVEL_WORDS[word.lemma],
    ...options,
  });

const rankLemmas = (meanings, options) =>
  rankMeanings(meanings, options).map(word => word.lemma);

test('ranks a word with a level before a word without one', () => {
  const meanings = [
    createMeaning('kobima', ['go']),
    createMeaning('lahkuma', ['leave', 'go'], []),
  ];

  expect(rankLemmas(meanings)).toEqual(['lahkuma', 'kobima']);
});

test('ranks a first translation before a later one of an easier word', () => {
  const meanings = [
    createMeaning('käima', ['walk', 'go']),
    createMeaning('lahkuma', ['go']),
  ];

  expect(rankLemmas(meanings)).toEqual(['lahkuma', 'käima']);
});

test('ranks a main sense before a marginal sense of an easier word', () => {
  const meanings = [
    createMeaning('käima', ['go'], []),
    createMeaning('lahkuma', ['go']),
  ];

  expect(rankLemmas(meanings)).toEqual(['lahkuma', 'käima']);
});

test('ranks the sense with the most languages before several marginal ones', () => {
  const meanings = [
    createMeaning('käima', ['go']),
    createMeaning('käima', ['go']),
    createMeaning('minema', ['go'], ['ru', 'uk', 'fr']),
  ];

  expect(rankLemmas(meanings)).toEqual(['minema', 'käima']);
});

test('ranks equally good matches by level', () => {
  const meanings = [
    createMeaning('lahkuma', ['go']),
    createMeaning('minema', ['go']),
  ];

  expect(rankLemmas(meanings)).toEqual(['minema', 'lahkuma']);
});

test('ranks words of one level by their number of matching meanings', () => {
  const meanings = [
    createMeaning('käima', ['go']),
    createMeaning('minema', ['go']),
    createMeaning('minema', ['go', 'leave']),
  ];

  expect(rankLemmas(meanings)).toEqual(['minema', 'käima']);
});

test('ranks an A2 word with more matching meanings before an A1 word', () => {
  const meanings = [
    createMeaning('käima', ['go']),
    createMeaning('kõndima', ['go']),
    createMeaning('kõndima', ['go', 'walk']),
  ];

  expect(rankLemmas(meanings)).toEqual(['kõndima', 'käima']);
});

test('ranks the requested part of speech first', () => {
  const meanings = [
    createMeaning('minema', ['go']),
    createMeaning('katse', ['attempt', 'go']),
  ];

  expect(rankLemmas(meanings, {pos: 'noun'})).toEqual(['katse', 'minema']);
});

test('lists the matching translation first', () => {
  const [word] = rankMeanings([createMeaning('käima', ['walk', 'go'])]);

  expect(word.translations.en).toEqual(['go', 'walk']);
});

test('ignores a match in another language', () => {
  const meanings = [createMeaning('minema', ['go'])];

  expect(rankLemmas(meanings, {lang: 'ru'})).toEqual([]);
});
