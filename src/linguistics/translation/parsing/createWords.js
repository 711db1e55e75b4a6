import {createReading, isVerb} from '../../analysis/readings.js';
import {parseMorphCode} from '../../morphCodes.js';
import {getOwnValue} from '../../tables.js';
import {attachPunctuation} from './attachPunctuation.js';

const VERBAL_PARTICLES = {las: 'let', palun: 'please'};

function createWord(token, index, tokens) {
  const previous = tokens[index - 1];
  return {
    parts: [],
    ...token.analyses[0],
    ...createReading(token),
    index,
    tokenIndexes: [index],
    isInExpression: Boolean(token.mweId),
    lemma: token.lemma ?? token.surface,
    hasSpaceBefore:
      !previous || previous.offset + previous.surface.length < token.offset,
    textBefore: '',
    textAfter: '',
  };
}

/** Clears the case, number and verb features of word, and sets fields. */
export const makeIndeclinable = (word, fields) =>
  Object.assign(word, parseMorphCode(null), fields);

/**
 * Gives the senses of expression to its head, which is the verb or else the
 * last word. Returns the other members: "aru" of "sain aru" (I understood).
 */
function mergeExpression(words, {tokenIndexes, lemma, kind, senses}) {
  const members = tokenIndexes.map(index => words[index]);
  const headLemma = lemma.split(' ').at(-1);
  const inflectedHead = members.find(word => word.lemma === headLemma);
  const head = inflectedHead ?? members.at(-1);
  if (kind === 'formula' || !inflectedHead || !(isVerb(head) || head.case)) {
    // The case of a fixed phrase is not translated: "hea meelega" (gladly).
    makeIndeclinable(head, {pos: 'adverb'});
  }
  const {hasSpaceBefore} = members[0];
  Object.assign(head, {lemma, senses, tokenIndexes, hasSpaceBefore, parts: []});
  return members.filter(word => word !== head);
}

/**
 * Two verb forms work as particles: "las" (let), and "palun", which is "I ask"
 * after "ma" (I) and otherwise "please".
 */
function markVerbalParticle(word, index, words) {
  const concept = getOwnValue(VERBAL_PARTICLES, word.surface.toLowerCase());
  if (concept && words[index - 1]?.lemma !== 'mina') {
    makeIndeclinable(word, {pos: 'interjection', concept});
  }
}

/**
 * Returns the words that the translation works on: tokens with the features of
 * their morph codes, where each of expressions is reduced to one word. Later
 * stages add fields to these objects and leave tokens unchanged.
 */
export function createWords(tokens, expressions) {
  const words = tokens.map(createWord);
  words.forEach(markVerbalParticle);
  const mergedWords = expressions.flatMap(expression =>
    mergeExpression(words, expression),
  );
  return attachPunctuation(words).filter(word => !mergedWords.includes(word));
}
