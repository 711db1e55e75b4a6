import {canBe, isGenitive, isLikely, isNominal, mustBe} from './readings.js';

const isPreposition = reading => reading.position === 'preposition';
const isPostposition = reading => reading.position === 'postposition';

/** Returns word and the words that it can be a genitive attribute of. */
function listPhraseWords(word) {
  if (!word) return [];
  return canBe(word, isGenitive)
    ? [word, ...listPhraseWords(word.next)]
    : [word];
}

/** "üle tee" (across the road): a preposition precedes the case it governs. */
export function selectPreposition(reading, {next}) {
  return (
    isPreposition(reading) &&
    listPhraseWords(next).some(word =>
      canBe(
        word,
        other => isNominal(other) && other.case === reading.governedCase,
      ),
    )
  );
}

/** "laua alla" (under the table): a postposition follows a genitive. */
export function selectPostposition(reading, {previous}) {
  return isPostposition(reading) && canBe(previous, isGenitive);
}

/** "maja ees" (in front of the house): the adposition decides the case. */
export function selectGovernedCase(reading, {previous, next}) {
  if (mustBe(next, isPostposition)) return isGenitive(reading);
  return isLikely(
    previous,
    other => isPreposition(other) && other.governedCase === reading.case,
  );
}
