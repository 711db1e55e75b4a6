import {isTransitive} from '../analysis/verbClasses.js';
import {sortByKeys} from '../search/sortByKeys.js';
import {
  getBestAnalysis,
  getFeatures,
  getPlainForm,
  isAuxiliary,
  isVerbWord,
} from './clauseWords.js';

const hasCase = (word, ...cases) => cases.includes(getFeatures(word).case);

const isNounWord = word => getBestAnalysis(word).pos === 'noun';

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
  // The "ära" of "ära mine" (do not go) is not the particle "away".
  if (part === 'ära' && isVerbWord(word)) return false;
  return getPlainForm(word) === part || isObjectVariant(word, part);
}

/**
 * "trükkisin nime sisse" is "I typed the name in", not "I typed into the name",
 * because the verb needs an object and has no other.
 */
function isOnlyObject(noun, verb, clause) {
  const isOtherObject = word =>
    word !== noun &&
    (hasCase(word, 'partitive') ||
      (word.index > verb.index &&
        hasCase(word, 'nominative', 'genitive') &&
        isNounWord(word)));
  return (
    isNounWord(noun) &&
    isTransitive(getBestAnalysis(verb)) &&
    !clause.some(isOtherObject)
  );
}

/**
 * True if word forms a phrase with a neighbour outside the expression. "läks
 * üle tee" (crossed the road) is not "üle minema" (to pass), and "sai kaks
 * korda" (got twice) is not "korda saama" (to get fixed).
 */
function isBoundElsewhere(word, {words, verb, clause}) {
  const {position} = getBestAnalysis(word);
  const index = clause.indexOf(word);
  const neighbour = clause[position === 'preposition' ? index + 1 : index - 1];
  if (words.includes(neighbour)) return false;
  if (position) return !isOnlyObject(neighbour, verb, clause);
  return (
    getBestAnalysis(neighbour).pos === 'numeral' && hasCase(word, 'partitive')
  );
}

/** "andis võimaluse minna edasi": "edasi" belongs to the nearer verb "minna". */
function isInterruptedByVerb({words, clause}) {
  const indexes = words.map(word => clause.indexOf(word));
  return clause
    .slice(Math.min(...indexes), Math.max(...indexes))
    .some(
      word =>
        !words.includes(word) &&
        isVerbWord(word) &&
        getFeatures(word).nonFinite !== 'participle' &&
        !isAuxiliary(word, clause),
    );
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
  const isInflectedObject = (word, index) =>
    getPlainForm(word) !== parts[index];
  if (words.some(isInflectedObject) && !isTransitive(getBestAnalysis(verb))) {
    return null;
  }
  const otherWords = clause.filter(word => !words.includes(word));
  const match = {words: [...words, verb], verb, clause};
  const isValid =
    !isAuxiliary(verb, otherWords) &&
    !isInterruptedByVerb(match) &&
    !words.some(word => isBoundElsewhere(word, match));
  return isValid ? match.words : null;
}
