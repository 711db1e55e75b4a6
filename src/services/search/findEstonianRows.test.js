import {buildLevelIndex} from '../level-index/buildLevelIndex.js';
import {buildHeadwordRows} from './findEstonianRows.js';

// The homonyms of "ei" have the ids 1 and 2.
const MEANINGS = [1, 2].map(number => ({
  meaningId: number,
  words: [
    {wordId: number, value: 'ei', homonymNr: number, lang: 'et', isMatch: true},
  ],
}));

function getLevels(listedWordId) {
  const index = buildLevelIndex({
    A1: [{wordId: listedWordId, lemma: 'ei', pos: 'adverb'}],
  });
  return buildHeadwordRows(MEANINGS, {index}).map(row => row.cefr);
}

test('gives the level only to the listed homonym', () => {
  expect(getLevels(2)).toEqual([null, 'A1']);
});

test('gives the level of a deleted id to the first homonym', () => {
  expect(getLevels(99)).toEqual(['A1', null]);
});
