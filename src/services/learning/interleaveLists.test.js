import {interleaveLists} from './interleaveLists.js';

test('alternates between lists of different lengths', () => {
  expect(interleaveLists([[1, 2, 3], [], ['a']])).toEqual([1, 'a', 2, 3]);
});
