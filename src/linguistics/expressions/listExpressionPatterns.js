import {
  createLemmaTest,
  isCopula,
  isVerbParticle,
} from '../analysis/readings.js';
import {splitWords} from '../tables.js';
import {
  getBestAnalysis,
  getFeatures,
  getPlainForm,
  isAuxiliary,
  listVerbLemmas,
} from './clauseWords.js';

const NEXT_WORD_PREFIX_LENGTH = 2;
const MIN_STEM_LENGTH = 3;
// Greetings and sayings are short: "Pole tänu väärt" (you are welcome).
const MAX_FORMULA_WORD_COUNT = 3;

// Words that are never one of the fixed words of an expression.
const isFreeWord = createLemmaTest(
  'mina sina tema meie teie nemad see need kes mis ei ja aga et kas ka väga',
);
const PHRASE_START_POS = splitWords(
  'noun properNoun adjective pronoun numeral interjection',
);

function canBeFixedWord(word) {
  const analysis = getBestAnalysis(word);
  return (
    ['dictionary', 'functionWord'].includes(analysis.source) &&
    !isFreeWord(analysis)
  );
}

// "hiljaks" (late) has no entry, because it occurs only in "hiljaks jääma".
const isUnknownWord = word => getBestAnalysis(word).source === 'ending';

// Function words alone form an expression only with a particle or these states.
const isLexicalWord = word =>
  getBestAnalysis(word).source === 'dictionary' ||
  isVerbParticle(getBestAnalysis(word)) ||
  ['vaja', 'olemas'].includes(getPlainForm(word));

/** "* võtma" lists "jalgu selga võtma"; "magama nagu *" lists similes. */
function listVerbPatterns(word, clause) {
  const hasOtherFixedWord = clause.some(
    other => other !== word && (canBeFixedWord(other) || isUnknownWord(other)),
  );
  const isTenseAuxiliary =
    isCopula(getBestAnalysis(word)) && isAuxiliary(word, clause);
  if (!canBeFixedWord(word) || !hasOtherFixedWord || isTenseAuxiliary)
    return [];
  const hasSimile = clause
    .slice(1)
    .some(other => getPlainForm(other) === 'nagu');
  return listVerbLemmas(word).flatMap(lemma =>
    hasSimile ? [`* ${lemma}`, `${lemma} nagu *`] : `* ${lemma}`,
  );
}

function canStartPhrase(word, next) {
  const first = getBestAnalysis(word);
  const second = getBestAnalysis(next);
  if (first.lemma === 'nagu' || first.position === 'preposition') {
    return second.pos === 'noun';
  }
  return (
    PHRASE_START_POS.includes(first.pos) &&
    first.lemma !== 'oma' &&
    (second.pos === 'noun' || second.position === 'postposition')
  );
}

/** "hea me*" lists "hea meelega" (gladly); "must* sõ*" lists "must sõstar". */
function createPhrasePattern(word, next) {
  const form = getPlainForm(word);
  const {lemma, pos} = getBestAnalysis(word);
  const stem = lemma.replace(/ne$/, '');
  const isInflectedAdjective =
    pos === 'adjective' &&
    getFeatures(word).wordClass === 'nominal' &&
    form !== lemma &&
    form.startsWith(stem) &&
    stem.length >= MIN_STEM_LENGTH;
  const nextPrefix = getPlainForm(next).slice(0, NEXT_WORD_PREFIX_LENGTH);
  return `${isInflectedAdjective ? `${stem}*` : form} ${nextPrefix}*`;
}

function listPhrasePatterns(word, index, clause) {
  const next = clause[index + 1];
  if (!canBeFixedWord(word) || !canBeFixedWord(next)) return [];
  const isFormulaStart = index === 0 && clause.length <= MAX_FORMULA_WORD_COUNT;
  return isFormulaStart || canStartPhrase(word, next)
    ? [createPhrasePattern(word, next)]
    : [];
}

/**
 * Returns the search patterns that list the expressions possible in clause.
 * Only words that the dictionary has recognised are used, so a pattern cannot
 * contain a wildcard that the user typed.
 */
export function listExpressionPatterns(clause) {
  if (!clause.some(isLexicalWord)) return [];
  return [
    ...new Set([
      ...clause.flatMap(word => listVerbPatterns(word, clause)),
      ...clause.flatMap(listPhrasePatterns),
    ]),
  ];
}
