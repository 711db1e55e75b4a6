import {CEFR_LEVELS} from '../../linguistics/levels.js';

// Three of a level's four items.
const PASSING_PERCENT = 75;

/**
 * Returns the percentage of level's items that were answered correctly.
 * answers[index] is the option chosen for items[index]: null for "I don't
 * know", and missing once the time ran out.
 */
export function calculatePlacementPercent(level, items, answers) {
  const outcomes = items.flatMap((item, index) =>
    item.level === level ? [answers[index] === item.answer] : [],
  );
  return (100 * outcomes.filter(Boolean).length) / outcomes.length;
}

/** Returns the lowest level that is not passed, or C1. levelProgress is ordered from A1. */
export function recommendLevel(levelProgress) {
  const unpassed = levelProgress.find(({percent}) => percent < PASSING_PERCENT);
  return unpassed?.level ?? CEFR_LEVELS.at(-1);
}
