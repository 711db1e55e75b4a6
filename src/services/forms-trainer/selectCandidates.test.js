import {listTrainableWords, selectCandidates} from './selectCandidates.js';

const random = () => 0.5;

const createWords = (cefr, count) =>
  Array.from({length: count}, (_, index) => ({
    wordId: `${cefr}-${index}`,
    cefr,
  }));

test.each([
  ['a verb', {lemma: 'minema', pos: 'verb', cefr: 'A1'}],
  ['a word of a higher level', {lemma: 'aade', pos: 'noun', cefr: 'C1'}],
  ['a phrase', {lemma: 'must leib', pos: 'noun', cefr: 'A1'}],
  ['an abbreviation', {lemma: 'WC', pos: 'noun', cefr: 'A1'}],
])('an A2 noun round cannot use %s', (_, word) => {
  const noun = {lemma: 'õun', pos: 'noun', cefr: 'A1'};
  const index = {words: [word, noun]};

  expect(listTrainableWords(index, {kind: 'noun', level: 'A2'})).toEqual([
    noun,
  ]);
});

test('takes a fifth of the candidates from lower levels', () => {
  const words = [...createWords('A1', 100), ...createWords('A2', 100)];

  const candidates = selectCandidates(words, {level: 'A2', misses: [], random});

  const lowerLevelWords = candidates.filter(word => word.cefr === 'A1');
  expect(lowerLevelWords.length / candidates.length).toBe(0.2);
});

test('repeats at most three misses', () => {
  const words = createWords('A1', 20);
  const misses = words.map(({wordId}) => ({wordId, formCode: 'SgG'}));

  const candidates = selectCandidates(words, {level: 'A1', misses, random});

  expect(candidates.filter(word => word.missedFormCode)).toHaveLength(3);
});
