import {isMotionVerb, isTransferVerb} from '../analysis/verbClasses.js';
import {sortByKeys} from '../search/sortByKeys.js';
import {getBestAnalysis, getPlainForm} from './clauseWords.js';

// In "jalgu selga võtma" (to take legs onto the back) the first noun is the
// object, and a noun between it and the verb is the destination.
function getExpectedCode(partIndex, parts) {
  if (partIndex !== parts.length - 2) return null;
  const verb = {lemma: parts.at(-1)};
  const isDestination =
    partIndex > 0 || isMotionVerb(verb) || isTransferVerb(verb);
  return isDestination ? 'SgAdt' : 'SgP';
}

/**
 * Returns the words of a verbal expression with their analyses ranked by their
 * role in it: "aru" in "aru saama" is the object, and "sisse" in "sisse
 * trükkima" is a particle, not a postposition.
 */
export function rankExpressionWords({lemma, kind, tokenIndexes}, clause) {
  if (kind === 'phrase') return [];
  const parts = lemma.split(' ');
  return clause
    .filter(({index}) => tokenIndexes.includes(index))
    .map(word => {
      const partIndex = parts.indexOf(getPlainForm(word));
      const expectedCode = getExpectedCode(partIndex, parts);
      const {wordId, position} = getBestAnalysis(word);
      const isExpected = analysis =>
        analysis.lemma === parts.at(-1) ||
        (partIndex === 0 && position && analysis.pos === 'adverb') ||
        (wordId &&
          expectedCode &&
          analysis.wordId === wordId &&
          analysis.formCode === expectedCode);
      const analyses = sortByKeys(word.analyses, analysis => [
        !isExpected(analysis),
      ]);
      return {...word, analyses};
    });
}
