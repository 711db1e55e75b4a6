import {findSingularCode, parseMorphCode} from './morphCodes.js';

describe('parseMorphCode', () => {
  test.each([
    [
      'SgAdt',
      {wordClass: 'nominal', number: 'singular', case: 'shortIllative'},
    ],
    ['PlAb', {number: 'plural', case: 'abessive'}],
    [
      'IndIpfPl1',
      {mood: 'indicative', tense: 'past', number: 'plural', person: 1},
    ],
    ['KndPrPs', {mood: 'conditional', person: null, voice: 'personal'}],
    ['IndPrIps', {voice: 'impersonal', isNegative: false}],
    ['IndPrPs_', {mood: 'indicative', isNegative: true}],
    ['IndPrPsN', {mood: 'indicative', isNegative: true}],
    ['SupIn', {nonFinite: 'supine', case: 'inessive', mood: null}],
    ['Inf', {wordClass: 'verb', nonFinite: 'infinitive'}],
    ['PtsPtIpsNeg', {nonFinite: 'participle', tense: 'past', isNegative: true}],
    ['ID', {wordClass: 'indeclinable'}],
  ])('parses %s', (code, expectedFeatures) => {
    expect(parseMorphCode(code)).toMatchObject(expectedFeatures);
  });

  test.each([null, undefined, '??', 'SgX'])(
    'has no word class for %p',
    code => {
      expect(parseMorphCode(code).wordClass).toBeNull();
    },
  );
});

describe('findSingularCode', () => {
  test('returns the code of a case ending', () => {
    expect(findSingularCode('le')).toBe('SgAll');
  });

  test('returns null for any other ending', () => {
    expect(findSingularCode('x')).toBeNull();
  });
});
