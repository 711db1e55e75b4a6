import {getEstonianFormName, getFormCue} from './estonianGrammarTerms.js';

test.each([
  ['SgG', 'ainsuse omastav'],
  ['PlKom', 'mitmuse kaasaütlev'],
  ['IndIpfSg3', 'lihtminevik'],
  ['IndPrIps', 'olevik, umbisikuline'],
  ['SupAb', 'mata-vorm'],
  ['PtsPtIps', 'tud-kesksõna'],
  ['PtsPtPsNeg', 'lihtminevik'],
  ['ID', null],
  ['??', null],
])('getEstonianFormName(%s) is %s', (formCode, expected) => {
  expect(getEstonianFormName(formCode)).toBe(expected);
});

test.each([
  ['PlP', 'keda? mida?'],
  ['IndPrPl1', 'me'],
  ['IndPrPs_', 'ei'],
  ['KndPrPs', 'ta'],
  ['SupIn', null],
  [null, null],
])('getFormCue(%s) is %s', (formCode, expected) => {
  expect(getFormCue(formCode)).toBe(expected);
});
