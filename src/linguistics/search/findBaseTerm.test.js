import {findBaseTerm} from './findBaseTerm.js';

test.each([
  ['to go', 'en', {term: 'go', pos: 'verb'}],
  ['the work', 'en', {term: 'work', pos: 'noun'}],
  ['went', 'en', {term: 'go', pos: 'verb'}],
  ['children', 'en', {term: 'child', pos: 'noun'}],
  ["l'eau", 'fr', {term: 'eau', pos: 'noun'}],
  ['das haus', 'de', {term: 'haus', pos: 'noun'}],
])('finds the dictionary form of "%s"', (term, lang, expected) => {
  expect(findBaseTerm(term, lang)).toEqual(expected);
});

test.each([
  ['a word that only starts like a marker', 'today', 'en'],
  ['a short word that ends in s', 'its', 'en'],
  ['the marker of another language', 'to go', 'ru'],
  ['an English plural in another language', 'houses', 'fr'],
])('returns null for %s', (_, term, lang) => {
  expect(findBaseTerm(term, lang)).toBeNull();
});
