import {isNaturalNounForm} from './isNaturalNounForm.js';

test.each([
  ['in May', 'mai', 'SgIn'],
  ['on Monday', 'esmaspäev', 'SgAd'],
  ['until the evening', 'õhtu', 'SgTer'],
  ['as a teacher', 'õpetaja', 'SgEs'],
  ['to the dentists', 'hambaarst', 'PlAll'],
  ['on the desk', 'kirjutuslaud', 'SgAd'],
  ['into the house', 'maja', 'SgIll'],
  ['with milk', 'piim', 'SgKom'],
])('allows "%s"', (_, lemma, formCode) => {
  expect(isNaturalNounForm(lemma, formCode)).toBe(true);
});

test.each([
  ['Mays', 'mai', 'PlN'],
  ['as May', 'mai', 'SgEs'],
  ['with Monday', 'esmaspäev', 'SgKom'],
  ['inside the teacher', 'õpetaja', 'SgIn'],
  ['as a house', 'maja', 'SgEs'],
  ['as a topic', 'teema', 'SgEs'],
  ['milks', 'piim', 'PlN'],
  ['honesties', 'ausus', 'PlP'],
])('rejects "%s"', (_, lemma, formCode) => {
  expect(isNaturalNounForm(lemma, formCode)).toBe(false);
});
