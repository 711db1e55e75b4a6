import {
  createLemmaTest,
  isConjunction,
  isCoordinator,
  isCopula,
  isVerbParticle,
} from '../analysis/readings.js';
import {isTransitive} from '../analysis/verbClasses.js';
import {
  getBestAnalysis,
  getFeatures,
  getPlainForm,
  hasCase,
  isAuxiliary,
  isNounWord,
  isVerbWord,
} from './clauseWords.js';

// Unlike "peale" (onto), these adpositions usually say that an action is finished.
const marksCompletion = createLemmaTest('läbi üle sisse ümber vastu kätte');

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
  if (position) {
    return !(
      marksCompletion(getBestAnalysis(word)) &&
      isOnlyObject(neighbour, verb, clause)
    );
  }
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
    isConjunction(analysis) &&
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
      other => getFeatures(other).mood && !isCopula(getBestAnalysis(other)),
    );
  return isAttribute && word.index > verb.index;
}

/**
 * "olema" (be) forms an expression only with a word of state, such as "rahul"
 * (content). "on kodus" (is at home) and "on kinni" (is closed) are literal.
 */
function isLiteralWithCopula(word, {words, verb}) {
  if (!isCopula(getBestAnalysis(verb)) || words.length > 2) return false;
  const analysis = getBestAnalysis(word);
  if (!isNounWord(word)) return isVerbParticle(analysis);
  const isAlsoAdverb = word.analyses.some(
    ({lemma}) => lemma === getPlainForm(word),
  );
  return (
    hasCase(word, 'inessive', 'adessive') &&
    (analysis.lemma === 'kodu' || !isAlsoAdverb)
  );
}

/** A particle before its verb is next to it: "ära minna", "ära ei lähe". */
function isDetachedParticle(word, {words, verb}) {
  return (
    isVerbParticle(getBestAnalysis(word)) &&
    verb.index - word.index > words.length
  );
}

const WORD_EXCLUSIONS = [
  isBoundElsewhere,
  followsAttribute,
  isLiteralWithCopula,
  isDetachedParticle,
];

/**
 * Returns whether words, which include verb and spell a headword, belong
 * together in clause.
 */
export function isValidMatch(match) {
  const {words, verb, clause} = match;
  const otherWords = clause.filter(word => !words.includes(word));
  const isExcluded = word =>
    word !== verb && WORD_EXCLUSIONS.some(rule => rule(word, match));
  return (
    !isAuxiliary(verb, otherWords) &&
    !isInterrupted(match) &&
    !words.some(isExcluded)
  );
}
