import {listRecentDays} from './listRecentDays.js';

test('starts 29 days before today', () => {
  const activityDays = [
    {date: '2026-12-10', actions: 7},
    {date: '2026-12-11', actions: 3},
  ];

  const days = listRecentDays(activityDays, '2027-01-09');

  expect(days[0]).toEqual({date: '2026-12-11', actions: 3});
});

test('ends today, also without activity', () => {
  const days = listRecentDays([], '2027-01-09');

  expect(days.at(-1)).toEqual({date: '2027-01-09', actions: 0});
});

test.each([
  ['start', '2027-03-12', '2027-04-10'],
  ['end', '2027-10-12', '2027-11-10'],
])(
  'lists 30 distinct dates across the %s of daylight saving',
  (_, firstDate, today) => {
    const dates = listRecentDays([], today).map(({date}) => date);

    expect(new Set(dates).size).toBe(30);
    expect([dates[0], dates.at(-1)]).toEqual([firstDate, today]);
  },
);
