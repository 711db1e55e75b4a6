import {isNumeral} from '../../analysis/readings.js';
import {hasLemma} from './wordClasses.js';

/** True if phrase is in one of cases and no adposition governs it. */
export const hasCase = (phrase, ...cases) =>
  !phrase.adposition && cases.includes(phrase.case);

export const isPlural = ({head, quantifiers}) =>
  head.number === 'plural' ||
  head.concept === 'everyone' ||
  quantifiers.some(
    word =>
      (isNumeral(word) || hasLemma(word, 'mitu', 'paar')) &&
      !hasLemma(word, 'üks', '1', 'pool'),
  );

/** Returns the words of phrase, in no particular order. */
export const listPhraseWords = phrase => [
  phrase.head,
  ...phrase.modifiers,
  ...phrase.quantifiers,
  ...(phrase.possessor ? listPhraseWords(phrase.possessor) : []),
];
