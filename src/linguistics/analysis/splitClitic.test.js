import {splitClitic} from './splitClitic.js';

test('splits -gi after a voiced sound', () => {
  expect(splitClitic('teagi')).toEqual({host: 'tea', clitic: 'gi'});
});

test('splits -ki after a voiceless consonant', () => {
  expect(splitClitic('tulebki')).toEqual({host: 'tuleb', clitic: 'ki'});
});

test('does not split -ki after a vowel', () => {
  expect(splitClitic('kooki')).toBeNull();
});
