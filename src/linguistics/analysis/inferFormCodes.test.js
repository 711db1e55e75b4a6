import {loadSentenceServices} from '../../../test/support/analyzeSample.js';
import {inferFormCodes} from './inferFormCodes.js';
import {listFormCodes} from './listFormCodes.js';

test.each([
  ['loeb', 'lugema', 'verb', ['IndPrSg3']],
  ['elasid', 'elama', 'verb', ['IndIpfPl3', 'IndIpfSg2']],
  ['majas', 'maja', 'noun', ['SgIn']],
  ['inimesele', 'inimene', 'noun', ['SgAll']],
  ['koolid', 'kool', 'noun', ['PlN']],
  ['kool', 'kool', 'noun', ['SgN']],
  ['kiiresti', 'kiiresti', 'adverb', ['ID']],
])('infers the form %s of %s', (form, lemma, pos, expectedCodes) => {
  expect(inferFormCodes(form, {lemma, pos})).toEqual(expectedCodes);
});

test.each([
  ['maja', 'maja', 'noun'],
  ['poes', 'pood', 'noun'],
  ['väikest', 'väike', 'adjective'],
  ['läks', 'minema', 'verb'],
  ['majas', 'maja', null],
])('leaves the form %s of %s (%s) to the paradigm', (form, lemma, pos) => {
  expect(inferFormCodes(form, {lemma, pos})).toBeNull();
});

test('agrees with the paradigm of every sample noun, adjective and verb', async () => {
  const {dictionary, levelIndex} = await loadSentenceServices();
  const words = levelIndex
    .getSnapshot()
    .words.filter(({pos}) => ['noun', 'adjective', 'verb'].includes(pos))
    // The forms of "olema" are built in.
    .filter(({lemma}) => !lemma.includes(' ') && lemma !== 'olema');

  const mismatches = [];
  for (const word of words) {
    const paradigm = await dictionary.getParadigm(word.wordId);
    for (const {value} of paradigm.forms) {
      const codes = inferFormCodes(value, word) ?? [];
      const expectedCodes = listFormCodes(value, {...word, ...paradigm});
      if (codes.some(code => !expectedCodes.includes(code)))
        mismatches.push(value);
    }
  }

  expect(mismatches).toEqual([]);
});
