import {isCoordinator, isCopula} from '../analysis/readings.js';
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
    // An impersonal verb has no genitive object.
    !(getFeatures(verb).voice === 'impersonal' && hasCase(noun, 'genitive')) &&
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
  if (position === 'preposition' && hasCase(neighbour, 'genitive')) return true;
  if (position) return !isOnlyObject(neighbour, verb, clause);
  return (
    getBestAnalysis(neighbour).pos === 'numeral' && hasCase(word, 'partitive')
  );
}

/**
 * True if a verb or a subordinating word stands between the words. In "andis
 * võimaluse minna edasi" (gave a chance to go on), "edasi" belongs to "minna".
 */
function isInterrupted({words, clause}) {
  const indexes = words.map(word => clause.indexOf(word));
  const isMainVerb = word =>
    isVerbWord(word) &&
    getFeatures(word).nonFinite !== 'participle' &&
    !isAuxiliary(word, clause);
  const isSubordinator = analysis =>
    analysis.pos === 'conjunction' &&
    !isCoordinator(analysis) &&
    analysis.lemma !== 'nagu';
  return clause
    .slice(Math.min(...indexes), Math.max(...indexes))
    .filter(word => !words.includes(word))
    .some(word => isMainVerb(word) || isSubordinator(getBestAnalysis(word)));
}

/**
 * A participle before its noun has its own words before it. In "lahendab antud
 * ülesande ära" (solves the given task), "ära" does not belong to "antud".
 */
function followsAttribute(word, {verb, clause}) {
  const isAttribute =
    (!isVerbWord(verb) || getFeatures(verb).nonFinite === 'participle') &&
    !getFeatures(verb).isNegative &&
    clause.some(
      other =>
        getFeatures(other).mood && getBestAnalysis(other).lemma !== 'olema',
    );
  return isAttribute && word.index > verb.index;
}

/**
 * "olema" (be) forms an expression only with a word of state. "on alles laps"
 * (is only a child) is not "alles olema" (to remain), and "on laual" (is on the
 * table) is literal, because "laual" is not an adverb as "rahul" (content) is.
 */
function isLiteralWithCopula(word, {words, verb, clause}) {
  if (!isCopula(getBestAnalysis(verb)) || words.length > 2) return false;
  const form = getPlainForm(word);
  if (isNounWord(word) && hasCase(word, 'inessive', 'adessive')) {
    return !word.analyses.some(({lemma}) => lemma === form);
  }
  const {pos, source} = getBestAnalysis(word);
  const next = clause[clause.indexOf(word) + 1];
  const modifiesNext =
    next && next !== verb && getBestAnalysis(next).pos !== 'conjunction';
  return (
    pos === 'adverb' &&
    source === 'functionWord' &&
    form !== 'vaja' &&
    modifiesNext
  );
}

const WORD_EXCLUSIONS = [
  isBoundElsewhere,
  followsAttribute,
  isLiteralWithCopula,
];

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

  const otherWords = clause.filter(word => !words.includes(word));
  const match = {words: [...words, verb], verb, clause};
  const isValid =
    !isAuxiliary(verb, otherWords) &&
    !isInterrupted(match) &&
    !words.some(word =>
      WORD_EXCLUSIONS.some(isExcluded => isExcluded(word, match)),
    );
  return isValid ? match.words : null;
}
