import {CASE_ENDINGS_BY_CODE} from '../morphCodes.js';

// "meie" has "meil" and "meiks", but "meiega" and "meieta".
const SHORT_STEM_CASE_CODES = ['Ill', 'In', 'El', 'All', 'Ad', 'Abl', 'Tr'];

/** Returns [{code, value}] for {code: 'value/variant'}. */
export function parseForms(valuesByCode) {
  return Object.entries(valuesByCode).flatMap(([code, values]) =>
    values.split('/').map(value => ({code, value})),
  );
}

// Both orders are in use: "kellelegi" and "kellegile". The suffix is -ki after
// a voiceless consonant.
function addEnding(genitive, ending, suffix) {
  if (!suffix) return genitive + ending;
  const stem = genitive.slice(0, -suffix.length);
  const finalSuffix = /[st]$/.test(ending) ? 'ki' : 'gi';
  return `${stem}${ending}${finalSuffix}/${genitive}${ending}`;
}

function declineNumber(pronoun, number) {
  if (!pronoun[number]) return {};
  const [N, G, P] = pronoun[number].split(' ');
  const [genitive] = G.split('/');
  const shortStem = number === 'Pl' && pronoun.shortPluralStem;
  const values = {N, G, P};
  for (const [caseCode, ending] of Object.entries(CASE_ENDINGS_BY_CODE)) {
    values[caseCode] = addEnding(genitive, ending, pronoun.suffix);
    if (shortStem && SHORT_STEM_CASE_CODES.includes(caseCode)) {
      values[caseCode] += `/${shortStem}${ending}`;
    }
  }
  return Object.fromEntries(
    Object.entries(values).map(([code, value]) => [number + code, value]),
  );
}

/** Returns every form of a row of PRONOUNS as [{code, value}]. */
export function declinePronoun(pronoun) {
  return [
    declineNumber(pronoun, 'Sg'),
    declineNumber(pronoun, 'Pl'),
    pronoun.irregularForms ?? {},
  ].flatMap(parseForms);
}
