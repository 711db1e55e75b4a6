import {mapValues, splitWords} from '../../../tables.js';
import {replaceEnding} from '../inflection.js';

export const SLAVIC_CASES = splitWords(
  'nominative genitive dative accusative instrumental prepositional',
);

/** An adjective with these features is an adverb: "строго" (strictly). */
const ADVERB_AGREEMENT = {
  case: 'nominative',
  gender: 'neuter',
  isImpersonal: true,
};

const GENDER_COLUMNS = ['masculine', 'feminine', 'neuter', 'plural'];

export const getGenderIndex = ({number, gender}) =>
  GENDER_COLUMNS.indexOf(number === 'plural' ? number : gender);

/** The locative (в лесу) differs from the prepositional only in some nouns. */
export const getCaseIndex = caseName =>
  SLAVIC_CASES.indexOf(caseName === 'locative' ? 'prepositional' : caseName);

/** An animate masculine or plural object takes the form of the genitive. */
export function getSurfaceCase({case: caseName, number, gender, isAnimate}) {
  const isLikeGenitive =
    caseName === 'accusative' &&
    isAnimate &&
    (number === 'plural' || gender === 'masculine');
  return isLikeGenitive ? 'genitive' : caseName;
}

/**
 * Returns a function that declines each word of an adjective or determiner.
 * paradigms maps an ending to "masculine | feminine | neuter | plural" forms.
 */
export function createModifierInflector(paradigms) {
  const rowsByColumn = GENDER_COLUMNS.map((_, index) =>
    mapValues(
      paradigms,
      forms => forms.split(' | ')[index] ?? forms.split(' | ')[0],
    ),
  );
  return (text, agreement) => {
    const rows = rowsByColumn[getGenderIndex(agreement)];
    const caseIndex = getCaseIndex(getSurfaceCase(agreement));
    return text.replace(
      /[^\s-]+/g,
      word => replaceEnding(word, rows, caseIndex) ?? word,
    );
  };
}

const SMALL_NUMBERS = {üks: '1', kaks: '2', kolm: '3', neli: '4'};

/**
 * Returns a function that gives the agreement of a counted noun: singular after
 * 1, agreementAfterFew after 2 to 4, and the genitive after other quantifiers.
 */
export function createQuantifierRule(agreementAfterFew) {
  return (agreement, quantifierLemma) => {
    const digits = SMALL_NUMBERS[quantifierLemma] ?? quantifierLemma;
    if (/(^|[^1])1$/.test(digits)) return {...agreement, number: 'singular'};
    if (!['nominative', 'accusative'].includes(agreement.case)) {
      return agreement;
    }
    return /(^|[^1])[234]$/.test(digits)
      ? {...agreement, ...agreementAfterFew}
      : {...agreement, case: 'genitive'};
  };
}

/**
 * Returns the grammar fields for nouns and adjectives. A noun is declined with
 * the adjectives before it, but not what follows: "вид на жительство".
 */
export function createNominalInflector({
  isAdjective,
  toMasculine,
  inflectModifier,
  getNounGender,
  declineNoun,
  comparativeAdverb,
}) {
  function splitAtNoun(text) {
    const words = text.split(' ');
    const index = words.findIndex(
      (word, wordIndex) => !isAdjective(word) || wordIndex === words.length - 1,
    );
    return [words.slice(0, index), words[index], words.slice(index + 1)];
  }

  function inflectNoun(text, agreement) {
    const [adjectives, noun, rest] = splitAtNoun(text);
    const features = {...agreement, gender: getNounGender(noun)};
    const declinedNoun = declineNoun(noun, features);
    if (!declinedNoun) return text;
    const declinedAdjectives = adjectives.map(adjective =>
      inflectModifier(toMasculine(adjective), features),
    );
    return [...declinedAdjectives, declinedNoun, ...rest].join(' ');
  }

  const toGenitive = text => inflectNoun(text, {case: 'genitive'});

  return {
    inflectNoun,
    inflectModifier,
    derivations: {
      lt: text => inflectModifier(text, ADVERB_AGREEMENT),
      m: text => `${comparativeAdverb} ${text}`,
      tu: text => `без ${toGenitive(text)}`,
    },
    getGender: text => getNounGender(splitAtNoun(text)[1]),
    joinCompound: (modifier, head) =>
      /[иыо]й$/.test(modifier)
        ? `${modifier} ${head}`
        : `${head} ${toGenitive(modifier)}`,
  };
}
