import {sortByKey} from '../../linguistics/sortByKey.js';
import {getDueTime, isMissedReview} from './reviews.js';

const FIBONACCI_HASH_MULTIPLIER = 0x9e3779b1;

// Ekilex assigned its ids alphabetically. Hashing them mixes the alphabet, and
// unlike a shuffle gives the same order every time, which prefetching needs.
const hashWordId = ({wordId}) => Math.imul(wordId, FIBONACCI_HASH_MULTIPLIER);

function getGroupName(review, now) {
  if (!review) {
    return 'unseen';
  }
  if (getDueTime(review) > now) {
    return 'upcoming';
  }
  return isMissedReview(review) ? 'missed' : 'due';
}

/**
 * Returns words in study order: due misses, other due words, unseen words,
 * then words that are not due yet. reviewsByWordId is a Map.
 */
export function orderStudyWords(words, reviewsByWordId, now) {
  const groups = {missed: [], due: [], unseen: [], upcoming: []};
  for (const word of words) {
    groups[getGroupName(reviewsByWordId.get(word.wordId), now)].push(word);
  }
  const getWordDueTime = ({wordId}) => getDueTime(reviewsByWordId.get(wordId));
  return [
    ...sortByKey(groups.missed, getWordDueTime),
    ...sortByKey(groups.due, getWordDueTime),
    ...sortByKey(groups.unseen, hashWordId),
    ...sortByKey(groups.upcoming, getWordDueTime),
  ];
}
