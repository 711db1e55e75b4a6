import fc from 'fast-check';
import {
  findCloseSpellings,
  findDiacriticMatches,
  findPrefixMatches,
  restoreStemDiacritics,
  TYPO_RANKS,
} from './spellingMatches.js';

// Parses "tee:A1 teema:A2".
const createWords = text =>
  text.split(' ').map(item => {
    const [lemma, cefr = 'A1'] = item.split(':');
    return {lemma, cefr};
  });

const getLemmas = words => words.map(word => word.lemma);

describe('findPrefixMatches', () => {
  const findLemmas = (words, term) =>
    getLemmas(findPrefixMatches(createWords(words), term));

  test('orders by level, then by length', () => {
    expect(findLemmas('teenus:B1 teenima:A2 teema:A2', 'tee')).toEqual([
      'teema',
      'teenima',
      'teenus',
    ]);
  });

  test('omits the term itself', () => {
    expect(findLemmas('tee teema', 'tee')).toEqual(['teema']);
  });

  test('lists the typed spelling before one with diacritics', () => {
    expect(findLemmas('sõber:A1 sobima:A2', 'sob')).toEqual([
      'sobima',
      'sõber',
    ]);
  });

  test('reads RegExp syntax in the term as text', () => {
    expect(findLemmas('maja', 'm.(')).toEqual([]);
  });
});

describe('findDiacriticMatches', () => {
  const findLemmas = (words, term) =>
    getLemmas(findDiacriticMatches(createWords(words), term));

  test.each([
    ['oun', 'õun'],
    ['6un', 'õun'],
    ['öun', 'õun'],
    ['yks', 'üks'],
    ['shokolaad', 'šokolaad'],
    ['rezissoor', 'režissöör'],
  ])('reads "%s" as "%s"', (term, lemma) => {
    expect(findLemmas(lemma, term)).toEqual([lemma]);
  });

  test('omits the spelling that was typed', () => {
    expect(findLemmas('too töö', 'too')).toEqual(['töö']);
  });

  test('never removes a typed diacritic', () => {
    expect(findLemmas('too', 'töö')).toEqual([]);
  });
});

describe('restoreStemDiacritics', () => {
  test('copies the letters of the longest shared stem', () => {
    const words = createWords('sunnitud sünnipäev');

    expect(restoreStemDiacritics(words, 'sunnipaeval')).toBe('sünnipäeval');
  });

  test('returns the term when no word shares its stem', () => {
    expect(restoreStemDiacritics(createWords('maja'), 'koolis')).toBe('koolis');
  });
});

describe('findCloseSpellings', () => {
  const findLemmas = (words, term, maxTypoRank = TYPO_RANKS.twoEdits) =>
    getLemmas(findCloseSpellings(createWords(words), term, maxTypoRank));

  test('omits mistakes that are less likely than maxTypoRank', () => {
    expect(findLemmas('kits kast', 'kats', TYPO_RANKS.missingLetter)).toEqual([
      'kast',
    ]);
  });

  test('ranks a mistake in length before a missing letter', () => {
    expect(findLemmas('kala:A1 kaal:B1', 'kal')).toEqual(['kaal', 'kala']);
  });

  test('ranks swapped letters before a wrong letter', () => {
    expect(findLemmas('kits:A1 kast:B1', 'kats')).toEqual(['kast', 'kits']);
  });

  test('ranks equal mistakes by level', () => {
    expect(findLemmas('kasu:A2 kass:A1', 'kasx')).toEqual(['kass', 'kasu']);
  });

  test('does not count missing diacritics as mistakes', () => {
    expect(findLemmas('töötaja', 'tootja')).toEqual(['töötaja']);
  });

  test('accepts two mistakes in a long word', () => {
    expect(findLemmas('raamatukogu', 'ramatukoku')).toEqual(['raamatukogu']);
  });

  test('rejects two mistakes in a short word', () => {
    expect(findLemmas('maja', 'mixa')).toEqual([]);
  });

  test('finds a word with one letter left out at any index', () => {
    const lemma = 'elamisluba';

    fc.assert(
      fc.property(fc.nat(lemma.length - 1), index => {
        const term = lemma.slice(0, index) + lemma.slice(index + 1);
        expect(findLemmas(lemma, term)).toEqual([lemma]);
      }),
    );
  });
});
