import {sortByKeys} from '../search/sortByKeys.js';
import {getBestAnalysis, getPlainForm, listVerbLemmas} from './clauseWords.js';
import {getExpressionKind, getVerbIndex} from './getExpressionKind.js';
import {matchAroundVerb} from './matchAroundVerb.js';

/**
 * An expression with no verb stays together, and only a term inflects: "hea
 * meelega" (gladly), "eesti keeles" (in Estonian).
 */
function matchAdjacentWords(parts, startIndex, clause) {
  const words = clause.slice(startIndex, startIndex + parts.length);
  const isMatch = (word, index) =>
    [getPlainForm(word), getBestAnalysis(word).lemma].includes(parts[index]);
  return words.length === parts.length && words.every(isMatch) ? words : null;
}

function listMatches(headword, clause, verbLemmas) {
  const parts = headword.lemma.toLowerCase().split(' ');
  const verbIndex = getVerbIndex(parts);
  const fixedParts = parts.filter((_, index) => index !== verbIndex);
  const verbs = clause.filter((_, index) =>
    verbLemmas[index].includes(parts[verbIndex]),
  );
  const hasVerb = verbs.length > 0;
  const wordLists = hasVerb
    ? verbs.map(verb => matchAroundVerb(fixedParts, verb, clause))
    : clause.map((_, index) => matchAdjacentWords(parts, index, clause));
  return wordLists
    .filter(Boolean)
    .map(words => ({headword, parts, words, hasVerb}));
}

// The longest match wins. Then come a verb, the exact spelling, a particle
// rather than a noun, the nearer verb, and the verb that follows its particle.
function getSortKeys({parts, words, hasVerb}) {
  const distance = words.at(-1).index - words[0].index;
  const fixedWords = hasVerb ? words.slice(0, -1) : words;
  return [
    -words.length,
    !hasVerb,
    fixedWords.filter(word => !parts.includes(getPlainForm(word))).length,
    getBestAnalysis(words[0]).pos !== 'adverb',
    Math.abs(distance),
    distance < 0,
  ];
}

/**
 * Returns the expressions of headwords that occur in clause, as [{id, wordId,
 * lemma, kind, tokenIndexes}]. No word is in two of them.
 */
export function matchExpressions(clause, headwords) {
  const verbLemmas = clause.map(listVerbLemmas);
  // Inflection keeps the first letter, which rules out most headwords cheaply.
  const initials = new Set(clause.map(word => getPlainForm(word)[0]));
  const matches = headwords
    .filter(({lemma}) => initials.has(lemma[0].toLowerCase()))
    .flatMap(headword => listMatches(headword, clause, verbLemmas));

  const expressions = [];
  const usedWords = new Set();
  for (const {headword, words} of sortByKeys(matches, getSortKeys)) {
    if (words.some(word => usedWords.has(word))) continue;
    words.forEach(word => usedWords.add(word));
    const {wordId, lemma} = headword;
    const tokenIndexes = words.map(({index}) => index).sort((a, b) => a - b);
    const id = `${wordId}:${tokenIndexes[0]}`;
    expressions.push({
      id,
      wordId,
      lemma,
      kind: getExpressionKind(lemma),
      tokenIndexes,
    });
  }
  return expressions;
}
