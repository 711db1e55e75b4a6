import {sortByKeys} from './sortByKeys.js';

test('uses a later key only to break a tie', () => {
  const getKeys = number => [number % 2 === 0, -number];

  expect(sortByKeys([1, 2, 3, 4], getKeys)).toEqual([3, 1, 4, 2]);
});

test('keeps the order of items with equal keys', () => {
  expect(sortByKeys(['b', 'a'], text => [text.length])).toEqual(['b', 'a']);
});
