import {isCopula, isProhibitive} from '../analysis/readings.js';
import {sortByKeys} from '../search/sortByKeys.js';
import {getBestAnalysis, getPlainForm, hasCase} from './clauseWords.js';
import {isValidMatch} from './isValidMatch.js';

/**
 * A headword has its object in the partitive, and a sentence may have it in
 * another case: "jalgu selga võtma" occurs as "võttis jalad selga".
 */
function isObjectVariant(word, part) {
  const {lemma, partitives} = getBestAnalysis(word);
  if (!hasCase(word, 'nominative', 'genitive')) return false;
  // With no paradigm, the partitive is assumed to add one letter: "silm", "silma".
  return partitives?.includes(part) ?? part.slice(0, -1) === lemma;
}

function isSpellingOf(word, part) {
  if (isProhibitive(getBestAnalysis(word))) return false;
  return getPlainForm(word) === part || isObjectVariant(word, part);
}

/**
 * Returns the words of clause that spell parts, in any order and with gaps,
 * followed by verb. Returns null if they do not form an expression.
 */
export function matchAroundVerb(parts, verb, clause) {
  const words = [];
  for (const part of parts) {
    const [nearest] = sortByKeys(
      clause.filter(
        word =>
          word !== verb && !words.includes(word) && isSpellingOf(word, part),
      ),
      word => [Math.abs(word.index - verb.index)],
    );
    if (!nearest) return null;
    words.push(nearest);
  }
  // "olema" has no object: "näo ees on" is not "nägu olema" (to look like).
  const isInflected = (word, index) => getPlainForm(word) !== parts[index];
  if (isCopula(getBestAnalysis(verb)) && words.some(isInflected)) return null;

  words.push(verb);
  return isValidMatch({words, verb, clause}) ? words : null;
}
