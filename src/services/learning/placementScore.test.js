import {CEFR_LEVELS} from '../../linguistics/levels.js';
import {calculatePlacementPercent, recommendLevel} from './placementScore.js';

const ITEMS = [
  {level: 'A1', answer: 'house'},
  {level: 'A2', answer: 'habit'},
  {level: 'A1', answer: 'dog'},
];

const createProgress = percents =>
  CEFR_LEVELS.map((level, index) => ({level, percent: percents[index]}));

test('scores a level from its own items only', () => {
  expect(
    calculatePlacementPercent('A1', ITEMS, ['house', 'habit', 'cat']),
  ).toBe(50);
});

test('counts "I don\'t know" as wrong', () => {
  expect(calculatePlacementPercent('A2', ITEMS, ['house', null, 'dog'])).toBe(
    0,
  );
});

test('counts an unanswered item as wrong', () => {
  expect(calculatePlacementPercent('A1', ITEMS, ['house'])).toBe(50);
});

test('recommends the lowest level under 75%', () => {
  expect(recommendLevel(createProgress([100, 75, 50, 75, 0]))).toBe('B1');
});

test('recommends C1 when every level is passed', () => {
  expect(recommendLevel(createProgress([100, 100, 100, 75, 75]))).toBe('C1');
});
