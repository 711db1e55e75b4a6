import {
  canBe,
  isCoordinator,
  isGenitive,
  isLikely,
  isModifier,
  isNominal,
  isNominative,
  isNoun,
  isPartitive,
  mustBe,
} from './readings.js';

// Before a noun in one of these cases, a modifier is in the genitive.
const NON_AGREEING_CASES = ['terminative', 'essive', 'abessive', 'comitative'];

const QUANTIFIERS = new Set(
  'palju vähe rohkem vähem natuke veidi pisut piisavalt mitu paar pool'.split(
    ' ',
  ),
);

const isQuantifier = reading =>
  (QUANTIFIERS.has(reading.lemma) ||
    (reading.pos === 'numeral' && !['üks', '1'].includes(reading.lemma))) &&
  (!isNominal(reading) || isNominative(reading));

function isAgreeing(modifier, head) {
  if (!isModifier(modifier) || !isNominal(head)) return false;
  if (modifier.number !== head.number) return false;
  if (NON_AGREEING_CASES.includes(head.case)) return isGenitive(modifier);
  const isIllative = reading => /illative/i.test(reading.case);
  return modifier.case === head.case || [modifier, head].every(isIllative);
}

/** "viis last" (five children): a numeral precedes a singular partitive. */
export function selectNumeralBeforePartitive(reading, {next}) {
  const isBeforePartitive = canBe(next, ({formCode}) => formCode === 'SgP');
  return isBeforePartitive && isQuantifier(reading);
}

/** "600 eurot kuus" is "a month": "kuus" (six) would have nothing to count. */
export function rejectNumeralAfterAmount(reading, {previous}) {
  return reading.pos !== 'numeral' || !isLikely(previous, isPartitive);
}

/** "kaks maja" (two houses), "palju raha" (much money). */
export function selectPartitiveAfterQuantifier(reading, {previous}) {
  return isPartitive(reading) && isLikely(previous, isQuantifier);
}

/** "suurt maja" (a big house): "maja" is partitive, as "suurt" is. */
export function selectAgreementWithModifier(reading, {previous}) {
  return (
    reading.pos !== 'pronoun' &&
    isLikely(previous, isModifier) &&
    canBe(previous, modifier => isAgreeing(modifier, reading))
  );
}

/** "vana mehe" (of an old man): "vana" is genitive, as "mehe" is. */
export function selectAgreementWithHead(reading, {next}) {
  return (
    isLikely(next, isNominal) && canBe(next, head => isAgreeing(reading, head))
  );
}

/** "maja uks" (the door of the house): a noun before a noun is genitive. */
export function selectGenitiveAttribute(reading, {next}) {
  return (
    isGenitive(reading) &&
    (isNoun(reading) || reading.lemma === 'oma') &&
    isLikely(next, isNoun)
  );
}

/** "leiba ja kala" (bread and fish): joined words are in the same case. */
export function selectCaseOfConjunct(reading, {previous, next}) {
  const hasSameCase = other => isNominal(other) && other.case === reading.case;
  return (
    (isLikely(previous, isCoordinator) &&
      mustBe(previous.previous, hasSameCase)) ||
    (isLikely(next, isCoordinator) && mustBe(next.next, hasSameCase))
  );
}
