import {isTimeSpan} from './nounClasses.js';
import {isGenitive, isNominal, isNominative, isPartitive} from './readings.js';
import {canBe, mustBe} from './wordContext.js';

const isDuration = reading =>
  isTimeSpan(reading) && (isNominative(reading) || isPartitive(reading));

const isPreposition = reading => reading.position === 'preposition';
const isPostposition = reading => reading.position === 'postposition';

/** Returns word and the words that it can be a genitive attribute of. */
function listGenitiveChain(word) {
  if (!word) return [];
  return canBe(word, isGenitive)
    ? [word, ...listGenitiveChain(word.next)]
    : [word];
}

// A number in digits shows no case.
const isGovernedBy = adposition => reading =>
  /^\d/.test(reading.lemma) ||
  (isNominal(reading) && reading.case === adposition.governedCase);

/** "üle tee" (across the road): a preposition precedes the case it governs. */
export function selectPreposition(reading, {next}) {
  return (
    isPreposition(reading) &&
    listGenitiveChain(next).some(word => canBe(word, isGovernedBy(reading)))
  );
}

/** "laua alla" (under the table): a postposition follows the case it governs. */
export function selectPostposition(reading, {previous}) {
  if (!isPostposition(reading)) return false;
  // "tagasi" (back) means "ago" only after a duration: "kaks päeva tagasi".
  const isComplement =
    reading.lemma === 'tagasi' ? isDuration : isGovernedBy(reading);
  return canBe(previous, isComplement);
}

/** "maja ees" (in front of the house): the adposition decides the case. */
export function selectGovernedCase(reading, {previous, next}) {
  const isGoverning = adposition => adposition.governedCase === reading.case;
  return (
    (mustBe(next, isPostposition) && mustBe(next, isGoverning)) ||
    (mustBe(previous, isPreposition) && mustBe(previous, isGoverning))
  );
}
