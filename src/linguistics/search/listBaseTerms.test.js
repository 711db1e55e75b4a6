import {listBaseTerms} from './listBaseTerms.js';

test.each([
  ['to go', 'en', {term: 'go', pos: 'verb'}],
  ['the work', 'en', {term: 'work', pos: 'noun'}],
  ['went', 'en', {term: 'go', pos: 'verb'}],
  ['lived', 'en', {term: 'live', pos: 'verb'}],
  ['children', 'en', {term: 'child', pos: 'noun'}],
  ["de l'eau", 'fr', {term: 'eau', pos: 'noun'}],
  ['das haus', 'de', {term: 'haus', pos: 'noun'}],
  ['häuser', 'de', {term: 'haus', pos: 'noun'}],
  ['kaese', 'de', {term: 'käse'}],
  ['большая', 'ru', {term: 'большой', pos: 'adjective'}],
  ['люблю', 'ru', {term: 'любить', pos: 'verb'}],
  ['працюю', 'uk', {term: 'працювати', pos: 'verb'}],
])('lists the dictionary form of "%s"', (term, lang, expected) => {
  expect(listBaseTerms(term, lang)).toContainEqual(expected);
});

test.each([
  ['a word that only starts like a marker', 'today', 'en'],
  ['a short word that ends in s', 'its', 'en'],
  ['an ending that leaves no vowel', 'thing', 'en'],
  ['the marker of another language', 'to go', 'ru'],
  ['an English plural in another language', 'children', 'fr'],
])('lists nothing for %s', (_, term, lang) => {
  expect(listBaseTerms(term, lang)).toEqual([]);
});
