import fc from 'fast-check';
import {splitEnding} from './splitEnding.js';

const formatSplit = ({stem, ending, rest}) => `${stem}[${ending}]${rest}`;

test.each([
  ['maja', 'SgG', 'maja[]'],
  ['maja', 'SgIn', 'maja[s]'],
  ['maja', 'PlIn', 'maja[des]'],
  ['maja', 'PlIn', 'maju[s]'],
  ['maja', 'PlP', 'maju[]'],
  ['elama', 'IndIpfSg1', 'ela[sin]'],
  ['jooksma', 'IndIpfSg1', 'jooks[in]'],
  ['küsima', 'IndIpfSg3', 'küsi[s]'],
  ['olema', 'IndPrSg3', 'on[]'],
  ['aru saama', 'IndPrPl3', 'saa[vad] aru'],
  ['aru saama', 'PtsPtPsNeg', 'saa[nud] aru'],
  ['aru saama', 'Inf', 'aru saa[da]'],
])('infers the ending of %s in %s as %s', (lemma, code, expected) => {
  const value = expected.replace(/[[\]]/g, '');

  expect(formatSplit(splitEnding({code, value}, lemma))).toBe(expected);
});

test('prefers the ending that the dictionary marks', () => {
  const form = {code: 'SgAdt', value: 'keelde', ending: 'de'};

  expect(formatSplit(splitEnding(form, 'keel'))).toBe('keel[de]');
});

test('never loses a character of the value', () => {
  const codes = fc.constantFrom('PlIn', 'IndIpfSg3', 'Inf', 'ID', '??');

  fc.assert(
    fc.property(codes, fc.string(), fc.string(), (code, value, lemma) => {
      const {stem, ending, rest} = splitEnding({code, value}, lemma);

      expect(stem + ending + rest).toBe(value);
    }),
  );
});
