import {isVerb} from '../../analysis/readings.js';
import {isInnerDot} from '../../analysis/splitSegments.js';
import {parseMorphCode} from '../../morphCodes.js';
import {getEntry} from '../tables.js';

const UNIT_SYMBOL = /^[%€$£°]$/;
const QUOTE = /^["„“”«»]$/;

const VERBAL_PARTICLES = {las: 'let', palun: 'please'};

function createWord(token, index, tokens) {
  const {surface, kind, clauseIndex, lemma, pos, senses} = token;
  const {
    source,
    position,
    governedCase,
    parts = [],
    suffix,
  } = token.analyses[0] ?? {};
  const previous = tokens[index - 1];
  return {
    ...parseMorphCode(token.formCode),
    index,
    tokenIndexes: [index],
    isInExpression: Boolean(token.mweId),
    surface,
    kind,
    clauseIndex,
    lemma: lemma ?? surface,
    pos,
    senses,
    source,
    position,
    governedCase,
    parts,
    suffix,
    hasSpaceBefore:
      !previous || previous.offset + previous.surface.length < token.offset,
    textBefore: '',
    textAfter: '',
  };
}

/**
 * Moves punctuation that belongs to one word into that word, so that it does
 * not divide the clause: the quotes of «Kevade», the unit of 45 € and the dot
 * of 5. mai. Returns the remaining words.
 */
function attachPunctuation(words) {
  const attached = new Set();
  words.forEach((word, index) => {
    if (word.kind === 'punctuation') return;
    const [previous, next] = [words[index - 1], words[index + 1]];
    if (isInnerDot(words, index + 1)) {
      attached.add(next);
    } else if (word.kind === 'number' && UNIT_SYMBOL.test(next?.surface)) {
      word.textAfter = (next.hasSpaceBefore ? ' ' : '') + next.surface;
      attached.add(next);
    } else if (
      !word.hasSpaceBefore &&
      QUOTE.test(previous.surface) &&
      QUOTE.test(next?.surface)
    ) {
      word.textBefore = previous.surface;
      word.textAfter = next.surface;
      word.hasSpaceBefore = previous.hasSpaceBefore;
      attached.add(previous).add(next);
    }
  });
  return words.filter(word => !attached.has(word));
}

/**
 * Gives the senses of expression to its head, which is the verb or else the
 * last word. Returns the other members: "aru" of "sain aru" (I understood).
 */
function mergeExpression(words, {tokenIndexes, lemma, senses}) {
  const members = tokenIndexes.map(index => words[index]);
  const headLemma = lemma.split(' ').at(-1);
  const inflectedHead = members.find(word => word.lemma === headLemma);
  const head = inflectedHead ?? members.at(-1);
  if (!inflectedHead || !(isVerb(head) || head.case)) {
    // A fixed form such as "tere hommikust" (good morning) has no live case.
    Object.assign(head, parseMorphCode(null), {pos: 'adverb'});
  }
  Object.assign(head, {lemma, senses, tokenIndexes, parts: []});
  return members.filter(word => word !== head);
}

/**
 * Two verb forms work as particles: "las" (let), and "palun", which is "I ask"
 * after "ma" (I) and otherwise "please".
 */
function markVerbalParticle(word, index, words) {
  const concept = getEntry(VERBAL_PARTICLES, word.surface.toLowerCase());
  if (concept && words[index - 1]?.lemma !== 'mina') {
    Object.assign(word, parseMorphCode(null), {pos: 'interjection', concept});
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
