import fc from 'fast-check';
import {parseFormList} from '../../../test/support/parseFormList.js';
import {markWordForms} from './markWordForms.js';

const NOUN = {lemma: 'pood', forms: parseFormList('SgG=poe, SgIn=poes')};
const PHRASAL_VERB = {
  lemma: 'aru saama',
  forms: parseFormList('IndIpfSg1=sain aru'),
};

const getMatches = (text, word) =>
  markWordForms(text, word)
    .filter(segment => segment.isMatch)
    .map(segment => segment.text);

test('marks an inflected form in any letter case', () => {
  expect(getMatches('Poes on palju rahvast.', NOUN)).toEqual(['Poes']);
});

test('marks a form that carries a clitic', () => {
  expect(getMatches('Seda pole poeski.', NOUN)).toEqual(['poeski']);
});

test('does not mark a longer word that starts with a form', () => {
  expect(getMatches('Poeet magab.', NOUN)).toEqual([]);
});

test('marks the separated words of an expression', () => {
  expect(getMatches('Ma sain sellest aru.', PHRASAL_VERB)).toEqual([
    'sain',
    'aru',
  ]);
});

test('marks nothing when only part of an expression is found', () => {
  expect(getMatches('Ma sain kirja.', PHRASAL_VERB)).toEqual([]);
});

test('ignores forms with an unknown code', () => {
  const word = {
    lemma: 'olema',
    forms: parseFormList('IndPrPs_=ole, ??=ei ole'),
  };

  expect(getMatches('Ma ei ole kodus.', word)).toEqual(['ole']);
});

test('keeps every character of the text', () => {
  const words = fc.array(
    fc.oneof(fc.constant('poes'), fc.string({unit: 'grapheme'})),
  );

  fc.assert(
    fc.property(words, textParts => {
      const text = textParts.join(' ');
      const segments = markWordForms(text, NOUN);

      expect(segments.map(segment => segment.text).join('')).toBe(text);
    }),
  );
});
