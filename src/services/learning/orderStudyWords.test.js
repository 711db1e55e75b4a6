import {orderStudyWords} from './orderStudyWords.js';
import {scheduleReview} from './reviews.js';

const NOW = Date.UTC(2027, 2, 1, 12);
const DAY_MS = 24 * 60 * 60_000;

const createReview = ({isKnown, daysAgo}) =>
  scheduleReview(undefined, isKnown, NOW - daysAgo * DAY_MS);

function orderWordIds(wordIds, reviews = []) {
  const words = wordIds.map(wordId => ({wordId}));
  return orderStudyWords(words, new Map(reviews), NOW).map(
    ({wordId}) => wordId,
  );
}

const CONSECUTIVE_IDS = Array.from(
  {length: 700},
  (_, index) => 150_000 + index,
);

test('puts due words before unseen words, and words that are not due last', () => {
  const reviews = [
    [1, createReview({isKnown: true, daysAgo: 0})],
    [3, createReview({isKnown: true, daysAgo: 60})],
  ];

  expect(orderWordIds([1, 2, 3], reviews)).toEqual([3, 2, 1]);
});

test('puts a recent miss before a backlog of older due words', () => {
  const reviews = [
    [1, createReview({isKnown: true, daysAgo: 60})],
    [2, createReview({isKnown: false, daysAgo: 1})],
  ];

  expect(orderWordIds([1, 2], reviews)).toEqual([2, 1]);
});

test('puts the most overdue word first', () => {
  const reviews = [
    [1, createReview({isKnown: true, daysAgo: 30})],
    [2, createReview({isKnown: true, daysAgo: 60})],
  ];

  expect(orderWordIds([1, 2], reviews)).toEqual([2, 1]);
});

test('draws the first unseen words from across the alphabetical id range', () => {
  const firstIds = orderWordIds(CONSECUTIVE_IDS).slice(0, 10);
  const idRanges = new Set(firstIds.map(wordId => Math.floor(wordId / 100)));

  expect(idRanges.size).toBeGreaterThanOrEqual(6);
});

test('keeps the order of unseen words after others were answered', () => {
  const [firstId, ...nextIds] = orderWordIds(CONSECUTIVE_IDS);
  const reviews = [[firstId, createReview({isKnown: true, daysAgo: 0})]];

  expect(orderWordIds(CONSECUTIVE_IDS, reviews)).toEqual([...nextIds, firstId]);
});
