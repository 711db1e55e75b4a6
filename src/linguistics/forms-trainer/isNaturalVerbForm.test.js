import {isNaturalVerbForm} from './isNaturalVerbForm.js';

test.each([
  ['we go', 'minema', 'IndPrPl1'],
  ['sit!', 'istuma', 'ImpPrSg2'],
  ['we meet', 'kohtuma', 'IndPrPl1'],
  ['it rains', 'sadama', 'IndPrSg3'],
  ['I may', 'võima', 'IndPrSg1'],
])('allows "%s"', (_, lemma, formCode) => {
  expect(isNaturalVerbForm(lemma, formCode)).toBe(true);
});

test.each([
  ['we rain', 'sadama', 'IndPrPl1'],
  ['I happened', 'juhtuma', 'IndIpfSg1'],
  ['let us decrease', 'vähenema', 'ImpPrPl1'],
  ['may!', 'võima', 'ImpPrSg2'],
])('rejects "%s"', (_, lemma, formCode) => {
  expect(isNaturalVerbForm(lemma, formCode)).toBe(false);
});
