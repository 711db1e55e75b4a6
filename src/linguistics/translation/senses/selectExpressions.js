import {
  createReading,
  isAdjective,
  isAgreeing,
  isNominative,
  isNoun,
} from '../../analysis/readings.js';
import {countSenseLanguages} from '../../glosses.js';
import {chooseEquivalent} from './chooseEquivalent.js';

/**
 * "kodus olema" is listed as "to know a subject" but usually means "to be at
 * home". Such a minor sense is translated into only one language.
 */
const isUsuallyLiteral = ({lemma, senses}) =>
  lemma.endsWith(' olema') &&
  senses.every(sense => countSenseLanguages(sense) <= 1);

/**
 * The noun of "otsust tegema" (to decide) stays a noun when it has an adjective
 * ("tegi õige otsuse", made the right decision) or becomes the subject of a
 * passive ("otsus tehakse", the decision is made).
 */
function hasIndependentNoun({kind, tokenIndexes}, tokens, grammar) {
  const getReading = index => createReading(tokens[index]);
  const isPassive =
    grammar.prefersPassive &&
    tokenIndexes.some(index => getReading(index).voice === 'impersonal');
  return (
    kind === 'phrasalVerb' &&
    tokenIndexes.some(index => {
      const [previous, word] = [getReading(index - 1), getReading(index)];
      return (
        isNoun(word) &&
        ((isPassive && isNominative(word)) ||
          (isAdjective(previous) && isAgreeing(previous, word)))
      );
    })
  );
}

/**
 * A meaning is usable if it is in lang. For a phrasal verb English is also
 * usable, since its words rarely add up to its meaning.
 */
function hasUsableMeaning(expression, lang) {
  const equivalent = chooseEquivalent(expression, lang);
  if (!equivalent || isUsuallyLiteral(expression)) return false;
  return equivalent.lang === lang || expression.kind === 'phrasalVerb';
}

/** Returns the expressions whose meaning replaces their words in a translation. */
export const selectExpressions = ({tokens, expressions}, grammar) =>
  expressions.filter(
    expression =>
      hasUsableMeaning(expression, grammar.lang) &&
      !hasIndependentNoun(expression, tokens, grammar),
  );
