import {
  buildVowelPattern,
  listRespellings,
  removeDiacritics,
} from './diacritics.js';

test('removeDiacritics replaces the six Estonian letters in either case', () => {
  expect(removeDiacritics('ÕÄÖüšž')).toBe('oaousz');
});

describe('listRespellings', () => {
  test('varies the first vowel only', () => {
    expect(listRespellings('sobraga')).toEqual(['sõbraga', 'söbraga']);
  });

  test('varies both letters of a long vowel', () => {
    expect(listRespellings('uuri')).toEqual(['üüri']);
  });

  test('restores every substitute character', () => {
    expect(listRespellings('synnip2ev')).toEqual(['sünnipäev']);
  });

  test('returns nothing when the first vowel has no variant', () => {
    expect(listRespellings('teha')).toEqual([]);
  });

  test('returns nothing for a number', () => {
    expect(listRespellings('88')).toEqual([]);
  });
});

describe('buildVowelPattern', () => {
  test('replaces each ambiguous vowel with a wildcard', () => {
    expect(buildVowelPattern('kopsupoletik')).toBe('k?ps?p?letik');
  });

  test('returns null when few fixed letters remain', () => {
    expect(buildVowelPattern('oun')).toBeNull();
  });

  test('returns null when no vowel is ambiguous', () => {
    expect(buildVowelPattern('kiiresti')).toBeNull();
  });
});
