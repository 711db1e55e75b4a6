import {getSampleDictionary} from './createSampleDictionary.js';

const sample = getSampleDictionary();

const getParadigms = (lemma, homonymNr) =>
  sample.getParadigms(sample.getEntry({lemma, homonymNr}));

function getForms(lemma, code, homonymNr) {
  return getParadigms(lemma, homonymNr)
    .flatMap(paradigm => paradigm.forms)
    .filter(form => form.code === code);
}

const getValues = (...args) => getForms(...args).map(form => form.value);

describe('nominals', () => {
  test.each([
    ['a singular case from the genitive', 'tuba', 'SgIn', ['toas']],
    ['the nominative plural from the genitive', 'sõber', 'PlN', ['sõbrad']],
    ['each variant', 'maja', 'PlP', ['maju', 'majasid']],
    ['the i-plural', 'raamat', 'PlIn', ['raamatutes', 'raamatuis']],
    [
      'a vowel plural on the genitive stem',
      'leib',
      'PlIn',
      ['leibades', 'leivus'],
    ],
    ['no short plural after a lost consonant', 'pood', 'PlIn', ['poodides']],
    ['no short plural in the comitative', 'maja', 'PlKom', ['majadega']],
    ['"-" for a missing short illative', 'raamat', 'SgAdt', ['-']],
    ['"-" for the singular of a plural-only word', 'püksid', 'SgIn', ['-']],
    ['an irregular form', 'see', 'PlN', ['need']],
    ['the forms of both paradigms', 'väike', 'SgG', ['väikese', 'väikse']],
  ])('derives %s', (description, lemma, code, expectedValues) => {
    expect(getValues(lemma, code)).toEqual(expectedValues);
  });
});

describe('verbs', () => {
  test.each([
    ['the present from the first person', 'lugema', 'IndPrPl3', ['loevad']],
    ['the past from the ma-infinitive', 'lugema', 'IndIpfSg1', ['lugesin']],
    ['a single s in the past', 'jooksma', 'IndIpfSg1', ['jooksin']],
    ['a doubled stop after a short vowel', 'võtma', 'IndIpfSg3', ['võttis']],
    ['a single stop after a diphthong', 'sõitma', 'IndIpfSg3', ['sõitis']],
    ['every person of an irregular past', 'sööma', 'IndIpfPl1', ['sõime']],
    [
      'the participle from the da-infinitive',
      'hakkama',
      'PtsPtPs',
      ['hakanud'],
    ],
    [
      'a participle for each infinitive',
      'ütlema',
      'PtsPtPs',
      ['öelnud', 'ütelnud'],
    ],
    ['the imperative in -ke after a stop', 'andma', 'ImpPrPl2', ['andke']],
    ['the imperative in -ge after l', 'laulma', 'ImpPrPl2', ['laulge']],
    ['the impersonal from its participle', 'võtma', 'IndIpfIps', ['võeti']],
    ['the negative of olema', 'olema', 'IndPrPsN', ['pole']],
  ])('derives %s', (description, lemma, code, expectedValues) => {
    expect(getValues(lemma, code)).toEqual(expectedValues);
  });

  test('conjugates homonyms separately', () => {
    expect(getValues('pidama', 'IndIpfSg3', 1)).toEqual(['pidas']);
    expect(getValues('pidama', 'IndIpfSg3', 2)).toEqual(['pidi']);
  });
});

describe('multiword verbs', () => {
  test('puts the complement after a finite form', () => {
    expect(getValues('aru saama', 'IndIpfSg1')).toEqual(['sain aru']);
  });

  test('puts the complement before an infinitive', () => {
    expect(getValues('aru saama', 'Inf')).toEqual(['aru saada']);
  });

  test('keeps a placeholder in every form but the headword', () => {
    const lemma = 'jalgu selga võtma';

    expect(getValues(lemma, 'IndIpfSg3')).toEqual(['võttis ...']);
    expect(getValues(lemma, 'Sup')).toEqual([lemma]);
  });
});

test('gives an indeclinable word one form', () => {
  expect(getParadigms('ja')).toEqual([
    {
      wordClass: 'muutumatu',
      forms: [{code: 'ID', value: 'ja', displayForm: 'ja'}],
    },
  ]);
});

test.each([
  ['maja', 'SgG', 'maja'],
  ['maja', 'PlKom', 'maja[dega'],
  ['jooksma', 'IndPrIps', 'joos[takse'],
])('marks the ending of %s %s as %s', (lemma, code, expectedDisplayForm) => {
  expect(getForms(lemma, code)[0].displayForm).toBe(expectedDisplayForm);
});
