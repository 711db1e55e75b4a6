import {createSampleAnalysis} from '../../../test/support/analyzeSample.js';

const {analyze, getMarkedToken} = createSampleAnalysis();

async function getClauseIndexes(text) {
  const {tokens} = await analyze(text);
  return tokens.map(({clauseIndex}) => clauseIndex);
}

test('keeps the excluded analyses as alternatives', async () => {
  const {analyses} = await getMarkedToken('Ta läks [poodi].');

  expect(analyses).toMatchObject([
    {lemma: 'pood', formCode: 'SgAdt'},
    {lemma: 'pood', formCode: 'SgP'},
    {lemma: 'pooma'},
  ]);
});

test('starts a clause at a conjunction between two verbs', async () => {
  expect(await getClauseIndexes('Ta sööb ja joob')).toEqual([0, 0, 1, 1]);
});

test('does not start a clause at a conjunction between two nouns', async () => {
  expect(await getClauseIndexes('Ostan leiba ja piima')).toEqual([0, 0, 0, 0]);
});

test('starts a clause after a comma', async () => {
  expect(await getClauseIndexes('Tean, et tuled')).toEqual([0, 0, 1, 1]);
});
