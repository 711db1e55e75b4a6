// A word of a grammar rule is {form, readings, previous, next, clause}, where
// readings are those that no rule has excluded, best first.

/** True if word exists and has a reading that satisfies predicate. */
export const canBe = (word, predicate) =>
  Boolean(word?.readings.some(predicate));

/** True if word exists and all its readings satisfy predicate. */
export const mustBe = (word, predicate) =>
  canBe(word, predicate) && word.readings.every(predicate);

/** True if word exists and its best reading satisfies predicate. */
export const isLikely = (word, predicate) =>
  Boolean(word?.readings[0] && predicate(word.readings[0]));

export const getWordsBefore = word =>
  word.clause.slice(0, word.clause.indexOf(word));

export const getWordsAfter = word =>
  word.clause.slice(word.clause.indexOf(word) + 1);

/** True if another word in the clause of word is likely to satisfy predicate. */
export const hasInClause = (word, predicate) =>
  word.clause.some(other => other !== word && isLikely(other, predicate));
