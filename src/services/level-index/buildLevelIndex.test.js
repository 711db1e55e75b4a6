import {buildLevelIndex} from './buildLevelIndex.js';

const index = buildLevelIndex({
  A1: [
    {wordId: 1, lemma: 'haige', pos: 'adjective'},
    {wordId: 2, lemma: 'palk', pos: 'noun'},
  ],
  B1: [
    {wordId: 1, lemma: 'haige', pos: 'noun'},
    {wordId: 3, lemma: 'palk', pos: 'noun'},
  ],
});

const getIds = words => words.map(word => word.wordId);

test('assigns a repeated word to its lowest level only', () => {
  expect(index.getWord(1).cefr).toBe('A1');
  expect(getIds(index.getLevelWords('B1'))).toEqual([3]);
});

test('keeps every part of speech of a repeated word', () => {
  expect(index.getWord(1).posList).toEqual(['adjective', 'noun']);
});

test('finds homonyms by lemma, lowest level first', () => {
  expect(getIds(index.findByLemma('palk'))).toEqual([2, 3]);
});

test('finds nothing for an unlisted word', () => {
  expect([index.getWord(9), index.findByLemma('sild')]).toEqual([null, []]);
});
