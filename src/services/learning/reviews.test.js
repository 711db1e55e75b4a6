import fc from 'fast-check';
import {getDueTime, isMissedReview, scheduleReview} from './reviews.js';

const NOW = Date.UTC(2027, 2, 1, 12);
const MINUTE_MS = 60_000;
const DAY_MS = 24 * 60 * MINUTE_MS;

function answerWhenDue(review, isKnown) {
  const answerTime = getDueTime(review);
  const nextReview = scheduleReview(review, isKnown, answerTime);
  return {nextReview, intervalMs: getDueTime(nextReview) - answerTime};
}

test('brings a missed word back after a minute', () => {
  const review = scheduleReview(undefined, false, NOW);

  expect(getDueTime(review)).toBe(NOW + MINUTE_MS);
});

test('brings a word known at first sight back after more than a week', () => {
  const review = scheduleReview(undefined, true, NOW);

  expect(getDueTime(review)).toBeGreaterThan(NOW + 7 * DAY_MS);
});

test('brings a word that was just learned back the next day', () => {
  const missedReview = scheduleReview(undefined, false, NOW);

  expect(answerWhenDue(missedReview, true).intervalMs).toBe(DAY_MS);
});

test('lengthens the interval each time a word is known', () => {
  const first = answerWhenDue(scheduleReview(undefined, true, NOW), true);
  const second = answerWhenDue(first.nextReview, true);

  expect(second.intervalMs).toBeGreaterThan(first.intervalMs);
});

test('brings a forgotten word back after a minute', () => {
  const knownReview = scheduleReview(undefined, true, NOW);

  expect(answerWhenDue(knownReview, false).intervalMs).toBe(MINUTE_MS);
});

test('schedules an answer given after the clock was set back', () => {
  const review = scheduleReview(undefined, true, NOW);
  const earlierTime = NOW - 30 * DAY_MS;

  expect(getDueTime(scheduleReview(review, true, earlierTime))).toBeGreaterThan(
    earlierTime,
  );
});

test('reports a miss exactly when the last answer was one', () => {
  const answer = fc.record({
    isKnown: fc.boolean(),
    delayMs: fc.nat({max: 20 * DAY_MS}),
  });

  fc.assert(
    fc.property(fc.array(answer, {minLength: 1}), answers => {
      let review;
      let time = NOW;
      for (const {isKnown, delayMs} of answers) {
        time += delayMs;
        review = scheduleReview(review, isKnown, time);
      }

      expect(isMissedReview(review)).toBe(!answers.at(-1).isKnown);
    }),
  );
});

test('serialises a review to under 40 characters', () => {
  const {nextReview} = answerWhenDue(
    scheduleReview(undefined, true, NOW),
    true,
  );

  expect(JSON.stringify(nextReview).length).toBeLessThan(40);
});
