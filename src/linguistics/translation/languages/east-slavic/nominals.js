import {replaceEnding} from '../inflection.js';

export const SLAVIC_CASES = [
  'nominative',
  'genitive',
  'dative',
  'accusative',
  'instrumental',
  'prepositional',
];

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
  const [masculine, feminine, neuter, plural] = [0, 1, 2, 3].map(index =>
    Object.fromEntries(
      Object.entries(paradigms).map(([ending, forms]) => {
        const columns = forms.split(' | ');
        return [ending, columns[index] ?? columns[0]];
      }),
    ),
  );
  return (text, agreement) => {
    const rows =
      agreement.number === 'plural'
        ? plural
        : {masculine, feminine, neuter, plural}[agreement.gender];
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
 * Returns a function that declines a noun with the adjectives before it, and
 * leaves what follows: "арендная плата", "вид на жительство".
 */
export function createNounPhraseInflector({
  isAdjective,
  toMasculine,
  inflectModifier,
  getNounGender,
  declineNoun,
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

  return {
    inflectNoun,
    getGender: text => getNounGender(splitAtNoun(text)[1]),
    joinCompound: (modifier, head) =>
      /[иыо]й$/.test(modifier)
        ? `${modifier} ${head}`
        : `${head} ${inflectNoun(modifier, {case: 'genitive', number: 'singular'})}`,
  };
}
