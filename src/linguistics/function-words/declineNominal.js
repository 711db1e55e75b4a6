import {CASE_ENDINGS_BY_CODE} from '../morphCodes.js';
import {parsePairs} from '../tables.js';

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

function declineNumber(nominal, number) {
  if (!nominal[number]) return {};
  const [N, G, P] = nominal[number].split(' ');
  const [genitive] = G.split('/');
  const shortStem = number === 'Pl' && nominal.shortPluralStem;
  const values = {N, G, P};
  for (const [caseCode, ending] of Object.entries(CASE_ENDINGS_BY_CODE)) {
    values[caseCode] = addEnding(genitive, ending, nominal.suffix);
    if (shortStem && SHORT_STEM_CASE_CODES.includes(caseCode)) {
      values[caseCode] += `/${shortStem}${ending}`;
    }
  }
  return Object.fromEntries(
    Object.entries(values).map(([code, value]) => [number + code, value]),
  );
}

/** Returns [{code, value}] for a nominal in the row format of PRONOUNS. */
export function declineNominal(nominal) {
  return [
    declineNumber(nominal, 'Sg'),
    declineNumber(nominal, 'Pl'),
    nominal.irregularForms ? parsePairs(nominal.irregularForms) : {},
  ].flatMap(parseForms);
}
