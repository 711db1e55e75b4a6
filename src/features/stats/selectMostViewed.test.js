import {selectMostViewed} from './selectMostViewed.js';

test('keeps the ten highest counts in descending order', () => {
  const views = [3, 12, 1, 7, 9, 2, 11, 5, 4, 10, 8, 6].map(count => ({
    count,
    lastAt: '2027-01-09T10:00:00.000Z',
  }));

  const counts = selectMostViewed(views).map(view => view.count);

  expect(counts).toEqual([12, 11, 10, 9, 8, 7, 6, 5, 4, 3]);
});

test('puts the latest view first among equal counts', () => {
  const olderView = {count: 2, lastAt: '2027-01-08T10:00:00.000Z'};
  const newerView = {count: 2, lastAt: '2027-01-09T10:00:00.000Z'};

  expect(selectMostViewed([olderView, newerView])).toEqual([
    newerView,
    olderView,
  ]);
});
