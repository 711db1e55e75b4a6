import {createEmptyCard, fsrs, Rating, State} from 'ts-fsrs';

// A review is the array [dueMinute, reviewedMinute, stability, difficulty,
// state], with times in minutes since the epoch. A level stores up to 5,200 of
// them in one value, so it keeps only the fields that affect the next interval.

const MS_PER_MINUTE = 60_000;

// With a single step, a missed word is due again in the next session and one
// "Knew it" moves it to intervals of days.
const scheduler = fsrs({learning_steps: ['1m'], relearning_steps: ['1m']});

const toEpochMinutes = date => Math.floor(date.getTime() / MS_PER_MINUTE);
const roundToFourDigits = value => Number(value.toPrecision(4));

function encodeReview(fsrsCard) {
  return [
    toEpochMinutes(fsrsCard.due),
    toEpochMinutes(fsrsCard.last_review),
    roundToFourDigits(fsrsCard.stability),
    roundToFourDigits(fsrsCard.difficulty),
    fsrsCard.state,
  ];
}

function decodeReview(review, now) {
  const [dueMinute, reviewedMinute, stability, difficulty, state] = review;
  return {
    ...createEmptyCard(dueMinute * MS_PER_MINUTE),
    // ts-fsrs rejects a last review in the future, which a clock change can cause.
    last_review: Math.min(reviewedMinute * MS_PER_MINUTE, now),
    stability,
    difficulty,
    state,
  };
}

/** Returns the review that follows an answer at now (ms). review is undefined for an unseen word. */
export function scheduleReview(review, isKnown, now) {
  const fsrsCard = review ? decodeReview(review, now) : createEmptyCard(now);
  // A word known at first sight was learned elsewhere and can wait longer.
  const knownRating = review ? Rating.Good : Rating.Easy;
  const rating = isKnown ? knownRating : Rating.Again;
  return encodeReview(scheduler.next(fsrsCard, now, rating).card);
}

/** Returns the time in ms at which review is due. */
export function getDueTime(review) {
  return review[0] * MS_PER_MINUTE;
}

/** Returns whether review was scheduled by a miss. */
export function isMissedReview(review) {
  return review.at(-1) !== State.Review;
}

/** Returns how many of reviews, a list of [wordId, review] pairs, are due at now (ms). */
export function countDueReviews(reviews, now) {
  return reviews.filter(pair => getDueTime(pair[1]) <= now).length;
}
