import fc from 'fast-check';
import {shuffleItems} from './shuffleItems.js';

test('keeps every item', () => {
  const randomValues = fc.double({
    min: 0,
    max: 1,
    maxExcluded: true,
    noNaN: true,
  });

  fc.assert(
    fc.property(fc.array(fc.nat()), randomValues, (items, randomValue) => {
      const shuffled = shuffleItems(items, () => randomValue);

      expect(shuffled.sort()).toEqual([...items].sort());
    }),
  );
});

test('takes the order from random', () => {
  expect(shuffleItems([1, 2, 3, 4], () => 0)).toEqual([2, 3, 4, 1]);
});

test('does not modify its input', () => {
  const items = [1, 2, 3];

  shuffleItems(items, () => 0);

  expect(items).toEqual([1, 2, 3]);
});
