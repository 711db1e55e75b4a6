import {guessFromEnding} from '../../linguistics/analysis/guessFromEnding.js';
import {
  isCapitalized,
  isUpperCase,
  toTitleCase,
} from '../../linguistics/analysis/letterCase.js';
import {orderAnalyses} from '../../linguistics/analysis/orderAnalyses.js';
import {splitClitic} from '../../linguistics/analysis/splitClitic.js';
import {findFunctionWords} from '../../linguistics/function-words/functionWords.js';
import {guessWord} from './guessWord.js';
import {lookUpForm} from './lookUpForm.js';

const hasLevelWord = analyses => analyses.some(({cefr}) => cefr);

const guessName = surface =>
  guessFromEnding(surface, {pos: 'properNoun', source: 'name'});

/** Returns the first result of steps that is not empty, or []. */
async function findFirstResult(steps) {
  for (const step of steps) {
    const analyses = await step();
    if (analyses.length > 0) return analyses;
  }
  return [];
}

// "teagi" is "tea" + gi, but "kooki" is a form of the common word "kook".
async function lookUpWithClitic(form, lookup) {
  const analyses = await lookUpForm(form, lookup);
  const {host, clitic} = splitClitic(form) ?? {};
  if (!host || hasLevelWord(analyses)) return analyses;
  const hostAnalyses = await findFirstResult([
    () => findFunctionWords(host),
    () => lookUpForm(host, lookup),
  ]);
  return orderAnalyses([
    ...analyses,
    ...hostAnalyses.map(analysis => ({...analysis, clitic})),
  ]);
}

/** Returns the analyses of a word, most likely first, ignoring context. */
export function lookUpWord({surface, isSentenceStart}, lookup) {
  const form = surface.toLowerCase();
  const findCommonWord = () => lookUpWithClitic(form, lookup);
  const findProperNoun = () => lookUpWithClitic(toTitleCase(surface), lookup);

  if (isCapitalized(surface) && !isUpperCase(surface) && !isSentenceStart) {
    return findFirstResult([findProperNoun, () => guessName(surface)]);
  }
  return findFirstResult([
    findCommonWord,
    findProperNoun,
    () => guessWord(form, lookup),
    () =>
      isCapitalized(surface)
        ? guessName(surface)
        : guessFromEnding(form, {source: 'ending'}),
  ]);
}
