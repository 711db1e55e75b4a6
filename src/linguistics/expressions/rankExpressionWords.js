import {isCopula} from '../analysis/readings.js';
import {isMotionVerb, isTransferVerb} from '../analysis/verbClasses.js';
import {sortByKeys} from '../search/sortByKeys.js';
import {getBestAnalysis, getPlainForm, listVerbLemmas} from './clauseWords.js';

// In "jalgu selga võtma" (to take legs onto the back) the first noun is the
// object, and a noun between it and the verb is the destination.
function getExpectedCode(partIndex, parts) {
  if (partIndex !== parts.length - 2) return null;
  const verb = {lemma: parts.at(-1)};
  const isDestination =
    partIndex > 0 || isMotionVerb(verb) || isTransferVerb(verb);
  return isDestination ? 'SgAdt' : 'SgP';
}

function createRoleTest(word, parts) {
  const verb = {lemma: parts.at(-1)};
  const partIndex = parts.indexOf(getPlainForm(word));
  if (listVerbLemmas(word).includes(verb.lemma)) {
    return ({lemma}) => lemma === verb.lemma;
  }
  const best = getBestAnalysis(word);
  if (partIndex === 0 && best.position) return ({pos}) => pos === 'adverb';
  // "rahul olema" (to be satisfied) has an adverb, not a case of "rahu" (peace).
  if (isCopula(verb)) return ({lemma}) => lemma === parts[partIndex];
  const expectedCode = getExpectedCode(partIndex, parts);
  return ({lemma, formCode}) =>
    lemma === best.lemma && expectedCode !== null && formCode === expectedCode;
}

/**
 * Returns the words of a verbal expression with their analyses ranked by their
 * role in it: "aru" in "aru saama" is the object, and "sisse" in "sisse
 * trükkima" is a particle, not a postposition.
 */
export function rankExpressionWords({lemma, kind, tokenIndexes}, clause) {
  if (kind === 'phrase') return [];
  return clause
    .filter(({index}) => tokenIndexes.includes(index))
    .map(word => {
      const hasRole = createRoleTest(word, lemma.split(' '));
      const analyses = sortByKeys(word.analyses, analysis => [
        !hasRole(analysis),
      ]);
      return {...word, analyses};
    });
}
