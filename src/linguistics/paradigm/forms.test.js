import {parseFormList} from '../../../test/support/parseFormList.js';
import {
  findExpressionVerb,
  getFormValues,
  getPrincipalParts,
  isPluralOnly,
} from './forms.js';

const getPrincipalValues = (lemma, formList) =>
  getPrincipalParts({lemma, forms: parseFormList(formList)}).map(
    part => part.value,
  );

describe('getFormValues', () => {
  test('returns each variant once', () => {
    const forms = parseFormList('PlN=majad, PlP=maju, PlP=majasid, PlP=maju');

    expect(getFormValues(forms, 'PlP')).toEqual(['maju', 'majasid']);
  });

  test('returns an empty list for a form that the word lacks', () => {
    expect(getFormValues(parseFormList('SgN=auto'), 'SgAdt')).toEqual([]);
  });
});

describe('isPluralOnly', () => {
  test('accepts a plural headword even when a singular is listed', () => {
    const forms = parseFormList('SgN=püks, PlN=püksid');

    expect(isPluralOnly({lemma: 'püksid', forms})).toBe(true);
  });

  test('rejects a headword whose singular and plural are spelled alike', () => {
    const forms = parseFormList('SgN=ise, PlN=ise');

    expect(isPluralOnly({lemma: 'ise', forms})).toBe(false);
  });
});

describe('getPrincipalParts', () => {
  test.each([
    [
      'a noun',
      'pood',
      'SgN=pood, SgG=poe, SgP=poodi, PlN=poed',
      ['pood', 'poe', 'poodi'],
    ],
    [
      'a verb',
      'minema',
      'IndPrSg1=lähen, Sup=minema, Inf=minna',
      ['minema', 'minna', 'lähen'],
    ],
    [
      'a plural-only noun',
      'prillid',
      'SgN=prill, PlN=prillid, PlG=prillide, PlP=prille',
      ['prillid', 'prillide', 'prille'],
    ],
    [
      'a headword that is the second variant',
      'mina',
      'SgN=ma, SgN=mina, SgG=minu, SgP=mind',
      ['mina', 'minu', 'mind'],
    ],
    ['an indeclinable word', 'ja', 'ID=ja', []],
    [
      'an idiom with only its headword',
      'jalgu selga võtma',
      'Sup=jalgu selga võtma',
      [],
    ],
  ])('handles %s', (_kind, lemma, formList, expected) => {
    expect(getPrincipalValues(lemma, formList)).toEqual(expected);
  });
});

describe('findExpressionVerb', () => {
  test.each([
    ['jalgu selga võtma', null, 'võtma'],
    ['noor ema', 'nominal', null],
    ['võtma', 'verb', null],
  ])('for "%s" with wordClass %s returns %s', (lemma, wordClass, expected) => {
    expect(findExpressionVerb({lemma, wordClass, pos: null})).toBe(expected);
  });
});
