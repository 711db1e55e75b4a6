import {parseFormList} from '../../../test/support/parseFormList.js';
import {CEFR_LEVELS} from '../levels.js';
import {getAskableFormCodes} from './getAskableFormCodes.js';

const A1_NOUNS = {kind: 'noun', level: 'A1'};

const PUKSID = {
  lemma: 'püksid',
  forms: parseFormList(
    'SgN=püks, SgG=püksi, SgP=püksi, PlN=püksid, PlG=pükste, PlP=pükse',
  ),
};

test('asks an A1 noun for its genitive, partitive and plural', () => {
  const forms = parseFormList(
    'SgN=tuba, SgG=toa, SgP=tuba, SgIn=toas, PlN=toad',
  );

  const formCodes = getAskableFormCodes({lemma: 'tuba', forms}, A1_NOUNS);

  expect(formCodes).toEqual(['SgG', 'SgP', 'PlN']);
});

test.each([
  ['A1', 'IndPrSg1'],
  ['A2', 'IndIpfSg1'],
  ['C1', 'KvtPrPs'],
])('asks a verb at %s for %s', (level, expectedCode) => {
  const forms = parseFormList(
    'IndPrSg1=loen, IndIpfSg1=lugesin, KvtPrPs=lugevat',
  );

  expect(
    getAskableFormCodes({lemma: 'lugema', forms}, {kind: 'verb', level}),
  ).toEqual([expectedCode]);
});

test.each(CEFR_LEVELS)('asks püksid only for plural forms at %s', level => {
  const formCodes = getAskableFormCodes(PUKSID, {kind: 'noun', level});

  expect(formCodes.sort()).toEqual(['PlG', 'PlP']);
});

test('skips a form that the dictionary marks as questionable', () => {
  const forms = [
    {code: 'SgG', value: 'toa'},
    {code: 'PlN', value: 'toad', isQuestionable: true},
  ];

  const formCodes = getAskableFormCodes({lemma: 'tuba', forms}, A1_NOUNS);

  expect(formCodes).toEqual(['SgG']);
});

test('skips a form that does not suit the meaning of the word', () => {
  const forms = parseFormList('SgG=märtsi, PlN=märtsid');

  const formCodes = getAskableFormCodes({lemma: 'märts', forms}, A1_NOUNS);

  expect(formCodes).toEqual(['SgG']);
});
